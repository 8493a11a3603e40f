import type { Rhythm } from '@thrum/core/records';
import { mean, median, quantile, sampleCorrelation } from 'simple-statistics';
import { getHeartRateBpm, type BeatInterval } from './rhythm';

/** An interval with a lower weight may hold a missed or a false beat. */
const MIN_INTERVAL_WEIGHT = 0.15;
const MIN_TRIPLET_COUNT = 4;
/** Log ratios of intervals. Rounding to 16 ms frames gives a steady rhythm about half of each. */
const MIN_VARIABLE_CHANGE = 0.075;
const MIN_VARIABLE_SPREAD = 0.18;
/** Sinus arrhythmia fades over this range, so variation there must follow breathing to be normal. */
const MIN_FAST_RATE_BPM = 135;
const MAX_SINUS_RATE_BPM = 170;
const MAX_FAST_SINUS_CHANGE = 0.3;
/** No interval of sinus arrhythmia is this short. It shows a fast rate even if beats are missed. */
const MIN_SINUS_INTERVAL_SEC = 0.3;
/** From this rate, variation that does not follow breathing is not assumed to be normal. */
const MIN_AMBIGUOUS_RATE_BPM = 110;
const MIN_SINUS_PREDICTABILITY = 0.3;
/** Multiples of the median interval: steady beats, a premature one, and the pause after it. */
const STEADY_TOLERANCE = 0.08;
const MAX_PREMATURE_RATIO = 0.78;
const MIN_PAUSE_RATIO = 1.12;
const MIN_PREMATURE_BEAT_COUNT = 2;
/** With a lower mean weight or a larger spread, beats of a fast rhythm are probably missed. */
const MIN_COUNTABLE_WEIGHT = 0.4;
const MAX_COUNTABLE_SPREAD = 0.7;

function getDurationSec({ startSec, endSec }: BeatInterval): number {
  return endSec - startSec;
}

/** Returns the durations of every run of runLength intervals that has no gap. */
function listRuns(intervals: BeatInterval[], runLength: number): number[][] {
  return intervals
    .map((_, index) => intervals.slice(index, index + runLength))
    .filter((run) => run.length === runLength)
    .filter((run) => run.slice(1).every(({ startSec }, index) => startSec === run[index].endSec))
    .map((run) => run.map(getDurationSec));
}

/** Returns the log ratio of the 90th to the 10th percentile. */
function getSpread(durationsSec: number[]): number {
  return Math.log(quantile(durationsSec, 0.9) / quantile(durationsSec, 0.1));
}

/** Returns the mean log ratio of neighbors, less the largest fifth, which errors may cause. */
function getTypicalChange(intervals: BeatInterval[]): number {
  const changes = listRuns(intervals, 2)
    .map(([first, second]) => Math.abs(Math.log(second / first)))
    .sort((first, second) => first - second);
  return mean(changes.slice(0, Math.ceil(0.8 * changes.length)));
}

/**
 * Returns the share of an interval's variance that the two before it explain (the R² of a
 * second-order autoregression). It is high for waves and for pairs, and near 0 for random intervals.
 */
function getPredictability(triplets: number[][]): number {
  const correlateColumns = (firstIndex: number, secondIndex: number): number =>
    sampleCorrelation(
      triplets.map((triplet) => triplet[firstIndex]),
      triplets.map((triplet) => triplet[secondIndex]),
    );
  const lag1 = correlateColumns(1, 2);
  const lag2 = correlateColumns(0, 2);
  const mutual = correlateColumns(0, 1);
  const unexplained = Math.max(1 - mutual ** 2, Number.EPSILON);
  return lag1 ** 2 + (lag2 - lag1 * mutual) ** 2 / unexplained;
}

/** Counts only an early beat and a pause between steady beats, which breathing does not produce. */
function countPrematureBeats(intervals: BeatInterval[]): number {
  const medianSec = median(intervals.map(getDurationSec));
  const isSteady = (ratio: number): boolean => Math.abs(ratio - 1) <= STEADY_TOLERANCE;
  return listRuns(intervals, 5)
    .map((run) => run.map((durationSec) => durationSec / medianSec))
    .filter(
      ([first, second, early, pause, last]) =>
        [first, second, last].every(isSteady) &&
        early <= MAX_PREMATURE_RATIO &&
        pause >= MIN_PAUSE_RATIO,
    ).length;
}

function hasVeryShortIntervals(durationsSec: number[]): boolean {
  return quantile(durationsSec, 0.25) < MIN_SINUS_INTERVAL_SEC;
}

/** Describes the timing of the beats. It names no arrhythmia, which takes an ECG. */
export function classifyRhythm(allIntervals: BeatInterval[]): Rhythm {
  const intervals = allIntervals.filter(({ weight }) => weight >= MIN_INTERVAL_WEIGHT);
  const triplets = listRuns(intervals, 3);
  if (triplets.length < MIN_TRIPLET_COUNT) {
    return 'undetermined';
  }
  if (countPrematureBeats(intervals) >= MIN_PREMATURE_BEAT_COUNT) {
    return 'irregular';
  }
  const durationsSec = intervals.map(getDurationSec);
  if (getSpread(durationsSec) < MIN_VARIABLE_SPREAD) {
    return 'regular';
  }

  const heartRateBpm = getHeartRateBpm(intervals);
  const typicalChange = getTypicalChange(intervals);
  const isErratic = typicalChange >= MIN_VARIABLE_CHANGE;
  if (heartRateBpm > MAX_SINUS_RATE_BPM || hasVeryShortIntervals(durationsSec)) {
    return isErratic ? 'irregular' : 'undetermined';
  }
  const followsBreathing = getPredictability(triplets) >= MIN_SINUS_PREDICTABILITY;
  if (heartRateBpm >= MIN_FAST_RATE_BPM && isErratic) {
    const isSinus = followsBreathing && typicalChange <= MAX_FAST_SINUS_CHANGE;
    return isSinus ? 'sinus_arrhythmia' : 'irregular';
  }
  const isSinus = followsBreathing || heartRateBpm < MIN_AMBIGUOUS_RATE_BPM;
  return isSinus ? 'sinus_arrhythmia' : 'undetermined';
}

/** Returns true when the beats are so fast and uneven that the rate may be over 10% too low. */
export function isHeartRateUncertain(intervals: BeatInterval[]): boolean {
  const durationsSec = intervals.map(getDurationSec);
  const spread = getSpread(durationsSec);
  const isFast =
    getHeartRateBpm(intervals) >= MIN_FAST_RATE_BPM || hasVeryShortIntervals(durationsSec);
  const meanWeight = mean(intervals.map(({ weight }) => weight));
  return (
    isFast &&
    spread >= MIN_VARIABLE_SPREAD &&
    (meanWeight < MIN_COUNTABLE_WEIGHT || spread > MAX_COUNTABLE_SPREAD)
  );
}
