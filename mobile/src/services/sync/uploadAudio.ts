import type { ErrorResponse } from '@thrum/core/api';
import { getRecordingFilePath } from '@thrum/core/records';
import { and, eq, isNull, notInArray } from 'drizzle-orm';
import type { Orm } from '../database/Connection';
import { audioFiles, pendingChanges } from '../database/schema';
import { getErrorResponse, getErrorStatus } from '../http/httpErrors';
import { getAudioUrl } from './RecordingAudioStore';
import type { SyncContext } from './syncResources';

/** Records sync between batches, so that a backlog of audio does not delay them. */
const UPLOAD_BATCH_SIZE = 8;

const REJECTION_STATUSES: (number | null)[] = [400, 409, 413, 415, 422];

/** The server accepts audio only after the visit that lists its recording. */
async function listUploadableIds(orm: Orm): Promise<string[]> {
  const queuedIds = orm.select({ id: pendingChanges.recordId }).from(pendingChanges);
  const rows = await orm
    .select()
    .from(audioFiles)
    .where(
      and(
        eq(audioFiles.isUnsent, true),
        isNull(audioFiles.rejection),
        notInArray(audioFiles.visitId, queuedIds),
      ),
    )
    .limit(UPLOAD_BATCH_SIZE);
  return rows.map(({ recordingId }) => recordingId);
}

async function uploadFile(
  { database: { files }, http, requestConfig }: SyncContext,
  recordingId: string,
): Promise<'uploaded' | 'deleted' | ErrorResponse> {
  const path = getRecordingFilePath(recordingId);
  const bytes = await files.readBytes(path).catch(() => null);
  if (bytes === null) return { code: 'unreadable_audio', message: `cannot read ${path}` };
  try {
    // axios sends the whole buffer behind a view, so the bytes are copied into one of their own.
    await http.put(getAudioUrl(recordingId), new Uint8Array(bytes).buffer, {
      ...requestConfig,
      headers: { 'Content-Type': 'audio/wav' },
    });
    return 'uploaded';
  } catch (error) {
    const status = getErrorStatus(error);
    if (status === 404) return 'deleted';
    if (!REJECTION_STATUSES.includes(status)) throw error;
    return getErrorResponse(error) ?? { code: 'invalid_audio', message: `HTTP status ${status}` };
  }
}

/** Uploads one batch of unsent audio. Returns true when another batch may be waiting. */
export async function uploadAudio(context: SyncContext): Promise<boolean> {
  const { connection } = context.database;
  let settledCount = 0;
  for (const recordingId of await connection.runQuery(listUploadableIds)) {
    const outcome = await uploadFile(context, recordingId);
    // The next pull brings the deletion.
    if (outcome === 'deleted') continue;
    const values = outcome === 'uploaded' ? { isUnsent: false } : { rejection: outcome };
    await connection.runTransaction(({ orm }) =>
      orm.update(audioFiles).set(values).where(eq(audioFiles.recordingId, recordingId)),
    );
    settledCount++;
  }
  return settledCount === UPLOAD_BATCH_SIZE;
}
