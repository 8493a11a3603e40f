import type { User } from '@thrum/core/records';
import type { AxiosInstance } from 'axios';
import { AnalysisQueue } from '../analysis/AnalysisQueue';
import type { DatabaseChangeListener } from '../database/DatabaseChange';
import { openAccountDatabase } from '../database/openAccountDatabase';
import type { Repositories } from '../database/Repositories';
import type { FileStore } from '../files/FileStore';
import type { Services } from '../Services';
import { RecordingAudioStore } from '../sync/RecordingAudioStore';
import { SyncEngine } from '../sync/SyncEngine';

/** The storage and the server connection of one signed-in user. */
export interface Account {
  repositories: Repositories;
  files: FileStore;
  /** Sends the session's Bearer token. */
  http: AxiosInstance;
  sync: SyncEngine;
  audioStore: RecordingAudioStore;
  analysisQueue: AnalysisQueue;
  subscribeToChanges(listener: DatabaseChangeListener): () => void;
  close(): Promise<void>;
}

export async function openAccount(
  services: Services,
  user: User,
  http: AxiosInstance,
): Promise<Account> {
  const files = services.createFileStore(user.id);
  const database = await openAccountDatabase({
    databases: services.databases,
    userId: user.id,
    files,
    clinicId: user.clinicId,
    createId: services.createId,
    getNow: () => new Date(),
  });
  const sync = new SyncEngine({ database, http, network: services.network, userId: user.id });
  const audioStore = new RecordingAudioStore({ database, http, network: services.network });
  const analysisQueue = new AnalysisQueue({
    repository: database.repositories.analyses,
    files,
    http,
    network: services.network,
    downloadAudio: (recordingId) => audioStore.getRecordingAudio(recordingId),
  });

  return {
    repositories: database.repositories,
    files,
    http,
    sync,
    audioStore,
    analysisQueue,
    subscribeToChanges: (listener) => database.subscribe(listener),
    async close() {
      analysisQueue.stopRetrying();
      await Promise.all([sync.stopSyncing(), audioStore.close()]);
      await database.close();
    },
  };
}

/** Removes the user's database and files from this phone. The account must be closed. */
export async function deleteAccountData(services: Services, userId: string): Promise<void> {
  await services.createFileStore(userId).deleteAll();
  await services.databases.deleteDatabase(userId);
}
