import {
  ANALYSIS_AUDIO_FIELD,
  AUDIO_CONVERSION_PATH,
  audioConversionHeadersSchema,
  errorResponseSchema,
  getTransferTimeoutMs,
} from '@thrum/core/api';
import {
  AudioInputError,
  encodeWav,
  importWav,
  inspectAudioFile,
  STORED_SAMPLE_RATE_HZ,
} from '@thrum/core/audio';
import { MAX_AUDIO_SEC } from '@thrum/core/records';
import { isAxiosError, type AxiosInstance } from 'axios';
import { isStorageFull } from '../database/errors';
import { logError } from '../diagnostics/log';
import type { FileStore } from '../files/FileStore';
import { getErrorStatus } from '../http/httpClient';
import { waitForMs } from '../waitForMs';
import type { FileState } from './importBatch';

/** A timer costs up to a frame, so the conversion yields only after this much work. */
const YIELD_INTERVAL_MS = 40;
const MAX_RESPONSE_BYTES = 2 * MAX_AUDIO_SEC * STORED_SAMPLE_RATE_HZ;
/** The statuses with which the server refuses the file itself. */
const REFUSAL_STATUSES: (number | null)[] = [413, 422];

interface ConversionOptions {
  files: FileStore;
  http: AxiosInstance;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

async function requestConversion(
  path: string,
  byteCount: number,
  { files, http, signal }: ConversionOptions,
): Promise<{ wavBytes: Uint8Array; isTruncated: boolean }> {
  const form = new FormData();
  const part = await files.createUploadPart(path, 'application/octet-stream');
  // The DOM typings of FormData omit React Native's file descriptor.
  form.append(ANALYSIS_AUDIO_FIELD, part as Blob);
  const response = await http.postForm<ArrayBuffer>(AUDIO_CONVERSION_PATH, form, {
    responseType: 'arraybuffer',
    timeout: getTransferTimeoutMs(byteCount + MAX_RESPONSE_BYTES),
    signal,
  });
  // Throws for another server's answer, such as a captive portal's page.
  const headers = audioConversionHeadersSchema.parse(response.headers);
  return { wavBytes: new Uint8Array(response.data), isTruncated: headers['x-audio-truncated'] };
}

function readRefusalMessage(body: ArrayBuffer): string {
  try {
    return errorResponseSchema.parse(JSON.parse(new TextDecoder().decode(body))).message;
  } catch {
    return 'Your server refused this file. Export the recording as WAV.';
  }
}

function getFailureState(error: unknown): FileState {
  if (error instanceof AudioInputError) return { status: 'refused', message: error.message };
  const httpStatus = getErrorStatus(error);
  if (isAxiosError(error) && REFUSAL_STATUSES.includes(httpStatus)) {
    return { status: 'refused', message: readRefusalMessage(error.response?.data) };
  }
  logError('convert audio file', error);
  if (isStorageFull(error)) return { status: 'deferred', cause: 'storage' };
  const isOffline = isAxiosError(error) && httpStatus === null;
  return { status: 'deferred', cause: isOffline ? 'offline' : 'server' };
}

/** Replaces the file at path with the WAV file to store. It never rejects. */
export async function convertFile(path: string, options: ConversionOptions): Promise<FileState> {
  const { files, signal, onProgress } = options;
  let lastYieldMs = -Infinity;

  async function yieldPeriodically(fraction: number): Promise<void> {
    if (signal.aborted) throw new Error('signal was aborted during the conversion');
    if (performance.now() - lastYieldMs < YIELD_INTERVAL_MS) return;
    onProgress(fraction);
    await waitForMs(0);
    lastYieldMs = performance.now();
  }

  try {
    const bytes = await files.readBytes(path);
    const inspection = inspectAudioFile(bytes);
    const { wavBytes, isTruncated } =
      inspection.decoder === 'phone'
        ? { wavBytes: bytes, isTruncated: inspection.isTruncated }
        : await requestConversion(path, bytes.length, options);
    const { samples, gain } = await importWav(wavBytes, yieldPeriodically);
    await files.writeBytes(path, encodeWav({ samples, sampleRateHz: STORED_SAMPLE_RATE_HZ }));
    const durationSec = samples.length / STORED_SAMPLE_RATE_HZ;
    return { status: 'converted', durationSec, gain, isTruncated };
  } catch (error) {
    return getFailureState(error);
  }
}
