"""A murmur classifier that reads each frame before it averages them by phase."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from average_beat import AlignedFrames, average_by_phase, average_spectra, get_heart_sound_spectrum
from beat_classifier import (
    FLOOR_LOG_POWER,
    MURMUR_INPUT_COUNT,
    MURMUR_TARGET_COUNT,
    BeatClassifier,
    apply_floor,
    get_murmur_inputs,
)
from layers import ResidualBlock, create_convolution, to_image, to_sequence, upsample_frames
from segmenter import PHASE_COUNT
from spectrogram import BAND_COUNT

CHANNEL_COUNT = 48
FRAME_STRIDE = 2


class FrameFeatures(NamedTuple):
    values: Tensor
    """[batch, frame, channel]"""
    cell_logits: Tensor
    """[batch, frame, band] log-odds that a cell belongs in the average beat."""
    frame_weights: Tensor
    """[batch, frame, 1] weights of the frames in the mean of values."""


def get_frame_inputs(frames: AlignedFrames) -> Tensor:
    """Returns [batch, frame, input] levels over the quietest phase, residuals and phases."""
    floors = get_heart_sound_spectrum(frames.mean_spectra) + FLOOR_LOG_POWER
    background = apply_floor(frames.mean_spectra.amin(1, keepdim=True), floors)
    contrasts = apply_floor(frames.levels, floors) - background
    return torch.cat([contrasts / 2, frames.residuals / 2, frames.phase_probabilities * 2], 2)


class FrameClassifier(nn.Module):
    """One head reads a beat averaged under learned weights, and one the mean features per phase."""

    def __init__(self) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            create_convolution(2 * BAND_COUNT + PHASE_COUNT, CHANNEL_COUNT, FRAME_STRIDE),
            ResidualBlock(CHANNEL_COUNT),
            ResidualBlock(CHANNEL_COUNT, dilation=2),
            ResidualBlock(CHANNEL_COUNT, dilation=4),
        )
        self.cell_gate = nn.Linear(CHANNEL_COUNT, BAND_COUNT)
        self.frame_gate = nn.Linear(CHANNEL_COUNT, 1)
        self.beat_head = BeatClassifier(MURMUR_INPUT_COUNT, MURMUR_TARGET_COUNT)
        self.feature_head = nn.Sequential(
            nn.Flatten(),
            nn.Dropout(0.2),
            nn.Linear(PHASE_COUNT * CHANNEL_COUNT, MURMUR_TARGET_COUNT),
        )

    def extract_features(self, frames: AlignedFrames) -> FrameFeatures:
        inputs = to_image(get_frame_inputs(frames))
        values = to_sequence(upsample_frames(self.convolutions(inputs), FRAME_STRIDE, inputs))
        return FrameFeatures(values, self.cell_gate(values), self.frame_gate(values).sigmoid())

    def classify_features(self, frames: AlignedFrames, features: FrameFeatures) -> Tensor:
        """Returns [head, batch, target] logits."""
        spectra = average_spectra(frames, (features.cell_logits - frames.residuals).sigmoid())
        feature_weights = frames.phase_weights * features.frame_weights.transpose(1, 2)
        return torch.stack(
            [
                self.beat_head(get_murmur_inputs(spectra, frames.phase_probabilities.mean(1))),
                self.feature_head(average_by_phase(feature_weights, features.values)),
            ]
        )

    def forward(self, frames: AlignedFrames) -> Tensor:
        return self.classify_features(frames, self.extract_features(frames))
