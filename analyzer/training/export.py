"""Exports a trained network, with its spectrogram, as the ONNX file that the analyzer loads."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from network import HeartNetwork
from signals import to_sample_count
from spectrogram import Spectrogram

# Maps the network's states to S1, systole, S2, diastole and no heartbeat.
EXPORTED_STATES = [0, 1, 1, 1, 1, 2, 3, 3, 4]
# The ear is insensitive to the bands below this one, which lie under 60 Hz.
FIRST_AUDIBLE_BAND = 3


class ExportedNetwork(nn.Module):
    def __init__(self, network: HeartNetwork) -> None:
        super().__init__()
        self.spectrogram = Spectrogram()
        self.network = network
        self.state_merger = nn.Buffer(functional.one_hot(torch.tensor(EXPORTED_STATES)).float())

    def forward(self, samples: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        log_powers = self.spectrogram(samples)
        state_logits, head_logits = self.network(log_powers)
        audible_powers = log_powers[:, FIRST_AUDIBLE_BAND:].exp().sum(1)
        return state_logits.softmax(2) @ self.state_merger, head_logits.mean(1), audible_powers


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights_path", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()

    network = HeartNetwork()
    network.load_state_dict(torch.load(arguments.weights_path))
    torch.onnx.export(
        ExportedNetwork(network).eval(),
        (torch.randn(1, to_sample_count(15)),),
        arguments.output_path,
        input_names=["samples"],
        output_names=["stateProbabilities", "murmurLogits", "framePowers"],
        dynamic_axes={
            "samples": {1: "sampleCount"},
            "stateProbabilities": {1: "frameCount"},
            "framePowers": {1: "frameCount"},
        },
        dynamo=False,
    )


if __name__ == "__main__":
    main()
