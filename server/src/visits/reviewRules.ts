import { clearReview, hasSameReviewContent, markVisitReviewed } from '@thrum/core/clinical';
import type { User, Visit } from '@thrum/core/records';
import { assertIsSigner, assertIsVet } from './vetAssertions';

function hasNewReview(pushed: Visit, stored: Visit | null): boolean {
  if (pushed.status !== 'reviewed') return false;
  return (
    stored?.status !== 'reviewed' ||
    pushed.reviewedBy !== stored.reviewedBy ||
    pushed.reviewedAt !== stored.reviewedAt
  );
}

/**
 * Returns the visit to store. It has the pushing vet's new review, else the stored review while
 * the content is unchanged, else none. Throws RejectedChangeError for a forged review.
 */
export function resolveReview(user: User, pushed: Visit, stored: Visit | null): Visit {
  const unreviewed = clearReview(pushed);
  if (!hasNewReview(pushed, stored)) {
    return stored?.status === 'reviewed' && hasSameReviewContent(pushed, stored)
      ? stored
      : unreviewed;
  }

  assertIsVet(user, 'Only a veterinarian can mark a visit reviewed.');
  assertIsSigner(user, pushed.reviewedBy);
  if (unreviewed.status === 'draft') return unreviewed;
  return markVisitReviewed(unreviewed, user.id, pushed.reviewedAt ?? new Date().toISOString());
}
