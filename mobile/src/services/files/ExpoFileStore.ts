import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { StorageFullError } from '../database/errors';
import {
  TEMPORARY_DIRECTORY,
  type DownloadOptions,
  type FileStore,
  type NativeUploadPart,
} from './FileStore';

export class ExpoFileStore implements FileStore {
  private readonly root: Directory;

  constructor(storageId: string) {
    this.root = new Directory(Paths.document, 'accounts', storageId);
  }

  async hasFile(path: string): Promise<boolean> {
    return this.getFile(path).exists;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getFile(path).bytes();
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    const partialPath = `${TEMPORARY_DIRECTORY}/${randomUUID()}.partial`;
    const partialFile = this.getFile(partialPath);
    const targetFile = this.getFile(path);
    partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
    targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await partialFile.write(bytes);
      // Android ignores the count that FileChannel.write returns, so a short write resolves.
      if (partialFile.size !== bytes.length) {
        throw new StorageFullError(`wrote ${partialFile.size} of ${bytes.length} bytes`);
      }
      await partialFile.move(targetFile, { overwrite: true });
    } finally {
      await this.deleteFile(partialPath);
    }
  }

  async downloadFile(
    path: string,
    url: string,
    { onProgress, ...options }: DownloadOptions,
  ): Promise<void> {
    const file = this.getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, {
      ...options,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  }

  async deleteFile(path: string): Promise<void> {
    const file = this.getFile(path);
    if (file.exists) file.delete();
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    const directory = new Directory(this.root, directoryPath);
    if (!directory.exists) return [];

    const pathLists = directory.list().map(async (entry) => {
      const entryPath = `${directoryPath}/${entry.name}`;
      return entry instanceof Directory ? this.listFiles(entryPath) : [entryPath];
    });
    return (await Promise.all(pathLists)).flat();
  }

  async getDirectoryByteCount(directoryPath: string): Promise<number> {
    const directory = new Directory(this.root, directoryPath);
    return directory.exists ? (directory.size ?? 0) : 0;
  }

  async getUri(path: string): Promise<string> {
    return this.getFile(path).uri;
  }

  async createUploadPart(path: string, mimeType: string): Promise<NativeUploadPart> {
    const { uri, name } = this.getFile(path);
    return { uri, name, type: mimeType };
  }

  async deleteAll(): Promise<void> {
    if (this.root.exists) this.root.delete();
  }

  private getFile(path: string): File {
    return new File(this.root, path);
  }
}
