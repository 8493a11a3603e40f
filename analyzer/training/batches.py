"""The stored examples, and random batches of them."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from spectrogram import BAND_COUNT
from stages import load_columns

CROP_FRAME_COUNT = 448
BAND_SHIFT_DEVIATION = 1.2
UNANNOTATED_STATE = -1
NO_SITE = -1


class Examples(NamedTuple):
    """Each tensor has one row per example."""

    log_powers: Tensor
    states: Tensor
    murmur_presence: Tensor
    """The probability of a murmur in each frame. Unlike targets, it is known for joined hearts."""
    targets: Tensor
    conditions: Tensor
    has_heartbeat: Tensor
    site_indices: Tensor
    """The row of MurmurSites that holds the unchanged recording, or NO_SITE."""
    folds: Tensor


def load_examples(data_directory: Path) -> Examples:
    return Examples(*load_columns(data_directory, "examples"))


def find_rows(mask: Tensor) -> Tensor:
    return mask.nonzero().squeeze(1)


def sample_rows(rows: Tensor, count: int) -> Tensor:
    return rows[torch.randint(len(rows), (count,))]


def sample_crops(rows: Tensor, *fields: Tensor) -> list[Tensor]:
    """Returns the same random frames from rows of each [example, frame, ...] field."""
    starts = torch.randint(fields[0].shape[1] - CROP_FRAME_COUNT + 1, (len(rows), 1))
    frames = starts + torch.arange(CROP_FRAME_COUNT)
    return [field[rows[:, None], frames] for field in fields]


def shift_bands(log_powers: Tensor) -> Tensor:
    """Changes the pitch of each of the [batch, frame or phase, band] log_powers at random."""
    shifts = BAND_SHIFT_DEVIATION * torch.randn(len(log_powers), 1, 1)
    bands = torch.arange(BAND_COUNT)
    source_bands = (bands + shifts).clamp(0, BAND_COUNT - 1)
    interpolation_weights = (1 - (bands[:, None] - source_bands).abs()).clamp(min=0)
    return log_powers.float() @ interpolation_weights


def compute_binary_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """A NaN target adds no loss."""
    weights = (~targets.isnan()).float()
    return functional.binary_cross_entropy_with_logits(logits, targets.nan_to_num(), weights)
