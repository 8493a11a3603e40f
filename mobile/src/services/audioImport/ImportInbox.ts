import type { Site } from '@thrum/core/records';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { subscribeToReconnection } from '../analysis/subscribeToReconnection';
import { logError } from '../diagnostics/log';
import type { FileStore } from '../files/FileStore';
import { ListenerSet } from '../ListenerSet';
import type { IncomingFiles, IncomingShares, NetworkMonitor } from '../Services';
import { convertFile } from './convertFile';
import {
  findSiteInName,
  getImportFilePath,
  isAwaitingConversion,
  type FileState,
  type ImportBatch,
  type ImportDestination,
  type ImportFile,
} from './importBatch';
import { deleteUnlistedFiles, readBatches, storeIncomingFile, writeBatches } from './storedBatches';

interface ImportInboxOptions {
  files: FileStore;
  http: AxiosInstance;
  network: NetworkMonitor;
  createId: () => string;
}

/** What the screen that picked the files knows about them. */
export interface ImportOrigin extends Partial<ImportDestination> {
  site?: Site;
}

/** Keeps one account's audio files, across launches, from their arrival until they are saved. */
export class ImportInbox {
  private readonly listeners = new ListenerSet();
  private readonly indexMutex = new Mutex();
  private readonly shareMutex = new Mutex();
  /** Separate, so that a slow upload never delays a file that the phone can read. */
  private readonly mutexByDecoder = { phone: new Mutex(), server: new Mutex() };
  private readonly progressByFileId = new Map<string, number>();
  private readonly abortController = new AbortController();
  private readonly unsubscribeFromReconnection: () => void;

  private constructor(
    private readonly options: ImportInboxOptions,
    private batches: ImportBatch[],
  ) {
    this.unsubscribeFromReconnection = subscribeToReconnection(
      options.http,
      options.network,
      () => void this.convertFiles(),
    );
  }

  /** Resumes the conversions that the last launch left. */
  static async open(options: ImportInboxOptions): Promise<ImportInbox> {
    let batches: ImportBatch[] = [];
    try {
      batches = await readBatches(options.files);
      await deleteUnlistedFiles(options.files, batches);
    } catch (error) {
      logError('open import inbox', error);
    }
    const inbox = new ImportInbox(options, batches);
    void inbox.convertFiles();
    return inbox;
  }

  /** Reports each change of getBatches and getProgress. */
  readonly subscribe = this.listeners.subscribe;

  /** Orders oldest first. */
  readonly getBatches = (): ImportBatch[] => this.batches;

  /** Returns the converted fraction, or null unless the file is being converted now. */
  getProgress(fileId: string): number | null {
    return this.progressByFileId.get(fileId) ?? null;
  }

  /** Resolves to the new batch's id once its files are stored; their conversion continues. */
  async addBatch(
    incomingFiles: IncomingFiles,
    { site, ...destination }: ImportOrigin = {},
  ): Promise<string> {
    const { files, createId } = this.options;
    const originSite = incomingFiles.files.length === 1 ? site : undefined;
    const batch: ImportBatch = {
      id: createId(),
      destination: {
        patientId: null,
        recordedAt: new Date().toISOString(),
        visitId: null,
        isNewVisit: false,
        ...destination,
      },
      files: [],
      savedCount: 0,
    };
    for (const file of incomingFiles.files) {
      const id = createId();
      const suggestedSite = findSiteInName(file.name) ?? originSite ?? null;
      const state = await storeIncomingFile(files, getImportFilePath(id), file);
      batch.files.push({ id, name: file.name, suggestedSite, state });
    }
    await this.replaceBatches([...this.batches, batch]);
    incomingFiles.deleteCopies();
    void this.convertFiles();
    return batch.id;
  }

