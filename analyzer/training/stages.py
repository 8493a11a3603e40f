"""The command line, the processes and the intermediate files of the stages of retrain.sh."""

import argparse
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

import torch
from torch import Tensor, nn

from recordings import FOLD_COUNT

type FoldFunction[Result] = Callable[[Path, int], Result]
"""Takes the data directory and a fold."""


def parse_data_directory(description: str | None) -> Path:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_directory", type=Path)
    data_directory: Path = parser.parse_args().data_directory
    return data_directory


def get_work_path(data_directory: Path, name: str) -> Path:
    work_directory = data_directory / "training"
    work_directory.mkdir(exist_ok=True)
    return work_directory / f"{name}.pt"


def save_fold(data_directory: Path, name: str, compute: FoldFunction[object], fold: int) -> Path:
    torch.manual_seed(fold)
    torch.set_flush_denormal(True)
    path = get_work_path(data_directory, f"{name}-{fold}")
    torch.save(compute(data_directory, fold), path)
    return path


def save_folds(data_directory: Path, name: str, compute: FoldFunction[object]) -> list[Path]:
    """Runs compute for each fold in its own process, and returns the paths of the results."""
    with ProcessPoolExecutor(FOLD_COUNT) as executor:
        save_result = partial(save_fold, data_directory, name, compute)
        return list(executor.map(save_result, range(FOLD_COUNT)))


def write_columns(data_directory: Path, name: str, compute: FoldFunction[list[Tensor]]) -> None:
    """Concatenates the folds' columns into one file, which later processes share in memory."""
    paths = save_folds(data_directory, name, compute)
    folds = [torch.load(path, mmap=True) for path in paths]
    columns = [torch.cat(column) for column in zip(*folds, strict=True)]
    torch.save(columns, get_work_path(data_directory, name))
    for path in paths:
        path.unlink()


def load_columns(data_directory: Path, name: str) -> list[Tensor]:
    columns: list[Tensor] = torch.load(get_work_path(data_directory, name), mmap=True)
    return columns


def load_network[Network: nn.Module](
    data_directory: Path, network_class: type[Network], fold: int
) -> Network:
    """Returns the network that was trained without fold, in evaluation mode."""
    network = network_class().eval()
    path = get_work_path(data_directory, f"{network_class.__name__}-{fold}")
    network.load_state_dict(torch.load(path))
    return network
