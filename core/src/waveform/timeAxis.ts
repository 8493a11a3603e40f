export interface TimeSpan {
  startSec: number;
  endSec: number;
}

export interface Size {
  width: number;
  height: number;
}

interface TimeTick {
  timeSec: number;
  x: number;
}

/** Absorbs floating-point error when a tick lies exactly on an edge of the window. */
const TICK_TOLERANCE = 1e-9;

/** Rounds to a tenth of a point and replaces NaN and infinities, which crash native paths. */
export function roundCoordinate(value: number): number {
  const roundedValue = Math.round(value * 10) / 10;
  return Number.isFinite(roundedValue) ? roundedValue : 0;
}

export function convertTimeToX(timeSec: number, window: TimeSpan, width: number): number {
  return roundCoordinate((width * (timeSec - window.startSec)) / (window.endSec - window.startSec));
}

/** Returns the multiples of stepSec within window, edges included. */
export function getTimeTicks(window: TimeSpan, width: number, stepSec: number): TimeTick[] {
  const firstIndex = Math.ceil(window.startSec / stepSec - TICK_TOLERANCE);
  const tickCount = Math.floor(window.endSec / stepSec + TICK_TOLERANCE) - firstIndex + 1;
  if (!Number.isFinite(tickCount)) return [];
  return Array.from({ length: tickCount }, (_, index) => {
    const timeSec = Math.round((firstIndex + index) * stepSec * 1000) / 1000;
    return { timeSec, x: convertTimeToX(timeSec, window, width) };
  });
}
