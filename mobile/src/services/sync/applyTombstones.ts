import { inArray } from 'drizzle-orm';
import type { Transaction } from '../database/Connection';
import { deferredRows, type SyncedTableName } from '../database/schema';
import { deleteDeferredRows } from '../database/tables/deferredRows';
import { patientTable } from '../database/tables/patientTable';
import {
  cancelPendingChange,
  deletePendingChanges,
  readPendingChanges,
} from '../database/tables/pendingChanges';
import { listVisitIds, visitTable } from '../database/tables/visitTable';
import { storeOrphanedPatients, storeOrphanedVisits } from './orphanedWork';

async function deleteVisits(transaction: Transaction, ids: string[]): Promise<void> {
  const retainedPaths = await storeOrphanedVisits(transaction, ids);
  await visitTable.deleteRows(transaction, ids);
  retainedPaths.forEach((path) => transaction.obsoletePaths.delete(path));
}

async function deletePatients(transaction: Transaction, ids: string[]): Promise<void> {
  const { orm } = transaction;
  const visitIds = await listVisitIds(orm, ids);
  await deleteVisits(transaction, visitIds);
  // One of these visits may exist under another patient, which the answer to its push will tell.
  for (const change of await readPendingChanges(orm, visitTable, visitIds)) {
    await cancelPendingChange(orm, visitTable, change);
  }
  await storeOrphanedPatients(orm, ids);
  await patientTable.deleteRows(transaction, ids);
  await orm.delete(deferredRows).where(inArray(deferredRows.patientId, ids));
}

/** Deletes what the server has deleted. Unsent work on it is kept, to be offered back. */
export async function applyTombstones(
  transaction: Transaction,
  tableName: SyncedTableName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await (tableName === 'patients' ? deletePatients : deleteVisits)(transaction, ids);
  await deletePendingChanges(transaction.orm, tableName, ids);
  await deleteDeferredRows(transaction.orm, tableName, ids);
}
