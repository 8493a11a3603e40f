import type { DocumentPicker, PickedFile } from '@/services/documentPicker/DocumentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** Null cancels the picker. */
  nextFile: PickedFile | null = null;

  async pickAudioFile(assertSize: (byteCount: number) => void): Promise<PickedFile | null> {
    if (this.nextFile) assertSize(this.nextFile.bytes.length);
    return this.nextFile;
  }
}
