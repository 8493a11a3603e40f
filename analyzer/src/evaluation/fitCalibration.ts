import { quantile } from 'simple-statistics';
import type { Calibration, LogisticModel } from '../calibration';
import { FOLDS } from '../model';
import { fitLogisticModel } from './logisticRegression';
import { groupBySubject, type FoldRecording, type Labels, type Measured } from './recordings';
import type { Prediction } from './statistics';

/** Four sites at this specificity leave about nine in ten healthy patients with no false murmur. */
const TARGET_SPECIFICITY = 0.965;

function listMurmurExamples(recordings: Measured<Labels>[]): Prediction[] {
  return recordings.flatMap(({ measurement, hasMurmur }) =>
    measurement.status === 'done' && hasMurmur !== null
      ? [{ score: measurement.logits.atLeastGrade1, isPositive: hasMurmur }]
      : [],
  );
}

/** A visit takes its highest grade, so each graded subject gives its highest detected loudness. */
function listLoudnessExamples(
  recordings: Measured<Labels>[],
  murmurThreshold: number,
): Prediction[] {
  return groupBySubject(recordings).flatMap((subjectRecordings) => {
    const highestGrade = Math.max(...subjectRecordings.map(({ grade }) => grade ?? 0));
    const loudnessValuesDb = subjectRecordings.flatMap(({ measurement }) =>
      measurement.status === 'done' && measurement.logits.atLeastGrade1 >= murmurThreshold
        ? [measurement.loudnessDb]
        : [],
    );
    return highestGrade > 0 && loudnessValuesDb.length > 0
      ? [{ score: Math.max(...loudnessValuesDb), isPositive: highestGrade >= 3 }]
      : [];
  });
}

function listScores(examples: Prediction[], isPositive: boolean): number[] {
  return examples.filter((example) => example.isPositive === isPositive).map(({ score }) => score);
}

/** Returns the score that is equally likely in both classes, which maximizes their mean recall. */
function findBalancedThreshold(
  examples: Prediction[],
  { slope, intercept }: LogisticModel,
): number {
  const priorOdds = listScores(examples, true).length / listScores(examples, false).length;
  return (Math.log(priorOdds) - intercept) / slope;
}

/** The measurements must come from networks that were not trained on these recordings. */
export function fitCalibration(recordings: Measured<Labels>[]): Calibration {
  const murmurExamples = listMurmurExamples(recordings);
  const murmurThreshold = quantile(listScores(murmurExamples, false), TARGET_SPECIFICITY);
  const loudnessExamples = listLoudnessExamples(recordings, murmurThreshold);
  const loudnessModel = fitLogisticModel(loudnessExamples);
  return {
    murmurThreshold,
    murmurModel: fitLogisticModel(murmurExamples),
    loudThresholdDb: findBalancedThreshold(loudnessExamples, loudnessModel),
    loudnessModel,
  };
}

/** Element k is fitted without the recordings of fold k. */
export function fitFoldCalibrations(recordings: Measured<FoldRecording>[]): Calibration[] {
  return FOLDS.map((scoredFold) =>
    fitCalibration(recordings.filter(({ fold }) => fold !== scoredFold)),
  );
}
