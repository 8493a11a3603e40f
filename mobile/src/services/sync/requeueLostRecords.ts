import { missingAudioSchema, type RevisionRange } from '@thrum/core/api';
import { AUDIO_DIRECTORY, getRecordingFilePath, type SyncedRecord } from '@thrum/core/records';
import { findRange } from '@thrum/core/sync';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../database/Connection';
import {
  audioFiles,
  clinic,
  deferredRows,
  patients,
  pendingChanges,
  syncCursors,
  visits,
} from '../database/schema';
import { patientTable } from '../database/tables/patientTable';
import { getOrCreateChanges, writePendingChange } from '../database/tables/pendingChanges';
import type { SyncedTable } from '../database/tables/SyncedTable';
import { visitTable } from '../database/tables/visitTable';
import type { SyncContext } from './syncResources';
import { readSyncState } from './syncState';

/**
 * Queues each version that has a revision in lostRange, ahead of any unsent edit of it, and returns
 * those versions' ids.
 */
async function queueLostVersions<TRecord extends SyncedRecord>(
  { orm, createId }: Transaction,
  table: SyncedTable<TRecord>,
  { first, last }: RevisionRange,
): Promise<string[]> {
  const rowTable = table.name === 'patients' ? patients : visits;
  const baseRevision = sql`${pendingChanges.change} ->> '$.baseRevision'`;
  const queuedIds = orm
    .select({ id: pendingChanges.recordId })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.tableName, table.name), between(baseRevision, first, last)));
  const idRows = await orm
    .select({ id: rowTable.id })
    .from(rowTable)
    .where(between(rowTable.revision, first, last))
    .union(queuedIds);

  for (const { id } of idRows) {
    const [change] = await getOrCreateChanges(orm, table, [id]);
    const sentChange = { changeId: createId(), record: change.baseRecord, isLost: true };
    await writePendingChange(orm, table, { ...change, sentChange });
  }
  return idRows.map(({ id }) => id);
}

/** Queues the audio files on this phone that belong to visitIds or have one of recordingIds. */
async function queueLostAudio(
  { orm, files }: Transaction,
  visitIds: string[],
  recordingIds: string[],
): Promise<void> {
  const storedPaths = new Set(await files.listFiles(AUDIO_DIRECTORY));
  // Each list is bound as one JSON value, since it can exceed SQLite's parameter limit.
  const rows = await orm.select({ id: audioFiles.recordingId }).from(audioFiles).where(sql`
    ${audioFiles.visitId} IN (SELECT value FROM json_each(${JSON.stringify(visitIds)}))
    OR ${audioFiles.recordingId} IN (SELECT value FROM json_each(${JSON.stringify(recordingIds)}))`);
  for (const { id } of rows.filter((row) => storedPaths.has(getRecordingFilePath(row.id)))) {
    await orm.update(audioFiles).set({ isUnsent: true }).where(eq(audioFiles.recordingId, id));
  }
}

/**
 * Does nothing unless the server has lost this phone's last revision in a restore. It then queues
 * the records and audio that the server lost, and restarts the pull from the beginning.
 */
export async function requeueLostRecords(
  { database: { connection }, http, signal }: SyncContext,
  lostRanges: RevisionRange[],
): Promise<void> {
  const { lastRevision } = await connection.runQuery(readSyncState);
  const lostRange = findRange(lostRanges, lastRevision);
  if (lostRange === undefined) return;

  const response = await http.get('/recordings/missing-audio', { signal });
  const { recordingIds } = missingAudioSchema.parse(response.data);
  await connection.runTransaction(async (transaction) => {
    const { orm } = transaction;
    await queueLostVersions(transaction, patientTable, lostRange);
    const visitIds = await queueLostVersions(transaction, visitTable, lostRange);
    await queueLostAudio(transaction, visitIds, recordingIds);
    await orm.delete(deferredRows);
    await orm.delete(syncCursors);
    await orm.update(clinic).set({ lastRevision: lostRange.first - 1 });
  }, 'sync');
}
