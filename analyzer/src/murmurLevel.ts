import type { Beat } from '@thrum/core/records';
import { max, median } from 'simple-statistics';
import { FRAME_DURATION_MS } from './network';

/** Over this murmurLevelDb a murmur is about as loud as S1 and S2, which defines grade 3. */
export const MAX_SOFT_LEVEL_DB = -5;

export interface SystolicLevels {
  /** The peak of systole relative to the mean peak of S1 and S2, as a median over beats. */
  murmurLevelDb: number;
  /** The same for the median of systole. With no murmur, this is the noise that would mask one. */
  systolicFloorDb: number;
}

export function measureSystolicLevels(framePowers: Float32Array, beats: Beat[]): SystolicLevels {
  function getPowers(startSec: number, endSec: number): number[] {
    const [startFrame, endFrame] = [startSec, endSec].map((timeSec) =>
      Math.round((timeSec * 1000) / FRAME_DURATION_MS),
    );
    return [...framePowers.subarray(startFrame, endFrame)];
  }

  function measureLevelDb(getStatistic: (powers: number[]) => number): number {
    const ratios = beats.map(({ s1StartSec, s1EndSec, s2StartSec, s2EndSec }) => {
      const s1Power = max(getPowers(s1StartSec, s1EndSec));
      const s2Power = max(getPowers(s2StartSec, s2EndSec));
      return getStatistic(getPowers(s1EndSec, s2StartSec)) / ((s1Power + s2Power) / 2);
    });
    return 10 * Math.log10(median(ratios));
  }

  return { murmurLevelDb: measureLevelDb(max), systolicFloorDb: measureLevelDb(median) };
}
