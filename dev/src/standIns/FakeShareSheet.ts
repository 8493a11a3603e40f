import type { SharedFile, ShareSheet } from '@/services/Services';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
