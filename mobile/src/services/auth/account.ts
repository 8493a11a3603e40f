import { getLocaleDefaults } from '@thrum/core/clinic';
import type { User } from '@thrum/core/records';
import type { AxiosInstance } from 'axios';
import { AnalysisQueue } from '../analysis/AnalysisQueue';
import { ImportInbox } from '../audioImport/ImportInbox';
import { ClinicStore } from '../clinic/ClinicStore';
import type { DatabaseChangeListener } from '../database/DatabaseChange';
import { openAccountDatabase } from '../database/openAccountDatabase';
import type { Repositories } from '../database/Repositories';
import type { FileStore } from '../files/FileStore';
import type { Services } from '../Services';
import { RecordingAudioStore } from '../sync/RecordingAudioStore';
import { SyncEngine } from '../sync/SyncEngine';
import { registerLocalAccount } from './localAccounts';

/** The storage and the server connection of one signed-in user. */
export interface Account {
  repositories: Repositories;
  clinic: ClinicStore;
  files: FileStore;
  /** Sends the session's Bearer token. */
  http: AxiosInstance;
  sync: SyncEngine;
  audioStore: RecordingAudioStore;
  analysisQueue: AnalysisQueue;
  importInbox: ImportInbox;
  subscribeToChanges(listener: DatabaseChangeListener): () => void;
  close(): Promise<void>;
}

export async function openAccount(
  services: Services,
  user: User,
  http: AxiosInstance,
): Promise<Account> {
  const storageId = await registerLocalAccount(services, user);
  const files = services.createFileStore(storageId);
  const database = await openAccountDatabase({
    databases: services.databases,
    storageId,
    files,
    clinicId: user.clinicId,
    createId: services.createId,
    getNow: () => new Date(),
  });
  const localeDefaults = getLocaleDefaults(services.locale);
  const clinic = await ClinicStore.open({ database, profile: user, localeDefaults });
  const sync = new SyncEngine({ database, http, network: services.network, userId: user.id });
  const audioStore = new RecordingAudioStore({ database, http, network: services.network });
  const analysisQueue = new AnalysisQueue({
    repository: database.repositories.analyses,
    files,
    http,
    network: services.network,
    createId: services.createId,
    downloadAudio: (recordingId) => audioStore.getRecordingAudio(recordingId),
  });
  const importInbox = await ImportInbox.open({
    files,
    http,
    network: services.network,
    createId: services.createId,
  });

  return {
    repositories: database.repositories,
    clinic,
    files,
    http,
    sync,
    audioStore,
    analysisQueue,
    importInbox,
    subscribeToChanges: (listener) => database.subscribe(listener),
    async close() {
      analysisQueue.stopRetrying();
      await Promise.all([sync.stopSyncing(), audioStore.close(), importInbox.close()]);
      await database.close();
    },
  };
}
