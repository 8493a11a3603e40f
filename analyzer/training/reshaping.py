"""Cuts clips from human recordings, with their own timing or respliced to canine timing."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from scipy import fft, ndimage, signal

from recordings import Recording
from signals import (
    SAMPLE_RATE_HZ,
    Indices,
    Signal,
    apply_response,
    get_frequencies_hz,
    measure_envelope,
    sample_gain,
    sample_log_uniform,
    smooth_signal,
    to_sample_count,
)

CROSSFADE_LENGTH = to_sample_count(0.02)
MIN_DIASTOLE_LENGTH = to_sample_count(0.06)
MAX_BEAT_INTERVAL_SEC = 1.7

type Piece = tuple[int, int]
"""The start and end index of a run of source samples."""


@dataclass(frozen=True)
class Clip:
    samples: Signal
    phases: Signal
    """Per sample: 0-1 in S1, 1-2 in systole, 2-3 in S2, 3-4 in diastole, NaN if unannotated."""


def is_heart_sound(phases: Signal) -> NDArray[np.bool_]:
    return (phases < 1) | ((phases >= 2) & (phases < 3))


def get_phases(recording: Recording, indices: Indices) -> Signal:
    cycles = recording.cycles
    if len(cycles) == 0:
        return np.full(len(indices), np.nan)
    boundaries = np.column_stack([cycles[:, :4], cycles[:, 4] - 0.5, cycles[:, 4] - 0.25])
    values = np.tile([0, 1, 2, 3, 4, np.nan], len(cycles))
    return np.asarray(np.interp(indices, boundaries.ravel(), values, np.nan, np.nan))


def splice_pieces(recording: Recording, pieces: list[Piece]) -> Clip:
    """Concatenates pieces, fading each in over the continuation of the previous one."""
    starts, ends = np.array([piece for piece in pieces if piece[1] > piece[0]]).T
    lengths = ends - starts
    positions = np.arange(lengths.sum()) - np.repeat(np.cumsum(lengths) - lengths, lengths)
    indices = np.repeat(starts, lengths) + positions
    previous_indices = np.repeat(np.roll(ends, 1), lengths) + positions
    fade_in = np.sin(np.linspace(0, np.pi / 2, CROSSFADE_LENGTH)) ** 2
    weights = fade_in.take(positions, mode="clip")
    current = recording.samples.take(indices, mode="clip")
    previous = recording.samples.take(previous_indices, mode="clip")
    return Clip(previous + weights * (current - previous), get_phases(recording, indices))


def interpolate_phases(clip: Clip) -> Clip:
    """Makes the phase rise evenly through each state again after splicing."""
    states = np.floor(clip.phases)
    starts = np.flatnonzero(np.diff(states, prepend=-1, append=-1))
    run_positions = np.interp(np.arange(len(states)), starts, np.arange(len(starts)))
    return Clip(clip.samples, states + run_positions % 1)


def generate_background_pieces(rng: Generator, recording: Recording, length: int) -> list[Piece]:
    """Returns pieces of mid-diastole that total length samples."""
    pieces = []
    while length > 0:
        start, end = recording.cycles[rng.integers(len(recording.cycles)), 3:].tolist()
        margin = (end - start) // 5
        piece_length = min(length, end - start - 2 * margin)
        pieces.append((start + margin, start + margin + piece_length))
        length -= piece_length
    return pieces


def resize_diastole(rng: Generator, recording: Recording, piece: Piece, length: int) -> list[Piece]:
    start, end = piece
    kept_length = min(length, end - start)
    head_length = kept_length * 3 // 5
    filler = generate_background_pieces(rng, recording, length - kept_length)
    return [(start, start + head_length), *filler, (end - kept_length + head_length, end)]


def generate_beat_intervals_sec(rng: Generator, rate_bpm: float, beat_count: int) -> Signal:
    """Sinus arrhythmia deepens as rate_bpm falls; one rhythm in seven is irregular at random."""
    depth = rng.random() * np.interp(rate_bpm, [45, 70, 110, 170], [0.3, 0.65, 0.5, 0.05])
    breath_angles = 2 * np.pi * (rng.random() + np.arange(beat_count) / rng.uniform(2, 7))
    jitter = rng.normal(0, rng.uniform(0.1, 0.28) if rng.random() < 0.14 else 0.03, beat_count)
    intervals = np.exp(depth * np.sin(breath_angles) + jitter)
    return np.minimum(intervals / intervals.mean() * 60 / rate_bpm, MAX_BEAT_INTERVAL_SEC)


def weaken_s2(rng: Generator, recording: Recording, clip: Clip) -> Clip:
    """Fades S2 into the recording's own background, so that it leaves no gap in the noise."""
    pieces = generate_background_pieces(rng, recording, len(clip.samples))
    background = splice_pieces(recording, pieces).samples
    is_s2 = (clip.phases >= 1.95) & (clip.phases < 3)
    gains = smooth_signal(np.where(is_s2, sample_gain(rng, -24, -5), 1), 0.03)
    return Clip(background + gains * (clip.samples - background), clip.phases)


