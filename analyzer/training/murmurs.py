"""Constructs murmurs of known level and timing on top of real heart sounds."""

import numpy as np
from numpy.random import Generator
from scipy import fft, signal, special

from recordings import UNKNOWN, Targets
from reshaping import Clip
from signals import (
    SAMPLE_RATE_HZ,
    Signal,
    apply_response,
    generate_band_noise,
    generate_curve,
    measure_rms,
    sample_gain,
    sample_log_uniform,
    smooth_signal,
    to_gain,
)

AUDIBILITY_FILTER = signal.butter(2, 60, "highpass", fs=SAMPLE_RATE_HZ, output="sos")
MIN_MURMUR_TO_BACKGROUND_DB = 6

# Each shape is a list of phases (see Clip.phases) and the gains at those phases.
SYSTOLIC_SHAPES = [
    ([0.6, 1.0, 1.9, 2.2], [0, 1, 1, 0]),  # Holosystolic plateau
    ([0.3, 0.7, 2.0, 2.3], [0, 1, 1, 0]),  # Plateau that begins inside S1
    ([0.1, 0.35, 2.7, 3.0], [0, 1, 1, 0]),  # Pansystolic: covers S1 and S2
    ([0.8, 1.4, 1.6, 2.1], [0, 1, 1, 0]),  # Crescendo-decrescendo
    ([0.6, 1.0, 1.3, 2.0], [0, 1, 1, 0]),  # Decrescendo
    ([0.9, 1.6, 2.0, 2.3], [0, 1, 1, 0]),  # Late systolic crescendo
]
SYSTOLIC_SHAPE_PROBABILITIES = [0.2, 0.2, 0.25, 0.15, 0.1, 0.1]


def generate_murmur(rng: Generator, phases: Signal, is_continuous: bool) -> Signal:
    """Returns turbulent noise that follows phases; a continuous murmur peaks around S2."""
    sample_count = len(phases)
    if is_continuous:
        minimum_gain = sample_gain(rng, -18, -5)
        knots = [0, 1, rng.uniform(1.7, 2.4), 3, 3.4, 4]
        gains = [
            minimum_gain,
            minimum_gain**0.6,
            1,
            minimum_gain**0.15,
            minimum_gain ** rng.uniform(0.3, 0.6),
            minimum_gain,
        ]
        envelope = np.interp(phases, knots, gains)
    else:
        shape_index = rng.choice(len(SYSTOLIC_SHAPES), p=SYSTOLIC_SHAPE_PROBABILITIES)
        shape_knots, shape_gains = SYSTOLIC_SHAPES[shape_index]
        envelope = np.interp(phases, rng.uniform(-0.1, 0.1, 4) + shape_knots, shape_gains)
    low_hz = sample_log_uniform(rng, 50, 250)
    carrier = generate_band_noise(rng, sample_count, low_hz, low_hz * rng.uniform(1.5, 5))
    if rng.random() < 0.08:
        # A musical murmur has a dominant, wavering pitch.
        pitches_hz = rng.uniform(120, 450) * np.exp(0.06 * generate_curve(rng, sample_count, 20))
        carrier = carrier + 3 * np.sin(2 * np.pi * np.cumsum(pitches_hz) / SAMPLE_RATE_HZ)
    variation = np.exp(rng.uniform(0, 0.25) * generate_curve(rng, sample_count, 2))
    return np.asarray(carrier * smooth_signal(np.nan_to_num(envelope), 0.015) * variation)


def generate_extra_sound(rng: Generator, phases: Signal) -> Signal:
    """Returns a systolic click or a diastolic gallop, which follow the beat but are no murmurs."""
    is_click = rng.random() < 0.5
    phase = rng.uniform(1.2, 1.8) if is_click else rng.uniform(3.1, 3.9)
    impulses = np.diff(1.0 * (phases > phase), prepend=1).clip(min=0)
    envelope = smooth_signal(impulses, 0.015 if is_click else 0.06)
    carrier = generate_band_noise(rng, len(phases), *((80, 400) if is_click else (25, 70)))
    return np.asarray(carrier * envelope / (envelope.max() + 1e-9) * sample_gain(rng, -8, 6))


def measure_systolic_rms(samples: Signal, phases: Signal) -> float:
    return measure_rms(samples[(phases > 1.2) & (phases < 1.8)])


def measure_level_db(murmur: Signal, clip: Clip) -> float:
    """Returns the systolic level of murmur relative to the S1 and S2 of clip, above 60 Hz."""
    audible_murmur, heart = signal.sosfilt(AUDIBILITY_FILTER, [murmur, clip.samples])
    heart_sound_rms = measure_rms(heart[np.floor(clip.phases) % 2 == 0])
    return float(20 * np.log10(measure_systolic_rms(audible_murmur, clip.phases) / heart_sound_rms))


def measure_audibility_db(murmur: Signal, background: Signal, phases: Signal) -> float:
    """Returns the systolic level of murmur over background, in the band that favours murmur."""
    murmur_power, background_power = (
        np.abs(smooth_signal(np.abs(fft.rfft(samples)) ** 2, 0.3))
        for samples in (murmur, background)
    )
    response = np.sqrt(murmur_power) / (background_power + 1e-4 * background_power.mean())
    murmur_rms, background_rms = (
        measure_systolic_rms(apply_response(samples, response / response.max()), phases)
        for samples in (murmur, background)
    )
    return float(20 * np.log10(murmur_rms / background_rms))


def get_level_targets(level_db: float, is_continuous: bool) -> Targets:
    """CirCor's median levels are -10 dB for grade II/VI and 0 dB for III/VI or louder.

    Between them the level predicts grade 3 poorly, so real murmurs alone set that boundary.
    """
    grade_2 = float(special.expit((level_db + 12) / 2.5))
    grade_3 = UNKNOWN if -10 < level_db < -1 else float(level_db >= -1)
    return (1, grade_2, grade_3, float(is_continuous))


def scale_murmur(rng: Generator, murmur: Signal, clip: Clip, noise: Signal) -> tuple[Signal, float]:
    """Returns murmur at a random level that is audible over clip and noise, and that level."""
    level_db = measure_level_db(murmur, clip)
    audibility_db = measure_audibility_db(murmur, clip.samples + noise, clip.phases)
    random_level_db = rng.uniform(-24, 2) if rng.random() < 0.58 else rng.uniform(2, 24)
    gain_db = max(random_level_db - level_db, MIN_MURMUR_TO_BACKGROUND_DB - audibility_db)
    return murmur * to_gain(gain_db), level_db + gain_db
