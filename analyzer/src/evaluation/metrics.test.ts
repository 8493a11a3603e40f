import { estimateCalibrationError, getRecordingMetrics, getSubjectMetrics } from './metrics';

/** predictedGrade is null for an unreadable recording. */
function createScoredRecording(subjectId, grade, predictedGrade) {
  const result = {
    grade: predictedGrade,
    logits: { atLeastGrade1: 0 },
    confidence: 0.9,
    heartRateBpm: 104,
  };
  return {
    subjectId,
    grade,
    subjectGrade: grade,
    hasMurmur: grade > 0,
    heartRateBpm: 100,
    result: predictedGrade === null ? null : result,
  };
}

describe('getRecordingMetrics', () => {
  const recordings = [createScoredRecording('a', 3, 3), createScoredRecording('b', 3, null)];

  it('counts an unreadable murmur as missed', () => {
    expect(getRecordingMetrics(recordings).Sensitivity.value).toBe(0.5);
  });

  it('counts an unreadable recording as a wrong heart rate', () => {
    expect(getRecordingMetrics(recordings)['Heart rate within 5%, whole recording'].value).toBe(
      0.5,
    );
  });

  it('leaves out a recording with no murmur label', () => {
    const unlabelled = { ...createScoredRecording('c', null, null), hasMurmur: null };

    expect(getRecordingMetrics([...recordings, unlabelled]).Unreadable.count).toBe(2);
  });
});

describe('estimateCalibrationError', () => {
  it('gives one missed murmur the weight of many right normal recordings', () => {
    const normals = ['a', 'b', 'c', 'd'].map((subjectId) => createScoredRecording(subjectId, 0, 0));

    const { value } = estimateCalibrationError([...normals, createScoredRecording('e', 2, 0)]);

    expect(value).toBeCloseTo(0.9 - 0.5);
  });
});

describe('getSubjectMetrics', () => {
  it('takes the highest grade among the recordings of a subject', () => {
    const recordings = [createScoredRecording('a', 0, 0), createScoredRecording('a', 0, 1)];

    expect(getSubjectMetrics(recordings).Specificity).toMatchObject({ value: 0, count: 1 });
  });

  it('ranks each subject by its highest logit', () => {
    const recordings = [
      ['a', 0, 1],
      ['b', 0, 3],
      ['c', 2, 0],
      ['c', 2, 2],
    ].map(([subjectId, grade, atLeastGrade1]) => ({
      ...createScoredRecording(subjectId, grade, grade),
      result: { grade, logits: { atLeastGrade1 } },
    }));

    expect(getSubjectMetrics(recordings)['ROC specificity at sensitivity 0.94'].value).toBe(0.5);
  });

  it('weights absent, soft and loud equally in the mean recall', () => {
    const metrics = getSubjectMetrics([
      createScoredRecording('a', 0, 0),
      createScoredRecording('b', 0, 0),
      createScoredRecording('c', 1, 2),
      createScoredRecording('d', 4, 2),
    ]);

    expect(metrics['Mean recall of absent, soft and loud'].value).toBeCloseTo(2 / 3);
  });
});
