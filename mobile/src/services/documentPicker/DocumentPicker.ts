export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface DocumentPicker {
  /**
   * Resolves to null when the user cancels. assertSize runs before the file is read, and what it
   * throws rejects the promise.
   */
  pickAudioFile(assertSize: (byteCount: number) => void): Promise<PickedFile | null>;
}
