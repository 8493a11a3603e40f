"""The Muon optimizer (Jordan et al. 2024). torch.optim.Muon accepts no convolution kernels."""

import torch
from torch import Tensor, nn

MOMENTUM = 0.95
WEIGHT_DECAY = 0.1


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves every singular value of matrix near 1 by Newton-Schulz iteration."""
    matrix = matrix / (matrix.square().sum().sqrt() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=3.4445)
    return matrix


class Muon:
    def __init__(self, parameters: list[nn.Parameter]) -> None:
        self.momenta = {parameter: torch.zeros_like(parameter) for parameter in parameters}

    @torch.no_grad()
    def update_parameters(self, learning_rate: float) -> None:
        """Takes a step of about the RMS that AdamW takes at the same learning_rate."""
        for parameter, momentum in self.momenta.items():
            assert parameter.grad is not None
            momentum.lerp_(parameter.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(parameter.grad.lerp(momentum, MOMENTUM).flatten(1))
            step_size = learning_rate * 0.2 * max(update.shape) ** 0.5
            parameter.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.sub_(update.view(parameter.shape), alpha=step_size)
