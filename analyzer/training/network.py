"""A U-Net that follows the heart cycle, and two murmur heads that read its average beat."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from spectrogram import BAND_COUNT

PHASE_COUNT = 8
"""S1, four quarters of systole, S2, early and late diastole. One more state is no heartbeat."""
TARGET_COUNT = 4
COARSE_BAND_COUNT = 8
CHANNEL_COUNTS = (32, 48, 64, 64)
BEAT_SUMMARY_SIZE = PHASE_COUNT * (BAND_COUNT + CHANNEL_COUNTS[0] + 1)
POWER_FLOOR = 1e-6
LOG_POWER_SCALE = 3
"""Natural log powers are divided by this, so one unit of level is 13 dB."""
MASKING_LOG_POWER = -3.2
"""14 dB below the heart sounds."""
CONTRAST_NOISE_LEVEL = 0.07


def average_locally(values: Tensor) -> Tensor:
    """Returns the 3 s moving average of [batch, channel, 1, frame] values."""
    blocks = functional.avg_pool2d(values, (1, 9), (1, 8), (0, 4), count_include_pad=False)
    averages = functional.avg_pool2d(blocks, (1, 23), 1, (0, 11), count_include_pad=False)
    return upsample_frames(averages, 8, values)


def upsample_frames(values: Tensor, factor: int, reference: Tensor) -> Tensor:
    upsampled: Tensor = functional.interpolate(values, scale_factor=(1, factor))
    return upsampled[..., : reference.shape[3]]


def get_phase_contrasts(beat_spectra: Tensor) -> Tensor:
    """Returns [batch, phase, band] levels over late diastole, which keeps its own spectrum.

    Each band is first floored below its heart sounds. Otherwise a very quiet stethoscope reveals
    the normal ringing after S1, which resembles an early systolic murmur.
    """
    log_powers = beat_spectra * LOG_POWER_SCALE
    floors = torch.maximum(log_powers[:, :1], log_powers[:, 5:6]) + MASKING_LOG_POWER
    levels = (floors + functional.softplus(log_powers - floors)) / LOG_POWER_SCALE
    late_diastole = levels[:, -1:]
    return torch.cat([levels[:, :-1] - late_diastole, late_diastole / 3], 1)


def summarize_beat(phase_weights: Tensor, features: Tensor, beat_spectra: Tensor) -> Tensor:
    """Returns the verifier's input: each phase's spectrum, mean features and share of the time."""
    weight_sums = phase_weights.sum(2, keepdim=True) + 1e-3
    shares = weight_sums / weight_sums.sum(1, keepdim=True)
    relative_spectra = beat_spectra - beat_spectra.amax((1, 2), keepdim=True)
    return torch.cat([relative_spectra, phase_weights @ features / weight_sums, shares], 2).flatten(
        1
    )


def create_convolution(
    input_count: int, output_count: int, size: int = 3, stride: int = 1, dilation: int = 1
) -> nn.Sequential:
    """Frames are a 1-pixel-high image, because 2D CPU kernels are faster than 1D ones."""
    padding = (0, dilation * (size // 2))
    return nn.Sequential(
        nn.Conv2d(
            input_count, output_count, (1, size), (1, stride), padding, (1, dilation), bias=False
        ),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channel_count: int, dilation: int = 1) -> None:
        super().__init__()
        self.convolution = create_convolution(channel_count, channel_count, dilation=dilation)

    def forward(self, features: Tensor) -> Tensor:
        return torch.add(features, self.convolution(features))


class UNetLevel(nn.Module):
    """Adds context from half the frame rate, recursively, to features of channel_counts[0]."""

    def __init__(self, channel_counts: tuple[int, ...]) -> None:
        super().__init__()
        outer_count, inner_count = channel_counts[:2]
        inner_layers: list[nn.Module] = (
            [ResidualBlock(inner_count), UNetLevel(channel_counts[1:])]
            if len(channel_counts) > 2
            else [ResidualBlock(inner_count, dilation) for dilation in (1, 2, 4, 8)]
        )
        self.context = nn.Sequential(
            create_convolution(outer_count, inner_count, stride=2),
            *inner_layers,
            nn.Conv2d(inner_count, outer_count, 1),
        )
        self.merge = ResidualBlock(outer_count)

    def forward(self, features: Tensor) -> Tensor:
        merged: Tensor = self.merge(features + upsample_frames(self.context(features), 2, features))
        return merged


class HeartNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        width = CHANNEL_COUNTS[0]
        self.stem = nn.Sequential(
            create_convolution(BAND_COUNT + COARSE_BAND_COUNT, width), ResidualBlock(width)
        )
        self.u_net = UNetLevel(CHANNEL_COUNTS)
        self.state_head = nn.Linear(width, PHASE_COUNT + 1)
        self.frame_gate = nn.Linear(width, 1)
        self.band_gate = nn.Linear(width, BAND_COUNT)
        self.dense_head = nn.Sequential(
            nn.Flatten(),
            nn.Linear(PHASE_COUNT * BAND_COUNT, 96),
            nn.ReLU(),
            nn.Dropout(0.2),
            nn.Linear(96, 48),
            nn.ReLU(),
            nn.Linear(48, TARGET_COUNT),
        )
        self.convolutional_head = nn.Sequential(
            create_convolution(PHASE_COUNT, 32),
            create_convolution(32, 32, stride=2),
            create_convolution(32, 32, stride=2),
            nn.Flatten(),
            nn.Dropout(0.2),
            nn.Linear(32 * BAND_COUNT // 4, TARGET_COUNT),
        )

    def forward(self, log_powers: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Returns [batch, frame, state] and [batch, head, target] logits, and the beat summary."""
        powers = log_powers[:, :, None].contiguous(memory_format=torch.channels_last).exp()
        floors = POWER_FLOOR * average_locally(powers.mean(1, keepdim=True))
        levels = (powers + floors).log() / LOG_POWER_SCALE
        # Subtracting each band's local mean removes the device's frequency response.
        band_means = average_locally(levels)
        spectra = levels - band_means.mean(1, keepdim=True)
        coarse_spectra = spectra[:, 1 :: BAND_COUNT // COARSE_BAND_COUNT] / 3
        inputs = torch.cat([levels - band_means, coarse_spectra], 1)
        features = self.u_net(self.stem(inputs)).squeeze(2).transpose(1, 2)

        state_logits = self.state_head(features)

        # The average beat weights each frame by its phase, and by learned gates that drop noise.
        phase_weights = state_logits.detach().transpose(1, 2).softmax(1)[:, :PHASE_COUNT].square()
        gates = (self.frame_gate(features) + self.band_gate(features)).sigmoid()
        gated_spectra = gates * spectra.squeeze(2).transpose(1, 2)
        beat_spectra = (phase_weights @ gated_spectra) / (phase_weights @ gates + 1e-3)
        contrasts = get_phase_contrasts(beat_spectra)[:, :, None]
        if self.training:
            contrasts = contrasts + CONTRAST_NOISE_LEVEL * torch.randn_like(contrasts)
        head_logits = [self.dense_head(contrasts), self.convolutional_head(contrasts)]
        beat_summary = summarize_beat(phase_weights, features, beat_spectra)
        return state_logits, torch.stack(head_logits, 1), beat_summary
