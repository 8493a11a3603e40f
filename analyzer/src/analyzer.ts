import type { AnalysisResponse } from '@thrum/core/api';
import type { AnalysisInputs } from '@thrum/core/records';
import { ensureWavFile } from './audioFiles/convertAudioFile';
import { decodeSamples, measureSamples } from './measurement';
import { loadNetworks } from './model';
import { createResponse } from './response';

export interface Analyzer {
  /** Rejects with AudioInputError when fileBytes is not an audio file within the analysis limits. */
  analyzeAudio(fileBytes: Uint8Array, inputs: AnalysisInputs): Promise<AnalysisResponse>;
}

export async function loadAnalyzer(): Promise<Analyzer> {
  const networks = await loadNetworks();

  return {
    async analyzeAudio(fileBytes, inputs) {
      const { wavBytes, isTruncated } = await ensureWavFile(fileBytes);
      const measurement = await measureSamples(networks, decodeSamples(wavBytes), inputs);
      return { ...createResponse(measurement, inputs), ...(isTruncated && { isTruncated }) };
    },
  };
}
