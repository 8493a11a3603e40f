"""Exports a trained network, with its spectrogram and verifier, as one ONNX file."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from network import HeartNetwork
from signals import to_sample_count
from spectrogram import Spectrogram
from verifier import create_verifier

# Maps the network's states to S1, systole, S2, diastole and no heartbeat.
EXPORTED_STATES = [0, 1, 1, 1, 1, 2, 3, 3, 4]
# The ear is insensitive to the bands below this one, which lie under 60 Hz.
FIRST_AUDIBLE_BAND = 3


class ExportedNetwork(nn.Module):
    def __init__(self, network: HeartNetwork, verifier: nn.Module) -> None:
        super().__init__()
        self.spectrogram = Spectrogram()
        self.network = network
        self.verifier = verifier
        self.state_merger = nn.Buffer(functional.one_hot(torch.tensor(EXPORTED_STATES)).float())

    def forward(self, samples: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        log_powers = self.spectrogram(samples)
        state_logits, head_logits, beat_summary = self.network(log_powers)
        audible_powers = log_powers[:, FIRST_AUDIBLE_BAND:].exp().sum(1)
        state_probabilities = state_logits.softmax(2) @ self.state_merger
        return state_probabilities, head_logits.mean(1), audible_powers, self.verifier(beat_summary)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network_weights_path", type=Path)
    parser.add_argument("verifier_weights_path", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()

    network = HeartNetwork()
    network.load_state_dict(torch.load(arguments.network_weights_path))
    verifier = create_verifier()
    verifier.load_state_dict(torch.load(arguments.verifier_weights_path))
    torch.onnx.export(
        ExportedNetwork(network, verifier).eval(),
        (torch.randn(1, to_sample_count(15)),),
        arguments.output_path,
        input_names=["samples"],
        output_names=["stateProbabilities", "murmurLogits", "framePowers", "heartbeatLogit"],
        dynamic_axes={
            "samples": {1: "sampleCount"},
            "stateProbabilities": {1: "frameCount"},
            "framePowers": {1: "frameCount"},
        },
        dynamo=False,
    )


if __name__ == "__main__":
    main()
