import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { assertImportSize, inspectAudioFile } from '@thrum/core/audio';
import { createAnalyzerPool, type AudioAnalyzer } from './pool/analyzerPool';

/** Started by the first compressed file. An idle pool does not keep the process alive. */
let conversionPool: AudioAnalyzer | undefined;

/** Refuses a file over the import limit before reading it. */
export async function readAudioFile(filePath: string): Promise<Uint8Array<ArrayBuffer>> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(stats ? 'This is not a regular file.' : 'This file does not exist.');
  }
  assertImportSize(stats.size);
  return new Uint8Array(await readFile(filePath));
}

/** Returns an audio file of any accepted format as WAV, within the pool's decoding memory limit. */
export async function readWavFile(filePath: string): Promise<Uint8Array> {
  const fileBytes = await readAudioFile(filePath);
  if (inspectAudioFile(fileBytes).decoder === 'phone') return fileBytes;
  conversionPool ??= createAnalyzerPool(1);
  return (await conversionPool.convertAudio(fileBytes)).wavBytes;
}
