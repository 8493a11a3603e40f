"""The responses and distortions of stethoscopes, phone microphones and Bluetooth speech links."""

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft, ndimage, signal

from signals import (
    Signal,
    apply_response,
    generate_band_noise,
    get_frequencies_hz,
    get_times_sec,
    measure_envelope,
    measure_rms,
    normalize_rms,
    sample_gain,
    sample_log_uniform,
    smooth_signal,
    to_gain,
    to_sample_count,
)

MAX_ATTENUATION_DB = 90

type Response = NDArray[np.complex128]


def to_minimum_phase(gains_db: Signal) -> Response:
    """Returns the causal response with these gains, which rings after a sound as hardware does."""
    cepstrum = fft.irfft(gains_db * np.log(10) / 20)
    middle = len(cepstrum) // 2
    cepstrum[1:middle] *= 2
    cepstrum[middle + 1 :] = 0
    return np.asarray(np.exp(fft.rfft(cepstrum)))


def generate_device_response(rng: Generator, sample_count: int) -> Response:
    """Returns a random tilt, ripple, resonance and pass band; sample_count must be even."""
    frequencies_hz = get_frequencies_hz(sample_count)
    octaves = np.log2(np.maximum(frequencies_hz, 15) / 125)
    gains_db: Signal = rng.normal(0, 3) * octaves
    gains_db += np.interp(octaves, range(-3, 4), rng.normal(0, 3, 7))
    if rng.random() < 0.3:
        distances = (octaves - rng.uniform(-1.5, 2.3)) / rng.uniform(0.1, 0.4)
        gains_db += rng.uniform(4, 16) / (1 + distances**2)
    if rng.random() < 0.5:
        # Phone microphones and speech codecs cut everything below 80-300 Hz.
        ratios: Signal = sample_log_uniform(rng, 30, 400) / np.maximum(frequencies_hz, 10)
        gains_db -= 10 * np.log10(1 + ratios ** (2 * rng.integers(1, 7)))
    if rng.random() < 0.3:
        ratios = frequencies_hz / sample_log_uniform(rng, 140, 800)
        gains_db -= 10 * np.log10(1 + ratios ** (2 * rng.integers(1, 7)))
    return to_minimum_phase(gains_db.clip(min=gains_db.max() - MAX_ATTENUATION_DB))


def has_limited_bandwidth(response: Response) -> bool:
    """Returns whether response puts 80 Hz, the pitch of S1 and S2, 25 dB under 400 Hz."""
    low_gain, high_gain = np.interp(
        [80, 400], get_frequencies_hz(2 * len(response) - 2), abs(response)
    )
    return bool(low_gain < high_gain * to_gain(-25))


def clip_peaks(rng: Generator, samples: Signal) -> Signal:
    limit = (
        float(np.quantile(np.abs(samples[::4]), 1 - sample_log_uniform(rng, 0.003, 0.15))) + 1e-9
    )
    if rng.random() < 0.4:
        return np.asarray(limit * np.tanh(samples / limit))
    return np.clip(samples, -limit, limit)


def add_rattle(rng: Generator, samples: Signal) -> Signal:
    """Adds a click wherever a peak begins or ends, as an overdriven sensor does."""
    threshold = np.quantile(np.abs(samples[::4]), 1 - sample_log_uniform(rng, 0.01, 0.1))
    edges = np.diff(np.sign(samples) * (np.abs(samples) > threshold), prepend=0)
    clicks = signal.lfilter([1], [1, -rng.uniform(0.3, 0.9)], edges)
    return np.asarray(samples + clicks * threshold * sample_gain(rng, -10, 12))


def add_reverberation(rng: Generator, samples: Signal) -> Signal:
    """Adds the decaying tail of a stethoscope's tube and chest piece."""
    times_sec = get_times_sec(to_sample_count(0.25))
    decay_sec = sample_log_uniform(rng, 0.006, 0.06)
    tail = generate_band_noise(rng, len(times_sec), 20, sample_log_uniform(rng, 120, 1500))
    tail *= np.exp(-times_sec / decay_sec)
    # Longer tails are quieter, so that systole is never filled.
    tail *= sample_gain(rng, -10, 0) * min(0.025 / decay_sec, 2) / np.abs(fft.rfft(tail)).max()
    return apply_response(samples, 1 + fft.rfft(tail, len(samples)))


