/** React Native's FormData streams a file that is described by these three fields. */
export interface NativeUploadPart {
  uri: string;
  name: string;
  type: string;
}

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

/** One account's file directory. Every path is relative to it, such as audio/ID.wav. */
export interface FileStore {
  hasFile(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates parent directories. A failed write leaves no partial file at path. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Streams url to path. Rejects unless the status is 2xx, and can then leave a partial file. */
  downloadFile(path: string, url: string, options: DownloadOptions): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of all files under directoryPath, at any depth. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Returns the total size of the files under directoryPath; 0 when it does not exist. */
  getDirectoryByteCount(directoryPath: string): Promise<number>;
  /** Returns an absolute URI. It must not be stored: the iOS container path changes on update. */
  getUri(path: string): Promise<string>;
  /** Returns a value for FormData.append. */
  createUploadPart(path: string, mimeType: string): Promise<NativeUploadPart | Blob>;
  /** Removes the account's directory. */
  deleteAll(): Promise<void>;
}

/** Holds playback renders and copies for sharing. It is emptied when the account opens. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Holds the renamed copies for sharing. Deleting any recording or report empties it. */
export const SHARED_COPY_DIRECTORY = `${TEMPORARY_DIRECTORY}/shared`;

/** Holds saved PDFs. One that no report refers to is deleted when the account opens. */
export const REPORT_DIRECTORY = 'reports';

/** Holds a JSON copy of each report's row, from which a new database finds the PDF again. */
export const REPORT_METADATA_DIRECTORY = 'reportMetadata';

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
