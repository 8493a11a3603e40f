import { quantile } from 'simple-statistics';
import { predictProbability, type Calibration, type LogisticModel } from '../calibration';
import { getLoudnessFeatures, getMurmurFeatures } from '../grading';
import type { HeartMeasurement } from '../measurement';
import { FOLDS } from '../model';
import type { FoldRecording, Labels, Measured } from './recordings';

/** Four sites at this specificity leave about nine in ten healthy patients with no false murmur. */
const TARGET_SPECIFICITY = 0.965;
const MAX_ITERATION_COUNT = 5000;
const CONVERGENCE_TOLERANCE = 1e-8;
/** L2 penalty. The loudness features are correlated, and about 100 recordings have a grade. */
const WEIGHT_PENALTY = 3;

interface Example {
  features: number[];
  isPositive: boolean;
}

/** Fits a logistic regression by coordinate descent, with one Newton step per coefficient. */
function fitLogisticModel(examples: Example[]): LogisticModel {
  const model = { weights: examples[0].features.map(() => 0), intercept: 0 };

  function getNewtonStep(
    getInput: (features: number[]) => number,
    coefficient: number,
    penalty: number,
  ): number {
    let gradient = penalty * coefficient;
    let curvature = penalty;
    for (const { features, isPositive } of examples) {
      const probability = predictProbability(model, features);
      gradient += (probability - Number(isPositive)) * getInput(features);
      curvature += probability * (1 - probability) * getInput(features) ** 2;
    }
    return -gradient / curvature;
  }

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    model.intercept += getNewtonStep(() => 1, model.intercept, 0);
    let maxStep = 0;
    for (const [index, weight] of model.weights.entries()) {
      const step = getNewtonStep((features) => features[index], weight, WEIGHT_PENALTY);
      model.weights[index] += step;
      maxStep = Math.max(maxStep, Math.abs(step));
    }
    if (maxStep < CONVERGENCE_TOLERANCE) {
      break;
    }
  }
  return model;
}

/** The measurements must come from networks that were not trained on recordings. */
export function fitCalibration(recordings: Measured<Labels>[]): Calibration {
  function listExamples(
    getFeatures: (measurement: HeartMeasurement) => number[],
    getLabel: (labels: Labels) => boolean | null,
  ): Example[] {
    return recordings.flatMap(({ measurement, ...labels }) => {
      const isPositive = getLabel(labels);
      return measurement.status === 'done' && isPositive !== null
        ? [{ features: getFeatures(measurement), isPositive }]
        : [];
    });
  }

  const murmurExamples = listExamples(getMurmurFeatures, ({ hasMurmur }) => hasMurmur);
  const loudnessExamples = listExamples(getLoudnessFeatures, ({ grade }) =>
    grade !== null && grade > 0 ? grade >= 3 : null,
  );
  const normalLogits = recordings.flatMap(({ measurement, hasMurmur }) =>
    measurement.status === 'done' && hasMurmur === false ? [measurement.logits.atLeastGrade1] : [],
  );
  return {
    murmurThreshold: quantile(normalLogits, TARGET_SPECIFICITY),
    murmurModel: fitLogisticModel(murmurExamples),
    loudnessModel: fitLogisticModel(loudnessExamples),
  };
}

/** Element k is fitted without the recordings of fold k. */
export function fitFoldCalibrations(recordings: Measured<FoldRecording>[]): Calibration[] {
  return FOLDS.map((scoredFold) =>
    fitCalibration(recordings.filter(({ fold }) => fold !== scoredFold)),
  );
}
