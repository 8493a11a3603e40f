import { clearReview } from '@thrum/core/clinical';
import { getRecordingFilePath, type Visit } from '@thrum/core/records';
import { clearForeignSignatures, omitDetachedAnalyses } from '@thrum/core/sync';
import { and, eq, inArray } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import { createPatient, readPatient, requirePatient } from '../database/repositories/patientEdits';
import { requireVisit } from '../database/repositories/visitQueries';
import { audioFiles, orphanedVisits } from '../database/schema';
import { markAudioUnsent } from '../database/tables/markAudioUnsent';
import { readPendingChanges, saveLocalRecord } from '../database/tables/pendingChanges';
import { omitUnfinishedAnalyses } from '../database/tables/unfinishedAnalyses';
import { visitTable } from '../database/tables/visitTable';
import type { OrphanedRecordings } from './SyncStatus';

function listFilePaths(visit: Visit): string[] {
  return visit.recordings.map(({ id }) => getRecordingFilePath(id));
}

async function listVisitIdsWithUnsentNotes(orm: Orm, visitIds: string[]): Promise<string[]> {
  const changes = await readPendingChanges(orm, visitTable, visitIds);
  return changes
    .filter(({ record, baseRecord }) => {
      const notes = record?.clinicianNotes ?? '';
      return notes !== '' && notes !== baseRecord?.clinicianNotes;
    })
    .map(({ id }) => id);
}

/**
 * Copies the unsent recordings and notes of visits that are about to be deleted. Returns the paths
 * of those recordings.
 */
export async function storeOrphanedRecordings(orm: Orm, visitIds: string[]): Promise<string[]> {
  const unsentRows = await orm
    .select()
    .from(audioFiles)
    .where(and(eq(audioFiles.isUnsent, true), inArray(audioFiles.visitId, visitIds)));
  const unsentIds = unsentRows.map(({ recordingId }) => recordingId);
  const orphanedVisitIds = new Set([
    ...unsentRows.map(({ visitId }) => visitId),
    ...(await listVisitIdsWithUnsentNotes(orm, visitIds)),
  ]);

  for (const id of orphanedVisitIds) {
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
    const previous = byPatientId.get(patientId) ?? { recordingCount: 0, hasNotes: false };
    byPatientId.set(patientId, {
      patientId,
      patientName: patient.name,
      isPatientDeleted: (await readPatient(orm, patientId)) === null,
      recordingCount: previous.recordingCount + visit.recordings.length,
      hasNotes: previous.hasNotes || visit.clinicianNotes !== '',
    });
  }
  return [...byPatientId.values()];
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
      visit.analyses.push({ ...analysis, id: createId(), recordingId });
    }
  }
  await saveLocalRecord(
    transaction,
    visitTable,
    clearForeignSignatures(clearReview(visit), userId),
  );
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
