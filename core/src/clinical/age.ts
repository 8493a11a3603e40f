import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { Patient } from '../records';

export type PatientAge = Pick<
  Patient,
  'birthDate' | 'estAgeYears' | 'ageEstimatedOn' | 'createdAt'
>;

const PUPPY_AGE_LIMIT_YEARS = 1;
const YOUNG_AGE_LIMIT_YEARS = 2;
const WEEKS_PER_YEAR = 365.25 / 7;

/** Returns fractional years that reach each integer exactly on the anniversary of startDate. */
function getElapsedYears(startDate: Date, endDate: Date): number {
  const wholeYears = differenceInYears(endDate, startOfDay(startDate));
  const anniversary = addYears(startDate, wholeYears);
  const dayCount = differenceInCalendarDays(addYears(anniversary, 1), anniversary);
  return wholeYears + differenceInCalendarDays(endDate, anniversary) / dayCount;
}

/** Returns the age on the given date, or null when unknown. An estimated age advances with time. */
export function getAgeYears(patient: PatientAge, date: Date): number | null {
  if (patient.birthDate !== null) {
    return Math.max(0, getElapsedYears(parseISO(patient.birthDate), date));
  }
  if (patient.estAgeYears !== null) {
    const estimateDate = parseISO(patient.ageEstimatedOn ?? patient.createdAt);
    return Math.max(0, patient.estAgeYears + getElapsedYears(estimateDate, date));
  }
  return null;
}

/** Formats completed weeks below 3 months, completed months below 2 years, then completed years. */
export function formatAge(ageYears: number): string {
  if (ageYears >= YOUNG_AGE_LIMIT_YEARS) return `${Math.floor(ageYears)} y`;
  if (ageYears >= 0.25) return `${Math.floor(ageYears * 12)} mo`;
  return `${Math.floor(ageYears * WEEKS_PER_YEAR)} wk`;
}

/** An unknown age counts as adult. */
export function isPuppy(ageYears: number | null): boolean {
  return ageYears !== null && ageYears < PUPPY_AGE_LIMIT_YEARS;
}

/** An unknown age counts as adult. */
export function isYoungDog(ageYears: number | null): boolean {
  return ageYears !== null && ageYears < YOUNG_AGE_LIMIT_YEARS;
}
