/** Horizontal scale of the phonocardiogram unless it is zoomed out. */
const POINTS_PER_SEC = 200;

const TICK_STEPS_SEC = [0.5, 1, 2, 5, 10, 15, 30];
const MAX_TICK_STEP_SEC = 60;
/** Leaves room for a label of the time axis. */
const MIN_TICK_SPACING = 64;

export function getPointsPerSec(width: number, durationSec: number, isZoomedOut: boolean): number {
  return isZoomedOut ? Math.min(POINTS_PER_SEC, width / durationSec) : POINTS_PER_SEC;
}

export function getTickStepSec(pointsPerSec: number): number {
  return (
    TICK_STEPS_SEC.find((stepSec) => stepSec * pointsPerSec >= MIN_TICK_SPACING) ??
    MAX_TICK_STEP_SEC
  );
}

/** Centers the playhead in a window of windowSec, except near either end of the recording. */
export function getWindowStartSec(
  playheadSec: number,
  windowSec: number,
  durationSec: number,
): number {
  'worklet';
  return Math.max(0, Math.min(playheadSec - windowSec / 2, durationSec - windowSec));
}
