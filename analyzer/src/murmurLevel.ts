import type { Beat } from '@thrum/core/records';
import { max, median } from 'simple-statistics';
import { FRAME_DURATION_MS, State, STATE_COUNT, type FrameOutputs } from './network';

export interface SystolicLevels {
  /** The peak of systole relative to the mean peak of S1 and S2, as a median over beats. */
  murmurLevelDb: number;
  /** The same for the median of systole. With no murmur, this is the noise that would mask one. */
  systolicFloorDb: number;
  /** The mean level of systole relative to that of diastole. */
  systolicContrastDb: number;
}

/** Weights each frame by its squared probability of state, as the network's average beat does. */
function measureStateLevelDb(
  { framePowers, stateProbabilities }: FrameOutputs,
  state: number,
): number {
  let weightedSumDb = 0;
  let totalWeight = 0;
  framePowers.forEach((power, frame) => {
    const weight = stateProbabilities[frame * STATE_COUNT + state] ** 2;
    weightedSumDb += weight * 10 * Math.log10(power);
    totalWeight += weight;
  });
  return weightedSumDb / totalWeight;
}

export function measureSystolicLevels(frameOutputs: FrameOutputs, beats: Beat[]): SystolicLevels {
  function getPowers(startSec: number, endSec: number): number[] {
    const [startFrame, endFrame] = [startSec, endSec].map((timeSec) =>
      Math.round((timeSec * 1000) / FRAME_DURATION_MS),
    );
    return [...frameOutputs.framePowers.subarray(startFrame, endFrame)];
  }

  function measureLevelDb(getStatistic: (powers: number[]) => number): number {
    const ratios = beats.map(({ s1StartSec, s1EndSec, s2StartSec, s2EndSec }) => {
      const s1Power = max(getPowers(s1StartSec, s1EndSec));
      const s2Power = max(getPowers(s2StartSec, s2EndSec));
      return getStatistic(getPowers(s1EndSec, s2StartSec)) / ((s1Power + s2Power) / 2);
    });
    return 10 * Math.log10(median(ratios));
  }

  return {
    murmurLevelDb: measureLevelDb(max),
    systolicFloorDb: measureLevelDb(median),
    systolicContrastDb:
      measureStateLevelDb(frameOutputs, State.systole) -
      measureStateLevelDb(frameOutputs, State.diastole),
  };
}
