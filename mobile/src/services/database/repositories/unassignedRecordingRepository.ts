import { getRecordingFilePath, type Recording } from '@thrum/core/records';
import { desc, eq, sql } from 'drizzle-orm';
import type { Connection, Orm, Transaction } from '../Connection';
import { RecordNotFoundError } from '../errors';
import type {
  CapturedAudio,
  RecordingAssignment,
  UnassignedRecordingRepository,
} from '../Repositories';
import { unassignedRecordings } from '../schema';
import { deleteSharedCopies } from '../tables/dependentFiles';
import { unassignedRecordingSchema, type UnassignedRecording } from '../unassignedRecording';
import { addRecordingToVisit, createRecording } from './saveRecording';

export async function listUnassignedRecordings(orm: Orm): Promise<UnassignedRecording[]> {
  const rows = await orm
    .select()
    .from(unassignedRecordings)
    .orderBy(desc(sql`rowid`));
  return rows.map(({ record }) => record);
}

export async function readUnassignedRecording(
  orm: Orm,
  recordingId: string,
): Promise<UnassignedRecording | null> {
  const isMatch = eq(unassignedRecordings.id, recordingId);
  return (await orm.select().from(unassignedRecordings).where(isMatch)).at(0)?.record ?? null;
}

export async function writeUnassignedRecording(
  { orm, change }: Transaction,
  unassignedRecording: UnassignedRecording,
): Promise<void> {
  const record = unassignedRecordingSchema.parse(unassignedRecording);
  await orm
    .insert(unassignedRecordings)
    .values({ id: record.recording.id, record })
    .onConflictDoUpdate({ target: unassignedRecordings.id, set: { record } });
  change.hasUnassignedChange = true;
}

export async function saveUnassignedRecording(
  transaction: Transaction,
  audio: CapturedAudio,
  { isRecovered } = { isRecovered: false },
): Promise<Recording> {
  const recording = await createRecording(transaction, audio);
  await writeUnassignedRecording(transaction, { recording, analysis: null, isRecovered });
  return recording;
}

async function deleteRow(
  { orm, change }: Transaction,
  recordingId: string,
): Promise<UnassignedRecording | null> {
  const isMatch = eq(unassignedRecordings.id, recordingId);
  const rows = await orm.delete(unassignedRecordings).where(isMatch).returning();
  change.hasUnassignedChange = true;
  return rows.at(0)?.record ?? null;
}

async function assignRecording(
  transaction: Transaction,
  { recordingId, site, ...destination }: RecordingAssignment,
): Promise<Recording> {
  const unassignedRecording = await deleteRow(transaction, recordingId);
  if (unassignedRecording === null) throw new RecordNotFoundError('recording', recordingId);
  const { recording, analysis } = unassignedRecording;
  return addRecordingToVisit(
    transaction,
    destination,
    { ...recording, site: site ?? recording.site },
    analysis === null ? [] : [analysis],
  );
}

async function discardRecording(transaction: Transaction, recordingId: string): Promise<void> {
  if ((await deleteRow(transaction, recordingId)) === null) return;
  transaction.obsoletePaths.add(getRecordingFilePath(recordingId));
  await deleteSharedCopies(transaction);
}

export function createUnassignedRecordingRepository(
  connection: Connection,
): UnassignedRecordingRepository {
  return {
    listRecordings: connection.bindQuery(listUnassignedRecordings),
    getRecording: connection.bindQuery(readUnassignedRecording),
    saveRecording: connection.bindTransaction(saveUnassignedRecording),
    assignRecording: connection.bindTransaction(assignRecording),
    discardRecording: connection.bindTransaction(discardRecording),
  };
}
