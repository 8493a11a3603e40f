#!/usr/bin/env bash
# Rebuilds analyzer/model from DATA_DIRECTORY.
set -euo pipefail
data_directory=$(realpath "${1:?usage: retrain.sh DATA_DIRECTORY}")
cd "$(dirname "$0")"

# Each fold has its own process, so more threads would only compete.
export OMP_NUM_THREADS=1
python prepare_examples.py "$data_directory"
python train_segmenters.py "$data_directory"
python segmented_examples.py "$data_directory"
python train_classifiers.py "$data_directory"
python export.py "$data_directory"
python write_evaluation_sets.py "$data_directory"
npm run --prefix ../.. calibrate -- "$data_directory"
