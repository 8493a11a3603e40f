import { applyVisitEdit, clearReview } from '../clinical';
import { VET_ONLY_ANALYSIS_FIELDS, type Visit } from '../records';

const NO_VET_DECISION = Object.fromEntries(VET_ONLY_ANALYSIS_FIELDS.map((field) => [field, null]));

/** The server refuses a new review or override that is signed by anyone but the pushing user. */
export function clearForeignSignatures(visit: Visit, userId: string): Visit {
  const isForeign = (signerId: string | null): boolean => signerId !== null && signerId !== userId;
  const analyses = visit.analyses.map((analysis) =>
    isForeign(analysis.overriddenBy) || isForeign(analysis.retakeConfirmedBy)
      ? { ...analysis, ...NO_VET_DECISION }
      : analysis,
  );
  const edited = applyVisitEdit(visit, { ...visit, analyses });
  return isForeign(edited.reviewedBy) ? clearReview(edited) : edited;
}
