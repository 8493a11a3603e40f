import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/Connection';
import { formDrafts, type SyncedTableName } from '../database/schema';
import { deleteDeferredRows } from '../database/tables/deferredRows';
import { discardUnstoredVisits } from '../database/tables/deleteLocalPatient';
import { patientTable } from '../database/tables/patientTable';
import { deletePendingChanges } from '../database/tables/pendingChanges';
import { listVisitIds, visitTable } from '../database/tables/visitTable';
import { storeAppliedDeletions } from './deletionOutcomes';
import { storeOrphanedPatients, storeOrphanedVisits } from './orphanedWork';

async function deleteVisits(transaction: Transaction, ids: string[]): Promise<void> {
  const retainedPaths = await storeOrphanedVisits(transaction, ids);
  await visitTable.deleteRows(transaction, ids);
  retainedPaths.forEach((path) => transaction.obsoletePaths.delete(path));
}

async function deletePatients(transaction: Transaction, ids: string[]): Promise<void> {
  const { orm } = transaction;
  await deleteVisits(transaction, await listVisitIds(orm, ids));
  await discardUnstoredVisits(orm, ids);
  await storeOrphanedPatients(orm, ids);
  await patientTable.deleteRows(transaction, ids);
}

/** Deletes what the server has deleted. Unsent work on it is kept, to be offered back. */
export async function applyTombstones(
  transaction: Transaction,
  tableName: SyncedTableName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await storeAppliedDeletions(transaction.orm, tableName, ids);
  await (tableName === 'patients' ? deletePatients : deleteVisits)(transaction, ids);
  await deletePendingChanges(transaction.orm, tableName, ids);
  await deleteDeferredRows(transaction.orm, tableName, ids);
  // A draft holds a copy of its record, and its key holds the record's id.
  await transaction.orm
    .delete(formDrafts)
    .where(
      sql`EXISTS (SELECT 1 FROM json_each(${JSON.stringify(ids)}) WHERE instr(${formDrafts.key} || ':', ':' || value || ':'))`,
    );
}
