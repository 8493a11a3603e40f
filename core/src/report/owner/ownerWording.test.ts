import { createRecordingFixture } from '../../testing';
import { createContentFixture } from '../../testing/contentFixture';
import { estimateWidthEm } from '../layout/wrapText';
import { OWNER_ADVICE } from './ownerAdvice';
import { getHeadline, getOwnerAdvice } from './ownerWording';

const PUPPY = { birthDate: '2026-10-01' };
const UNSTAGED = { levineGrade: 2, acvimStage: 'indeterminate' };
const INNOCENT = { ...UNSTAGED, etiology: 'flow_innocent' };
const NO_MURMUR = { murmurPresent: false };
const STAGE_B1 = { levineGrade: 2, acvimStage: 'B1' };
const SHUNT = { ...UNSTAGED, etiology: 'congenital_shunt' };
const LOUD_TRICUSPID = { ...UNSTAGED, levineGrade: 4, etiology: 'tricuspid_regurgitation' };
const UNGRADED_THRILL = { analysis: NO_MURMUR, secondRecording: { precordialThrill: 'palpable' } };
const AORTIC_ONLY = {
  analysis: NO_MURMUR,
  visit: { recordings: [createRecordingFixture({ site: 'aortic' })] },
};

describe('getOwnerAdvice', () => {
  it.each([
    ['no murmur', { analysis: NO_MURMUR }, 'does not rule out heart disease'],
    ['stage B1', { analysis: STAGE_B1 }, 'usually a normal size'],
    ['stage B2', {}, 'loud enough that the heart may be enlarged'],
    ['a soft murmur adjusted to B2', { analysis: { ...UNSTAGED, overrideStage: 'B2' } }, 'is soft'],
    ['stage C', { analysis: { acvimStage: 'C' } }, 'led to heart failure'],
    ['stage D', { analysis: { acvimStage: 'D' } }, 'no longer controlled'],
    ['a puppy’s flow murmur', { patient: PUPPY, analysis: INNOCENT }, 'common in puppies'],
    ['an adult’s flow murmur', { analysis: INNOCENT }, 'may be a flow murmur'],
    ['a puppy’s mitral murmur', { patient: PUPPY, analysis: UNSTAGED }, 'since birth'],
    ['a shunt', { analysis: SHUNT }, 'since birth'],
    ['an indeterminate stage', { analysis: UNSTAGED }, 'sound alone cannot tell'],
    ['no graded recording', { visit: { analyses: [] } }, 'cannot say whether there is a murmur'],
    ['no murmur with no mitral grade', AORTIC_ONLY, 'cannot rule out a murmur'],
    ['a thrill at an ungraded site', UNGRADED_THRILL, 'usually means a loud murmur'],
    [
      'a flow murmur at 10 months',
      { patient: { birthDate: '2026-03-01' }, analysis: INNOCENT },
      'Only a scan can confirm',
    ],
    [
      'stage B1 with a louder murmur elsewhere',
      { analysis: STAGE_B1, secondRecording: { analysis: LOUD_TRICUSPID } },
      'sound alone cannot tell',
    ],
    [
      'stage C with no valve leak',
      { analysis: { etiology: 'other', overrideStage: 'C' } },
      'has, or has had, heart failure',
    ],
  ])('returns the summary for %s', (_caseName, overrides, expectedText) => {
    expect(getOwnerAdvice(createContentFixture(overrides)).summary).toContain(expectedText);
  });

  describe.each([
    ['current_or_past', 'has, or has had, heart failure'],
    ['refractory', 'no longer controlled'],
  ])('with heartFailure %s', (heartFailure, expectedText) => {
    it.each([
      ['no murmur', NO_MURMUR],
      ['an indeterminate stage', UNSTAGED],
      ['a flow murmur', INNOCENT],
      ['a shunt', SHUNT],
      ['no grade', { status: 'failed' }],
    ])('mentions it and its treatment for %s', (_caseName, analysis) => {
      const advice = getOwnerAdvice(createContentFixture({ analysis, visit: { heartFailure } }));

      expect(advice.summary).toContain(expectedText);
      expect(advice.steps.map(({ title }) => title)).toContain('Give any medicine as prescribed');
    });

    it('still advises a scan for a shunt', () => {
      const content = createContentFixture({ analysis: SHUNT, visit: { heartFailure } });

      expect(getOwnerAdvice(content).steps[0].title).toBe('Book a heart scan soon');
    });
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

  it.each([
    ['no mitral grade', AORTIC_ONLY],
    ['a thrill at an ungraded site', UNGRADED_THRILL],
  ])('does not announce the absence of a murmur with %s', (_caseName, overrides) => {
    expect(getHeadline(createContentFixture(overrides))).toBe('{name}’s result is incomplete');
  });
});
