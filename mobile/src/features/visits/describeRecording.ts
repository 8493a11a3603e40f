import {
  hasOverride,
  LOW_CONFIDENCE_LABEL,
  OUT_OF_DATE_LABEL,
  type RecordingState,
  type RecordingStatus,
} from '@thrum/core/clinical';
import type { Recording } from '@thrum/core/records';
import { formatTime } from '@/formatting/dates';
import { formatLength, joinDetails } from '@/formatting/text';
import type { ColorName } from '@/theme/colors';

const UNGRADED_LABELS: Record<Exclude<RecordingStatus, 'graded'>, string> = {
  too_short: 'Too short',
  not_analyzed: 'Not analyzed',
  pending: 'Analyzing…',
  failed: 'Analysis failed',
  unreadable: 'Unreadable',
};

interface RecordingDescription {
  /** Null when the recording has no current grade. */
  grade: number | null;
  qualifier: { label: string; color: ColorName } | null;
}

function getQualifier(state: RecordingState): RecordingDescription['qualifier'] {
  const { status, analysis, result } = state;
  if (state.isOutOfDate) return { label: OUT_OF_DATE_LABEL, color: 'warningText' };
  if (status !== 'graded') {
    return {
      label: UNGRADED_LABELS[status],
      color: status === 'failed' ? 'danger' : 'textSecondary',
    };
  }
  if (state.isUnconfirmedRetake) return { label: 'Unconfirmed', color: 'warningText' };
  if (analysis !== null && hasOverride(analysis)) return { label: 'Adjusted', color: 'accent' };
  return result?.isLowConfidence ? { label: LOW_CONFIDENCE_LABEL, color: 'warningText' } : null;
}

/** Returns what a list row shows of a recording beside its site. */
export function describeRecordingState(state: RecordingState): RecordingDescription {
  const grade = state.isOutOfDate ? null : (state.result?.grade ?? null);
  return { grade, qualifier: getQualifier(state) };
}

/** Returns the time, duration and input of a recording, such as "9:30 · 15 s · Room 2". */
export function describeRecording({ createdAt, durationSec, inputName }: Recording): string {
  return joinDetails([formatTime(createdAt), formatLength(durationSec), inputName]);
}
