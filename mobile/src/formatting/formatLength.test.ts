import { formatLength } from './formatLength';

describe('formatLength', () => {
  it.each([
    [15, '15 s'],
    [4.1, '4.1 s'],
    [4.99975, '4.9 s'],
  ])('formats %d as %s', (durationSec, expectedText) => {
    expect(formatLength(durationSec)).toBe(expectedText);
  });
});
