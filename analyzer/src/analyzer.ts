import type { AnalysisResponse } from '@thrum/core/api';
import { cancelNoise } from '@thrum/core/audio';
import type { AnalysisInputs } from '@thrum/core/records';
import { decodeSamples, measureSamples } from './measurement';
import { loadNetworks } from './model';
import { NETWORK_SAMPLE_RATE_HZ } from './network';
import { createResponse } from './response';

/** Calibration covers only unprocessed audio, and noise reduction can remove a soft murmur. */
const DENOISED_CONFIDENCE_FACTOR = 0.59;

export interface Analyzer {
  /** Rejects with AudioInputError when wavBytes is not a WAV file within the analysis limits. */
  analyzeAudio(wavBytes: Uint8Array, inputs: AnalysisInputs): Promise<AnalysisResponse>;
}

export async function loadAnalyzer(): Promise<Analyzer> {
  const networks = await loadNetworks();

  return {
    async analyzeAudio(wavBytes, inputs) {
      const samples = decodeSamples(wavBytes);
      const measurement = await measureSamples(networks, samples);
      if (measurement.status === 'unreadable' && inputs.noiseCancel) {
        const denoisedSamples = cancelNoise(samples, NETWORK_SAMPLE_RATE_HZ);
        const denoisedMeasurement = await measureSamples(networks, denoisedSamples);
        if (denoisedMeasurement.status === 'done') {
          return createResponse(denoisedMeasurement, inputs, DENOISED_CONFIDENCE_FACTOR);
        }
      }
      return createResponse(measurement, inputs);
    },
  };
}
