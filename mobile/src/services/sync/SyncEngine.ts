import type { User } from '@thrum/core/records';
import { CLOCK_TOLERANCE_MS, isSameValue } from '@thrum/core/sync';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/Connection';
import { StorageFullError } from '../database/errors';
import type { LocalDatabase } from '../database/openLocalDatabase';
import { refusedDeletions } from '../database/schema';
import { logError } from '../diagnostics/log';
import { isTransientError } from '../http/httpClient';
import { ListenerSet } from '../ListenerSet';
import type { NetworkMonitor } from '../Services';
import { releaseUnreadableRows } from './deferredRows';
import { UnsentChangesError } from './errors';
import { readQueueStatus } from './readQueueStatus';
import { clearRejections, revertRejectedChange } from './rejectedChanges';
import { runSync } from './runSync';
import { deleteOrphanedWork, restoreOrphanedWork } from './settleOrphanedWork';
import { isRevisionLostError, readSyncState } from './syncState';
import type { RejectedChange, SyncStatus } from './SyncStatus';

const POLL_INTERVAL_MS = 15_000;

const INITIAL_STATUS: SyncStatus = {
  isRestoring: false,
  isClockWrong: false,
  failure: null,
  unsentCount: 0,
  unreadableCount: 0,
  rejectedChanges: [],
  orphanedWork: [],
  refusedDeletions: [],
};

interface SyncEngineOptions {
  database: LocalDatabase;
  /** Sends the account's token. */
  http: AxiosInstance;
  network: NetworkMonitor;
  userId: string;
}

/** Needs no server, so it also tells of a clock that was reset while the phone is offline. */
async function isClockBeforeLastSync({ orm, getNow }: Transaction): Promise<boolean> {
  const { lastSyncedAtMs } = await readSyncState(orm);
  return getNow().getTime() < lastSyncedAtMs - CLOCK_TOLERANCE_MS;
}

/** Decides when one account syncs, and reports the outcome. */
export class SyncEngine {
  private readonly abortController = new AbortController();
  private readonly runMutex = new Mutex();
  private readonly listeners = new ListenerSet();
  private readonly uploadAttemptCounts = new Map<string, number>();
  private unsubscribeCallbacks: (() => void)[] = [];
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private queuedRun: Promise<void> | null = null;
  private isFirstRun = true;
  private status = INITIAL_STATUS;

  constructor(private readonly options: SyncEngineOptions) {}

  readonly getStatus = (): SyncStatus => this.status;

  readonly subscribe = this.listeners.subscribe;

  /** Syncs now, after each local write, on reconnection, and periodically in the foreground. */
  startSyncing(): void {
    const { database, network } = this.options;
    this.unsubscribeCallbacks = [
      database.subscribe(({ origin, patientIds }) => {
        if (origin !== 'local' || patientIds.size === 0) return;
        void this.refreshQueueStatus();
        void this.syncRecords();
      }),
      network.subscribe((isConnected) => {
        if (isConnected) void this.syncRecords();
        else this.updateStatus({ failure: 'offline' });
      }),
    ];
    void this.refreshQueueStatus();
    this.setForeground(true);
  }

  setForeground(isForeground: boolean): void {
    clearInterval(this.pollTimer);
    if (!isForeground || this.abortController.signal.aborted) return;
    this.pollTimer = setInterval(() => void this.syncRecords(), POLL_INTERVAL_MS);
    void this.syncRecords();
  }

  /** Aborts requests and waits until the database is no longer in use. It cannot be restarted. */
  async stopSyncing(): Promise<void> {
    this.abortController.abort();
    clearInterval(this.pollTimer);
    this.unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
    await this.runMutex.waitForUnlock();
  }

  /** Resolves after a run that starts after this call. A failure appears in the status. */
  syncRecords(): Promise<void> {
    this.queuedRun ??= this.runMutex.runExclusive(() => {
      this.queuedRun = null;
      return this.runAndReport();
    });
    return this.queuedRun;
  }

  /** Throws UnsentChangesError unless the server then holds every change and recording. */
  async sendPendingChanges(): Promise<void> {
    await this.syncRecords();
    const { unsentCount } = await this.options.database.connection.runQuery(readQueueStatus);
    if (unsentCount > 0) throw new UnsentChangesError(unsentCount);
  }

  async retryRejectedChanges(): Promise<void> {
    await this.options.database.connection.runTransaction(clearRejections);
    await this.syncRecords();
  }

  discardRejectedChange(change: RejectedChange): Promise<void> {
    return this.updateQueue((transaction) => revertRejectedChange(transaction, change));
  }

  keepOrphanedWork(patientId: string, user: User): Promise<void> {
    return this.updateQueue((transaction) => restoreOrphanedWork(transaction, patientId, user));
  }

  discardOrphanedWork(patientId: string): Promise<void> {
    return this.updateQueue((transaction) => deleteOrphanedWork(transaction, patientId));
  }

  /** recordId is the id of the patient or the visit. */
  dismissRefusedDeletion(recordId: string): Promise<void> {
    return this.updateQueue(({ orm }) =>
      orm.delete(refusedDeletions).where(eq(refusedDeletions.id, recordId)),
    );
  }

  private async runAndReport(): Promise<void> {
    const { signal } = this.abortController;
    if (signal.aborted) return;
    try {
      if (this.isFirstRun) await this.recoverAfterLaunch();
      await runSync({
        ...this.options,
        signal,
        uploadAttemptCounts: this.uploadAttemptCounts,
        updateStatus: (changedFields) => this.updateStatus(changedFields),
      });
      this.updateStatus({ failure: null });
    } catch (error) {
      await this.reportFailure(error);
    }
    await this.refreshQueueStatus();
    this.updateStatus({ isRestoring: false });
  }

  /** Since the last launch, the app may have been updated or the clock reset. */
  private async recoverAfterLaunch(): Promise<void> {
    const { connection } = this.options.database;
    await connection.runTransaction(releaseUnreadableRows, 'sync');
    this.updateStatus({ isClockWrong: await connection.runTransaction(isClockBeforeLastSync) });
    this.isFirstRun = false;
  }

  private async updateQueue(work: (transaction: Transaction) => Promise<unknown>): Promise<void> {
    await this.options.database.connection.runTransaction(work);
    await this.refreshQueueStatus();
  }

  private async refreshQueueStatus(): Promise<void> {
    try {
      this.updateStatus(await this.options.database.connection.runQuery(readQueueStatus));
    } catch (error) {
      await this.reportFailure(error);
    }
  }

  private async classifyFailure(error: unknown): Promise<SyncStatus['failure']> {
    if (error instanceof StorageFullError) return 'storage_full';
    if (!isTransientError(error) && !isRevisionLostError(error)) return 'unexpected';
    return (await this.options.network.isConnected()) ? 'server_unavailable' : 'offline';
  }

  private async reportFailure(error: unknown): Promise<void> {
    if (this.abortController.signal.aborted) return;
    const failure = await this.classifyFailure(error);
    if (failure !== 'offline') logError('sync', error);
    this.updateStatus({ failure });
  }

  private updateStatus(changedFields: Partial<SyncStatus>): void {
    const status = { ...this.status, ...changedFields };
    if (isSameValue(status, this.status)) return;
    this.status = status;
    this.listeners.notifyAll();
  }
}
