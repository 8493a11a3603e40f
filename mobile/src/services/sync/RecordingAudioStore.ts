import { getTransferTimeoutMs } from '@thrum/core/api';
import {
  decodeWav,
  estimateWavByteCount,
  readWavHeader,
  resampleAudio,
  STORED_SAMPLE_RATE_HZ,
} from '@thrum/core/audio';
import { getRecordingFilePath } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import { isAxiosError, type AxiosInstance } from 'axios';
import type { Orm } from '../database/Connection';
import { RecordNotFoundError } from '../database/errors';
import type { LocalDatabase } from '../database/openLocalDatabase';
import { requireVisit } from '../database/repositories/visitQueries';
import { audioFiles } from '../database/schema';
import { getErrorStatus } from '../http/httpClient';
import type { NetworkMonitor } from '../Services';
import { AudioUnavailableError, type AudioUnavailableReason } from './errors';

interface RecordingAudioStoreOptions {
  database: LocalDatabase;
  /** Sends the account's token. */
  http: AxiosInstance;
  network: NetworkMonitor;
}

export function getAudioUrl(recordingId: string): string {
  return `/recordings/${recordingId}/audio`;
}

async function requireVisitId(orm: Orm, recordingId: string): Promise<string> {
  const rows = await orm.select().from(audioFiles).where(eq(audioFiles.recordingId, recordingId));
  if (rows.length === 0) throw new RecordNotFoundError('recording', recordingId);
  return rows[0].visitId;
}

async function estimateByteCount(orm: Orm, recordingId: string): Promise<number> {
  const { recordings } = await requireVisit(orm, await requireVisitId(orm, recordingId));
  const [{ durationSec, sampleRate }] = recordings.filter(({ id }) => id === recordingId);
  return estimateWavByteCount(durationSec, sampleRate);
}

/** Reads one account's audio, and downloads the files that this phone lacks. */
export class RecordingAudioStore {
  private readonly abortController = new AbortController();
  private readonly requests = new Map<string, Promise<Uint8Array>>();

  constructor(private readonly options: RecordingAudioStoreOptions) {}

  /**
   * Returns a recording's WAV bytes, which are then stored at getRecordingFilePath(recordingId).
   * Throws AudioUnavailableError when a download fails.
   */
  getRecordingAudio(recordingId: string): Promise<Uint8Array> {
    const request =
      this.requests.get(recordingId) ??
      this.readOrDownloadFile(recordingId).finally(() => this.requests.delete(recordingId));
    this.requests.set(recordingId, request);
    return request;
  }

  /** Aborts downloads and waits until the database is no longer in use. */
  async close(): Promise<void> {
    this.abortController.abort();
    await Promise.allSettled(this.requests.values());
  }

  private async readOrDownloadFile(recordingId: string): Promise<Uint8Array> {
    const { connection, files } = this.options.database;
    const path = getRecordingFilePath(recordingId);
    if (await files.hasFile(path)) return files.readBytes(path);

    const byteCount = await connection.runQuery((orm) => estimateByteCount(orm, recordingId));
    const bytes = await this.downloadFile(recordingId, byteCount);
    await connection.runTransaction(async ({ orm, createFile }) => {
      // The recording may have been deleted during the download.
      await requireVisitId(orm, recordingId);
      await createFile(path, bytes);
    });
    return bytes;
  }

  private async downloadFile(recordingId: string, byteCount: number): Promise<Uint8Array> {
    try {
      const response = await this.options.http.get<ArrayBuffer>(getAudioUrl(recordingId), {
        signal: this.abortController.signal,
        timeout: getTransferTimeoutMs(byteCount),
        responseType: 'arraybuffer',
      });
      const bytes = new Uint8Array(response.data);
      // Throws for a body that is not audio, such as a captive portal's page.
      readWavHeader(bytes);
      return bytes;
    } catch (error) {
      throw new AudioUnavailableError(recordingId, await this.classifyFailure(error), error);
    }
  }

  private async classifyFailure(error: unknown): Promise<AudioUnavailableReason> {
    if (!isAxiosError(error)) return 'invalid_response';
    const status = getErrorStatus(error);
    if (status === null) {
      return (await this.options.network.isConnected()) ? 'server_unreachable' : 'offline';
    }
    if (status === 401) return 'signed_out';
    return status === 404 ? 'not_uploaded' : 'server_error';
  }
}

/** Resolves to a recording's unprocessed samples at STORED_SAMPLE_RATE_HZ. */
export async function loadStoredSamples(
  audioStore: Pick<RecordingAudioStore, 'getRecordingAudio'>,
  recordingId: string,
): Promise<Float32Array> {
  const { samples, sampleRateHz } = decodeWav(await audioStore.getRecordingAudio(recordingId));
  return resampleAudio(samples, sampleRateHz, STORED_SAMPLE_RATE_HZ);
}
