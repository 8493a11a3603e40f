import type { DocumentPicker, IncomingFiles, PickedFile } from '@/services/Services';
import { createIncomingFiles } from './FakeIncomingShares';

export class FakeDocumentPicker implements DocumentPicker {
  /** An empty list cancels the picker. */
  nextFiles: PickedFile[] = [];

  async pickAudioFiles(): Promise<IncomingFiles | null> {
    return this.nextFiles.length === 0 ? null : createIncomingFiles(this.nextFiles);
  }

  async pickCsvFile(assertSize: (byteCount: number) => void): Promise<PickedFile | null> {
    const file = this.nextFiles.at(0) ?? null;
    if (file) assertSize(file.bytes.length);
    return file;
  }
}
