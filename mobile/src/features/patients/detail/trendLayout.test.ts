import {
  formatAxisDates,
  getPointOffset,
  getWeightDomain,
  selectLabelIndices,
} from './trendLayout';

describe('getPointOffset', () => {
  it('centers a single point', () => {
    expect(getPointOffset(0, 1, 240)).toBe(120);
  });
});

describe('selectLabelIndices', () => {
  it('selects every index when the labels fit', () => {
    expect(selectLabelIndices(4, 240, 60)).toEqual([0, 1, 2, 3]);
  });

  it('skips indices, counting back from the last, when the labels would overlap', () => {
    expect(selectLabelIndices(8, 240, 60)).toEqual([1, 3, 5, 7]);
  });
});

describe('getWeightDomain', () => {
  it('returns a non-empty domain for equal weights', () => {
    expect(getWeightDomain([10, 10])).toEqual([9.25, 10.75]);
  });
});

describe('formatAxisDates', () => {
  it('labels days within a short span', () => {
    expect(formatAxisDates(['2026-12-20', '2027-01-08'])).toEqual(['20 Dec', '8 Jan']);
  });

  it('labels months across a long span', () => {
    expect(formatAxisDates(['2025-07-15', '2027-01-08'])).toEqual(['Jul 2025', 'Jan 2027']);
  });
});
