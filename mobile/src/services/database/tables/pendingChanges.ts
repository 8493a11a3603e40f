import type { ErrorResponse } from '@thrum/core/api';
import type { PendingChange } from '@thrum/core/sync';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Orm, Transaction } from '../Connection';
import { pendingChanges, type SyncedTableName } from '../schema';
import { resolveDetachedFiles } from './dependentFiles';
import type { SyncedTable } from './SyncedTable';

const EDIT_TIME_RESOLUTION_MS = 600_000;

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

async function writePendingChanges<TRecord>(
  orm: Orm,
  { name: tableName }: SyncedTable<TRecord>,
  changes: PendingChange<TRecord>[],
  rejection: ErrorResponse | null = null,
): Promise<void> {
  await orm
    .insert(pendingChanges)
    .values(changes.map((change) => ({ tableName, recordId: change.id, change, rejection })))
    .onConflictDoUpdate({
      target: [pendingChanges.tableName, pendingChanges.recordId],
      set: { change: sql`excluded.change`, rejection },
    });
}

export function writePendingChange<TRecord>(
  orm: Orm,
  table: SyncedTable<TRecord>,
  change: PendingChange<TRecord>,
  rejection: ErrorResponse | null = null,
): Promise<void> {
  return writePendingChanges(orm, table, [change], rejection);
}

export async function deletePendingChanges(
  orm: Orm,
  tableName: SyncedTableName,
  ids: string[],
): Promise<void> {
  await orm.delete(pendingChanges).where(matchRecords(tableName, ids));
}

/** Drops the unsent edits. The record stays queued: its push returns what pulls have skipped. */
export async function cancelPendingChange<TRecord>(
  orm: Orm,
  table: SyncedTable<TRecord>,
  change: PendingChange<TRecord>,
): Promise<void> {
  if (change.baseRecord === null) return deletePendingChanges(orm, table.name, [change.id]);
  const sentChange = change.sentChange?.isLost ? change.sentChange : null;
  await writePendingChange(orm, table, { ...change, record: change.baseRecord, sentChange });
}

/** Returns each record's queued change, or a new one that is based on the stored row. */
export async function getOrCreateChanges<TRecord extends { id: string }>(
  orm: Orm,
  table: SyncedTable<TRecord>,
  ids: string[],
): Promise<PendingChange<TRecord>[]> {
  const queuedChanges = await readPendingChanges(orm, table, ids);
  const changeById = new Map(queuedChanges.map((change) => [change.id, change]));
  const unqueuedIds = ids.filter((id) => !changeById.has(id));
  const rows = unqueuedIds.length === 0 ? [] : await table.readRows(orm, unqueuedIds);
  const rowById = new Map(rows.map((row) => [row.record.id, row]));
  return ids.map((id) => {
    const { record, revision } = rowById.get(id) ?? { record: null, revision: 0 };
    const baseFields = { baseRevision: revision, baseRecord: record };
    const initialFields = { editTimesMs: [], seenVisitRevisions: {}, sentChange: null };
    return (
      changeById.get(id) ?? { id, ...baseFields, record, deletedRecord: null, ...initialFields }
    );
  });
}

function addEditTime(editTimesMs: number[], nowMs: number): number[] {
  const isCovered = editTimesMs.some(
    (timeMs) => Math.abs(timeMs - nowMs) < EDIT_TIME_RESOLUTION_MS,
  );
  return isCovered ? editTimesMs : [...editTimesMs, nowMs];
}

/** Stores validated records and queues them for the server. */
export async function saveLocalRecords<TRecord extends { id: string }>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  records: TRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { orm, getNow } = transaction;
  const ids = records.map(({ id }) => id);
  const changes = await getOrCreateChanges(orm, table, ids);
  await writePendingChanges(
    orm,
    table,
    changes.map((change, index) => ({
      ...change,
      record: records[index],
      deletedRecord: null,
      editTimesMs: addEditTime(change.editTimesMs, getNow().getTime()),
    })),
  );
  await table.writeRows(
    transaction,
    records.map((record, index) => ({ record, revision: changes[index].baseRevision })),
  );
  await resolveDetachedFiles(transaction, transaction.change.visitIds);
}

export function saveLocalRecord<TRecord extends { id: string }>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  record: TRecord,
): Promise<void> {
  return saveLocalRecords(transaction, table, [record]);
}

/** Deletes a record and, if it was ever pushed, queues the deletion. */
export async function deleteLocalRecord<TRecord extends { id: string }>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  id: string,
  seenVisitRevisions: Record<string, number> = {},
): Promise<void> {
  const { orm } = transaction;
  const [change] = await getOrCreateChanges(orm, table, [id]);
  if (change.record === null) return;

  await table.deleteRows(transaction, [id]);
  if (change.baseRecord === null && change.sentChange === null) {
    await deletePendingChanges(orm, table.name, [id]);
  } else {
    const deletion = { record: null, deletedRecord: change.record, seenVisitRevisions };
    await writePendingChange(orm, table, { ...change, ...deletion });
  }
  await resolveDetachedFiles(transaction, transaction.change.visitIds);
}
