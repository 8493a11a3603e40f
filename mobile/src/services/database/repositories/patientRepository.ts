import type { Patient } from '@thrum/core/records';
import { eq, sql } from 'drizzle-orm';
import type { Connection, Orm } from '../Connection';
import {
  countPatients,
  findNextVisitToReview,
  listPatients,
  listPatientsAfterId,
} from '../patientList/patientList';
import { SummaryRefresher } from '../patientList/SummaryRefresher';
import type { PatientImportEntry, PatientListRow, PatientRepository } from '../Repositories';
import { patients } from '../schema';
import { deleteLocalPatient } from '../tables/deleteLocalPatient';
import { getNameAndOwnerKey } from '../tables/patientTable';
import { createPatient, readPatient, savePatientBatch, updatePatient } from './patientEdits';

/** Screens wait for the connection while one batch is read or written. */
const BATCH_SIZE = 100;

async function findByNameAndOwner(
  orm: Orm,
  fields: Pick<Patient, 'name' | 'ownerLabel'>,
): Promise<Patient[]> {
  const key = getNameAndOwnerKey(fields);
  const rows = await orm.select().from(patients).where(eq(patients.nameAndOwner, key));
  return rows.map(({ record }) => record);
}

async function findByPracticeId(orm: Orm, practiceId: string): Promise<Patient[]> {
  if (practiceId === '') return [];
  const isMatch = sql`json_extract(${patients.record}, '$.practiceId') = ${practiceId} COLLATE NOCASE`;
  const rows = await orm.select().from(patients).where(isMatch);
  return rows.map(({ record }) => record);
}

async function listAllPatients(refresher: SummaryRefresher): Promise<PatientListRow[]> {
  const allRows: PatientListRow[] = [];
  for (;;) {
    const lastId = allRows.at(-1)?.patient.id ?? '';
    const rows = await refresher.runQuery((orm, today) =>
      listPatientsAfterId(orm, today, lastId, BATCH_SIZE),
    );
    allRows.push(...rows);
    if (rows.length < BATCH_SIZE) return allRows;
  }
}

/** Publishes one change at the end, so that no list refetch or sync runs between the batches. */
async function importPatients(
  connection: Connection,
  entries: PatientImportEntry[],
  onProgress?: (storedCount: number) => void,
): Promise<void> {
  const changedIds: string[] = [];
  try {
    for (let index = 0; index < entries.length; index += BATCH_SIZE) {
      const batch = entries.slice(index, index + BATCH_SIZE);
      await connection.runTransaction(async (transaction) => {
        await savePatientBatch(transaction, batch);
        changedIds.push(...transaction.change.patientIds);
        transaction.change.patientIds.clear();
      });
      onProgress?.(index + batch.length);
    }
  } finally {
    await connection.runTransaction(async ({ change }) => {
      change.patientIds = new Set(changedIds);
    });
  }
}

export function createPatientRepository(
  connection: Connection,
  getNow: () => Date,
): PatientRepository {
  const refresher = new SummaryRefresher(connection, getNow);
  return {
    listPatients: (query) => refresher.runQuery((orm, today) => listPatients(orm, today, query)),

    countPatients: (searchText = '') =>
      refresher.runQuery((orm, today) => countPatients(orm, today, searchText)),

    findNextVisitToReview: (visitId) =>
      refresher.runQuery((orm, today) => findNextVisitToReview(orm, today, visitId)),

    listAllPatients: () => listAllPatients(refresher),
    findByNameAndOwner: connection.bindQuery(findByNameAndOwner),
    findByPracticeId: connection.bindQuery(findByPracticeId),
    getPatient: connection.bindQuery(readPatient),
    createPatient: connection.bindTransaction(createPatient),
    updatePatient: connection.bindTransaction(updatePatient),

    importPatients: (entries, onProgress) => importPatients(connection, entries, onProgress),

    deletePatient: connection.bindTransaction(deleteLocalPatient),
  };
}
