"""Convolutional building blocks over [batch, channel, 1, position] features."""

import torch
from torch import Tensor, nn
from torch.nn import functional


def to_sequence(features: Tensor) -> Tensor:
    """Returns [batch, position, channel] features."""
    return features.squeeze(2).transpose(1, 2)


def to_image(sequence: Tensor) -> Tensor:
    return sequence.transpose(1, 2)[:, :, None]


def upsample_frames(values: Tensor, factor: int, reference: Tensor) -> Tensor:
    upsampled: Tensor = functional.interpolate(values, scale_factor=(1, factor))
    return upsampled[..., : reference.shape[3]]


def create_convolution(
    input_count: int, output_count: int, stride: int = 1, dilation: int = 1
) -> nn.Sequential:
    """Features are a 1-pixel-high image, because 2D CPU kernels are faster than 1D ones."""
    return nn.Sequential(
        nn.Conv2d(
            input_count, output_count, (1, 3), (1, stride), (0, dilation), (1, dilation), bias=False
        ),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


class ResidualBlock(nn.Module):
    def __init__(self, channel_count: int, dilation: int = 1) -> None:
        super().__init__()
        self.convolution = create_convolution(channel_count, channel_count, dilation=dilation)

    def forward(self, features: Tensor) -> Tensor:
        return torch.add(features, self.convolution(features))


class UNetLevel(nn.Module):
    """Adds context from half the frame rate, recursively, to features of channel_counts[0]."""

    def __init__(self, channel_counts: tuple[int, ...]) -> None:
        super().__init__()
        outer_count, inner_count = channel_counts[:2]
        inner_layers: list[nn.Module] = (
            [ResidualBlock(inner_count), UNetLevel(channel_counts[1:])]
            if len(channel_counts) > 2
            else [ResidualBlock(inner_count, dilation) for dilation in (1, 2, 4, 8)]
        )
        self.context = nn.Sequential(
            create_convolution(outer_count, inner_count, stride=2),
            *inner_layers,
            nn.Conv2d(inner_count, outer_count, 1),
        )
        self.merge = ResidualBlock(outer_count)

    def forward(self, features: Tensor) -> Tensor:
        merged: Tensor = self.merge(features + upsample_frames(self.context(features), 2, features))
        return merged
