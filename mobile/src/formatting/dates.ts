import { formatDateInOrder, type DateOrder } from '@thrum/core/clinic';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

let dateOrder: DateOrder = 'dmy';

/** Called once at launch, with the order of the phone's locale. */
export function setDateOrder(localeDateOrder: DateOrder): void {
  dateOrder = localeDateOrder;
}

/** Formats a timestamp in local time, or a calendar date unshifted: "8 Jan 2027". */
export function formatDate(isoDate: string): string {
  return formatDateInOrder(isoDate, dateOrder);
}

/** Returns "Today", "Yesterday", "5 Jan" within the current year, or else the full date. */
export function formatRelativeDate(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  const elapsedDayCount = differenceInCalendarDays(now, date);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return isSameYear(now, date) ? formatDayAndMonth(isoDate) : formatDate(isoDate);
}

export function formatDayAndMonth(isoDate: string): string {
  return formatDateInOrder(isoDate, dateOrder, 'dayAndMonth');
}

export function formatMonth(isoDate: string): string {
  return format(parseISO(isoDate), 'MMM yyyy');
}

export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'H:mm');
}

/** Formats completed seconds as "m:ss". */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
