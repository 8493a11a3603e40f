import { envelopeSyncSchemas, type PullResponse } from '@thrum/core/api';
import type { SyncedRecord } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import { syncCursors, type SyncedTableName } from '../database/schema';
import { applyTombstones } from './applyTombstones';
import { parseOrDeferRows, writeUnqueuedRows } from './deferredRows';
import type { SyncContext, SyncResource } from './syncResources';
import { raiseLastRevision, sendSyncRequest } from './syncState';

/** A page of long recordings, as compressed for transfer. */
const MAX_PAGE_TRANSFER_BYTES = 300_000;

async function readCursor(orm: Orm, tableName: SyncedTableName): Promise<number> {
  const rows = await orm.select().from(syncCursors).where(eq(syncCursors.tableName, tableName));
  return rows.at(0)?.cursor ?? 0;
}

async function storePage<TRecord extends SyncedRecord>(
  transaction: Transaction,
  resource: SyncResource<TRecord>,
  { rows, cursor, hasMore }: PullResponse<unknown>,
): Promise<void> {
  const { orm, change } = transaction;
  change.hasMorePages = hasMore;
  const tableName = resource.table.name;
  const deletedIds = rows.filter(({ record }) => record === null).map(({ id }) => id);
  await applyTombstones(transaction, tableName, deletedIds);

  const liveRows = rows.filter(({ record }) => record !== null);
  const { chunkSize } = resource;
  for (let index = 0; index < liveRows.length; index += chunkSize) {
    const chunk = liveRows.slice(index, index + chunkSize);
    await writeUnqueuedRows(transaction, resource, await parseOrDeferRows(orm, resource, chunk));
  }
  await raiseLastRevision(orm, cursor);
  await orm
    .insert(syncCursors)
    .values({ tableName, cursor })
    .onConflictDoUpdate({ target: syncCursors.tableName, set: { cursor } });
}

/** Stores each page with its cursor, so that an interrupted pull resumes where it stopped. */
export async function pullChanges<TRecord extends SyncedRecord>(
  context: SyncContext,
  resource: SyncResource<TRecord>,
  onMorePages: () => void,
): Promise<void> {
  const { connection } = context.database;

  async function fetchPage(cursor: number): Promise<PullResponse<unknown>> {
    const request = { url: resource.path, params: { cursor, limit: resource.pullPageSize } };
    const response = await sendSyncRequest(context, MAX_PAGE_TRANSFER_BYTES, request);
    return envelopeSyncSchemas.pullResponse.parse(response.data);
  }

  function savePage(page: PullResponse<unknown>): Promise<void> {
    return connection.runTransaction(
      (transaction) => storePage(transaction, resource, page),
      'sync',
    );
  }

  let page = await fetchPage(
    await connection.runQuery((orm) => readCursor(orm, resource.table.name)),
  );
  while (page.hasMore) {
    onMorePages();
    // The next page downloads during the write. Both settle first, so that none outlives the run.
    const tasks = [fetchPage(page.cursor), savePage(page)] as const;
    await Promise.allSettled(tasks);
    [page] = await Promise.all(tasks);
  }
  if (page.rows.length > 0) await savePage(page);
}
