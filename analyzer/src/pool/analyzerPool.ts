import { availableParallelism } from 'node:os';
import type { AnalysisResponse } from '@thrum/core/api';
import { AudioInputError, createCorruptFileError } from '@thrum/core/audio';
import type { AnalysisInputs } from '@thrum/core/records';
import { Piscina } from 'piscina';
import type { ConvertedAudio } from '../audioFiles/convertAudioFile';
import type { AudioTask, AudioTaskResult } from './analysisWorker';

const MAX_DEFAULT_WORKER_COUNT = 2;
/** Holds 120 s at 4 kHz, which is the largest recording that the app sends. */
const MAX_SMALL_AUDIO_BYTES = 1024 * 1024;

/** The largest valid file takes about 100 MB to decode. */
const MAX_DECODING_BYTES = 400 * 1024 ** 2;
const MEMORY_POLL_INTERVAL_MS = 20;

export interface AudioAnalyzer {
  /** May detach the buffer of fileBytes. Throws AudioInputError for audio outside the limits. */
  analyzeAudio(
    fileBytes: Uint8Array<ArrayBuffer>,
    inputs: AnalysisInputs,
  ): Promise<AnalysisResponse>;
  /** Detaches and throws as analyzeAudio does. */
  convertAudio(fileBytes: Uint8Array<ArrayBuffer>): Promise<ConvertedAudio>;
  /** Waits for the tasks in progress, and ends the workers. */
  close?(): Promise<void>;
}

function isWavFile(fileBytes: Uint8Array): boolean {
  return String.fromCharCode(...fileBytes.subarray(8, 12)) === 'WAVE';
}

/**
 * Aborts task once the process has grown by MAX_DECODING_BYTES. A decoder allocates what a file's
 * headers declare, in typed arrays, which no heap limit covers.
 */
async function runWithMemoryLimit<TResult>(
  task: (signal: AbortSignal) => Promise<TResult>,
): Promise<TResult> {
  const controller = new AbortController();
  const maxResidentBytes = process.memoryUsage.rss() + MAX_DECODING_BYTES;
  const timer = setInterval(() => {
    if (process.memoryUsage.rss() > maxResidentBytes) controller.abort();
  }, MEMORY_POLL_INTERVAL_MS);
  try {
    return await task(controller.signal);
  } catch (error) {
    throw controller.signal.aborted
      ? createCorruptFileError('it needs too much memory to decode')
      : error;
  } finally {
    clearInterval(timer);
  }
}

/** Returns an analyzer that runs on worker threads, each with its own copy of the model. */
export function createAnalyzerPool(
  workerCount = Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT),
): AudioAnalyzer {
  const pool = new Piscina<AudioTask, AudioTaskResult>({
    filename: new URL('analysisWorkerEntry.js', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
  });
  const workersLoaded = waitForWorkers();
  let largeTaskQueue: Promise<unknown> = Promise.resolve();

  /** Each idle worker takes one empty file, and refuses it only once it has loaded. */
  function waitForWorkers(): Promise<unknown> {
    return Promise.allSettled(
      Array.from({ length: workerCount }, () =>
        pool.run({ fileBytes: new Uint8Array(), inputs: null }),
      ),
    );
  }

  function runOnWorker(task: AudioTask): Promise<AudioTaskResult> {
    const transferList = [task.fileBytes.buffer];
    if (isWavFile(task.fileBytes)) return pool.run(task, { transferList });
    return runWithMemoryLimit((signal) => pool.run(task, { transferList, signal }));
  }

  /** Runs one task at a time, which bounds memory and leaves the other workers available. */
  function runLargeTask(task: AudioTask): Promise<AudioTaskResult> {
    const result = largeTaskQueue.then(() => runOnWorker(task));
    largeTaskQueue = Promise.allSettled([result]);
    return result;
  }

  async function runTask<Result extends AudioTaskResult>(task: AudioTask): Promise<Result> {
    const isLarge = task.fileBytes.length > MAX_SMALL_AUDIO_BYTES;
    const result = await (isLarge ? runLargeTask(task) : runOnWorker(task));
    if ('refusal' in result) throw new AudioInputError(result.refusal.code, result.refusal.message);
    return result as Result;
  }

  return {
    analyzeAudio: (fileBytes, inputs) => runTask({ fileBytes, inputs }),
    convertAudio: (fileBytes) => runTask({ fileBytes, inputs: null }),
    // Ending a thread while it loads ONNX Runtime aborts the process. The second wait is for a
    // worker that replaces one that the memory limit ended.
    close: () => workersLoaded.then(waitForWorkers).then(() => pool.close()),
  };
}
