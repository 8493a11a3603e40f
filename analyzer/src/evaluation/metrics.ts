import type { TimeSpan } from '@thrum/core/waveform';
import { mean } from 'simple-statistics';
import { LOW_CONFIDENCE_THRESHOLD } from '../confidence';
import { getHeartRateBpm } from '../rhythm';
import {
  getExpectedClass,
  getMurmurClass,
  groupBySubject,
  MURMUR_CLASSES,
  type Scored,
} from './recordings';
import {
  balanceClasses,
  estimateByBootstrap,
  estimateGroupedProportion,
  estimateProportion,
  getAuc,
  getCalibrationError,
  getProportion,
  getSpecificityAtSensitivity,
  type Estimate,
  type Prediction,
} from './statistics';

const HEART_RATE_TOLERANCE = 0.05;

export type Metrics = Record<string, Estimate>;

/** An unreadable recording counts as grade 0, so an unreadable murmur is a missed one. */
export function getPredictedGrade({ result }: Scored): number {
  return result?.grade ?? 0;
}

/** Returns the non-null values of getValue, grouped by subject. */
function collectValues<Recording extends Scored, Value>(
  recordings: Recording[],
  getValue: (recording: Recording) => Value | null,
): Value[][] {
  return groupBySubject(recordings)
    .map((subjectRecordings) => subjectRecordings.map(getValue).filter((value) => value !== null))
    .filter((values) => values.length > 0);
}

/** Estimates how often getFlag is true among the recordings for which it is not null. */
export function estimateRate<Recording extends Scored>(
  recordings: Recording[],
  getFlag: (recording: Recording) => boolean | null,
): Estimate {
  return estimateGroupedProportion(collectValues(recordings, getFlag));
}

/** The logit ranks recordings as murmurProbability does, and needs no calibration. */
function getMurmurScore({ result }: Scored): number {
  return result?.logits.atLeastGrade1 ?? -Infinity;
}

function getMurmurPrediction(recording: Scored): Prediction | null {
  const { hasMurmur } = recording;
  return hasMurmur === null ? null : { score: getMurmurScore(recording), isPositive: hasMurmur };
}

export function isConfident({ result }: Scored): boolean {
  return result !== null && result.confidence >= LOW_CONFIDENCE_THRESHOLD;
}

export function isConfidentGrade0(recording: Scored): boolean {
  return isConfident(recording) && getPredictedGrade(recording) === 0;
}

/** Murmurs and normal recordings have equal weight, since the prevalence in a clinic is unknown. */
export function estimateCalibrationError(recordings: Scored[]): Estimate {
  const predictions = collectValues(recordings, (recording) => {
    const { result, hasMurmur } = recording;
    const expectedClass = getExpectedClass(recording);
    if (result === null || expectedClass === null) {
      return null;
    }
    const isPositive = getMurmurClass(result.grade) === expectedClass;
    return { score: result.confidence, isPositive, hasMurmur: hasMurmur === true };
  });
  return estimateByBootstrap(predictions, (sample) =>
    getCalibrationError(balanceClasses(sample, ({ hasMurmur }) => hasMurmur)),
  );
}

function isIntervalCenteredIn(interval: TimeSpan, span: TimeSpan): boolean {
  const centerSec = (interval.startSec + interval.endSec) / 2;
  return centerSec > span.startSec && centerSec < span.endSec;
}

/** With an annotatedSpan, only the beats inside it count, because the rate drifts outside it. */
function isHeartRateCorrect({
  heartRateBpm,
  annotatedSpan,
  hasMurmur,
  result,
}: Scored): boolean | null {
  if (heartRateBpm === null || hasMurmur === null) {
    return null;
  }
  if (result === null) {
    return false;
  }
  const measuredBpm = annotatedSpan
    ? getHeartRateBpm(
        result.intervals.filter((interval) => isIntervalCenteredIn(interval, annotatedSpan)),
      )
    : result.heartRateBpm;
  return Math.abs(measuredBpm / heartRateBpm - 1) <= HEART_RATE_TOLERANCE;
}

