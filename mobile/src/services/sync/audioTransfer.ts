import type { ErrorResponse } from '@thrum/core/api';
import { readWavHeader } from '@thrum/core/audio';
import { getRecordingFilePath } from '@thrum/core/records';
import { and, eq, isNull, notInArray } from 'drizzle-orm';
import type { Orm } from '../database/Connection';
import { RecordNotFoundError } from '../database/errors';
import { audioFiles, pendingChanges } from '../database/schema';
import { getErrorResponse, getErrorStatus } from '../http/httpErrors';
import { AudioUnavailableError } from './errors';
import type { SyncContext } from './syncResources';

/** Records sync between batches, so that a backlog of audio does not delay them. */
const UPLOAD_BATCH_SIZE = 8;

const REJECTION_STATUSES: (number | null)[] = [400, 409, 413, 415, 422];

function getAudioUrl(recordingId: string): string {
  return `/recordings/${recordingId}/audio`;
}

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

async function downloadFile(context: SyncContext, recordingId: string): Promise<Uint8Array> {
  try {
    const response = await context.http.get<ArrayBuffer>(getAudioUrl(recordingId), {
      signal: context.requestConfig.signal,
      responseType: 'arraybuffer',
    });
    const bytes = new Uint8Array(response.data);
    // Throws for a body that is not audio, such as a captive portal's page.
    readWavHeader(bytes);
    return bytes;
  } catch (error) {
    const reason = getErrorStatus(error) === 404 ? 'not_uploaded' : 'offline';
    throw new AudioUnavailableError(recordingId, reason, error);
  }
}

export async function readOrDownloadAudio(
  context: SyncContext,
  recordingId: string,
): Promise<Uint8Array> {
  const { connection, files } = context.database;
  const path = getRecordingFilePath(recordingId);
  if (await files.hasFile(path)) return files.readBytes(path);

  const bytes = await downloadFile(context, recordingId);
  await connection.runTransaction(async ({ orm, createFile }) => {
    const rows = await orm.select().from(audioFiles).where(eq(audioFiles.recordingId, recordingId));
    if (rows.length === 0) throw new RecordNotFoundError('recording', recordingId);
    await createFile(path, bytes);
  });
  return bytes;
}
