"""Loads the CirCor, CinC 2016 and noise recordings of one fold."""

import csv
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from scipy import signal
from scipy.io import wavfile

from signals import SAMPLE_RATE_HZ, Indices, Signal, normalize_rms

FOLD_COUNT = 5
UNKNOWN = float("nan")
CIRCOR_GRADES = {"I/VI": 1, "II/VI": 2, "III/VI": 3}
RUMBLE_FILTER = signal.butter(2, 15, "highpass", fs=SAMPLE_RATE_HZ, output="sos")

type Targets = tuple[float, float, float, float]
"""Probabilities of grade >= 1, grade >= 2, grade >= 3 and continuous timing, or UNKNOWN."""

ABSENT_TARGETS: Targets = (0, 0, 0, UNKNOWN)
UNKNOWN_TARGETS: Targets = (UNKNOWN, UNKNOWN, UNKNOWN, UNKNOWN)


@dataclass(frozen=True)
class Recording:
    name: str
    samples: Signal
    cycles: Indices
    """One row per annotated beat: the starts of S1, systole, S2, diastole and the next S1."""
    targets: Targets


def read_samples(path: Path) -> Signal:
    """Returns the first channel at SAMPLE_RATE_HZ and unit RMS, without infrasound."""
    sample_rate_hz, data = wavfile.read(path)
    channel = data.reshape(len(data), -1)[:, 0].astype(np.float64)
    resampled = signal.resample_poly(channel - channel.mean(), SAMPLE_RATE_HZ, sample_rate_hz)
    return normalize_rms(signal.sosfilt(RUMBLE_FILTER, resampled)).astype(np.float32)


def read_cycles(path: Path) -> Indices:
    """Returns the complete beats of a segmentation file; a missing file has none."""
    rows = np.loadtxt(path, ndmin=2) if path.exists() else np.empty((0, 3))
    boundaries_sec = [
        [*rows[index : index + 4, 0], rows[index + 3, 1]]
        for index in range(len(rows) - 3)
        if rows[index : index + 4, 2].tolist() == [1, 2, 3, 4]
    ]
    cycles_sec = np.array(boundaries_sec).reshape(-1, 5)
    durations_sec = np.diff(cycles_sec)
    is_plausible = ((durations_sec > 0.025) & (durations_sec < [0.25, 0.4, 0.25, 1.5])).all(axis=1)
    return np.asarray(cycles_sec[is_plausible] * SAMPLE_RATE_HZ, dtype=np.int64)


def read_recording(path: Path, targets: Targets) -> Recording:
    samples = read_samples(path)
    cycles = read_cycles(path.with_suffix(".tsv"))
    return Recording(path.stem, samples, cycles[cycles[:, 4] <= len(samples)], targets)


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(newline="") as file:
        return list(csv.DictReader(file))


def get_patient_grade(patient: dict[str, str]) -> float:
    """Returns the systolic grade of a patient who has a murmur, or UNKNOWN."""
    grade = CIRCOR_GRADES.get(patient["Systolic murmur grading"], UNKNOWN)
    has_every_site = len(set(patient["Locations"].split("+"))) >= 4
    # The annotators also gave I/VI to any murmur of a patient with missing sites.
    return grade if grade > 1 or has_every_site else UNKNOWN


def get_circor_targets(patient: dict[str, str], site: str) -> Targets:
    """The patient's grade is exact at the most audible site and an upper bound at the others.

    A murmur's target for grade >= 3 is set later, by label_loud_murmurs.
    """
    if patient["Murmur"] == "Absent":
        return ABSENT_TARGETS
    if site not in patient["Murmur locations"].split("+"):
        return UNKNOWN_TARGETS
    is_most_audible = site == patient["Most audible location"]
    match get_patient_grade(patient):
        case 1:
            grade_2 = 0.0
        case 2 | 3 if is_most_audible:
            grade_2 = 1.0
        case 3:
            grade_2 = 0.9
        case _:
            grade_2 = UNKNOWN
    return (1, grade_2, UNKNOWN, 0)


def read_patients(data_directory: Path) -> dict[str, dict[str, str]]:
    rows = read_rows(data_directory / "circor" / "training_data.csv")
    return {row["Patient ID"]: row for row in rows}


def load_circor(data_directory: Path, fold: int) -> list[Recording]:
    directory = data_directory / "circor"
    folds = {row["Patient ID"]: int(row["Fold"]) for row in read_rows(directory / "folds.csv")}
    patients = read_patients(data_directory)
    recordings = []
    for path in sorted(directory.glob("training_data/*.wav")):
        patient_id, site = path.stem.split("_")[:2]
        if folds[patient_id] == fold:
            recordings.append(read_recording(path, get_circor_targets(patients[patient_id], site)))
    return recordings


def load_cinc(data_directory: Path, fold: int) -> list[Recording]:
    """Sources take folds in alphabetical order. Only a Normal diagnosis labels the murmur."""
    directory = data_directory / "cinc2016"
    rows = read_rows(directory / "diagnoses.csv")
    sources = sorted({row["Record"][0] for row in rows})[fold::FOLD_COUNT]
    return [
        read_recording(
            directory / f"training-{row['Record'][0]}" / f"{row['Record']}.wav",
            ABSENT_TARGETS if row["Diagnosis"] == "Normal" else UNKNOWN_TARGETS,
        )
        for row in rows
        if row["Record"][0] in sources
    ]


def load_environment_clips(data_directory: Path, fold: int) -> dict[str, Signal]:
    """Classes (the file name up to its first hyphen) take folds in alphabetical order."""
    paths = sorted(data_directory.glob("noise/environment/*.wav"))
    classes = sorted({path.name.split("-")[0] for path in paths})[fold::FOLD_COUNT]
    return {path.name: read_samples(path) for path in paths if path.name.split("-")[0] in classes}
