"""A network that gives each frame a phase of the heart cycle, in two passes."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from layers import (
    ResidualBlock,
    UNetLevel,
    create_convolution,
    to_image,
    to_sequence,
    upsample_frames,
)
from spectrogram import BAND_COUNT

PHASE_COUNT = 9
"""S1, four quarters of systole, S2, and early, mid and late diastole."""
NO_HEARTBEAT_STATE = PHASE_COUNT
STATE_COUNT = PHASE_COUNT + 1
CONDITION_COUNT = 2
COARSE_BAND_COUNT = 8
CHANNEL_COUNT = 48
EMBEDDING_SIZE = 32
FRAME_STRIDE = 2
POWER_FLOOR = 1e-6
LOG_POWER_SCALE = 3
"""Natural log powers are divided by this, so one unit of level is 13 dB."""


class SegmenterOutput(NamedTuple):
    first_pass_logits: Tensor
    state_logits: Tensor
    """[batch, frame, state]"""
    condition_logits: Tensor
    """[batch, condition], in the order of examples.Conditions."""
    murmur_logits: Tensor
    """[batch, frame] log-odds of a murmur within 1.5 s. They need no correct phases."""


def average_locally(values: Tensor) -> Tensor:
    """Returns the 3 s moving average of [batch, channel, 1, frame] values."""
    blocks = functional.avg_pool2d(values, (1, 9), (1, 8), (0, 4), count_include_pad=False)
    averages = functional.avg_pool2d(blocks, (1, 23), 1, (0, 11), count_include_pad=False)
    return upsample_frames(averages, 8, values)


def normalize_log_powers(log_powers: Tensor) -> Tensor:
    """Subtracts each band's local mean, which removes the device's frequency response."""
    powers = to_image(log_powers).contiguous(memory_format=torch.channels_last).exp()
    floors = POWER_FLOOR * average_locally(powers.mean(1, keepdim=True))
    levels = (powers + floors).log() / LOG_POWER_SCALE
    band_means = average_locally(levels)
    spectra = levels - band_means.mean(1, keepdim=True)
    coarse_spectra = spectra[:, 1 :: BAND_COUNT // COARSE_BAND_COUNT] / 3
    return torch.cat([levels - band_means, coarse_spectra], 1)


def compare_with_templates(embeddings: Tensor, state_probabilities: Tensor) -> Tensor:
    """Returns each position's residual from its own template, and its distance to every template.

    A template is the recording's mean embedding in one state. Tensors are [batch, position, size].
    """
    weights = state_probabilities.square().transpose(1, 2)
    templates = weights @ embeddings / (weights.sum(2, keepdim=True) + 0.1)
    residuals = embeddings - state_probabilities @ templates
    squared_distances = (
        embeddings.square().sum(2, keepdim=True)
        - 2 * embeddings @ templates.transpose(1, 2)
        + templates.square().sum(2)[:, None]
    )
    return torch.cat([residuals, (squared_distances.relu() / EMBEDDING_SIZE + 0.05).log()], 2)


class Segmenter(nn.Module):
    """The second pass knows how this recording's beats sound, so it can tell a knock from S1."""

    def __init__(self) -> None:
        super().__init__()
        self.first_pass = nn.Sequential(
            create_convolution(BAND_COUNT + COARSE_BAND_COUNT, CHANNEL_COUNT, FRAME_STRIDE),
            ResidualBlock(CHANNEL_COUNT),
            UNetLevel((CHANNEL_COUNT, 48)),
        )
        self.first_head = nn.Linear(CHANNEL_COUNT, FRAME_STRIDE * STATE_COUNT)
        self.embedding = nn.Linear(CHANNEL_COUNT, EMBEDDING_SIZE)
        self.projection = nn.Linear(EMBEDDING_SIZE + STATE_COUNT, CHANNEL_COUNT)
        self.second_pass = UNetLevel((CHANNEL_COUNT, 64, 64))
        self.second_head = nn.Linear(CHANNEL_COUNT, FRAME_STRIDE * STATE_COUNT)
        self.condition_head = nn.Linear(CHANNEL_COUNT, CONDITION_COUNT)
        self.murmur_head = nn.Linear(CHANNEL_COUNT, 1)

    def forward(self, log_powers: Tensor) -> SegmenterOutput:
        """log_powers are [batch, frame, band]."""
        batch_size, frame_count, _ = log_powers.shape
        features = to_sequence(self.first_pass(normalize_log_powers(log_powers)))
        first_logits = self.first_head(features).reshape(batch_size, -1, FRAME_STRIDE, STATE_COUNT)

        state_probabilities = first_logits.detach().softmax(3).mean(2)
        comparisons = compare_with_templates(self.embedding(features), state_probabilities)
        features = features + self.projection(comparisons)
        features = to_sequence(self.second_pass(to_image(features)))
        second_logits = first_logits + self.second_head(features).reshape_as(first_logits)
        murmur_logits = upsample_frames(
            to_image(self.murmur_head(features)), FRAME_STRIDE, to_image(log_powers)
        )
        return SegmenterOutput(
            first_logits.flatten(1, 2)[:, :frame_count],
            second_logits.flatten(1, 2)[:, :frame_count],
            self.condition_head(features.mean(1)),
            average_locally(murmur_logits)[:, 0, 0],
        )
