import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '../testing';
import { getAnalysisInputs } from './analysisInputs';
import { getRecordingState, listOutOfDateSites, listRecordingStates } from './recordingState';

const LATER = '2027-01-08T11:00:00.000Z';
const patient = createPatientFixture();
const recording = createRecordingFixture();
const inputs = getAnalysisInputs(patient, createVisitFixture(), recording);

function createRetakeVisit(firstAnalysis, retakeAnalysis = createAnalysisFixture()) {
  return createVisitFixture({
    recordings: [recording, createRecordingFixture({ id: 'retake', createdAt: LATER })],
    analyses: [firstAnalysis, { ...retakeAnalysis, id: 'analysis-2', recordingId: 'retake' }],
  });
}

describe('getRecordingState', () => {
  it.each([
    [4.9, 'too_short'],
    [5, 'not_analyzed'],
  ])('gives %d s without an analysis the status %s', (durationSec, expectedStatus) => {
    const state = getRecordingState(patient, createVisitFixture({ analyses: [] }), {
      ...recording,
      durationSec,
    });

    expect(state.status).toBe(expectedStatus);
  });

  it('counts a grade of 0 by ear as graded', () => {
    const visit = createVisitFixture({
      analyses: [createUngradedAnalysisFixture({ overrideGrade: 0 })],
    });

    expect(getRecordingState(patient, visit, recording).status).toBe('graded');
  });

  it('prefers a current result from another phone to a later failure', () => {
    const failed = createUngradedAnalysisFixture({
      id: 'failed',
      status: 'failed',
      createdAt: LATER,
    });
    const visit = createVisitFixture({ analyses: [createAnalysisFixture({ inputs }), failed] });

    expect(getRecordingState(patient, visit, recording).status).toBe('graded');
  });
});

describe('listRecordingStates', () => {
  it('marks the recording that a graded retake supersedes', () => {
    expect(listRecordingStates(patient, createRetakeVisit(createAnalysisFixture()))).toMatchObject([
      { recording: { id: 'retake' }, isSuperseded: false },
      { recording: { id: 'recording-1' }, isSuperseded: true },
    ]);
  });

  it('supersedes nothing with an unreadable retake', () => {
    const visit = createRetakeVisit(createAnalysisFixture(), createUngradedAnalysisFixture());

    expect(listRecordingStates(patient, visit)).toMatchObject([
      { isSuperseded: false },
      { isSuperseded: false },
    ]);
  });

  it('keeps an overridden recording in use beside its unconfirmed retake', () => {
    const visit = createRetakeVisit(createAnalysisFixture({ overrideGrade: 4 }));

    expect(listRecordingStates(patient, visit)).toMatchObject([
      { isUnconfirmedRetake: true },
      { isSuperseded: false },
    ]);
  });
});

describe('listOutOfDateSites', () => {
  const outOfDate = createAnalysisFixture({ inputs: { ...inputs, weightKg: 30 } });

  it('lists a site whose result has other inputs', () => {
    expect(
      listOutOfDateSites(patient, createVisitFixture({ analyses: [outOfDate] })),
    ).toMatchObject([{ site: 'mitral' }]);
  });

  it('ignores a superseded result', () => {
    expect(listOutOfDateSites(patient, createRetakeVisit(outOfDate))).toEqual([]);
  });
});
