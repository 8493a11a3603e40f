"""Trains one segmenter for each fold, on the examples of the other folds."""

from functools import partial

from torch import Tensor
from torch.nn import functional

from batches import (
    UNANNOTATED_STATE,
    Examples,
    compute_binary_loss,
    find_rows,
    load_examples,
    sample_crops,
    sample_rows,
    shift_bands,
)
from optimization import Task, configure_torch, train_networks
from recordings import FOLD_COUNT
from segmenter import Segmenter
from stages import parse_data_directory, save_networks

STEP_COUNT = 30_000
BATCH_SIZE = 32
FIRST_PASS_WEIGHT = 0.3
CONDITION_WEIGHT = 0.1
MURMUR_WEIGHT = 0.15


def compute_loss(segmenter: Segmenter, examples: Examples, training_rows: Tensor) -> Tensor:
    rows = sample_rows(training_rows, BATCH_SIZE)
    log_powers, states = sample_crops(rows, examples.log_powers, examples.states)
    output = segmenter(shift_bands(log_powers))
    first_loss, second_loss = (
        functional.cross_entropy(logits.mT, states.long(), ignore_index=UNANNOTATED_STATE)
        for logits in (output.first_pass_logits, output.state_logits)
    )
    condition_loss = compute_binary_loss(output.condition_logits, examples.conditions[rows])
    murmur_loss = compute_binary_loss(output.murmur_logits, examples.targets[rows, 0])
    state_loss = second_loss.lerp(first_loss, FIRST_PASS_WEIGHT)
    return state_loss + CONDITION_WEIGHT * condition_loss + MURMUR_WEIGHT * murmur_loss


def main() -> None:
    data_directory = parse_data_directory(__doc__)
    configure_torch()
    examples = load_examples(data_directory)
    segmenters = [Segmenter() for _ in range(FOLD_COUNT)]
    tasks: list[Task] = [
        (segmenter, partial(compute_loss, segmenter, examples, find_rows(examples.folds != fold)))
        for fold, segmenter in enumerate(segmenters)
    ]
    train_networks("segmenters", tasks, STEP_COUNT)
    save_networks(data_directory, segmenters)


if __name__ == "__main__":
    main()
