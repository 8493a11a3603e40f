import type { Recording } from '@thrum/core/records';
import { formatTime } from '@/formatting/dates';
import { formatLength } from '@/formatting/formatLength';
import { joinDetails } from '@/formatting/text';

/** Returns the time, duration and input of a recording, such as "9:30 · 15 s · Room 2". */
export function describeRecording({ createdAt, durationSec, inputName }: Recording): string {
  return joinDetails([formatTime(createdAt), formatLength(durationSec), inputName]);
}
