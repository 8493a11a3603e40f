"""The networks of one fold that run after its segmenter."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

from average_beat import AverageBeat
from beat_classifier import (
    DETAILED_INPUT_COUNT,
    MURMUR_TARGET_COUNT,
    VERIFIER_INPUT_COUNT,
    BeatClassifier,
    get_detailed_inputs,
    get_verifier_inputs,
)
from frame_classifier import FrameClassifier
from loudness import LoudnessNetwork, LoudnessScale, get_group_contrasts_db

BEAT_CLASSIFIER_COUNT = 2


class BeatOutput(NamedTuple):
    murmur_logits: Tensor
    """[classifier, batch, target]"""
    measured_loudness_db: Tensor
    estimated_loudness_db: Tensor
    heartbeat_logits: Tensor


class Classifiers(nn.Module):
    """Each network has its own loss, so that their errors differ and partly cancel."""

    def __init__(self) -> None:
        super().__init__()
        self.beat_classifiers = nn.ModuleList(
            BeatClassifier(DETAILED_INPUT_COUNT, MURMUR_TARGET_COUNT)
            for _ in range(BEAT_CLASSIFIER_COUNT)
        )
        self.frame_classifier = FrameClassifier()
        self.loudness_scale = LoudnessScale()
        self.loudness_network = LoudnessNetwork()
        self.verifier = BeatClassifier(VERIFIER_INPUT_COUNT, 1)

    def classify_murmur(self, beat: AverageBeat) -> Tensor:
        """Returns [classifier, batch, target] logits."""
        inputs = get_detailed_inputs(beat)
        return torch.stack([classifier(inputs) for classifier in self.beat_classifiers])

    def measure_loudness_db(self, beat: AverageBeat) -> tuple[Tensor, Tensor]:
        """Returns the measured and the estimated loudness."""
        measured_db = self.loudness_scale(get_group_contrasts_db(beat)).detach()
        return measured_db, self.loudness_network(beat, measured_db)

    def verify_heartbeat(self, beat: AverageBeat) -> Tensor:
        logits: Tensor = self.verifier(get_verifier_inputs(beat))[:, 0]
        return logits

    def forward(self, beat: AverageBeat) -> BeatOutput:
        """Runs every network but frame_classifier, which needs the frames."""
        return BeatOutput(
            self.classify_murmur(beat), *self.measure_loudness_db(beat), self.verify_heartbeat(beat)
        )
