import type { AnalysisResponse } from '@thrum/core/api';
import { createPendingAnalysis, type Analysis } from '@thrum/core/records';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import type { AnalysisRepository, AnalysisRequest } from '../database/Repositories';
import { logError } from '../diagnostics/log';
import type { FileStore } from '../files/FileStore';
import { ListenerSet } from '../ListenerSet';
import type { NetworkMonitor } from '../Services';
import { describeAnalysisError } from './describeAnalysisError';
import { requestAnalysis } from './requestAnalysis';
import { subscribeToReconnection } from './subscribeToReconnection';

/** The fields that end a pending analysis. */
type AnalysisOutcome = AnalysisResponse | { status: 'failed'; errorMessage: string };

interface AnalysisQueueOptions {
  repository: AnalysisRepository;
  files: FileStore;
  http: AxiosInstance;
  network: NetworkMonitor;
  createId: () => string;
  /** Stores the audio of a recording that another phone made. */
  downloadAudio: (recordingId: string) => Promise<unknown>;
}

/** Sends one account's recordings to the analyzer, and retries them when the network returns. */
export class AnalysisQueue {
  private readonly requestByRecordingId = new Map<string, Promise<void>>();
  private readonly saveErrorByRecordingId = new Map<string, unknown>();
  private readonly holds = new Set<{ recordingId: string; isRetryDue: boolean }>();
  private readonly retryMutex = new Mutex();
  private readonly listeners = new ListenerSet();
  private readonly unsubscribeFromReconnection: () => void;
  private latestAnalysis: Analysis | null = null;

  constructor(private readonly options: AnalysisQueueOptions) {
    this.unsubscribeFromReconnection = subscribeToReconnection(
      options.http,
      options.network,
      () => void this.retryFailedAnalyses(),
    );
  }

  /** Reports each change of getLatestAnalysis and getSaveError. */
  readonly subscribe = this.listeners.subscribe;

  /** Returns the analysis that changed last, so that a screen need not wait until it is stored. */
  readonly getLatestAnalysis = (): Analysis | null => this.latestAnalysis;

  /**
   * Returns the error with which storing the last outcome failed, as on a full disk, or undefined.
   * The stored analysis is then still pending, and startAnalysis sends it again.
   */
  getSaveError(recordingId: string): unknown {
    return this.saveErrorByRecordingId.get(recordingId);
  }

  /** Resolves once the analysis is pending; the request continues. It is idempotent. */
  async startAnalysis(recordingId: string): Promise<void> {
    const request = await this.options.repository.getRequest(recordingId);
    if (request === null || this.requestByRecordingId.has(recordingId)) return;
    this.requestByRecordingId.set(
      recordingId,
      this.completeRequest(request).finally(() => this.requestByRecordingId.delete(recordingId)),
    );
  }

  /** Like startAnalysis, but resolves once the analysis is done, unreadable or failed. */
  async analyzeRecording(recordingId: string): Promise<void> {
    await this.startAnalysis(recordingId);
    await this.requestByRecordingId.get(recordingId);
  }

  /**
   * Retries every failed analysis that is not held. One request runs at a time, so that uploads on
   * a slow link do not share one timeout.
   */
  retryFailedAnalyses(): Promise<void> {
    return this.retryMutex
      .runExclusive(async () => {
        for (const recordingId of await this.options.repository.listFailedRecordingIds()) {
          await this.retryUnlessHeld(recordingId);
        }
      })
      .catch((error: unknown) => logError('list failed analyses', error));
  }

  /** Excludes a recording from retries until the returned function is called. */
  holdRecording(recordingId: string): () => void {
    const hold = { recordingId, isRetryDue: false };
    this.holds.add(hold);
    return () => {
      this.holds.delete(hold);
      if (hold.isRetryDue) void this.retryFailedAnalyses();
    };
  }

  stopRetrying(): void {
    this.unsubscribeFromReconnection();
  }

  private async retryUnlessHeld(recordingId: string): Promise<void> {
    const hold = [...this.holds].find((candidate) => candidate.recordingId === recordingId);
    if (hold) {
      hold.isRetryDue = true;
      return;
    }
    await this.analyzeRecording(recordingId).catch((error: unknown) =>
      logError('retry analysis', error),
    );
  }

  private publishAnalysis(analysis: Analysis): void {
    this.latestAnalysis = analysis;
    this.listeners.notifyAll();
  }

  private async completeRequest(request: AnalysisRequest): Promise<void> {
    const { repository, createId } = this.options;
    const recordingId = request.recording.id;
    const pendingAnalysis = createPendingAnalysis({
      id: createId(),
      recordingId,
      inputs: request.inputs,
      createdAt: new Date().toISOString(),
    });
    this.saveErrorByRecordingId.delete(recordingId);
    this.publishAnalysis(pendingAnalysis);
    // The request does not wait for this write, which lets the next launch retry it after a crash.
    repository
      .saveAnalysis(pendingAnalysis)
      .catch((error: unknown) => logError('queue analysis', error));

    const analysis = { ...pendingAnalysis, ...(await this.fetchOutcome(request)) };
    this.publishAnalysis(analysis);
    try {
      await repository.saveAnalysis(analysis);
    } catch (error) {
      logError('save analysis', error);
      this.saveErrorByRecordingId.set(recordingId, error);
      this.publishAnalysis(pendingAnalysis);
    }
  }

  private async fetchOutcome({ recording, inputs }: AnalysisRequest): Promise<AnalysisOutcome> {
    const { http, files, network, downloadAudio } = this.options;
    try {
      if (!(await files.hasFile(recording.filePath))) await downloadAudio(recording.id);
      return await requestAnalysis(http, files, recording, inputs);
    } catch (error) {
      logError('request analysis', error);
      const isConnected = await network.isConnected();
      return { status: 'failed', errorMessage: describeAnalysisError(error, isConnected) };
    }
  }
}
