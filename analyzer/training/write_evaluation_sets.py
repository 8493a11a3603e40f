"""Writes the constructed recordings that `npm run calibrate` and `npm run evaluate` score."""

import csv
import shutil
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain

import numpy as np
from numpy.random import Generator
from scipy.io import wavfile

import held_out_sounds
from devices import distort_signal, generate_device_response
from examples import MIN_CYCLE_COUNT, Sources, load_sources
from murmurs import Timing, generate_envelope, generate_turbulence, measure_level_db
from noises import generate_panting, generate_rubbing, generate_steady_noise
from recordings import FOLD_COUNT, Recording
from reshaping import Clip, generate_canine_clip
from signals import (
    SAMPLE_RATE_HZ,
    Signal,
    apply_response,
    normalize_rms,
    sample_gain,
    sample_item,
    sample_log_uniform,
    to_gain,
    to_sample_count,
)
from speech import synthesize_speech_clips
from stages import parse_data_directory

SAMPLE_COUNT = to_sample_count(15)
PHONE_SAMPLE_COUNT = to_sample_count(8)
BRIEF_SAMPLE_COUNT = to_sample_count(5)
SEED = 1000
TIMED_MURMUR_COUNT = 40
NOISE_COUNT = 15
PANTING_LEVEL_DB = -6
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


def generate_canine_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """All get canine timing; 30% get panting, 20% rubbing and 50% another device."""
    for recording in select_annotated(sources.murmurs + sources.circor_normals[::2]):
        clip = generate_canine_clip(rng, recording, SAMPLE_COUNT, sample_log_uniform(rng, 50, 240))
        is_other_device = rng.random() < 0.5
        response = generate_device_response(rng, SAMPLE_COUNT) if is_other_device else np.ones(1)
        samples = normalize_rms(apply_response(clip.samples, response))
        for probability, generate_samples in [(0.3, generate_panting), (0.2, generate_rubbing)]:
            if rng.random() < probability:
                noise = normalize_rms(generate_samples(rng, SAMPLE_COUNT))
                samples += noise * sample_gain(rng, -25, -8)
        if is_other_device:
            samples = distort_signal(rng, samples)
        yield Entry("canine", recording.name, samples, measure_heart_rate_bpm(clip))


def generate_degraded_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Adds panting to whole recordings, removes their low frequencies, or simulates a phone."""
    for recording in sources.murmurs + sources.circor_normals[::6]:
        name, samples = recording.name, recording.samples
        lung_clip = sample_item(rng, sources.lung_clips)
        panting = held_out_sounds.generate_puffs(rng, len(samples), lung_clip, rng.uniform(3, 7))
        yield Entry("panting", name, samples + panting * to_gain(PANTING_LEVEL_DB))
        yield Entry("high-pass", name, held_out_sounds.filter_samples(samples, 4, 300, "highpass"))
        excerpt, room_clip = samples[:PHONE_SAMPLE_COUNT], sample_item(rng, sources.noise_clips)
        yield Entry(
            "phone", name, held_out_sounds.simulate_phone_recording(rng, excerpt, room_clip)
        )


def generate_joined_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Joins each murmur to a normal recording of its length, and normal ones to each other."""
    for recording in sources.murmurs:
        murmur = recording.samples[: to_sample_count(sample_item(rng, [7.5, 15, 30]))]
        normal = np.resize(sample_item(rng, sources.circor_normals).samples, len(murmur))
        halves = [murmur, normal] if rng.random() < 0.5 else [normal, murmur]
        yield Entry("half", recording.name, np.concatenate(halves))
    for index in range(0, len(sources.circor_normals) - 4, 16):
        recordings = sources.circor_normals[index : index + 4]
        samples = np.concatenate([recording.samples for recording in recordings])
        yield Entry("long", recordings[0].name, samples[: to_sample_count(120)])


def generate_brief_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Puts 5 s of each murmur's annotated beats anywhere in a normal recording of 15 s."""
    for recording in select_annotated(sources.murmurs):
        samples = np.resize(sample_item(rng, sources.circor_normals).samples, SAMPLE_COUNT)
        murmur = recording.samples[recording.cycles[0, 0] :][:BRIEF_SAMPLE_COUNT]
        start = rng.integers(SAMPLE_COUNT - len(murmur) + 1)
        samples[start : start + len(murmur)] = normalize_rms(murmur)
        yield Entry("brief", recording.name, samples)


def generate_lung_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Adds a lung recording that is as loud as the heart's."""
    for recording in sources.murmurs + sources.circor_normals[::6]:
        breaths = np.resize(sample_item(rng, sources.lung_clips), len(recording.samples))
        yield Entry("lung", recording.name, recording.samples + breaths)


