"""Exports one fold's spectrogram, segmenter and classifiers as a single ONNX file."""

from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn
from torch.nn import functional

from average_beat import align_frames
from classifiers import Classifiers
from fold_stage import parse_fold_stage
from segmenter import Segmenter
from signals import to_sample_count
from spectrogram import FIRST_AUDIBLE_BAND, Spectrogram

MODEL_DIRECTORY = Path(__file__).resolve().parents[1] / "model"
# Maps the segmenter's states to S1, systole, S2, diastole and no heartbeat.
EXPORTED_STATES = [0, 1, 1, 1, 1, 2, 3, 3, 4]
OUTPUT_NAMES = [
    "stateProbabilities",
    "framePowers",
    "measuredLoudnessDb",
    "estimatedLoudnessDb",
    "murmurLogits",
    "heartbeatLogit",
]


class ExportedNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.spectrogram = Spectrogram()
        self.segmenter = Segmenter()
        self.classifiers = Classifiers()
        self.state_merger = nn.Buffer(functional.one_hot(torch.tensor(EXPORTED_STATES)).float())

    def forward(self, samples: Tensor) -> tuple[Tensor, ...]:
        """Returns one tensor for each of OUTPUT_NAMES."""
        log_powers = self.spectrogram(samples)
        _, state_logits = self.segmenter(log_powers)
        state_probabilities = state_logits.softmax(2)
        return (
            state_probabilities @ self.state_merger,
            log_powers[:, FIRST_AUDIBLE_BAND:].exp().sum(1),
            *self.classifiers(align_frames(log_powers, state_probabilities)),
        )


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halves the file. The runtime casts the weights back to float32 once, when it loads them."""
    for weights in graph.initializer:
        name = weights.name
        if weights.data_type == onnx.TensorProto.FLOAT and not name.startswith("spectrogram."):
            values = numpy_helper.to_array(weights).astype(np.float16)
            weights.CopyFrom(numpy_helper.from_array(values, f"{name}.float16"))
            cast = helper.make_node("Cast", [weights.name], [name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)


def main() -> None:
    stage = parse_fold_stage(__doc__)
    model_path = MODEL_DIRECTORY / f"fold-{stage.fold}.onnx"
    network = ExportedNetwork()
    network.segmenter.load_state_dict(torch.load(stage.get_path("segmenter")))
    network.classifiers.load_state_dict(torch.load(stage.get_path("classifiers")))
    torch.onnx.export(
        network.eval(),
        (torch.randn(1, to_sample_count(15)),),
        model_path,
        input_names=["samples"],
        output_names=OUTPUT_NAMES,
        dynamic_axes={
            "samples": {1: "sampleCount"},
            "stateProbabilities": {1: "frameCount"},
            "framePowers": {1: "frameCount"},
        },
        dynamo=False,
    )
    model = onnx.load(model_path)
    store_weights_as_float16(model.graph)
    onnx.save(model, model_path)


if __name__ == "__main__":
    main()
