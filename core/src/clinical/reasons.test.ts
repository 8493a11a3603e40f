import { createAnalysisFixture, createAnalysisInputsFixture } from '../testing';
import { describeStageReason } from './reasons';

function describeStage(inputOverrides, analysisOverrides) {
  const inputs = createAnalysisInputsFixture(inputOverrides);
  return describeStageReason(createAnalysisFixture({ inputs, ...analysisOverrides }));
}

describe('describeStageReason', () => {
  it('states that the odds are even at grade 3', () => {
    expect(describeStage({})).toContain('about even');
  });

  it('mentions cardiomyopathy over 20 kg', () => {
    expect(describeStage({ weightKg: 32 })).toContain('cardiomyopathy');
  });

  it('states that an unknown age counts as adult', () => {
    expect(describeStage({ ageYears: null })).toContain('counted as adult');
  });

  it('follows overrideGrade', () => {
    expect(describeStage({}, { overrideGrade: 4 })).toContain('this loud');
  });

  it('attributes an overridden stage to the vet', () => {
    expect(describeStage({}, { overrideStage: 'C' })).toBe('Set by a veterinarian.');
  });
});
