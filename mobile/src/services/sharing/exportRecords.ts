import type { Account } from '../auth/account';
import { SHARED_COPY_DIRECTORY, type DownloadOptions } from '../files/FileStore';
import type { ShareSheet } from '../Services';
import { createFileName } from './shareStoredFile';

export class ExportDownloadError extends Error {
  override readonly name = 'ExportDownloadError';
}

interface ExportOptions extends Omit<DownloadOptions, 'headers'> {
  /** Exports the whole clinic when absent. */
  patientId?: string;
  /** Arbitrary text from which the file name is derived. */
  title: string;
}

/** Returns this phone's offset from UTC; positive is east. */
export function getUtcOffsetMinutes(): number {
  return -new Date().getTimezoneOffset();
}

/**
 * Downloads the ZIP file to disk, since it can exceed the phone's memory, and shares it. Throws
 * UnsentChangesError when the server lacks some of this phone's records.
 */
export async function exportRecords(
  { sync, http, files }: Account,
  shareSheet: ShareSheet,
  { patientId, title, ...downloadOptions }: ExportOptions,
): Promise<void> {
  await sync.sendPendingChanges();

  const fileName = createFileName(title, 'zip');
  const path = `${SHARED_COPY_DIRECTORY}/${fileName}`;
  const params = { patientId, utcOffsetMinutes: getUtcOffsetMinutes() };
  const url = http.getUri({ url: '/clinic/export', params });
  const headers = { Authorization: String(http.defaults.headers.Authorization) };
  try {
    await files.downloadFile(path, url, { ...downloadOptions, headers });
  } catch (error) {
    await files.deleteFile(path);
    throw new ExportDownloadError('GET /clinic/export did not complete', { cause: error });
  }
  await shareSheet.shareFile({ uri: await files.getUri(path), fileName, type: 'zip' });
}
