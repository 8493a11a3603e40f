"""A small network that reads an average beat, and its inputs for murmurs and for heartbeats."""

import torch
from torch import Tensor, nn

from average_beat import AverageBeat, get_heart_sound_spectrum
from layers import create_convolution
from recordings import Targets
from segmenter import LOG_POWER_SCALE, PHASE_COUNT
from spectrogram import BAND_COUNT

CHANNEL_COUNT = 32
MURMUR_TARGET_COUNT = len(Targets._fields)
MURMUR_INPUT_COUNT = 2 * PHASE_COUNT + 1
DETAILED_INPUT_COUNT = MURMUR_INPUT_COUNT + 2 * PHASE_COUNT + 1
VERIFIER_INPUT_COUNT = 4 * PHASE_COUNT
INPUT_NOISE_LEVEL = 0.05
FLOOR_LOG_POWER = -3.2
"""14 dB below the heart sounds. It hides the normal ringing after S1, which a very quiet
stethoscope reveals and which resembles a murmur."""
LOW_FLOOR_LOG_POWER = -5.7
"""25 dB below the heart sounds."""


def apply_floor(levels: Tensor, floors: Tensor) -> Tensor:
    """Adds the power of floors to that of levels. Both are natural log powers."""
    return (levels.exp() + floors.exp()).log()


def get_phase_contrasts(spectra: Tensor, floor_log_power: float) -> Tensor:
    """Returns each phase's level over the quietest phase, then the spectrum of that quietest level.

    Differences within one recording cancel the device's response. floor_log_power is relative to
    the heart sounds.
    """
    levels = apply_floor(spectra, get_heart_sound_spectrum(spectra) + floor_log_power)
    background = levels.amin(1, keepdim=True)
    background_spectrum = (background - background.mean(2, keepdim=True)) / 3
    return torch.cat([levels - background, background_spectrum], 1) / LOG_POWER_SCALE


def get_share_inputs(shares: Tensor) -> Tensor:
    """Repeats the [batch, phase] shares in every band. They tell the network the heart's rate."""
    return ((shares + 1e-6).sqrt() * 3 - 1)[..., None].expand(-1, -1, BAND_COUNT)


def get_murmur_inputs(spectra: Tensor, shares: Tensor) -> Tensor:
    return torch.cat([get_phase_contrasts(spectra, FLOOR_LOG_POWER), get_share_inputs(shares)], 1)


def get_detailed_inputs(beat: AverageBeat) -> Tensor:
    """Adds fainter contrasts, and the deviations: a murmur varies more between beats than S1."""
    faint_contrasts = get_phase_contrasts(beat.spectra, LOW_FLOOR_LOG_POWER)
    murmur_inputs = get_murmur_inputs(beat.spectra, beat.shares)
    return torch.cat([murmur_inputs, faint_contrasts, beat.deviations.sqrt() - 1], 1)


def get_verifier_inputs(beat: AverageBeat) -> Tensor:
    """Returns the fields of beat, scaled to a similar range."""
    band_means = beat.spectra.mean(1, keepdim=True)
    levels = (beat.spectra - 0.7 * band_means) / LOG_POWER_SCALE
    certainties = (beat.certainties * 3 - 1)[..., None].expand(-1, -1, BAND_COUNT)
    return torch.cat(
        [levels, beat.deviations.sqrt() - 1, get_share_inputs(beat.shares), certainties], 1
    )


class BeatClassifier(nn.Module):
    """Convolves along frequency, so that what it learns at one pitch holds at the others."""

    def __init__(self, input_count: int, target_count: int) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            create_convolution(input_count, CHANNEL_COUNT, stride=2),
            create_convolution(CHANNEL_COUNT, CHANNEL_COUNT),
            create_convolution(CHANNEL_COUNT, CHANNEL_COUNT, stride=2),
        )
        self.output = nn.Linear(2 * CHANNEL_COUNT, target_count)

    def forward(self, inputs: Tensor) -> Tensor:
        """Maps [batch, input, band] inputs to [batch, target] logits."""
        if self.training:
            inputs = inputs + INPUT_NOISE_LEVEL * torch.randn_like(inputs)
        features = self.convolutions(inputs[:, :, None]).squeeze(2)
        logits: Tensor = self.output(torch.cat([features.mean(2), features.amax(2)], 1))
        return logits
