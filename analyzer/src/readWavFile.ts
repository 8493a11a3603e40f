import { readFile, stat } from 'node:fs/promises';
import { assertImportSize } from '@thrum/core/audio';

/** Refuses a file over the import limit before reading it. */
export async function readWavFile(filePath: string): Promise<Uint8Array> {
  assertImportSize((await stat(filePath)).size);
  return readFile(filePath);
}
