"""Trains the murmur classifiers and the verifier of each fold, on the other folds' examples."""

from functools import partial
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from average_beat import align_frames, get_levels
from batches import NO_SITE, compute_binary_loss, find_rows, sample_crops, sample_rows, shift_bands
from beat_classifier import get_detailed_inputs
from classifiers import Classifiers
from fit_loudness_scale import MurmurSites, fit_loudness_scale
from loudness import LoudnessScale, to_loud_logits
from optimization import Task, train_networks
from segmented_examples import SegmentedExamples, load_segmented_examples
from stages import parse_data_directory, save_folds

BEAT_STEP_COUNT = 2500
BEAT_BATCH_SIZE = 128
FRAME_STEP_COUNT = 3500
FRAME_BATCH_SIZE = 32
VERIFIER_NOISE_COUNT = 32
MIN_HEARTBEAT_SHARE = 0.02
"""The verifier learns from the noise that the segmenter takes for a heartbeat this often."""
GRADE_3_TARGET = 2
TARGET_WEIGHTS = [1, 0.3, 0.4, 0.3, 0.4]
INAUDIBLE_MURMUR_RATES = [0.04, 0, 0, 0, 0]
"""Per target, how often a recording that sounds normal is labelled positive all the same."""


@torch.no_grad()
def label_loud_murmurs(data: SegmentedExamples, scale: LoudnessScale) -> Tensor:
    """Returns targets in which each real murmur's unchanged recording decides grade >= 3."""
    targets = data.examples.targets.clone()
    is_real_murmur = (data.examples.site_indices != NO_SITE) & (targets[:, 0] == 1)
    loudness_db = scale(data.sites.contrasts_db)[data.examples.site_indices[is_real_murmur]]
    targets[is_real_murmur, GRADE_3_TARGET] = to_loud_logits(loudness_db).sigmoid()
    return targets


class FoldLosses:
    """Each compute method samples a batch from the folds other than fold, and returns its loss."""

    def __init__(self, data: SegmentedExamples, classifiers: Classifiers, fold: int) -> None:
        self.data = data
        self.classifiers = classifiers
        self.targets = label_loud_murmurs(data, classifiers.loudness_scale)
        self.target_weights = torch.tensor(TARGET_WEIGHTS)
        self.inaudible_rates = torch.tensor(INAUDIBLE_MURMUR_RATES)

        is_training, has_heartbeat = data.examples.folds != fold, data.examples.has_heartbeat
        is_graded_murmur = (self.targets[:, 0] == 1) & ~self.targets[:, GRADE_3_TARGET].isnan()
        resembles_heartbeat = data.beats.shares.sum(1) >= MIN_HEARTBEAT_SHARE
        self.labelled_rows = find_rows(is_training & ~self.targets[:, 0].isnan())
        self.graded_rows = find_rows(is_training & is_graded_murmur)
        self.heart_rows = find_rows(is_training & has_heartbeat)
        self.noise_rows = find_rows(is_training & ~has_heartbeat & resembles_heartbeat)

    def compare_murmur_logits(self, logits: Tensor, rows: Tensor) -> Tensor:
        """Unknown targets add no loss. The floor on the probability bounds that of a wrong label.

        A loud murmur gets no floor: when it is missed, the segmentation is wrong, not the label.
        """
        targets = self.targets[rows]
        floors = self.inaudible_rates * (1 - targets[:, GRADE_3_TARGET, None].nan_to_num())
        probabilities = 1 - (1 - floors) * (-logits).sigmoid()
        weights = self.target_weights * ~targets.isnan()
        return functional.binary_cross_entropy(
            probabilities, targets.nan_to_num().expand_as(logits), weights
        )

    def compute_beat_loss(self, classifier: nn.Module) -> Tensor:
        rows = sample_rows(self.labelled_rows, BEAT_BATCH_SIZE)
        beats = self.data.select_beats(rows)
        spectra, deviations = shift_bands(torch.cat([beats.spectra, beats.deviations], 1)).chunk(
            2, 1
        )
        inputs = get_detailed_inputs(beats._replace(spectra=spectra, deviations=deviations))
        return self.compare_murmur_logits(classifier(inputs), rows)

    def compute_frame_loss(self) -> Tensor:
        rows = sample_rows(self.labelled_rows, FRAME_BATCH_SIZE)
        log_powers, state_probabilities = sample_crops(
            rows, self.data.examples.log_powers, self.data.state_probabilities
        )
        frames = align_frames(get_levels(shift_bands(log_powers)), state_probabilities.float())
        return self.compare_murmur_logits(self.classifiers.frame_classifier(frames), rows)

    def compute_loudness_loss(self) -> Tensor:
        rows = sample_rows(self.graded_rows, BEAT_BATCH_SIZE)
        _, estimated_db = self.classifiers.measure_loudness_db(self.data.select_beats(rows))
        return compute_binary_loss(to_loud_logits(estimated_db), self.targets[rows, GRADE_3_TARGET])

    def compute_verifier_loss(self) -> Tensor:
        heart_rows = sample_rows(self.heart_rows, BEAT_BATCH_SIZE - VERIFIER_NOISE_COUNT)
        rows = torch.cat([heart_rows, sample_rows(self.noise_rows, VERIFIER_NOISE_COUNT)])
        logits = self.classifiers.verify_heartbeat(self.data.select_beats(rows))
        return compute_binary_loss(logits, self.data.examples.has_heartbeat[rows].float())


def train_classifiers(data_directory: Path, fold: int) -> dict[str, Tensor]:
    data = load_segmented_examples(data_directory)
    classifiers = Classifiers()
    training_sites = MurmurSites(*(field[data.sites.folds != fold] for field in data.sites))
    fit_loudness_scale(classifiers.loudness_scale, training_sites)
    losses = FoldLosses(data, classifiers, fold)
    beat_tasks: list[Task] = [
        *((item, partial(losses.compute_beat_loss, item)) for item in classifiers.beat_classifiers),
        (classifiers.loudness_network, losses.compute_loudness_loss),
        (classifiers.verifier, losses.compute_verifier_loss),
    ]
    train_networks(f"beat networks {fold}", beat_tasks, BEAT_STEP_COUNT)
    frame_task = (classifiers.frame_classifier, losses.compute_frame_loss)
    train_networks(f"frame classifier {fold}", [frame_task], FRAME_STEP_COUNT)
    return classifiers.state_dict()


if __name__ == "__main__":
    save_folds(parse_data_directory(__doc__), Classifiers.__name__, train_classifiers)
