"""Constructs murmurs of known level and timing on top of heart sounds."""

from typing import Literal

import numpy as np
from numpy.random import Generator
from scipy import fft, signal, special

from recordings import UNKNOWN, Targets
from reshaping import Clip, is_heart_sound
from signals import (
    SAMPLE_RATE_HZ,
    Signal,
    generate_band_noise,
    generate_curve,
    measure_rms,
    sample_gain,
    sample_log_uniform,
    sample_weighted,
    smooth_signal,
    to_gain,
)

type Timing = Literal["systolic", "early_systolic", "diastolic", "continuous"]
type Shape = tuple[list[float], list[float]]
"""Phases (see Clip.phases) and the gains at those phases."""

AUDIBILITY_FILTER = signal.butter(2, 60, "highpass", fs=SAMPLE_RATE_HZ, output="sos")
MIN_MURMUR_TO_BACKGROUND_DB = 6
MIN_DIASTOLIC_SHARE = 0.36
"""In a shorter diastole, a diastolic murmur cannot be told from a systolic one."""
LEVEL_RANGES_DB: dict[Timing, tuple[float, float]] = {
    "systolic": (-24, 24),
    "early_systolic": (-15, 8),
    "diastolic": (-24, 12),
    "continuous": (-20, 14),
}
SYSTOLIC_SHAPES: list[tuple[float, Shape]] = [
    (0.2, ([0.6, 1.0, 1.9, 2.2], [0, 1, 1, 0])),  # Holosystolic plateau
    (0.17, ([0.3, 0.7, 2.0, 2.3], [0, 1, 1, 0])),  # Plateau that begins inside S1
    (0.2, ([0.1, 0.35, 2.7, 3.0], [0, 1, 1, 0])),  # Pansystolic: covers S1 and S2
    (0.12, ([0.8, 1.4, 1.6, 2.1], [0, 1, 1, 0])),  # Crescendo-decrescendo
    (0.12, ([1.1, 1.35, 1.6, 1.85], [0, 1, 1, 0])),  # Mid-systolic
    (0.1, ([0.6, 1.0, 1.3, 2.0], [0, 1, 1, 0])),  # Decrescendo
    (0.07, ([0.9, 1.6, 2.0, 2.3], [0, 1, 1, 0])),  # Crescendo
    (0.08, ([1.4, 1.65, 2.0, 2.3], [0, 1, 1, 0])),  # Late systolic
]
DIASTOLIC_SHAPES: list[tuple[float, Shape]] = [
    (0.3, ([2.5, 3.0, 3.15, 3.95], [0, 1, 0.9, 0])),  # Decrescendo of aortic regurgitation
    (0.15, ([2.4, 2.9, 3.1, 3.6], [0, 1, 0.8, 0])),  # The same, ending in mid-diastole
    (0.2, ([2.8, 3.08, 3.75, 3.92], [0, 1, 0.4, 0])),  # Holodiastolic decrescendo
    (0.08, ([2.8, 3.1, 3.85, 4.0], [0, 1, 1, 0])),  # Holodiastolic plateau
    (0.09, ([3.1, 3.3, 3.55, 3.8], [0, 1, 1, 0])),  # Mid-diastolic
    (0.08, ([3.25, 3.5, 4.0, 4.4], [0, 0.8, 1, 0])),  # From mid-diastole into S1
    (0.12, ([3.6, 3.85, 4.0, 4.4], [0, 0.6, 1, 0])),  # Presystolic crescendo
    (0.09, ([3.1, 3.25, 3.65, 4.0, 4.4], [0, 0.8, 0.3, 1, 0])),  # Mitral stenosis
]


def sample_timing(rng: Generator, phases: Signal) -> Timing:
    has_long_diastole = np.mean(phases >= 3) >= MIN_DIASTOLIC_SHARE
    weighted_timings: list[tuple[float, Timing]] = [
        (0.4, "systolic"),
        (0.23, "early_systolic"),
        (0.14, "continuous"),
        (0.3 * float(has_long_diastole), "diastolic"),
    ]
    return sample_weighted(rng, weighted_timings)


def sample_shape(rng: Generator, timing: Timing) -> Shape:
    if timing == "continuous":
        min_gain = sample_gain(rng, -18, -5)
        exponents = [1, 0.6, 0, 0.15, rng.uniform(0.3, 0.6), 1]
        return [0, 1, rng.uniform(1.7, 2.4), 3, 3.4, 4], [min_gain**power for power in exponents]
    if timing == "early_systolic":
        start, end = rng.uniform(0, 0.7), rng.uniform(1.25, 1.75)
        decay_start = end - rng.uniform(0.05, end - 0.95)
        return [start, start + 0.25, decay_start, end], [0, 1, rng.uniform(0.6, 1), 0]
    shapes = SYSTOLIC_SHAPES if timing == "systolic" else DIASTOLIC_SHAPES
    knots, gains = sample_weighted(rng, shapes)
    return sorted(knot + rng.uniform(-0.08, 0.08) for knot in knots), gains


