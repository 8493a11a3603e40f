import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { TEMPORARY_DIRECTORY, type FileStore, type NativeUploadPart } from './FileStore';

export class ExpoFileStore implements FileStore {
  private readonly root: Directory;

  constructor(userId: string) {
    this.root = new Directory(Paths.document, 'accounts', userId);
  }

  async hasFile(path: string): Promise<boolean> {
    return this.getFile(path).exists;
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getFile(path).bytes();
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    const partialFile = this.getFile(`${TEMPORARY_DIRECTORY}/${randomUUID()}.partial`);
    const targetFile = this.getFile(path);
    partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
    targetFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await partialFile.write(bytes);
    await partialFile.move(targetFile, { overwrite: true });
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
