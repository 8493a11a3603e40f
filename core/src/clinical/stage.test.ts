import { createAnalysisInputsFixture } from '../testing';
import { estimateStage } from './stage';

describe('estimateStage', () => {
  it.each([
    [0, { heartFailure: 'refractory' }, 'indeterminate'],
    [4, { ageYears: 1.9 }, 'indeterminate'],
    [1, { heartFailure: 'refractory' }, 'D'],
    [4, { heartFailure: 'current_or_past' }, 'C'],
    [6, {}, 'B2'],
    [3, { weightKg: 35 }, 'B2'],
    [2, { weightKg: 20.1 }, 'indeterminate'],
    [2, { weightKg: 20 }, 'B1'],
    [1, { ageYears: null, weightKg: null }, 'B1'],
  ])('maps a grade %d mitral murmur with %o to %s', (grade, overrides, expectedStage) => {
    const inputs = createAnalysisInputsFixture(overrides);

    expect(estimateStage(grade, 'mitral_regurgitation', inputs).acvimStage).toBe(expectedStage);
  });

  it('does not stage another etiology', () => {
    const { acvimStage } = estimateStage(
      4,
      'tricuspid_regurgitation',
      createAnalysisInputsFixture(),
    );

    expect(acvimStage).toBe('indeterminate');
  });
});
