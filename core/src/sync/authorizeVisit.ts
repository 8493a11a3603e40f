import { applySignature, getSignature, hasOverride } from '../assessment';
import {
  hasVetOnlyValue,
  isLessSevere,
  NO_DECISIONS,
  type Analysis,
  type Decisions,
  type GradeByEar,
  type Recording,
  type ReportText,
  type Signature,
  type Visit,
} from '../records';
import {
  authorizeItems,
  authorizeReplacedValues,
  checkIsOwnId,
  checkIsVet,
  type AuthorizationContext,
} from './authorization';
import { omitDetachedAnalyses } from './mergeVisit';
import { isSameValue } from './recordChanges';
import { DECISION_FIELDS, hasDecision } from './visitDecisions';

/** Returns record with the caller as the author of any new decision, or null if it is forbidden. */
function signDecisions<TRecord extends Analysis | GradeByEar>(
  context: AuthorizationContext,
  path: string,
  record: TRecord,
  storedDecisions: Decisions = NO_DECISIONS,
): TRecord | null {
  const isChanged = (field: keyof Decisions): boolean => record[field] !== storedDecisions[field];
  const isOwnId = (field: 'overriddenBy' | 'retakeConfirmedBy'): boolean =>
    checkIsOwnId(context, `${path}.${field}`, record[field]);
  if (!checkIsVet(context, path)) return null;
  if (isChanged('retakeConfirmedBy') && !isOwnId('retakeConfirmedBy')) return null;

  const hasNewDecision = DECISION_FIELDS.some(
    (field) => isChanged(field) && record[field] !== null,
  );
  if (!hasNewDecision && !isChanged('overriddenBy')) return record;
  if (!isOwnId('overriddenBy')) return null;
  if (!hasOverride(record)) return record;
  const overriddenAt = record.overriddenAt ?? context.now.toISOString();
  return { ...record, overriddenBy: context.user.id, overriddenAt };
}

function authorizeAnalysis(
  context: AuthorizationContext,
  analysis?: Analysis,
  storedAnalysis?: Analysis,
): Analysis | undefined {
  const isProtected = [analysis, storedAnalysis].some((item) => item && hasVetOnlyValue(item));
  if (!isProtected || isSameValue(analysis, storedAnalysis)) return analysis;
  const path = `analyses.${(analysis ?? storedAnalysis)?.id}`;
  if (analysis === undefined) return checkIsVet(context, path) ? undefined : storedAnalysis;
  const signedAnalysis = signDecisions(context, path, analysis, storedAnalysis);
  return signedAnalysis ?? storedAnalysis ?? { ...analysis, ...NO_DECISIONS };
}

/** Moving a take to another site moves the decisions on it too. */
function authorizeRecording(
  context: AuthorizationContext,
  recording: Recording,
  storedVisit: Visit | null,
): Recording {
  const site = storedVisit?.recordings.find(({ id }) => id === recording.id)?.site;
  if (storedVisit === null || site === undefined || site === recording.site) return recording;
  const isAllowed =
    !hasDecision(storedVisit, recording.id) ||
    checkIsVet(context, `recordings.${recording.id}.site`);
  return isAllowed ? recording : { ...recording, site };
}

/**
 * Any member may choose another take, which changes isSetAside. The cause and stage of a removed
 * recording move to a grade by ear with the id of their analysis, and keep their author.
 */
function authorizeGradeByEar(
  context: AuthorizationContext,
  storedAnalyses: Analysis[],
  grade?: GradeByEar,
  storedGrade?: GradeByEar,
): GradeByEar | undefined {
  const path = `gradesByEar.${(grade ?? storedGrade)?.id}`;
  if (grade === undefined) return checkIsVet(context, path) ? undefined : storedGrade;
  if (isSameValue(grade, { ...storedGrade, isSetAside: grade.isSetAside })) return grade;
  const storedDecisions = storedGrade ?? storedAnalyses.find(({ id }) => id === grade.id);
  return signDecisions(context, path, grade, storedDecisions) ?? storedGrade;
}

function authorizeReportText(
  context: AuthorizationContext,
  text?: ReportText,
  storedText?: ReportText,
): ReportText | undefined {
  if (isSameValue(text, storedText)) return text;
  if (storedText?.authorRole === 'vet' && !checkIsVet(context, `reportTexts.${storedText.id}`)) {
    return storedText;
  }
  if (text === undefined) return undefined;
  if (!checkIsOwnId(context, `reportTexts.${text.id}.authorId`, text.authorId)) return storedText;
  return { ...text, authorName: context.user.displayName, authorRole: context.user.role };
}

/** Returns the signature that visit adds, either as such or as only status and reviewedBy. */
function findNewSignature(
  { user, now }: AuthorizationContext,
  visit: Visit,
  storedSignature: Signature | null,
): Signature | null {
  const reviewedBy = visit.reviewedBy ?? user.id;
  const reviewedAt = visit.reviewedAt ?? now.toISOString();
  const isStoredReview =
    reviewedBy === storedSignature?.signerId && reviewedAt === storedSignature.signedAt;
  const signature = isStoredReview
    ? visit.signature
    : getSignature({ ...visit, reviewedBy, reviewedAt });
  return isSameValue(signature, storedSignature) ? null : signature;
}

/** Returns the caller's new signature, or else the stored one. */
function authorizeSignature(
  visit: Visit,
  storedVisit: Visit | null,
  context: AuthorizationContext,
): Signature | null {
  const storedSignature = storedVisit && getSignature(storedVisit);
  const signature = findNewSignature(context, visit, storedSignature);
  const isAllowed =
    signature !== null &&
    checkIsVet(context, 'signature') &&
    checkIsOwnId(context, 'signature.signerId', signature.signerId);
  return isAllowed ? { ...signature, signerName: context.user.displayName } : storedSignature;
}

/**
 * Returns the visit to store, with its status, when context.user writes visit over storedVisit.
 * A review covers sentVisit, which differs from visit if the caller has already corrected it.
 */
export function authorizeVisit(
  visit: Visit,
  storedVisit: Visit | null,
  context: AuthorizationContext,
  sentVisit = visit,
): Visit {
  const storedHeartFailure = storedVisit?.heartFailure ?? 'none';
  const isHeartFailureAllowed =
    !isLessSevere(visit.heartFailure, storedHeartFailure) || checkIsVet(context, 'heartFailure');
  const analyses = authorizeItems(
    omitDetachedAnalyses(visit).analyses,
    storedVisit?.analyses ?? [],
    (...items) => authorizeAnalysis(context, ...items),
  );
  const authorizedVisit = {
    ...visit,
    heartFailure: isHeartFailureAllowed ? visit.heartFailure : storedHeartFailure,
    recordings: authorizeItems(
      visit.recordings,
      storedVisit?.recordings ?? [],
      (item, storedItem) => {
        if (item !== undefined) return authorizeRecording(context, item, storedVisit);
        // An analysis that the caller may not remove keeps its recording.
        return analyses.some(({ recordingId }) => recordingId === storedItem?.id)
          ? storedItem
          : undefined;
      },
    ),
    analyses,
    gradesByEar: authorizeItems(visit.gradesByEar, storedVisit?.gradesByEar ?? [], (...items) =>
      authorizeGradeByEar(context, storedVisit?.analyses ?? [], ...items),
    ),
    reportTexts: authorizeItems(visit.reportTexts, storedVisit?.reportTexts ?? [], (...items) =>
      authorizeReportText(context, ...items),
    ),
    replacedValues: authorizeReplacedValues(context, visit, storedVisit),
  };
  return applySignature(authorizedVisit, authorizeSignature(sentVisit, storedVisit, context));
}
