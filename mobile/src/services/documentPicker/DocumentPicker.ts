export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/**
 * Resolves to null when the user cancels. assertSize runs before the file is read, and what it
 * throws rejects the promise.
 */
export type PickFile = (assertSize: (byteCount: number) => void) => Promise<PickedFile | null>;

export interface DocumentPicker {
  pickAudioFile: PickFile;
  pickCsvFile: PickFile;
}
