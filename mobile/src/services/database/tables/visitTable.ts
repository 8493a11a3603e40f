import { visitSchema, type Visit } from '@thrum/core/records';
import { createPendingChangeSchema } from '@thrum/core/sync';
import { and, inArray, sql } from 'drizzle-orm';
import type { Orm, Transaction } from '../Connection';
import { audioFiles, patients, visits } from '../schema';
import { deleteAudioRows, deleteVisitReports, reattachFiles } from './dependentFiles';
import type { SyncedTable } from './SyncedTable';

export async function listVisitIds(orm: Orm, patientIds: string[]): Promise<string[]> {
  const rows = await orm
    .select({ id: visits.id })
    .from(visits)
    .where(inArray(visits.patientId, patientIds));
  return rows.map(({ id }) => id);
}

export async function findMissingPatientIds(orm: Orm, records: Visit[]): Promise<Set<string>> {
  const patientIds = new Set(records.map(({ patientId }) => patientId));
  const rows = await orm
    .select({ id: patients.id })
    .from(patients)
    .where(inArray(patients.id, [...patientIds]));
  rows.forEach(({ id }) => patientIds.delete(id));
  return patientIds;
}

/** The ids are bound as one JSON value, since a page can exceed SQLite's parameter limit. */
async function replaceAudioRows(
  transaction: Transaction,
  records: Visit[],
  previousVisitIds: string[],
): Promise<void> {
  const visitIdByRecordingId = Object.fromEntries(
    records.flatMap((visit) => visit.recordings.map(({ id }) => [id, visit.id])),
  );
  const entries = sql`json_each(${JSON.stringify(visitIdByRecordingId)})`;
  if (previousVisitIds.length > 0) {
    const isRemoved = sql`${audioFiles.recordingId} NOT IN (SELECT key FROM ${entries})`;
    await deleteAudioRows(
      transaction,
      and(inArray(audioFiles.visitId, previousVisitIds), isRemoved),
    );
  }
  await transaction.orm.run(sql`
    INSERT OR IGNORE INTO ${audioFiles} (recording_id, visit_id, is_unsent)
    SELECT key, value, 0 FROM ${entries}`);
}

export const visitTable: SyncedTable<Visit> = {
  name: 'visits',
  pendingChangeSchema: createPendingChangeSchema(visitSchema),

  readRows: (orm, ids) =>
    orm
      .select({ record: visits.record, revision: visits.revision })
      .from(visits)
      .where(inArray(visits.id, ids)),

  async readRow(orm, id) {
    return (await visitTable.readRows(orm, [id])).at(0) ?? null;
  },

  /** Skips the visits of deleted patients. */
  async writeRows(transaction, rows) {
    const { orm, change } = transaction;
    const missingPatientIds = await findMissingPatientIds(
      orm,
      rows.map(({ record }) => record),
    );
    const values = rows
      .filter(({ record }) => !missingPatientIds.has(record.patientId))
      .map(({ record, revision }) => ({
        id: record.id,
        patientId: record.patientId,
        revision,
        dateMs: Date.parse(record.date),
        record,
      }));
    if (values.length === 0) return;

    // A visit that moves to another patient changes both.
    const previousRows = await orm
      .select({ id: visits.id, patientId: visits.patientId })
      .from(visits)
      .where(
        inArray(
          visits.id,
          values.map(({ id }) => id),
        ),
      );
    previousRows.forEach(({ patientId }) => change.patientIds.add(patientId));

    await orm
      .insert(visits)
      .values(values)
      .onConflictDoUpdate({
        target: visits.id,
        set: {
          patientId: sql`excluded.patient_id`,
          revision: sql`excluded.revision`,
          dateMs: sql`excluded.date_ms`,
          record: sql`excluded.record`,
        },
      });
    await replaceAudioRows(
      transaction,
      values.map(({ record }) => record),
      previousRows.map(({ id }) => id),
    );
    // Without this, the only copy of a returned recording's audio would count as uploaded.
    await reattachFiles(transaction);
    for (const { id, patientId } of values) {
      change.visitIds.add(id);
      change.patientIds.add(patientId);
    }
  },

  async deleteRows(transaction, ids) {
    const { orm, change } = transaction;
    await deleteAudioRows(transaction, inArray(audioFiles.visitId, ids));
    await deleteVisitReports(transaction, ids);
    const rows = await orm
      .delete(visits)
      .where(inArray(visits.id, ids))
      .returning({ id: visits.id, patientId: visits.patientId });
    for (const { id, patientId } of rows) {
      change.visitIds.add(id);
      change.patientIds.add(patientId);
    }
  },
};
