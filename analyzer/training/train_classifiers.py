"""Trains the murmur classifiers and the verifier on the examples of every fold but one."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from average_beat import AverageBeat, align_frames
from beat_classifier import get_phase_contrasts, get_verifier_inputs
from classifiers import Classifiers
from examples import FRAME_COUNT
from fold_stage import parse_fold_stage
from optimization import optimize_network

BEAT_BATCH_SIZE = 128
BEAT_STEP_COUNT = 1000
FRAME_EXAMPLES_PER_FOLD_AND_STEP = 8
FRAME_STEP_COUNT = 3000
CROP_FRAME_COUNT = 448
VERIFIER_STEP_COUNT = 4000
TARGET_WEIGHTS = torch.tensor([1, 0.3, 0.5, 0.3])
INAUDIBLE_MURMUR_RATES = torch.tensor([0.04, 0, 0, 0])
"""Per target, how often a recording that sounds normal is labelled positive all the same."""

type Examples = dict[str, Tensor]
"""One fold, as prepare_classifier_examples.py writes it."""


def concatenate_field(folds: list[Examples], name: str) -> Tensor:
    return torch.cat([examples[name] for examples in folds])


def find_labelled_indices(targets: Tensor) -> Tensor:
    return (~targets[:, 0].isnan()).nonzero().squeeze(1)


def sample_indices(indices: Tensor, count: int) -> Tensor:
    return indices[torch.randint(len(indices), (count,))]


def compute_murmur_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Unknown targets add no loss. The floor on the probability bounds that of a wrong label."""
    probabilities = logits.sigmoid().lerp(torch.ones(1), INAUDIBLE_MURMUR_RATES)
    targets = targets.expand_as(logits)
    weights = TARGET_WEIGHTS * ~targets.isnan()
    return functional.binary_cross_entropy(probabilities, targets.nan_to_num(), weights)


def train_beat_classifier(classifier: nn.Module, folds: list[Examples]) -> None:
    inputs = get_phase_contrasts(concatenate_field(folds, "spectra"))
    targets = concatenate_field(folds, "targets")
    labelled_indices = find_labelled_indices(targets)

    def compute_batch_loss() -> Tensor:
        indices = sample_indices(labelled_indices, BEAT_BATCH_SIZE)
        return compute_murmur_loss(classifier(inputs[indices]), targets[indices])

    optimize_network(classifier, compute_batch_loss, BEAT_STEP_COUNT)


def sample_crops(examples: Examples) -> tuple[Tensor, Tensor, Tensor]:
    """Returns the log powers, state probabilities and targets of random labelled crops."""
    labelled_indices = find_labelled_indices(examples["targets"])
    indices = sample_indices(labelled_indices, FRAME_EXAMPLES_PER_FOLD_AND_STEP)
    start = int(torch.randint(FRAME_COUNT - CROP_FRAME_COUNT + 1, ()))
    crop = slice(start, start + CROP_FRAME_COUNT)
    return (
        examples["log_powers"].index_select(0, indices)[:, :, crop].float(),
        examples["state_probabilities"].index_select(0, indices)[:, crop].float(),
        examples["targets"][indices],
    )


def train_frame_classifier(classifier: nn.Module, folds: list[Examples]) -> None:
    def compute_batch_loss() -> Tensor:
        crops = [sample_crops(examples) for examples in folds]
        log_powers, state_probabilities, targets = map(torch.cat, zip(*crops, strict=True))
        logits = classifier(align_frames(log_powers, state_probabilities))
        return compute_murmur_loss(logits, targets)

    optimize_network(classifier, compute_batch_loss, FRAME_STEP_COUNT)


def train_verifier(verifier: nn.Module, folds: list[Examples]) -> None:
    beats = AverageBeat(*(concatenate_field(folds, name) for name in AverageBeat._fields))
    inputs = get_verifier_inputs(beats)
    targets = concatenate_field(folds, "has_heartbeat").float()[:, None]

    def compute_batch_loss() -> Tensor:
        indices = torch.randint(len(targets), (BEAT_BATCH_SIZE,))
        logits = verifier(inputs[indices])
        return functional.binary_cross_entropy_with_logits(logits, targets[indices])

    optimize_network(verifier, compute_batch_loss, VERIFIER_STEP_COUNT)


def main() -> None:
    stage = parse_fold_stage(__doc__)
    torch.manual_seed(stage.fold)
    folds = stage.load_other_folds("classifier-examples")
    classifiers = Classifiers()
    for classifier in classifiers.beat_classifiers:
        train_beat_classifier(classifier, folds)
    train_frame_classifier(classifiers.frame_classifier, folds)
    train_verifier(classifiers.verifier, folds)
    torch.save(classifiers.state_dict(), stage.get_path("classifiers"))


if __name__ == "__main__":
    main()
