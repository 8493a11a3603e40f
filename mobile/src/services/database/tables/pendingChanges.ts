import type { ErrorResponse } from '@thrum/core/api';
import type { PendingChange } from '@thrum/core/sync';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Orm, Transaction } from '../Connection';
import { pendingChanges, type SyncedTableName } from '../schema';
import type { SyncedTable } from './SyncedTable';

function matchRecords(tableName: SyncedTableName, ids: string[]): SQL | undefined {
  return and(eq(pendingChanges.tableName, tableName), inArray(pendingChanges.recordId, ids));
}

export async function readPendingChanges<TRecord>(
  orm: Orm,
  table: SyncedTable<TRecord>,
  ids: string[],
): Promise<PendingChange<TRecord>[]> {
  const rows = await orm.select().from(pendingChanges).where(matchRecords(table.name, ids));
  return rows.map(({ change }) => table.pendingChangeSchema.parse(change));
}

export async function writePendingChange<TRecord>(
  orm: Orm,
  table: SyncedTable<TRecord>,
  change: PendingChange<TRecord>,
  rejection: ErrorResponse | null = null,
): Promise<void> {
  await orm
    .insert(pendingChanges)
    .values({ tableName: table.name, recordId: change.id, change, rejection })
    .onConflictDoUpdate({
      target: [pendingChanges.tableName, pendingChanges.recordId],
      set: { change: sql`excluded.change`, rejection },
    });
}

export async function deletePendingChanges<TRecord>(
  orm: Orm,
  table: SyncedTable<TRecord>,
  ids: string[],
): Promise<void> {
  await orm.delete(pendingChanges).where(matchRecords(table.name, ids));
}

/** Returns the record's queued change, or a new one that is based on the stored row. */
async function getOrCreateChange<TRecord>(
  orm: Orm,
  table: SyncedTable<TRecord>,
  id: string,
): Promise<PendingChange<TRecord>> {
  const queuedChange = (await readPendingChanges(orm, table, [id])).at(0);
  if (queuedChange) return queuedChange;
  const { record, revision } = (await table.readRow(orm, id)) ?? { record: null, revision: 0 };
  return {
    id,
    baseRevision: revision,
    baseRecord: record,
    record,
    isEmptied: false,
    sentChange: null,
  };
}

/** Stores a validated record and queues it for the server. */
export async function saveLocalRecord<TRecord extends { id: string }>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  record: TRecord,
): Promise<void> {
  const change = await getOrCreateChange(transaction.orm, table, record.id);
  await writePendingChange(transaction.orm, table, { ...change, record, isEmptied: false });
  await table.writeRows(transaction, [{ record, revision: change.baseRevision }]);
}

/**
 * Deletes a record and, if it was ever pushed, queues the deletion. Pass emptiedRecord when the
 * record is deleted only because an edit left it empty: see PendingChange.isEmptied.
 */
export async function deleteLocalRecord<TRecord>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  id: string,
  emptiedRecord: TRecord | null = null,
): Promise<void> {
  const change = await getOrCreateChange(transaction.orm, table, id);
  if (change.record === null || change.isEmptied) return;

  await table.deleteRows(transaction, [id]);
  if (change.baseRevision === 0 && change.sentChange === null) {
    await deletePendingChanges(transaction.orm, table, [id]);
  } else {
    const isEmptied = emptiedRecord !== null;
    await writePendingChange(transaction.orm, table, {
      ...change,
      record: emptiedRecord,
      isEmptied,
    });
  }
}