def generate_timed_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Adds a real murmur's texture to early systole or to diastole of normal recordings."""
    normals = select_annotated(sources.circor_normals)
    murmurs = [
        item for item in select_annotated(sources.murmurs) if item.targets.at_least_grade_2 == 1
    ]
    for kind, create_envelope, rates_bpm, levels_db in [
        ("early-systolic", held_out_sounds.create_early_systolic_envelope, (120, 180), (-8, 1)),
        ("diastolic", held_out_sounds.create_diastolic_envelope, (60, 140), (-12, 1)),
    ]:
        for _ in range(TIMED_MURMUR_COUNT):
            recording = sample_item(rng, normals)
            clip = generate_canine_clip(rng, recording, SAMPLE_COUNT, rng.uniform(*rates_bpm))
            envelope = create_envelope(rng, clip)
            source = sample_item(rng, murmurs)
            murmur = envelope * held_out_sounds.extract_murmur_texture(rng, source, SAMPLE_COUNT)
            level_db = int(rng.integers(*levels_db))
            murmur *= to_gain(level_db - measure_level_db(murmur, envelope, clip))
            yield Entry(kind, recording.name, clip.samples + murmur, level_db=level_db)


def generate_sweep_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Adds one murmur to a reshaped normal recording at each of SWEEP_LEVELS_DB."""
    for index, recording in enumerate(select_annotated(sources.circor_normals)[::20]):
        timing: Timing = "continuous" if index % 3 == 0 else "systolic"
        clip = generate_canine_clip(rng, recording, SAMPLE_COUNT, sample_log_uniform(rng, 50, 240))
        envelope = generate_envelope(rng, clip.phases, timing)
        murmur = envelope * generate_turbulence(rng, SAMPLE_COUNT)
        murmur /= to_gain(measure_level_db(murmur, envelope, clip))
        for level_db in SWEEP_LEVELS_DB:
            samples = clip.samples + murmur * to_gain(level_db)
            yield Entry(timing, recording.name, samples, level_db=level_db)


def generate_masked_entries(rng: Generator, sources: Sources) -> Iterator[Entry]:
    """Adds steady noise to each murmur of grade II or more, at each of MASKING_LEVELS_DB."""
    for recording in sources.murmurs:
        if recording.targets.at_least_grade_2 == 1:
            samples = normalize_rms(recording.samples[:SAMPLE_COUNT])
            noise = normalize_rms(generate_steady_noise(rng, SAMPLE_COUNT))[: len(samples)]
            for level_db in MASKING_LEVELS_DB:
                masked_samples = samples + noise * to_gain(level_db)
                yield Entry("masked", recording.name, masked_samples, level_db=level_db)


def generate_noise_entries(rng: Generator, sources: Sources, fold: int) -> Iterator[Entry]:
    """Each sound lasts 5 or 15 s, because a short one gives less evidence against a heartbeat."""
    sounds = [(name.split("-")[0], clip) for name, clip in sources.environment_clips.items()]
    sounds += [("speech", clip) for clip in synthesize_speech_clips(fold)]
    for _ in range(NOISE_COUNT):
        lung_clip, rate_hz = sample_item(rng, sources.lung_clips), sample_log_uniform(rng, 0.3, 6)
        sounds += [
            ("footsteps", held_out_sounds.generate_walk(rng, SAMPLE_COUNT)),
            ("knocking", held_out_sounds.generate_knocking(rng, SAMPLE_COUNT)),
            ("pump", held_out_sounds.generate_pump(rng, SAMPLE_COUNT)),
            ("breathing", held_out_sounds.generate_puffs(rng, SAMPLE_COUNT, lung_clip, rate_hz)),
        ]
    for source, samples in sounds:
        yield Entry("noise", source, np.resize(samples, to_sample_count(sample_item(rng, [5, 15]))))


def generate_entries(rng: Generator, sources: Sources, fold: int) -> Iterator[Entry]:
    return chain(
        generate_canine_entries(rng, sources),
        generate_degraded_entries(rng, sources),
        generate_joined_entries(rng, sources),
        generate_timed_entries(rng, sources),
        generate_sweep_entries(rng, sources),
        generate_masked_entries(rng, sources),
        generate_noise_entries(rng, sources, fold),
        generate_brief_entries(rng, sources),
        generate_lung_entries(rng, sources),
    )


def main() -> None:
    data_directory = parse_data_directory(__doc__)
    output_directory = data_directory / "constructed"
    shutil.rmtree(output_directory, ignore_errors=True)
    output_directory.mkdir()
    rng = np.random.default_rng(SEED)
    with (output_directory / "manifest.csv").open("w", newline="") as file:
        manifest = csv.writer(file)
        manifest.writerow(["file", "fold", "kind", "source", "heartRateBpm", "levelDb"])
        for fold in range(FOLD_COUNT):
            entries = generate_entries(rng, load_sources(data_directory, fold), fold)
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
