/** A write failed because the disk is full. Nothing was stored and nothing was lost. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';

  constructor(cause: unknown) {
    super('write failed: no space left on device', { cause });
  }
}

/** The target of an update was deleted, on this phone or through sync. */
export class RecordNotFoundError extends Error {
  override readonly name = 'RecordNotFoundError';

  constructor(recordType: string, id: string) {
    super(`${recordType} ${id} does not exist`);
  }
}

/** A review was refused because the stored visit differs from the displayed one. */
export class VisitChangedError extends Error {
  override readonly name = 'VisitChangedError';

  constructor(visitId: string) {
    super(`visit ${visitId} changed after it was displayed`);
  }
}

/** SQLITE_FULL, ENOSPC and NSFileWriteOutOfSpaceError, which Expo modules report only as text. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;

export function isStorageFull(error: unknown): boolean {
  if (STORAGE_FULL_PATTERN.test(String(error))) return true;
  return error instanceof Error && error.cause !== undefined && isStorageFull(error.cause);
}
