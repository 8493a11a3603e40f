import { createAnalysisFixture, createUngradedAnalysisFixture } from '../testing';
import { getDisplayedResult } from './displayedResult';

describe('getDisplayedResult', () => {
  it('forces grade 0 and an indeterminate stage when murmurPresent is false', () => {
    const analysis = createAnalysisFixture({
      murmurPresent: false,
      levineGrade: 3,
      acvimStage: 'B2',
    });

    expect(getDisplayedResult(analysis)).toMatchObject({ grade: 0, stage: 'indeterminate' });
  });

  it('derives the murmur flag from overrideGrade', () => {
    const analysis = createAnalysisFixture({ murmurPresent: false, overrideGrade: 2 });

    expect(getDisplayedResult(analysis)).toMatchObject({ grade: 2, murmurPresent: true });
  });

  it('shows no murmur and no stage when overrideGrade is 0', () => {
    const analysis = createAnalysisFixture({ overrideGrade: 0, overrideStage: 'B2' });

    expect(getDisplayedResult(analysis)).toMatchObject({
      grade: 0,
      murmurPresent: false,
      stage: 'indeterminate',
    });
  });

  it('marks only the overridden values as adjusted', () => {
    const analysis = createAnalysisFixture({ overrideStage: 'C' });

    expect(getDisplayedResult(analysis)).toMatchObject({
      stage: 'C',
      isStageAdjusted: true,
      isGradeAdjusted: false,
      isEtiologyAdjusted: false,
    });
  });

  it.each(['pending', 'failed', 'unreadable'])('returns null for a %s analysis', (status) => {
    expect(getDisplayedResult(createUngradedAnalysisFixture({ status }))).toBeNull();
  });

  it('grades an unreadable analysis from overrideGrade', () => {
    const analysis = createUngradedAnalysisFixture({ overrideGrade: 2 });

    expect(getDisplayedResult(analysis)).toMatchObject({ grade: 2, modelGrade: null });
  });

  it.each([
    [0.59, true],
    [0.6, false],
  ])('sets isLowConfidence at confidence %d to %s', (confidence, expected) => {
    expect(getDisplayedResult(createAnalysisFixture({ confidence })).isLowConfidence).toBe(
      expected,
    );
  });
});
