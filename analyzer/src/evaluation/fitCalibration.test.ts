import { createSeededRandom } from '@thrum/core/testing';
import { predictProbability } from '../calibration';
import { fitCalibration, fitFoldCalibrations } from './fitCalibration';

const TRUE_MURMUR_MODEL = { slope: 2, intercept: -1 };
const TRUE_LOUDNESS_MODEL = { slope: 0.5, intercept: -7 };

const getRandom = createSeededRandom(1);
const recordings = Array.from({ length: 4000 }, (_, index) => {
  const atLeastGrade1 = 6 * getRandom() - 3;
  const loudnessDb = 20 * getRandom();
  const hasMurmur = getRandom() < predictProbability(TRUE_MURMUR_MODEL, atLeastGrade1);
  const isLoud = getRandom() < predictProbability(TRUE_LOUDNESS_MODEL, loudnessDb);
  const murmurGrade = isLoud ? 3 : 2;
  return {
    subjectId: String(index),
    fold: index % 5,
    hasMurmur,
    grade: hasMurmur ? murmurGrade : 0,
    measurement: { status: 'done', logits: { atLeastGrade1 }, loudnessDb },
  };
});

describe('fitCalibration', () => {
  const { murmurThreshold, murmurModel, loudThresholdDb, loudnessModel } =
    fitCalibration(recordings);

  it('recovers the model that generated the murmur labels', () => {
    expect(predictProbability(murmurModel, 1)).toBeCloseTo(
      predictProbability(TRUE_MURMUR_MODEL, 1),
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

  it('recovers the model that generated the loudness labels', () => {
    expect(predictProbability(loudnessModel, 16)).toBeCloseTo(
      predictProbability(TRUE_LOUDNESS_MODEL, 16),
      1,
    );
  });

  it('sets the loud threshold where the probability equals the share of loud murmurs', () => {
    const murmurs = recordings.filter(({ hasMurmur }) => hasMurmur);

    const loudShare = murmurs.filter(({ grade }) => grade === 3).length / murmurs.length;

    expect(predictProbability(TRUE_LOUDNESS_MODEL, loudThresholdDb)).toBeCloseTo(loudShare, 1);
  });

  it('fits loudness to the highest loudness of each subject', () => {
    const quieterSites = recordings.map((recording) => ({
      ...recording,
      hasMurmur: null,
      grade: null,
      measurement: { ...recording.measurement, loudnessDb: 0 },
    }));

    expect(fitCalibration([...quieterSites, ...recordings]).loudnessModel).toEqual(loudnessModel);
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
