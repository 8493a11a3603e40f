/** Read on demand, so that several large files are never in memory together. */
export interface IncomingFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Copies of the files that were picked or shared together. */
export interface IncomingFiles {
  files: IncomingFile[];
  deleteCopies(): void;
}

/** What other apps share with Thrum. A share is kept until deleteCopies, also while signed out. */
export interface IncomingShares {
  /** Orders oldest first. */
  listShares(): Promise<IncomingFiles[]>;
  /** Calls listener after each new share. Returns the function that removes it. */
  subscribe(listener: () => void): () => void;
}
