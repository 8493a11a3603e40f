import {
  createAnalysisFixture,
  createAnalysisInputsFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '../testing';
import { addPendingAnalysis } from './analysisEdits';

const inputs = createAnalysisInputsFixture();
const newAnalysis = {
  id: 'new',
  recordingId: 'recording-1',
  createdAt: '2027-01-08T10:00:00.000Z',
  inputs,
};

function listAnalysisIdsAfterAdding(analyses) {
  return addPendingAnalysis(createVisitFixture({ analyses }), newAnalysis).analyses.map(
    ({ id }) => id,
  );
}

describe('addPendingAnalysis', () => {
  it('stores the inputs with a pending analysis', () => {
    const visit = addPendingAnalysis(createVisitFixture({ analyses: [] }), newAnalysis);

    expect(visit.analyses).toMatchObject([{ status: 'pending', inputs, levineGrade: null }]);
  });

  it('adds nothing while an analysis is pending', () => {
    expect(
      listAnalysisIdsAfterAdding([createUngradedAnalysisFixture({ status: 'pending' })]),
    ).toEqual(['analysis-1']);
  });

  it('replaces a failed analysis', () => {
    expect(
      listAnalysisIdsAfterAdding([createUngradedAnalysisFixture({ status: 'failed' })]),
    ).toEqual(['new']);
  });

  it('keeps the failed analysis of another recording', () => {
    const failed = createUngradedAnalysisFixture({ status: 'failed', recordingId: 'recording-2' });

    expect(listAnalysisIdsAfterAdding([failed])).toEqual(['analysis-1', 'new']);
  });

  it('adds nothing when the same inputs have a result', () => {
    expect(listAnalysisIdsAfterAdding([createAnalysisFixture({ inputs })])).toEqual(['analysis-1']);
  });

  it('keeps an out-of-date result beside the pending analysis', () => {
    const outOfDate = createAnalysisFixture({ inputs: { ...inputs, weightKg: 30 } });

    expect(listAnalysisIdsAfterAdding([outOfDate])).toEqual(['analysis-1', 'new']);
  });
});
