"""Writes the segmented examples of one fold, which the other folds' classifiers train on.

The fold's own segmenter finds the phases, so they hold the errors that it makes on unseen audio.
"""

from collections.abc import Iterator
from dataclasses import replace
from itertools import batched
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from scipy import special
from torch import Tensor

from average_beat import (
    align_frames,
    compute_average_beat,
    measure_systolic_contrast_db,
)
from examples import (
    FRAME_COUNT,
    Sources,
    generate_heart_example,
    generate_noise_example,
    load_sources,
    sample_recording,
)
from fold_stage import parse_fold_stage
from recordings import FOLD_COUNT, UNKNOWN_TARGETS, Recording, Targets
from reshaping import generate_human_clip
from rhythmic_sounds import generate_rhythmic_sound
from segmenter import Segmenter
from signals import Signal
from spectrogram import HOP_LENGTH, Spectrogram

BATCH_SIZE = 8
SAMPLE_COUNT = FRAME_COUNT * HOP_LENGTH
AUGMENTED_EXAMPLE_COUNT = 14_000
PLAIN_EXAMPLE_COUNT = 3200
NOISE_EXAMPLE_COUNT = 4000
RHYTHMIC_EXAMPLE_COUNT = 4800
LOUD_CONTRAST_DB = 8.5
LOUD_CONTRAST_SCALE_DB = 1.2
SPECTROGRAM = Spectrogram()


class Example(NamedTuple):
    samples: Signal
    targets: Targets
    has_heartbeat: bool


def segment_clips(segmenter: Segmenter, clips: list[Signal]) -> tuple[Tensor, Tensor]:
    """Returns the log powers and state probabilities of clips, which have equal lengths."""
    log_powers = SPECTROGRAM(torch.tensor(np.stack(clips), dtype=torch.float32))
    _, state_logits = segmenter(log_powers)
    return log_powers, state_logits.softmax(2)


def label_loudness(segmenter: Segmenter, murmur: Recording) -> Recording:
    """Model-labels grade >= 3 from the systolic contrast of the unchanged recording.

    Few recordings have a known grade. From these labels the classifiers learn to estimate the
    contrast that noise or a device has altered.
    """
    frames = align_frames(*segment_clips(segmenter, [murmur.samples]))
    contrast_db = measure_systolic_contrast_db(frames).item()
    grade_3 = float(special.expit((contrast_db - LOUD_CONTRAST_DB) / LOUD_CONTRAST_SCALE_DB))
    grade_1, grade_2, _, continuous = murmur.targets
    return replace(murmur, targets=(grade_1, grade_2, grade_3, continuous))


def generate_examples(rng: Generator, sources: Sources) -> Iterator[Example]:
    for _ in range(AUGMENTED_EXAMPLE_COUNT):
        recording = sample_recording(rng, sources)
        clip, targets = generate_heart_example(rng, sources, recording, SAMPLE_COUNT)
        yield Example(clip.samples, targets, has_heartbeat=True)
    for _ in range(PLAIN_EXAMPLE_COUNT):
        recording = sample_recording(rng, sources)
        clip = generate_human_clip(rng, recording, SAMPLE_COUNT, is_annotated_only=False)
        yield Example(clip.samples, recording.targets, has_heartbeat=True)
    for _ in range(NOISE_EXAMPLE_COUNT):
        clip = generate_noise_example(rng, sources, SAMPLE_COUNT)
        yield Example(clip.samples, UNKNOWN_TARGETS, has_heartbeat=False)
    for _ in range(RHYTHMIC_EXAMPLE_COUNT):
        samples, has_heartbeat = generate_rhythmic_sound(rng, SAMPLE_COUNT)
        yield Example(samples, UNKNOWN_TARGETS, has_heartbeat)


def segment_examples(segmenter: Segmenter, examples: tuple[Example, ...]) -> dict[str, Tensor]:
    log_powers, state_probabilities = segment_clips(
        segmenter, [example.samples for example in examples]
    )
    return {
        "log_powers": log_powers.half(),
        "state_probabilities": state_probabilities.half(),
        "targets": torch.tensor([example.targets for example in examples], dtype=torch.float32),
        "has_heartbeat": torch.tensor([example.has_heartbeat for example in examples]),
        **compute_average_beat(align_frames(log_powers, state_probabilities))._asdict(),
    }


@torch.no_grad()
def main() -> None:
    stage = parse_fold_stage(__doc__)
    torch.set_flush_denormal(True)
    segmenter = Segmenter().eval()
    segmenter.load_state_dict(torch.load(stage.get_path("segmenter")))
    sources = load_sources(stage.data_directory, stage.fold)
    murmurs = [label_loudness(segmenter, murmur) for murmur in sources.murmurs]
    rng = np.random.default_rng(FOLD_COUNT + stage.fold)
    examples = generate_examples(rng, replace(sources, murmurs=murmurs))
    batches = [segment_examples(segmenter, batch) for batch in batched(examples, BATCH_SIZE)]
    torch.save(
        {name: torch.cat([batch[name] for batch in batches]) for name in batches[0]},
        stage.get_path("classifier-examples"),
    )


if __name__ == "__main__":
    main()
