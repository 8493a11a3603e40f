import type { DownloadOptions, FileStore } from '@/services/files/FileStore';

/** The subset of Map that a backing store implements, synchronously or not. */
export interface FileEntries {
  get(path: string): Promise<Uint8Array | undefined> | Uint8Array | undefined;
  set(path: string, bytes: Uint8Array): unknown;
  delete(path: string): unknown;
  keys(): Promise<Iterable<string>> | Iterable<string>;
  clear(): unknown;
}

/** A FileStore on a key-value store: a Map in tests, IndexedDB in a browser. */
export class KeyValueFileStore implements FileStore {
  constructor(private readonly entries: FileEntries = new Map<string, Uint8Array>()) {}

  async hasFile(path: string): Promise<boolean> {
    return (await this.entries.get(path)) !== undefined;
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await this.entries.get(path);
    if (bytes === undefined) throw new Error(`file does not exist: ${path}`);
    return new Uint8Array(bytes);
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.entries.set(path, new Uint8Array(bytes));
  }

  async downloadFile(
    path: string,
    url: string,
    { headers, signal }: DownloadOptions,
  ): Promise<void> {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`response has status: ${response.status}`);
    await this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  }

  async deleteFile(path: string): Promise<void> {
    await this.entries.delete(path);
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    const paths = [...(await this.entries.keys())];
    return paths.filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async getDirectoryByteCount(directoryPath: string): Promise<number> {
    let byteCount = 0;
    for (const path of await this.listFiles(directoryPath)) {
      byteCount += (await this.readBytes(path)).length;
    }
    return byteCount;
  }

  async getUri(path: string): Promise<string> {
    return URL.createObjectURL(new Blob([await this.readBytes(path)]));
  }

  async createUploadPart(path: string, mimeType: string): Promise<Blob> {
    return new Blob([await this.readBytes(path)], { type: mimeType });
  }

  async deleteAll(): Promise<void> {
    await this.entries.clear();
  }
}
