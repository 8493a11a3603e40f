import type { SyncRow } from '@thrum/core/api';
import type { SyncedRecord } from '@thrum/core/records';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import { deferredRows, patients } from '../database/schema';
import { deleteDeferredRows, writeDeferredRows } from '../database/tables/deferredRows';
import { readPendingChanges } from '../database/tables/pendingChanges';
import { patientResource, visitResource, type SyncResource } from './syncResources';

/**
 * Returns the rows that this phone can store, parsed. It defers the others: those that a later
 * release wrote in a form that this one cannot read, and visits whose patient is not here.
 */
export async function parseOrDeferRows<TRecord extends SyncedRecord>(
  orm: Orm,
  resource: SyncResource<TRecord>,
  rows: SyncRow<unknown>[],
): Promise<SyncRow<TRecord>[]> {
  const { table, serverRecordSchema: schema } = resource;
  const records = rows.map(({ record }) =>
    record === null ? null : schema.safeParse(record).data,
  );
  const missingParents = await resource.findMissingParents(
    orm,
    records.flatMap((record) => record ?? []),
  );
  const parsedRows: SyncRow<TRecord>[] = [];
  const blockedRows: (SyncRow<unknown> & { patientId: string | null })[] = [];
  for (const [index, row] of rows.entries()) {
    const record = records[index];
    const patientId = missingParents.get(row.id) ?? null;
    if (record === undefined || patientId !== null) blockedRows.push({ ...row, patientId });
    else parsedRows.push({ ...row, record });
  }
  const parsedIds = parsedRows.map(({ id }) => id);
  await deleteDeferredRows(orm, table.name, parsedIds);
  await writeDeferredRows(orm, table.name, blockedRows);
  return parsedRows;
}

/** Skips rows with a queued change: pushing that change returns the server's row for a merge. */
export async function writeUnqueuedRows<TRecord extends SyncedRecord>(
  transaction: Transaction,
  { table }: SyncResource<TRecord>,
  rows: SyncRow<TRecord>[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  const queuedChanges = await readPendingChanges(transaction.orm, table, ids);
  const queuedIds = new Set(queuedChanges.map(({ id }) => id));
  await table.writeRows(
    transaction,
    rows.flatMap(({ id, record, revision }) =>
      record === null || queuedIds.has(id) ? [] : [{ record, revision }],
    ),
  );
}

async function releaseRows<TRecord extends SyncedRecord>(
  transaction: Transaction,
  resource: SyncResource<TRecord>,
  filter: SQL,
): Promise<number> {
  const { orm } = transaction;
  const isInTable = eq(deferredRows.tableName, resource.table.name);
  const idRows = await orm
    .select({ id: deferredRows.id })
    .from(deferredRows)
    .where(and(isInTable, filter));
  let releasedCount = 0;
  for (let index = 0; index < idRows.length; index += resource.chunkSize) {
    const ids = idRows.slice(index, index + resource.chunkSize).map(({ id }) => id);
    const rows = await orm
      .select()
      .from(deferredRows)
      .where(and(isInTable, inArray(deferredRows.id, ids)));
    const parsedRows = await parseOrDeferRows(orm, resource, rows);
    await writeUnqueuedRows(transaction, resource, parsedRows);
    releasedCount += parsedRows.length;
  }
  return releasedCount;
}

/** Stores the deferred visits whose patient is here now, and returns their number. */
export function releaseDeferredVisits(transaction: Transaction): Promise<number> {
  const patientIds = transaction.orm.select({ id: patients.id }).from(patients);
  return releaseRows(transaction, visitResource, inArray(deferredRows.patientId, patientIds));
}

/** Reads the unreadable rows again, which succeeds once the app has been updated. */
export async function releaseUnreadableRows(transaction: Transaction): Promise<void> {
  await releaseRows(transaction, patientResource, isNull(deferredRows.patientId));
  await releaseRows(transaction, visitResource, isNull(deferredRows.patientId));
  await releaseDeferredVisits(transaction);
}
