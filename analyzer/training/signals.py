"""Signal primitives that the augmentations share. All audio is mono at SAMPLE_RATE_HZ."""

from functools import cache
from typing import Any

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft, ndimage

SAMPLE_RATE_HZ = 2000

type Signal = NDArray[np.floating[Any]]
type Indices = NDArray[np.int64]


def to_sample_count(duration_sec: float) -> int:
    return round(duration_sec * SAMPLE_RATE_HZ)


def to_gain(level_db: float) -> float:
    return float(10 ** (level_db / 20))


def get_times_sec(sample_count: int) -> Signal:
    return np.arange(sample_count) / SAMPLE_RATE_HZ


@cache
def get_frequencies_hz(sample_count: int) -> Signal:
    """Returns the real FFT's bin frequencies, with DC moved to 0.1 Hz so that logarithms exist."""
    return np.maximum(np.fft.rfftfreq(sample_count, 1 / SAMPLE_RATE_HZ), 0.1)


def measure_rms(samples: Signal) -> float:
    """Returns the RMS, floored above zero so that it can be a divisor."""
    return float(np.sqrt(np.dot(samples, samples) / max(len(samples), 1))) + 1e-12


def normalize_rms(samples: Signal) -> Signal:
    return samples / measure_rms(samples)


def smooth_signal(samples: Signal, window_sec: float) -> Signal:
    """Applies a triangular moving average that spans window_sec."""
    size = max(to_sample_count(window_sec / 2), 1)
    return np.asarray(ndimage.uniform_filter1d(ndimage.uniform_filter1d(samples, size), size))


def measure_envelope(samples: Signal, window_sec: float) -> Signal:
    return np.sqrt(np.maximum(smooth_signal(samples * samples, window_sec), 1e-20))


def apply_response(samples: Signal, response: NDArray[Any]) -> Signal:
    """Filters circularly; response has one real or complex gain per real FFT bin."""
    return np.asarray(fft.irfft(fft.rfft(samples) * response, len(samples)))


def sample_log_uniform(rng: Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def sample_gain(rng: Generator, low_db: float, high_db: float) -> float:
    return to_gain(rng.uniform(low_db, high_db))


def sample_item[Item](rng: Generator, items: list[Item]) -> Item:
    return items[int(rng.integers(len(items)))]


def sample_weighted[Item](rng: Generator, weighted_items: list[tuple[float, Item]]) -> Item:
    """Returns an item with a probability proportional to the weight that precedes it."""
    weights = np.cumsum([weight for weight, _ in weighted_items])
    return weighted_items[int(np.searchsorted(weights, rng.random() * weights[-1]))][1]


def generate_curve(rng: Generator, sample_count: int, rate_hz: float) -> Signal:
    """Returns standard normal values drawn rate_hz times a second and interpolated linearly."""
    positions = get_times_sec(sample_count) * rate_hz + rng.random()
    values = rng.standard_normal(int(positions[-1]) + 2)
    return np.asarray(np.interp(positions, np.arange(len(values)), values))


def generate_band_noise(rng: Generator, sample_count: int, low_hz: float, high_hz: float) -> Signal:
    """Returns unit-RMS Gaussian noise from low_hz to high_hz, with random edge slopes."""
    frequencies_hz = get_frequencies_hz(sample_count).astype(np.float32)
    low_order, high_order = (sample_log_uniform(rng, 1.2, 8) for _ in range(2))
    high_pass = 1 / (1 + (low_hz / frequencies_hz) ** low_order)
    low_pass = 1 / (1 + (frequencies_hz / high_hz) ** high_order)
    spectrum = rng.standard_normal(2 * len(frequencies_hz), np.float32).view(np.complex64)
    return normalize_rms(fft.irfft(spectrum * high_pass * low_pass, sample_count))
