"""Synthetic rhythmic sounds: ticks and noise bursts, and hearts that resemble them."""

import numpy as np
from numpy.random import Generator

from devices import distort_signal, generate_device_response
from noises import generate_steady_noise
from signals import (
    Signal,
    apply_response,
    generate_band_noise,
    get_frequencies_hz,
    get_times_sec,
    measure_rms,
    normalize_rms,
    sample_gain,
    sample_log_uniform,
    smooth_signal,
)


def sample_period_sec(rng: Generator) -> float:
    return sample_log_uniform(rng, 0.26, 1.4)


def generate_elapsed_sec(rng: Generator, times_sec: Signal, period_sec: float) -> Signal:
    """Returns the time since the latest onset. Half of the rhythms vary around period_sec."""
    jitter = rng.uniform(0, 0.25) if rng.random() < 0.5 else 0
    onset_count = int(2 * times_sec[-1] / period_sec)
    intervals_sec = period_sec * np.exp(rng.normal(0, jitter, onset_count))
    onsets_sec = np.cumsum([0, *intervals_sec])
    return np.asarray(times_sec - onsets_sec[np.searchsorted(onsets_sec, times_sec, "right") - 1])


def sample_resonances_hz(rng: Generator, max_pitch_hz: float) -> Signal:
    ratios = np.cumprod([1, *rng.uniform(1.2, 2, rng.integers(3))])
    return np.asarray(sample_log_uniform(rng, 35, max_pitch_hz) * ratios)


def synthesize_tones(elapsed_sec: Signal, resonances_hz: Signal) -> Signal:
    """Each resonance has half the amplitude of the previous one."""
    gains = 0.5 ** np.arange(len(resonances_hz))
    return np.asarray(gains @ np.sin(2 * np.pi * np.outer(resonances_hz, elapsed_sec)))


def synthesize_tick(elapsed_sec: Signal, resonances_hz: Signal, duration_sec: float) -> Signal:
    """Starts at full amplitude, as a struck object does."""
    return synthesize_tones(elapsed_sec, resonances_hz) * np.exp(-4 * elapsed_sec / duration_sec)


def synthesize_pulse(elapsed_sec: Signal, resonances_hz: Signal, duration_sec: float) -> Signal:
    envelope = np.sin(np.pi * np.minimum(elapsed_sec / duration_sec, 1)) ** 2
    return np.asarray(synthesize_tones(elapsed_sec, resonances_hz) * envelope)


def generate_tick_pairs(rng: Generator, times_sec: Signal) -> Signal:
    """The second tick lies midway or has the first one's pitch. S2 usually does neither."""
    period_sec = sample_period_sec(rng)
    is_midway = rng.random() < 0.6
    delay_sec = period_sec * (rng.uniform(0.49, 0.51) if is_midway else rng.uniform(0.15, 0.5))
    pitch_ratio = sample_log_uniform(rng, 0.6, 1.7) if is_midway else 1
    resonances_hz = sample_resonances_hz(rng, 250)
    duration_sec = sample_log_uniform(rng, 0.03, 0.18)
    first_ticks = synthesize_tick(times_sec % period_sec, resonances_hz, duration_sec)
    second_ticks = synthesize_tick(
        (times_sec - delay_sec) % period_sec, pitch_ratio * resonances_hz, duration_sec
    )
    return first_ticks + second_ticks * sample_gain(rng, -10, 0)


def generate_impact(rng: Generator, elapsed_sec: Signal, low_hz: float, decay_sec: float) -> Signal:
    """Returns noise with random resonances above low_hz, which decays after each onset."""
    sample_count = len(elapsed_sec)
    noise = generate_band_noise(rng, sample_count, low_hz, 2000)
    gains = np.exp(rng.uniform(0, 1.2) * rng.standard_normal(30))
    response = np.interp(get_frequencies_hz(sample_count), np.linspace(0, 1000, 30), gains)
    return np.asarray(apply_response(noise, response) * np.exp(-elapsed_sec / decay_sec))


