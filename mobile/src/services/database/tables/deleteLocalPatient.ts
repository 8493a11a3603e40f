import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Orm, Transaction } from '../Connection';
import { deferredRows, pendingChanges } from '../schema';
import { writeDeferredRows } from './deferredRows';
import { deleteDetachedFiles } from './dependentFiles';
import { patientTable } from './patientTable';
import { cancelPendingChange, deleteLocalRecord, readPendingChanges } from './pendingChanges';
import { listVisitIds, visitTable } from './visitTable';

/** Drops the unsent edits and deferred versions of the visits of permanently deleted patients. */
export async function discardUnstoredVisits(orm: Orm, patientIds: string[]): Promise<void> {
  const { change, tableName } = pendingChanges;
  const isOfPatients = inArray(sql`${change} ->> '$.record.patientId'`, patientIds);
  const rows = await orm
    .select({ change })
    .from(pendingChanges)
    .where(and(eq(tableName, 'visits'), isOfPatients));
  // One of these visits may exist under another patient, which the answer to its push will tell.
  for (const row of rows) {
    await cancelPendingChange(orm, visitTable, visitTable.pendingChangeSchema.parse(row.change));
  }
  await orm.delete(deferredRows).where(inArray(deferredRows.patientId, patientIds));
}

async function listQueuedVisitDeletions(orm: Orm, patientId: string): Promise<string[]> {
  const rows = await orm
    .select({ id: pendingChanges.recordId })
    .from(pendingChanges)
    .where(eq(sql`${pendingChanges.change} ->> '$.deletedRecord.patientId'`, patientId));
  return rows.map(({ id }) => id);
}

/**
 * Deletes a patient with its visits and all their files, and queues the deletion. The server refuses
 * it if anything has changed since, so each visit is deferred, which also holds back its unsent edits.
 */
export async function deleteLocalPatient(
  transaction: Transaction,
  patientId: string,
): Promise<void> {
  const { orm } = transaction;
  const visitIds = await listVisitIds(orm, [patientId]);
  const queuedChanges = await readPendingChanges(orm, visitTable, visitIds);
  const seenVisitRevisions: Record<string, number> = {};

  for (const { record, revision } of await visitTable.readRows(orm, visitIds)) {
    const { id } = record;
    const { sentChange, baseRecord } = queuedChanges.find((change) => change.id === id) ?? {};
    seenVisitRevisions[id] = revision;
    if (sentChange || (baseRecord && baseRecord.patientId !== patientId)) {
      // The server may hold this visit under another patient, or at a revision not yet known.
      await deleteLocalRecord(transaction, visitTable, id);
    } else {
      await writeDeferredRows(orm, 'visits', [{ id, revision, patientId, record }]);
    }
  }
  await deleteLocalRecord(transaction, patientTable, patientId, seenVisitRevisions);
  const deletedVisitIds = await listQueuedVisitDeletions(orm, patientId);
  await deleteDetachedFiles(transaction, [...visitIds, ...deletedVisitIds]);

  const isQueued = (await readPendingChanges(orm, patientTable, [patientId])).length > 0;
  if (!isQueued) await discardUnstoredVisits(orm, [patientId]);
}
