"""Trains one network on the prepared examples of every fold but one."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from muon import Muon
from network import HeartNetwork
from prepare_examples import UNANNOTATED_STATE
from recordings import FOLD_COUNT

EXAMPLES_PER_FOLD_AND_STEP = 8
PEAK_LEARNING_RATE = 0.006
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.7
TARGET_WEIGHTS = torch.tensor([1, 0.3, 0.5, 0.3])

type Examples = tuple[Tensor, ...]
"""Log powers, frame states and targets, as prepare_examples.py writes them."""


def sample_batch(folds: list[Examples]) -> Examples:
    parts = []
    for examples in folds:
        indices = torch.randint(len(examples[0]), (EXAMPLES_PER_FOLD_AND_STEP,))
        parts.append([tensor[indices] for tensor in examples])
    return tuple(torch.cat(tensors) for tensors in zip(*parts, strict=True))


def compute_loss(network: HeartNetwork, batch: Examples) -> Tensor:
    """Each murmur head has its own loss. Unannotated frames and unknown targets add none."""
    log_powers, states, targets = batch
    state_logits, head_logits, _ = network(log_powers.float())
    state_loss = functional.cross_entropy(
        state_logits.transpose(1, 2), states.long(), ignore_index=UNANNOTATED_STATE
    )
    targets = targets[:, None].expand_as(head_logits)
    murmur_losses = functional.binary_cross_entropy_with_logits(
        head_logits, targets.nan_to_num(), TARGET_WEIGHTS * ~targets.isnan(), reduction="none"
    )
    return state_loss + murmur_losses.sum(2).mean()


def get_learning_rate(step: int, step_count: int) -> float:
    warmup = (step + 1) / WARMUP_STEP_COUNT
    decay = (step_count - step) / (step_count * DECAY_FRACTION)
    return PEAK_LEARNING_RATE * min(warmup, 1, decay)


def is_hidden_matrix(parameter: nn.Parameter) -> bool:
    return parameter.ndim > 1 and len(parameter) >= 16


def train_network(folds: list[Examples], step_count: int) -> HeartNetwork:
    network = nn.utils.convert_conv2d_weight_memory_format(HeartNetwork(), torch.channels_last)
    parameters = list(network.parameters())
    muon = Muon([parameter for parameter in parameters if is_hidden_matrix(parameter)])
    other_parameters = [parameter for parameter in parameters if not is_hidden_matrix(parameter)]
    adam = torch.optim.AdamW(other_parameters, weight_decay=0.05, fused=True)

    for step in range(step_count):
        loss = compute_loss(network, sample_batch(folds))
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(parameters, 2, foreach=True)
        learning_rate = get_learning_rate(step, step_count)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.update_parameters(learning_rate)
        if step % 250 == 0:
            print(f"step {step} of {step_count}: loss {loss.item():.3f}", flush=True)
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("examples_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--held-out-fold", type=int, choices=range(FOLD_COUNT), required=True)
    parser.add_argument("--step-count", type=int, default=4500)
    arguments = parser.parse_args()

    torch.manual_seed(arguments.held_out_fold)
    torch.set_flush_denormal(True)
    folds = [
        torch.load(arguments.examples_directory / f"examples-{fold}.pt", mmap=True)
        for fold in range(FOLD_COUNT)
        if fold != arguments.held_out_fold
    ]
    torch.save(train_network(folds, arguments.step_count).state_dict(), arguments.output_path)


if __name__ == "__main__":
    main()
