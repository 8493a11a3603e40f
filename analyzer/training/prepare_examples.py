"""Writes the augmented spectrograms that the segmenters and the classifiers train on."""

from concurrent.futures import ProcessPoolExecutor
from functools import lru_cache, partial
from pathlib import Path

import numpy as np
import torch

from batches import NO_SITE, SHARD_COUNT, UNANNOTATED_STATE, Examples, get_shard_path
from examples import NO_HEARTBEAT_PHASE, Example, generate_example, load_sources
from recordings import FOLD_COUNT, list_murmur_patient_files
from signals import Indices, Signal
from spectrogram import HOP_LENGTH, Spectrogram
from stages import parse_data_directory

EXAMPLES_PER_SHARD = 5000
# S1, four quarters of systole, S2, early, mid and late diastole, no heartbeat.
STATE_BOUNDARIES = [1, 1.25, 1.5, 1.75, 2, 3, 3.35, 3.7, NO_HEARTBEAT_PHASE]
SPECTROGRAM = Spectrogram()

load_cached_sources = lru_cache(maxsize=1)(load_sources)


def get_frame_states(phases: Signal) -> Indices:
    frame_phases = phases[HOP_LENGTH // 2 :: HOP_LENGTH]
    states = np.digitize(frame_phases, STATE_BOUNDARIES)
    return np.where(np.isnan(frame_phases), UNANNOTATED_STATE, states)


def convert_example(example: Example, fold: int, site_index: int) -> Examples:
    """Returns one row, without the leading dimension."""
    samples = torch.tensor(example.clip.samples[None], dtype=torch.float32)
    return Examples(
        log_powers=SPECTROGRAM(samples)[0].half(),
        states=torch.tensor(get_frame_states(example.clip.phases), dtype=torch.int8),
        targets=torch.tensor(example.targets, dtype=torch.float32),
        conditions=torch.tensor(example.conditions, dtype=torch.float32),
        has_heartbeat=torch.tensor(example.has_heartbeat),
        site_indices=torch.tensor(site_index),
        folds=torch.tensor(fold),
    )


def write_shard(data_directory: Path, shard: int) -> None:
    fold = shard * FOLD_COUNT // SHARD_COUNT
    rng = np.random.default_rng(shard)
    sources = load_cached_sources(data_directory, fold)
    site_files = list_murmur_patient_files(data_directory)
    site_indices = {file.path.stem: index for index, file in enumerate(site_files)}
    rows = []
    for _ in range(EXAMPLES_PER_SHARD):
        example = generate_example(rng, sources)
        rows.append(convert_example(example, fold, site_indices.get(example.source_name, NO_SITE)))
    columns = [torch.stack(column) for column in zip(*rows, strict=True)]
    torch.save(columns, get_shard_path(data_directory, shard))


def main() -> None:
    data_directory = parse_data_directory(__doc__)
    with ProcessPoolExecutor() as executor:
        list(executor.map(partial(write_shard, data_directory), range(SHARD_COUNT)))


if __name__ == "__main__":
    main()
