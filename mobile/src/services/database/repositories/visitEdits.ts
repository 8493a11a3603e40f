import {
  applyVisitEdit,
  getLastWeighing,
  getVisitDate,
  getVisitDateFields,
  hasOverride,
  keepHeartFailure,
  removeRecording,
  removeVisitRechecks,
  toCalendarDate,
} from '@thrum/core/assessment';
import { visitSchema, type Analysis, type Visit } from '@thrum/core/records';
import { isSameValue, omitDetachedAnalyses } from '@thrum/core/sync';
import { eq } from 'drizzle-orm';
import type { Orm, Transaction } from '../Connection';
import { reports } from '../schema';
import { deleteLocalRecord, saveLocalRecord } from '../tables/pendingChanges';
import { omitUnfinishedAnalyses, replaceUnfinishedAnalyses } from '../tables/unfinishedAnalyses';
import { visitTable } from '../tables/visitTable';
import { requirePatient, updatePatient } from './patientEdits';
import { listVisits, readVisit, requireVisit } from './visitQueries';

/**
 * Returns timestamp, or the millisecond after the newest sibling when that is later. A retake then
 * sorts last even when this phone's clock is behind the clock that dated its siblings.
 */
export function getTimestampAfter(siblings: { createdAt: string }[], timestamp: string): string {
  const earliestTimesMs = siblings.map(({ createdAt }) => Date.parse(createdAt) + 1);
  return new Date(Math.max(Date.parse(timestamp), ...earliestTimesMs)).toISOString();
}

function orderAddedAnalyses(previousVisit: Visit, editedVisit: Visit): Analysis[] {
  const previousIds = new Set(previousVisit.analyses.map(({ id }) => id));
  return editedVisit.analyses.map((analysis) =>
    previousIds.has(analysis.id)
      ? analysis
      : { ...analysis, createdAt: getTimestampAfter(previousVisit.analyses, analysis.createdAt) },
  );
}

async function getCarriedWeightKg(
  orm: Orm,
  patientId: string,
  calendarDate: string,
): Promise<number> {
  const patient = await requirePatient(orm, patientId);
  return getLastWeighing(patient, await listVisits(orm, patientId), calendarDate).weightKg;
}

/** Returns a visit that is not stored yet. */
export async function createEmptyVisit(
  { orm, createId }: Transaction,
  patientId: string,
  date: string,
): Promise<Visit> {
  return visitSchema.parse({
    id: createId(),
    patientId,
    ...getVisitDateFields(date),
    weightKg: await getCarriedWeightKg(orm, patientId, toCalendarDate(date)),
    isWeightMeasured: false,
    status: 'draft',
    clinicianNotes: '',
    reviewedBy: null,
    reviewedAt: null,
  });
}

/** Validates editedVisit, derives its status and stores it. It queues only a change that syncs. */
export async function saveVisitEdit(
  transaction: Transaction,
  previousVisit: Visit,
  editedVisit: Visit,
  { isNew } = { isNew: false },
): Promise<Visit> {
  const validVisit = omitDetachedAnalyses(visitSchema.parse(editedVisit));
  const visit = { ...validVisit, analyses: orderAddedAnalyses(previousVisit, validVisit) };
  const previousRecord = omitUnfinishedAnalyses(previousVisit);
  const editedRecord = omitUnfinishedAnalyses(visit);

  const isChanged = isNew || !isSameValue(previousRecord, editedRecord);
  const record = isChanged ? applyVisitEdit(previousRecord, editedRecord) : previousRecord;
  if (isChanged) await saveLocalRecord(transaction, visitTable, record);
  await replaceUnfinishedAnalyses(transaction, visit);
  return { ...record, analyses: visit.analyses };
}

export async function createVisit(
  transaction: Transaction,
  patientId: string,
  edit: (visit: Visit) => Visit,
): Promise<Visit> {
  const visit = await createEmptyVisit(transaction, patientId, transaction.getNow().toISOString());
  return saveVisitEdit(transaction, visit, edit(visit), { isNew: true });
}

export async function updateVisit(
  transaction: Transaction,
  visitId: string,
  edit: (visit: Visit) => Visit,
): Promise<Visit> {
  const storedVisit = await requireVisit(transaction.orm, visitId);
  return saveVisitEdit(transaction, storedVisit, edit(storedVisit));
}

export async function moveVisit(
  transaction: Transaction,
  visitId: string,
  patientId: string,
): Promise<Visit> {
  const visit = await requireVisit(transaction.orm, visitId);
  if (visit.patientId === patientId) return visit;
  const carriedWeightKg = await getCarriedWeightKg(transaction.orm, patientId, getVisitDate(visit));
  const weightKg = visit.isWeightMeasured === false ? carriedWeightKg : visit.weightKg;
  await updatePatient(transaction, visit.patientId, (patient) =>
    removeVisitRechecks(patient, visitId),
  );
  return saveVisitEdit(transaction, visit, { ...visit, patientId, weightKg });
}

export async function deleteVisit(transaction: Transaction, visitId: string): Promise<void> {
  const visit = await readVisit(transaction.orm, visitId);
  if (visit === null) return;
  const patientVisits = await listVisits(transaction.orm, visit.patientId);
  await updatePatient(transaction, visit.patientId, (patient) =>
    keepHeartFailure(patient, patientVisits, visitId),
  );
  await deleteLocalRecord(transaction, visitTable, visitId);
}

function isEmptyVisit(visit: Visit): boolean {
  return (
    visit.recordings.length + visit.gradesByEar.length + visit.reportTexts.length === 0 &&
    visit.clinicianNotes === '' &&
    visit.heartFailure === 'none' &&
    visit.isWeightMeasured !== true &&
    visit.signature === null &&
    Object.values(visit.findings).every((value) => value === null)
  );
}

export async function deleteRecording(
  transaction: Transaction,
  visitId: string,
  recordingId: string,
): Promise<Visit | null> {
  const visit = await readVisit(transaction.orm, visitId);
  if (!visit?.recordings.some(({ id }) => id === recordingId)) return visit;
  return saveVisitEdit(transaction, visit, removeRecording(visit, recordingId));
}

export async function discardRecording(
  transaction: Transaction,
  visitId: string,
  recordingId: string,
): Promise<Visit | null> {
  const { orm } = transaction;
  const hasDecision = (await readVisit(orm, visitId))?.analyses.some(hasOverride);
  const hasReport = (await orm.$count(reports, eq(reports.visitId, visitId))) > 0;
  const visit = await deleteRecording(transaction, visitId, recordingId);
  if (visit === null || hasDecision || hasReport || !isEmptyVisit(visit)) return visit;
  await deleteLocalRecord(transaction, visitTable, visitId);
  return null;
}
