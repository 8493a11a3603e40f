import { AUDIO_DIRECTORY, getRecordingFilePath } from '@thrum/core/records';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { Transaction } from '../Connection';
import { audioFiles, pendingChanges } from '../schema';

/** About 4,000 recordings of 15 s. */
export const MAX_AUDIO_BYTE_COUNT = 500_000_000;

/** The inverse of getRecordingFilePath. */
export function getRecordingId(filePath: string): string {
  return filePath.slice(`${AUDIO_DIRECTORY}/`.length).replace(/\.wav$/, '');
}

/**
 * Deletes the audio that the server holds, oldest row first, until about MAX_AUDIO_BYTE_COUNT
 * remain. The newest audio stays, so that it can be sent again after a server restore.
 */
export async function evictAudio({ orm, files, obsoletePaths }: Transaction): Promise<void> {
  const byteCount = await files.getDirectoryByteCount(AUDIO_DIRECTORY);
  if (byteCount <= MAX_AUDIO_BYTE_COUNT) return;

  const recordingIds = (await files.listFiles(AUDIO_DIRECTORY)).map(getRecordingId);
  const excessFileCount = Math.ceil(recordingIds.length * (1 - MAX_AUDIO_BYTE_COUNT / byteCount));
  const queuedIds = orm.select({ id: pendingChanges.recordId }).from(pendingChanges);
  const rows = await orm
    .select({ recordingId: audioFiles.recordingId })
    .from(audioFiles)
    .where(
      and(
        sql`${audioFiles.recordingId} IN (SELECT value FROM json_each(${JSON.stringify(recordingIds)}))`,
        eq(audioFiles.isUnsent, false),
        notInArray(audioFiles.visitId, queuedIds),
      ),
    )
    .orderBy(sql`rowid`)
    .limit(excessFileCount);
  rows.forEach(({ recordingId }) => obsoletePaths.add(getRecordingFilePath(recordingId)));
}
