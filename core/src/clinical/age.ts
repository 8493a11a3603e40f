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

export const AGE_UNITS_PER_YEAR = { years: 1, months: 12, weeks: 365.25 / 7 };
export type AgeUnit = keyof typeof AGE_UNITS_PER_YEAR;

/** Keeps an age that was typed in weeks or months from rounding down to the unit before. */
const FLOAT_TOLERANCE = 1e-9;

/** The dates of two time zones differ by at most two days. */
const BIRTH_DATE_TOLERANCE_YEARS = 2 / 365;
/** An estimate may be rounded down to whole years. */
const ESTIMATE_TOLERANCE_YEARS = 1;

/** Returns fractional years that reach each integer exactly on the anniversary of startDate. */
function getElapsedYears(startDate: Date, endDate: Date): number {
  const wholeYears = differenceInYears(endDate, startOfDay(startDate));
  const anniversary = addYears(startDate, wholeYears);
  const dayCount = differenceInCalendarDays(addYears(anniversary, 1), anniversary);
  return wholeYears + differenceInCalendarDays(endDate, anniversary) / dayCount;
}

/** Returns 0 for an age that is negative by at most toleranceYears, and null for a lower one. */
function clampAge(ageYears: number, toleranceYears: number): number | null {
  return ageYears < -toleranceYears ? null : Math.max(0, ageYears);
}

/**
 * Returns the age on the given date, or null when unknown. An estimated age advances with time. A
 * birth after that date is a mistake, and gives null, so that it does not make the dog a puppy.
 */
export function getAgeYears(patient: PatientAge, date: Date): number | null {
  if (patient.birthDate !== null) {
    return clampAge(getElapsedYears(parseISO(patient.birthDate), date), BIRTH_DATE_TOLERANCE_YEARS);
  }
  if (patient.estAgeYears !== null) {
    const estimateDate = parseISO(patient.ageEstimatedOn ?? patient.createdAt);
    return clampAge(
      patient.estAgeYears + getElapsedYears(estimateDate, date),
      ESTIMATE_TOLERANCE_YEARS,
    );
  }
  return null;
}

/** Formats completed weeks below 3 months, completed months below 2 years, then completed years. */
export function formatAge(ageYears: number): string {
  const countUnits = (unit: AgeUnit): number =>
    Math.floor(ageYears * AGE_UNITS_PER_YEAR[unit] + FLOAT_TOLERANCE);
  if (ageYears >= YOUNG_AGE_LIMIT_YEARS) return `${countUnits('years')} y`;
  return ageYears >= 0.25 ? `${countUnits('months')} mo` : `${countUnits('weeks')} wk`;
}

/** An unknown age counts as adult. */
export function isPuppy(ageYears: number | null): boolean {
  return ageYears !== null && ageYears < PUPPY_AGE_LIMIT_YEARS;
}

/** An unknown age counts as adult. */
export function isYoungDog(ageYears: number | null): boolean {
  return ageYears !== null && ageYears < YOUNG_AGE_LIMIT_YEARS;
}
