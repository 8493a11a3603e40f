import { getRecordingFilePath, type Recording } from '@thrum/core/records';
import { inArray, type SQL } from 'drizzle-orm';
import { SHARED_COPY_DIRECTORY } from '../../files/FileStore';
import type { Orm, Transaction } from '../Connection';
import { audioFiles, reports } from '../schema';

/** Deletes every shared copy after the commit, since no row says which record a copy came from. */
export async function deleteSharedCopies({ files, obsoletePaths }: Transaction): Promise<void> {
  for (const path of await files.listFiles(SHARED_COPY_DIRECTORY)) obsoletePaths.add(path);
}

/** Deletes the audio rows that match filter, and their files after the commit. */
export async function deleteAudioRows(
  transaction: Transaction,
  filter: SQL | undefined,
): Promise<void> {
  const rows = await transaction.orm.delete(audioFiles).where(filter).returning();
  rows.forEach((row) => transaction.obsoletePaths.add(getRecordingFilePath(row.recordingId)));
  if (rows.length > 0) await deleteSharedCopies(transaction);
}

/** Deletes the reports that match filter, and their PDFs after the commit. */
export async function deleteReportRows(transaction: Transaction, filter: SQL): Promise<void> {
  const { orm, change, obsoletePaths } = transaction;
  const rows = await orm
    .delete(reports)
    .where(filter)
    .returning({ visitId: reports.visitId, pdfPath: reports.pdfPath });
  for (const { visitId, pdfPath } of rows) {
    change.visitIds.add(visitId);
    obsoletePaths.add(pdfPath);
  }
  if (rows.length > 0) await deleteSharedCopies(transaction);
}

export async function markAudioUnsent(orm: Orm, recordings: Recording[]): Promise<void> {
  const ids = recordings.map(({ id }) => id);
  await orm.update(audioFiles).set({ isUnsent: true }).where(inArray(audioFiles.recordingId, ids));
}
