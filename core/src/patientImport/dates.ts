import type { DateOrder } from '../clinic';
import { MAX_AGE_YEARS } from '../records';

export const DATE_ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /[t\s]\d{1,2}:\d\d.*$/;
const PART_PATTERN = /\d+(?:st|nd|rd|th)?|[a-z]+/g;

/** A spreadsheet's unformatted date counts days from 30 December 1899. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

/** Returns null unless the parts form a date in the MAX_AGE_YEARS up to today. */
function buildDate(yearText: string, month: number, day: number, today: string): string | null {
  const currentYear = Number(today.slice(0, 4));
  let year = Number(yearText);
  if (yearText.length === 2) year += 2000 + year > currentYear ? 1900 : 2000;
  if (!(year >= currentYear - MAX_AGE_YEARS && year <= currentYear)) return null;

  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return null;
  const calendarDate = date.toISOString().slice(0, 10);
  return calendarDate <= today ? calendarDate : null;
}

function splitDate(text: string): string[] {
  const dateText = text.toLowerCase().replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  if (/^\d{5}([.,]\d+)?$/.test(dateText)) {
    return new Date(SERIAL_EPOCH_MS + parseInt(dateText) * DAY_MS)
      .toISOString()
      .slice(0, 10)
      .split('-');
  }
  return /^(\d{4})(\d\d)(\d\d)$/.exec(dateText)?.slice(1) ?? dateText.match(PART_PATTERN) ?? [];
}

/** Returns the calendar date that text means in each order; null where it is no possible birth date. */
export function readDateInEachOrder(text: string, today: string): Record<DateOrder, string | null> {
  const parts = splitDate(text);
  const repeatForEachOrder = (date: string | null): Record<DateOrder, string | null> => ({
    dmy: date,
    mdy: date,
    ymd: date,
  });
  if (parts.length !== 3) return repeatForEachOrder(null);

  const monthIndices = parts.map((part) => MONTH_NAMES.indexOf(part.slice(0, 3)));
  const [firstPart, secondPart, thirdPart] = parts.map(
    (part, index) => monthIndices[index] + 1 || parseInt(part),
  );
  const readYearFirst = (): string | null => buildDate(parts[0], secondPart, thirdPart, today);
  const readDayFirst = (): string | null => buildDate(parts[2], secondPart, firstPart, today);
  const readMonthFirst = (): string | null => buildDate(parts[2], firstPart, secondPart, today);

  if (/^\d{4}$/.test(parts[0])) return repeatForEachOrder(readYearFirst());
  if (monthIndices[0] !== -1) return repeatForEachOrder(readMonthFirst());
  if (monthIndices[1] !== -1) return repeatForEachOrder(readDayFirst());
  return { dmy: readDayFirst(), mdy: readMonthFirst(), ymd: readYearFirst() };
}
