"""The training loop that every network shares."""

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


def optimize_network(
    network: nn.Module, compute_batch_loss: Callable[[], Tensor], step_count: int
) -> None:
    """Minimizes compute_batch_loss, which samples a new batch on each call."""
    torch.set_flush_denormal(True)
    nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    parameters = list(network.parameters())
    muon = Muon([parameter for parameter in parameters if is_hidden_matrix(parameter)])
    other_parameters = [parameter for parameter in parameters if not is_hidden_matrix(parameter)]
    adam = torch.optim.AdamW(other_parameters, weight_decay=0.05, fused=True)

    for step in range(step_count):
        loss = compute_batch_loss()
        network.zero_grad()
        torch.autograd.backward(loss)
        nn.utils.clip_grad_norm_(parameters, 2, foreach=True)
        learning_rate = get_learning_rate(step, step_count)
        adam.param_groups[0]["lr"] = learning_rate
        adam.step()
        muon.update_parameters(learning_rate)
        if step % 500 == 0:
            print(f"step {step} of {step_count}: loss {loss.item():.3f}", flush=True)
