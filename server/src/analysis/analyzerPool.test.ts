import { setImmediate } from 'node:timers/promises';
import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { Piscina } from 'piscina';
import { createAnalyzerPool } from './analyzerPool';

vi.mock('piscina', () => ({
  Piscina: class {
    run() {}
  },
}));

const RESULT = { status: 'unreadable' };
const LARGE_AUDIO = new Uint8Array(MAX_UPLOAD_BYTES);
const SMALL_AUDIO = new Uint8Array(120_000);

const runOnWorker = vi.spyOn(Piscina.prototype, 'run');
beforeEach(() => {
  runOnWorker.mockReset().mockResolvedValue(RESULT);
});

function createPoolWithPendingLargeTask() {
  const pool = createAnalyzerPool(2);
  runOnWorker.mockReturnValueOnce(new Promise(vi.fn()));
  pool.analyzeAudio(LARGE_AUDIO, {});
  return pool;
}

describe('createAnalyzerPool', () => {
  it('queues large audio while other large audio is analyzed', async () => {
    const pool = createPoolWithPendingLargeTask();

    pool.analyzeAudio(LARGE_AUDIO, {});
    await setImmediate();

    expect(runOnWorker).toHaveBeenCalledTimes(1);
  });

  it('analyzes small audio while large audio is analyzed', async () => {
    const pool = createPoolWithPendingLargeTask();
    await setImmediate();

    expect(await pool.analyzeAudio(SMALL_AUDIO, {})).toEqual(RESULT);
  });

  it('analyzes queued large audio after a worker fails', async () => {
    const pool = createAnalyzerPool(2);
    runOnWorker.mockRejectedValueOnce(new Error('the worker exited'));

    const results = await Promise.allSettled([
      pool.analyzeAudio(LARGE_AUDIO, {}),
      pool.analyzeAudio(LARGE_AUDIO, {}),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
