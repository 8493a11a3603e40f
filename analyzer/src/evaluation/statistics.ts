import { createSeededRandom } from '@thrum/core/testing';
import { quantile, sampleWithReplacement, sum } from 'simple-statistics';

const BOOTSTRAP_SAMPLE_COUNT = 1000;
const CALIBRATION_BIN_COUNT = 10;
const Z_SCORE = 1.96;

/** A value with its 95% confidence interval; all three are NaN when the data cannot give one. */
export interface Estimate {
  value: number;
  low: number;
  high: number;
  count: number;
}

export interface Prediction {
  score: number;
  isPositive: boolean;
  /** Defaults to 1. Only the calibration error and the logistic regression use it. */
  weight?: number;
}

/** Gives the items for which isInFirstClass is true the same total weight as the others. */
export function balanceClasses<Item>(
  items: Item[],
  isInFirstClass: (item: Item) => boolean,
): (Item & { weight: number })[] {
  const firstShare = getProportion(items.map(isInFirstClass));
  return items.map((item) => ({
    ...item,
    weight: 0.5 / (isInFirstClass(item) ? firstShare : 1 - firstShare),
  }));
}

export function getProportion(flags: boolean[]): number {
  return flags.filter(Boolean).length / flags.length;
}

/** Uses the Wilson interval, which assumes independent flags. */
export function estimateProportion(flags: boolean[]): Estimate {
  const count = flags.length;
  const value = getProportion(flags);
  const prior = Z_SCORE ** 2 / count;
  const centre = (value + prior / 2) / (1 + prior);
  const margin = Math.sqrt(prior * value * (1 - value) + prior ** 2 / 4) / (1 + prior);
  return { value, low: Math.max(centre - margin, 0), high: centre + margin, count };
}

/** Resamples whole groups, because the recordings of one subject are not independent. */
export function estimateByBootstrap<Item>(
  groups: Item[][],
  getStatistic: (items: Item[]) => number,
): Estimate {
  const getRandom = createSeededRandom(1);
  const statistics = Array.from({ length: BOOTSTRAP_SAMPLE_COUNT }, () =>
    getStatistic(sampleWithReplacement(groups, groups.length, getRandom).flat()),
  ).filter(Number.isFinite);
  const [low, high] = statistics.length > 0 ? quantile(statistics, [0.025, 0.975]) : [NaN, NaN];
  const items = groups.flat();
  return { value: getStatistic(items), low, high, count: items.length };
}

/** Takes the wider bounds, since the bootstrap interval has no width when every flag agrees. */
export function estimateGroupedProportion(groups: boolean[][]): Estimate {
  const independent = estimateProportion(groups.flat());
  const { low, high } = estimateByBootstrap(groups, getProportion);
  return {
    ...independent,
    low: Math.min(low, independent.low),
    high: Math.max(high, independent.high),
  };
}

/** Returns the probability that a positive outscores a negative; a tie counts as half. */
export function getAuc(predictions: Prediction[]): number {
  const positives = predictions.filter(({ isPositive }) => isPositive);
  const negatives = predictions.filter(({ isPositive }) => !isPositive);
  const negativeScores = Float64Array.from(negatives, ({ score }) => score).sort();
  let lowerCount = 0;
  let lowerOrEqualCount = 0;
  let winCount = 0;
  for (const score of Float64Array.from(positives, (positive) => positive.score).sort()) {
    while (negativeScores[lowerCount] < score) lowerCount++;
    while (negativeScores[lowerOrEqualCount] <= score) lowerOrEqualCount++;
    winCount += (lowerCount + lowerOrEqualCount) / 2;
  }
  return winCount / (positives.length * negatives.length);
}

/** Returns a point of the ROC curve: its threshold comes from predictions themselves. */
export function getSpecificityAtSensitivity(
  predictions: Prediction[],
  sensitivity: number,
): number {
  const positives = predictions.filter(({ isPositive }) => isPositive);
  const negatives = predictions.filter(({ isPositive }) => !isPositive);
  if (positives.length === 0) {
    return NaN;
  }
  const positiveScores = Float64Array.from(positives, ({ score }) => score).sort();
  const threshold = positiveScores[positives.length - Math.ceil(sensitivity * positives.length)];
  return getProportion(negatives.map(({ score }) => score < threshold));
}

/** Returns the expected calibration error over equal-width bins; scores are probabilities. */
export function getCalibrationError(predictions: Prediction[]): number {
  const binErrors = new Array<number>(CALIBRATION_BIN_COUNT).fill(0);
  for (const { score, isPositive, weight = 1 } of predictions) {
    const binIndex = Math.min(Math.floor(score * CALIBRATION_BIN_COUNT), CALIBRATION_BIN_COUNT - 1);
    binErrors[binIndex] += weight * (score - Number(isPositive));
  }
  return sum(binErrors.map(Math.abs)) / sum(predictions.map(({ weight = 1 }) => weight));
}
