import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import debounce from 'lodash.debounce';
import { logError } from '../diagnostics/log';
import type { FileStore } from '../files/FileStore';
import { ListenerSet } from '../ListenerSet';
import { DatabaseDamagedError, isDatabaseDamaged, isStorageFull, StorageFullError } from './errors';
import type { SqliteDriver } from '../Services';

export type Orm = SqliteRemoteDatabase;

/** Exists from when SQLite reports damage until the database has been replaced. */
export const DAMAGE_MARKER_PATH = 'database-damaged';

const CHECKPOINT_DELAY_MS = 2000;

/** What one committed transaction created, updated or deleted. */
export interface DatabaseChange {
  origin: 'local' | 'sync';
  /** Includes the patients of the changed visits. */
  patientIds: Set<string>;
  /** Includes the visits of the changed reports. */
  visitIds: Set<string>;
  /** True for a page of a download that more pages follow. */
  hasMorePages: boolean;
  /** True when the patient list changed with no change of a record. */
  hasSummaryChange: boolean;
  hasUnassignedChange: boolean;
  /** Covers the clinic's name and settings too. */
  hasMemberChange: boolean;
  hasPreferenceChange: boolean;
}

export type DatabaseChangeListener = (change: DatabaseChange) => void;

export interface ConnectionOptions {
  driver: SqliteDriver;
  files: FileStore;
  createId: () => string;
  getNow: () => Date;
}

export interface Transaction extends Omit<ConnectionOptions, 'driver'> {
  orm: Orm;
  /** Reported to listeners after the commit. */
  change: DatabaseChange;
  /** Files to delete after the commit. */
  obsoletePaths: Set<string>;
  /** Writes a file at once, so that no committed row lacks its file. A rollback deletes it. */
  createFile(path: string, bytes: Uint8Array): Promise<void>;
}

/** Drops drizzle's wrapper, whose message contains the bound patient data. */
function translateError(error: unknown): unknown {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (isDatabaseDamaged(cause)) return new DatabaseDamagedError(cause);
  return isStorageFull(cause) ? new StorageFullError(cause) : cause;
}

function isEmptyChange(change: DatabaseChange): boolean {
  const { origin, patientIds, visitIds, hasMorePages, ...flags } = change;
  return patientIds.size + visitIds.size === 0 && !Object.values(flags).includes(true);
}

/**
 * Runs reads and transactions one at a time, because they share one SQLite connection: a
 * concurrent statement would otherwise join the open transaction. Calls must not be nested.
 */
export class Connection {
  private readonly orm: Orm;
  private readonly listeners = new ListenerSet<DatabaseChange>();
  private readonly mutex = new Mutex();
  private isClosed = false;

  /** Empties the write-ahead log once writes pause, because it still holds deleted content. */
  private readonly scheduleCheckpoint = debounce(() => {
    this.enqueueTask(() =>
      this.options.driver.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'),
    ).catch((error: unknown) => logError('checkpoint', error));
  }, CHECKPOINT_DELAY_MS);

  constructor(private readonly options: ConnectionOptions) {
    this.orm = drizzle(async (sql, parameters) => ({
      rows: await options.driver.executeStatement(sql, parameters),
    }));
  }

  runQuery<TResult>(query: (orm: Orm) => Promise<TResult>): Promise<TResult> {
    return this.enqueueTask(() => query(this.orm));
  }

  runTransaction<TResult>(
    work: (transaction: Transaction) => Promise<TResult>,
    origin: DatabaseChange['origin'] = 'local',
  ): Promise<TResult> {
    return this.enqueueTask(async () => {
      const createdPaths: string[] = [];
      const transaction = this.createTransaction(origin, createdPaths);
      const result = await this.runAtomically(() => work(transaction), createdPaths);

      const { change, obsoletePaths } = transaction;
      await this.deleteFiles([...obsoletePaths]);
      if (!this.isClosed) this.scheduleCheckpoint();
      if (!isEmptyChange(change)) this.listeners.notifyAll(change);
      return result;
    });
  }

  /** Returns a function that calls query through runQuery. */
  bindQuery<TArguments extends unknown[], TResult>(
    query: (orm: Orm, ...args: TArguments) => Promise<TResult>,
  ): (...args: TArguments) => Promise<TResult> {
    return (...args) => this.runQuery((orm) => query(orm, ...args));
  }

  /** Returns a function that calls work through runTransaction. */
  bindTransaction<TArguments extends unknown[], TResult>(
    work: (transaction: Transaction, ...args: TArguments) => Promise<TResult>,
  ): (...args: TArguments) => Promise<TResult> {
    return (...args) => this.runTransaction((transaction) => work(transaction, ...args));
  }

  readonly subscribe = this.listeners.subscribe;

  /** Waits for queued tasks. Later reads and writes are rejected. */
  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    this.scheduleCheckpoint.cancel();
    this.listeners.removeAll();
    await this.mutex.runExclusive(() => this.options.driver.close());
  }

  private createTransaction(origin: DatabaseChange['origin'], createdPaths: string[]): Transaction {
    const { files, createId, getNow } = this.options;
    const change: DatabaseChange = {
      origin,
      patientIds: new Set(),
      visitIds: new Set(),
      hasMorePages: false,
      hasSummaryChange: false,
      hasUnassignedChange: false,
      hasMemberChange: false,
      hasPreferenceChange: false,
    };
    const createFile: Transaction['createFile'] = (path, bytes) => {
      createdPaths.push(path);
      return files.writeBytes(path, bytes);
    };
    return { orm: this.orm, files, createId, getNow, change, obsoletePaths: new Set(), createFile };
  }

  /** A file that cannot be deleted now is deleted when the database next opens. */
  private async deleteFiles(paths: string[]): Promise<void> {
    const deletions = paths.map((path) =>
      this.options.files.deleteFile(path).catch((error: unknown) => logError('delete file', error)),
    );
    await Promise.all(deletions);
  }

  /** drizzle's own transaction would replace SQLITE_FULL with the error of its failed ROLLBACK. */
  private async runAtomically<TResult>(
    work: () => Promise<TResult>,
    createdPaths: string[],
  ): Promise<TResult> {
    const { driver } = this.options;
    await driver.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await driver.executeScript('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
      await driver.executeScript('ROLLBACK').catch(() => undefined);
      await this.deleteFiles(createdPaths);
      throw error;
    }
  }

  private async enqueueTask<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    if (this.isClosed) throw new Error('database is closed');
    try {
      return await this.mutex.runExclusive(task);
    } catch (error) {
      const translatedError = translateError(error);
      if (translatedError instanceof DatabaseDamagedError) {
        await this.options.files.writeBytes(DAMAGE_MARKER_PATH, Uint8Array.of(1));
      }
      throw translatedError;
    }
  }
}
