import { SITES } from '../records';
import { createRecordingFixture } from '../testing';
import { getNextSite } from './nextSite';

describe('getNextSite', () => {
  it.each([
    [['mitral'], 'pulmonic'],
    [['pulmonic'], 'mitral'],
    [SITES, null],
  ])('after %j returns %s', (sites, expectedSite) => {
    const recordings = sites.map((site) => createRecordingFixture({ site }));

    expect(getNextSite({ recordings })).toBe(expectedSite);
  });
});
