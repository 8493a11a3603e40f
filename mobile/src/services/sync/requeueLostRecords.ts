import type { RevisionRange } from '@thrum/core/api';
import { getRecordingFilePath } from '@thrum/core/records';
import { clearForeignSignatures } from '@thrum/core/sync';
import { between, type Column, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/Connection';
import { patients, syncCursors, visits } from '../database/schema';
import { markAudioUnsent } from '../database/tables/markAudioUnsent';
import { patientTable } from '../database/tables/patientTable';
import { writePendingChange } from '../database/tables/pendingChanges';
import type { SyncedTable } from '../database/tables/SyncedTable';
import { visitTable } from '../database/tables/visitTable';

/** With no ancestor, the merge does not read what the server's older version lacks as deleted. */
async function queueAsNewRecord<TRecord extends { id: string }>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  record: TRecord,
): Promise<void> {
  await table.writeRows(transaction, [{ record, revision: 0 }]);
  await writePendingChange(transaction.orm, table, {
    id: record.id,
    baseRevision: 0,
    baseRecord: null,
    record,
    isEmptied: false,
    sentChange: null,
  });
}

/**
 * Queues the records, with their audio, that the server lost by restoring a backup, and restarts
 * the pull. Afterwards no row or cursor is in lostRange, so a repeated call changes nothing.
 */
export async function requeueLostRecords(
  transaction: Transaction,
  lostRange: RevisionRange,
  userId: string,
): Promise<void> {
  const { orm, files } = transaction;
  const matchLostRange = (revision: Column): SQL =>
    between(revision, lostRange.first, lostRange.last);

  for (const { record } of await orm
    .select()
    .from(patients)
    .where(matchLostRange(patients.revision))) {
    await queueAsNewRecord(transaction, patientTable, record);
  }
  for (const { record } of await orm.select().from(visits).where(matchLostRange(visits.revision))) {
    await queueAsNewRecord(transaction, visitTable, clearForeignSignatures(record, userId));
    for (const recording of record.recordings) {
      const hasAudio = await files.hasFile(getRecordingFilePath(recording.id));
      if (hasAudio) await markAudioUnsent(orm, [recording]);
    }
  }
  const lostCursors = await orm
    .select()
    .from(syncCursors)
    .where(matchLostRange(syncCursors.cursor));
  if (lostCursors.length > 0) await orm.delete(syncCursors);
}
