import { SHARED_COPY_DIRECTORY, type FileStore } from '../files/FileStore';
import type { SharedFileType, ShareSheet } from '../Services';

interface StoredFile {
  /** Relative to the account's file directory. */
  path: string;
  /** Arbitrary text from which the file name is derived. */
  title: string;
  type: SharedFileType;
}

/** A letter or digit of any script, followed by letters, digits and combining marks. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Joins the words of title with hyphens, which drops separators, dots and control characters. */
export function createFileName(title: string, type: SharedFileType): string {
  const words = title.replace(/['’]/g, '').match(WORD_PATTERN) ?? ['Thrum'];
  return `${words.join('-')}.${type}`;
}

/** Shares bytes as a file, because both platforms take the shared name from the file itself. */
export async function shareBytes(
  files: FileStore,
  shareSheet: ShareSheet,
  { bytes, title, type }: Omit<StoredFile, 'path'> & { bytes: Uint8Array },
): Promise<void> {
  const fileName = createFileName(title, type);
  const copyPath = `${SHARED_COPY_DIRECTORY}/${fileName}`;
  await files.writeBytes(copyPath, bytes);
  await shareSheet.shareFile({ uri: await files.getUri(copyPath), fileName, type });
}

/** Shares a renamed copy. */
export async function shareStoredFile(
  files: FileStore,
  shareSheet: ShareSheet,
  { path, ...naming }: StoredFile,
): Promise<void> {
  await shareBytes(files, shareSheet, { ...naming, bytes: await files.readBytes(path) });
}
