import { formatCount, formatLength, getInitials } from './text';

describe('formatCount', () => {
  it.each([
    [1, '1 dog'],
    [5000, '5,000 dogs'],
  ])('formats %d as %s', (count, expectedText) => {
    expect(formatCount(count, 'dog')).toBe(expectedText);
  });
});

describe('getInitials', () => {
  it.each([
    ['Dr Anna Lee', 'AL'],
    ['Drew de la Cruz', 'DC'],
    ['sam', 'S'],
    ['🐶 Rex', '🐶R'],
  ])('abbreviates %s to %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('formatLength', () => {
  it.each([
    [15, '15 s'],
    [4.1, '4.1 s'],
    [4.99975, '4.9 s'],
  ])('formats %d as %s', (durationSec, expectedText) => {
    expect(formatLength(durationSec)).toBe(expectedText);
  });
});
