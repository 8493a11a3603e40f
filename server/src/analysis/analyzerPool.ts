import { availableParallelism } from 'node:os';
import type { AnalysisResponse } from '@thrum/core/api';
import { AudioInputError } from '@thrum/core/audio';
import type { AnalysisInputs } from '@thrum/core/records';
import { Piscina } from 'piscina';
import type { AnalysisTask, AnalysisTaskResult } from './analysisWorker';

const MAX_DEFAULT_WORKER_COUNT = 2;
/** A worker uses about 40 MB. V8 collects sooner under a low limit than under the default. */
const MAX_WORKER_HEAP_MB = 128;
/** Holds 120 s at 4 kHz, which is the largest recording that the app sends. */
const MAX_SMALL_AUDIO_BYTES = 1024 * 1024;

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
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB },
  });
  let largeTaskQueue: Promise<unknown> = Promise.resolve();

  function runTask(task: AnalysisTask): Promise<AnalysisTaskResult> {
    return pool.run(task, { transferList: [task.wavBytes.buffer] });
  }

  /** Runs one task at a time, which bounds memory and leaves the other workers available. */
  function runLargeTask(task: AnalysisTask): Promise<AnalysisTaskResult> {
    const result = largeTaskQueue.then(() => runTask(task));
    largeTaskQueue = Promise.allSettled([result]);
    return result;
  }

  return {
    async analyzeAudio(wavBytes, inputs) {
      const task = { wavBytes, inputs };
      const isLarge = wavBytes.length > MAX_SMALL_AUDIO_BYTES;
      const result = await (isLarge ? runLargeTask(task) : runTask(task));
      if (result.status === 'invalid') throw new AudioInputError(result.code, result.message);
      return result;
    },
    close: () => pool.close(),
  };
}
