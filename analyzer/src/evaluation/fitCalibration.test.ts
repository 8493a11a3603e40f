import { createSeededRandom } from '@thrum/core/testing';
import { predictProbability } from '../calibration';
import { getLoudnessFeatures, getMurmurFeatures } from '../grading';
import { fitCalibration, fitFoldCalibrations } from './fitCalibration';

const TRUE_MURMUR_MODEL = { weights: [2], intercept: -1 };
const TRUE_LOUDNESS_MODEL = { weights: [0.5, 0.3, 0.2], intercept: 0 };

const getRandom = createSeededRandom(1);
const recordings = Array.from({ length: 4000 }, (_, index) => {
  const measurement = {
    status: 'done',
    logits: { atLeastGrade1: 6 * getRandom() - 3, atLeastGrade3: 10 * getRandom() - 5 },
    murmurLevelDb: -15 * getRandom(),
    systolicContrastDb: 15 * getRandom(),
  };
  const hasMurmur =
    getRandom() < predictProbability(TRUE_MURMUR_MODEL, getMurmurFeatures(measurement));
  const isLoud =
    getRandom() < predictProbability(TRUE_LOUDNESS_MODEL, getLoudnessFeatures(measurement));
  const murmurGrade = isLoud ? 3 : 2;
  return { fold: index % 5, hasMurmur, grade: hasMurmur ? murmurGrade : 0, measurement };
});

describe('fitCalibration', () => {
  const { murmurThreshold, murmurModel, loudnessModel } = fitCalibration(recordings);

  it('recovers the model that generated the murmur labels', () => {
    expect(predictProbability(murmurModel, [1])).toBeCloseTo(
      predictProbability(TRUE_MURMUR_MODEL, [1]),
      1,
    );
  });

  it('sets the murmur threshold above 96.5% of normal recordings', () => {
    const normals = recordings.filter(({ hasMurmur }) => !hasMurmur);

    const negatives = normals.filter(
      ({ measurement }) => measurement.logits.atLeastGrade1 < murmurThreshold,
    );

    expect(negatives.length / normals.length).toBeCloseTo(0.965);
  });

  it('recovers the weight of each loudness feature', () => {
    expect(loudnessModel.weights).toEqual(
      TRUE_LOUDNESS_MODEL.weights.map((weight) => expect.closeTo(weight, 1)),
    );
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