  /** Makes a batch of each waiting share. Resolves to the newest one's id, or null. */
  receiveShares(incomingShares: IncomingShares): Promise<string | null> {
    return this.shareMutex.runExclusive(async () => {
      let batchId: string | null = null;
      for (const share of await incomingShares.listShares()) {
        if (share.files.length === 0) share.deleteCopies();
        else batchId = await this.addBatch(share);
      }
      return batchId;
    });
  }

  updateBatch(batchId: string, edit: (batch: ImportBatch) => ImportBatch): Promise<void> {
    return this.replaceBatches(
      this.batches.map((batch) => (batch.id === batchId ? edit(batch) : batch)),
    );
  }

  setSuggestedSite(fileId: string, suggestedSite: Site): Promise<void> {
    return this.updateFile(fileId, { suggestedSite });
  }

  /** A batch is removed with its last file. */
  async removeFiles(removedFiles: ImportFile[]): Promise<void> {
    const fileIds = removedFiles.map(({ id }) => id);
    await this.editFiles((files) => files.filter(({ id }) => !fileIds.includes(id)));
    for (const fileId of fileIds) await this.deleteStoredFile(fileId);
  }

  /** Tries every file that awaits conversion once. It never rejects. */
  async convertFiles(): Promise<void> {
    const conversions = this.listFiles()
      .filter(isAwaitingConversion)
      .map(({ id, state }) => {
        const decoder = state.status === 'queued' ? state.decoder : 'server';
        return this.mutexByDecoder[decoder].runExclusive(() => this.convertUnlessDone(id, state));
      });
    await Promise.all(conversions);
  }

  /** Cancels the running conversions, which the next launch repeats. */
  async close(): Promise<void> {
    this.unsubscribeFromReconnection();
    this.abortController.abort();
    const { phone, server } = this.mutexByDecoder;
    await Promise.all([phone, server, this.indexMutex].map((mutex) => mutex.waitForUnlock()));
  }

  private listFiles(): ImportFile[] {
    return this.batches.flatMap(({ files }) => files);
  }

  private findState(fileId: string): FileState | undefined {
    return this.listFiles().find(({ id }) => id === fileId)?.state;
  }

  private async convertUnlessDone(fileId: string, queuedState: FileState): Promise<void> {
    const { signal } = this.abortController;
    const currentState = this.findState(fileId);
    const isDue = currentState === queuedState || currentState?.status === 'deferred';
    if (signal.aborted || !isDue || this.progressByFileId.has(fileId)) return;

    const onProgress = (fraction: number): void => {
      this.progressByFileId.set(fileId, fraction);
      this.listeners.notifyAll();
    };
    onProgress(0);
    const path = getImportFilePath(fileId);
    const state = await convertFile(path, { ...this.options, signal, onProgress });
    this.progressByFileId.delete(fileId);
    if (signal.aborted) return;

    await this.updateFile(fileId, { state });
    // A file that was removed during its conversion has been written again.
    if (state.status === 'refused' || !this.findState(fileId)) await this.deleteStoredFile(fileId);
  }

  private deleteStoredFile(fileId: string): Promise<void> {
    return this.options.files
      .deleteFile(getImportFilePath(fileId))
      .catch((error: unknown) => logError('delete imported file', error));
  }

  private updateFile(fileId: string, changes: Partial<ImportFile>): Promise<void> {
    return this.editFiles((files) =>
      files.map((file) => (file.id === fileId ? { ...file, ...changes } : file)),
    );
  }

  private editFiles(edit: (files: ImportFile[]) => ImportFile[]): Promise<void> {
    return this.replaceBatches(
      this.batches
        .map((batch) => ({ ...batch, files: edit(batch.files) }))
        .filter(({ files }) => files.length > 0),
    );
  }

  /** When the index cannot be written, the change still holds for this launch. */
  private replaceBatches(batches: ImportBatch[]): Promise<void> {
    this.batches = batches;
    this.listeners.notifyAll();
    return this.indexMutex
      .runExclusive(() => writeBatches(this.options.files, this.batches))
      .catch((error: unknown) => logError('write import index', error));
  }
}
