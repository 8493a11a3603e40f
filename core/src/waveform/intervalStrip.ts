import type { Beat } from '../records/findings';
import { getQuantile } from '../audio/samples';
import { MAX_DIASTOLE_SEC } from './murmurSpans';
import { convertTimeToX, getTimeTicks, roundCoordinate, type Size } from './timeAxis';

const AXIS_STEP_MS = 200;
const TIME_STEPS_SEC = [1, 2, 5, 10, 20, 30];
const MAX_TIME_STEP_COUNT = 4;
const MIN_BAR_WIDTH = 0.5;
const MAX_BAR_WIDTH = 6;
/** Of the distance between the two closest bars. */
const BAR_FILL_FRACTION = 0.7;
/** An interval of this multiple of the median is as likely a missed beat as a pause. */
const MAX_INTERVAL_RATIO = 2.5;

interface Interval {
  endSec: number;
  durationMs: number;
}

export interface IntervalStrip {
  /** One rectangle for each interval, centered on the beat that ends it. */
  bars: { x: number; y: number; width: number; height: number }[];
  /** 0, the middle and the top of the axis. */
  intervalTicks: { intervalMs: number; y: number }[];
  timeTicks: { timeSec: number; x: number }[];
  beatCount: number;
  shortestMs: number;
  longestMs: number;
}

/** Leaves out the gaps where beats were not detected. */
function listIntervals(beats: readonly Beat[]): Interval[] {
  const intervals = beats.slice(1).flatMap(({ s1StartSec }, index) => {
    const previousBeat = beats[index];
    if (s1StartSec - previousBeat.s2EndSec > MAX_DIASTOLE_SEC) return [];
    return {
      endSec: s1StartSec,
      durationMs: Math.round(1000 * (s1StartSec - previousBeat.s1StartSec)),
    };
  });
  const medianMs = getQuantile(
    intervals.map(({ durationMs }) => durationMs),
    0.5,
  );
  return intervals.filter(
    ({ durationMs }) => durationMs > 0 && durationMs <= MAX_INTERVAL_RATIO * medianMs,
  );
}

/**
 * Returns the time between beats over a whole recording, in a plot area of size that excludes the
 * labels. Returns null when beats holds no interval.
 */
export function createIntervalStrip(
  beats: readonly Beat[],
  durationSec: number,
  { width, height }: Size,
): IntervalStrip | null {
  const intervals = listIntervals(beats);
  if (intervals.length === 0) return null;
  const durationsMs = intervals.map(({ durationMs }) => durationMs);
  const shortestMs = Math.min(...durationsMs);
  const longestMs = Math.max(...durationsMs);
  const axisMs = AXIS_STEP_MS * Math.ceil(longestMs / AXIS_STEP_MS);
  const toY = (intervalMs: number): number => roundCoordinate(height * (1 - intervalMs / axisMs));
  const window = { startSec: 0, endSec: durationSec };
  const minSpacing = convertTimeToX(shortestMs / 1000, window, width);
  const barWidth = roundCoordinate(
    Math.min(Math.max(BAR_FILL_FRACTION * minSpacing, MIN_BAR_WIDTH), MAX_BAR_WIDTH),
  );
  const stepSec = TIME_STEPS_SEC.find((step) => durationSec / step <= MAX_TIME_STEP_COUNT);
  return {
    bars: intervals.map(({ endSec, durationMs }) => ({
      x: roundCoordinate(convertTimeToX(endSec, window, width) - barWidth / 2),
      y: toY(durationMs),
      width: barWidth,
      height: roundCoordinate(height - toY(durationMs)),
    })),
    intervalTicks: [0, axisMs / 2, axisMs].map((intervalMs) => ({
      intervalMs,
      y: toY(intervalMs),
    })),
    timeTicks: getTimeTicks(window, width, stepSec ?? durationSec),
    beatCount: beats.length,
    shortestMs,
    longestMs,
  };
}
