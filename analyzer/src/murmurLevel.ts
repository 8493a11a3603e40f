import type { Beat } from '@thrum/core/records';
import { max, mean, median } from 'simple-statistics';
import { FRAME_DURATION_MS } from './network';

/** Over this murmurLevelDb a murmur is about as loud as S1 and S2, which defines grade 3. */
export const MAX_SOFT_LEVEL_DB = -3;

export interface SystolicLevels {
  /** The peak of systole relative to the mean peak of S1 and S2, as a median over beats. */
  murmurLevelDb: number;
  /** The same for the median of systole. With no murmur, this is the noise that would mask one. */
  systolicFloorDb: number;
  /** How far the peak of the louder of S1 and S2 lies over the other's, as a median over beats. */
  soundImbalanceDb: number;
}

function getMedianDb(powerRatios: number[]): number {
  return 10 * Math.log10(median(powerRatios));
}

export function measureSystolicLevels(framePowers: Float32Array, beats: Beat[]): SystolicLevels {
  function getPowers(startSec: number, endSec: number): number[] {
    const [startFrame, endFrame] = [startSec, endSec].map((timeSec) =>
      Math.round((timeSec * 1000) / FRAME_DURATION_MS),
    );
    return [...framePowers.subarray(startFrame, endFrame)];
  }

  const beatPowers = beats.map(({ s1StartSec, s1EndSec, s2StartSec, s2EndSec }) => ({
    s1: max(getPowers(s1StartSec, s1EndSec)),
    systole: getPowers(s1EndSec, s2StartSec),
    s2: max(getPowers(s2StartSec, s2EndSec)),
  }));

  function measureLevelDb(getStatistic: (powers: number[]) => number): number {
    return getMedianDb(
      beatPowers.map(({ s1, systole, s2 }) => getStatistic(systole) / mean([s1, s2])),
    );
  }

  return {
    murmurLevelDb: measureLevelDb(max),
    systolicFloorDb: measureLevelDb(median),
    soundImbalanceDb: Math.abs(getMedianDb(beatPowers.map(({ s1, s2 }) => s1 / s2))),
  };
}
