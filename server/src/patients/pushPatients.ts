import type { PushResult, SyncChange } from '@thrum/core/api';
import { patientSchema, type Patient, type User } from '@thrum/core/records';
import { authorizePatient, PATIENT_MERGE_RULES } from '@thrum/core/sync';
import { and, eq } from 'drizzle-orm';
import { recordActivities } from '../clinic/activity';
import type { Queryable } from '../database/connection';
import { patients } from '../database/recordTables';
import { createListInputSchema } from '../sync/parseRecord';
import { createPushContext, PushBatch } from '../sync/PushBatch';
import { matchesAnyId, SYNC_COLUMN_UPDATES } from '../sync/syncQueries';
import { deleteVisits, listPatientVisits } from '../visits/visitQueries';

const patientInputSchema = patientSchema.extend({
  cardiacRecord: createListInputSchema(patientSchema.shape.cardiacRecord),
  edits: createListInputSchema(patientSchema.shape.edits),
  replacedValues: createListInputSchema(patientSchema.shape.replacedValues),
});

export async function pushPatients(
  transaction: Queryable,
  user: User,
  changes: SyncChange<unknown>[],
): Promise<PushResult<Patient>[]> {
  const { clinicId } = user;
  const ids = changes.map(({ id }) => id);
  const storedRows = await transaction
    .select()
    .from(patients)
    .where(and(eq(patients.clinicId, clinicId), matchesAnyId(patients.id, ids)));
  const deletionIds = changes.filter(({ record }) => record === null).map(({ id }) => id);
  const visits = await listPatientVisits(transaction, clinicId, deletionIds);
  const listVisits = (id: string): typeof visits =>
    visits.filter((visit) => visit.patientId === id);

  const context = await createPushContext(transaction, user, changes);
  const batch = new PushBatch<Patient, { record: Patient | null }>(storedRows, context, {
    schema: patientSchema,
    inputSchema: patientInputSchema,
    mergeRules: PATIENT_MERGE_RULES,
    tombstone: { record: null },
    hasUnseenChildren: ({ id, seenVisitRevisions }) =>
      seenVisitRevisions !== undefined &&
      listVisits(id).some(
        (visit) =>
          !Object.hasOwn(seenVisitRevisions, visit.id) ||
          visit.revision > seenVisitRevisions[visit.id],
      ),
    authorizeRecord: (record, currentRow, authorization) =>
      authorizePatient(record, currentRow.record, authorization),
    buildContent: (record) => ({ record }),
  });
  const results = changes.map((change) => batch.applyChange(change));

  const changedRows = batch.listChangedRows();
  if (changedRows.length === 0) return results;
  await transaction
    .insert(patients)
    .values(changedRows.map((row) => ({ ...row, clinicId })))
    .onConflictDoUpdate({ target: [patients.clinicId, patients.id], set: SYNC_COLUMN_UPDATES });

  const deletedIds = changedRows
    .filter(({ id, record }) => record === null && storedRows.some((row) => row.id === id))
    .map(({ id }) => id);
  if (deletedIds.length === 0) return results;
  const deletedVisitIds = deletedIds.flatMap(listVisits).map(({ id }) => id);
  await deleteVisits(transaction, clinicId, deletedVisitIds);
  await recordActivities(
    transaction,
    user,
    deletedIds.map((patientId) => ({
      action: 'patient_deleted',
      patientId,
      wasReviewed: listVisits(patientId).some(({ isReviewed }) => isReviewed),
    })),
  );
  return results;
}
