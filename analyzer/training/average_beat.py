"""Averages a recording's frames by phase into one beat, from which noise is largely absent."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from segmenter import PHASE_COUNT, POWER_FLOOR
from spectrogram import FIRST_AUDIBLE_BAND

S1_PHASE = 0
SYSTOLIC_PHASES = slice(1, 5)
S2_PHASE = 5
LATER_DIASTOLIC_PHASES = slice(7, 9)
NEIGHBOURHOOD_FRAME_COUNT = 31
MIN_WEIGHT = 1e-3


class AlignedFrames(NamedTuple):
    levels: Tensor
    """[batch, frame, band] natural log powers, relative to the mean of mean_spectra."""
    residuals: Tensor
    """[batch, frame, band] differences of levels from the mean spectrum of each frame's phase."""
    phase_probabilities: Tensor
    """[batch, frame, phase]"""
    phase_weights: Tensor
    """[batch, phase, frame] weights of the frames in each phase's average."""
    mean_spectra: Tensor
    """[batch, phase, band]"""


class AverageBeat(NamedTuple):
    spectra: Tensor
    """[batch, phase, band] natural log powers, with noisy frames weighted down."""
    peak_weighted_spectra: Tensor
    """The same with louder cells weighted up, as a listener grades by the loudest beats."""
    deviations: Tensor
    """[batch, phase, band] mean absolute residuals."""
    shares: Tensor
    """[batch, phase] fractions of the recording's duration."""
    certainties: Tensor
    """[batch, phase] mean probabilities of a phase within its own frames."""


def average_by_phase(phase_weights: Tensor, values: Tensor) -> Tensor:
    return phase_weights @ values / (phase_weights.sum(2, keepdim=True) + MIN_WEIGHT)


def get_levels(log_powers: Tensor) -> Tensor:
    """Returns [batch, frame, band] log_powers with a floor, which digital silence would lack."""
    powers = log_powers.exp()
    return (powers + POWER_FLOOR * powers.mean((1, 2), keepdim=True)).log()


def align_frames(levels: Tensor, state_probabilities: Tensor) -> AlignedFrames:
    """levels come from get_levels; state_probabilities are [batch, frame, state]."""
    phase_probabilities = state_probabilities[..., :PHASE_COUNT]
    phase_weights = phase_probabilities.square().transpose(1, 2)
    mean_spectra = average_by_phase(phase_weights, levels)
    heartbeat_probabilities = phase_probabilities.sum(2, keepdim=True) + 1e-6
    residuals = levels - (phase_probabilities / heartbeat_probabilities) @ mean_spectra
    offset = mean_spectra.mean((1, 2), keepdim=True)
    return AlignedFrames(
        levels - offset, residuals, phase_probabilities, phase_weights, mean_spectra - offset
    )


def average_spectra(frames: AlignedFrames, cell_weights: Tensor) -> Tensor:
    """Returns [batch, phase, band] averages of the levels, under [batch, frame, band] weights."""
    weighted_sums = frames.phase_weights @ (cell_weights * frames.levels)
    return weighted_sums / (frames.phase_weights @ cell_weights + MIN_WEIGHT)


def get_noise_weights(residuals: Tensor) -> Tensor:
    """Returns weights that fall as a cell, its frame or its half second exceeds the mean beat.

    Noise only adds power, so the quietest beats show the heart best.
    """
    frame_residuals = residuals[..., FIRST_AUDIBLE_BAND:].mean(2, keepdim=True)
    neighbourhood_residuals = functional.avg_pool1d(
        frame_residuals.transpose(1, 2),
        NEIGHBOURHOOD_FRAME_COUNT,
        stride=1,
        padding=NEIGHBOURHOOD_FRAME_COUNT // 2,
        count_include_pad=False,
    ).transpose(1, 2)
    frame_weights = (1 - 2 * frame_residuals).sigmoid() * (-3 * neighbourhood_residuals).sigmoid()
    return (-residuals).sigmoid() * frame_weights


def compute_average_beat(frames: AlignedFrames) -> AverageBeat:
    return AverageBeat(
        spectra=average_spectra(frames, get_noise_weights(frames.residuals)),
        peak_weighted_spectra=average_spectra(frames, frames.residuals.sigmoid()),
        deviations=average_by_phase(frames.phase_weights, frames.residuals.abs()),
        shares=frames.phase_probabilities.mean(1),
        certainties=frames.phase_weights.sum(2) / (frames.phase_probabilities.sum(1) + 1),
    )


def get_heart_sound_spectrum(spectra: Tensor) -> Tensor:
    """Returns the [batch, 1, band] levels of the louder of S1 and S2."""
    return torch.maximum(spectra[:, S1_PHASE], spectra[:, S2_PHASE])[:, None]
