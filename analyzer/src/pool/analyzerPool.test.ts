import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { Piscina } from 'piscina';
import { createAnalyzerPool } from './analyzerPool';

const RESULT = { status: 'unreadable' };
const LARGE_AUDIO = new Uint8Array(MAX_UPLOAD_BYTES);
const SMALL_AUDIO = new Uint8Array(120_000);

let runOnWorker;
let pool;

beforeEach(() => {
  pool = createAnalyzerPool(1);
  runOnWorker = vi.spyOn(Piscina.prototype, 'run').mockResolvedValue(RESULT);
});

afterEach(async () => {
  runOnWorker.mockRestore();
  await pool.close();
});

function startPendingLargeTask() {
  runOnWorker.mockReturnValueOnce(new Promise(vi.fn()));
  pool.analyzeAudio(LARGE_AUDIO, {});
}

describe('createAnalyzerPool', () => {
  it('queues large audio while other large audio is analyzed', async () => {
    startPendingLargeTask();

    pool.analyzeAudio(LARGE_AUDIO, {});
    await setImmediate();

    expect(runOnWorker).toHaveBeenCalledTimes(1);
  });

  it('analyzes small audio while large audio is analyzed', async () => {
    startPendingLargeTask();
    await setImmediate();

    expect(await pool.analyzeAudio(SMALL_AUDIO, {})).toEqual(RESULT);
  });

  it('analyzes an ordinary file while other work makes the process grow by a gigabyte', async () => {
    const fileBytes = readFileSync(new URL('../audioFiles/fixtures/layer3.mp3', import.meta.url));
    const readMemory = vi
      .spyOn(process.memoryUsage, 'rss')
      .mockReturnValueOnce(0)
      .mockReturnValue(1e9);
    onTestFinished(() => readMemory.mockRestore());
    runOnWorker.mockImplementationOnce(async (_task, { signal }) => {
      await once(signal, 'abort');
      throw signal.reason;
    });

    expect(await pool.analyzeAudio(new Uint8Array(fileBytes), {})).toEqual(RESULT);
  });

  it('analyzes queued large audio after a worker fails', async () => {
    runOnWorker.mockRejectedValueOnce(new Error('the worker exited'));

    const results = await Promise.allSettled([
      pool.analyzeAudio(LARGE_AUDIO, {}),
      pool.analyzeAudio(LARGE_AUDIO, {}),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
