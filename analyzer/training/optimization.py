"""The training loop that every network shares."""

import time
from collections.abc import Callable

import torch
from torch import Tensor, nn

from muon import Muon

PEAK_LEARNING_RATE = 0.006
WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.7
MIN_HIDDEN_ROW_COUNT = 24


def get_learning_rate(step: int, step_count: int) -> float:
    warmup = (step + 1) / WARMUP_STEP_COUNT
    decay = (step_count - step) / (step_count * DECAY_FRACTION)
    return PEAK_LEARNING_RATE * min(warmup, 1, decay)


def is_hidden_matrix(parameter: nn.Parameter) -> bool:
    return parameter.ndim > 1 and len(parameter) >= MIN_HIDDEN_ROW_COUNT


class Trainer:
    """Minimizes compute_batch_loss, which samples a new batch on each call."""

    def __init__(self, network: nn.Module, compute_batch_loss: Callable[[], Tensor]) -> None:
        nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
        self.network = network
        self.compute_batch_loss = compute_batch_loss
        self.learning_rate = torch.zeros(())
        self.mean_loss = torch.zeros(())
        parameters = list(network.parameters())
        self.muon = Muon([parameter for parameter in parameters if is_hidden_matrix(parameter)])
        self.adam = torch.optim.AdamW(
            [parameter for parameter in parameters if not is_hidden_matrix(parameter)],
            self.learning_rate,
            weight_decay=0.05,
            fused=True,
        )

    def run_step(self, learning_rate: float) -> None:
        self.learning_rate.fill_(learning_rate)
        self.network.zero_grad()
        loss = self.compute_batch_loss()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(self.network.parameters(), 2, foreach=True)
        self.adam.step()
        self.muon.update_parameters(self.learning_rate)
        self.mean_loss.lerp_(loss.detach(), 0.02)


type Task = tuple[nn.Module, Callable[[], Tensor]]
"""The arguments of Trainer."""


def train_networks(name: str, tasks: list[Task], step_count: int) -> None:
    start_time = time.monotonic()
    trainers = [Trainer(*task) for task in tasks]
    for step in range(step_count):
        for trainer in trainers:
            trainer.run_step(get_learning_rate(step, step_count))
        if (step + 1) % 1000 == 0 or step + 1 == step_count:
            losses = " ".join(f"{trainer.mean_loss.item():.3f}" for trainer in trainers)
            elapsed_sec = time.monotonic() - start_time
            print(f"{name}, step {step + 1}, {elapsed_sec:.0f} s: losses {losses}", flush=True)
