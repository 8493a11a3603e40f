import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDayAndMonth, formatMonth } from '@/formatting/dates';

/** The weight axis spans at least this fraction of the weight, so that scale noise looks flat. */
const MIN_WEIGHT_SPAN_FRACTION = 0.15;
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

/** weightsKg must not be empty. The domain's minimum is below its maximum even for equal weights. */
export function getWeightDomain(weightsKg: number[]): [number, number] {
  const minKg = Math.min(...weightsKg);
  const maxKg = Math.max(...weightsKg);
  const halfSpanKg = Math.max(1.3 * (maxKg - minKg), MIN_WEIGHT_SPAN_FRACTION * maxKg) / 2;
  const middleKg = (minKg + maxKg) / 2;
  return [middleKg - halfSpanKg, middleKg + halfSpanKg];
}

/** Labels dates, oldest first, by day when they span a few months and by month otherwise. */
export function formatAxisDates(dates: string[]): string[] {
  const spanDays = differenceInCalendarDays(dates[dates.length - 1], dates[0]);
  return dates.map(spanDays > MAX_DAY_LABEL_SPAN_DAYS ? formatMonth : formatDayAndMonth);
}
