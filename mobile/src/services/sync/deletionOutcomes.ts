import { visitSchema, type SyncedRecord } from '@thrum/core/records';
import { eq, sql } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import {
  appliedDeletions,
  deferredRows,
  patients,
  refusedDeletions,
  visits,
  type SyncedTableName,
} from '../database/schema';
import { deleteLocalPatient } from '../database/tables/deleteLocalPatient';
import { patientTable } from '../database/tables/patientTable';
import { deleteLocalRecord, readPendingChanges } from '../database/tables/pendingChanges';
import { listVisitIds, visitTable } from '../database/tables/visitTable';

/** Makes Patients ask the author of the deletion again. */
export async function storeRefusedDeletion(
  orm: Orm,
  tableName: SyncedTableName,
  id: string,
): Promise<void> {
  await orm.delete(appliedDeletions).where(eq(appliedDeletions.id, id));
  await orm.insert(refusedDeletions).values({ tableName, id }).onConflictDoNothing();
}

/** Stores what the author had seen, for each of ids whose deletion this phone has queued. */
export async function storeAppliedDeletions(
  orm: Orm,
  tableName: SyncedTableName,
  ids: string[],
): Promise<void> {
  const changes = await (tableName === 'patients'
    ? readPendingChanges(orm, patientTable, ids)
    : readPendingChanges(orm, visitTable, ids));
  for (const { id, record, baseRecord } of changes) {
    if (record !== null) continue;
    const visitRows = await orm
      .select({ editsJson: sql<string | null>`${deferredRows.record} -> '$.edits'` })
      .from(deferredRows)
      .where(eq(deferredRows.patientId, id));
    const visitEdits = visitRows.flatMap(({ editsJson }) =>
      visitSchema.shape.edits.parse(JSON.parse(editsJson ?? '[]')),
    );
    const seenRevisions = [...(baseRecord?.edits ?? []), ...visitEdits]
      .filter(({ omittedKeys }) => omittedKeys === undefined)
      .map(({ revision }) => revision);
    await orm.insert(appliedDeletions).values({ id, seenRevisions }).onConflictDoNothing();
  }
}

/** Returns true when the record at id, or a visit under it, has a queued or unseen edit. */
async function hasUnseenEdit(
  orm: Orm,
  { id, seenRevisions }: typeof appliedDeletions.$inferSelect,
): Promise<boolean> {
  const visitIds = [id, ...(await listVisitIds(orm, [id]))];
  const queuedChanges = [
    ...(await readPendingChanges(orm, patientTable, [id])),
    ...(await readPendingChanges(orm, visitTable, visitIds)),
  ];
  const rows: { record: SyncedRecord }[] = [
    ...(await patientTable.readRows(orm, [id])),
    ...(await visitTable.readRows(orm, visitIds)),
  ];
  const edits = rows.flatMap(({ record }) => record.edits);
  return (
    queuedChanges.length > 0 || edits.some(({ revision }) => !seenRevisions.includes(revision))
  );
}

/**
 * Deletes again each record that this phone deleted and that a restore has brought back, unless it
 * has changed since. Requires a complete pull. Returns true when it has queued a deletion.
 */
export async function repeatLostDeletions(transaction: Transaction): Promise<boolean> {
  const { orm } = transaction;
  let hasQueuedDeletion = false;
  // Visits come first: the deletion of a patient has not seen a visit that was deleted before it.
  for (const [tableName, rowTable] of [
    ['visits', visits],
    ['patients', patients],
  ] as const) {
    const deletions = await orm
      .select()
      .from(appliedDeletions)
      .where(sql`EXISTS (SELECT 1 FROM ${rowTable} WHERE ${rowTable.id} = ${appliedDeletions.id})`);
    for (const deletion of deletions) {
      const { id } = deletion;
      if (await hasUnseenEdit(orm, deletion)) {
        await storeRefusedDeletion(orm, tableName, id);
        continue;
      }
      if (tableName === 'patients') await deleteLocalPatient(transaction, id);
      else await deleteLocalRecord(transaction, visitTable, id);
      hasQueuedDeletion = true;
    }
  }
  return hasQueuedDeletion;
}
