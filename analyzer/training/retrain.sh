#!/usr/bin/env bash
# Rebuilds analyzer/model from DATA_DIRECTORY, with one single-threaded process per fold.
set -euo pipefail
data_directory=$(realpath "${1:?usage: retrain.sh DATA_DIRECTORY}")
work_directory=$data_directory/training
cd "$(dirname "$0")"
export OMP_NUM_THREADS=1

run_for_each_fold() {
  seq 0 4 | xargs -P 5 -I FOLD python "$@"
}

run_for_each_fold prepare_segmenter_examples.py "$data_directory" "$work_directory" --fold FOLD
run_for_each_fold train_segmenter.py "$work_directory" --held-out-fold FOLD
run_for_each_fold prepare_classifier_examples.py "$data_directory" "$work_directory" --fold FOLD
run_for_each_fold train_classifiers.py "$work_directory" --held-out-fold FOLD
run_for_each_fold export.py "$work_directory" ../model --held-out-fold FOLD
python write_evaluation_sets.py "$data_directory"
npm run --prefix ../.. calibrate -- "$data_directory"
