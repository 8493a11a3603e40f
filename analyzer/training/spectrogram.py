"""The spectrogram that training computes ahead of time and the exported graph begins with."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from signals import SAMPLE_RATE_HZ

HOP_LENGTH = 32
WINDOW_LENGTH = 80
BIN_COUNT = 56
BIN_WIDTH_HZ = 15.625
BAND_COUNT = 24
FIRST_AUDIBLE_BAND = 3
"""The ear is insensitive to the bands below this one, which lie under 60 Hz."""


def create_fourier_kernels() -> Tensor:
    """Returns Hann-windowed cosines, then sines, each corrected to ignore a DC offset."""
    window = torch.hann_window(WINDOW_LENGTH + 2, periodic=False)[1:-1]
    frequencies_hz = torch.arange(1, BIN_COUNT + 1)[:, None] * BIN_WIDTH_HZ
    angles = 2 * torch.pi * frequencies_hz * torch.arange(WINDOW_LENGTH) / SAMPLE_RATE_HZ
    kernels = torch.cat([angles.cos(), angles.sin()]) * window
    return (kernels - kernels.sum(1, keepdim=True) * window / window.sum())[:, None]


def create_band_weights() -> Tensor:
    """Returns triangular bands over 15-850 Hz that widen with frequency."""
    edges_hz = 215 * (1050 / 215) ** torch.linspace(0, 1, BAND_COUNT + 2)[:, None] - 200
    frequencies_hz = torch.arange(1, BIN_COUNT + 1) * BIN_WIDTH_HZ
    rising = (frequencies_hz - edges_hz[:-2]) / (edges_hz[1:-1] - edges_hz[:-2])
    falling = (edges_hz[2:] - frequencies_hz) / (edges_hz[2:] - edges_hz[1:-1])
    weights = torch.minimum(rising, falling).clamp(min=0)
    return weights / weights.sum(1, keepdim=True)


class Spectrogram(nn.Module):
    """Maps [batch, sample] audio to [batch, frame, band] log power, independent of its level.

    Frame i is centred on the middle of samples [i * HOP_LENGTH, (i + 1) * HOP_LENGTH).
    """

    def __init__(self) -> None:
        super().__init__()
        self.fourier_kernels = nn.Buffer(create_fourier_kernels())
        self.band_weights = nn.Buffer(create_band_weights().repeat(1, 2))

    def forward(self, samples: Tensor) -> Tensor:
        centred = samples - samples.mean(1, keepdim=True)
        normalized = centred * (centred.square().mean(1, keepdim=True) + 1e-20).rsqrt()
        padding = (WINDOW_LENGTH - HOP_LENGTH) // 2
        padded = functional.pad(normalized[:, None], (padding, padding), mode="reflect")
        components = functional.conv1d(padded, self.fourier_kernels, stride=HOP_LENGTH)
        return (self.band_weights @ components.square() + 1e-9).log().transpose(1, 2)
