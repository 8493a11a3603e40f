import type { AnalysisResponse } from '@thrum/core/api';
import type { AnalysisInputs } from '@thrum/core/records';
import { decodeSamples, measureSamples } from './measurement';
import { loadNetworks } from './model';
import { createResponse } from './response';

export interface Analyzer {
  /** Rejects with AudioInputError when wavBytes is not a WAV file within the analysis limits. */
  analyzeAudio(wavBytes: Uint8Array, inputs: AnalysisInputs): Promise<AnalysisResponse>;
}

export async function loadAnalyzer(): Promise<Analyzer> {
  const networks = await loadNetworks();

  return {
    async analyzeAudio(wavBytes, inputs) {
      const measurement = await measureSamples(networks, decodeSamples(wavBytes), inputs);
      return createResponse(measurement, inputs);
    },
  };
}
