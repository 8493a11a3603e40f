import type { PushResult } from '@thrum/core/api';
import type { Patient, User } from '@thrum/core/records';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { patients } from '../database/recordTables';
import type { ParsedChange } from '../sync/parseChanges';
import { PushBatch } from '../sync/PushBatch';
import { matchesAnyId, reserveRevisions, SYNC_COLUMN_UPDATES } from '../sync/syncQueries';
import { deletePatientVisits } from '../visits/visitQueries';

export async function pushPatients(
  transaction: Queryable,
  { clinicId }: User,
  changes: ParsedChange<Patient>[],
): Promise<PushResult<Patient>[]> {
  const ids = changes.map((change) => change.id);
  const storedRows = await transaction
    .select()
    .from(patients)
    .where(and(eq(patients.clinicId, clinicId), matchesAnyId(patients.id, ids)));
  const firstRevision = await reserveRevisions(transaction, clinicId, changes.length);
  const batch = new PushBatch<Patient, Patient, { record: Patient | null }>(
    storedRows,
    firstRevision,
    {
      tombstone: { record: null },
      buildContent: (record) => ({ record }),
    },
  );

  const results = changes.map((change) => batch.applyChange(change));

  const changedRows = batch.listChangedRows();
  if (changedRows.length === 0) return results;
  await transaction
    .insert(patients)
    .values(changedRows.map((row) => ({ ...row, clinicId })))
    .onConflictDoUpdate({ target: [patients.clinicId, patients.id], set: SYNC_COLUMN_UPDATES });

  const deletedIds = changedRows.filter((row) => row.record === null).map((row) => row.id);
  if (deletedIds.length > 0) await deletePatientVisits(transaction, clinicId, deletedIds);
  return results;
}
