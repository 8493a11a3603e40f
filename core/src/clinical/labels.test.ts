import { formatConfidence, getMemberName } from './labels';

describe('formatConfidence', () => {
  it.each([
    [0.58, '58%'],
    [0.599, '59%'],
    [0.82, '82%'],
    [1, '99%'],
  ])('formats %d as %s', (confidence, expectedText) => {
    expect(formatConfidence(confidence)).toBe(expectedText);
  });
});

describe('getMemberName', () => {
  it('returns "a former member" for an unknown user id', () => {
    expect(getMemberName([], 'user-1')).toBe('a former member');
  });
});
