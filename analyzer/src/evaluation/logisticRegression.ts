import { mean } from 'simple-statistics';
import { predictProbability, type LogisticModel } from '../calibration';
import type { Prediction } from './statistics';

const MAX_ITERATION_COUNT = 5000;
const CONVERGENCE_TOLERANCE = 1e-8;
/** An L2 penalty keeps the slope finite when the classes do not overlap. */
const SLOPE_PENALTY = 1;

/** Fits isPositive to score by coordinate descent, with one Newton step per coefficient. */
export function fitLogisticModel(examples: Prediction[]): LogisticModel {
  // Centred scores make the two coefficients nearly independent, so the descent converges.
  const meanScore = mean(examples.map(({ score }) => score));
  const model = { slope: 0, intercept: 0 };

  function getNewtonStep(getInput: (centredScore: number) => number, penalty: number): number {
    let gradient = penalty * model.slope;
    let curvature = penalty;
    for (const { score, isPositive, weight = 1 } of examples) {
      const input = getInput(score - meanScore);
      const probability = predictProbability(model, score - meanScore);
      gradient += weight * (probability - Number(isPositive)) * input;
      curvature += weight * probability * (1 - probability) * input ** 2;
    }
    return -gradient / curvature;
  }

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    model.intercept += getNewtonStep(() => 1, 0);
    const slopeStep = getNewtonStep((centredScore) => centredScore, SLOPE_PENALTY);
    model.slope += slopeStep;
    if (Math.abs(slopeStep) < CONVERGENCE_TOLERANCE) {
      break;
    }
  }
  return { slope: model.slope, intercept: model.intercept - model.slope * meanScore };
}
