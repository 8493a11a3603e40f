import { hasVetOnlyValue, type User, type Visit } from '../records';

/** Covers marking a visit reviewed, overrides, grading by ear and confirming a retake. */
export function canReviewVisits(user: Pick<User, 'role'>): boolean {
  return user.role === 'vet';
}

/** Returns true when a vet has overridden the recording's result or confirmed it as a retake. */
export function hasVetDecision(visit: Pick<Visit, 'analyses'>, recordingId: string): boolean {
  return visit.analyses.some(
    (analysis) => analysis.recordingId === recordingId && hasVetOnlyValue(analysis),
  );
}

/** Deleting a recording removes its override, which would let a retake displace it unconfirmed. */
export function canDeleteRecording(
  user: Pick<User, 'role'>,
  visit: Pick<Visit, 'analyses'>,
  recordingId: string,
): boolean {
  return canReviewVisits(user) || !hasVetDecision(visit, recordingId);
}
