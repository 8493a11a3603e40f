"""Murmurs and noises for evaluation only. No training example comes from these generators."""

import numpy as np
from numpy.random import Generator
from scipy import signal

from recordings import Recording
from reshaping import Clip
from signals import (
    SAMPLE_RATE_HZ,
    Indices,
    Signal,
    get_times_sec,
    measure_envelope,
    normalize_rms,
    sample_gain,
    to_sample_count,
)

GRAIN_LENGTH = to_sample_count(0.04)


def filter_samples(
    samples: Signal, order: int, cutoffs_hz: float | list[float], kind: str
) -> Signal:
    sections = signal.butter(order, cutoffs_hz, kind, fs=SAMPLE_RATE_HZ, output="sos")
    return np.asarray(signal.sosfilt(sections, samples))


def extract_murmur_texture(rng: Generator, recording: Recording, sample_count: int) -> Signal:
    """Returns a steady sound made of overlapping grains from the systoles of a real murmur."""
    samples = filter_samples(recording.samples, 2, 70, "highpass")
    window = np.sqrt(signal.windows.hann(GRAIN_LENGTH, sym=False))
    texture = np.zeros(sample_count + GRAIN_LENGTH)
    for start in range(0, sample_count, GRAIN_LENGTH // 2):
        _, systole, s2, *_ = recording.cycles[rng.integers(len(recording.cycles))].tolist()
        centre = int(systole + rng.uniform(0.3, 0.7) * (s2 - systole))
        grain = samples.take(centre - GRAIN_LENGTH // 2 + np.arange(GRAIN_LENGTH), mode="clip")
        texture[start : start + GRAIN_LENGTH] += normalize_rms(grain) * window
    return texture[:sample_count]


def find_cycles(clip: Clip) -> Indices:
    """Returns the complete beats of clip, in the format of Recording.cycles."""
    states = np.floor(clip.phases)
    starts = np.flatnonzero(np.diff(states)) + 1
    first_indices = np.flatnonzero(states[starts[:-4]] == 0)
    return np.asarray(starts[first_indices[:, None] + np.arange(5)])


def create_early_systolic_envelope(rng: Generator, clip: Clip) -> Signal:
    """Starts with S1 and ends 30-55% of the way through the silent part of systole."""
    envelope = np.zeros(len(clip.samples))
    fraction = rng.uniform(0.3, 0.55)
    for s1, systole, s2, *_ in find_cycles(clip):
        length = int(systole - s1 + fraction * (s2 - systole))
        envelope[s1 : s1 + length] = signal.windows.tukey(length, 0.25)
    return envelope


def create_diastolic_envelope(rng: Generator, clip: Clip) -> Signal:
    """Starts within S2 and decays exponentially."""
    envelope = np.zeros(len(clip.samples))
    decay_rate = rng.uniform(1, 3)
    for *_, s2, diastole, end in find_cycles(clip):
        start = (s2 + diastole) // 2
        decay = np.exp(-decay_rate * np.linspace(0, 1, end - start))
        envelope[start:end] = decay * signal.windows.tukey(end - start, 0.15)
    return envelope


def generate_puffs(rng: Generator, sample_count: int, lung_clip: Signal, rate_hz: float) -> Signal:
    """Returns breaths in and out, with the texture of lung_clip or of broadband noise."""
    if rng.random() < 0.5:
        texture = filter_samples(np.resize(lung_clip, sample_count), 2, 100, "highpass")
        texture /= measure_envelope(texture, 0.05) + 1e-3
    else:
        texture = filter_samples(rng.standard_normal(sample_count), 2, [120, 850], "bandpass")
    puffs: list[float] = []
    while len(puffs) < sample_count:
        length = to_sample_count(rng.uniform(0.45, 0.55) / rate_hz)
        puffs += [*signal.windows.hann(length), *(0.7 * signal.windows.hann(length))]
    return normalize_rms(texture * np.array(puffs[:sample_count]))


def simulate_phone_recording(rng: Generator, samples: Signal, room_clip: Signal) -> Signal:
    """Returns samples as a phone's microphone hears them: with no bass, a room and gain control."""
    heart = normalize_rms(filter_samples(samples, 2, rng.uniform(80, 200), "highpass"))
    room = normalize_rms(filter_samples(np.resize(room_clip, len(samples)), 2, 100, "highpass"))
    hiss = rng.standard_normal(len(samples))
    mixture = heart + room * sample_gain(rng, -24, -9) + hiss * sample_gain(rng, -30, -15)
    recent_powers = signal.lfilter([0.002], [1, -0.998], mixture**2)
    return np.asarray(np.tanh(mixture / np.sqrt(recent_powers + 0.5) / 3))


def strike_surface(rng: Generator, sample_count: int, onsets_sec: Signal) -> Signal:
    """Returns a floor or a door as damped modes in a room. Each strike excites them differently."""
    times_sec = get_times_sec(to_sample_count(0.5))
    modes_hz = rng.uniform(45, 130) * np.cumprod([1, *rng.uniform(1.15, 1.6, 7)])
    modes_hz = modes_hz[modes_hz < 950, None]
    modes = np.sin(2 * np.pi * modes_hz * times_sec)
    modes *= np.exp(-times_sec * modes_hz / rng.uniform(1.5, 8))
    gains = rng.uniform(0.6, 1) ** np.arange(len(modes))
    samples = np.zeros(sample_count + len(times_sec))
    for onset_sec in onsets_sec[onsets_sec < sample_count / SAMPLE_RATE_HZ]:
        strike = (gains * rng.lognormal(0, 0.4, len(modes))) @ modes
        samples[to_sample_count(onset_sec) :][: len(strike)] += strike * rng.lognormal(0, 0.25)
    room = rng.standard_normal(len(times_sec)) * np.exp(-times_sec / rng.uniform(0.03, 0.15))
    room[0] = np.linalg.norm(room) * sample_gain(rng, -3, 12)
    reverberant_samples = normalize_rms(signal.fftconvolve(samples, room)[:sample_count])
    return reverberant_samples + rng.standard_normal(sample_count) * sample_gain(rng, -50, -20)


def generate_walk(rng: Generator, sample_count: int) -> Signal:
    heels_sec = np.cumsum(rng.uniform(0.45, 0.8) * rng.uniform(0.93, 1.07, 40))
    toes_sec = heels_sec + rng.uniform(0.05, 0.16) * rng.uniform(0.7, 1.3, 40)
    return strike_surface(rng, sample_count, np.concatenate([heels_sec, toes_sec]))


def generate_knocking(rng: Generator, sample_count: int) -> Signal:
    gaps_sec = np.where(rng.random(100) < 0.25, rng.uniform(0.6, 1.5, 100), rng.uniform(0.16, 0.3))
    return strike_surface(rng, sample_count, np.cumsum(gaps_sec))


def generate_pump(rng: Generator, sample_count: int) -> Signal:
    """Returns a motor that speeds up on each stroke, with a hiss and a knock."""
    times_sec, period_sec = get_times_sec(sample_count), rng.uniform(0.35, 1.2)
    strokes = np.sin(np.pi * times_sec / period_sec) ** 4
    angles = 2 * np.pi * np.cumsum(rng.uniform(40, 110) * (1 + 0.1 * strokes)) / SAMPLE_RATE_HZ
    motor = signal.sawtooth(angles) * (0.4 + strokes) * sample_gain(rng, -12, 3)
    hiss = filter_samples(rng.standard_normal(sample_count), 2, [150, 700], "bandpass") * strokes
    return np.asarray(motor + hiss + strike_surface(rng, sample_count, np.arange(50) * period_sec))
