import {
  ANALYSIS_AUDIO_FIELD,
  ANALYSIS_TIMEOUT_MS,
  analysisResponseSchema,
  type AnalysisResponse,
} from '@thrum/core/api';
import type { AnalysisInputs, Recording } from '@thrum/core/records';
import type { AxiosInstance } from 'axios';
import type { FileStore } from '../files/FileStore';

/** Sends POST /analysis. The recording's audio file must exist in files. */
export async function requestAnalysis(
  http: AxiosInstance,
  files: FileStore,
  { filePath, sampleRate, gain, filterMode }: Recording,
  inputs: AnalysisInputs,
): Promise<AnalysisResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ sampleRate, gain, filterMode, ...inputs })) {
    if (value !== null) form.append(name, String(value));
  }
  // The DOM typings of FormData omit React Native's file descriptor.
  form.append(ANALYSIS_AUDIO_FIELD, (await files.createUploadPart(filePath, 'audio/wav')) as Blob);

  // postForm replaces axios's URL-encoded default type, which Android refuses for a multipart body.
  const response = await http.postForm('/analysis', form, { timeout: ANALYSIS_TIMEOUT_MS });
  return analysisResponseSchema.parse(response.data);
}
