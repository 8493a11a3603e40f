import { compareDesc } from 'date-fns/compareDesc';
import stringify from 'fast-json-stable-stringify';
import type { HeartFailure, Visit } from '../records';
import { compareByCreation } from './siteResult';
import { getVisitResult } from './visitResult';

/** Removes any review and derives the status: analyzed when a site has a grade, else draft. */
export function clearReview(visit: Visit): Visit {
  const hasGrade = getVisitResult(visit) !== null;
  return { ...visit, status: hasGrade ? 'analyzed' : 'draft', reviewedBy: null, reviewedAt: null };
}

/** Returns a canonical serialization of everything that a review covers. */
export function serializeReviewContent(visit: Visit): string {
  return stringify({
    ...clearReview(visit),
    recordings: [...visit.recordings].sort(compareByCreation),
    analyses: [...visit.analyses].sort(compareByCreation),
  });
}

export function hasSameReviewContent(first: Visit, second: Visit): boolean {
  return serializeReviewContent(first) === serializeReviewContent(second);
}

/** Returns the visit to store after an edit. Only an edit that changes nothing keeps the review. */
export function applyVisitEdit(previous: Visit, edited: Visit): Visit {
  return hasSameReviewContent(previous, edited) ? previous : clearReview(edited);
}

export function markVisitReviewed(visit: Visit, reviewerId: string, reviewedAt: string): Visit {
  if (visit.status === 'draft') {
    throw new Error(`visit ${visit.id} must have a graded analysis to be reviewed`);
  }
  return { ...visit, status: 'reviewed', reviewedBy: reviewerId, reviewedAt };
}

/** Returns heartFailure for a new visit, from the newest reviewed visit that has a stage. */
export function getInitialHeartFailure(previousVisits: Visit[]): HeartFailure {
  const lastStage = previousVisits
    .filter((visit) => visit.status === 'reviewed')
    .sort((first, second) => compareDesc(first.date, second.date))
    .map((visit) => getVisitResult(visit)?.stage ?? 'indeterminate')
    .find((stage) => stage !== 'indeterminate');

  if (lastStage === 'D') return 'refractory';
  return lastStage === 'C' ? 'current_or_past' : 'none';
}
