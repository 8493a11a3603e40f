import { acvimStageSchema, etiologySchema } from '../records';
import {
  createAnalysisFixture,
  createAnalysisInputsFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '../testing';
import { getDisplayedResult } from './displayedResult';
import { prefillFindings } from './findings';
import { applyOverride, confirmRetake, removeOverride } from './override';
import { getSiteResult } from './siteResult';

const inputs = createAnalysisInputsFixture();
const signature = { overriddenBy: 'vet-1', overriddenAt: '2027-01-08T10:00:00.000Z' };
const modelFindings = { grade: 3, stage: 'B2', etiology: 'mitral_regurgitation' };

function overrideAnalysis(analysis, findings) {
  const visit = createVisitFixture({ analyses: [analysis] });
  return applyOverride(visit, analysis, { findings, ...signature }).analyses[0];
}

describe('prefillFindings', () => {
  it.each([
    [0, 'indeterminate', 'unknown'],
    [2, 'B1', 'mitral_regurgitation'],
    [5, 'B2', 'mitral_regurgitation'],
  ])('gives grade %i the stage %s and the etiology %s', (grade, stage, etiology) => {
    expect(prefillFindings(createAnalysisFixture(), grade, inputs)).toEqual({
      grade,
      stage,
      etiology,
    });
  });

  it('restores the findings of the model with its grade', () => {
    const analysis = createAnalysisFixture({
      acvimStage: 'C',
      overrideGrade: 1,
      overrideStage: 'B1',
    });

    expect(prefillFindings(analysis, 3, inputs).stage).toBe('C');
  });
});

describe('applyOverride', () => {
  it('stores only the values that differ from the model', () => {
    expect(overrideAnalysis(createAnalysisFixture(), { ...modelFindings, grade: 4 })).toMatchObject(
      { overrideGrade: 4, overrideStage: null, overrideEtiology: null, ...signature },
    );
  });

  it('stores no stage or etiology with grade 0', () => {
    const findings = { grade: 0, stage: 'indeterminate', etiology: 'unknown' };

    expect(overrideAnalysis(createAnalysisFixture(), findings)).toMatchObject({
      overrideGrade: 0,
      overrideStage: null,
      overrideEtiology: null,
    });
  });

  it('removes the override when every value equals the model', () => {
    const analysis = createAnalysisFixture({ overrideGrade: 4, ...signature });

    expect(overrideAnalysis(analysis, modelFindings)).toEqual(createAnalysisFixture());
  });

  it.each([
    ['a murmur', createAnalysisFixture()],
    ['no murmur', createAnalysisFixture({ murmurPresent: false })],
    ['an unreadable recording', createUngradedAnalysisFixture()],
  ])('displays exactly the chosen findings over %s', (_name, analysis) => {
    const allFindings = [1, 3, 6].flatMap((grade) =>
      acvimStageSchema.options.flatMap((stage) =>
        etiologySchema.options.map((etiology) => ({ grade, stage, etiology })),
      ),
    );

    const results = allFindings.map((findings) =>
      getDisplayedResult(overrideAnalysis(analysis, findings)),
    );

    expect(results).toMatchObject(allFindings);
  });
});

describe('a retake after an override', () => {
  const retake = createAnalysisFixture({ id: 'retake', createdAt: '2027-01-08T11:00:00.000Z' });
  const visit = createVisitFixture({
    analyses: [createAnalysisFixture({ overrideGrade: 5, ...signature }), retake],
  });

  it('becomes the site result once confirmed', () => {
    expect(getSiteResult(confirmRetake(visit, 'retake', 'vet-1'), 'mitral').analysis.id).toBe(
      'retake',
    );
  });

  it('stays the site result after its own override is removed', () => {
    const overridden = applyOverride(visit, retake, {
      findings: { ...modelFindings, grade: 4 },
      ...signature,
    });

    expect(getSiteResult(removeOverride(overridden, 'retake'), 'mitral').result.grade).toBe(3);
  });
});
