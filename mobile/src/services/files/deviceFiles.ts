import type { FileStore } from './FileStore';

/** Names the file store for what belongs to no account: the log and the index of accounts. */
export const DEVICE_STORAGE_ID = 'device';

/** Returns null when the file does not exist. */
export async function readText(files: FileStore, path: string): Promise<string | null> {
  if (!(await files.hasFile(path))) return null;
  return new TextDecoder().decode(await files.readBytes(path));
}

export function writeText(files: FileStore, path: string, text: string): Promise<void> {
  return files.writeBytes(path, new TextEncoder().encode(text));
}
