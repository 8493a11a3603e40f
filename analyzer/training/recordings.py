"""Loads the CirCor, CinC 2016 and noise recordings of one fold."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import numpy as np
from scipy import signal
from scipy.io import wavfile

from signals import SAMPLE_RATE_HZ, Indices, Signal, normalize_rms

FOLD_COUNT = 5
UNKNOWN = float("nan")
CIRCOR_GRADES = {"I/VI": 1, "II/VI": 2, "III/VI": 3}
RUMBLE_FILTER = signal.butter(2, 15, "highpass", fs=SAMPLE_RATE_HZ, output="sos")


class Targets(NamedTuple):
    """Probabilities that the murmur classifiers learn. An UNKNOWN one adds no loss."""

    at_least_grade_1: float = UNKNOWN
    at_least_grade_2: float = UNKNOWN
    at_least_grade_3: float = UNKNOWN
    continuous: float = UNKNOWN
    diastolic: float = UNKNOWN


ABSENT_TARGETS = Targets(0, 0, 0)
UNKNOWN_TARGETS = Targets()


@dataclass(frozen=True)
class Recording:
    name: str
    samples: Signal
    cycles: Indices
    """One row per annotated beat: the starts of S1, systole, S2, diastole and the next S1."""
    targets: Targets


class CircorFile(NamedTuple):
    path: Path
    patient: dict[str, str]
    """A row of training_data.csv."""
    site: str
    fold: int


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
    has_diastolic_murmur = patient["Diastolic murmur timing"].endswith("diastolic")
    return Targets(1, grade_2, UNKNOWN, 0, UNKNOWN if has_diastolic_murmur else 0)


def list_circor_files(data_directory: Path) -> list[CircorFile]:
    directory = data_directory / "circor"
    folds = {row["Patient ID"]: int(row["Fold"]) for row in read_rows(directory / "folds.csv")}
    patients = {row["Patient ID"]: row for row in read_rows(directory / "training_data.csv")}
    files = []
    for path in sorted(directory.glob("training_data/*.wav")):
        patient_id, site = path.stem.split("_")[:2]
        files.append(CircorFile(path, patients[patient_id], site, folds[patient_id]))
    return files


def list_murmur_patient_files(data_directory: Path) -> list[CircorFile]:
    """Returns every site of the patients who have a murmur, in the row order of MurmurSites."""
    files = list_circor_files(data_directory)
    return [file for file in files if file.patient["Murmur"] == "Present"]


def load_circor(data_directory: Path, fold: int) -> list[Recording]:
    return [
        read_recording(file.path, get_circor_targets(file.patient, file.site))
        for file in list_circor_files(data_directory)
        if file.fold == fold
    ]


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


def load_lung_clips(data_directory: Path, fold: int) -> list[Signal]:
    """Files take folds in alphabetical order. Many contain a faint heartbeat."""
    paths = sorted(data_directory.glob("noise/lung/*.wav"))[fold::FOLD_COUNT]
    return [read_samples(path) for path in paths]
