import { randomUUID } from 'node:crypto';
import type { Patient, Visit } from '@thrum/core/records';
import { createPatientFixture, createVisitFixture } from '@thrum/core/testing';
import {
  openLocalDatabase,
  type LocalDatabase,
  type LocalDatabaseOptions,
} from '@/services/database/openLocalDatabase';
import type { PatientRepository, VisitRepository } from '@/services/database/Repositories';
import { patientTable } from '@/services/database/tables/patientTable';
import {
  omitUnfinishedAnalyses,
  replaceUnfinishedAnalyses,
} from '@/services/database/tables/unfinishedAnalyses';
import { visitTable } from '@/services/database/tables/visitTable';
import { KeyValueFileStore } from '../standIns/KeyValueFileStore';
import { LibsqlDatabases } from '../standIns/LibsqlDatabases';

export const DAY_OF_FIXTURES = '2027-01-08T09:45:00.000Z';

/** Opens the production schema, by default on a new in-memory database and file store. */
export async function openTestDatabase(
  overrides: Partial<LocalDatabaseOptions> = {},
): Promise<LocalDatabase> {
  return openLocalDatabase({
    driver: overrides.driver ?? (await new LibsqlDatabases().openDatabase('user-1')),
    files: new KeyValueFileStore(),
    clinicId: 'clinic-1',
    createId: randomUUID,
    getNow: () => new Date(),
    ...overrides,
  });
}

/** Stores records with their own ids and review, without queueing them. It writes no audio. */
export function insertSyncedRecords(
  database: LocalDatabase,
  { patients = [], visits = [] }: { patients?: Patient[]; visits?: Visit[] },
): Promise<void> {
  const patientRows = patients.map((record) => ({ record, revision: 1 }));
  const visitRows = visits.map((visit) => ({ record: omitUnfinishedAnalyses(visit), revision: 1 }));
  return database.connection.runTransaction(async (transaction) => {
    await patientTable.writeRows(transaction, patientRows);
    await visitTable.writeRows(transaction, visitRows);
    for (const visit of visits) await replaceUnfinishedAnalyses(transaction, visit);
  }, 'sync');
}

/** Opens a database that holds the patient fixture and visits, with its clock at DAY_OF_FIXTURES. */
export async function openVisitRepository(
  visits = [createVisitFixture()],
  options: Partial<LocalDatabaseOptions> = {},
): Promise<{ database: LocalDatabase; repository: VisitRepository; patients: PatientRepository }> {
  const database = await openTestDatabase({ getNow: () => new Date(DAY_OF_FIXTURES), ...options });
  await insertSyncedRecords(database, { patients: [createPatientFixture()], visits });
  const { visits: repository, patients } = database.repositories;
  return { database, repository, patients };
}
