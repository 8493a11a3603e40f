import { chooseTake, getVisitDate, toCalendarDate } from '@thrum/core/assessment';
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
  /** When the site has a take, the one that counts: the file's id, or that take's. */
  chosenTakeId: string | null;
  /** Null unless the user is a vet. */
  vetId: string | null;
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
  { site, destination, chosenTakeId, vetId }: ImportChoice,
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

  if (chosenTakeId !== null) {
    const takeId = chosenTakeId === file.id ? recording.id : chosenTakeId;
    await repositories.visits
      .updateVisit(recording.visitId, (visit) => chooseTake(visit, takeId, vetId))
      .catch(async (error: unknown) => {
        // The newer take would otherwise count against the user's choice.
        await repositories.visits.discardRecording(recording.visitId, recording.id);
        throw error;
      });
  }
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
