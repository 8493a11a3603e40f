"""Two measures of a murmur's loudness in an average beat: a weighted contrast, and a network."""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional

from average_beat import (
    LATER_DIASTOLIC_PHASES,
    SYSTOLIC_PHASES,
    AverageBeat,
    get_heart_sound_spectrum,
)
from beat_classifier import BeatClassifier, get_phase_contrasts, get_share_inputs
from segmenter import PHASE_COUNT
from spectrogram import BAND_COUNT

DB_PER_LOG_POWER = 10 / math.log(10)
BANDS_PER_GROUP = 3
SYSTOLIC_GROUPS = slice(1, 3)
"""About 70-190 Hz."""
LOUDNESS_FLOOR_LOG_POWER = -20 / DB_PER_LOG_POWER
"""Relative to S1 and S2. With no floor, a noise-gated diastole would make any murmur loud."""
LOUD_LABEL_THRESHOLD_DB = 8.5
"""The loudness at which the model label for grade >= 3 has a probability of 0.5."""
DB_PER_LOGIT = 1.2


def get_group_contrasts_db(beat: AverageBeat) -> Tensor:
    """Returns the [batch, phase, band group] levels of the other phases over later diastole."""
    floors = get_heart_sound_spectrum(beat.peak_weighted_spectra) + LOUDNESS_FLOOR_LOG_POWER
    levels = torch.maximum(beat.peak_weighted_spectra, floors)
    diastolic_levels = levels[:, LATER_DIASTOLIC_PHASES].mean(1, keepdim=True)
    contrasts_db = DB_PER_LOG_POWER * (levels[:, : LATER_DIASTOLIC_PHASES.start] - diastolic_levels)
    return functional.avg_pool1d(contrasts_db, BANDS_PER_GROUP)


def create_systolic_weights() -> Tensor:
    """Returns equal weights for systole in SYSTOLIC_GROUPS, and zero for the rest."""
    weights = torch.zeros(LATER_DIASTOLIC_PHASES.start, BAND_COUNT // BANDS_PER_GROUP)
    weights[SYSTOLIC_PHASES, SYSTOLIC_GROUPS] = 1
    return weights / weights.sum()


def to_loud_logits(loudness_db: Tensor) -> Tensor:
    """Returns the log-odds of grade >= 3."""
    return (loudness_db - LOUD_LABEL_THRESHOLD_DB) / DB_PER_LOGIT


class LoudnessScale(nn.Module):
    """A weighted sum of the contrasts. No weight is negative, so it rises with systole."""

    def __init__(self) -> None:
        super().__init__()
        self.weights = nn.Parameter(create_systolic_weights())
        self.initial_weights = nn.Buffer(create_systolic_weights())
        self.mean_contrasts_db = nn.Buffer(torch.zeros_like(self.weights.data))

    def forward(self, contrasts_db: Tensor) -> Tensor:
        """Returns [batch] dB. At mean_contrasts_db, every fold's weights give the same value."""
        offsets_db = self.mean_contrasts_db * (self.initial_weights - self.weights)
        return (contrasts_db * self.weights + offsets_db).sum((1, 2))


class LoudnessNetwork(nn.Module):
    """Estimates the loudness that a murmur would measure without noise, a device or a fast rate."""

    def __init__(self) -> None:
        super().__init__()
        self.correction = BeatClassifier(4 * PHASE_COUNT + 2, 1)

    def forward(self, beat: AverageBeat, measured_db: Tensor) -> Tensor:
        """Corrects the [batch] measured_db that a LoudnessScale gives for beat."""
        contrasts = [
            get_phase_contrasts(spectra, LOUDNESS_FLOOR_LOG_POWER)
            for spectra in (beat.peak_weighted_spectra, beat.spectra)
        ]
        inputs = torch.cat(
            [*contrasts, beat.deviations.sqrt() - 1, get_share_inputs(beat.shares)], 1
        )
        corrections: Tensor = self.correction(inputs)[:, 0]
        return measured_db + DB_PER_LOGIT * corrections
