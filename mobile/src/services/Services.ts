import type { DeviceLocale } from '@thrum/core/clinic';
import type { AxiosInstance } from 'axios';
import type { IncomingShares } from './audioImport/IncomingFiles';
import type { AuthorizationGrant } from './auth/accountRequests';
import type { SqliteDatabases } from './database/SqliteDriver';
import type { DatePicker } from './datePicker/DatePicker';
import type { DocumentPicker } from './documentPicker/DocumentPicker';
import type { FileStore } from './files/FileStore';
import type { HtmlPreview } from './htmlPreview/HtmlPreview';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { Permissions } from './permissions/Permissions';
import type { PdfPrinter } from './printing/PdfPrinter';
import type { ShareSheet } from './sharing/ShareSheet';
import type { AudioPlayer } from './player/AudioPlayer';
import type { Stethoscope } from './stethoscope/Stethoscope';
import type { TokenStorage } from './tokens/TokenStorage';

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
