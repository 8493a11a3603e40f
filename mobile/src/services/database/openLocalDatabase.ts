import { Connection, type ConnectionOptions, type Orm } from './Connection';
import type { FileStore } from '../files/FileStore';
import type { DatabaseChangeListener } from './DatabaseChange';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import { migrateDatabase } from './migrations';
import type { Repositories } from './Repositories';
import { createMemberRepository } from './repositories/memberRepository';
import { createPatientRepository } from './repositories/patientRepository';
import { createPendingNameRepository } from './repositories/pendingNameRepository';
import { createPreferenceRepository } from './repositories/preferenceRepository';
import { createReportRepository } from './repositories/reportRepository';
import { createVisitRepository } from './repositories/visitRepository';
import { clinic, members, orphanedVisits, patients, pendingChanges, syncCursors } from './schema';
import { failPendingAnalyses } from './tables/unfinishedAnalyses';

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
  close(): Promise<void>;
}

/** An account that left one clinic and joined another must not keep or push the old records. */
async function deleteOtherClinicRows(orm: Orm, clinicId: string): Promise<void> {
  const storedClinic = (await orm.select().from(clinic)).at(0);
  if (storedClinic?.id === clinicId) return;
  for (const table of [patients, pendingChanges, orphanedVisits, syncCursors, members, clinic]) {
    await orm.delete(table);
  }
  await orm.insert(clinic).values({ id: clinicId });
}

/** Takes ownership of options.driver, and closes it when opening fails. */
export async function openLocalDatabase(options: LocalDatabaseOptions): Promise<LocalDatabase> {
  const { driver, files, clinicId } = options;
  const connection = new Connection(options);
  try {
    await driver.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await migrateDatabase(driver);
    await connection.runTransaction(async (transaction) => {
      await deleteOtherClinicRows(transaction.orm, clinicId);
      await failPendingAnalyses(transaction.orm);
      await deleteUnreferencedFiles(transaction);
    });
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    repositories: {
      patients: createPatientRepository(connection),
      visits: createVisitRepository(connection),
      reports: createReportRepository(connection),
      members: createMemberRepository(connection),
      pendingNames: createPendingNameRepository(connection),
      preferences: createPreferenceRepository(connection),
    },
    connection,
    files,
    subscribe: connection.subscribe,
    close: () => connection.close(),
  };
}
