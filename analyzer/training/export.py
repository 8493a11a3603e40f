"""Exports the spectrogram and each fold's networks to ONNX, and checks them against PyTorch."""

from collections.abc import Iterable
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn
from torch.nn import functional

from average_beat import AverageBeat, align_frames, compute_average_beat, get_levels
from classifiers import Classifiers
from frame_classifier import FrameFeatures
from recordings import FOLD_COUNT, list_murmur_patient_files, read_samples
from segmenter import Segmenter
from spectrogram import FIRST_AUDIBLE_BAND, Spectrogram
from stages import load_network, parse_data_directory

MODEL_DIRECTORY = Path(__file__).resolve().parents[1] / "model"
# Maps the segmenter's states to S1, systole, S2, diastole and no heartbeat.
EXPORTED_STATES = [0, 1, 1, 1, 1, 2, 3, 3, 3, 4]
CHECKED_RECORDING_COUNT = 10
MAX_DIFFERENCE = 0.1
"""In logits, dB or probability. The 16-bit weights cause the difference."""

type Inputs = dict[str, Tensor]


class ExportedSpectrogram(nn.Module):
    output_names = ("logPowers", "framePowers")

    def __init__(self) -> None:
        super().__init__()
        self.spectrogram = Spectrogram()

    def forward(self, samples: Tensor) -> tuple[Tensor, Tensor]:
        log_powers = self.spectrogram(samples)
        return log_powers, log_powers[..., FIRST_AUDIBLE_BAND:].exp().sum(2)


def select_frames(fields: Iterable[Tensor], frames: Tensor) -> list[Tensor]:
    """Indexes each [1, frame, ...] field with the [stretch, frame] frames."""
    return [field.flatten(0, 1)[frames] for field in fields]


class ExportedNetwork(nn.Module):
    output_names = (
        "stateProbabilities",
        "conditionLogits",
        "localMurmurLogits",
        "murmurLogits",
        "measuredLoudnessDb",
        "estimatedLoudnessDb",
        "heartbeatLogits",
    )

    def __init__(self, segmenter: Segmenter, classifiers: Classifiers) -> None:
        super().__init__()
        self.segmenter = segmenter
        self.classifiers = classifiers
        self.state_merger = nn.Buffer(functional.one_hot(torch.tensor(EXPORTED_STATES)).float())

    def forward(self, log_powers: Tensor, stretch_frames: Tensor) -> tuple[Tensor, ...]:
        """stretch_frames are [stretch, frame] indices into the one recording of log_powers.

        The last four outputs have a row for the whole recording, then one for each stretch. The
        frame classifier's features, which cost the most, are extracted once for all rows.
        """
        segmentation = self.segmenter(log_powers)
        state_probabilities = segmentation.state_logits.softmax(2)
        levels = get_levels(log_powers)
        frames = align_frames(levels, state_probabilities)
        stretches = align_frames(*select_frames([levels, state_probabilities], stretch_frames))
        whole_beat, stretch_beats = compute_average_beat(frames), compute_average_beat(stretches)
        beats = AverageBeat(*map(torch.cat, zip(whole_beat, stretch_beats, strict=True)))
        beat_logits, *beat_outputs = self.classifiers(beats)
        frame_classifier = self.classifiers.frame_classifier
        features = frame_classifier.extract_features(frames)
        stretch_features = FrameFeatures(*select_frames(features, stretch_frames))
        whole_logits = frame_classifier.classify_features(frames, features)
        stretch_logits = frame_classifier.classify_features(stretches, stretch_features)
        frame_logits = torch.cat([whole_logits, stretch_logits], 1)
        return (
            state_probabilities @ self.state_merger,
            segmentation.condition_logits,
            segmentation.murmur_logits,
            torch.cat([beat_logits.mean(0, keepdim=True), frame_logits]).mean(0),
            *beat_outputs,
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


def check_agreement(network: nn.Module, model_path: Path, test_inputs: list[Inputs]) -> None:
    """Raises ValueError when the file at model_path does not compute what network does."""
    session = onnxruntime.InferenceSession(model_path)
    for inputs in test_inputs:
        outputs = session.run(None, {name: values.numpy() for name, values in inputs.items()})
        expected_outputs = network(*inputs.values())
        for node, output, expected in zip(
            session.get_outputs(), outputs, expected_outputs, strict=True
        ):
            if not np.allclose(output, expected.numpy(), rtol=0.01, atol=MAX_DIFFERENCE):
                raise ValueError(f"{node.name} of {model_path.name} differs from PyTorch's output")
    print(f"{model_path.name} agrees with PyTorch on {len(test_inputs)} recordings")


def export_network(
    network: ExportedSpectrogram | ExportedNetwork, file_name: str, test_inputs: list[Inputs]
) -> None:
    model_path = MODEL_DIRECTORY / file_name
    dynamic_axes = {"samples": [1], "logPowers": [1], "stretchFrames": [0, 1]}
    torch.onnx.export(
        network.eval(),
        tuple(test_inputs[0].values()),
        model_path,
        input_names=list(test_inputs[0]),
        output_names=list(network.output_names),
        dynamic_axes={name: dynamic_axes[name] for name in test_inputs[0]},
        dynamo=False,
    )
    model = onnx.load(model_path)
    store_weights_as_float16(model.graph)
    onnx.save(model, model_path)
    check_agreement(network, model_path, test_inputs)


def create_network_inputs(log_powers: Tensor) -> Inputs:
    stretch_frames = torch.arange(log_powers.shape[1]).unfold(0, 281, 140)
    return {"logPowers": log_powers, "stretchFrames": stretch_frames.int()}


@torch.no_grad()
def main() -> None:
    data_directory = parse_data_directory(__doc__)
    files = list_murmur_patient_files(data_directory)[:CHECKED_RECORDING_COUNT]
    recordings = [torch.tensor(read_samples(file.path)[None]) for file in files]
    spectrogram = ExportedSpectrogram()
    export_network(
        spectrogram, "spectrogram.onnx", [{"samples": samples} for samples in recordings]
    )

    test_inputs = [create_network_inputs(spectrogram(samples)[0]) for samples in recordings]
    for fold in range(FOLD_COUNT):
        network = ExportedNetwork(
            load_network(data_directory, Segmenter, fold),
            load_network(data_directory, Classifiers, fold),
        )
        export_network(network, f"fold-{fold}.onnx", test_inputs)


if __name__ == "__main__":
    main()
