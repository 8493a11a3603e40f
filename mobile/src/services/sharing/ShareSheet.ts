export type SharedFileType = 'pdf' | 'txt' | 'wav' | 'zip';

export interface SharedFile {
  uri: string;
  /** The name that the recipient sees, extension included. */
  fileName: string;
  type: SharedFileType;
}

/** The system share sheet. */
export interface ShareSheet {
  /** Resolves when the sheet closes. Neither platform reports whether the file was sent. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
