import { quantile } from 'simple-statistics';
import type { Calibration, LogisticModel } from '../calibration';
import { getMaxMurmurLogit } from '../confidence';
import { FOLDS } from '../model';
import { fitLogisticModel } from './logisticRegression';
import { groupBySubject, selectKinds, type FoldRecording, type Measured } from './recordings';
import { balanceClasses, type Prediction } from './statistics';

/** The mixture of devices, noise and canine timing that the probability of a murmur is fitted to. */
export const CALIBRATION_KINDS = ['circor', 'cinc', 'canine', 'panting', 'high-pass'];
/** The shares of normal CirCor recordings that lie under each threshold. */
const TARGET_SPECIFICITY = 0.96;
const MAX_NORMAL_QUANTILE = 0.87;
const MIN_CERTAIN_MURMUR_QUANTILE = 0.975;

type MeasuredFold = Measured<FoldRecording>;

function listMurmurExamples(recordings: MeasuredFold[]): Prediction[] {
  return recordings.flatMap(({ measurement, hasMurmur }) =>
    measurement.status === 'done' && hasMurmur !== null
      ? [{ score: measurement.logits.atLeastGrade1, isPositive: hasMurmur }]
      : [],
  );
}

/** A visit takes its highest grade, so each graded subject gives its highest detected loudness. */
function listLoudnessExamples(recordings: MeasuredFold[], murmurThreshold: number): Prediction[] {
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

function fitBalancedModel(examples: Prediction[]): LogisticModel {
  return fitLogisticModel(balanceClasses(examples, ({ isPositive }) => isPositive));
}

/** The measurements must come from networks that were not trained on these recordings. */
export function fitCalibration(recordings: MeasuredFold[]): Calibration {
  const circorRecordings = selectKinds(recordings, 'circor');
  const normalScores = listMurmurExamples(circorRecordings)
    .filter(({ isPositive }) => !isPositive)
    .map(({ score }) => score);
  const normalMaxLogits = circorRecordings.flatMap(({ measurement, hasMurmur }) =>
    measurement.status === 'done' && hasMurmur === false ? [getMaxMurmurLogit(measurement)] : [],
  );
  const murmurThreshold = quantile(normalScores, TARGET_SPECIFICITY);
  return {
    murmurThreshold,
    maxNormalLogit: quantile(normalMaxLogits, MAX_NORMAL_QUANTILE),
    minCertainMurmurLogit: quantile(normalScores, MIN_CERTAIN_MURMUR_QUANTILE),
    murmurModel: fitBalancedModel(
      listMurmurExamples(selectKinds(recordings, ...CALIBRATION_KINDS)),
    ),
    loudnessModel: fitBalancedModel(listLoudnessExamples(circorRecordings, murmurThreshold)),
  };
}

/** Element k is fitted without the recordings of fold k. */
export function fitFoldCalibrations(recordings: MeasuredFold[]): Calibration[] {
  return FOLDS.map((scoredFold) =>
    fitCalibration(recordings.filter(({ fold }) => fold !== scoredFold)),
  );
}
