"""The examples as each one's own fold's segmenter finds them, with its errors on unseen audio."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor

from average_beat import AverageBeat, align_frames, compute_average_beat
from batches import Examples, load_examples
from fit_loudness_scale import MurmurSites
from loudness import get_group_contrasts_db
from recordings import get_patient_grade, list_murmur_patient_files, read_samples
from segmenter import STATE_COUNT, Segmenter
from spectrogram import Spectrogram
from stages import load_networks

BATCH_SIZE = 100
"""Divides the size of a shard, so that a batch holds one fold."""


class SegmentedExamples(NamedTuple):
    examples: Examples
    state_probabilities: Tensor
    beats: AverageBeat
    sites: MurmurSites

    def select_beats(self, rows: Tensor) -> AverageBeat:
        return AverageBeat(*(field[rows] for field in self.beats))


def segment_frames(segmenter: Segmenter, log_powers: Tensor) -> tuple[Tensor, AverageBeat]:
    state_probabilities = segmenter(log_powers).state_logits.softmax(2)
    return state_probabilities, compute_average_beat(align_frames(log_powers, state_probabilities))


def segment_examples(segmenters: list[Segmenter], examples: Examples) -> tuple[Tensor, AverageBeat]:
    state_probabilities = torch.empty(*examples.states.shape, STATE_COUNT, dtype=torch.float16)
    beats = []
    for start in range(0, len(examples.folds), BATCH_SIZE):
        rows = slice(start, start + BATCH_SIZE)
        segmenter = segmenters[int(examples.folds[start])]
        state_probabilities[rows], beat = segment_frames(
            segmenter, examples.log_powers[rows].float()
        )
        beats.append(beat)
    return state_probabilities, AverageBeat(*map(torch.cat, zip(*beats, strict=True)))


def measure_murmur_sites(segmenters: list[Segmenter], data_directory: Path) -> MurmurSites:
    spectrogram = Spectrogram()
    rows = []
    for path, patient, site, fold in list_murmur_patient_files(data_directory):
        _, beat = segment_frames(
            segmenters[fold], spectrogram(torch.tensor(read_samples(path)[None]))
        )
        contrasts_db = get_group_contrasts_db(beat)[0].tolist()
        is_most_audible = site == patient["Most audible location"]
        grade = float(get_patient_grade(patient))
        rows.append((contrasts_db, fold, int(patient["Patient ID"]), is_most_audible, grade))
    return MurmurSites(*(torch.tensor(column) for column in zip(*rows, strict=True)))


@torch.no_grad()
def load_segmented_examples(data_directory: Path) -> SegmentedExamples:
    examples = load_examples(data_directory)
    segmenters = load_networks(data_directory, Segmenter)
    sites = measure_murmur_sites(segmenters, data_directory)
    return SegmentedExamples(examples, *segment_examples(segmenters, examples), sites)
