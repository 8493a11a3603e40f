"""The command line and the files that every per-fold stage of retrain.sh shares."""

import argparse
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import torch

from recordings import FOLD_COUNT


@dataclass(frozen=True)
class FoldStage:
    data_directory: Path
    fold: int
    """The fold whose examples are prepared, or which a network is trained without."""

    def get_path(self, name: str, fold: int | None = None) -> Path:
        """Returns the path of an intermediate file; fold defaults to this stage's."""
        return self.data_directory / "training" / f"{name}-{self.fold if fold is None else fold}.pt"

    def load_other_folds(self, name: str) -> list[Any]:
        other_folds = [fold for fold in range(FOLD_COUNT) if fold != self.fold]
        return [torch.load(self.get_path(name, fold), mmap=True) for fold in other_folds]


def parse_fold_stage(description: str | None) -> FoldStage:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("fold", type=int, choices=range(FOLD_COUNT))
    return FoldStage(**vars(parser.parse_args()))
