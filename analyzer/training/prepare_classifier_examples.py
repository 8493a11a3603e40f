"""Writes the segmented examples of one fold, which the other folds' classifiers train on.

The fold's own segmenter finds the phases, so they hold the errors that it makes on unseen audio.
"""

from collections.abc import Iterator
from itertools import batched
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from average_beat import align_frames, compute_average_beat
from examples import (
    FRAME_COUNT,
    Sources,
    generate_heart_example,
    generate_noise_example,
    load_sources,
    sample_recording,
)
from fit_loudness_scale import NO_SITE, MurmurSites
from fold_stage import parse_fold_stage
from loudness import get_group_contrasts_db
from recordings import (
    FOLD_COUNT,
    UNKNOWN_TARGETS,
    Targets,
    get_patient_grade,
    load_circor,
    read_patients,
)
from reshaping import generate_human_clip
from rhythmic_sounds import generate_rhythmic_sound
from segmenter import Segmenter
from signals import Signal
from spectrogram import HOP_LENGTH, Spectrogram

BATCH_SIZE = 8
SAMPLE_COUNT = FRAME_COUNT * HOP_LENGTH
AUGMENTED_EXAMPLE_COUNT = 20_000
PLAIN_EXAMPLE_COUNT = 3200
NOISE_EXAMPLE_COUNT = 20_000
RHYTHMIC_EXAMPLE_COUNT = 4800
MIN_HEARTBEAT_SHARE = 0.05
SPECTROGRAM = Spectrogram()


class Example(NamedTuple):
    samples: Signal
    targets: Targets
    has_heartbeat: bool
    site_index: int = NO_SITE
    """The row of MurmurSites that holds the unchanged recording, if that is a real murmur."""


def segment_clips(segmenter: Segmenter, clips: list[Signal]) -> tuple[Tensor, Tensor]:
    """Returns the log powers and state probabilities of clips, which have equal lengths."""
    log_powers = SPECTROGRAM(torch.tensor(np.stack(clips), dtype=torch.float32))
    _, state_logits = segmenter(log_powers)
    return log_powers, state_logits.softmax(2)


def measure_murmur_sites(
    segmenter: Segmenter, data_directory: Path, fold: int
) -> tuple[MurmurSites, dict[str, int]]:
    """Returns the sites, and the index of each by the name of its recording."""
    patients = read_patients(data_directory)
    rows = {}
    for recording in load_circor(data_directory, fold):
        patient_id, site = recording.name.split("_")[:2]
        patient = patients[patient_id]
        if patient["Murmur"] == "Present":
            frames = align_frames(*segment_clips(segmenter, [recording.samples]))
            rows[recording.name] = (
                get_group_contrasts_db(compute_average_beat(frames))[0].tolist(),
                int(patient_id),
                site == patient["Most audible location"],
                float(get_patient_grade(patient)),
            )
    sites = MurmurSites(*(torch.tensor(column) for column in zip(*rows.values(), strict=True)))
    return sites, {name: index for index, name in enumerate(rows)}


def generate_examples(
    rng: Generator, sources: Sources, site_indices: dict[str, int]
) -> Iterator[Example]:
    for index in range(AUGMENTED_EXAMPLE_COUNT + PLAIN_EXAMPLE_COUNT):
        recording = sample_recording(rng, sources)
        if index < AUGMENTED_EXAMPLE_COUNT:
            clip, targets = generate_heart_example(rng, sources, recording, SAMPLE_COUNT)
        else:
            clip = generate_human_clip(rng, recording, SAMPLE_COUNT, is_annotated_only=False)
            targets = recording.targets
        site_index = site_indices[recording.name] if recording.targets[0] == 1 else NO_SITE
        yield Example(clip.samples, targets, has_heartbeat=True, site_index=site_index)
    for _ in range(NOISE_EXAMPLE_COUNT):
        clip = generate_noise_example(rng, sources, SAMPLE_COUNT)
        yield Example(clip.samples, UNKNOWN_TARGETS, has_heartbeat=False)
    for _ in range(RHYTHMIC_EXAMPLE_COUNT):
        samples, has_heartbeat = generate_rhythmic_sound(rng, SAMPLE_COUNT)
        yield Example(samples, UNKNOWN_TARGETS, has_heartbeat)


def segment_examples(segmenter: Segmenter, examples: tuple[Example, ...]) -> dict[str, Tensor]:
    """Drops the noise that the segmenter rejects, because the verifier never sees such noise."""
    log_powers, state_probabilities = segment_clips(
        segmenter, [example.samples for example in examples]
    )
    fields = {
        "log_powers": log_powers.half(),
        "state_probabilities": state_probabilities.half(),
        "targets": torch.tensor([example.targets for example in examples], dtype=torch.float32),
        "has_heartbeat": torch.tensor([example.has_heartbeat for example in examples]),
        "site_indices": torch.tensor([example.site_index for example in examples]),
        **compute_average_beat(align_frames(log_powers, state_probabilities))._asdict(),
    }
    is_kept = fields["has_heartbeat"] | (fields["shares"].sum(1) >= MIN_HEARTBEAT_SHARE)
    return {name: values[is_kept] for name, values in fields.items()}


@torch.no_grad()
def main() -> None:
    stage = parse_fold_stage(__doc__)
    torch.set_flush_denormal(True)
    segmenter = Segmenter().eval()
    segmenter.load_state_dict(torch.load(stage.get_path("segmenter")))
    sites, site_indices = measure_murmur_sites(segmenter, stage.data_directory, stage.fold)
    torch.save(sites._asdict(), stage.get_path("murmur-sites"))

    sources = load_sources(stage.data_directory, stage.fold)
    rng = np.random.default_rng(FOLD_COUNT + stage.fold)
    examples = generate_examples(rng, sources, site_indices)
    batches = [segment_examples(segmenter, batch) for batch in batched(examples, BATCH_SIZE)]
    torch.save(
        {name: torch.cat([batch[name] for batch in batches]) for name in batches[0]},
        stage.get_path("classifier-examples"),
    )


if __name__ == "__main__":
    main()