def generate_envelope(rng: Generator, phases: Signal, timing: Timing) -> Signal:
    """A shape's knots over 4 reach into the next S1."""
    knots, gains = sample_shape(rng, timing)
    envelope = np.interp(phases, knots, gains)
    if knots[-1] > 4:
        envelope += np.interp(phases + 4, knots, gains)
    return smooth_signal(np.nan_to_num(envelope) ** rng.uniform(0.8, 1.4), 0.015)


def generate_turbulence(rng: Generator, sample_count: int) -> Signal:
    low_hz = sample_log_uniform(rng, 45, 320)
    samples = generate_band_noise(rng, sample_count, low_hz, low_hz * rng.uniform(1.5, 5))
    if rng.random() < 0.08:
        # A musical murmur has a dominant, wavering pitch.
        pitches_hz = rng.uniform(100, 450) * np.exp(0.06 * generate_curve(rng, sample_count, 20))
        samples = samples + 3 * np.sin(2 * np.pi * np.cumsum(pitches_hz) / SAMPLE_RATE_HZ)
    if rng.random() < 0.25:
        samples = samples * np.exp(0.5 * generate_curve(rng, sample_count, rng.uniform(30, 120)))
    return np.asarray(samples * np.exp(rng.uniform(0, 0.25) * generate_curve(rng, sample_count, 2)))


def generate_extra_sound(rng: Generator, phases: Signal) -> Signal:
    """Returns a click, a split S2 or a gallop, which follow the beat but are no murmurs."""
    phase, duration_sec, low_hz, high_hz = sample_weighted(
        rng,
        [
            (0.3, (rng.uniform(1.1, 1.8), rng.uniform(0.012, 0.035), 80, 400)),
            (0.2, (rng.uniform(2.8, 3.1), rng.uniform(0.02, 0.05), 50, 250)),
            (0.5, (rng.uniform(3.1, 3.92), rng.uniform(0.05, 0.09), 25, rng.uniform(50, 120))),
        ],
    )
    impulses = np.diff(1.0 * (phases > phase), prepend=1).clip(min=0)
    envelope = smooth_signal(impulses, duration_sec)
    carrier = generate_band_noise(rng, len(phases), low_hz, high_hz)
    return np.asarray(carrier * envelope / (envelope.max() + 1e-9) * sample_gain(rng, -8, 9))


def measure_level_db(murmur: Signal, envelope: Signal, clip: Clip) -> float:
    """Returns the level of murmur near its peak, relative to S1 and S2 of clip, above 60 Hz."""
    audible_murmur, heart = signal.sosfilt(AUDIBILITY_FILTER, [murmur, clip.samples])
    murmur_rms = measure_rms(audible_murmur[envelope > 0.6 * envelope.max()])
    return float(20 * np.log10(murmur_rms / measure_rms(heart[is_heart_sound(clip.phases)])))


def measure_audibility_db(murmur: Signal, envelope: Signal, clip: Clip) -> float:
    """Returns the level of murmur over clip between the heart sounds, in murmur's best band."""
    window = envelope * smooth_signal(1.0 * ~is_heart_sound(clip.phases), 0.02) ** 2
    murmur_powers, background_powers = (
        np.abs(smooth_signal(np.abs(fft.rfft(samples * window)) ** 2, 0.3)) + 1e-12
        for samples in (murmur, clip.samples)
    )
    weights = murmur_powers / (background_powers + 1e-4 * background_powers.mean()) ** 2
    return float(10 * np.log10((weights @ murmur_powers) / (weights @ background_powers)))


def get_level_targets(level_db: float, timing: Timing) -> Targets:
    """CirCor's median levels are -10 dB for grade II/VI and 0 dB for III/VI or louder.

    Between them the level predicts grade 3 poorly, so real murmurs alone set that boundary. Too
    few real murmurs are other than systolic, so the level sets it for those.
    """
    grade_2 = float(special.expit((level_db + 12) / 2.5))
    if timing == "systolic":
        grade_3 = UNKNOWN if -10 < level_db < -3 else float(level_db >= -3)
    else:
        grade_3 = float(special.expit((level_db + 4) / 1.5))
    return Targets(1, grade_2, grade_3, float(timing == "continuous"), float(timing == "diastolic"))


def add_murmur(rng: Generator, clip: Clip) -> tuple[Clip, Targets]:
    """The murmur is audible in clip. Noise that is added later may mask it, as in a clinic."""
    timing = sample_timing(rng, clip.phases)
    envelope = generate_envelope(rng, clip.phases, timing)
    if timing == "diastolic" and rng.random() < 0.15:
        # Aortic regurgitation often has a softer systolic murmur too.
        envelope += generate_envelope(rng, clip.phases, "systolic") * sample_gain(rng, -18, -6)
    murmur = envelope * generate_turbulence(rng, len(envelope))
    level_db = measure_level_db(murmur, envelope, clip)
    min_db, max_db = LEVEL_RANGES_DB[timing]
    target_db = rng.uniform(min_db, 2) if rng.random() < 0.7 else rng.uniform(2, max_db)
    min_gain_db = MIN_MURMUR_TO_BACKGROUND_DB - measure_audibility_db(murmur, envelope, clip)
    gain_db = max(target_db - level_db, min_gain_db)
    samples = clip.samples + murmur * to_gain(gain_db)
    return Clip(samples, clip.phases), get_level_targets(level_db + gain_db, timing)
