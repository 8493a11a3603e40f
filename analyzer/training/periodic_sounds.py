"""Synthetic sounds with an exact period: ticks and noise bursts, and hearts that resemble them."""

import numpy as np
from numpy.random import Generator

from signals import (
    Signal,
    generate_band_noise,
    measure_rms,
    sample_gain,
    sample_log_uniform,
    smooth_signal,
)


def sample_period_sec(rng: Generator) -> float:
    return sample_log_uniform(rng, 0.26, 1.4)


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


def generate_periodic_bursts(rng: Generator, times_sec: Signal) -> Signal:
    """Returns gated noise that resembles a loud murmur, with no S1 or S2 under it."""
    period_sec = sample_period_sec(rng)
    burst_sec = min(sample_log_uniform(rng, 0.1, 0.5), 0.75 * period_sec)
    gate = 1.0 * (times_sec % period_sec < burst_sec)
    low_hz = sample_log_uniform(rng, 20, 300)
    high_hz = low_hz * sample_log_uniform(rng, 1.5, 20)
    noise = generate_band_noise(rng, len(times_sec), low_hz, high_hz)
    noise += rng.standard_normal(len(times_sec)) * sample_gain(rng, -40, 0)
    return noise * smooth_signal(gate, sample_log_uniform(rng, 0.002, burst_sec))


def generate_fixed_rate_heart(rng: Generator, times_sec: Signal) -> Signal:
    """Returns a simulator's heart sounds, so that an exact period alone rules no heart out."""
    is_abrupt = rng.random() < 0.6
    period_sec = sample_log_uniform(rng, 0.4, 1.4) if is_abrupt else sample_period_sec(rng)
    delay_sec = min(rng.uniform(0.14, 0.36), (0.44 if is_abrupt else 0.55) * period_sec)
    synthesize_sound = synthesize_tick if is_abrupt else synthesize_pulse
    s1_resonances_hz = sample_resonances_hz(rng, 130)
    s2_resonances_hz = s1_resonances_hz * rng.uniform(1.2 if is_abrupt else 1, 2)
    s1_sec = rng.uniform(0.05, 0.12)
    elapsed_sec = times_sec % period_sec
    s1 = synthesize_sound(elapsed_sec, s1_resonances_hz, s1_sec)
    s2 = synthesize_sound(
        (times_sec - delay_sec) % period_sec, s2_resonances_hz, s1_sec * rng.uniform(0.6, 1)
    )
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
