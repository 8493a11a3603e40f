import type { ErrorResponse, PushResult, SyncRow } from '@thrum/core/api';
import type { SyncedRecord } from '@thrum/core/records';
import { isSameValue, listNewContent, type PendingChange } from '@thrum/core/sync';
import type { Transaction } from '../database/Connection';
import {
  deletePendingChanges,
  readPendingChanges,
  writePendingChange,
} from '../database/tables/pendingChanges';
import { applyTombstones } from './applyTombstones';
import { parseOrDeferRows } from './deferredRows';
import { storeRefusedDeletion } from './deletionOutcomes';
import type { SyncResource } from './syncResources';
import { raiseLastRevision } from './syncState';

export const TOO_LARGE_REJECTION: ErrorResponse = {
  code: 'record_too_large',
  message: 'record exceeds a size limit',
};

interface PushResultContext<TRecord> {
  transaction: Transaction;
  resource: SyncResource<TRecord>;
  authorName: string;
}

/** The server's row, and the version that it and the local record both descend from. */
interface RemoteVersion<TRecord> {
  base: TRecord;
  remote: TRecord;
  revision: number;
}

/**
 * Merges change into the server's row, and keeps it queued only if the server lacks something. A
 * deleted record that has changed since returns, with the unsent edits that it had.
 */
async function rebaseChange<TRecord extends SyncedRecord>(
  { transaction, resource, authorName }: PushResultContext<TRecord>,
  change: PendingChange<TRecord>,
  { base, remote, revision }: RemoteVersion<TRecord>,
): Promise<void> {
  const { orm, createId, getNow } = transaction;
  const { table } = resource;
  const localRecord = change.record ?? change.deletedRecord ?? base;
  const mergeContext = { authorName, now: getNow(), createId };
  const record = isSameValue(localRecord, base)
    ? remote
    : resource.schema.safeParse(
        resource.mergeVersions({ base, local: localRecord, remote }, mergeContext),
      ).data;
  if (record === undefined) {
    const unmergedChange = { ...change, baseRecord: base, sentChange: null };
    return writePendingChange(orm, table, unmergedChange, TOO_LARGE_REJECTION);
  }

  // The merge may have dated a replaced value by this phone's clock.
  const editTimesMs = [...change.editTimesMs, mergeContext.now.getTime()];
  const rebasedChange = {
    ...change,
    baseRevision: revision,
    baseRecord: remote,
    editTimesMs,
    sentChange: null,
  };
  if (change.record === null) {
    // A deletion that is stale at its own revision has failed on a change to one of its visits.
    const hasUnseenVisit = change.sentChange?.record === null && revision === change.baseRevision;
    if (!hasUnseenVisit && listNewContent(base, remote, resource.mergeRules).length === 0) {
      return writePendingChange(orm, table, { ...rebasedChange, deletedRecord: record });
    }
    await storeRefusedDeletion(orm, table.name, change.id);
  }

  await table.writeRows(transaction, [{ record, revision }]);
  if (isSameValue(record, remote)) return deletePendingChanges(orm, table.name, [change.id]);
  return writePendingChange(orm, table, { ...rebasedChange, record, deletedRecord: null });
}

function getServerRow(
  result: Exclude<PushResult<unknown>, { outcome: 'rejected' }>,
  sentRecord: unknown,
): SyncRow<unknown> {
  if (result.outcome === 'stale') return result.current;
  return { id: result.id, revision: result.revision, record: result.record ?? sentRecord };
}

/** The user may have edited or deleted the record while its request was in flight. */
export async function applyPushResult<TRecord extends SyncedRecord>(
  context: PushResultContext<TRecord>,
  result: PushResult<unknown>,
): Promise<void> {
  const { transaction, resource } = context;
  const { orm } = transaction;
  const { table } = resource;
  const change = (await readPendingChanges(orm, table, [result.id])).at(0);
  if (!change?.sentChange) return;
  const { sentChange } = change;

  if (result.outcome === 'rejected') {
    const isSuperseded = !isSameValue(change.record, sentChange.record);
    const rejection = isSuperseded ? null : { code: result.code, message: result.message };
    return writePendingChange(orm, table, { ...change, sentChange: null }, rejection);
  }

  const serverRow = getServerRow(result, sentChange.record);
  await raiseLastRevision(orm, serverRow.revision);
  // A row that this release cannot parse is deferred. sentChange stays set, so the push is
  // repeated once the row can be parsed.
  const row = (await parseOrDeferRows(orm, resource, [serverRow])).at(0);
  if (row === undefined) return;
  if (row.record === null) return applyTombstones(transaction, table.name, [row.id]);

  const base = result.outcome === 'accepted' ? sentChange.record : change.baseRecord;
  if (base !== null) {
    return rebaseChange(context, change, { base, remote: row.record, revision: row.revision });
  }
  if (sentChange.record === null) {
    await table.writeRows(transaction, [{ record: row.record, revision: row.revision }]);
    await deletePendingChanges(orm, table.name, [row.id]);
    return storeRefusedDeletion(orm, table.name, row.id);
  }
  // A new record that already exists was accepted before a restore, and resent by another phone.
  const lostChange = { ...sentChange, changeId: transaction.createId(), isLost: true };
  return writePendingChange(orm, table, { ...change, sentChange: lostChange });
}
