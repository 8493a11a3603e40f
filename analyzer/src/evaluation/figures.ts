import type { TimeSpan } from '@thrum/core/waveform';
import { mean } from 'simple-statistics';
import { getHeartRateBpm } from '../rhythm';
import { getMurmurClass, groupBySubject, MURMUR_CLASSES, type Scored } from './recordings';
import {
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

export type Figures = Record<string, Estimate>;

/** An unreadable recording counts as grade 0, so an unreadable murmur is a missed one. */
export function getCalledGrade({ result }: Scored): number {
  return result?.grade ?? 0;
}

/** Returns the non-null values of getValue, grouped by subject. */
function collectValues<Value>(
  recordings: Scored[],
  getValue: (recording: Scored) => Value | null,
): Value[][] {
  return groupBySubject(recordings)
    .map((subjectRecordings) => subjectRecordings.map(getValue).filter((value) => value !== null))
    .filter((values) => values.length > 0);
}

/** Estimates how often getFlag is true among the recordings for which it is not null. */
export function estimateRate(
  recordings: Scored[],
  getFlag: (recording: Scored) => boolean | null,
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

/** A subject's soft murmur is soft wherever it is heard; a loud one is known only at its site. */
function getConfidencePrediction({
  hasMurmur,
  grade,
  subjectGrade,
  result,
}: Scored): Prediction | null {
  const isSoft = hasMurmur && subjectGrade !== null && getMurmurClass(subjectGrade) === 'soft';
  const expectedGrade = isSoft ? subjectGrade : grade;
  if (result === null || expectedGrade === null) {
    return null;
  }
  const isPositive = getMurmurClass(result.grade) === getMurmurClass(expectedGrade);
  return { score: result.confidence, isPositive };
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

export function getRecordingFigures(recordings: Scored[]): Figures {
  const murmurPredictions = collectValues(recordings, getMurmurPrediction);
  return {
    AUC: estimateByBootstrap(murmurPredictions, getAuc),
    'ROC specificity at sensitivity 0.88': estimateByBootstrap(murmurPredictions, (predictions) =>
      getSpecificityAtSensitivity(predictions, 0.88),
    ),
    Sensitivity: estimateRate(recordings, (recording) =>
      recording.hasMurmur === true ? getCalledGrade(recording) > 0 : null,
    ),
    Specificity: estimateRate(recordings, (recording) =>
      recording.hasMurmur === false ? getCalledGrade(recording) === 0 : null,
    ),
    'Heart rate within 5%, annotated stretch': estimateRate(
      recordings.filter(({ annotatedSpan }) => annotatedSpan),
      isHeartRateCorrect,
    ),
    'Heart rate within 5%, whole recording': estimateRate(recordings, (recording) =>
      isHeartRateCorrect({ ...recording, annotatedSpan: undefined }),
    ),
    'Called unreadable': estimateRate(recordings, ({ hasMurmur, result }) =>
      hasMurmur === null ? null : result === null,
    ),
    'Calibration error of confidence': estimateByBootstrap(
      collectValues(recordings, getConfidencePrediction),
      getCalibrationError,
    ),
  };
}

/** Each subject takes the highest grade of its recordings. */
export function getSubjectFigures(recordings: Scored[]): Figures {
  const subjects = groupBySubject(recordings).flatMap((subjectRecordings) => {
    const { subjectGrade } = subjectRecordings[0];
    const called = getMurmurClass(Math.max(...subjectRecordings.map(getCalledGrade)));
    const score = Math.max(...subjectRecordings.map(getMurmurScore));
    return subjectGrade === null ? [] : [{ expected: getMurmurClass(subjectGrade), called, score }];
  });
  const listRecalls = (murmurClass: string, sample = subjects): boolean[] =>
    sample
      .filter(({ expected }) => expected === murmurClass)
      .map(({ called }) => called === murmurClass);

  return {
    Sensitivity: estimateProportion(
      subjects
        .filter(({ expected }) => expected !== 'absent')
        .map(({ called }) => called !== 'absent'),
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
        .map(({ called }) => called === 'absent'),
    ),
  };
}

/** Returns a Markdown table that leaves out the figures that the data cannot give. */
export function formatFigures(title: string, figures: Figures): string {
  const rows = Object.entries(figures)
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
