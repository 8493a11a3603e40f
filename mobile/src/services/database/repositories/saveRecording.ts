import { clearReview, getInitialHeartFailure } from '@thrum/core/clinical';
import {
  getRecordingFilePath,
  recordingSchema,
  visitSchema,
  type Recording,
  type Visit,
} from '@thrum/core/records';
import type { Transaction } from '../Connection';
import type { NewRecording } from '../Repositories';
import { markAudioUnsent } from '../tables/markAudioUnsent';
import { saveLocalRecord } from '../tables/pendingChanges';
import { visitTable } from '../tables/visitTable';
import { getTimestampAfter } from './getTimestampAfter';
import { requirePatient } from './patientRepository';
import { listVisits } from './visitQueries';

async function createEmptyVisit(transaction: Transaction, patientId: string): Promise<Visit> {
  const { orm, createId, getNow } = transaction;
  const patient = await requirePatient(orm, patientId);
  return visitSchema.parse({
    id: createId(),
    patientId,
    date: getNow().toISOString(),
    weightKg: patient.weightKg,
    status: 'draft',
    clinicianNotes: '',
    heartFailure: getInitialHeartFailure(await listVisits(orm, patientId)),
    reviewedBy: null,
    reviewedAt: null,
    recordings: [],
    analyses: [],
  });
}

export async function saveRecording(
  transaction: Transaction,
  { patientId, visitId, fields, wavBytes }: NewRecording,
): Promise<Recording> {
  const { orm, createId, getNow } = transaction;
  const storedRow = visitId === undefined ? null : await visitTable.readRow(orm, visitId);
  const visit = storedRow?.record ?? (await createEmptyVisit(transaction, patientId));

  const id = createId();
  const recording = recordingSchema.parse({
    ...fields,
    id,
    visitId: visit.id,
    filePath: getRecordingFilePath(id),
    createdAt: getTimestampAfter(visit.recordings, getNow().toISOString()),
  });
  const edited = visitSchema.parse({ ...visit, recordings: [...visit.recordings, recording] });

  await transaction.createFile(recording.filePath, wavBytes);
  await saveLocalRecord(transaction, visitTable, clearReview(edited));
  await markAudioUnsent(orm, [recording]);
  return recording;
}
