"""Trains one segmenter on the prepared examples of every fold but one."""

import torch
from torch import Tensor
from torch.nn import functional

from examples import FRAME_COUNT
from fold_stage import parse_fold_stage
from optimization import optimize_network
from prepare_segmenter_examples import UNANNOTATED_STATE
from segmenter import Segmenter

STEP_COUNT = 30_000
EXAMPLES_PER_FOLD_AND_STEP = 6
CROP_FRAME_COUNT = 448
FIRST_PASS_WEIGHT = 0.3

type Examples = tuple[Tensor, Tensor]
"""Log powers and frame states, as prepare_segmenter_examples.py writes them."""


def sample_batch(folds: list[Examples]) -> tuple[Tensor, Tensor]:
    """Returns the log powers and frame states of random crops."""
    log_power_crops, state_crops = [], []
    for log_powers, states in folds:
        indices = torch.randint(len(states), (EXAMPLES_PER_FOLD_AND_STEP,))
        start = int(torch.randint(FRAME_COUNT - CROP_FRAME_COUNT + 1, ()))
        log_power_crops.append(log_powers[indices, :, start : start + CROP_FRAME_COUNT])
        state_crops.append(states[indices, start : start + CROP_FRAME_COUNT])
    return torch.cat(log_power_crops).float(), torch.cat(state_crops).long()


def compute_loss(segmenter: Segmenter, log_powers: Tensor, states: Tensor) -> Tensor:
    first_loss, second_loss = (
        functional.cross_entropy(logits.transpose(1, 2), states, ignore_index=UNANNOTATED_STATE)
        for logits in segmenter(log_powers)
    )
    return second_loss.lerp(first_loss, FIRST_PASS_WEIGHT)


def main() -> None:
    stage = parse_fold_stage(__doc__)
    torch.manual_seed(stage.fold)
    folds = stage.load_other_folds("segmenter-examples")
    segmenter = Segmenter()
    optimize_network(segmenter, lambda: compute_loss(segmenter, *sample_batch(folds)), STEP_COUNT)
    torch.save(segmenter.state_dict(), stage.get_path("segmenter"))


if __name__ == "__main__":
    main()
