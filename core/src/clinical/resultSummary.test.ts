import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
} from '../testing';
import { getAnalysisInputs } from './analysisInputs';
import { getResultWarning, summarizeResult } from './resultSummary';
import { getVisitResult } from './visitResult';

const inputs = getAnalysisInputs(
  createPatientFixture(),
  createVisitFixture(),
  createRecordingFixture(),
);

describe('getResultWarning', () => {
  it.each([
    [null, {}],
    ['Out of date', { recording: { precordialThrill: 'palpable' } }],
    ['Out of date', { patient: { birthDate: '2026-03-14' } }],
    ['Mitral site not assessed', { recording: { site: 'aortic' }, analysis: { inputs: null } }],
    ['Low confidence', { analysis: { confidence: 0.59 } }],
    [null, { analysis: { confidence: 0.59, overrideGrade: 4 } }],
  ])('returns %s for %j', (expectedWarning, { patient, recording, analysis }) => {
    const visit = createVisitFixture({
      recordings: [createRecordingFixture(recording)],
      analyses: [createAnalysisFixture({ inputs, ...analysis })],
    });

    const summary = summarizeResult(visit, getVisitResult(visit));

    expect(getResultWarning(createPatientFixture(patient), summary)).toBe(expectedWarning);
  });
});
