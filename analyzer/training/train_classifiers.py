"""Trains the murmur classifiers and the verifier on the examples of every fold but one."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from average_beat import AverageBeat, align_frames
from beat_classifier import get_murmur_inputs, get_verifier_inputs
from classifiers import Classifiers
from examples import FRAME_COUNT
from fit_loudness_scale import NO_SITE, MurmurSites, fit_loudness_scale
from fold_stage import parse_fold_stage
from loudness import LoudnessScale, get_group_contrasts_db, to_loud_logits
from optimization import optimize_network
from spectrogram import BAND_COUNT

BEAT_BATCH_SIZE = 128
BEAT_STEP_COUNT = 1500
BAND_SHIFT_DEVIATION = 1.2
FRAME_EXAMPLES_PER_FOLD_AND_STEP = 8
FRAME_STEP_COUNT = 3000
CROP_FRAME_COUNT = 448
VERIFIER_STEP_COUNT = 4000
GRADE_3_TARGET = 2
TARGET_WEIGHTS = torch.tensor([1, 0.3, 0.5, 0.3])
INAUDIBLE_MURMUR_RATES = torch.tensor([0.04, 0, 0, 0])
"""Per target, how often a recording that sounds normal is labelled positive all the same."""

type Examples = dict[str, Tensor]
"""One fold, as prepare_classifier_examples.py writes it."""


def concatenate_field(folds: list[Examples], name: str) -> Tensor:
    return torch.cat([examples[name] for examples in folds])


def concatenate_beats(folds: list[Examples]) -> AverageBeat:
    return AverageBeat(*(concatenate_field(folds, name) for name in AverageBeat._fields))


def find_labelled_indices(targets: Tensor) -> Tensor:
    return (~targets[:, 0].isnan()).nonzero().squeeze(1)


def sample_indices(indices: Tensor, count: int) -> Tensor:
    return indices[torch.randint(len(indices), (count,))]


@torch.no_grad()
def label_loud_murmurs(examples: Examples, sites: MurmurSites, scale: LoudnessScale) -> None:
    """Model-labels grade >= 3 of each real murmur from the loudness of its unchanged recording."""
    is_real_murmur = examples["site_indices"] != NO_SITE
    loudness_db = scale(sites.contrasts_db)[examples["site_indices"][is_real_murmur]]
    examples["targets"] = examples["targets"].clone()
    examples["targets"][is_real_murmur, GRADE_3_TARGET] = to_loud_logits(loudness_db).sigmoid()


def compute_murmur_loss(logits: Tensor, targets: Tensor) -> Tensor:
    """Unknown targets add no loss. The floor on the probability bounds that of a wrong label.

    A loud murmur gets no floor: when it is missed, the segmentation is wrong, not the label.
    """
    floors = INAUDIBLE_MURMUR_RATES * (1 - targets[:, GRADE_3_TARGET, None].nan_to_num())
    probabilities = logits.sigmoid().lerp(torch.ones(1), floors)
    targets = targets.expand_as(logits)
    weights = TARGET_WEIGHTS * ~targets.isnan()
    return functional.binary_cross_entropy(probabilities, targets.nan_to_num(), weights)


def shift_bands(spectra: Tensor) -> Tensor:
    """Changes the pitch of each of the [batch, time, band] spectra at random."""
    shifts = BAND_SHIFT_DEVIATION * torch.randn(len(spectra), 1, 1)
    bands = torch.arange(BAND_COUNT)
    source_bands = (bands + shifts).clamp(0, BAND_COUNT - 1)
    interpolation_weights = (1 - (bands[:, None] - source_bands).abs()).clamp(min=0)
    return spectra @ interpolation_weights


def train_beat_classifier(classifier: nn.Module, folds: list[Examples]) -> None:
    beats = concatenate_beats(folds)
    targets = concatenate_field(folds, "targets")
    labelled_indices = find_labelled_indices(targets)

    def compute_batch_loss() -> Tensor:
        indices = sample_indices(labelled_indices, BEAT_BATCH_SIZE)
        inputs = get_murmur_inputs(shift_bands(beats.spectra[indices]), beats.shares[indices])
        return compute_murmur_loss(classifier(inputs), targets[indices])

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
        log_powers = shift_bands(log_powers.mT).mT
        logits = classifier(align_frames(log_powers, state_probabilities))
        return compute_murmur_loss(logits, targets)

    optimize_network(classifier, compute_batch_loss, FRAME_STEP_COUNT)


def train_loudness_network(network: nn.Module, folds: list[Examples], scale: LoudnessScale) -> None:
    beats = concatenate_beats(folds)
    measured_db = scale(get_group_contrasts_db(beats)).detach()
    targets = concatenate_field(folds, "targets")
    is_labelled_murmur = (targets[:, 0] == 1) & ~targets[:, GRADE_3_TARGET].isnan()
    labelled_indices = is_labelled_murmur.nonzero().squeeze(1)

    def compute_batch_loss() -> Tensor:
        indices = sample_indices(labelled_indices, BEAT_BATCH_SIZE)
        batch = AverageBeat(*(field[indices] for field in beats))
        logits = to_loud_logits(network(batch, measured_db[indices]))
        return functional.binary_cross_entropy_with_logits(logits, targets[indices, GRADE_3_TARGET])

    optimize_network(network, compute_batch_loss, BEAT_STEP_COUNT)


def train_verifier(verifier: nn.Module, folds: list[Examples]) -> None:
    inputs = get_verifier_inputs(concatenate_beats(folds))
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
    site_folds = stage.load_other_folds("murmur-sites")
    classifiers = Classifiers()

    scale = classifiers.loudness_scale
    sites = MurmurSites(*(concatenate_field(site_folds, name) for name in MurmurSites._fields))
    fit_loudness_scale(scale, sites)
    for examples, fold_sites in zip(folds, site_folds, strict=True):
        label_loud_murmurs(examples, MurmurSites(**fold_sites), scale)
    train_loudness_network(classifiers.loudness_network, folds, scale)

    for classifier in classifiers.beat_classifiers:
        train_beat_classifier(classifier, folds)
    train_frame_classifier(classifiers.frame_classifier, folds)
    train_verifier(classifiers.verifier, folds)
    torch.save(classifiers.state_dict(), stage.get_path("classifiers"))


if __name__ == "__main__":
    main()
