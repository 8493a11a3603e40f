import type { IncomingFiles } from '../audioImport/IncomingFiles';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Each method resolves to null when the user cancels. */
export interface DocumentPicker {
  pickAudioFiles(): Promise<IncomingFiles | null>;
  /** assertSize runs before the file is read, and what it throws rejects the promise. */
  pickCsvFile(assertSize: (byteCount: number) => void): Promise<PickedFile | null>;
}
