"""Writes the augmented spectrograms of one fold, which the other folds' networks train on."""

import argparse
from pathlib import Path

import numpy as np
import torch

from examples import NO_HEARTBEAT_PHASE, generate_example, load_sources
from signals import Indices, Signal
from spectrogram import BAND_COUNT, HOP_LENGTH, Spectrogram

FRAME_COUNT = 320
UNANNOTATED_STATE = -1
# S1, four quarters of systole, S2, early and late diastole, no heartbeat.
STATE_BOUNDARIES = [1, 1.25, 1.5, 1.75, 2, 3, 3.35, NO_HEARTBEAT_PHASE]


def get_frame_states(phases: Signal) -> Indices:
    frame_phases = phases[HOP_LENGTH // 2 :: HOP_LENGTH]
    states = np.digitize(frame_phases, STATE_BOUNDARIES)
    return np.where(np.isnan(frame_phases), UNANNOTATED_STATE, states)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--fold", type=int, required=True)
    parser.add_argument("--example-count", type=int, default=20_000)
    arguments = parser.parse_args()

    rng = np.random.default_rng(arguments.fold)
    sources = load_sources(arguments.data_directory, arguments.fold)
    spectrogram = Spectrogram()
    log_powers = torch.empty(arguments.example_count, BAND_COUNT, FRAME_COUNT, dtype=torch.float16)
    states = torch.empty(arguments.example_count, FRAME_COUNT, dtype=torch.int8)
    targets = torch.empty(arguments.example_count, 4)
    for index in range(arguments.example_count):
        clip, clip_targets = generate_example(rng, sources, FRAME_COUNT * HOP_LENGTH)
        log_powers[index] = spectrogram(torch.tensor(clip.samples[None], dtype=torch.float32))[0]
        states[index] = torch.tensor(get_frame_states(clip.phases))
        targets[index] = torch.tensor(clip_targets)

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    output_path = arguments.output_directory / f"examples-{arguments.fold}.pt"
    torch.save((log_powers, states, targets), output_path)


if __name__ == "__main__":
    main()
