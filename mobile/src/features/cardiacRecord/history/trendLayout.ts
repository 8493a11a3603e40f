import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDayAndMonth, formatMonth } from '@/formatting/dates';

/** Keeps a marker clear of a visit's point and its label. */
const MARKER_GAP = 12;
const MAX_DAY_LABEL_SPAN_DAYS = 180;

/** Visits are evenly spaced, so same-day visits stay distinct. A single visit is centered. */
export function getPointOffset(index: number, pointCount: number, plotWidth: number): number {
  return pointCount === 1 ? plotWidth / 2 : (index * plotWidth) / (pointCount - 1);
}

/** Returns the indices whose labels fit without overlap, always including the last index. */
export function selectLabelIndices(
  pointCount: number,
  plotWidth: number,
  labelWidth: number,
): number[] {
  const lastIndex = pointCount - 1;
  const stride = Math.max(1, Math.ceil((labelWidth * lastIndex) / plotWidth));
  const indices = Array.from({ length: pointCount }, (_, index) => index);
  return indices.filter((index) => (lastIndex - index) % stride === 0);
}

/**
 * Returns the x offset of a calendar date among the visits' dates, which are oldest first. A date
 * between two visits is interpolated, and any other is just beside the nearest visit.
 */
export function getDateOffset(date: string, visitDates: string[], plotWidth: number): number {
  const getOffset = (index: number): number => getPointOffset(index, visitDates.length, plotWidth);
  const previousIndex = visitDates.filter((visitDate) => visitDate <= date).length - 1;
  if (previousIndex === -1) return getOffset(0) - MARKER_GAP;
  if (previousIndex === visitDates.length - 1) return getOffset(previousIndex) + MARKER_GAP;

  const [previousMs, nextMs] = visitDates.slice(previousIndex).map(Date.parse);
  const fraction = (Date.parse(date) - previousMs) / (nextMs - previousMs);
  const stepWidth = getOffset(previousIndex + 1) - getOffset(previousIndex);
  const gap = Math.min(MARKER_GAP, stepWidth / 2);
  return getOffset(previousIndex) + gap + fraction * (stepWidth - 2 * gap);
}

/** Centers each label on its x within the bounds, and drops one that a later label would overlap. */
export function placeLabels<TLabel extends { x: number; width: number }>(
  labels: TLabel[],
  minLeft: number,
  maxRight: number,
): (TLabel & { left: number })[] {
  const placedLabels: (TLabel & { left: number })[] = [];
  for (const label of [...labels].reverse()) {
    const left = Math.min(Math.max(label.x - label.width / 2, minLeft), maxRight - label.width);
    const nextLeft = placedLabels.at(-1)?.left ?? Infinity;
    if (left + label.width <= nextLeft) placedLabels.push({ ...label, left });
  }
  return placedLabels;
}

/** Labels dates, oldest first, by day when they span a few months and by month otherwise. */
export function formatAxisDates(dates: string[]): string[] {
  const spanDays = differenceInCalendarDays(dates[dates.length - 1], dates[0]);
  return dates.map(spanDays > MAX_DAY_LABEL_SPAN_DAYS ? formatMonth : formatDayAndMonth);
}

/** A corner of a trend's line. A type, because LineChart needs an index signature. */
export type LineVertex = { pointIndex: number; value: number | null; isPoint: boolean };

/** When isStepped, each value holds until the next one, where the line rises or falls. */
export function listLineVertices(values: (number | null)[], isStepped: boolean): LineVertex[] {
  const vertices: LineVertex[] = [];
  let heldValue: number | null = null;
  for (const [pointIndex, value] of values.entries()) {
    if (isStepped && value !== null && heldValue !== null && value !== heldValue) {
      vertices.push({ pointIndex, value: heldValue, isPoint: false });
    }
    vertices.push({ pointIndex, value, isPoint: true });
    heldValue = value ?? heldValue;
  }
  return vertices;
}