export function getRecordingMetrics(recordings: Scored[]): Metrics {
  const murmurPredictions = collectValues(recordings, getMurmurPrediction);
  return {
    AUC: estimateByBootstrap(murmurPredictions, getAuc),
    'ROC specificity at sensitivity 0.88': estimateByBootstrap(murmurPredictions, (predictions) =>
      getSpecificityAtSensitivity(predictions, 0.88),
    ),
    Sensitivity: estimateRate(recordings, (recording) =>
      recording.hasMurmur === true ? getPredictedGrade(recording) > 0 : null,
    ),
    Specificity: estimateRate(recordings, (recording) =>
      recording.hasMurmur === false ? getPredictedGrade(recording) === 0 : null,
    ),
    'Murmurs given a confident grade 0': estimateRate(recordings, (recording) =>
      recording.hasMurmur === true ? isConfidentGrade0(recording) : null,
    ),
    'Normal recordings given a confident grade 0': estimateRate(recordings, (recording) =>
      recording.hasMurmur === false ? isConfidentGrade0(recording) : null,
    ),
    'Heart rate within 5%, annotated stretch': estimateRate(
      recordings.filter(({ annotatedSpan }) => annotatedSpan),
      isHeartRateCorrect,
    ),
    'Heart rate within 5%, whole recording': estimateRate(recordings, (recording) =>
      isHeartRateCorrect({ ...recording, annotatedSpan: undefined }),
    ),
    Unreadable: estimateRate(recordings, ({ hasMurmur, result }) =>
      hasMurmur === null ? null : result === null,
    ),
    'Calibration error of confidence': estimateCalibrationError(recordings),
  };
}

/** Each subject takes the highest grade of its recordings. */
export function getSubjectMetrics(recordings: Scored[]): Metrics {
  const subjects = groupBySubject(recordings).flatMap((subjectRecordings) => {
    const { subjectGrade } = subjectRecordings[0];
    const predicted = getMurmurClass(Math.max(...subjectRecordings.map(getPredictedGrade)));
    const score = Math.max(...subjectRecordings.map(getMurmurScore));
    return subjectGrade === null
      ? []
      : [{ expected: getMurmurClass(subjectGrade), predicted, score }];
  });
  const listRecalls = (murmurClass: string, sample = subjects): boolean[] =>
    sample
      .filter(({ expected }) => expected === murmurClass)
      .map(({ predicted }) => predicted === murmurClass);

  return {
    Sensitivity: estimateProportion(
      subjects
        .filter(({ expected }) => expected !== 'absent')
        .map(({ predicted }) => predicted !== 'absent'),
    ),
    Specificity: estimateProportion(listRecalls('absent')),
    'ROC specificity at sensitivity 0.94': estimateByBootstrap(
      subjects.map(({ score, expected }) => [{ score, isPositive: expected !== 'absent' }]),
      (predictions) => getSpecificityAtSensitivity(predictions, 0.94),
    ),
    'Recall of soft': estimateProportion(listRecalls('soft')),
    'Recall of loud': estimateProportion(listRecalls('loud')),
    'Mean recall of absent, soft and loud': estimateByBootstrap(
      subjects.map((subject) => [subject]),
      (sample) => mean(MURMUR_CLASSES.map((name) => getProportion(listRecalls(name, sample)))),
    ),
    'Loud murmurs missed': estimateProportion(
      subjects
        .filter(({ expected }) => expected === 'loud')
        .map(({ predicted }) => predicted === 'absent'),
    ),
  };
}

/** Returns a Markdown table that leaves out the metrics that the data cannot give. */
export function formatMetrics(title: string, metrics: Metrics): string {
  const rows = Object.entries(metrics)
    .filter(([, { value }]) => !Number.isNaN(value))
    .map(([name, { value, low, high, count }]) => [
      name,
      value.toFixed(3),
      low === high ? 'too few' : `${low.toFixed(3)}–${high.toFixed(3)}`,
      String(count),
    ]);
  const header = [title, 'Value', '95% interval', 'Count'];
  const widths = header.map((_, column) =>
    Math.max(...[header, ...rows].map((row) => row[column].length)),
  );
  return [header, widths.map((width) => '-'.repeat(width)), ...rows]
    .map((row) => `| ${row.map((cell, column) => cell.padEnd(widths[column])).join(' | ')} |\n`)
    .join('');
}
