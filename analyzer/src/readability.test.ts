import { findUnreadableReason } from './readability';

function createRhythm(intervalCount, intervalSec, heartbeatSec = intervalCount * intervalSec) {
  return {
    beats: [],
    intervals: Array(intervalCount).fill({ startSec: 0, endSec: intervalSec, weight: 1 }),
    heartbeatSec,
  };
}

describe('findUnreadableReason', () => {
  it.each([
    ['40 bpm', createRhythm(10, 1.5), null],
    ['260 bpm', createRhythm(60, 60 / 260), null],
    ['no clean interval', createRhythm(0, 0.5), 'no_heartbeat'],
    ['3 s of beats', createRhythm(6, 0.5), 'too_few_beats'],
    ['few clean beats among many', createRhythm(3, 0.5, 15), 'too_noisy'],
    ['2 s of clean beats in 5 s of heartbeat', createRhythm(4, 0.5, 5), 'too_noisy'],
    ['33 bpm', createRhythm(8, 1.8), 'heart_rate_out_of_range'],
    ['300 bpm', createRhythm(70, 0.2), 'heart_rate_out_of_range'],
  ])('classifies %s in a 15 s recording', (_, rhythm, expectedReason) => {
    expect(findUnreadableReason(rhythm, 15)).toBe(expectedReason);
  });

  it('accepts 5 s of clean beats in 30 s', () => {
    expect(findUnreadableReason(createRhythm(10, 0.5), 30)).toBeNull();
  });

  it('returns too_noisy for 5 s of beats in 120 s', () => {
    expect(findUnreadableReason(createRhythm(10, 0.5), 120)).toBe('too_noisy');
  });
});
