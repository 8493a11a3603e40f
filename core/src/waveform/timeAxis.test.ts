import { getTimeTicks } from './timeAxis';

describe('getTimeTicks', () => {
  it('returns the multiples of stepSec within the window', () => {
    expect(getTimeTicks({ startSec: 4.75, endSec: 5.75 }, 200, 0.5)).toEqual([
      { timeSec: 5, x: 50 },
      { timeSec: 5.5, x: 150 },
    ]);
  });

  it('includes both edges despite floating-point error', () => {
    const ticks = getTimeTicks({ startSec: 0, endSec: 0.6 }, 60, 0.2);

    expect(ticks.map(({ timeSec }) => timeSec)).toEqual([0, 0.2, 0.4, 0.6]);
  });

  it.each([0, -1, NaN])('returns no ticks for a stepSec of %d', (stepSec) => {
    expect(getTimeTicks({ startSec: 0, endSec: 4 }, 100, stepSec)).toEqual([]);
  });
});
