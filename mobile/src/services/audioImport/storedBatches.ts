import { assertImportSize, AudioInputError, inspectAudioFile } from '@thrum/core/audio';
import { z } from 'zod';
import { isStorageFull } from '../database/errors';
import { logError } from '../diagnostics/log';
import { readText, writeText, type FileStore } from '../files/FileStore';
import {
  getImportFilePath,
  IMPORT_DIRECTORY,
  importBatchSchema,
  type FileState,
  type ImportBatch,
} from './importBatch';
import type { IncomingFile } from '../Services';

const INDEX_PATH = 'imports.json';

/** Omits an entry whose file is missing, which an interrupted removal leaves. */
export async function readBatches(files: FileStore): Promise<ImportBatch[]> {
  const indexText = (await readText(files, INDEX_PATH)) ?? '[]';
  const storedPaths = await files.listFiles(IMPORT_DIRECTORY);
  return z
    .array(importBatchSchema)
    .parse(JSON.parse(indexText))
    .map((batch) => ({
      ...batch,
      files: batch.files.filter(
        ({ id, state }) =>
          state.status === 'refused' || storedPaths.includes(getImportFilePath(id)),
      ),
    }))
    .filter((batch) => batch.files.length > 0);
}

export function writeBatches(files: FileStore, batches: ImportBatch[]): Promise<void> {
  return writeText(files, INDEX_PATH, JSON.stringify(batches));
}

export async function deleteUnlistedFiles(files: FileStore, batches: ImportBatch[]): Promise<void> {
  const listedPaths = batches.flatMap((batch) =>
    batch.files.map(({ id }) => getImportFilePath(id)),
  );
  for (const path of await files.listFiles(IMPORT_DIRECTORY)) {
    if (!listedPaths.includes(path)) await files.deleteFile(path);
  }
}

/** Copies file to path unless it is refused. It never rejects. */
export async function storeIncomingFile(
  files: FileStore,
  path: string,
  file: IncomingFile,
): Promise<FileState> {
  try {
    assertImportSize(file.byteCount);
    const bytes = await file.readBytes();
    const { decoder } = inspectAudioFile(bytes);
    await files.writeBytes(path, bytes);
    return { status: 'queued', decoder };
  } catch (error) {
    if (error instanceof AudioInputError) return { status: 'refused', message: error.message };
    logError('store incoming file', error);
    const message = isStorageFull(error)
      ? 'This phone’s storage is full. Free some space, then choose the file again.'
      : 'The file couldn’t be read. If it is in cloud storage, download it first.';
    return { status: 'refused', message };
  }
}
