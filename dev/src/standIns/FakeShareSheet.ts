import type { SharedFile, ShareSheet } from '@/services/sharing/ShareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
