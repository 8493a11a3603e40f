import type {
  DocumentPicker,
  PickedFile,
  PickFile,
} from '@/services/documentPicker/DocumentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** Null cancels the picker. */
  nextFile: PickedFile | null = null;

  pickAudioFile: PickFile = async (assertSize) => {
    if (this.nextFile) assertSize(this.nextFile.bytes.length);
    return this.nextFile;
  };

  pickCsvFile = this.pickAudioFile;
}
