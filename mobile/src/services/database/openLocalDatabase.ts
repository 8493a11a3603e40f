import { isSameDay } from 'date-fns/isSameDay';
import {
  Connection,
  type ConnectionOptions,
  type DatabaseChangeListener,
  type Transaction,
} from './Connection';
import type { FileStore } from '../files/FileStore';
import { migrateDatabase } from './migrations';
import type { Repositories } from './Repositories';
import { createAnalysisRepository } from './repositories/analysisRepository';
import { createClinicRepository } from './repositories/clinicRepository';
import { createFormDraftRepository } from './repositories/formDraftRepository';
import { createMemberRepository } from './repositories/memberRepository';
import { createPatientRepository } from './repositories/patientRepository';
import { createPreferenceRepository } from './repositories/preferenceRepository';
import { createReportRepository } from './repositories/reportRepository';
import { createUnassignedRecordingRepository } from './repositories/unassignedRecordingRepository';
import { createVisitRepository } from './repositories/visitRepository';
import { clinic } from './schema';
import { evictAudio } from './storedFiles/audioEviction';
import { deleteUnreferencedFiles } from './storedFiles/deleteUnreferencedFiles';
import { registerRecoveredAudio, resolveRecoveredAudio } from './storedFiles/recoveredAudio';
import { registerRecoveredReports, writeMissingReportMetadata } from './storedFiles/reportMetadata';
import { failPendingAnalyses } from './tables/unfinishedAnalyses';

/**
 * A sync page changes index pages all over the file. With the default 2 MB cache and a checkpoint
 * after each 1 MB of log, every sync page would read them again and write them twice.
 */
const JOURNAL_AND_CACHE_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 16000;
  PRAGMA cache_size = -16000;`;

export interface LocalDatabaseOptions extends ConnectionOptions {
  clinicId: string;
}

/** One account's records and files. */
export interface LocalDatabase {
  repositories: Repositories;
  /** For the sync engine. Features use repositories. */
  connection: Connection;
  files: FileStore;
  /** Reports local writes and synced changes alike. Returns the function that unsubscribes. */
  subscribe(listener: DatabaseChangeListener): () => void;
  /**
   * Resolves recovered audio and evicts uploaded audio, at most once a day. Call it after a sync
   * run that succeeded, when the rows say which audio the server holds.
   */
  reconcileAudioFiles(): Promise<void>;
  close(): Promise<void>;
}

/** Throws for the database of another clinic, whose records must be neither shown nor pushed. */
async function bindToClinic(transaction: Transaction, clinicId: string): Promise<void> {
  const { orm } = transaction;
  const storedClinic = (await orm.select().from(clinic)).at(0);
  if (storedClinic?.id === clinicId) return;
  if (storedClinic !== undefined) {
    throw new Error(`clinicId must be ${storedClinic.id}, received ${clinicId}`);
  }

  await registerRecoveredAudio(transaction);
  await registerRecoveredReports(transaction);
  await orm.insert(clinic).values({ id: clinicId });
}

/** Takes ownership of options.driver, and closes it when opening fails. */
export async function openLocalDatabase(options: LocalDatabaseOptions): Promise<LocalDatabase> {
  const { driver, files, clinicId, getNow } = options;
  const connection = new Connection(options);
  try {
    await connection.runQuery(async () => {
      await driver.executeScript('PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON;');
      await migrateDatabase(driver);
      await driver.executeScript(JOURNAL_AND_CACHE_PRAGMAS);
    });
    await connection.runTransaction(async (transaction) => {
      await bindToClinic(transaction, clinicId);
      await failPendingAnalyses(transaction.orm);
      await writeMissingReportMetadata(transaction);
      await deleteUnreferencedFiles(transaction);
    });
  } catch (error) {
    await connection.close();
    throw error;
  }

  let reconciledAt: Date | null = null;
  return {
    repositories: {
      patients: createPatientRepository(connection, getNow),
      visits: createVisitRepository(connection),
      unassignedRecordings: createUnassignedRecordingRepository(connection),
      analyses: createAnalysisRepository(connection),
      reports: createReportRepository(connection),
      members: createMemberRepository(connection),
      clinic: createClinicRepository(connection),
      formDrafts: createFormDraftRepository(connection),
      preferences: createPreferenceRepository(connection),
    },
    connection,
    files,
    subscribe: connection.subscribe,
    async reconcileAudioFiles() {
      if (reconciledAt !== null && isSameDay(reconciledAt, getNow())) return;
      await resolveRecoveredAudio(connection);
      await connection.runTransaction(evictAudio);
      reconciledAt = getNow();
    },
    close: () => connection.close(),
  };
}
