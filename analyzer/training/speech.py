"""Synthetic speech, in different voices for each fold. Requires espeak-ng."""

import subprocess
import tempfile
from pathlib import Path

import numpy as np

from recordings import read_samples
from signals import Signal

CLIP_COUNT = 20
WORDS = (
    "good boy hold still for a moment has he been coughing at night or slowing down on walks "
    "we will listen to the other side now and then check his weight before you go home"
)


def synthesize_speech_clips(fold: int) -> list[Signal]:
    rng = np.random.default_rng(fold)
    clips = []
    for _ in range(CLIP_COUNT):
        voice = f"{rng.choice(['en', 'en-us', 'de', 'es'])}+{rng.choice(['m', 'f'])}{fold + 1}"
        options = ["-v", voice, "-s", str(rng.integers(110, 220)), "-p", str(rng.integers(20, 80))]
        text = " ".join(rng.choice(WORDS.split(), 70))
        with tempfile.NamedTemporaryFile(suffix=".wav") as file:
            subprocess.run(["espeak-ng", *options, "-w", file.name, text], check=True)
            clips.append(read_samples(Path(file.name)))
    return clips
