import type { AnalysisResponse } from '@thrum/core/api';
import { AudioInputError } from '@thrum/core/audio';
import type { AnalysisInputs } from '@thrum/core/records';
import { loadAnalyzer } from '../analyzer';
import { convertAudioFile, type ConvertedAudio } from '../audioFiles/convertAudioFile';

export interface AudioTask {
  fileBytes: Uint8Array<ArrayBuffer>;
  /** Null converts the file and does not analyze it. */
  inputs: AnalysisInputs | null;
}

/** An AudioInputError is returned as data, because an error loses its class between threads. */
export type AudioTaskResult =
  AnalysisResponse | ConvertedAudio | { refusal: Pick<AudioInputError, 'code' | 'message'> };

const analyzer = await loadAnalyzer();

export async function runAudioTask({ fileBytes, inputs }: AudioTask): Promise<AudioTaskResult> {
  try {
    return await (inputs ? analyzer.analyzeAudio(fileBytes, inputs) : convertAudioFile(fileBytes));
  } catch (error) {
    if (!(error instanceof AudioInputError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}
