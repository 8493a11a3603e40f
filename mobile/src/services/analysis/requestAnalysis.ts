import {
  ANALYSIS_AUDIO_FIELD,
  ANALYSIS_TIMEOUT_MS,
  analysisResponseSchema,
  getTransferTimeoutMs,
  type AnalysisResponse,
} from '@thrum/core/api';
import { estimateWavByteCount } from '@thrum/core/audio';
import { MAX_RECORDING_SEC, type AnalysisInputs, type Recording } from '@thrum/core/records';
import type { AxiosInstance } from 'axios';
import type { FileStore } from '../files/FileStore';

export const ANALYSIS_PATH = '/analysis';

/** Sends POST /analysis. The recording's audio file must exist in files. */
export async function requestAnalysis(
  http: AxiosInstance,
  files: FileStore,
  { filePath, durationSec, sampleRate, gain, filterMode }: Recording,
  inputs: AnalysisInputs,
): Promise<AnalysisResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ sampleRate, gain, filterMode, ...inputs })) {
    if (value !== null) form.append(name, String(value));
  }
  // The DOM typings of FormData omit React Native's file descriptor.
  form.append(ANALYSIS_AUDIO_FIELD, (await files.createUploadPart(filePath, 'audio/wav')) as Blob);

  // An import can be too long to upload within ANALYSIS_TIMEOUT_MS on a slow link.
  const timeout =
    durationSec <= MAX_RECORDING_SEC
      ? ANALYSIS_TIMEOUT_MS
      : getTransferTimeoutMs(estimateWavByteCount(durationSec, sampleRate));
  // postForm replaces axios's URL-encoded default type, which Android refuses for a multipart body.
  const response = await http.postForm(ANALYSIS_PATH, form, { timeout });
  return analysisResponseSchema.parse(response.data);
}
