import { createBeat } from '../audio';
import { createIntervalStrip } from './intervalStrip';

const SIZE = { width: 300, height: 100 };
const createBeats = (...startsSec) => startsSec.map((startSec) => createBeat(startSec, 0.5));

describe('createIntervalStrip', () => {
  it('draws each interval at its last beat, on an axis from 0', () => {
    expect(createIntervalStrip(createBeats(1, 1.4, 2.2), 15, SIZE)).toEqual({
      bars: [
        { x: 25.2, y: 50, width: 5.6, height: 50 },
        { x: 41.2, y: 0, width: 5.6, height: 100 },
      ],
      intervalTicks: [
        { intervalMs: 0, y: 100 },
        { intervalMs: 400, y: 50 },
        { intervalMs: 800, y: 0 },
      ],
      timeTicks: [0, 5, 10, 15].map((timeSec) => ({ timeSec, x: 20 * timeSec })),
      beatCount: 3,
      shortestMs: 400,
      longestMs: 800,
    });
  });

  it('keeps the long intervals of paired beats', () => {
    expect(createIntervalStrip(createBeats(0, 0.6, 1.8, 2.4), 5, SIZE).bars).toHaveLength(3);
  });

  it('draws no bar across undetected beats', () => {
    expect(createIntervalStrip(createBeats(0, 0.5, 1, 2.5, 3, 9), 10, SIZE).longestMs).toBe(500);
  });

  it.each([[[]], [[1]], [[1, 9]]])('returns null for beats at %j', (startsSec) => {
    expect(createIntervalStrip(createBeats(...startsSec), 15, SIZE)).toBeNull();
  });

  it('has only finite coordinates for a duration of 0', () => {
    expect(JSON.stringify(createIntervalStrip(createBeats(1, 2), 0, SIZE))).not.toContain('null');
  });
});
