import type { ErrorResponse, PushResult, SyncRow } from '@thrum/core/api';
import { isSameValue, type PendingChange } from '@thrum/core/sync';
import type { Transaction } from '../database/Connection';
import {
  deletePendingChanges,
  readPendingChanges,
  writePendingChange,
} from '../database/tables/pendingChanges';
import { applyTombstones } from './applyTombstones';
import type { SyncResource } from './syncResources';

export const TOO_LARGE_REJECTION: ErrorResponse = {
  code: 'record_too_large',
  message: 'record exceeds a size limit',
};

/** Merges change into the server's row, and keeps it queued only if the server lacks something. */
async function rebaseChange<TRecord>(
  transaction: Transaction,
  resource: SyncResource<TRecord>,
  change: PendingChange<TRecord>,
  { id, revision, record: remote }: SyncRow<TRecord>,
): Promise<void> {
  const { orm } = transaction;
  const { table, schemas } = resource;
  if (remote === null) return applyTombstones(transaction, resource, [id]);

  const { baseRecord: base, record: local } = change;
  const rebased = { ...change, baseRevision: revision, baseRecord: remote };
  if (local === null) return writePendingChange(orm, table, rebased);

  const merged = isSameValue(local, base)
    ? remote
    : resource.mergeVersions({ base, local, remote });
  const { data: record } = schemas.record.safeParse(merged);
  if (record === undefined) return writePendingChange(orm, table, change, TOO_LARGE_REJECTION);
  if (change.isEmptied && resource.isEmpty(record)) {
    return writePendingChange(orm, table, { ...rebased, record });
  }

  await table.writeRows(transaction, [{ record, revision }]);
  if (isSameValue(record, remote)) return deletePendingChanges(orm, table, [id]);
  return writePendingChange(orm, table, { ...rebased, record, isEmptied: false });
}

/** The user may have edited or deleted the record while its request was in flight. */
export async function applyPushResult<TRecord>(
  transaction: Transaction,
  resource: SyncResource<TRecord>,
  result: PushResult<TRecord>,
): Promise<void> {
  const { orm } = transaction;
  const queuedChange = (await readPendingChanges(orm, resource.table, [result.id])).at(0);
  if (!queuedChange?.sentChange) return;
  const { record: sentRecord, isEmptied } = queuedChange.sentChange;
  const change = { ...queuedChange, sentChange: null };

  switch (result.outcome) {
    case 'accepted': {
      const storedRow = { ...result, record: result.record ?? (isEmptied ? null : sentRecord) };
      return rebaseChange(transaction, resource, { ...change, baseRecord: sentRecord }, storedRow);
    }
    case 'stale':
      return rebaseChange(transaction, resource, change, result.current);
    case 'rejected': {
      const isSuperseded = !isSameValue(change.record, sentRecord);
      const rejection = isSuperseded ? null : { code: result.code, message: result.message };
      return writePendingChange(orm, resource.table, change, rejection);
    }
  }
}
