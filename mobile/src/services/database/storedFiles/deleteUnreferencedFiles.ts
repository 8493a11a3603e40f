import { AUDIO_DIRECTORY, getRecordingFilePath } from '@thrum/core/records';
import { sql } from 'drizzle-orm';
import { REPORT_DIRECTORY, TEMPORARY_DIRECTORY } from '../../files/FileStore';
import type { Orm, Transaction } from '../Connection';
import {
  audioFiles,
  orphanedVisits,
  recoveredAudio,
  reports,
  unassignedRecordings,
} from '../schema';

async function listReferencedPaths(orm: Orm): Promise<string[]> {
  // One value crosses the native boundary much faster than a row per recording.
  const [{ recordingIds }] = await orm
    .select({ recordingIds: sql<string | null>`group_concat(${audioFiles.recordingId})` })
    .from(audioFiles);
  const orphanedRows = await orm.select({ visit: orphanedVisits.visit }).from(orphanedVisits);
  const unassignedRows = await orm
    .select({ id: unassignedRecordings.id })
    .from(unassignedRecordings);
  const recoveredRows = await orm.select({ id: recoveredAudio.recordingId }).from(recoveredAudio);
  const reportRows = await orm.select({ pdfPath: reports.pdfPath }).from(reports);
  return [
    ...(recordingIds?.split(',') ?? []).map(getRecordingFilePath),
    ...orphanedRows.flatMap(({ visit }) =>
      visit.recordings.map(({ id }) => getRecordingFilePath(id)),
    ),
    ...[...unassignedRows, ...recoveredRows].map(({ id }) => getRecordingFilePath(id)),
    ...reportRows.map(({ pdfPath }) => pdfPath),
  ];
}

/** Deletes temporary files, and those that a crash between a file and its row left behind. */
export async function deleteUnreferencedFiles(transaction: Transaction): Promise<void> {
  const { orm, files, obsoletePaths } = transaction;
  const referencedPaths = new Set(await listReferencedPaths(orm));
  for (const directory of [AUDIO_DIRECTORY, REPORT_DIRECTORY, TEMPORARY_DIRECTORY]) {
    for (const path of await files.listFiles(directory)) {
      if (!referencedPaths.has(path)) obsoletePaths.add(path);
    }
  }
}