def generate_impact_pairs(rng: Generator, times_sec: Signal) -> Signal:
    """Returns claps, drips or a clock: timed like a heart, but with far more high frequencies."""
    period_sec = sample_period_sec(rng)
    elapsed_sec = generate_elapsed_sec(rng, times_sec, period_sec)
    delay_sec = period_sec * rng.uniform(0.2, 0.5)
    low_hz = sample_log_uniform(rng, 60, 600)
    decay_sec = sample_log_uniform(rng, 0.006, 0.15)
    first_impacts = generate_impact(rng, elapsed_sec, low_hz, decay_sec)
    second_elapsed_sec = np.where(elapsed_sec < delay_sec, np.inf, elapsed_sec - delay_sec)
    second_impacts = generate_impact(rng, second_elapsed_sec, low_hz, decay_sec)
    return first_impacts + second_impacts * sample_gain(rng, -15, 3)


def generate_rhythmic_bursts(rng: Generator, times_sec: Signal) -> Signal:
    """Returns gated noise that resembles a loud murmur, with no S1 or S2 under it."""
    period_sec = sample_period_sec(rng)
    burst_sec = min(sample_log_uniform(rng, 0.1, 0.5), 0.75 * period_sec)
    gate = 1.0 * (generate_elapsed_sec(rng, times_sec, period_sec) < burst_sec)
    low_hz = sample_log_uniform(rng, 20, 300)
    high_hz = low_hz * sample_log_uniform(rng, 1.5, 20)
    noise = generate_band_noise(rng, len(times_sec), low_hz, high_hz)
    noise += rng.standard_normal(len(times_sec)) * sample_gain(rng, -40, 0)
    return noise * smooth_signal(gate, sample_log_uniform(rng, 0.002, burst_sec))


def generate_synthetic_heart(rng: Generator, times_sec: Signal) -> Signal:
    """Returns a simulator's heart sounds, so that an exact period alone rules no heart out."""
    is_abrupt = rng.random() < 0.6
    period_sec = sample_log_uniform(rng, 0.4, 1.4) if is_abrupt else sample_period_sec(rng)
    delay_sec = min(rng.uniform(0.14, 0.36), (0.44 if is_abrupt else 0.55) * period_sec)
    synthesize_sound = synthesize_tick if is_abrupt else synthesize_pulse
    s1_resonances_hz = sample_resonances_hz(rng, 130)
    s2_resonances_hz = s1_resonances_hz * rng.uniform(1.2 if is_abrupt else 1, 2)
    s1_sec = rng.uniform(0.05, 0.12)
    elapsed_sec = generate_elapsed_sec(rng, times_sec, period_sec)
    s1 = synthesize_sound(elapsed_sec, s1_resonances_hz, s1_sec)
    s2_elapsed_sec = np.maximum(elapsed_sec - delay_sec, 0)
    s2 = synthesize_sound(s2_elapsed_sec, s2_resonances_hz, s1_sec * rng.uniform(0.6, 1))
    samples = s1 + s2 * sample_gain(rng, -10, 0)
    if rng.random() < 0.6:
        is_burying = rng.random() < 0.6
        start_sec = rng.uniform(0, 0.03) if is_burying else 0.05
        end_sec = delay_sec + (s1_sec if is_burying else 0)
        gate = 1.0 * ((elapsed_sec > start_sec) & (elapsed_sec < end_sec))
        gain = sample_gain(rng, 6, 26) if is_burying else sample_gain(rng, -18, 15)
        low_hz = sample_log_uniform(rng, 60, 250)
        murmur = generate_band_noise(rng, len(times_sec), low_hz, low_hz * rng.uniform(1.5, 6))
        samples += murmur * smooth_signal(gate, rng.uniform(0, 0.02)) * measure_rms(samples) * gain
    return samples


RHYTHM_GENERATORS = [
    generate_tick_pairs,
    generate_impact_pairs,
    generate_rhythmic_bursts,
    generate_synthetic_heart,
]
RHYTHM_PROBABILITIES = [0.2, 0.2, 0.2, 0.4]


def generate_rhythmic_sound(rng: Generator, sample_count: int) -> tuple[Signal, bool]:
    """Returns samples, and whether they are a heart's."""
    generate_samples = RHYTHM_GENERATORS[rng.choice(len(RHYTHM_GENERATORS), p=RHYTHM_PROBABILITIES)]
    samples = normalize_rms(generate_samples(rng, get_times_sec(sample_count) + rng.uniform(0, 2)))
    samples += normalize_rms(generate_steady_noise(rng, sample_count)) * sample_gain(rng, -70, -10)
    if rng.random() < 0.4:
        response = generate_device_response(rng, sample_count)
        samples = distort_signal(rng, apply_response(samples, response))
    return samples, generate_samples is generate_synthetic_heart
