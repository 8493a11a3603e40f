import { createSeededRandom } from '@thrum/core/testing';
import { toProbability } from '../calibration';
import { fitCalibration, fitFoldCalibrations } from './fitCalibration';

const TRUE_SCALING = { slope: 2, intercept: -1 };

const getRandom = createSeededRandom(1);
const recordings = Array.from({ length: 4000 }, (_, index) => {
  const logit = 6 * getRandom() - 3;
  const hasMurmur = getRandom() < toProbability(logit, TRUE_SCALING);
  const grade = hasMurmur ? 1 + Math.floor(3 * getRandom()) : 0;
  const loudness = grade + 2 * getRandom() - 1;
  const logits = { atLeastGrade1: logit, atLeastGrade3: loudness };
  return { fold: index % 5, hasMurmur, grade, measurement: { status: 'done', logits } };
});

describe('fitCalibration', () => {
  const { murmurScaling, thresholds } = fitCalibration(recordings);

  it('recovers the scaling that generated the labels', () => {
    expect(toProbability(1, murmurScaling)).toBeCloseTo(toProbability(1, TRUE_SCALING), 1);
  });

  it('sets the murmur threshold above 96.5% of normal recordings', () => {
    const normals = recordings.filter(({ hasMurmur }) => !hasMurmur);

    const negatives = normals.filter(
      ({ measurement }) => measurement.logits.atLeastGrade1 < thresholds.atLeastGrade1,
    );

    expect(negatives.length / normals.length).toBeCloseTo(0.965);
  });

  it('sets the grade 3 threshold midway between grades 2 and 3', () => {
    expect(thresholds.atLeastGrade3).toBeCloseTo(2.5, 1);
  });
});

describe('fitFoldCalibrations', () => {
  it('ignores the labels of the fold that a calibration will score', () => {
    const relabelledRecordings = recordings.map((recording) =>
      recording.fold === 2 ? { ...recording, hasMurmur: false, grade: 0 } : recording,
    );

    expect(fitFoldCalibrations(relabelledRecordings)[2]).toEqual(
      fitFoldCalibrations(recordings)[2],
    );
  });
});
