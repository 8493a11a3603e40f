"""Writes spectrograms with and without a heartbeat from one fold, to train the verifiers on."""

import argparse
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator

from devices import distort_signal, generate_device_response
from examples import (
    NO_HEARTBEAT_PHASE,
    Sources,
    generate_example,
    generate_noise_example,
    load_sources,
)
from noises import generate_steady_noise
from periodic_sounds import generate_fixed_rate_heart, generate_periodic_bursts, generate_tick_pairs
from prepare_examples import FRAME_COUNT
from recordings import FOLD_COUNT
from signals import Signal, apply_response, get_times_sec, normalize_rms, sample_gain
from spectrogram import BAND_COUNT, HOP_LENGTH, Spectrogram

EXAMPLE_COUNT = 8000
SAMPLE_COUNT = FRAME_COUNT * HOP_LENGTH
PERIODIC_GENERATORS = [generate_tick_pairs, generate_periodic_bursts, generate_fixed_rate_heart]


def generate_periodic_example(rng: Generator) -> tuple[Signal, bool]:
    generate_samples = PERIODIC_GENERATORS[rng.integers(len(PERIODIC_GENERATORS))]
    samples = normalize_rms(generate_samples(rng, get_times_sec(SAMPLE_COUNT) + rng.uniform(0, 2)))
    samples += normalize_rms(generate_steady_noise(rng, SAMPLE_COUNT)) * sample_gain(rng, -70, -10)
    if rng.random() < 0.4:
        response = generate_device_response(rng, SAMPLE_COUNT)
        samples = distort_signal(rng, apply_response(samples, response))
    return samples, generate_samples is generate_fixed_rate_heart


def generate_verifier_example(rng: Generator, sources: Sources) -> tuple[Signal, bool]:
    """Returns samples, and whether they hold a heartbeat."""
    if rng.random() < 0.36:
        return generate_periodic_example(rng)
    generate_clip = generate_noise_example if rng.random() < 0.25 else generate_example
    clip, _ = generate_clip(rng, sources, SAMPLE_COUNT)
    return clip.samples, bool((clip.phases != NO_HEARTBEAT_PHASE).any())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--fold", type=int, required=True)
    arguments = parser.parse_args()

    # The seed differs from that of prepare_examples.py, so the networks have not seen these clips.
    rng = np.random.default_rng(FOLD_COUNT + arguments.fold)
    sources = load_sources(arguments.data_directory, arguments.fold)
    spectrogram = Spectrogram()
    log_powers = torch.empty(EXAMPLE_COUNT, BAND_COUNT, FRAME_COUNT, dtype=torch.float16)
    targets = torch.empty(EXAMPLE_COUNT)
    for index in range(EXAMPLE_COUNT):
        samples, has_heartbeat = generate_verifier_example(rng, sources)
        log_powers[index] = spectrogram(torch.tensor(samples[None], dtype=torch.float32))[0]
        targets[index] = has_heartbeat

    output_path = arguments.output_directory / f"verifier-examples-{arguments.fold}.pt"
    torch.save((log_powers, targets), output_path)


if __name__ == "__main__":
    main()
