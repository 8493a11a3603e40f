"""Fits a LoudnessScale to CirCor's grades and most audible sites."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from loudness import LoudnessScale

STEP_COUNT = 300
WEIGHT_PENALTY = 300
"""Multiplies the squared distance from the systolic weights, because there are few patients."""
DB_PER_SCORE_UNIT = 3
"""Scales the loudness so that the slopes and thresholds of the loss are near 1."""


class MurmurSites(NamedTuple):
    """Every recording of the patients who have a murmur. Each tensor has one row per recording."""

    contrasts_db: Tensor
    folds: Tensor
    patient_ids: Tensor
    is_most_audible: Tensor
    patient_grades: Tensor
    """NaN when the patient has no real grade."""


def compute_ranking_loss(scores: Tensor, sites: MurmurSites) -> Tensor:
    """A patient's most audible site should score higher than each of the patient's other sites."""
    is_same_patient = sites.patient_ids[:, None] == sites.patient_ids
    is_pair = is_same_patient & sites.is_most_audible[:, None] & ~sites.is_most_audible
    return functional.softplus(scores - scores[:, None])[is_pair].sum()


def compute_grade_loss(logits: Tensor, sites: MurmurSites, min_grade: int) -> Tensor:
    """A patient's highest logit should predict whether the patient's grade reaches min_grade."""
    is_graded = sites.is_most_audible & ~sites.patient_grades.isnan()
    is_same_patient = sites.patient_ids[is_graded, None] == sites.patient_ids
    highest_logits = logits.where(is_same_patient, -torch.inf).amax(1)
    targets = (sites.patient_grades[is_graded] >= min_grade).float()
    return functional.binary_cross_entropy_with_logits(highest_logits, targets, reduction="sum")


def fit_loudness_scale(scale: LoudnessScale, sites: MurmurSites) -> None:
    """Updates scale in place. The slopes and thresholds are fitted with it, then discarded."""
    scale.mean_contrasts_db.copy_(sites.contrasts_db.mean(0))
    slopes = torch.tensor([1.0, 1.0, 2.0], requires_grad=True)
    thresholds = torch.tensor([1.5, 2.5], requires_grad=True)
    optimizer = torch.optim.Adam(
        [{"params": [scale.weights], "lr": 0.002}, {"params": [slopes, thresholds], "lr": 0.05}]
    )
    for _ in range(STEP_COUNT):
        scores = scale(sites.contrasts_db) / DB_PER_SCORE_UNIT
        ranking_slope, grade_2_slope, grade_3_slope = slopes
        grade_2_threshold, grade_3_threshold = thresholds
        loss = (
            compute_ranking_loss(ranking_slope * scores, sites)
            + compute_grade_loss(grade_2_slope * (scores - grade_2_threshold), sites, 2)
            + compute_grade_loss(grade_3_slope * (scores - grade_3_threshold), sites, 3)
            + WEIGHT_PENALTY * (scale.weights - scale.initial_weights).square().sum()
        )
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        optimizer.step()
        scale.weights.data.clamp_(min=0)
