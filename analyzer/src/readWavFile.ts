import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { assertImportSize } from '@thrum/core/audio';
import { ensureWavFile } from './audioFiles/convertAudioFile';

/** Refuses a file over the import limit before reading it. */
export async function readAudioFile(filePath: string): Promise<Uint8Array> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(stats ? 'This is not a regular file.' : 'This file does not exist.');
  }
  assertImportSize(stats.size);
  return readFile(filePath);
}

/** Returns an audio file of any accepted format as WAV. */
export async function readWavFile(filePath: string): Promise<Uint8Array> {
  return (await ensureWavFile(await readAudioFile(filePath))).wavBytes;
}
