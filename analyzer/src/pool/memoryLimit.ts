import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The largest valid file takes about 100 MB to decode. */
const MAX_DECODING_BYTES = 400 * 1024 ** 2;
const POLL_INTERVAL_MS = 20;

/**
 * Aborts task and returns null once the process has grown by MAX_DECODING_BYTES, for any reason. A
 * decoder allocates what a file's headers declare, in typed arrays, which no heap limit covers.
 */
export async function runWithMemoryLimit<TResult>(
  task: (signal: AbortSignal) => Promise<TResult>,
): Promise<TResult | null> {
  const controller = new AbortController();
  const maxResidentBytes = process.memoryUsage.rss() + MAX_DECODING_BYTES;
  const timer = setInterval(() => {
    if (process.memoryUsage.rss() > maxResidentBytes) controller.abort();
  }, POLL_INTERVAL_MS);
  try {
    return await task(controller.signal);
  } catch (error) {
    if (controller.signal.aborted) return null;
    throw error;
  } finally {
    clearInterval(timer);
  }
}

/** Decodes fileBytes in a new process, whose memory therefore depends on nothing else. */
export async function exceedsMemoryLimit(fileBytes: Uint8Array): Promise<boolean> {
  const child = fork(
    new URL('memoryProbe.js', import.meta.url),
    [String(MAX_DECODING_BYTES), String(POLL_INTERVAL_MS)],
    { execArgv: [], serialization: 'advanced' },
  );
  child.send(fileBytes);
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode === 0 || signal === 'SIGKILL') return exitCode !== 0;
  throw new Error(`memoryProbe.js exited with code ${exitCode} and signal ${signal}`);
}
