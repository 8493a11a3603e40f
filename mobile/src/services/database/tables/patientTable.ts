import { patientSchema, type Patient } from '@thrum/core/records';
import { createPendingChangeSchema } from '@thrum/core/sync';
import { inArray, sql } from 'drizzle-orm';
import { patients } from '../schema';
import { createSearchKey } from '../searchText';
import type { SyncedTable } from './SyncedTable';
import { listVisitIds, visitTable } from './visitTable';

export function getNameAndOwnerKey(patient: Pick<Patient, 'name' | 'ownerLabel'>): string {
  return [patient.name, patient.ownerLabel].map(createSearchKey).join('\n');
}

export const patientTable: SyncedTable<Patient> = {
  name: 'patients',
  pendingChangeSchema: createPendingChangeSchema(patientSchema),

  readRows: (orm, ids) =>
    orm
      .select({ record: patients.record, revision: patients.revision })
      .from(patients)
      .where(inArray(patients.id, ids)),

  async readRow(orm, id) {
    return (await patientTable.readRows(orm, [id])).at(0) ?? null;
  },

  async writeRows({ orm, change }, rows) {
    if (rows.length === 0) return;
    const values = rows.map(({ record, revision }) => ({
      id: record.id,
      revision,
      createdAtMs: Date.parse(record.createdAt),
      searchText: createSearchKey(
        `${record.name} ${record.practiceId} ${record.breed} ${record.ownerLabel}`,
      ),
      nameAndOwner: getNameAndOwnerKey(record),
      record,
    }));
    await orm
      .insert(patients)
      .values(values)
      .onConflictDoUpdate({
        target: patients.id,
        set: {
          revision: sql`excluded.revision`,
          searchText: sql`excluded.search_text`,
          nameAndOwner: sql`excluded.name_and_owner`,
          record: sql`excluded.record`,
        },
      });
    values.forEach(({ id }) => change.patientIds.add(id));
  },

  async deleteRows(transaction, ids) {
    const { orm, change } = transaction;
    const visitIds = await listVisitIds(orm, ids);
    await visitTable.deleteRows(transaction, visitIds);
    await orm.delete(patients).where(inArray(patients.id, ids));
    ids.forEach((id) => change.patientIds.add(id));
  },
};
