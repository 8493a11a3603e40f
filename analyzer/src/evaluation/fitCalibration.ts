import { quantile } from 'simple-statistics';
import { toProbability, type Calibration, type LogitScaling } from '../calibration';
import { FOLDS } from '../model';
import type { MurmurLogits } from '../network';
import type { FoldRecording, Labels, Measured } from './recordings';
import type { Prediction } from './statistics';

/** Four sites at this specificity leave about nine in ten healthy patients with no false murmur. */
const TARGET_SPECIFICITY = 0.965;
const NEWTON_STEP_COUNT = 25;
/** Keeps the slope finite when the classes are separable. */
const SLOPE_PENALTY = 0.1;

/** Fits a logistic regression of isPositive on score by Newton's method. */
function fitLogitScaling(predictions: Prediction[]): LogitScaling {
  const scaling = { slope: 0, intercept: 0 };
  for (let step = 0; step < NEWTON_STEP_COUNT; step++) {
    const gradient = { slope: SLOPE_PENALTY * scaling.slope, intercept: 0 };
    const hessian = { slope: SLOPE_PENALTY, mixed: 0, intercept: 0 };
    for (const { score, isPositive } of predictions) {
      const probability = toProbability(score, scaling);
      const error = probability - Number(isPositive);
      const variance = probability * (1 - probability);
      gradient.slope += error * score;
      gradient.intercept += error;
      hessian.slope += variance * score ** 2;
      hessian.mixed += variance * score;
      hessian.intercept += variance;
    }
    const determinant = hessian.slope * hessian.intercept - hessian.mixed ** 2;
    scaling.slope -=
      (hessian.intercept * gradient.slope - hessian.mixed * gradient.intercept) / determinant;
    scaling.intercept -=
      (hessian.slope * gradient.intercept - hessian.mixed * gradient.slope) / determinant;
  }
  return scaling;
}

/** Returns the logit at which both classes are equally probable. */
function getEvenOddsLogit({ slope, intercept }: LogitScaling): number {
  return -intercept / slope;
}

/** The measurements must come from networks that were not trained on recordings. */
export function fitCalibration(recordings: Measured<Labels>[]): Calibration {
  function listPredictions(
    logitName: keyof MurmurLogits,
    getLabel: (labels: Labels) => boolean | null,
  ): Prediction[] {
    return recordings.flatMap(({ measurement, ...labels }) => {
      const isPositive = getLabel(labels);
      return measurement.status === 'done' && isPositive !== null
        ? [{ score: measurement.logits[logitName], isPositive }]
        : [];
    });
  }

  const grade1Predictions = listPredictions('atLeastGrade1', ({ hasMurmur }) => hasMurmur);
  const grade3Predictions = listPredictions('atLeastGrade3', ({ grade }) =>
    grade !== null && grade > 0 ? grade >= 3 : null,
  );
  const loudScaling = fitLogitScaling(grade3Predictions);
  const normalScores = grade1Predictions
    .filter(({ isPositive }) => !isPositive)
    .map(({ score }) => score);
  return {
    thresholds: {
      atLeastGrade1: quantile(normalScores, TARGET_SPECIFICITY),
      atLeastGrade3: getEvenOddsLogit(loudScaling),
    },
    murmurScaling: fitLogitScaling(grade1Predictions),
    loudScaling,
  };
}

/** Element k is fitted without the recordings of fold k. */
export function fitFoldCalibrations(recordings: Measured<FoldRecording>[]): Calibration[] {
  return FOLDS.map((scoredFold) =>
    fitCalibration(recordings.filter(({ fold }) => fold !== scoredFold)),
  );
}
