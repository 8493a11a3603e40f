"""A classifier that tells whether the average beat of a trained network is a heartbeat."""

from torch import nn

from network import BEAT_SUMMARY_SIZE


def create_verifier() -> nn.Sequential:
    """Maps [batch, BEAT_SUMMARY_SIZE] summaries to [batch] logits of a heartbeat."""
    return nn.Sequential(
        nn.BatchNorm1d(BEAT_SUMMARY_SIZE, affine=False),
        nn.Linear(BEAT_SUMMARY_SIZE, 64),
        nn.ReLU(),
        nn.Dropout(0.1),
        nn.Linear(64, 32),
        nn.ReLU(),
        nn.Linear(32, 1),
        nn.Flatten(0),
    )
