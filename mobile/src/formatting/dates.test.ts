import { formatDate, formatDuration, formatRelativeDate, setDateOrder } from './dates';

afterEach(() => vi.unstubAllEnvs());

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-08T00:01', 'Today'],
    ['2027-01-07T23:59', 'Yesterday'],
    ['2027-01-05T12:00', '5 Jan'],
    ['2026-12-31T12:00', '31 Dec 2026'],
  ])('formats local time %s as %s', (localTime, expectedText) => {
    const now = new Date('2027-01-08T00:05');

    expect(formatRelativeDate(new Date(localTime).toISOString(), now)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('keeps a calendar date in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(formatDate('2017-03-14')).toBe('14 Mar 2017');
  });
});

describe('formatDuration', () => {
  it.each([
    [4.9, '0:04'],
    [15, '0:15'],
    [120, '2:00'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe('setDateOrder', () => {
  it('changes the order of later dates', () => {
    onTestFinished(() => setDateOrder('dmy'));

    setDateOrder('mdy');

    expect(formatDate('2027-01-08')).toBe('Jan 8, 2027');
  });
});
