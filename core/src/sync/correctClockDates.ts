import { toCalendarDate } from '../assessment';

/** A phone's clock counts as right within this distance of the server's. */
export const CLOCK_TOLERANCE_MS = 3_600_000;

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

/** The fields that a phone fills from its clock. */
const CLOCK_FIELD_PATTERN = /^(date|stopDate|ageEstimatedOn|\w+At)$/;

/** What a phone has learned about the time from the server. */
export interface ClockReading {
  serverTimeMs: number;
  /** The server's time minus the phone's. */
  offsetMs: number;
  /** The server's time when the phone last had nothing to send. No unsent edit is older. */
  earliestEditTimeMs: number;
}

interface Correction {
  editTimeMs: number;
  shiftMs: number;
}

/** Returns how far an edit's time is from the truth. The clock may have been set since. */
function getShiftMs(editTimeMs: number, clock: ClockReading): number {
  const isPossible = (timeMs: number): boolean =>
    timeMs >= clock.earliestEditTimeMs - CLOCK_TOLERANCE_MS &&
    timeMs <= clock.serverTimeMs + CLOCK_TOLERANCE_MS;
  const isClockWrong = Math.abs(clock.offsetMs) > CLOCK_TOLERANCE_MS;
  if (isClockWrong && isPossible(editTimeMs + clock.offsetMs)) return clock.offsetMs;
  return isPossible(editTimeMs) ? 0 : clock.serverTimeMs - editTimeMs;
}

function correctDate(text: string, corrections: Correction[]): string {
  for (const { editTimeMs, shiftMs } of corrections) {
    const timeMs = TIMESTAMP_PATTERN.test(text) ? Date.parse(text) : NaN;
    if (Math.abs(timeMs - editTimeMs) <= CLOCK_TOLERANCE_MS) {
      return new Date(timeMs + shiftMs).toISOString();
    }
    if (text === toCalendarDate(new Date(editTimeMs))) {
      return toCalendarDate(new Date(editTimeMs + shiftMs));
    }
  }
  return text;
}

/** A recheck is due a chosen interval after its entry's date, so it moves with that date. */
function shiftDueDate(dueDate: string, date: string, correctedDate: string): string {
  const timeMs = Date.parse(dueDate) + Date.parse(correctedDate) - Date.parse(date);
  return new Date(timeMs).toISOString().slice(0, dueDate.length);
}

function correctValue(value: unknown, baseValue: unknown, corrections: Correction[]): unknown {
  if (Array.isArray(value)) {
    const baseItems: { id?: string }[] = Array.isArray(baseValue) ? baseValue : [];
    return value.map((item) => {
      const baseItem = item?.id === undefined ? null : baseItems.find(({ id }) => id === item.id);
      return correctValue(item, baseItem, corrections);
    });
  }
  if (typeof value !== 'object' || value === null) return value;

  const fields = value as Record<string, unknown>;
  const baseFields = (baseValue ?? {}) as Record<string, unknown>;
  const correctedFields = { ...fields };
  for (const [name, field] of Object.entries(fields)) {
    if (name === 'edits' || field === baseFields[name]) continue;
    correctedFields[name] =
      typeof field === 'string' && CLOCK_FIELD_PATTERN.test(name)
        ? correctDate(field, corrections)
        : correctValue(field, baseFields[name], corrections);
  }
  const [dueDate, date] = [String(fields.dueDate), String(fields.date)];
  if (CALENDAR_DATE_PATTERN.test(dueDate)) {
    correctedFields.dueDate = shiftDueDate(dueDate, date, String(correctedFields.date));
  }
  return correctedFields;
}

/**
 * Corrects the dates that a wrong clock wrote into record since baseRecord. editTimesMs holds that
 * clock's time at the edits. A date that a person chose is not near those times, and so stays.
 */
export function correctClockDates<TRecord>(
  record: TRecord,
  baseRecord: TRecord | null,
  editTimesMs: number[],
  clock: ClockReading,
): TRecord {
  const corrections = editTimesMs
    .map((editTimeMs) => ({ editTimeMs, shiftMs: getShiftMs(editTimeMs, clock) }))
    .filter(({ shiftMs }) => shiftMs !== 0);
  if (corrections.length === 0) return record;
  return correctValue(record, baseRecord, corrections) as TRecord;
}
