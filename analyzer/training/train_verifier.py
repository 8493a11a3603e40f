"""Trains the verifier of one network, which stays frozen, on every fold but its held-out one."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from network import HeartNetwork
from recordings import FOLD_COUNT
from verifier import create_verifier

STEP_COUNT = 4000
BATCH_SIZE = 256
PEAK_LEARNING_RATE = 0.004


@torch.no_grad()
def summarize_beats(network: HeartNetwork, log_powers: Tensor) -> Tensor:
    return torch.cat([network(batch.float())[2] for batch in torch.split(log_powers, 32)])


def train_verifier(summaries: Tensor, targets: Tensor) -> nn.Module:
    verifier = create_verifier()
    optimizer = torch.optim.AdamW(verifier.parameters(), weight_decay=0.3, fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimizer, PEAK_LEARNING_RATE, STEP_COUNT)
    for _ in range(STEP_COUNT):
        indices = torch.randint(len(targets), (BATCH_SIZE,))
        logits = verifier(summaries[indices])
        optimizer.zero_grad()
        torch.autograd.backward(
            functional.binary_cross_entropy_with_logits(logits, targets[indices])
        )
        optimizer.step()
        scheduler.step()
    return verifier


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("examples_directory", type=Path)
    parser.add_argument("network_weights_path", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--held-out-fold", type=int, choices=range(FOLD_COUNT), required=True)
    arguments = parser.parse_args()

    torch.set_flush_denormal(True)
    network = HeartNetwork().eval()
    network.load_state_dict(torch.load(arguments.network_weights_path))
    folds = [
        torch.load(arguments.examples_directory / f"verifier-examples-{fold}.pt", mmap=True)
        for fold in range(FOLD_COUNT)
        if fold != arguments.held_out_fold
    ]
    summaries = torch.cat([summarize_beats(network, log_powers) for log_powers, _ in folds])
    targets = torch.cat([fold_targets for _, fold_targets in folds])
    torch.manual_seed(arguments.held_out_fold)
    torch.save(train_verifier(summaries, targets).state_dict(), arguments.output_path)


if __name__ == "__main__":
    main()
