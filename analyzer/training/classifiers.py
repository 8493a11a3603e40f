"""The networks of one fold that run after its segmenter."""

import torch
from torch import Tensor, nn

from average_beat import AlignedFrames, compute_average_beat
from beat_classifier import (
    MURMUR_INPUT_COUNT,
    MURMUR_TARGET_COUNT,
    VERIFIER_INPUT_COUNT,
    BeatClassifier,
    get_murmur_inputs,
    get_verifier_inputs,
)
from frame_classifier import FrameClassifier
from loudness import LoudnessNetwork, LoudnessScale, get_group_contrasts_db

BEAT_CLASSIFIER_COUNT = 3


class Classifiers(nn.Module):
    """Each network is trained alone, so that their errors differ and partly cancel."""

    def __init__(self) -> None:
        super().__init__()
        self.beat_classifiers = nn.ModuleList(
            BeatClassifier(MURMUR_INPUT_COUNT, MURMUR_TARGET_COUNT)
            for _ in range(BEAT_CLASSIFIER_COUNT)
        )
        self.frame_classifier = FrameClassifier()
        self.loudness_scale = LoudnessScale()
        self.loudness_network = LoudnessNetwork()
        self.verifier = BeatClassifier(VERIFIER_INPUT_COUNT, 1)

    def forward(self, frames: AlignedFrames) -> tuple[Tensor, ...]:
        """Returns the measured and estimated loudness, and the murmur and heartbeat logits."""
        beat = compute_average_beat(frames)
        inputs = get_murmur_inputs(beat.spectra, beat.shares)
        beat_logits = torch.stack([classifier(inputs) for classifier in self.beat_classifiers])
        murmur_logits = torch.cat([beat_logits, self.frame_classifier(frames)]).mean(0)
        measured_loudness_db = self.loudness_scale(get_group_contrasts_db(beat))
        return (
            measured_loudness_db,
            self.loudness_network(beat, measured_loudness_db),
            murmur_logits,
            self.verifier(get_verifier_inputs(beat)),
        )
