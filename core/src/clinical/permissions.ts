import { hasVetOnlyValue, type User, type Visit } from '../records';

/** Covers marking a visit reviewed, overrides, grading by ear and confirming a retake. */
export function canReviewVisits(user: Pick<User, 'role'>): boolean {
  return user.role === 'vet';
}

/** Returns true when a vet has overridden the recording's result or confirmed it as a retake. */
function hasVetDecision(visit: Pick<Visit, 'analyses'>, recordingId: string): boolean {
  return visit.analyses.some(
    (analysis) => analysis.recordingId === recordingId && hasVetOnlyValue(analysis),
  );
}

/** Deleting a recording, or changing its site, would undo a vet's decision on it. */
export function canEditRecording(
  user: Pick<User, 'role'>,
  visit: Pick<Visit, 'analyses' | 'gradesByEar'>,
  recordingId: string,
): boolean {
  const isGradedByEar = visit.gradesByEar.some((entry) => entry.recordingId === recordingId);
  return canReviewVisits(user) || !(isGradedByEar || hasVetDecision(visit, recordingId));
}
