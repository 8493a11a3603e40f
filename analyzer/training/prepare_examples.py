"""Writes the augmented spectrograms that the segmenters and the classifiers train on."""

from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from batches import NO_SITE, UNANNOTATED_STATE, Examples
from examples import NO_HEARTBEAT_PHASE, Example, generate_example, load_sources
from recordings import list_murmur_patient_files
from signals import Indices, Signal
from spectrogram import HOP_LENGTH, Spectrogram
from stages import parse_data_directory, write_columns

EXAMPLES_PER_FOLD = 24_000
# S1, four quarters of systole, S2, early, mid and late diastole, no heartbeat.
STATE_BOUNDARIES = [1, 1.25, 1.5, 1.75, 2, 3, 3.35, 3.7, NO_HEARTBEAT_PHASE]
SPECTROGRAM = Spectrogram()
FRAME_CENTRES = slice(HOP_LENGTH // 2, None, HOP_LENGTH)


def get_frame_states(phases: Signal) -> Indices:
    frame_phases = phases[FRAME_CENTRES]
    states = np.digitize(frame_phases, STATE_BOUNDARIES)
    return np.where(np.isnan(frame_phases), UNANNOTATED_STATE, states)


def get_frame_presence(example: Example) -> Signal:
    presence = example.murmur_presence
    if presence is None:
        presence = np.full(len(example.clip.samples), example.targets.at_least_grade_1)
    return presence[FRAME_CENTRES]


def convert_example(example: Example, fold: int, site_index: int) -> Examples:
    """Returns one row, without the leading dimension."""
    samples = torch.tensor(example.clip.samples[None], dtype=torch.float32)
    return Examples(
        log_powers=SPECTROGRAM(samples)[0].half(),
        states=torch.tensor(get_frame_states(example.clip.phases), dtype=torch.int8),
        murmur_presence=torch.tensor(get_frame_presence(example), dtype=torch.float16),
        targets=torch.tensor(example.targets, dtype=torch.float32),
        conditions=torch.tensor(example.conditions, dtype=torch.float32),
        has_heartbeat=torch.tensor(example.has_heartbeat),
        site_indices=torch.tensor(site_index),
        folds=torch.tensor(fold),
    )


def generate_columns(data_directory: Path, fold: int) -> list[Tensor]:
    rng = np.random.default_rng(fold)
    sources = load_sources(data_directory, fold)
    site_files = list_murmur_patient_files(data_directory)
    site_indices = {file.path.stem: index for index, file in enumerate(site_files)}
    rows = []
    for _ in range(EXAMPLES_PER_FOLD):
        example = generate_example(rng, sources)
        rows.append(convert_example(example, fold, site_indices.get(example.source_name, NO_SITE)))
    return [torch.stack(column) for column in zip(*rows, strict=True)]


if __name__ == "__main__":
    write_columns(parse_data_directory(__doc__), "examples", generate_columns)
