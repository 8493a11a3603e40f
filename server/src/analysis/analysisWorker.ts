import { loadAnalyzer } from '@thrum/analyzer';
import type { AnalysisResponse } from '@thrum/core/api';
import { AudioInputError } from '@thrum/core/audio';
import type { AnalysisInputs } from '@thrum/core/records';

export interface AnalysisTask {
  wavBytes: Uint8Array<ArrayBuffer>;
  inputs: AnalysisInputs;
}

/** An AudioInputError is returned as data, because an error loses its class between threads. */
export type AnalysisTaskResult =
  AnalysisResponse | ({ status: 'invalid' } & Pick<AudioInputError, 'code' | 'message'>);

const analyzer = await loadAnalyzer();

export async function runAnalysisTask({
  wavBytes,
  inputs,
}: AnalysisTask): Promise<AnalysisTaskResult> {
  try {
    return await analyzer.analyzeAudio(wavBytes, inputs);
  } catch (error) {
    if (!(error instanceof AudioInputError)) throw error;
    return { status: 'invalid', code: error.code, message: error.message };
  }
}
