import { clearReview } from '@thrum/core/clinical';
import {
  getRecordingFilePath,
  VET_ONLY_ANALYSIS_FIELDS,
  type Analysis,
  type Visit,
} from '@thrum/core/records';
import { omitDetachedAnalyses } from '@thrum/core/sync';
import { and, eq, inArray } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import {
  createPatient,
  readPatient,
  requirePatient,
} from '../database/repositories/patientRepository';
import { markAudioUnsent } from '../database/repositories/saveRecording';
import { requireVisit } from '../database/repositories/visitQueries';
import { audioFiles, orphanedVisits } from '../database/schema';
import { saveLocalRecord } from '../database/tables/pendingChanges';
import { omitUnfinishedAnalyses } from '../database/tables/unfinishedAnalyses';
import { visitTable } from '../database/tables/visitTable';
import type { OrphanedRecordings } from './SyncStatus';

function listFilePaths(visit: Visit): string[] {
  return visit.recordings.map(({ id }) => getRecordingFilePath(id));
}

/** Copies the unsent recordings of visits that are about to be deleted. Returns their paths. */
export async function storeOrphanedRecordings(orm: Orm, visitIds: string[]): Promise<string[]> {
  const unsentRows = await orm
    .select()
    .from(audioFiles)
    .where(and(eq(audioFiles.isUnsent, true), inArray(audioFiles.visitId, visitIds)));
  const unsentIds = unsentRows.map(({ recordingId }) => recordingId);

  for (const id of new Set(unsentRows.map(({ visitId }) => visitId))) {
    const stored = omitUnfinishedAnalyses(await requireVisit(orm, id));
    const recordings = stored.recordings.filter((recording) => unsentIds.includes(recording.id));
    const visit = omitDetachedAnalyses({ ...stored, recordings });
    const patient = await requirePatient(orm, visit.patientId);
    await orm.insert(orphanedVisits).values({ id, patientId: patient.id, patient, visit });
  }
  return unsentIds.map(getRecordingFilePath);
}

export async function listOrphanedRecordings(orm: Orm): Promise<OrphanedRecordings[]> {
  const byPatientId = new Map<string, OrphanedRecordings>();
  for (const { patientId, patient, visit } of await orm.select().from(orphanedVisits)) {
    byPatientId.set(patientId, {
      patientId,
      patientName: patient.name,
      isPatientDeleted: (await readPatient(orm, patientId)) === null,
      recordingCount: (byPatientId.get(patientId)?.recordingCount ?? 0) + visit.recordings.length,
    });
  }
  return [...byPatientId.values()];
}

/** The server refuses a new analysis that is signed by anyone but the user who pushes it. */
function clearForeignSignatures(analysis: Analysis, userId: string): Analysis {
  const signatures = [analysis.overriddenBy, analysis.retakeConfirmedBy];
  if (signatures.every((signature) => signature === null || signature === userId)) return analysis;
  return { ...analysis, ...Object.fromEntries(VET_ONLY_ANALYSIS_FIELDS.map((key) => [key, null])) };
}

/** Every id is new, because the server keeps the old ones as deleted. */
async function saveVisitCopy(
  transaction: Transaction,
  source: Visit,
  userId: string,
): Promise<void> {
  const { createId, createFile, files, orm } = transaction;
  const visit: Visit = { ...source, id: createId(), recordings: [], analyses: [] };
  for (const recording of source.recordings) {
    const recordingId = createId();
    const filePath = getRecordingFilePath(recordingId);
    await createFile(filePath, await files.readBytes(getRecordingFilePath(recording.id)));
    visit.recordings.push({ ...recording, id: recordingId, visitId: visit.id, filePath });
    for (const analysis of source.analyses) {
      if (analysis.recordingId !== recording.id) continue;
      visit.analyses.push({
        ...clearForeignSignatures(analysis, userId),
        id: createId(),
        recordingId,
      });
    }
  }
  await saveLocalRecord(transaction, visitTable, clearReview(visit));
  await markAudioUnsent(orm, visit.recordings);
}

/** Returns the removed rows. Their files are deleted after the commit. */
export async function deleteOrphanedRecordings(
  { orm, obsoletePaths }: Transaction,
  patientId: string,
): Promise<(typeof orphanedVisits.$inferSelect)[]> {
  const rows = await orm
    .delete(orphanedVisits)
    .where(eq(orphanedVisits.patientId, patientId))
    .returning();
  rows.flatMap(({ visit }) => listFilePaths(visit)).forEach((path) => obsoletePaths.add(path));
  return rows;
}

/** Saves the recordings in new visits, under a new patient when theirs was deleted. */
export async function restoreOrphanedRecordings(
  transaction: Transaction,
  patientId: string,
  userId: string,
): Promise<void> {
  const rows = await deleteOrphanedRecordings(transaction, patientId);
  if (rows.length === 0) return;
  const patient =
    (await readPatient(transaction.orm, patientId)) ??
    (await createPatient(transaction, rows[0].patient));
  for (const { visit } of rows) {
    await saveVisitCopy(transaction, { ...visit, patientId: patient.id }, userId);
  }
}
