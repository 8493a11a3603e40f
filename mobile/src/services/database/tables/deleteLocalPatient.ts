import type { Transaction } from '../Connection';
import { writeDeferredRows } from './deferredRows';
import { patientTable } from './patientTable';
import { cancelPendingChange, deleteLocalRecord, readPendingChanges } from './pendingChanges';
import { listVisitIds, visitTable } from './visitTable';

/**
 * Deletes a patient with its visits, and queues the deletion. The server refuses it if anything
 * has changed since, so the server's version of each visit is kept aside until it has answered.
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
    const change = queuedChanges.find((queuedChange) => queuedChange.id === id);
    seenVisitRevisions[id] = revision;
    if (change === undefined) {
      await writeDeferredRows(orm, 'visits', [{ id, revision, patientId, record }]);
    } else if (change.sentChange === null && change.baseRecord?.patientId === patientId) {
      await cancelPendingChange(orm, visitTable, change);
    } else {
      // The server may hold this visit under another patient, or at a revision not yet known.
      await deleteLocalRecord(transaction, visitTable, id);
    }
  }
  await deleteLocalRecord(transaction, patientTable, patientId, seenVisitRevisions);
}
