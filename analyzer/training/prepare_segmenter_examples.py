"""Writes the augmented spectrograms of one fold, which the other folds' segmenters train on."""

import numpy as np
import torch
from numpy.random import Generator

from examples import (
    FRAME_COUNT,
    NO_HEARTBEAT_PHASE,
    Sources,
    generate_heart_example,
    generate_noise_example,
    load_sources,
    sample_recording,
)
from fold_stage import parse_fold_stage
from reshaping import Clip
from signals import Indices, Signal
from spectrogram import BAND_COUNT, HOP_LENGTH, Spectrogram

EXAMPLE_COUNT = 40_000
SAMPLE_COUNT = FRAME_COUNT * HOP_LENGTH
UNANNOTATED_STATE = -1
# S1, four quarters of systole, S2, early and late diastole, no heartbeat.
STATE_BOUNDARIES = [1, 1.25, 1.5, 1.75, 2, 3, 3.35, NO_HEARTBEAT_PHASE]


def generate_clip(rng: Generator, sources: Sources) -> Clip:
    if rng.random() < 0.1:
        return generate_noise_example(rng, sources, SAMPLE_COUNT)
    clip, _ = generate_heart_example(rng, sources, sample_recording(rng, sources), SAMPLE_COUNT)
    return clip


def get_frame_states(phases: Signal) -> Indices:
    frame_phases = phases[HOP_LENGTH // 2 :: HOP_LENGTH]
    states = np.digitize(frame_phases, STATE_BOUNDARIES)
    return np.where(np.isnan(frame_phases), UNANNOTATED_STATE, states)


def main() -> None:
    stage = parse_fold_stage(__doc__)
    rng = np.random.default_rng(stage.fold)
    sources = load_sources(stage.data_directory, stage.fold)
    spectrogram = Spectrogram()
    log_powers = torch.empty(EXAMPLE_COUNT, BAND_COUNT, FRAME_COUNT, dtype=torch.float16)
    states = torch.empty(EXAMPLE_COUNT, FRAME_COUNT, dtype=torch.int8)
    for index in range(EXAMPLE_COUNT):
        clip = generate_clip(rng, sources)
        log_powers[index] = spectrogram(torch.tensor(clip.samples[None], dtype=torch.float32))[0]
        states[index] = torch.tensor(get_frame_states(clip.phases))

    output_path = stage.get_path("segmenter-examples")
    output_path.parent.mkdir(exist_ok=True)
    torch.save((log_powers, states), output_path)


if __name__ == "__main__":
    main()
