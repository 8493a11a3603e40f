import { envelopeSyncSchemas, type PushResult, type SyncChange } from '@thrum/core/api';
import type { SyncedRecord } from '@thrum/core/records';
import { correctClockDates, type ClockReading, type PendingChange } from '@thrum/core/sync';
import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import {
  deferredRows,
  patients,
  pendingChanges,
  visits,
  type SyncedTableName,
} from '../database/schema';
import { writePendingChange } from '../database/tables/pendingChanges';
import { getErrorStatus } from '../http/httpClient';
import { applyPushResult, TOO_LARGE_REJECTION } from './applyPushResult';
import type { SyncContext, SyncResource } from './syncResources';
import { sendSyncRequest } from './syncState';

/** Both are far below the server's limits, so that a request completes on a slow connection. */
const MAX_BATCH_SIZE = 50;
const MAX_BATCH_JSON_LENGTH = 500_000;

interface PushOptions {
  /** Leaves the deletions in the queue. */
  omitsDeletions?: boolean;
}

/** Omits rejected changes, deferred rows, and visits whose patient the server does not have yet. */
async function listSendableChanges(
  orm: Orm,
  tableName: SyncedTableName,
  { omitsDeletions }: PushOptions,
): Promise<unknown[]> {
  const { change, recordId } = pendingChanges;
  const unsentPatients = orm
    .select({ id: patients.id })
    .from(visits)
    .innerJoin(patients, eq(patients.id, visits.patientId))
    .where(and(eq(visits.id, recordId), eq(patients.revision, 0)));
  const deferredVersions = orm
    .select({ id: deferredRows.id })
    .from(deferredRows)
    .where(and(eq(deferredRows.tableName, tableName), eq(deferredRows.id, recordId)));
  const isWrite = sql`coalesce(${change} ->> '$.record.id', ${change} ->> '$.sentChange.record.id') IS NOT NULL`;
  const rows = await orm
    .select({ change })
    .from(pendingChanges)
    .where(
      and(
        eq(pendingChanges.tableName, tableName),
        isNull(pendingChanges.rejection),
        notExists(unsentPatients),
        notExists(deferredVersions),
        omitsDeletions ? isWrite : undefined,
      ),
    )
    .orderBy(sql`rowid`)
    .limit(MAX_BATCH_SIZE);
  return rows.map((row) => row.change);
}

/** Corrects the dates that a wrong clock wrote, and stores the change as sent before it is sent. */
async function markAsSent<TRecord extends SyncedRecord>(
  transaction: Transaction,
  { table, deriveFields }: SyncResource<TRecord>,
  change: PendingChange<TRecord>,
  clock: ClockReading | null,
): Promise<NonNullable<PendingChange<TRecord>['sentChange']>> {
  let { record } = change;
  const correctedRecord =
    clock && correctClockDates(record, change.baseRecord, change.editTimesMs, clock);
  if (correctedRecord !== null && correctedRecord !== record) {
    record = deriveFields(correctedRecord);
    await table.writeRows(transaction, [{ record, revision: change.baseRevision }]);
  }
  const sentChange = { changeId: transaction.createId(), record, isLost: false };
  await writePendingChange(transaction.orm, table, {
    ...change,
    record,
    editTimesMs: [],
    sentChange,
  });
  return sentChange;
}

async function prepareBatch<TRecord extends SyncedRecord>(
  transaction: Transaction,
  resource: SyncResource<TRecord>,
  clock: ClockReading | null,
  options: PushOptions,
): Promise<SyncChange<TRecord>[]> {
  const { table } = resource;
  const batch: SyncChange<TRecord>[] = [];
  let jsonLength = 0;
  for (const storedChange of await listSendableChanges(transaction.orm, table.name, options)) {
    const change = table.pendingChangeSchema.parse(storedChange);
    jsonLength += JSON.stringify(change.sentChange?.record ?? change.record).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;

    const { id, baseRevision, seenVisitRevisions } = change;
    const sentChange =
      change.sentChange ?? (await markAsSent(transaction, resource, change, clock));
    const conditions = sentChange.record === null && { isConditional: true, seenVisitRevisions };
    batch.push({ id, baseRevision, ...sentChange, ...conditions });
  }
  return batch;
}

/** Halves a batch that gets 413, so that only a change that is too large by itself is rejected. */
async function sendBatch(
  context: SyncContext,
  path: string,
  changes: SyncChange<unknown>[],
): Promise<PushResult<unknown>[]> {
  const data = JSON.stringify({ changes });
  const headers = { 'Content-Type': 'application/json' };
  try {
    const request = { method: 'put', url: path, data, headers };
    const response = await sendSyncRequest(context, data.length, request);
    const { results } = envelopeSyncSchemas.pushResponse.parse(response.data);
    if (changes.some(({ id }, index) => results[index]?.id !== id)) {
      throw new Error(`PUT ${path} must return one result for each of ${changes.length} changes`);
    }
    return results;
  } catch (error) {
    if (getErrorStatus(error) !== 413) throw error;
  }
  if (changes.length === 1)
    return [{ id: changes[0].id, outcome: 'rejected', ...TOO_LARGE_REJECTION }];
  const middleIndex = Math.ceil(changes.length / 2);
  return [
    ...(await sendBatch(context, path, changes.slice(0, middleIndex))),
    ...(await sendBatch(context, path, changes.slice(middleIndex))),
  ];
}

/** Returns once every sendable change is accepted, rejected or deferred, merging where needed. */
export async function pushChanges<TRecord extends SyncedRecord>(
  context: SyncContext,
  resource: SyncResource<TRecord>,
  options: PushOptions = {},
): Promise<void> {
  const { database, authorName, clock } = context;
  const { connection } = database;
  while (true) {
    const changes = await connection.runTransaction(
      (transaction) => prepareBatch(transaction, resource, clock, options),
      'sync',
    );
    if (changes.length === 0) return;
    const results = await sendBatch(context, resource.path, changes);
    await connection.runTransaction(async (transaction) => {
      for (const result of results) {
        await applyPushResult({ transaction, resource, authorName }, result);
      }
    }, 'sync');
  }
}
