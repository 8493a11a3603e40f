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
    kind: 'circor',
    fold: index % 5,
    hasMurmur,
    grade: hasMurmur ? murmurGrade : 0,
    measurement: { status: 'done', logits: { atLeastGrade1 }, maxPartLogit: 0, loudnessDb },
  };
});

describe('fitCalibration', () => {
  const { murmurThreshold, murmurModel, loudnessModel } = fitCalibration(recordings);

  it('recovers the slope of the model that generated the murmur labels', () => {
    expect(murmurModel.slope).toBeCloseTo(TRUE_MURMUR_MODEL.slope, 0);
  });

  it('gives the same probability when normal recordings are three times as common', () => {
    const normals = recordings.filter(({ hasMurmur }) => !hasMurmur);

    const calibration = fitCalibration([...recordings, ...normals, ...normals]);

    expect(predictProbability(calibration.murmurModel, 0)).toBeCloseTo(
      predictProbability(murmurModel, 0),
    );
  });

  it('sets the murmur threshold above 96% of normal recordings', () => {
    const normals = recordings.filter(({ hasMurmur }) => !hasMurmur);

    const negatives = normals.filter(
      ({ measurement }) => measurement.logits.atLeastGrade1 < murmurThreshold,
    );

    expect(negatives.length / normals.length).toBeCloseTo(0.96);
  });

  it('gives soft and loud equal odds where the true probability is the share of loud murmurs', () => {
    const murmurs = recordings.filter(({ hasMurmur }) => hasMurmur);
    const loudShare = murmurs.filter(({ grade }) => grade === 3).length / murmurs.length;

    const boundaryDb = -loudnessModel.intercept / loudnessModel.slope;

    expect(predictProbability(TRUE_LOUDNESS_MODEL, boundaryDb)).toBeCloseTo(loudShare, 1);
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
