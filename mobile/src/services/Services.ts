import type { DeviceLocale, PaperSize } from '@thrum/core/clinic';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { AuthorizationGrant } from './auth/accountRequests';
import type { FileStore } from './files/FileStore';
import type { AudioPlayer } from './player/AudioPlayer';
import type { Stethoscope } from './stethoscope/Stethoscope';

type SqliteValue = string | number | null;

/** One SQLite connection. */
export interface SqliteDriver {
  /** Runs any number of statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(sql: string, parameters: SqliteValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** The databases on one phone, one per account. */
export interface SqliteDatabases {
  /** Creates the database when it does not exist. */
  openDatabase(storageId: string): Promise<SqliteDriver>;
  /** The database must be closed. It need not exist. */
  deleteDatabase(storageId: string): Promise<void>;
}

/** Protected storage for one value of under 2 KB. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}

/** The operating system's view of connectivity. A request can still fail while it reports true. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** Returns the function that removes the listener. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type PermissionName = 'microphone' | 'bluetooth';

/** undetermined means that requestAccess() may still show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  /** Never shows a prompt. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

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

export interface PdfPrinter {
  /** Returns the bytes of a PDF with no margins. */
  printToPdf(html: string, paperSize: PaperSize): Promise<Uint8Array>;
}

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

/** Every date is a calendar date (YYYY-MM-DD), so no time zone can shift it. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  /** Receives null when the user clears the date. */
  onPick: (date: string | null) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

export interface HtmlPreviewProps {
  /** A self-contained document whose viewport meta tag sets its width. */
  html: string;
  /** Enables scrolling and zooming. */
  isInteractive: boolean;
}

/** Fills its parent and scales the document to that width. It runs no script and opens no link. */
export type HtmlPreview = ComponentType<HtmlPreviewProps>;

/** The I/O that an entry point passes to the app. */
export interface Services {
  createHttpClient(token: string | null): AxiosInstance;
  requestAuthorization(authorizationEndpoint: string): Promise<AuthorizationGrant | null>;
  createId(): string;
  createFileStore(storageId: string): FileStore;
  databases: SqliteDatabases;
  /** Holds the session token with its cached profile. */
  tokenStorage: TokenStorage;
  /** Holds the tokens that were signed out offline. */
  revocationStorage: TokenStorage;
  locale: DeviceLocale;
  network: NetworkMonitor;
  permissions: Permissions;
  stethoscope: Stethoscope;
  player: AudioPlayer;
  documentPicker: DocumentPicker;
  incomingShares: IncomingShares;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  DatePicker: DatePicker;
  HtmlPreview: HtmlPreview;
}
