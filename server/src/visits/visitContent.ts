import { clearReview } from '@thrum/core/clinical';
import type { Analysis, User, Visit } from '@thrum/core/records';
import { RejectedChangeError } from '../sync/RejectedChangeError';
import { resolveAnalyses } from './overrideRules';
import { resolveReview } from './reviewRules';
import type { VisitInput } from './visitInput';

export interface VisitContent {
  record: Visit | null;
  patientId: string | null;
  removedRecordingIds: string[];
  removedAnalysisIds: string[];
}

export const VISIT_TOMBSTONE: VisitContent = {
  record: null,
  patientId: null,
  removedRecordingIds: [],
  removedAnalysisIds: [],
};

function excludeIds<TItem extends { id: string }>(items: TItem[], ids: string[]): TItem[] {
  const excludedIds = new Set(ids);
  return items.filter((item) => !excludedIds.has(item.id));
}

function listIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/**
 * Returns the content to store when user pushes input. It omits the recordings and analyses that an
 * earlier push removed, and adds those that this push removes to the lists of removed ids.
 */
export function buildVisitContent(
  user: User,
  input: VisitInput,
  current = VISIT_TOMBSTONE,
): VisitContent & { record: Visit } {
  const stored = current.record ?? { patientId: input.patientId, recordings: [], analyses: [] };
  if (stored.patientId !== input.patientId) {
    throw new RejectedChangeError(
      'invalid_record',
      `patientId: expected ${stored.patientId}, received ${input.patientId}`,
    );
  }

  const pushed = {
    ...input,
    recordings: input.recordings ?? stored.recordings,
    analyses: input.analyses ?? stored.analyses,
  };
  const recordings = excludeIds(pushed.recordings, current.removedRecordingIds);
  const recordingIds = listIds(recordings);
  const hasRecording = (analysis: Analysis): boolean => recordingIds.includes(analysis.recordingId);
  const analyses = resolveAnalyses(
    user,
    excludeIds(pushed.analyses, current.removedAnalysisIds).filter(hasRecording),
    stored.analyses,
  );
  const visit = { ...pushed, recordings, analyses };
  const hasDiscardedContent =
    recordings.length < pushed.recordings.length || analyses.length < pushed.analyses.length;

  return {
    // A pushed review covers the pushed content only.
    record: resolveReview(user, hasDiscardedContent ? clearReview(visit) : visit, current.record),
    patientId: input.patientId,
    removedRecordingIds: [
      ...current.removedRecordingIds,
      ...listIds(excludeIds(stored.recordings, recordingIds)),
    ],
    removedAnalysisIds: [
      ...current.removedAnalysisIds,
      ...listIds(excludeIds(stored.analyses, listIds(analyses))),
    ],
  };
}
