import { synthesizeNormalHeartbeat } from './normalHeartbeat';
import { getPeak } from './samples';

describe('synthesizeNormalHeartbeat', () => {
  it.each([
    [60, 60],
    [220, 220],
    [1, 40],
    [400, 260],
  ])('plays a requested %i bpm at %i bpm', (heartRateBpm, expectedBpm) => {
    const [firstBeat, secondBeat] = synthesizeNormalHeartbeat(heartRateBpm, 5).beats;

    expect(60 / (secondBeat.s1StartSec - firstBeat.s1StartSec)).toBeCloseTo(expectedBpm);
  });

  it('is audible in S1 and S2, and silent in systole', () => {
    const { samples, beats } = synthesizeNormalHeartbeat(100, 5);
    const { s1StartSec, s1EndSec, s2StartSec, s2EndSec } = beats.at(-1);
    const getSpanPeak = (startSec, endSec) =>
      getPeak(samples.subarray(startSec * 4000, endSec * 4000));

    expect(getSpanPeak(s1StartSec, s1EndSec)).toBeCloseTo(0.75, 1);
    expect(getSpanPeak(s1EndSec, s2StartSec)).toBeCloseTo(0);
    expect(getSpanPeak(s2StartSec, s2EndSec)).toBeCloseTo(0.58, 1);
  });
});
