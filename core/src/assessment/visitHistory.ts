import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { addMinutes } from 'date-fns/addMinutes';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Patient, Visit } from '../records';
import { getSignedResult } from './review';
import { assessSites, findLoudestTake } from './sites';

export interface VisitGrade {
  visitId: string;
  /** A calendar date. */
  date: string;
  grade: number;
}

export interface Weighing {
  weightKg: number;
  /** An instant; null for a profile weight whose date is not stated. */
  weighedAt: string | null;
}

/** Returns the calendar date (YYYY-MM-DD) of an instant in the local time zone. */
export function toCalendarDate(instant: string | Date): string {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

/** Returns the calendar date that is duration after calendarDate. */
export function addToDate(calendarDate: string, duration: Duration): string {
  return toCalendarDate(add(parseISO(calendarDate), duration));
}

/** Returns the fields that date a visit at instant, in the local time zone. */
export function getVisitDateFields(instant: string): Pick<Visit, 'date' | 'utcOffsetMinutes'> {
  // Subtraction, because negation would give -0 at UTC.
  return { date: instant, utcOffsetMinutes: 0 - new Date(instant).getTimezoneOffset() };
}

/** Returns the calendar date (YYYY-MM-DD) of the visit where it took place. */
export function getVisitDate({
  date,
  utcOffsetMinutes,
}: Pick<Visit, 'date' | 'utcOffsetMinutes'>): string {
  if (utcOffsetMinutes === null) return toCalendarDate(date);
  return addMinutes(date, utcOffsetMinutes).toISOString().split('T')[0];
}

/** Orders oldest first. The id breaks ties, so that every phone computes the same order. */
export function sortVisits(visits: Visit[]): Visit[] {
  return [...visits].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date) || (a.id < b.id ? -1 : 1),
  );
}

/** Returns the grade of the newest graded visit among visits. */
export function findLastGrade(visits: Visit[]): VisitGrade | null {
  for (const visit of sortVisits(visits).reverse()) {
    const grade = getSignedResult(visit)?.grade ?? findLoudestTake(assessSites(visit))?.grade;
    if (grade !== undefined) return { visitId: visit.id, date: getVisitDate(visit), grade };
  }
  return null;
}

/** When a visit does not state it, a weight equal to that of the visit before was carried over. */
export function listWeighedVisits(visits: Visit[]): Visit[] {
  return sortVisits(visits).filter(
    (visit, index, sortedVisits) =>
      visit.isWeightMeasured ?? visit.weightKg !== sortedVisits[index - 1]?.weightKg,
  );
}

/**
 * Returns the newest weight that was measured or typed up to calendarDate, or else the profile's.
 * A profile weight with no date is newer than every visit that does not state isWeightMeasured.
 */
export function getLastWeighing(patient: Patient, visits: Visit[], calendarDate: string): Weighing {
  const getEndMs = (date: string): number => endOfDay(parseISO(date)).getTime();
  const createWeighing = (weightKg: number, timeMs: number): Weighing & { timeMs: number } => ({
    weightKg,
    weighedAt: new Date(timeMs).toISOString(),
    timeMs,
  });

  const unstatedVisitTimesMs = visits
    .filter((visit) => visit.isWeightMeasured === null)
    .map(({ date }) => Date.parse(date));
  const profileWeighing = {
    weightKg: patient.weightKg,
    weighedAt: patient.weighedAt,
    timeMs:
      patient.weighedAt === null
        ? Math.max(0, ...unstatedVisitTimesMs)
        : Date.parse(patient.weighedAt),
  };
  const weighings = [
    ...listWeighedVisits(visits)
      .filter((visit) => getVisitDate(visit) <= calendarDate)
      .map(({ weightKg, date }) => createWeighing(weightKg, Date.parse(date))),
    ...patient.cardiacRecord.flatMap((entry) =>
      entry.kind === 'test' && entry.weightKg !== null && entry.date <= calendarDate
        ? createWeighing(
            entry.weightKg,
            Math.min(Date.parse(entry.createdAt), getEndMs(entry.date)),
          )
        : [],
    ),
    ...(profileWeighing.timeMs <= getEndMs(calendarDate) ? [profileWeighing] : []),
  ];

  const { weightKg, weighedAt } =
    weighings.sort((a, b) => a.timeMs - b.timeMs).at(-1) ?? profileWeighing;
  return { weightKg, weighedAt };
}
