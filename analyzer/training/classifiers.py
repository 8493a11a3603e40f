"""The networks of one fold that run after its segmenter."""

import torch
from torch import Tensor, nn

from average_beat import AlignedFrames, compute_average_beat
from beat_classifier import (
    MURMUR_TARGET_COUNT,
    VERIFIER_INPUT_COUNT,
    BeatClassifier,
    get_phase_contrasts,
    get_verifier_inputs,
)
from frame_classifier import FrameClassifier
from segmenter import PHASE_COUNT

BEAT_CLASSIFIER_COUNT = 3


class Classifiers(nn.Module):
    """Each network is trained alone, so that their errors differ and partly cancel."""

    def __init__(self) -> None:
        super().__init__()
        self.beat_classifiers = nn.ModuleList(
            BeatClassifier(PHASE_COUNT, MURMUR_TARGET_COUNT) for _ in range(BEAT_CLASSIFIER_COUNT)
        )
        self.frame_classifier = FrameClassifier()
        self.verifier = BeatClassifier(VERIFIER_INPUT_COUNT, 1)

    def forward(self, frames: AlignedFrames) -> tuple[Tensor, Tensor]:
        """Returns the [batch, target] murmur logits and the [batch, 1] heartbeat logit."""
        beat = compute_average_beat(frames)
        inputs = get_phase_contrasts(beat.spectra)
        beat_logits = torch.stack([classifier(inputs) for classifier in self.beat_classifiers])
        murmur_logits = torch.cat([beat_logits, self.frame_classifier(frames)]).mean(0)
        return murmur_logits, self.verifier(get_verifier_inputs(beat))
