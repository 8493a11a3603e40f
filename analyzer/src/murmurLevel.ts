import type { Beat } from '@thrum/core/records';
import { median } from 'simple-statistics';
import { FRAME_DURATION_MS } from './network';

/** Returns the median over beats of the peak level in systole, relative to the peaks of S1 and S2. */
export function measureMurmurLevelDb(framePowers: Float32Array, beats: Beat[]): number {
  function getPeakPower(startSec: number, endSec: number): number {
    const [startFrame, endFrame] = [startSec, endSec].map((timeSec) =>
      Math.round((timeSec * 1000) / FRAME_DURATION_MS),
    );
    return Math.max(...framePowers.subarray(startFrame, endFrame));
  }

  const ratios = beats.map(({ s1StartSec, s1EndSec, s2StartSec, s2EndSec }) => {
    const soundPower =
      (getPeakPower(s1StartSec, s1EndSec) + getPeakPower(s2StartSec, s2EndSec)) / 2;
    return getPeakPower(s1EndSec, s2StartSec) / soundPower;
  });
  return 10 * Math.log10(median(ratios));
}
