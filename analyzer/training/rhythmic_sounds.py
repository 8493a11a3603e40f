"""Sounds that repeat at a heart's rate but are no heartbeat: steps, knocks, clocks and machines."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator

from noises import generate_hum, generate_steady_noise, resample_at_random_speed
from signals import (
    SAMPLE_RATE_HZ,
    Signal,
    apply_response,
    generate_band_noise,
    get_frequencies_hz,
    get_times_sec,
    normalize_rms,
    sample_gain,
    sample_item,
    sample_log_uniform,
    sample_weighted,
    smooth_signal,
)

MAX_ONSET_COUNT = 120


def sample_period_sec(rng: Generator) -> float:
    return sample_log_uniform(rng, 0.26, 1.4)


def generate_onsets_sec(rng: Generator, period_sec: float, jitter: float) -> Signal:
    intervals_sec = period_sec * np.exp(rng.normal(0, jitter, MAX_ONSET_COUNT))
    return np.asarray(np.cumsum(intervals_sec) - intervals_sec[0] * (1 + rng.random()))


def generate_decays(
    rng: Generator, sample_count: int, onsets_sec: Signal, decay_sec: float, variation: float
) -> Signal:
    """Returns an envelope that decays after each onset; variation spreads the gains and decays."""
    times_sec = get_times_sec(sample_count)
    indices = np.searchsorted(np.sort(onsets_sec), times_sec, "right") - 1
    elapsed_sec = np.abs(times_sec - np.sort(onsets_sec)[indices])
    gains, decay_ratios = np.exp(rng.normal(0, variation, (2, len(onsets_sec))))
    exponents = elapsed_sec / (decay_sec * np.sqrt(decay_ratios))[indices]
    return np.asarray(gains[indices] * np.exp(-np.minimum(exponents, 30)))


def generate_resonant_noise(
    rng: Generator, sample_count: int, low_hz: float, high_hz: float
) -> Signal:
    noise = generate_band_noise(rng, sample_count, low_hz, high_hz)
    gains = np.exp(rng.uniform(0, 1.2) * rng.standard_normal(40))
    response = np.interp(get_frequencies_hz(sample_count), np.linspace(0, 1000, 40), gains)
    return normalize_rms(apply_response(noise, response))


def generate_impacts(
    rng: Generator, sample_count: int, onsets_sec: Signal, variation: float
) -> Signal:
    """Each impact has a low thump, a broadband click and the reverberation of a room."""
    samples = np.zeros(sample_count)
    for low_hz, high_hz, decay_sec, gain in [
        (rng.uniform(25, 110), rng.uniform(90, 350), (0.015, 0.12), sample_gain(rng, -20, 8)),
        (sample_log_uniform(rng, 60, 600), 2000, (0.005, 0.07), sample_gain(rng, -18, 3)),
        (sample_log_uniform(rng, 40, 300), 1000, (0.05, 0.3), sample_gain(rng, -32, -6)),
    ]:
        envelope = generate_decays(
            rng, sample_count, onsets_sec, sample_log_uniform(rng, *decay_sec), variation
        )
        samples += gain * envelope * generate_resonant_noise(rng, sample_count, low_hz, high_hz)
    return samples


def generate_footsteps(rng: Generator, sample_count: int, _: list[Signal]) -> Signal:
    """Most steps have a second impact, of the toe, whose delay varies more than that of S2."""
    heel_sec = generate_onsets_sec(rng, rng.uniform(0.3, 1.1), rng.uniform(0.01, 0.12))
    variation = rng.uniform(0.15, 0.6)
    samples = generate_impacts(rng, sample_count, heel_sec, variation)
    if rng.random() < 0.7:
        delays_sec = rng.uniform(0.04, 0.25) * np.exp(rng.normal(0, 0.25, len(heel_sec)))
        toes = generate_impacts(rng, sample_count, heel_sec + delays_sec, variation)
        samples += toes * sample_gain(rng, -14, 5)
    return samples


def generate_door_knocks(rng: Generator, sample_count: int, _: list[Signal]) -> Signal:
    offsets_sec = np.arange(rng.integers(2, 8)) * rng.uniform(0.13, 0.35)
    groups_sec = generate_onsets_sec(rng, offsets_sec[-1] + rng.uniform(0.35, 2), 0.1)
    onsets_sec = (groups_sec[:, None] + offsets_sec).ravel()
    onsets_sec += rng.normal(0, 0.008, len(onsets_sec))
    return generate_impacts(rng, sample_count, onsets_sec, rng.uniform(0.05, 0.35))


def generate_clock(rng: Generator, sample_count: int, _: list[Signal]) -> Signal:
    """Returns a clock, claps or drips: timed like a heart, but with far more high frequencies."""
    period_sec = sample_log_uniform(rng, 0.3, 2)
    onsets_sec = generate_onsets_sec(rng, period_sec, sample_item(rng, [0, rng.uniform(0, 0.25)]))
    delay_sec = period_sec * (0.5 if rng.random() < 0.5 else rng.uniform(0.15, 0.5))
    low_hz, decay_sec = sample_log_uniform(rng, 60, 600), sample_log_uniform(rng, 0.005, 0.15)
    ticks, tocks = (
        generate_resonant_noise(rng, sample_count, low_hz, 2000)
        * generate_decays(rng, sample_count, onsets_sec + offset_sec, decay_sec, 0.1)
        for offset_sec in (0, delay_sec)
    )
    return ticks + tocks * sample_gain(rng, -15, 3)


def generate_metronome(rng: Generator, sample_count: int, _: list[Signal]) -> Signal:
    """Returns evenly spaced low tones. At these rates a heart's S2 does not lie midway."""
    spacing_sec = sample_log_uniform(rng, 0.24, 1)
    positions = get_times_sec(sample_count) / spacing_sec + 2 * rng.random()
    elapsed_sec, is_accented = positions % 1 * spacing_sec, positions % 2 < 1
    pitch_ratio = sample_log_uniform(rng, 0.6, 1.7)
    pitches_hz = sample_log_uniform(rng, 40, 250) * np.where(is_accented, 1, pitch_ratio)
    envelope = np.exp(-elapsed_sec / sample_log_uniform(rng, 0.008, 0.05))
    gains = np.where(is_accented, 1, sample_gain(rng, -10, 0))
    return np.asarray(gains * envelope * np.sin(2 * np.pi * pitches_hz * elapsed_sec))