def add_ringing(rng: Generator, samples: Signal) -> Signal:
    """Adds a low resonance of the chest wall or the sensor, which carries S1 into systole."""
    times_sec = get_times_sec(to_sample_count(0.3))
    tail = np.sin(2 * np.pi * sample_log_uniform(rng, 22, 80) * times_sec)
    response = fft.rfft(tail * np.exp(-times_sec / rng.uniform(0.02, 0.07)), len(samples))
    ringing = normalize_rms(apply_response(samples, response))
    return samples + ringing * measure_rms(samples) * sample_gain(rng, -10, 8)


def add_gated_hiss(rng: Generator, samples: Signal) -> Signal:
    """Adds hiss only while there is sound, as a noise gate or a simulator's sound samples do.

    Faint hiss may outlast the sound. Loud hiss does not, because it would then be a murmur.
    """
    envelope = measure_envelope(samples, 0.03)
    floor, peak = np.quantile(envelope[::4], [0.15, 0.98]).tolist()
    is_open = envelope > max(2.5 * floor, peak * sample_gain(rng, -40, -20))
    hiss = generate_band_noise(rng, len(samples), sample_log_uniform(rng, 30, 400), 2000)
    level_db = rng.uniform(-42, -10)
    hold_sec = rng.uniform(0.3, 1) * float(np.interp(level_db, [-24, -16], [0.08, 0]))
    gate = signal.lfilter(np.ones(1 + to_sample_count(hold_sec)), [1], 1.0 * is_open).clip(max=1)
    gains = smooth_signal(gate, 0.01) * peak * to_gain(level_db)
    return np.asarray(samples + hiss * gains)


def play_through_speaker(rng: Generator, samples: Signal) -> Signal:
    """Returns samples as a manikin's small speaker plays them: with little bass, and distorted."""
    ratios = sample_log_uniform(rng, 40, 700) / get_frequencies_hz(len(samples))
    samples = apply_response(samples, to_minimum_phase(-10 * np.log10(1 + ratios**3).clip(max=5)))
    samples = add_rattle(rng, samples) if rng.random() < 0.5 else samples
    return add_gated_hiss(rng, samples) if rng.random() < 0.8 else samples


def add_codec_noise(rng: Generator, samples: Signal) -> Signal:
    """Adds quantization noise that follows the level, as CVSD, mSBC and mu-law coding do."""
    envelope = measure_envelope(samples, sample_log_uniform(rng, 0.005, 0.06))
    return samples + envelope * sample_gain(rng, -40, -10) * rng.standard_normal(len(samples))


def add_hiss(rng: Generator, samples: Signal) -> Signal:
    """Adds an amplifier's white noise, which fills the bands that the device filtered out."""
    level = measure_rms(samples) * sample_gain(rng, -60, -15)
    return samples + level * rng.standard_normal(len(samples))


def quantize_samples(rng: Generator, samples: Signal) -> Signal:
    """Rounds to the few levels that a quiet 8-bit recording uses."""
    step = measure_rms(samples) * sample_gain(rng, -26, 2)
    return np.asarray(np.round(samples / step + rng.uniform(-0.5, 0.5)) * step)


def change_dynamics(rng: Generator, samples: Signal) -> Signal:
    """Compresses like an automatic gain control, or expands like a noise suppressor."""
    levels = measure_envelope(samples, rng.uniform(0.06, 0.25)) / measure_rms(samples)
    return np.asarray(samples * np.clip(levels, 0.05, 2) ** rng.uniform(-0.5, 1))


def suppress_noise(rng: Generator, samples: Signal) -> Signal:
    """Applies spectral subtraction, whose residue of short tones can resemble heart sounds."""
    _, _, spectra = signal.stft(samples, nperseg=rng.choice([64, 128]))
    powers = ndimage.uniform_filter(np.abs(spectra) ** 2, rng.integers(1, 4)).clip(min=1e-20)
    noise_powers = np.median(powers, axis=1, keepdims=True) * rng.uniform(1, 3.5)
    gains = np.maximum(1 - noise_powers / powers, sample_gain(rng, -30, -10))
    return np.asarray(signal.istft(spectra * gains)[1][: len(samples)])


def distort_signal(rng: Generator, samples: Signal) -> Signal:
    """Applies each distortion with its own probability."""
    for probability, distort in [
        (0.12, suppress_noise),
        (0.15, change_dynamics),
        (0.12, add_rattle),
        (0.3, clip_peaks),
        (0.25, add_codec_noise),
        (0.3, add_reverberation),
        (0.06, add_gated_hiss),
        (0.25, add_hiss),
        (0.07, quantize_samples),
    ]:
        if rng.random() < probability:
            samples = distort(rng, samples)
    return samples
