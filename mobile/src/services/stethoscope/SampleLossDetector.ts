const WINDOW_MS = 1000;
/** Exceeds one buffer, which is how late the newest buffer of a delayed burst can be. */
const MAX_LOST_MS = 150;
/** Far more than the audio clock and the system clock drift apart in one window. */
const MAX_DRIFT_PER_WINDOW_MS = 1;

/**
 * Compares the audio received with the time elapsed. Their difference, the lag, returns to its
 * baseline after buffers that were only delayed, and stays higher after buffers that were lost.
 */
export class SampleLossDetector {
  private receivedMs = 0;
  private baselineLagMs = Infinity;
  private window: { startMs: number; minLagMs: number } | null = null;

  /** Call it as each buffer arrives. Returns true when a whole window lagged by over MAX_LOST_MS. */
  detectLoss(bufferDurationSec: number): boolean {
    const nowMs = performance.now();
    this.receivedMs += 1000 * bufferDurationSec;
    const lagMs = nowMs - this.receivedMs;
    this.baselineLagMs = Math.min(this.baselineLagMs, lagMs);
    this.window ??= { startMs: nowMs, minLagMs: lagMs };
    this.window.minLagMs = Math.min(this.window.minLagMs, lagMs);
    if (nowMs - this.window.startMs < WINDOW_MS) return false;

    const lostMs = this.window.minLagMs - this.baselineLagMs;
    this.baselineLagMs += MAX_DRIFT_PER_WINDOW_MS;
    this.window = null;
    return lostMs > MAX_LOST_MS;
  }
}
