import type { Take, TakeStatus, VisitAssessment } from '@thrum/core/assessment';
import { getGradeWord, RHYTHM_LABELS } from '@thrum/core/clinical';
import { formatGrade, joinParts } from '@thrum/core/summary';
import { formatTime } from '@/formatting/dates';

export const TAKE_STATUS_LABELS: Record<Exclude<TakeStatus, 'graded'>, string> = {
  too_short: 'Too short',
  not_analyzed: 'Not analyzed',
  pending: 'Analyzing…',
  failed: 'Analysis failed',
  unreadable: 'Unreadable',
};

export type TakeOutline = Pick<Take, 'id' | 'createdAt' | 'status' | 'grade'>;

/** Tells the takes of a site apart: "9:30 · 3/6". */
export function describeTake({ createdAt, status, grade }: TakeOutline): string {
  const outcome = status === 'graded' ? formatGrade(grade ?? 0) : TAKE_STATUS_LABELS[status];
  return joinParts([formatTime(createdAt), outcome]);
}

export function describeMurmur({ grade, isIncomplete }: VisitAssessment): string {
  if (grade === null) return 'No grade yet';
  if (grade === 0) return isIncomplete ? 'Incomplete examination' : 'No murmur';
  return grade >= 5 ? 'Murmur with a thrill' : `${getGradeWord(grade)} murmur`;
}

/** Returns text such as "109 bpm, regular", or an empty string when neither is known. */
export function describeRateAndRhythm({ heartRateBpm, rhythm }: VisitAssessment): string {
  const rhythmLabel = rhythm !== null && rhythm !== 'undetermined' && RHYTHM_LABELS[rhythm];
  if (heartRateBpm === null) return rhythmLabel || '';
  return rhythmLabel ? `${heartRateBpm} bpm, ${rhythmLabel.toLowerCase()}` : `${heartRateBpm} bpm`;
}

export function getStageHeading({ stage }: VisitAssessment): string {
  if (stage.value === 'indeterminate') return 'Stage';
  return stage.source === 'diagnosis' ? 'Confirmed stage' : 'Probable stage';
}

export function hasNothingToStage({ etiology, stage }: VisitAssessment): boolean {
  return etiology.reason === 'no_murmur' && stage.reason === 'no_murmur';
}
