import {
  applyVisitEdit,
  clearReview,
  hasSameReviewContent,
  markVisitReviewed,
} from '@thrum/core/clinical';
import { visitSchema, type Analysis, type Visit } from '@thrum/core/records';
import { isEmptyVisit, omitDetachedAnalyses } from '@thrum/core/sync';
import type { Transaction } from '../Connection';
import { VisitChangedError } from '../errors';
import { deleteLocalRecord, saveLocalRecord } from '../tables/pendingChanges';
import { omitUnfinishedAnalyses, replaceUnfinishedAnalyses } from '../tables/unfinishedAnalyses';
import { visitTable } from '../tables/visitTable';
import { getTimestampAfter } from './getTimestampAfter';
import { updatePatient } from './patientRepository';
import { listVisits, readVisit, requireVisit } from './visitQueries';

function orderAddedAnalyses(previous: Visit, edited: Visit): Analysis[] {
  const previousIds = new Set(previous.analyses.map(({ id }) => id));
  return edited.analyses.map((analysis) =>
    previousIds.has(analysis.id)
      ? analysis
      : { ...analysis, createdAt: getTimestampAfter(previous.analyses, analysis.createdAt) },
  );
}

async function copyWeightToPatient(transaction: Transaction, visit: Visit): Promise<void> {
  const [newestVisit] = await listVisits(transaction.orm, visit.patientId);
  if (newestVisit.id !== visit.id) return;
  await updatePatient(transaction, visit.patientId, { weightKg: visit.weightKg });
}

export async function updateVisit(
  transaction: Transaction,
  visitId: string,
  edit: (visit: Visit) => Visit,
): Promise<Visit> {
  const stored = await requireVisit(transaction.orm, visitId);
  const parsed = omitDetachedAnalyses(visitSchema.parse(edit(stored)));
  const edited = { ...parsed, analyses: orderAddedAnalyses(stored, parsed) };

  const previous = omitUnfinishedAnalyses(stored);
  const next = applyVisitEdit(previous, omitUnfinishedAnalyses(edited));
  if (next !== previous) await saveLocalRecord(transaction, visitTable, next);
  if (next.weightKg !== previous.weightKg) await copyWeightToPatient(transaction, next);
  await replaceUnfinishedAnalyses(transaction, edited);
  return requireVisit(transaction.orm, visitId);
}

export async function reviewVisit(
  transaction: Transaction,
  displayedVisit: Visit,
  reviewerId: string,
): Promise<Visit> {
  const stored = await requireVisit(transaction.orm, displayedVisit.id);
  const content = omitUnfinishedAnalyses(stored);
  if (!hasSameReviewContent(content, omitUnfinishedAnalyses(displayedVisit))) {
    throw new VisitChangedError(stored.id);
  }
  if (stored.status === 'reviewed') return stored;

  const reviewed = markVisitReviewed(content, reviewerId, transaction.getNow().toISOString());
  await saveLocalRecord(transaction, visitTable, visitSchema.parse(reviewed));
  return { ...reviewed, analyses: stored.analyses };
}

export async function deleteRecording(
  transaction: Transaction,
  visitId: string,
  recordingId: string,
): Promise<Visit | null> {
  const stored = await readVisit(transaction.orm, visitId);
  if (!stored?.recordings.some(({ id }) => id === recordingId)) return stored;

  const recordings = stored.recordings.filter(({ id }) => id !== recordingId);
  const edited = omitDetachedAnalyses({ ...stored, recordings });
  if (!isEmptyVisit(edited)) return updateVisit(transaction, visitId, () => edited);
  await deleteLocalRecord(transaction, visitTable, visitId, clearReview(edited));
  return null;
}
