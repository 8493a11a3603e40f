import type { PushResult, SyncChange } from '@thrum/core/api';
import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import { patients, pendingChanges, visits, type SyncedTableName } from '../database/schema';
import { writePendingChange } from '../database/tables/pendingChanges';
import { getErrorStatus } from '../http/httpErrors';
import { applyPushResult, TOO_LARGE_REJECTION } from './applyPushResult';
import type { SyncContext, SyncResource } from './syncResources';

/** Both are far below the server's limits, so that a request completes on a slow connection. */
const MAX_BATCH_SIZE = 50;
const MAX_BATCH_JSON_LENGTH = 500_000;

/** Omits rejected changes, and visits whose patient the server does not have yet. */
async function listSendableChanges(orm: Orm, tableName: SyncedTableName): Promise<unknown[]> {
  const unsentPatients = orm
    .select({ id: patients.id })
    .from(visits)
    .innerJoin(patients, eq(patients.id, visits.patientId))
    .where(and(eq(visits.id, pendingChanges.recordId), eq(patients.revision, 0)));
  const rows = await orm
    .select({ change: pendingChanges.change })
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.tableName, tableName),
        isNull(pendingChanges.rejection),
        notExists(unsentPatients),
      ),
    )
    .orderBy(sql`rowid`)
    .limit(MAX_BATCH_SIZE);
  return rows.map(({ change }) => change);
}

/** Stores each change as sent before it is sent: see PendingChange.sentChange. */
async function prepareBatch<TRecord>(
  { orm, createId }: Transaction,
  { table }: SyncResource<TRecord>,
): Promise<SyncChange<TRecord>[]> {
  const batch: SyncChange<TRecord>[] = [];
  let jsonLength = 0;
  for (const storedChange of await listSendableChanges(orm, table.name)) {
    const change = table.pendingChangeSchema.parse(storedChange);
    const { id, baseRevision, record, isEmptied } = change;
    const sentChange = change.sentChange ?? { changeId: createId(), record, isEmptied };
    jsonLength += JSON.stringify(sentChange).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;

    await writePendingChange(orm, table, { ...change, sentChange });
    batch.push({
      id,
      baseRevision,
      changeId: sentChange.changeId,
      record: sentChange.isEmptied ? null : sentChange.record,
      isConditional: sentChange.isEmptied,
    });
  }
  return batch;
}

async function sendBatch<TRecord>(
  { http, requestConfig }: SyncContext,
  { path, schemas }: SyncResource<TRecord>,
  changes: SyncChange<TRecord>[],
): Promise<PushResult<TRecord>[]> {
  try {
    const response = await http.put(path, { changes }, requestConfig);
    const { results } = schemas.pushResponse.parse(response.data);
    if (changes.some(({ id }, index) => results[index]?.id !== id)) {
      throw new Error(`PUT ${path} must return one result for each of ${changes.length} changes`);
    }
    return results;
  } catch (error) {
    if (getErrorStatus(error) !== 413) throw error;
    return changes.map(({ id }) => ({ id, outcome: 'rejected', ...TOO_LARGE_REJECTION }));
  }
}

/** Returns once every change of the resource is accepted or rejected, merging where needed. */
export async function pushChanges<TRecord>(
  context: SyncContext,
  resource: SyncResource<TRecord>,
): Promise<void> {
  const { connection } = context.database;
  while (true) {
    const changes = await connection.runTransaction((transaction) =>
      prepareBatch(transaction, resource),
    );
    if (changes.length === 0) return;
    const results = await sendBatch(context, resource, changes);
    await connection.runTransaction(async (transaction) => {
      for (const result of results) await applyPushResult(transaction, resource, result);
    }, 'sync');
  }
}
