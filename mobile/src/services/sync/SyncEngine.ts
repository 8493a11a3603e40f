import { isSameValue } from '@thrum/core/sync';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { syncClinic } from '../clinic/syncClinic';
import type { Transaction } from '../database/Connection';
import type { LocalDatabase } from '../database/openLocalDatabase';
import { ListenerSet } from '../ListenerSet';
import type { NetworkMonitor } from '../network/NetworkMonitor';
import { classifyFailure } from './classifyFailure';
import { UnsentChangesError } from './errors';
import { deleteOrphanedRecordings, restoreOrphanedRecordings } from './orphanedRecordings';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { readQueueStatus } from './readQueueStatus';
import { clearRejections, revertRejectedChange } from './rejectedChanges';
import { requeueLostRecords } from './requeueLostRecords';
import { patientResource, visitResource, type SyncContext } from './syncResources';
import type { RejectedChange, SyncStatus } from './SyncStatus';
import { uploadAudio } from './uploadAudio';

const POLL_INTERVAL_MS = 15_000;

/** Longer than the client's default, because a page or a recording can reach a megabyte. */
const REQUEST_TIMEOUT_MS = 60_000;

const INITIAL_STATUS: SyncStatus = {
  isRestoring: false,
  failure: null,
  unsentCount: 0,
  rejectedChanges: [],
  orphanedRecordings: [],
};

interface SyncEngineOptions {
  database: LocalDatabase;
  /** Sends the account's token. */
  http: AxiosInstance;
  network: NetworkMonitor;
  userId: string;
}

/** Decides when one account syncs, and reports the outcome. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly abortController = new AbortController();
  private readonly runMutex = new Mutex();
  private readonly listeners = new ListenerSet();
  private unsubscribeCallbacks: (() => void)[] = [];
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private queuedRun: Promise<void> | null = null;
  private status = INITIAL_STATUS;

  constructor(private readonly options: SyncEngineOptions) {
    const requestConfig = { signal: this.abortController.signal, timeout: REQUEST_TIMEOUT_MS };
    this.context = { database: options.database, http: options.http, requestConfig };
  }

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
      return this.runSync();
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

  keepOrphanedRecordings(patientId: string): Promise<void> {
    const { userId } = this.options;
    return this.updateQueue((transaction) =>
      restoreOrphanedRecordings(transaction, patientId, userId),
    );
  }

  discardOrphanedRecordings(patientId: string): Promise<void> {
    return this.updateQueue((transaction) => deleteOrphanedRecordings(transaction, patientId));
  }

  private async runSync(): Promise<void> {
    if (this.abortController.signal.aborted) return;
    try {
      await this.refreshClinic();
      do {
        // Pushing first leaves no unanswered push when a pull skips the rows with queued changes.
        await pushChanges(this.context, patientResource);
        await pushChanges(this.context, visitResource);
        await pullChanges(this.context, () =>
          this.updateStatus({ isRestoring: true, failure: null }),
        );
      } while (await uploadAudio(this.context));
      this.updateStatus({ failure: null });
    } catch (error) {
      await this.reportFailure(error);
    }
    await this.refreshQueueStatus();
    this.updateStatus({ isRestoring: false });
  }

  /** As the first request of a run, it keeps the default timeout to detect a dead network early. */
  private async refreshClinic(): Promise<void> {
    const { database, http, userId } = this.options;
    const { signal } = this.abortController;
    const { repositories } = database;
    const { lostRevisions } = await syncClinic({
      repositories,
      http,
      userId,
      requestConfig: { signal },
    });
    for (const range of lostRevisions) {
      await database.connection.runTransaction(
        (transaction) => requeueLostRecords(transaction, range, userId),
        'sync',
      );
    }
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

  private async reportFailure(error: unknown): Promise<void> {
    if (this.abortController.signal.aborted) return;
    const failure = await classifyFailure(error, this.options.network);
    // Only the message is logged: an axios error holds the token and the request body.
    if (failure === 'unexpected') console.warn(`sync failed: ${String(error)}`);
    this.updateStatus({ failure });
  }

  private updateStatus(changedFields: Partial<SyncStatus>): void {
    const status = { ...this.status, ...changedFields };
    if (isSameValue(status, this.status)) return;
    this.status = status;
    this.listeners.notifyAll();
  }
}
