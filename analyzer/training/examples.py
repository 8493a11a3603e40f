"""Generates augmented training examples from the recordings of one fold."""

from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.random import Generator

from devices import (
    add_ringing,
    distort_signal,
    generate_device_response,
    has_limited_bandwidth,
    play_through_speaker,
)
from murmurs import add_murmur, generate_extra_sound
from noises import (
    generate_breath_noise,
    generate_hum,
    generate_knocks,
    generate_noise,
    generate_rumble,
    generate_steady_noise,
    resample_at_random_speed,
)
from recordings import (
    ABSENT_TARGETS,
    UNKNOWN,
    UNKNOWN_TARGETS,
    Recording,
    Targets,
    load_cinc,
    load_circor,
    load_environment_clips,
    load_lung_clips,
)
from reshaping import (
    Clip,
    generate_canine_clip,
    generate_human_clip,
    isolate_heart_sounds,
    loop_one_beat,
)
from rhythmic_sounds import generate_rhythmic_sound
from signals import (
    Signal,
    apply_response,
    get_frequencies_hz,
    normalize_rms,
    sample_gain,
    sample_item,
    sample_log_uniform,
    sample_weighted,
    smooth_signal,
    to_gain,
    to_sample_count,
)
from simulated_hearts import generate_simulated_clip

SAMPLE_COUNT = 20_480
NO_HEARTBEAT_PHASE = 5
MIN_CYCLE_COUNT = 4
AUDIBLE_BREATHING_DB = -18


@dataclass(frozen=True)
class Sources:
    murmurs: list[Recording]
    circor_normals: list[Recording]
    cinc_normals: list[Recording]
    unlabelled: list[Recording]
    environment_clips: dict[str, Signal]
    lung_clips: list[Signal]

    @property
    def noise_clips(self) -> list[Signal]:
        return list(self.environment_clips.values())


class Conditions(NamedTuple):
    """Probabilities of the recording faults that explain a low confidence."""

    breathing: float = UNKNOWN
    limited_bandwidth: float = UNKNOWN


class Example(NamedTuple):
    clip: Clip
    targets: Targets = UNKNOWN_TARGETS
    conditions: Conditions = Conditions()
    source_name: str = ""
    has_heartbeat: bool = True
    murmur_presence: Signal | None = None
    """Per sample, the probability of a murmur. None when targets hold throughout clip."""


def load_sources(data_directory: Path, fold: int) -> Sources:
    circor = load_circor(data_directory, fold)
    cinc = load_cinc(data_directory, fold)
    return Sources(
        murmurs=[recording for recording in circor if recording.targets.at_least_grade_1 == 1],
        circor_normals=[recording for recording in circor if recording.targets == ABSENT_TARGETS],
        cinc_normals=[recording for recording in cinc if recording.targets == ABSENT_TARGETS],
        unlabelled=[
            recording for recording in circor + cinc if np.isnan(recording.targets.at_least_grade_1)
        ],
        environment_clips=load_environment_clips(data_directory, fold),
        lung_clips=load_lung_clips(data_directory, fold),
    )


def sample_recording(rng: Generator, sources: Sources) -> Recording:
    groups = [
        (0.29, sources.murmurs),
        (0.52, sources.circor_normals),
        (0.15, sources.cinc_normals),
        (0.04, sources.unlabelled),
    ]
    return sample_item(rng, sample_weighted(rng, groups))


def generate_real_heart(rng: Generator, sources: Sources) -> Example:
    """Returns a recording at human or canine timing; a normal one may gain a murmur."""
    recording = sample_recording(rng, sources)
    has_cycles = len(recording.cycles) >= MIN_CYCLE_COUNT
    is_editable = has_cycles and recording.targets == ABSENT_TARGETS
    is_isolated = is_editable and rng.random() < 0.15
    is_looped = has_cycles and rng.random() < 0.04
    # At a fast rate a murmur is as short as a heart sound, which takes more examples to learn.
    is_fast = has_cycles and rng.random() < 0.15
    has_murmur = is_editable and rng.random() < (0.45 if is_isolated or is_fast else 0.3)
    if is_fast or (has_cycles and rng.random() < 0.5):
        rate_bpm = sample_log_uniform(rng, 170 if is_fast else 42, 265)
        clip = generate_canine_clip(rng, recording, SAMPLE_COUNT, rate_bpm)
    else:
        is_annotated_only = is_isolated or is_looped or has_murmur
        clip = generate_human_clip(rng, recording, SAMPLE_COUNT, is_annotated_only)
    if is_isolated:
        clip = isolate_heart_sounds(rng, clip)
        hiss = normalize_rms(generate_steady_noise(rng, SAMPLE_COUNT)) * sample_gain(rng, -60, -20)
        clip = Clip(normalize_rms(clip.samples) + hiss, clip.phases)
    if is_editable and rng.random() < 0.07:
        clip = add_extra_sound(rng, clip)
    clip, targets = add_murmur(rng, clip) if has_murmur else (clip, recording.targets)
    clip = loop_one_beat(rng, clip) if is_looped else clip
    return Example(clip, targets, source_name=recording.name)


