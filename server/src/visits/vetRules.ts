import {
  canReviewVisits,
  clearReview,
  hasOverride,
  hasSameReviewContent,
  markVisitReviewed,
} from '@thrum/core/clinical';
import {
  VET_ONLY_ANALYSIS_FIELDS,
  type Analysis,
  type User,
  type Visit,
} from '@thrum/core/records';
import { RejectedChangeError } from '../sync/parseChanges';

const OVERRIDE_FIELDS = VET_ONLY_ANALYSIS_FIELDS.filter((field) => field !== 'retakeConfirmedBy');

/** The fields that decide which recording an override applies to, and whether it is displayed. */
const OVERRIDE_CONTEXT_FIELDS = ['recordingId', 'status'] as const;

/** An undefined analysis counts as null in every field. */
function hasChangedField(
  fields: readonly (keyof Analysis)[],
  first?: Analysis,
  second?: Analysis,
): boolean {
  return fields.some((field) => (first?.[field] ?? null) !== (second?.[field] ?? null));
}

function assertIsVet(user: User, message: string): void {
  if (!canReviewVisits(user)) throw new RejectedChangeError('vet_only', message);
}

function assertIsSigner(user: User, signerId: string | null): void {
  if (signerId !== user.id) {
    throw new RejectedChangeError(
      'invalid_signature',
      'A review or an adjustment must carry your own name.',
    );
  }
}

function assertAnalysisChangeAllowed(user: User, pushed?: Analysis, stored?: Analysis): void {
  const hasVetDecision = hasChangedField(VET_ONLY_ANALYSIS_FIELDS, stored);
  const protectedFields = [
    ...VET_ONLY_ANALYSIS_FIELDS,
    ...(hasVetDecision ? OVERRIDE_CONTEXT_FIELDS : []),
  ];
  if (!hasChangedField(protectedFields, pushed, stored)) return;

  assertIsVet(user, 'Only a veterinarian can adjust a result.');
  if (pushed === undefined) return;
  if (
    hasChangedField(OVERRIDE_FIELDS, pushed, stored) &&
    (hasOverride(pushed) || pushed.overriddenBy !== null)
  ) {
    assertIsSigner(user, pushed.overriddenBy);
  }
  if (hasChangedField(['retakeConfirmedBy'], pushed, stored) && pushed.retakeConfirmedBy !== null) {
    assertIsSigner(user, pushed.retakeConfirmedBy);
  }
}

/** Throws RejectedChangeError. Any role may remove a whole recording, with its analyses. */
export function assertOverridesAllowed(user: User, visit: Visit, storedAnalyses: Analysis[]): void {
  const recordingIds = new Set(visit.recordings.map((recording) => recording.id));
  const pushedIds = new Set(visit.analyses.map((analysis) => analysis.id));

  for (const pushed of visit.analyses) {
    assertAnalysisChangeAllowed(
      user,
      pushed,
      storedAnalyses.find((stored) => stored.id === pushed.id),
    );
  }
  for (const stored of storedAnalyses) {
    const isRemovedAlone = !pushedIds.has(stored.id) && recordingIds.has(stored.recordingId);
    if (isRemovedAlone) assertAnalysisChangeAllowed(user, undefined, stored);
  }
}

/**
 * Returns visit with the status and review to store: the pushing vet's new review, else the stored
 * review while the content is unchanged, else none. Throws RejectedChangeError for a forged review.
 */
export function resolveReview(user: User, visit: Visit, stored: Visit | null): Visit {
  const unreviewed = clearReview(visit);
  const isNewReview =
    visit.status === 'reviewed' &&
    (stored?.status !== 'reviewed' ||
      visit.reviewedBy !== stored.reviewedBy ||
      visit.reviewedAt !== stored.reviewedAt);
  if (!isNewReview) {
    return stored?.status === 'reviewed' && hasSameReviewContent(visit, stored)
      ? stored
      : unreviewed;
  }

  assertIsVet(user, 'Only a veterinarian can mark a visit reviewed.');
  assertIsSigner(user, visit.reviewedBy);
  if (unreviewed.status === 'draft') return unreviewed;
  return markVisitReviewed(unreviewed, user.id, visit.reviewedAt ?? new Date().toISOString());
}
