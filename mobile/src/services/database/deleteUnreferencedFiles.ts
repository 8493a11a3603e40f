import { AUDIO_DIRECTORY, getRecordingFilePath } from '@thrum/core/records';
import { REPORT_DIRECTORY, TEMPORARY_DIRECTORY } from '../files/FileStore';
import type { Transaction } from './Connection';
import { audioFiles, orphanedVisits, reports } from './schema';

/** Deletes temporary files, and those that a crash between a file and its row left behind. */
export async function deleteUnreferencedFiles(transaction: Transaction): Promise<void> {
  const { orm, files, obsoletePaths } = transaction;
  const audioRows = await orm.select({ id: audioFiles.recordingId }).from(audioFiles);
  const reportRows = await orm.select({ pdfPath: reports.pdfPath }).from(reports);
  const orphanedRows = await orm.select({ visit: orphanedVisits.visit }).from(orphanedVisits);
  const recordings = [...audioRows, ...orphanedRows.flatMap(({ visit }) => visit.recordings)];
  const referencedPaths = new Set([
    ...recordings.map(({ id }) => getRecordingFilePath(id)),
    ...reportRows.map(({ pdfPath }) => pdfPath),
  ]);

  for (const directory of [AUDIO_DIRECTORY, REPORT_DIRECTORY, TEMPORARY_DIRECTORY]) {
    for (const path of await files.listFiles(directory)) {
      if (!referencedPaths.has(path)) obsoletePaths.add(path);
    }
  }
}
