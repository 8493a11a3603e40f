import type { Transaction } from '../database/Connection';
import { deletePendingChanges } from '../database/tables/pendingChanges';
import { storeOrphanedRecordings } from './orphanedRecordings';
import type { SyncResource } from './syncResources';

/** A tombstone overrides local edits. Unsent recordings and notes move to orphanedVisits. */
export async function applyTombstones<TRecord>(
  transaction: Transaction,
  resource: SyncResource<TRecord>,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { orm, obsoletePaths } = transaction;
  const retainedPaths = await storeOrphanedRecordings(orm, await resource.listVisitIds(orm, ids));
  await resource.table.deleteRows(transaction, ids);
  await deletePendingChanges(orm, resource.table, ids);
  retainedPaths.forEach((path) => obsoletePaths.delete(path));
}