def add_extra_sound(rng: Generator, clip: Clip) -> Clip:
    return Clip(normalize_rms(clip.samples) + generate_extra_sound(rng, clip.phases), clip.phases)


def generate_loud_rumble(rng: Generator) -> Signal:
    return normalize_rms(generate_rumble(rng, SAMPLE_COUNT)) * sample_gain(rng, -12, 8)


def record_manikin(rng: Generator, clip: Clip) -> Clip:
    """The stethoscope adds low handling noise after the speaker has removed the heart's bass."""
    noise = generate_loud_rumble(rng)
    for generate_samples, max_level_db in [(generate_hum, -10), (generate_knocks, 0)]:
        samples = normalize_rms(generate_samples(rng, SAMPLE_COUNT))
        noise += samples * sample_gain(rng, -45, max_level_db)
    ratios = get_frequencies_hz(SAMPLE_COUNT) / sample_log_uniform(rng, 80, 400)
    heart = normalize_rms(play_through_speaker(rng, clip.samples))
    return Clip(heart + apply_response(noise, 1 / (1 + ratios**4)), clip.phases)


def generate_simulated_heart(rng: Generator, sources: Sources) -> Example:
    recording = sample_item(
        rng, sources.circor_normals if rng.random() < 0.7 else sources.cinc_normals
    )
    has_real_sounds = len(recording.cycles) >= MIN_CYCLE_COUNT and rng.random() < 0.55
    rate_bpm = rng.uniform(55, 100) if rng.random() < 0.3 else sample_log_uniform(rng, 42, 265)
    clip = generate_simulated_clip(
        rng, recording if has_real_sounds else None, SAMPLE_COUNT, rate_bpm
    )
    if rate_bpm < 160 and rng.random() < 0.25:
        clip = add_extra_sound(rng, clip)
    clip, targets = add_murmur(rng, clip) if rng.random() < 0.55 else (clip, ABSENT_TARGETS)
    return Example(loop_one_beat(rng, clip) if rng.random() < 0.25 else clip, targets)


def generate_background(rng: Generator, sources: Sources) -> tuple[Signal, float]:
    """Returns noise for a unit-RMS heartbeat, and the probability that breathing is audible."""
    background = np.zeros(SAMPLE_COUNT)
    for _ in range(rng.choice(3, p=[0.58, 0.34, 0.08])):
        noise = generate_noise(rng, SAMPLE_COUNT, sources.noise_clips)
        background += noise * sample_gain(rng, -32, 0)
    if rng.random() < 0.06:
        background += generate_loud_rumble(rng)
    if rng.random() < 0.62:
        return background, 0
    if rng.random() < 0.35:
        lung_clip = sample_item(rng, sources.lung_clips)
        breaths = normalize_rms(resample_at_random_speed(rng, SAMPLE_COUNT, lung_clip, 0.8, 2))
    else:
        breaths = generate_breath_noise(rng, SAMPLE_COUNT)
    level_db = rng.triangular(-30, -5, 5)
    return background + breaths * to_gain(level_db), float(level_db > AUDIBLE_BREATHING_DB)


def interrupt_heartbeat(rng: Generator, sources: Sources, clip: Clip) -> Clip:
    """Replaces 0.6 to 2.8 s of clip with noise or silence, as when the chest piece slips."""
    distances = np.abs(np.arange(SAMPLE_COUNT) - rng.integers(SAMPLE_COUNT))
    is_silent = rng.random() < 0.25
    duration_sec = rng.uniform(2, 2.8) if is_silent else rng.uniform(0.6, 2.8)
    is_interrupted = distances < to_sample_count(duration_sec / 2)
    weights = smooth_signal(1.0 * is_interrupted, 0.04)
    noise = generate_noise(rng, SAMPLE_COUNT, sources.noise_clips)
    noise += normalize_rms(generate_steady_noise(rng, SAMPLE_COUNT)) * sample_gain(rng, -20, 0)
    noise *= sample_gain(rng, -120, -30) if is_silent else sample_gain(rng, -6, 22)
    samples = clip.samples + weights * (noise - clip.samples)
    return Clip(samples, np.where(is_interrupted, NO_HEARTBEAT_PHASE, clip.phases))


