import { REVISION_HEADER, type ErrorResponse } from '@thrum/core/api';
import { getRecordingFilePath } from '@thrum/core/records';
import { and, eq, isNull, notInArray } from 'drizzle-orm';
import type { Orm } from '../database/Connection';
import { audioFiles, pendingChanges } from '../database/schema';
import { logError } from '../diagnostics/log';
import { getErrorResponse, getErrorStatus } from '../http/httpClient';
import { getAudioUrl } from './RecordingAudioStore';
import type { SyncContext } from './syncResources';
import { isRevisionLostError, raiseLastRevision, sendSyncRequest } from './syncState';

/** Records sync between batches of this duration, so that a backlog of audio does not delay them. */
const BATCH_DURATION_MS = 5_000;

const REJECTION_STATUSES: (number | null)[] = [400, 409, 413, 415, 422];

type UploadOutcome = { revision: number } | { rejection: ErrorResponse } | 'deleted';

/** The server accepts audio only after the visit that lists its recording. */
async function listUploadableIds(orm: Orm): Promise<string[]> {
  const queuedIds = orm.select({ id: pendingChanges.recordId }).from(pendingChanges);
  const rows = await orm
    .select({ recordingId: audioFiles.recordingId })
    .from(audioFiles)
    .where(
      and(
        eq(audioFiles.isUnsent, true),
        isNull(audioFiles.rejection),
        notInArray(audioFiles.visitId, queuedIds),
      ),
    );
  return rows.map(({ recordingId }) => recordingId);
}

async function uploadFile(context: SyncContext, recordingId: string): Promise<UploadOutcome> {
  const path = getRecordingFilePath(recordingId);
  const bytes = await context.database.files
    .readBytes(path)
    .catch((error: unknown) => logError('read audio to upload', error));
  if (!bytes) {
    return { rejection: { code: 'unreadable_audio', message: `cannot read ${path}` } };
  }
  try {
    const response = await sendSyncRequest(context, bytes.length, {
      method: 'put',
      url: getAudioUrl(recordingId),
      // axios sends the whole buffer behind a view, so the bytes are copied into one of their own.
      data: new Uint8Array(bytes).buffer,
      headers: { 'Content-Type': 'audio/wav' },
    });
    return { revision: Number(response.headers[REVISION_HEADER] ?? 0) };
  } catch (error) {
    const status = getErrorStatus(error);
    if (status === 404) return 'deleted';
    const rejection = getErrorResponse(error);
    if (!REJECTION_STATUSES.includes(status) || isRevisionLostError(error)) throw error;
    return { rejection: rejection ?? { code: 'invalid_audio', message: `HTTP status ${status}` } };
  }
}

/**
 * Uploads one batch of unsent audio, and returns true when more is waiting. attemptCounts lasts
 * across runs and puts a file that has failed last, so that it blocks no other.
 */
export async function uploadAudio(
  context: SyncContext,
  attemptCounts: Map<string, number>,
): Promise<boolean> {
  const { connection } = context.database;
  const getAttemptCount = (recordingId: string): number => attemptCounts.get(recordingId) ?? 0;
  const recordingIds = await connection.runQuery(listUploadableIds);
  recordingIds.sort((firstId, secondId) => getAttemptCount(firstId) - getAttemptCount(secondId));

  const deadlineMs = performance.now() + BATCH_DURATION_MS;
  let hasProgressed = false;
  for (const recordingId of recordingIds) {
    if (performance.now() > deadlineMs) return hasProgressed;
    attemptCounts.set(recordingId, getAttemptCount(recordingId) + 1);
    const outcome = await uploadFile(context, recordingId);
    // The next pull brings the deletion.
    if (outcome === 'deleted') continue;

    await connection.runTransaction(async ({ orm }) => {
      const values = 'revision' in outcome ? { isUnsent: false } : outcome;
      await orm.update(audioFiles).set(values).where(eq(audioFiles.recordingId, recordingId));
      if ('revision' in outcome) await raiseLastRevision(orm, outcome.revision);
    });
    attemptCounts.delete(recordingId);
    hasProgressed = true;
  }
  return false;
}
