/** Horizontal scale of the phonocardiogram. */
export const POINTS_PER_SEC = 200;

/** Centers the playhead in a window of windowSec, except near either end of the recording. */
export function getWindowStartSec(
  playheadSec: number,
  windowSec: number,
  durationSec: number,
): number {
  'worklet';
  return Math.max(0, Math.min(playheadSec - windowSec / 2, durationSec - windowSec));
}
