import { findUnreadableReason } from './readability';

function createIntervals(count, durationSec, weight = 0.7) {
  return Array(count).fill({ startSec: 0, endSec: durationSec, weight });
}

const FAIRLY_CLEAR_INTERVALS = createIntervals(20, 0.5, 0.15);
const FIXED_RATE_MURMUR = { intervals: createIntervals(20, 0.5), murmurLogit: 5 };
const CLEAR_DENOISED_BEATS = { intervals: createIntervals(20, 0.5), isDenoised: true };
const FAST_DOUBTFUL_MURMUR = {
  intervals: [...createIntervals(20, 0.27), ...createIntervals(20, 0.33)],
  murmurLogit: 5,
  hasDoubtfulBeats: true,
};

describe('findUnreadableReason', () => {
  it.each([
    ['40 bpm', null, { intervals: createIntervals(10, 1.5) }],
    ['260 bpm', null, { intervals: createIntervals(60, 60 / 260) }],
    ['very quiet beats', null, { intervals: createIntervals(20, 0.5), peak: 0.0005 }],
    ['no beats and almost no sound', 'silence', { intervals: [], peak: 0.0005 }],
    ['no beats', 'no_heartbeat', { intervals: [] }],
    ['2 s of beats', 'too_few_beats', { intervals: createIntervals(4, 0.5) }],
    ['indistinct beats', 'too_noisy', { intervals: createIntervals(20, 0.5, 0.04) }],
    ['5 s of beats in 30 s', null, { intervals: createIntervals(10, 0.5), durationSec: 30 }],
    [
      '4 s of beats in 120 s',
      'too_noisy',
      { intervals: createIntervals(8, 0.5), durationSec: 120 },
    ],
    ['fairly clear beats', null, { intervals: FAIRLY_CLEAR_INTERVALS }],
    [
      'the same when unverified',
      'too_noisy',
      { intervals: FAIRLY_CLEAR_INTERVALS, isVerified: false },
    ],
    [
      'the same when denoised',
      'too_noisy',
      { intervals: FAIRLY_CLEAR_INTERVALS, isDenoised: true },
    ],
    [
      '5 s of such unverified beats',
      'too_noisy',
      { intervals: createIntervals(9, 0.5, 0.2), durationSec: 5, isVerified: false },
    ],
    ['clear denoised beats', null, CLEAR_DENOISED_BEATS],
    [
      'the same from one member only',
      'too_noisy',
      { ...CLEAR_DENOISED_BEATS, hasDoubtfulBeats: true },
    ],
    ['a clear murmur at a fixed rate', null, FIXED_RATE_MURMUR],
    [
      'the same when faint',
      'no_heartbeat',
      { ...FIXED_RATE_MURMUR, intervals: FAIRLY_CLEAR_INTERVALS },
    ],
    [
      'the same when the verifier doubts it',
      'no_heartbeat',
      { ...FIXED_RATE_MURMUR, heartbeatLogit: 0 },
    ],
    ['a doubtful murmur at 200 bpm', null, FAST_DOUBTFUL_MURMUR],
    ['the same when unverified', 'no_heartbeat', { ...FAST_DOUBTFUL_MURMUR, isVerified: false }],
    ['33 bpm', 'heart_rate_out_of_range', { intervals: createIntervals(8, 1.8) }],
    ['300 bpm', 'heart_rate_out_of_range', { intervals: createIntervals(70, 0.2) }],
  ])('classifies %s as %s', (_, expectedReason, evidence) => {
    const defaults = { peak: 0.5, durationSec: 15, heartbeatLogit: 8, isVerified: true };

    expect(findUnreadableReason({ ...defaults, ...evidence })).toBe(expectedReason);
  });
});
