import { createVisitFixture } from '../testing';
import { listEarlierResults } from './earlierResults';

const visits = [2024, 2025, 2026, 2027].map((year) =>
  createVisitFixture({ id: `visit-${year}`, date: `${year}-01-01T09:00:00.000Z` }),
);

describe('listEarlierResults', () => {
  it('lists only earlier visits, newest first', () => {
    const results = listEarlierResults(visits, visits[2], 'mitral');

    expect(results.map(({ visit }) => visit.id)).toEqual(['visit-2025', 'visit-2024']);
  });

  it('omits visits with no grade at the site', () => {
    expect(listEarlierResults(visits, visits[2], 'aortic')).toEqual([]);
  });
});
