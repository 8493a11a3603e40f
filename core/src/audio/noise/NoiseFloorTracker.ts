import { getQuantile } from '../samples';

const HISTORY_SEC = 2.4;
/** The first estimate must include a diastole, so it needs more than one systole of input. */
const UPDATE_INTERVAL_SEC = 0.4;
/** Below the share of time that is diastole, even at a puppy's heart rate. */
const FLOOR_QUANTILE = 0.15;

/** Estimates the level between heart sounds as a low quantile of recent block levels. */
export class NoiseFloorTracker {
  private readonly history: Float32Array;
  private readonly updateInterval: number;
  private blockCount = 0;
  private floor = 0;

  constructor(blockDurationSec: number) {
    this.history = new Float32Array(Math.round(HISTORY_SEC / blockDurationSec));
    this.updateInterval = Math.round(UPDATE_INTERVAL_SEC / blockDurationSec);
  }

  /** Records one block's level and returns the floor, which is 0 before the first estimate. */
  addLevel(level: number): number {
    this.history[this.blockCount++ % this.history.length] = level;
    if (this.blockCount % this.updateInterval === 0) {
      this.floor = getQuantile(this.history.subarray(0, this.blockCount), FLOOR_QUANTILE);
    }
    return this.floor;
  }
}