def isolate_heart_sounds(rng: Generator, clip: Clip) -> Clip:
    """Shortens S1 and S2 and quietens the rest, as on a thin chest with a low-noise sensor."""
    gains = smooth_signal(np.where(is_heart_sound(clip.phases), 1, sample_gain(rng, -24, 0)), 0.05)
    envelope = measure_envelope(clip.samples * gains, 0.05)
    peaks = smooth_signal(ndimage.maximum_filter1d(envelope, to_sample_count(0.16)), 0.04)
    samples: Signal = clip.samples * gains * (envelope / peaks) ** rng.uniform(0, 1.2)
    if rng.random() < 0.25:
        # A noise gate followed by a bell filter leaves two nearly pure tones.
        ratios = get_frequencies_hz(len(samples)) / rng.uniform(90, 220)
        samples = apply_response(samples * (envelope / peaks) ** 1.5 * gains, 1 / (1 + ratios**8))
    return Clip(samples, clip.phases)


def crop_clip(rng: Generator, clip: Clip, length: int) -> Clip:
    """Returns length samples from a random start, looping a clip that is too short."""
    indices = rng.integers(max(len(clip.samples) - length, 0) + 1) + np.arange(length)
    return Clip(clip.samples.take(indices, mode="wrap"), clip.phases.take(indices, mode="wrap"))


def loop_one_beat(rng: Generator, clip: Clip) -> Clip:
    """Repeats one cycle exactly, as a simulator or a teaching clip does."""
    starts = np.flatnonzero(np.diff(clip.phases) < -2) + 1
    if len(starts) < 2:
        return clip
    index = rng.integers(len(starts) - 1)
    cycle = slice(starts[index], starts[index + 1])
    samples = clip.samples[cycle]
    window = signal.windows.tukey(len(samples), CROSSFADE_LENGTH / len(samples))
    indices = rng.integers(len(samples)) + np.arange(len(clip.samples))
    return Clip(
        (samples * window).take(indices, mode="wrap"), clip.phases[cycle].take(indices, mode="wrap")
    )


def resample_clip(clip: Clip, sample_count: int) -> Clip:
    indices = np.arange(sample_count) * len(clip.samples) // sample_count
    return Clip(signal.resample(clip.samples, sample_count), clip.phases[indices])


def generate_human_clip(
    rng: Generator, recording: Recording, sample_count: int, is_annotated_only: bool
) -> Clip:
    """Returns a crop with the recording's own rhythm, at 0.75 to 1.3 times its speed."""
    source_length = fft.next_fast_len(int(sample_count * sample_log_uniform(rng, 0.75, 1.3)))
    if is_annotated_only:
        pieces = [(cycle[0], cycle[4]) for cycle in recording.cycles.tolist()]
    else:
        start = int(rng.integers(max(len(recording.samples) - source_length, 0) + 1))
        pieces = [(start, min(start + source_length, len(recording.samples)))]
    clip = crop_clip(rng, splice_pieces(recording, pieces), source_length)
    return resample_clip(clip, sample_count)


def sample_canine_s1_to_s2_sec(rng: Generator, rate_bpm: float) -> float:
    return float(np.interp(rate_bpm, [40, 120, 260], [0.24, 0.19, 0.12]) * rng.uniform(0.87, 1.13))


def generate_canine_clip(
    rng: Generator, recording: Recording, sample_count: int, rate_bpm: float
) -> Clip:
    """Resplices the annotated beats to a dog's systole, rate_bpm and sinus arrhythmia.

    Systole is shortened partly by playing faster, which raises the pitch, and partly by a cut.
    """
    cycles = recording.cycles
    s1_to_s2_sec = sample_canine_s1_to_s2_sec(rng, rate_bpm)
    compression = float(np.median(cycles[:, 2] - cycles[:, 0]) / SAMPLE_RATE_HZ / s1_to_s2_sec)
    speed = min(compression ** rng.uniform(0.5, 1), 2)
    source_length = fft.next_fast_len(int(sample_count * speed))
    beat_count = int(sample_count / SAMPLE_RATE_HZ * rate_bpm / 60 * 1.1) + 3
    first_index = rng.integers(len(cycles))

    pieces: list[Piece] = []
    for index, interval_sec in enumerate(generate_beat_intervals_sec(rng, rate_bpm, beat_count)):
        s1, systole, s2, diastole, end = cycles[(first_index + index) % len(cycles)].tolist()
        cut_length = int(np.clip((s2 - s1) * (1 - speed / compression), 0, (s2 - systole) / 2))
        cut_start = systole + int(rng.uniform(0.3, 0.7) * (s2 - systole - cut_length))
        pieces += [(s1, cut_start), (cut_start + cut_length, diastole)]
        length = to_sample_count(interval_sec * speed) - (diastole - s1 - cut_length)
        pieces += resize_diastole(rng, recording, (diastole, end), max(length, MIN_DIASTOLE_LENGTH))

    clip = crop_clip(rng, interpolate_phases(splice_pieces(recording, pieces)), source_length)
    if rng.random() < 0.25:
        clip = weaken_s2(rng, recording, clip)
    return resample_clip(clip, sample_count)
