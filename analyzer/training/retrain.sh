#!/usr/bin/env bash
# Rebuilds analyzer/model from DATA_DIRECTORY, with one single-threaded process per fold.
set -euo pipefail
data_directory=$(realpath "${1:?usage: retrain.sh DATA_DIRECTORY}")
cd "$(dirname "$0")"
export OMP_NUM_THREADS=1

for stage in prepare_segmenter_examples train_segmenter prepare_classifier_examples \
  train_classifiers export; do
  seq 0 4 | xargs -P 5 -n 1 python "$stage.py" "$data_directory"
done
python write_evaluation_sets.py "$data_directory"
npm run --prefix ../.. calibrate -- "$data_directory"
