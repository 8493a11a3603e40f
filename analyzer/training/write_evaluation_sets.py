"""Writes the constructed recordings that `npm run evaluate` scores."""

import argparse
import csv
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain
from pathlib import Path

import numpy as np
from numpy.random import Generator
from scipy.io import wavfile

from devices import distort_signal, generate_device_response
from examples import MIN_CYCLE_COUNT, Sources, load_sources
from murmurs import generate_murmur, measure_level_db
from noises import NOISE_GENERATORS, generate_panting, generate_rubbing, generate_steady_noise
from recordings import FOLD_COUNT, Recording
from reshaping import Clip, generate_canine_clip
from rhythmic_sounds import generate_rhythmic_sound
from signals import (
    SAMPLE_RATE_HZ,
    Signal,
    apply_response,
    normalize_rms,
    sample_gain,
    sample_log_uniform,
    to_gain,
    to_sample_count,
)

SAMPLE_COUNT = to_sample_count(15)
SEED = 1000
RHYTHMIC_ENTRY_COUNT = 90
SWEEP_LEVELS_DB = range(-24, 25, 6)
MASKING_LEVELS_DB = range(-18, 7, 6)


@dataclass(frozen=True)
class Entry:
    kind: str
    source: str
    samples: Signal
    heart_rate_bpm: float | None = None
    level_db: int | None = None


def select_annotated(recordings: list[Recording]) -> list[Recording]:
    return [recording for recording in recordings if len(recording.cycles) >= MIN_CYCLE_COUNT]


def measure_heart_rate_bpm(clip: Clip) -> float:
    s1_indices = np.flatnonzero(np.diff(clip.phases) < -2)
    return float(60 * SAMPLE_RATE_HZ / np.diff(s1_indices).mean())


def apply_device(rng: Generator, samples: Signal) -> Signal:
    return distort_signal(rng, apply_response(samples, generate_device_response(rng, SAMPLE_COUNT)))


def generate_canine_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """All get canine timing; 30% get panting, 20% rubbing and 50% another device."""
    for recording in select_annotated(sources.murmurs + sources.circor_normals):
        clip = generate_canine_clip(rng, recording, SAMPLE_COUNT, sample_log_uniform(rng, 50, 240))
        is_other_device = rng.random() < 0.5
        response = generate_device_response(rng, SAMPLE_COUNT) if is_other_device else np.ones(1)
        samples = normalize_rms(apply_response(clip.samples, response))
        for probability, generate_samples in [(0.3, generate_panting), (0.2, generate_rubbing)]:
            if rng.random() < probability:
                samples += normalize_rms(generate_samples(rng, SAMPLE_COUNT)) * sample_gain(
                    rng, -25, -8
                )
        if is_other_device:
            samples = distort_signal(rng, samples)
        yield Entry("canine", recording.name, samples, measure_heart_rate_bpm(clip))


def generate_sweep_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Adds one murmur to a reshaped normal recording at each of SWEEP_LEVELS_DB."""
    for index, recording in enumerate(select_annotated(sources.circor_normals)[::10]):
        kind = "continuous" if index % 3 == 0 else "systolic"
        clip = generate_canine_clip(rng, recording, SAMPLE_COUNT, sample_log_uniform(rng, 50, 240))
        murmur = generate_murmur(rng, clip.phases, kind == "continuous")
        murmur /= to_gain(measure_level_db(murmur, clip))
        for level_db in SWEEP_LEVELS_DB:
            samples = clip.samples + murmur * to_gain(level_db)
            yield Entry(kind, recording.name, samples, level_db=level_db)


def generate_masked_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Adds steady noise to each murmur of grade II or more, at each of MASKING_LEVELS_DB."""
    for recording in sources.murmurs:
        if recording.targets[1] == 1:
            samples = normalize_rms(recording.samples[:SAMPLE_COUNT])
            noise = normalize_rms(generate_steady_noise(rng, SAMPLE_COUNT))[: len(samples)]
            for level_db in MASKING_LEVELS_DB:
                masked_samples = samples + noise * to_gain(level_db)
                yield Entry("masked", recording.name, masked_samples, level_db=level_db)


def generate_noise_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    for file_name, clip in sources.environment_clips.items():
        yield Entry("noise", f"recorded {file_name.split('-')[0]}", np.resize(clip, SAMPLE_COUNT))
    for clip in sources.speech_clips:
        yield Entry("noise", "speech", apply_device(rng, np.resize(clip, SAMPLE_COUNT)))
    yield Entry("noise", "silence", np.zeros(SAMPLE_COUNT))
    for _ in range(10):
        for name, generate_samples in NOISE_GENERATORS.items():
            samples = generate_samples(rng, SAMPLE_COUNT)
            yield Entry(
                "noise", name, apply_device(rng, samples) if rng.random() < 0.5 else samples
            )


def generate_rhythmic_entries(rng: Generator) -> Iterator[Entry]:
    for _ in range(RHYTHMIC_ENTRY_COUNT):
        samples, has_heartbeat = generate_rhythmic_sound(rng, SAMPLE_COUNT)
        source = "synthetic heart" if has_heartbeat else "ticks or bursts"
        yield Entry("rhythmic", source, samples)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    arguments = parser.parse_args()

    output_directory = arguments.data_directory / "constructed"
    output_directory.mkdir(exist_ok=True)
    rng = np.random.default_rng(SEED)
    with (output_directory / "manifest.csv").open("w", newline="") as file:
        manifest = csv.writer(file)
        manifest.writerow(["file", "fold", "kind", "source", "heartRateBpm", "levelDb"])
        for fold in range(FOLD_COUNT):
            sources = load_sources(arguments.data_directory, fold)
            entries = chain(
                generate_canine_entries(rng, sources),
                generate_sweep_entries(rng, sources),
                generate_masked_entries(rng, sources),
                generate_noise_entries(rng, sources),
                generate_rhythmic_entries(rng),
            )
            for index, entry in enumerate(entries):
                name = f"{fold}-{index}.wav"
                scaled_samples = entry.samples * 32_000 / (np.abs(entry.samples).max() + 1e-12)
                wavfile.write(
                    output_directory / name, SAMPLE_RATE_HZ, scaled_samples.astype(np.int16)
                )
                manifest.writerow(
                    [name, fold, entry.kind, entry.source, entry.heart_rate_bpm, entry.level_db]
                )


if __name__ == "__main__":
    main()
