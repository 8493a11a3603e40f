import type { Visit } from '@thrum/core/records';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/Connection';
import { readPatient } from '../database/repositories/patientEdits';
import { discardRecording } from '../database/repositories/visitEdits';
import { requireVisit } from '../database/repositories/visitQueries';
import { audioFiles, pendingChanges } from '../database/schema';
import { deleteLocalPatient } from '../database/tables/deleteLocalPatient';
import { patientTable } from '../database/tables/patientTable';
import {
  deleteLocalRecord,
  readPendingChanges,
  saveLocalRecord,
} from '../database/tables/pendingChanges';
import type { SyncedTable } from '../database/tables/SyncedTable';
import { visitTable } from '../database/tables/visitTable';
import type { RejectedChange } from './SyncStatus';

type ChangeDescription = Pick<RejectedChange, 'type' | 'patientName' | 'visitDate' | 'isNew'>;

const isRejectedAudio = and(eq(audioFiles.isUnsent, true), isNotNull(audioFiles.rejection));

async function describeVisit(
  orm: Orm,
  visit: Visit | null,
): Promise<Pick<ChangeDescription, 'patientName' | 'visitDate'>> {
  const patient = visit && (await readPatient(orm, visit.patientId));
  return { patientName: patient?.name ?? '', visitDate: visit?.date ?? null };
}

async function describeChange(
  orm: Orm,
  row: typeof pendingChanges.$inferSelect,
): Promise<ChangeDescription> {
  if (row.tableName === 'patients') {
    const { record, baseRecord } = patientTable.pendingChangeSchema.parse(row.change);
    const patientName = (record ?? baseRecord)?.name ?? '';
    return { type: 'patient', patientName, visitDate: null, isNew: baseRecord === null };
  }
  const { record, baseRecord } = visitTable.pendingChangeSchema.parse(row.change);
  const visit = await describeVisit(orm, record ?? baseRecord);
  return { type: 'visit', ...visit, isNew: baseRecord === null };
}

export async function listRejectedChanges(orm: Orm): Promise<RejectedChange[]> {
  const rejectedChanges: RejectedChange[] = [];
  const changeRows = await orm
    .select()
    .from(pendingChanges)
    .where(isNotNull(pendingChanges.rejection));
  for (const row of changeRows) {
    const description = await describeChange(orm, row);
    rejectedChanges.push({ ...description, id: row.recordId, code: row.rejection?.code ?? '' });
  }
  for (const row of await orm.select().from(audioFiles).where(isRejectedAudio)) {
    const visit = await describeVisit(orm, await requireVisit(orm, row.visitId));
    const code = row.rejection?.code ?? '';
    rejectedChanges.push({ type: 'audio', ...visit, isNew: true, id: row.recordingId, code });
  }
  return rejectedChanges;
}

/** Returns every rejected change to the queue. */
export async function clearRejections({ orm }: Transaction): Promise<void> {
  await orm
    .update(pendingChanges)
    .set({ rejection: null })
    .where(isNotNull(pendingChanges.rejection));
  await orm.update(audioFiles).set({ rejection: null }).where(isRejectedAudio);
}

/** The restored record stays queued: its push returns any version that pulls skipped meanwhile. */
async function revertRecord<TRecord extends { id: string }>(
  transaction: Transaction,
  table: SyncedTable<TRecord>,
  id: string,
): Promise<void> {
  for (const { baseRecord } of await readPendingChanges(transaction.orm, table, [id])) {
    if (baseRecord !== null) await saveLocalRecord(transaction, table, baseRecord);
    else if (table.name === 'patients') await deleteLocalPatient(transaction, id);
    else await deleteLocalRecord(transaction, table, id);
  }
}

/** Does nothing when the change is no longer rejected, as after a retry. */
export async function revertRejectedChange(
  transaction: Transaction,
  { type, id }: Pick<RejectedChange, 'type' | 'id'>,
): Promise<void> {
  const { orm } = transaction;
  if (!(await listRejectedChanges(orm)).some((change) => change.id === id)) return;
  if (type === 'patient') return revertRecord(transaction, patientTable, id);
  if (type === 'visit') return revertRecord(transaction, visitTable, id);

  const [{ visitId }] = await orm.select().from(audioFiles).where(eq(audioFiles.recordingId, id));
  await discardRecording(transaction, visitId, id);
}
