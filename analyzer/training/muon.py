"""The Muon optimizer (Jordan et al. 2024). torch.optim.Muon accepts no convolution kernels."""

import torch
from torch import Tensor, nn

MOMENTUM = 0.95
WEIGHT_DECAY = 0.1


def orthogonalize_matrices(matrices: Tensor) -> Tensor:
    """Moves every singular value of each matrix near 1 by Newton-Schulz iteration."""
    matrices = matrices / (matrices.square().sum((1, 2), keepdim=True).sqrt() + 1e-7)
    for _ in range(5):
        grams = matrices @ matrices.mT
        polynomials = torch.baddbmm(grams, grams, grams, beta=-4.775, alpha=2.0315)
        matrices = torch.baddbmm(matrices, polynomials, matrices, beta=3.4445)
    return matrices


class Muon:
    """Updates the parameters of each shape as one batch."""

    def __init__(self, parameters: list[nn.Parameter]) -> None:
        self.groups: dict[torch.Size, list[nn.Parameter]] = {}
        for parameter in parameters:
            self.groups.setdefault(parameter.shape, []).append(parameter)
        self.momenta = {
            shape: torch.zeros(len(group), *shape) for shape, group in self.groups.items()
        }

    @torch.no_grad()
    def update_parameters(self, learning_rate: Tensor) -> None:
        """Takes a step of about the RMS that AdamW takes at the same learning_rate."""
        decay = 1 - learning_rate * WEIGHT_DECAY
        for shape, group in self.groups.items():
            gradients = torch.stack([item.grad for item in group if item.grad is not None])
            momenta = self.momenta[shape].lerp_(gradients, 1 - MOMENTUM)
            updates = orthogonalize_matrices(gradients.lerp(momenta, MOMENTUM).flatten(2))
            updates *= learning_rate * (0.2 * max(updates.shape[1:]) ** 0.5)
            for parameter, update in zip(group, updates, strict=True):
                parameter.mul_(decay).sub_(update.reshape(shape))
