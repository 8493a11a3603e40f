import { formatAge, getAgeYears } from '@thrum/core/clinical';
import type { Archive, Patient } from '@thrum/core/records';
import { ARCHIVE_REASON_LABELS } from '@thrum/core/summary';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { formatDate } from '@/formatting/dates';
import { formatCount } from '@/formatting/text';

/** Returns today's age, such as "9 y", or "~9 y" when it is estimated; null when it is unknown. */
export function formatPatientAge(patient: Patient): string | null {
  // A dog that died stops aging.
  const date = patient.archive?.reason === 'died' ? parseISO(patient.archive.date) : new Date();
  const ageYears = getAgeYears(patient, date);
  if (ageYears === null) return null;
  return patient.birthDate === null ? `~${formatAge(ageYears)}` : formatAge(ageYears);
}

/** Returns "Rex (Patel)", which distinguishes dogs that share a name. */
export function formatNameWithOwner({
  name,
  ownerLabel,
}: Pick<Patient, 'name' | 'ownerLabel'>): string {
  return ownerLabel === '' ? name : `${name} (${ownerLabel})`;
}

export function formatArchive({ reason, date }: Archive): string {
  return `${ARCHIVE_REASON_LABELS[reason]} · Archived ${formatDate(date)}`;
}

/** Both arguments are calendar dates. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

const DAYS_PER_MONTH = 365.25 / 12;
const MAX_DAY_COUNT = 60;

/** Returns text such as "15 days" or "6 months". */
export function formatDayCount(dayCount: number): string {
  return dayCount <= MAX_DAY_COUNT
    ? formatCount(dayCount, 'day')
    : formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month');
}

/** Returns "today", "in 15 days" or "5 days overdue". */
export function formatTimeUntilDue(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return 'today';
  return dayCount > 0 ? `in ${formatDayCount(dayCount)}` : `${formatDayCount(-dayCount)} overdue`;
}
