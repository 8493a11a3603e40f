"""The command line and the intermediate files that the stages of retrain.sh share."""

import argparse
from pathlib import Path

import torch
from torch import nn

from recordings import FOLD_COUNT


def parse_data_directory(description: str | None) -> Path:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_directory", type=Path)
    data_directory: Path = parser.parse_args().data_directory
    return data_directory


def get_work_path(data_directory: Path, name: str) -> Path:
    work_directory = data_directory / "training"
    work_directory.mkdir(exist_ok=True)
    return work_directory / f"{name}.pt"


def save_networks[Network: nn.Module](data_directory: Path, networks: list[Network]) -> None:
    """Element k of networks was trained without fold k."""
    path = get_work_path(data_directory, type(networks[0]).__name__.lower())
    torch.save([network.state_dict() for network in networks], path)


def load_networks[Network: nn.Module](
    data_directory: Path, network_class: type[Network]
) -> list[Network]:
    """Returns the networks that save_networks stored, in evaluation mode."""
    states = torch.load(get_work_path(data_directory, network_class.__name__.lower()))
    networks = [network_class().eval() for _ in range(FOLD_COUNT)]
    for network, state in zip(networks, states, strict=True):
        network.load_state_dict(state)
    return networks
