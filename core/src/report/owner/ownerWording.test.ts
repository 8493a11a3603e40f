import { createContentFixture } from '../contentFixture';
import { estimateWidthEm } from '../layout/wrapText';
import { HEART_FAILURE_STEPS, OWNER_ADVICE } from './ownerAdvice';
import { getHeadline, getOwnerAdvice } from './ownerWording';

const PUPPY = { birthDate: '2026-10-01' };
const UNSTAGED = { levineGrade: 2, acvimStage: 'indeterminate' };
const INNOCENT = { ...UNSTAGED, etiology: 'flow_innocent' };

describe('getOwnerAdvice', () => {
  it.each([
    ['no murmur', { analysis: { murmurPresent: false } }, 'does not rule out heart disease'],
    ['stage B1', { analysis: { levineGrade: 2, acvimStage: 'B1' } }, 'usually a normal size'],
    ['stage B2', {}, 'loud enough that the heart may be enlarged'],
    ['a soft murmur adjusted to B2', { analysis: { ...UNSTAGED, overrideStage: 'B2' } }, 'is soft'],
    ['stage C', { analysis: { acvimStage: 'C' } }, 'led to heart failure'],
    ['stage D', { analysis: { acvimStage: 'D' } }, 'no longer controlled'],
    ['a puppy’s flow murmur', { patient: PUPPY, analysis: INNOCENT }, 'common in puppies'],
    ['an adult’s flow murmur', { analysis: INNOCENT }, 'may be a flow murmur'],
    ['a puppy’s mitral murmur', { patient: PUPPY, analysis: UNSTAGED }, 'since birth'],
    ['a shunt', { analysis: { ...UNSTAGED, etiology: 'congenital_shunt' } }, 'since birth'],
    ['an indeterminate stage', { analysis: UNSTAGED }, 'sound alone cannot tell'],
    ['no graded recording', { visit: { analyses: [] } }, 'cannot say whether there is a murmur'],
  ])('fits %s', (_caseName, overrides, expectedText) => {
    expect(getOwnerAdvice(createContentFixture(overrides)).summary).toContain(expectedText);
  });

  it('gives heart failure steps to a dog with heart failure and no murmur', () => {
    const content = createContentFixture({
      analysis: { murmurPresent: false },
      visit: { heartFailure: 'current_or_past' },
    });

    expect(getOwnerAdvice(content).steps).toEqual(HEART_FAILURE_STEPS);
  });

  it('never calls a heart healthy or names a drug', () => {
    expect(JSON.stringify(OWNER_ADVICE)).not.toMatch(/healthy|bendan|semide|pril\b|lactone/i);
  });

  it('has step details that fit the 25 em line reserved for them', () => {
    const steps = Object.values(OWNER_ADVICE).flatMap((advice) => advice.steps);

    expect(steps.filter(({ detail }) => estimateWidthEm(detail) > 25)).toEqual([]);
  });
});

describe('getHeadline', () => {
  it.each([
    [0, 'No murmur heard for {name}'],
    [2, '{name} has a soft murmur'],
    [5, '{name} has a very loud murmur'],
  ])('describes an override to grade %i', (overrideGrade, expectedHeadline) => {
    expect(getHeadline(createContentFixture({ analysis: { overrideGrade } }))).toBe(
      expectedHeadline,
    );
  });
});
