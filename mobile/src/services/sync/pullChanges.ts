import type { PullResponse } from '@thrum/core/api';
import { eq } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import { syncCursors, type SyncedTableName } from '../database/schema';
import { readPendingChanges } from '../database/tables/pendingChanges';
import { findMissingPatientIds } from '../database/tables/visitTable';
import { applyTombstones } from './applyTombstones';
import {
  patientResource,
  visitResource,
  type SyncContext,
  type SyncResource,
} from './syncResources';

async function readCursor(orm: Orm, tableName: SyncedTableName): Promise<number> {
  const rows = await orm.select().from(syncCursors).where(eq(syncCursors.tableName, tableName));
  return rows.at(0)?.cursor ?? 0;
}

/** Skips rows with a queued change: pushing that change returns the server's row for a merge. */
async function storePage<TRecord>(
  transaction: Transaction,
  resource: SyncResource<TRecord>,
  { rows, cursor }: PullResponse<TRecord>,
): Promise<void> {
  const { orm } = transaction;
  const { table } = resource;
  const ids = rows.map(({ id }) => id);
  const queuedIds = new Set((await readPendingChanges(orm, table, ids)).map(({ id }) => id));
  const deletedIds = rows.filter(({ record }) => record === null).map(({ id }) => id);
  const updatedRows = rows.flatMap(({ id, record, revision }) =>
    record === null || queuedIds.has(id) ? [] : [{ record, revision }],
  );

  await applyTombstones(transaction, resource, deletedIds);
  await table.writeRows(transaction, updatedRows);
  await orm
    .insert(syncCursors)
    .values({ tableName: table.name, cursor })
    .onConflictDoUpdate({ target: syncCursors.tableName, set: { cursor } });
}

async function pullResource<TRecord>(
  { database: { connection }, http, requestConfig }: SyncContext,
  resource: SyncResource<TRecord>,
  onPageReceived: (page: PullResponse<TRecord>) => Promise<void> | void,
): Promise<void> {
  async function fetchPage(cursor: number): Promise<PullResponse<TRecord>> {
    const params = { cursor, limit: resource.pullPageSize };
    const response = await http.get(resource.path, { ...requestConfig, params });
    return resource.schemas.pullResponse.parse(response.data);
  }

  async function savePage(page: PullResponse<TRecord>): Promise<void> {
    await onPageReceived(page);
    await connection.runTransaction(
      (transaction) => storePage(transaction, resource, page),
      'sync',
    );
  }

  let page = await fetchPage(
    await connection.runQuery((orm) => readCursor(orm, resource.table.name)),
  );
  while (page.hasMore) {
    // The next page downloads during the write. Both settle first, so that none outlives the run.
    const tasks = [fetchPage(page.cursor), savePage(page)] as const;
    await Promise.allSettled(tasks);
    [page] = await Promise.all(tasks);
  }
  if (page.rows.length > 0) await savePage(page);
}

/** Stores each page with its cursor, so that an interrupted pull resumes where it stopped. */
export async function pullChanges(context: SyncContext, onMorePages: () => void): Promise<void> {
  function reportProgress({ hasMore }: PullResponse<unknown>): void {
    if (hasMore) onMorePages();
  }

  await pullResource(context, patientResource, reportProgress);
  await pullResource(context, visitResource, async (page) => {
    reportProgress(page);
    // A visit can belong to a patient that was created after the patients were pulled.
    const visits = page.rows.flatMap(({ record }) => record ?? []);
    const { connection } = context.database;
    const missingIds = await connection.runQuery((orm) => findMissingPatientIds(orm, visits));
    if (missingIds.size > 0) await pullResource(context, patientResource, reportProgress);
  });
}
