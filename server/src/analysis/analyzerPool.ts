import { availableParallelism } from 'node:os';
import type { AnalysisResponse } from '@thrum/core/api';
import { AudioInputError } from '@thrum/core/audio';
import type { AnalysisInputs } from '@thrum/core/records';
import { Piscina } from 'piscina';
import type { AnalysisTask, AnalysisTaskResult } from './analysisWorker';

const MAX_DEFAULT_WORKER_COUNT = 2;

export interface AudioAnalyzer {
  /** May detach the buffer of wavBytes. Throws AudioInputError for audio outside the limits. */
  analyzeAudio(
    wavBytes: Uint8Array<ArrayBuffer>,
    inputs: AnalysisInputs,
  ): Promise<AnalysisResponse>;
  /** Called when the server closes. */
  close?(): Promise<void>;
}

/** Returns an analyzer that runs on worker threads, each with its own copy of the model. */
export function createAnalyzerPool(
  workerCount = Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT),
): AudioAnalyzer {
  const pool = new Piscina<AnalysisTask, AnalysisTaskResult>({
    filename: new URL('analysisWorkerEntry.js', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
  });

  return {
    async analyzeAudio(wavBytes, inputs) {
      const result = await pool.run({ wavBytes, inputs }, { transferList: [wavBytes.buffer] });
      if (result.status === 'invalid') throw new AudioInputError(result.code, result.message);
      return result;
    },
    close: () => pool.close(),
  };
}