def generate_machine(rng: Generator, sample_count: int, _: list[Signal]) -> Signal:
    """Returns a motor's hum under noises whose levels follow one cycle, as in a washing machine."""
    onsets_sec = generate_onsets_sec(rng, sample_period_sec(rng), rng.uniform(0, 0.02))
    cycles = np.interp(get_times_sec(sample_count), onsets_sec, np.arange(len(onsets_sec)))
    samples = normalize_rms(generate_hum(rng, sample_count)) * sample_gain(rng, -25, 5)
    for _layer in range(rng.integers(1, 4)):
        levels = rng.normal(0, rng.uniform(0.3, 1.2), rng.integers(2, 10))
        envelope = np.exp(
            np.interp(cycles % 1, np.linspace(0, 1, len(levels) + 1), [*levels, levels[0]])
        )
        low_hz = sample_log_uniform(rng, 20, 400)
        high_hz = low_hz * sample_log_uniform(rng, 1.5, 15)
        samples = samples + envelope * generate_resonant_noise(rng, sample_count, low_hz, high_hz)
    return samples


def generate_rhythmic_bursts(rng: Generator, sample_count: int, _: list[Signal]) -> Signal:
    """Returns gated noise with no S1 or S2. Unlike a murmur, it is exact or varies in length."""
    period_sec = sample_period_sec(rng)
    jitter = rng.uniform(0.15, 0.35) if rng.random() < 0.5 else 0
    onsets_sec = generate_onsets_sec(rng, period_sec, jitter / 2)
    burst_sec = min(sample_log_uniform(rng, 0.1, 0.6), 0.75 * period_sec)
    ends_sec = onsets_sec + burst_sec * np.exp(rng.normal(0, jitter, len(onsets_sec)))
    times_sec = get_times_sec(sample_count)
    gate = 1.0 * (times_sec < ends_sec[np.searchsorted(onsets_sec, times_sec, "right") - 1])
    low_hz = sample_log_uniform(rng, 20, 300)
    noise = generate_band_noise(
        rng, sample_count, low_hz, low_hz * sample_log_uniform(rng, 1.5, 20)
    )
    return noise * smooth_signal(gate, sample_log_uniform(rng, 0.002, burst_sec))


def generate_gated_recording(rng: Generator, sample_count: int, clips: list[Signal]) -> Signal:
    """Returns rhythmic impacts with the texture of one of clips."""
    texture = resample_at_random_speed(rng, sample_count, sample_item(rng, clips), 0.2, 1.2)
    onsets_sec = generate_onsets_sec(rng, sample_period_sec(rng), rng.uniform(0, 0.15))
    decay_sec = sample_log_uniform(rng, 0.02, 0.25)
    envelope = generate_decays(rng, sample_count, onsets_sec, decay_sec, rng.uniform(0.1, 0.5))
    return texture * smooth_signal(envelope, sample_log_uniform(rng, 2 / SAMPLE_RATE_HZ, 0.08))


RHYTHM_GENERATORS: list[tuple[float, Callable[[Generator, int, list[Signal]], Signal]]] = [
    (0.28, generate_footsteps),
    (0.13, generate_door_knocks),
    (0.16, generate_clock),
    (0.06, generate_metronome),
    (0.16, generate_machine),
    (0.09, generate_rhythmic_bursts),
    (0.12, generate_gated_recording),
]


def generate_rhythmic_sound(rng: Generator, sample_count: int, clips: list[Signal]) -> Signal:
    """Returns one sound of RHYTHM_GENERATORS over a steady noise. clips are recorded noises."""
    samples = normalize_rms(sample_weighted(rng, RHYTHM_GENERATORS)(rng, sample_count, clips))
    background = normalize_rms(generate_steady_noise(rng, sample_count))
    return samples + background * sample_gain(rng, -60, -6)
