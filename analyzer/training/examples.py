"""Generates augmented training examples from the recordings of one fold."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.random import Generator

from devices import distort_signal, generate_device_response
from murmurs import generate_extra_sound, generate_murmur, get_level_targets, scale_murmur
from noises import generate_noise, generate_steady_noise
from recordings import (
    Recording,
    Targets,
    load_cinc,
    load_circor,
    load_environment_clips,
)
from reshaping import Clip, generate_canine_clip, generate_human_clip, isolate_heart_sounds
from signals import (
    Signal,
    apply_response,
    normalize_rms,
    sample_gain,
    sample_log_uniform,
    smooth_signal,
    to_sample_count,
)
from speech import synthesize_speech_clips

FRAME_COUNT = 640
NO_HEARTBEAT_PHASE = 5
MIN_CYCLE_COUNT = 4


@dataclass(frozen=True)
class Sources:
    murmurs: list[Recording]
    circor_normals: list[Recording]
    cinc_normals: list[Recording]
    unlabelled: list[Recording]
    environment_clips: dict[str, Signal]
    speech_clips: list[Signal]

    @property
    def noise_clips(self) -> list[Signal]:
        return [*self.environment_clips.values(), *self.speech_clips]


def load_sources(data_directory: Path, fold: int) -> Sources:
    circor = load_circor(data_directory, fold)
    cinc = load_cinc(data_directory, fold)
    return Sources(
        murmurs=[recording for recording in circor if recording.targets[0] == 1],
        circor_normals=[recording for recording in circor if recording.targets[0] == 0],
        cinc_normals=[recording for recording in cinc if recording.targets[0] == 0],
        unlabelled=[recording for recording in circor + cinc if np.isnan(recording.targets[0])],
        environment_clips=load_environment_clips(data_directory, fold),
        speech_clips=synthesize_speech_clips(fold),
    )


def sample_recording(rng: Generator, sources: Sources) -> Recording:
    groups = [sources.murmurs, sources.circor_normals, sources.cinc_normals, sources.unlabelled]
    group = groups[rng.choice(len(groups), p=[0.28, 0.53, 0.16, 0.03])]
    return group[int(rng.integers(len(group)))]


def generate_background(rng: Generator, sources: Sources, sample_count: int) -> Signal:
    """Returns zero to two noises, at levels that leave a unit-RMS heartbeat audible."""
    background = np.zeros(sample_count)
    for _ in range(rng.choice(3, p=[0.45, 0.4, 0.15])):
        background += generate_noise(rng, sample_count, sources.noise_clips) * sample_gain(
            rng, -32, -2
        )
    return background


def interrupt_heartbeat(rng: Generator, sources: Sources, clip: Clip) -> Clip:
    """Replaces 0.6 to 2.8 s of clip with noise or silence, as when the chest piece slips."""
    sample_count = len(clip.samples)
    distances = np.abs(np.arange(sample_count) - rng.integers(sample_count))
    is_silent = rng.random() < 0.25
    duration_sec = rng.uniform(2, 2.8) if is_silent else rng.uniform(0.6, 2.8)
    is_interrupted = distances < to_sample_count(duration_sec / 2)
    weights = smooth_signal(1.0 * is_interrupted, 0.04)
    noise = generate_noise(rng, sample_count, sources.noise_clips)
    noise += normalize_rms(generate_steady_noise(rng, sample_count)) * sample_gain(rng, -20, 0)
    noise *= sample_gain(rng, -120, -30) if is_silent else sample_gain(rng, -6, 22)
    samples = clip.samples + weights * (noise - clip.samples)
    return Clip(samples, np.where(is_interrupted, NO_HEARTBEAT_PHASE, clip.phases))


def generate_heart_example(
    rng: Generator, sources: Sources, recording: Recording, sample_count: int
) -> tuple[Clip, Targets]:
    has_cycles = len(recording.cycles) >= MIN_CYCLE_COUNT
    is_editable = has_cycles and recording.targets[0] == 0
    is_isolated = is_editable and rng.random() < 0.2
    # At a fast rate a murmur is as short as a heart sound, which takes more examples to learn.
    is_fast = has_cycles and rng.random() < 0.18
    murmur_probability = 0.45 if is_isolated or is_fast else 0.21
    has_constructed_murmur = is_editable and rng.random() < murmur_probability
    if is_fast or (has_cycles and rng.random() < 0.5):
        rate_bpm = sample_log_uniform(rng, 170 if is_fast else 42, 265)
        clip = generate_canine_clip(rng, recording, sample_count, rate_bpm)
    else:
        clip = generate_human_clip(
            rng, recording, sample_count, is_isolated or has_constructed_murmur
        )
    if is_isolated:
        clip = isolate_heart_sounds(rng, clip)

    is_other_device = rng.random() < 0.65
    response = generate_device_response(rng, sample_count) if is_other_device else np.ones(1)
    clip = Clip(normalize_rms(apply_response(clip.samples, response)), clip.phases)
    noise = generate_background(rng, sources, sample_count)
    if is_isolated:
        noise += normalize_rms(generate_steady_noise(rng, sample_count)) * sample_gain(
            rng, -40, -15
        )
        noise *= sample_gain(rng, -15, 0) if rng.random() < 0.75 else sample_gain(rng, -70, -15)
    if is_editable and rng.random() < 0.06:
        noise += generate_extra_sound(rng, clip.phases)
    samples: Signal = clip.samples + noise
    targets = recording.targets
    if has_constructed_murmur:
        is_continuous = rng.random() < 0.3
        murmur = apply_response(generate_murmur(rng, clip.phases, is_continuous), response)
        murmur, level_db = scale_murmur(rng, murmur, clip, noise)
        samples, targets = samples + murmur, get_level_targets(level_db, is_continuous)
    if is_other_device:
        samples = distort_signal(rng, samples)

    clip = Clip(normalize_rms(samples), clip.phases)
    return (interrupt_heartbeat(rng, sources, clip) if rng.random() < 0.12 else clip), targets


def generate_noise_example(rng: Generator, sources: Sources, sample_count: int) -> Clip:
    samples = generate_noise(rng, sample_count, sources.noise_clips)
    if rng.random() < 0.6:
        samples = normalize_rms(
            apply_response(samples, generate_device_response(rng, sample_count))
        )
    samples = distort_signal(rng, samples + generate_background(rng, sources, sample_count))
    return Clip(samples, np.full(sample_count, float(NO_HEARTBEAT_PHASE)))
