import { formatCount, getInitials, joinDetails } from './text';

describe('formatCount', () => {
  it.each([
    [1, '1 dog'],
    [5000, '5,000 dogs'],
  ])('formats %d as %s', (count, expectedText) => {
    expect(formatCount(count, 'dog')).toBe(expectedText);
  });
});

describe('joinDetails', () => {
  it('omits empty details', () => {
    expect(joinDetails(['Rex', '', null, false, 'Mitral'])).toBe('Rex · Mitral');
  });
});

describe('getInitials', () => {
  it.each([
    ['Dr Anna Lee', 2, 'AL'],
    ['Drew de la Cruz', 2, 'DC'],
    ['sam', 2, 'S'],
    ['Mr Darcy', 1, 'M'],
    ['🐶 Rex', 1, '🐶'],
  ])('abbreviates %s with initialCount %d to %s', (name, initialCount, expectedInitials) => {
    expect(getInitials(name, initialCount)).toBe(expectedInitials);
  });
});
