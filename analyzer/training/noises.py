"""Sounds that are not synchronous with a heartbeat."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator
from scipy import fft, signal

from signals import (
    SAMPLE_RATE_HZ,
    Signal,
    generate_band_noise,
    generate_curve,
    get_times_sec,
    normalize_rms,
    sample_gain,
    sample_item,
    sample_log_uniform,
    sample_weighted,
    smooth_signal,
    to_sample_count,
)


def generate_steady_noise(rng: Generator, sample_count: int) -> Signal:
    if rng.random() < 0.5:
        pole = rng.choice([0, 0.7, 0.9, 0.98])
        return np.asarray(signal.lfilter([1], [1, -pole], rng.standard_normal(sample_count)))
    low_hz = sample_log_uniform(rng, 8, 300)
    return generate_band_noise(rng, sample_count, low_hz, low_hz * sample_log_uniform(rng, 2, 20))


def generate_oscillating_noise(rng: Generator, sample_count: int, rate_hz: float) -> Signal:
    """Returns the noise of a movement that goes back and forth about rate_hz times a second."""
    rates_hz = rate_hz * np.exp(rng.uniform(0, 0.12) * generate_curve(rng, sample_count, 1))
    flow = np.sin(2 * np.pi * (np.cumsum(rates_hz) / SAMPLE_RATE_HZ + rng.random()))
    return_gain = rng.uniform(0.2, 1) if rng.random() < 0.65 else 0
    two_phase = np.maximum(flow, -return_gain * flow)
    envelope = (two_phase if rng.random() < 0.7 else (1 + flow) / 2) ** sample_log_uniform(
        rng, 0.6, 3
    )
    low_hz = sample_log_uniform(rng, 40, 350)
    noise = generate_band_noise(rng, sample_count, low_hz, low_hz * rng.uniform(2, 10))
    depths = np.exp(rng.uniform(0, 0.4) * generate_curve(rng, sample_count, rate_hz))
    return np.asarray(noise * (envelope * depths + sample_gain(rng, -50, -10)))


def generate_panting(rng: Generator, sample_count: int) -> Signal:
    return generate_oscillating_noise(rng, sample_count, rng.uniform(2.5, 7.5))


def generate_breathing(rng: Generator, sample_count: int) -> Signal:
    return generate_oscillating_noise(rng, sample_count, sample_log_uniform(rng, 0.2, 1))


def generate_bursts(rng: Generator, sample_count: int, burst_sec: float, gap_sec: float) -> Signal:
    """Returns an on-off envelope whose durations vary widely around burst_sec and gap_sec."""
    envelope = np.zeros(sample_count)
    start = to_sample_count(rng.random() * gap_sec)
    spread = rng.uniform(0.3, 1)
    while start < sample_count:
        end = start + to_sample_count(burst_sec * sample_log_uniform(rng, 0.35, 2.8) ** spread)
        envelope[start:end] = sample_gain(rng, -12 * spread, 0)
        start = end + to_sample_count(rng.exponential(gap_sec))
    return smooth_signal(envelope, burst_sec * rng.uniform(0.1, 0.8))


def generate_rubbing(rng: Generator, sample_count: int) -> Signal:
    """Returns irregular strokes on fur, or even ones at a rate that a heart could have."""
    if rng.random() < 0.3:
        return generate_oscillating_noise(rng, sample_count, sample_log_uniform(rng, 0.6, 3.5))
    strokes = generate_bursts(rng, sample_count, rng.uniform(0.1, 0.6), rng.uniform(0.1, 0.9))
    roughness = np.exp(
        rng.random() * generate_curve(rng, sample_count, sample_log_uniform(rng, 8, 200))
    )
    return np.asarray(generate_steady_noise(rng, sample_count) * strokes * roughness)


def generate_knocks(rng: Generator, sample_count: int) -> Signal:
    """Returns handling noise: as short and low as heart sounds, but with no rhythm."""
    knocks = generate_bursts(rng, sample_count, rng.uniform(0.01, 0.06), rng.uniform(0.15, 1.2))
    return generate_band_noise(rng, sample_count, 20, sample_log_uniform(rng, 60, 900)) * knocks


def generate_ticks(rng: Generator, sample_count: int) -> Signal:
    """Returns periodic clicks or beeps: as regular as a heart, but shorter or higher."""
    times_sec = get_times_sec(sample_count)
    elapsed_sec = (times_sec + rng.random()) % sample_log_uniform(rng, 0.18, 1.2)
    if rng.random() < 0.3:
        gate = smooth_signal(1.0 * (elapsed_sec < rng.uniform(0.04, 0.16)), 0.01)
        return np.asarray(gate * np.sin(2 * np.pi * rng.uniform(300, 950) * times_sec))
    noise = generate_band_noise(rng, sample_count, sample_log_uniform(rng, 100, 700), 2000)
    return np.asarray(noise * np.exp(-elapsed_sec / sample_log_uniform(rng, 0.003, 0.04)))


def generate_harmonics(rng: Generator, pitches_hz: Signal, timbre_rate_hz: float) -> Signal:
    angles = (2 * np.pi * np.cumsum(pitches_hz) / SAMPLE_RATE_HZ % (2 * np.pi)).astype(np.float32)
    rolloff = rng.uniform(0, 2.5)
    samples = np.zeros(len(angles))
    for harmonic in range(1, min(int(SAMPLE_RATE_HZ / 2 / pitches_hz.mean()), 7) + 1):
        gains = np.exp(0.8 * generate_curve(rng, len(angles), timbre_rate_hz)) / harmonic**rolloff
        samples += gains * np.sin(harmonic * angles) * (harmonic * pitches_hz < SAMPLE_RATE_HZ / 2)
    return samples


def generate_voice(rng: Generator, sample_count: int) -> Signal:
    """Returns voiced syllables, from the pitch of a man's speech to that of a dog's whine."""
    pitches_hz = sample_log_uniform(rng, 75, 450) * np.exp(
        0.12 * generate_curve(rng, sample_count, 4)
    )
    syllables = generate_bursts(rng, sample_count, rng.uniform(0.1, 0.35), rng.uniform(0.04, 0.4))
    return generate_harmonics(rng, pitches_hz, 8) * syllables


def generate_hum(rng: Generator, sample_count: int) -> Signal:
    pitch_hz = rng.choice([50, 60, sample_log_uniform(rng, 25, 600)])
    return generate_harmonics(rng, np.full(sample_count, pitch_hz), 0.01)


def generate_rumble(rng: Generator, sample_count: int) -> Signal:
    """Returns muscle tremor or hand movement, at the pitch of the heart sounds."""
    noise = generate_band_noise(rng, sample_count, rng.uniform(15, 45), rng.uniform(40, 110))
    return np.asarray(noise * np.exp(rng.uniform(0, 0.6) * generate_curve(rng, sample_count, 4)))


def resample_at_random_speed(
    rng: Generator, sample_count: int, clip: Signal, min_speed: float, max_speed: float
) -> Signal:
    """Loops clip from a random start, usually forwards."""
    speed = sample_log_uniform(rng, min_speed, max_speed)
    indices = rng.integers(len(clip)) + np.arange(fft.next_fast_len(int(sample_count * speed)))
    looped_samples = clip[:: 1 if rng.random() < 0.75 else -1].take(indices, mode="wrap")
    return np.asarray(signal.resample(looped_samples, sample_count))


type NoiseGenerator = Callable[[Generator, int], Signal]

NOISE_GENERATORS: list[tuple[float, NoiseGenerator]] = [
    (0.2, generate_steady_noise),
    (0.24, generate_rubbing),
    (0.12, generate_knocks),
    (0.06, generate_ticks),
    (0.18, generate_voice),
    (0.07, generate_hum),
    (0.13, generate_rumble),
]


def generate_noise(rng: Generator, sample_count: int, recorded_clips: list[Signal]) -> Signal:
    """Returns unit-RMS noise other than breathing: generated, or one of recorded_clips."""
    if rng.random() < 0.7:
        return normalize_rms(sample_weighted(rng, NOISE_GENERATORS)(rng, sample_count))
    clip = sample_item(rng, recorded_clips)
    return normalize_rms(resample_at_random_speed(rng, sample_count, clip, 0.3, 1.7))


def generate_breath_noise(rng: Generator, sample_count: int) -> Signal:
    """Returns unit-RMS panting or slow breathing."""
    generate_samples = generate_panting if rng.random() < 0.75 else generate_breathing
    return normalize_rms(generate_samples(rng, sample_count))
