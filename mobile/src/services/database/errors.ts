import { MAX_RECORDING_COUNT } from '@thrum/core/records';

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

/** SQLite found the database file unreadable. The next launch replaces it. */
export class DatabaseDamagedError extends Error {
  override readonly name = 'DatabaseDamagedError';

  constructor(cause: unknown) {
    super('database file is corrupt', { cause });
  }
}

/** A visit already holds MAX_RECORDING_COUNT recordings. */
export class RecordingLimitError extends Error {
  override readonly name = 'RecordingLimitError';

  constructor(visitId: string) {
    super(`visit ${visitId} must have at most ${MAX_RECORDING_COUNT} recordings`);
  }
}

// Expo modules report these errors only as text.

/** SQLITE_FULL, ENOSPC and NSFileWriteOutOfSpaceError. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;

/** SQLITE_CORRUPT and SQLITE_NOTADB. */
const DAMAGE_PATTERN = /disk image is malformed|malformed database schema|file is not a database/i;

function matchesError(pattern: RegExp, error: unknown): boolean {
  if (pattern.test(String(error))) return true;
  return error instanceof Error && error.cause !== undefined && matchesError(pattern, error.cause);
}

export function isStorageFull(error: unknown): boolean {
  return matchesError(STORAGE_FULL_PATTERN, error);
}

export function isDatabaseDamaged(error: unknown): boolean {
  return matchesError(DAMAGE_PATTERN, error);
}
