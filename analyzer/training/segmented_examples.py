"""Segments each example with its own fold's segmenter, which errs as it does on unseen audio."""

from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor

from average_beat import AverageBeat, align_frames, compute_average_beat, get_levels
from batches import Examples, find_rows, load_examples
from fit_loudness_scale import MurmurSites
from loudness import get_group_contrasts_db
from recordings import FOLD_COUNT, get_patient_grade, list_murmur_patient_files, read_samples
from segmenter import Segmenter
from spectrogram import Spectrogram
from stages import load_columns, load_network, parse_data_directory, write_columns

BATCH_SIZE = 16


class SegmentedExamples(NamedTuple):
    examples: Examples
    state_probabilities: Tensor
    beats: AverageBeat
    sites: MurmurSites

    def select_beats(self, rows: Tensor) -> AverageBeat:
        return AverageBeat(*(field[rows] for field in self.beats))


def segment_frames(segmenter: Segmenter, log_powers: Tensor) -> tuple[Tensor, AverageBeat]:
    state_probabilities = segmenter(log_powers).state_logits.softmax(2)
    frames = align_frames(get_levels(log_powers), state_probabilities)
    return state_probabilities, compute_average_beat(frames)


@torch.no_grad()
def segment_examples(data_directory: Path, fold: int) -> list[Tensor]:
    """Returns the state probabilities of the examples of fold, then the fields of AverageBeat."""
    examples = load_examples(data_directory)
    segmenter = load_network(data_directory, Segmenter, fold)
    batches = []
    for rows in torch.split(find_rows(examples.folds == fold), BATCH_SIZE):
        state_probabilities, beat = segment_frames(segmenter, examples.log_powers[rows].float())
        batches.append((state_probabilities.half(), *beat))
    return [torch.cat(column) for column in zip(*batches, strict=True)]


@torch.no_grad()
def measure_murmur_sites(data_directory: Path) -> MurmurSites:
    spectrogram = Spectrogram()
    segmenters = [load_network(data_directory, Segmenter, fold) for fold in range(FOLD_COUNT)]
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


def load_segmented_examples(data_directory: Path) -> SegmentedExamples:
    state_probabilities, *beat_fields = load_columns(data_directory, "segmentations")
    return SegmentedExamples(
        load_examples(data_directory),
        state_probabilities,
        AverageBeat(*beat_fields),
        measure_murmur_sites(data_directory),
    )


if __name__ == "__main__":
    write_columns(parse_data_directory(__doc__), "segmentations", segment_examples)
