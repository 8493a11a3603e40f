import { getVisitDate, toCalendarDate } from '@thrum/core/assessment';
import { decodeWav } from '@thrum/core/audio';
import type { Recording, Site, Visit } from '@thrum/core/records';
import {
  createInputName,
  getImportFilePath,
  type ConvertedState,
  type ImportBatch,
  type ImportDestination,
  type ImportFile,
} from '@/services/audioImport/importBatch';
import type { Account } from '@/services/auth/account';
import type { RecordingDestination } from '@/services/database/Repositories';
import { acceptsRecording } from '@/services/database/repositories/saveRecording';
import { encodeAudio } from '../recording/unsavedAudio';

export type ConvertedFile = ImportFile & { state: ConvertedState };

export interface ImportChoice {
  site: Site;
  /** Null saves a recording that belongs to no dog. */
  destination: RecordingDestination | null;
}

export function isConverted(file: ImportFile): file is ConvertedFile {
  return file.state.status === 'converted';
}

/** Returns the one of a dog's visits that a file joins, or undefined for a new visit. */
export function findDestinationVisit(
  visits: Visit[],
  { visitId, recordedAt, isNewVisit }: ImportDestination,
): Visit | undefined {
  return (
    visits.find((visit) => visit.id === visitId && acceptsRecording(visit, recordedAt)) ??
    visits.find((visit) => !isNewVisit && getVisitDate(visit) === toCalendarDate(recordedAt))
  );
}

/** Stores file as a recording and removes it from the inbox. The rest of batch follows it. */
export async function saveImportedFile(
  { files, repositories, importInbox }: Pick<Account, 'files' | 'repositories' | 'importInbox'>,
  batch: ImportBatch,
  file: ConvertedFile,
  { site, destination }: ImportChoice,
): Promise<Recording> {
  const { filterMode, noiseCancel } = await repositories.preferences.getPreferences();
  const audio = {
    ...encodeAudio({
      samples: decodeWav(await files.readBytes(getImportFilePath(file.id))).samples,
      settings: { site, gain: file.state.gain, filterMode, noiseCancel },
      inputName: createInputName(file.name),
    }),
    recordedAt: batch.destination.recordedAt,
  };
  const recording = await (destination === null
    ? repositories.unassignedRecordings.saveRecording(audio)
    : repositories.visits.saveRecording({ ...destination, ...audio }));

  await Promise.all([
    importInbox.updateBatch(batch.id, (storedBatch) => ({
      ...storedBatch,
      destination: { ...storedBatch.destination, visitId: destination && recording.visitId },
      savedCount: storedBatch.savedCount + 1,
    })),
    importInbox.removeFiles([file]),
  ]);
  return recording;
}
