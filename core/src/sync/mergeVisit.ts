import { clearReview, hasSameReviewContent, hasVetDecision } from '../clinical';
import { VET_ONLY_ANALYSIS_FIELDS, type Visit } from '../records';
import { mergeFields, type MergeResult, type Versions } from './mergeFields';
import { mergeNotes } from './mergeNotes';

export function isEmptyVisit(visit: Visit): boolean {
  return visit.recordings.length === 0 && visit.clinicianNotes === '';
}

/** Removes the analyses whose recording is not in the visit. */
export function omitDetachedAnalyses(visit: Visit): Visit {
  const recordingIds = new Set(visit.recordings.map(({ id }) => id));
  const analyses = visit.analyses.filter(({ recordingId }) => recordingIds.has(recordingId));
  return { ...visit, analyses };
}

function selectVersions<TPart>(
  { base, local, remote }: Versions<Visit>,
  selectPart: (visit: Visit) => TPart,
): Versions<TPart> {
  return { base: base && selectPart(base), local: selectPart(local), remote: selectPart(remote) };
}

/** Keeps what either side added, and drops what either side deleted, even if the other edited it. */
function mergeChildren<TChild extends { id: string }>(
  versions: Versions<TChild[]>,
  linkedKeys: readonly (keyof TChild)[] = [],
): MergeResult<TChild[]> {
  const ids = new Set([...versions.remote, ...versions.local].map(({ id }) => id));
  const results = [...ids].flatMap((id) => {
    const [base, local, remote] = [versions.base, versions.local, versions.remote].map(
      (children) => children?.find((child) => child.id === id) ?? null,
    );
    if (local && remote) return [mergeFields({ base, local, remote }, linkedKeys)];
    const added = base ? null : (local ?? remote);
    return added ? [{ value: added, hasConflict: false }] : [];
  });
  return {
    value: results.map(({ value }) => value),
    hasConflict: results.some(({ hasConflict }) => hasConflict),
  };
}

/** Keeps a review only when the merged content is exactly what its vet saw. */
function restoreReview(merged: Visit, { base, local, remote }: Versions<Visit>): Visit {
  const hasNewLocalReview = local.reviewedAt !== base?.reviewedAt;
  const reviewed = (hasNewLocalReview ? [remote, local] : [remote]).find(
    (visit) => visit.status === 'reviewed' && hasSameReviewContent(visit, merged),
  );
  if (reviewed === undefined) return merged;
  const { status, reviewedBy, reviewedAt } = reviewed;
  return { ...merged, status, reviewedBy, reviewedAt };
}

/**
 * Removes from base each recording that local deleted without having seen a vet's decision on it.
 * The merge then keeps that recording as an addition of remote.
 */
function omitOverruledDeletions({ base, local, remote }: Versions<Visit>): Versions<Visit> {
  if (base === null) return { base, local, remote };
  const isOverruled = (id: string): boolean =>
    !local.recordings.some((recording) => recording.id === id) &&
    !hasVetDecision(base, id) &&
    hasVetDecision(remote, id);
  const recordings = base.recordings.filter(({ id }) => !isOverruled(id));
  return { base: omitDetachedAnalyses({ ...base, recordings }), local, remote };
}

export function mergeVisit(storedVersions: Versions<Visit>): Visit {
  const versions = omitOverruledDeletions(storedVersions);
  const fields = mergeFields(
    selectVersions(versions, (visit) =>
      clearReview({ ...visit, clinicianNotes: '', recordings: [], analyses: [] }),
    ),
  );
  const recordings = mergeChildren(selectVersions(versions, (visit) => visit.recordings));
  const analyses = mergeChildren(
    selectVersions(versions, (visit) => visit.analyses),
    VET_ONLY_ANALYSIS_FIELDS,
  );
  const merged = clearReview(
    omitDetachedAnalyses({
      ...fields.value,
      clinicianNotes: mergeNotes(selectVersions(versions, (visit) => visit.clinicianNotes)),
      recordings: recordings.value,
      analyses: analyses.value,
    }),
  );
  const hasConflict = fields.hasConflict || recordings.hasConflict || analyses.hasConflict;
  return hasConflict ? merged : restoreReview(merged, versions);
}
