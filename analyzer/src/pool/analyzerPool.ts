import { availableParallelism } from 'node:os';
import type { AnalysisResponse } from '@thrum/core/api';
import { AudioInputError, createCorruptFileError } from '@thrum/core/audio';
import type { AnalysisInputs } from '@thrum/core/records';
import { Piscina } from 'piscina';
import type { ConvertedAudio } from '../audioFiles/convertAudioFile';
import type { AudioTask, AudioTaskResult } from './analysisWorker';
import { exceedsMemoryLimit, runWithMemoryLimit } from './memoryLimit';

const MAX_DEFAULT_WORKER_COUNT = 2;
/** Holds 120 s at 4 kHz, which is the largest recording that the app sends. */
const MAX_SMALL_AUDIO_BYTES = 1024 * 1024;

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

/** Returns a function that runs the tasks passed to it one at a time. */
function createSerialQueue(): <TResult>(task: () => Promise<TResult>) => Promise<TResult> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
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
  // One large task at a time bounds memory and leaves the other workers available.
  const runLargeTask = createSerialQueue();
  const runProbe = createSerialQueue();

  /** Each idle worker takes one empty file, and refuses it only once it has loaded. */
  function waitForWorkers(): Promise<unknown> {
    return Promise.allSettled(
      Array.from({ length: workerCount }, () =>
        pool.run({ fileBytes: new Uint8Array(), inputs: null }),
      ),
    );
  }

  async function runOnWorker(task: AudioTask): Promise<AudioTaskResult> {
    const { fileBytes } = task;
    if (!isWavFile(fileBytes)) {
      const result = await runWithMemoryLimit((signal) => pool.run(task, { signal }));
      if (result !== null) return result;
      // Other work may have caused the growth, so only the file's own memory refuses it.
      if (await runProbe(() => exceedsMemoryLimit(fileBytes))) {
        throw createCorruptFileError('it needs too much memory to decode');
      }
    }
    return pool.run(task, { transferList: [fileBytes.buffer] });
  }

  async function runTask<Result extends AudioTaskResult>(task: AudioTask): Promise<Result> {
    const isLarge = task.fileBytes.length > MAX_SMALL_AUDIO_BYTES;
    const result = await (isLarge ? runLargeTask(() => runOnWorker(task)) : runOnWorker(task));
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
