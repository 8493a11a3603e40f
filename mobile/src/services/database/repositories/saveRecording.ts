import { chooseTake } from '@thrum/core/assessment';
import {
  getRecordingFilePath,
  MAX_RECORDING_COUNT,
  recordingSchema,
  type Analysis,
  type Recording,
  type Visit,
} from '@thrum/core/records';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { Transaction } from '../Connection';
import { RecordingLimitError } from '../errors';
import type { CapturedAudio, NewRecording, RecordingDestination } from '../Repositories';
import { markAudioUnsent } from '../tables/dependentFiles';
import { UNASSIGNED_VISIT_ID } from '../unassignedRecording';
import { createEmptyVisit, getTimestampAfter, saveVisitEdit } from './visitEdits';
import { readVisit } from './visitQueries';

/** An exam that runs past midnight stays one visit for this long. */
const MAX_EXAM_HOURS = 2;

/** Returns false when audio recorded at recordedAt would rewrite a visit of an earlier day. */
export function acceptsRecording(visit: Pick<Visit, 'date'>, recordedAt: string): boolean {
  return (
    differenceInCalendarDays(recordedAt, visit.date) <= 0 ||
    differenceInHours(recordedAt, visit.date) < MAX_EXAM_HOURS
  );
}

/** Writes the audio file and returns its recording, which no row holds yet. */
export async function createRecording(
  transaction: Transaction,
  { fields, wavBytes, recordedAt }: CapturedAudio,
): Promise<Recording> {
  const id = transaction.createId();
  const recording = recordingSchema.parse({
    ...fields,
    id,
    visitId: UNASSIGNED_VISIT_ID,
    filePath: getRecordingFilePath(id),
    createdAt: recordedAt ?? transaction.getNow().toISOString(),
  });
  await transaction.createFile(recording.filePath, wavBytes);
  return recording;
}

export async function addRecordingToVisit(
  transaction: Transaction,
  { patientId, visitId, takeChoice }: RecordingDestination,
  sourceRecording: Recording,
  analyses: Analysis[],
): Promise<Recording> {
  const { createdAt: recordedAt } = sourceRecording;
  const storedVisit = visitId === undefined ? null : await readVisit(transaction.orm, visitId);
  const visit =
    storedVisit !== null && acceptsRecording(storedVisit, recordedAt)
      ? storedVisit
      : await createEmptyVisit(transaction, patientId, recordedAt);
  if (visit.recordings.length >= MAX_RECORDING_COUNT) throw new RecordingLimitError(visit.id);

  const createdAt = getTimestampAfter([...visit.recordings, ...visit.gradesByEar], recordedAt);
  const recording = { ...sourceRecording, visitId: visit.id, createdAt };
  const editedVisit = {
    ...visit,
    recordings: [...visit.recordings, recording],
    analyses: [...visit.analyses, ...analyses],
  };
  await saveVisitEdit(
    transaction,
    visit,
    takeChoice
      ? chooseTake(editedVisit, takeChoice.takeId ?? recording.id, takeChoice.vetId)
      : editedVisit,
  );
  await markAudioUnsent(transaction.orm, [recording]);
  return recording;
}

export async function saveRecording(
  transaction: Transaction,
  newRecording: NewRecording,
): Promise<Recording> {
  const recording = await createRecording(transaction, newRecording);
  return addRecordingToVisit(transaction, newRecording, recording, []);
}
