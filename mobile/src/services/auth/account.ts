import { getLocaleDefaults } from '@thrum/core/clinic';
import type { User } from '@thrum/core/records';
import type { AxiosInstance } from 'axios';
import { AnalysisQueue } from '../analysis/AnalysisQueue';
import { ImportInbox } from '../audioImport/ImportInbox';
import { ClinicStore } from '../clinic/ClinicStore';
import type { DatabaseChangeListener } from '../database/Connection';
import { openAccountDatabase } from '../database/openAccountDatabase';
import type { LocalDatabase } from '../database/openLocalDatabase';
import type { Repositories } from '../database/Repositories';
import { writeUnassignedRecording } from '../database/repositories/unassignedRecordingRepository';
import { logError } from '../diagnostics/log';
import type { FileStore } from '../files/FileStore';
import type { Services } from '../Services';
import { RecordingAudioStore } from '../sync/RecordingAudioStore';
import { SyncEngine } from '../sync/SyncEngine';
import { listLocalAccounts, registerLocalAccount } from './localAccounts';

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

function openStorage(
  services: Services,
  { storageId, clinicId }: { storageId: string; clinicId: string },
): Promise<LocalDatabase> {
  return openAccountDatabase({
    databases: services.databases,
    storageId,
    files: services.createFileStore(storageId),
    clinicId,
    createId: services.createId,
    getNow: () => new Date(),
  });
}

/** Unassigned recordings belong to no clinic and never sync, so they follow their user. */
async function collectUnassignedRecordings(
  services: Services,
  user: User,
  database: LocalDatabase,
): Promise<void> {
  for (const localAccount of await listLocalAccounts(services, user)) {
    if (localAccount.clinicId === user.clinicId) continue;
    const source = await openStorage(services, localAccount);
    try {
      const { unassignedRecordings } = source.repositories;
      for (const record of await unassignedRecordings.listRecordings()) {
        const { id, filePath } = record.recording;
        const wavBytes = await source.files.readBytes(filePath);
        await database.connection.runTransaction(async (transaction) => {
          await transaction.createFile(filePath, wavBytes);
          await writeUnassignedRecording(transaction, record);
        });
        await unassignedRecordings.discardRecording(id);
      }
    } finally {
      await source.close();
    }
  }
}

export async function openAccount(
  services: Services,
  user: User,
  http: AxiosInstance,
): Promise<Account> {
  const storageId = await registerLocalAccount(services, user);
  const database = await openStorage(services, { storageId, clinicId: user.clinicId });
  const { files } = database;
  await collectUnassignedRecordings(services, user, database).catch((error: unknown) =>
    logError('collect unassigned recordings', error),
  );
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
