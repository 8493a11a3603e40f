// Decodes the file in its first message, and kills its own process if that takes over maxBytes.
import { once } from 'node:events';
import { isMainThread, parentPort, Worker } from 'node:worker_threads';

const [maxBytes, pollIntervalMs] = process.argv.slice(2).map(Number);

if (isMainThread) {
  const [fileBytes] = await once(process, 'message');
  const { register } = await import('tsx/esm/api');
  register();
  const { convertAudioFile } = await import('../audioFiles/convertAudioFile.ts');
  // A decoder blocks its thread, so another thread reads the memory.
  await once(new Worker(new URL(import.meta.url), { argv: process.argv.slice(2) }), 'message');
  await Promise.allSettled([convertAudioFile(fileBytes)]);
  process.exit(0);
} else {
  const maxResidentBytes = process.memoryUsage.rss() + maxBytes;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxResidentBytes) process.kill(process.pid, 'SIGKILL');
  }, pollIntervalMs);
  parentPort.postMessage('polling');
}
