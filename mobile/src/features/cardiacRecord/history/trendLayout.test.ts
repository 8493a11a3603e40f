import {
  formatAxisDates,
  getDateOffset,
  getPointOffset,
  listLineVertices,
  placeLabels,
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

describe('getDateOffset', () => {
  const visitDates = ['2026-01-01', '2026-01-11', '2026-01-11'];

  it.each([
    ['before the first visit', '2025-06-01', -12],
    ['midway between two visits', '2026-01-06', 50],
    ['of the last visits', '2026-01-11', 212],
  ])('positions a date %s', (_name, date, expectedOffset) => {
    expect(getDateOffset(date, visitDates, 200)).toBe(expectedOffset);
  });
});

describe('placeLabels', () => {
  it('keeps the later of two labels that overlap, inside the bounds', () => {
    const labels = [170, 195].map((x) => ({ x, width: 60 }));

    expect(placeLabels(labels, 0, 200)).toEqual([{ x: 195, width: 60, left: 140 }]);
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

describe('listLineVertices', () => {
  it('holds a stepped value until the next visit that has one', () => {
    expect(listLineVertices([0, null, 3], true)).toEqual([
      { pointIndex: 0, value: 0, isPoint: true },
      { pointIndex: 1, value: null, isPoint: true },
      { pointIndex: 2, value: 0, isPoint: false },
      { pointIndex: 2, value: 3, isPoint: true },
    ]);
  });
});