def degrade_example(rng: Generator, sources: Sources, example: Example) -> Example:
    """Adds a device and noise. The targets stay, so a masked murmur teaches uncertainty."""
    samples = example.clip.samples
    is_other_device = rng.random() < 0.58
    is_bandwidth_limited = False
    if rng.random() < 0.15:
        samples = add_ringing(rng, samples)
    if is_other_device:
        response = generate_device_response(rng, SAMPLE_COUNT)
        samples = apply_response(samples, response)
        is_bandwidth_limited = has_limited_bandwidth(response)
    background, breathing = generate_background(rng, sources)
    samples = normalize_rms(samples) + background
    if is_other_device:
        samples = distort_signal(rng, samples)
    clip = Clip(normalize_rms(samples), example.clip.phases)
    if rng.random() < 0.1:
        clip = interrupt_heartbeat(rng, sources, clip)
    return example._replace(clip=clip, conditions=Conditions(breathing, is_bandwidth_limited))


def generate_plain_example(rng: Generator, sources: Sources) -> Example:
    recording = sample_recording(rng, sources)
    clip = generate_human_clip(rng, recording, SAMPLE_COUNT, is_annotated_only=False)
    return Example(clip, recording.targets, source_name=recording.name)


def generate_real_example(rng: Generator, sources: Sources) -> Example:
    return degrade_example(rng, sources, generate_real_heart(rng, sources))


def generate_simulated_example(rng: Generator, sources: Sources) -> Example:
    example = generate_simulated_heart(rng, sources)
    if rng.random() < 0.35:
        return example._replace(clip=record_manikin(rng, example.clip))
    return degrade_example(rng, sources, example) if rng.random() < 0.6 else example


def generate_joined_example(rng: Generator, sources: Sources) -> Example:
    """Returns two hearts in turn, as when the chest piece moves."""
    generators = [generate_plain_example, generate_real_heart, generate_real_example]
    first, second = (sample_item(rng, generators)(rng, sources) for _ in range(2))
    is_first = np.arange(SAMPLE_COUNT) < rng.uniform(0.25, 0.75) * SAMPLE_COUNT
    second_samples = normalize_rms(second.clip.samples) * sample_gain(rng, -10, 10)
    samples = np.where(is_first, normalize_rms(first.clip.samples), second_samples)
    return Example(
        Clip(samples, np.where(is_first, first.clip.phases, second.clip.phases)),
        murmur_presence=np.where(
            is_first, first.targets.at_least_grade_1, second.targets.at_least_grade_1
        ),
    )


def generate_noise_example(rng: Generator, sources: Sources) -> Example:
    """Lung recordings are left out, because many contain a faint heartbeat."""
    clips = sources.noise_clips
    generators = [
        (0.52, lambda: generate_rhythmic_sound(rng, SAMPLE_COUNT, clips)),
        (0.22, lambda: generate_noise(rng, SAMPLE_COUNT, clips)),
        (
            0.17,
            lambda: resample_at_random_speed(rng, SAMPLE_COUNT, sample_item(rng, clips), 0.3, 1.7),
        ),
        (0.09, lambda: generate_breath_noise(rng, SAMPLE_COUNT)),
    ]
    samples = normalize_rms(sample_weighted(rng, generators)())
    if rng.random() < 0.3:
        samples = samples + generate_noise(rng, SAMPLE_COUNT, clips) * sample_gain(rng, -32, -2)
    if rng.random() < 0.5:
        samples = apply_response(samples, generate_device_response(rng, SAMPLE_COUNT))
        samples = distort_signal(rng, samples)
    phases = np.full(SAMPLE_COUNT, float(NO_HEARTBEAT_PHASE))
    return Example(Clip(samples, phases), has_heartbeat=False)


def generate_example(rng: Generator, sources: Sources) -> Example:
    generators = [
        (0.5, generate_real_example),
        (0.11, generate_plain_example),
        (0.17, generate_simulated_example),
        (0.07, generate_joined_example),
        (0.15, generate_noise_example),
    ]
    return sample_weighted(rng, generators)(rng, sources)
