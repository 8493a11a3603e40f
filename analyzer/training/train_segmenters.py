"""Trains one segmenter for each fold, on the examples of the other folds."""

from functools import partial
from pathlib import Path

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
from optimization import train_networks
from segmenter import Segmenter
from stages import parse_data_directory, save_folds

STEP_COUNT = 20_000
BATCH_SIZE = 32
FIRST_PASS_WEIGHT = 0.3
CONDITION_WEIGHT = 0.1
MURMUR_WEIGHT = 0.2


def compute_loss(segmenter: Segmenter, examples: Examples, training_rows: Tensor) -> Tensor:
    rows = sample_rows(training_rows, BATCH_SIZE)
    log_powers, states, murmur_presence = sample_crops(
        rows, examples.log_powers, examples.states, examples.murmur_presence
    )
    output = segmenter(shift_bands(log_powers))
    first_loss, second_loss = (
        functional.cross_entropy(logits.mT, states.long(), ignore_index=UNANNOTATED_STATE)
        for logits in (output.first_pass_logits, output.state_logits)
    )
    condition_loss = compute_binary_loss(output.condition_logits, examples.conditions[rows])
    murmur_loss = compute_binary_loss(output.murmur_logits, murmur_presence.float())
    state_loss = second_loss.lerp(first_loss, FIRST_PASS_WEIGHT)
    return state_loss + CONDITION_WEIGHT * condition_loss + MURMUR_WEIGHT * murmur_loss


def train_segmenter(data_directory: Path, fold: int) -> dict[str, Tensor]:
    examples = load_examples(data_directory)
    segmenter = Segmenter()
    training_rows = find_rows(examples.folds != fold)
    task = (segmenter, partial(compute_loss, segmenter, examples, training_rows))
    train_networks(f"segmenter {fold}", [task], STEP_COUNT)
    return segmenter.state_dict()


if __name__ == "__main__":
    save_folds(parse_data_directory(__doc__), Segmenter.__name__, train_segmenter)
