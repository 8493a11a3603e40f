import { patientSchema, type Patient } from '@thrum/core/records';
import { isSameValue } from '@thrum/core/sync';
import { eq } from 'drizzle-orm';
import type { Connection, Orm, Transaction } from '../Connection';
import { RecordNotFoundError } from '../errors';
import type { PatientFields, PatientRepository } from '../Repositories';
import { patients } from '../schema';
import { getNameAndOwnerKey, patientTable } from '../tables/patientTable';
import { deleteLocalRecord, saveLocalRecord } from '../tables/pendingChanges';
import { countPatients, listPatients } from './patientList';

export async function readPatient(orm: Orm, patientId: string): Promise<Patient | null> {
  return (await patientTable.readRow(orm, patientId))?.record ?? null;
}

export async function requirePatient(orm: Orm, patientId: string): Promise<Patient> {
  const patient = await readPatient(orm, patientId);
  if (patient === null) throw new RecordNotFoundError('patient', patientId);
  return patient;
}

export async function createPatient(
  transaction: Transaction,
  fields: PatientFields,
): Promise<Patient> {
  const id = transaction.createId();
  const createdAt = transaction.getNow().toISOString();
  const patient = patientSchema.parse({ ...fields, id, createdAt, updatedAt: createdAt });
  await saveLocalRecord(transaction, patientTable, patient);
  return patient;
}

export async function updatePatient(
  transaction: Transaction,
  patientId: string,
  changedFields: Partial<PatientFields>,
): Promise<Patient> {
  const previous = await requirePatient(transaction.orm, patientId);
  const edited = patientSchema.parse({ ...previous, ...changedFields });
  if (isSameValue(previous, edited)) return previous;

  const patient = { ...edited, updatedAt: transaction.getNow().toISOString() };
  await saveLocalRecord(transaction, patientTable, patient);
  return patient;
}

export function createPatientRepository(connection: Connection): PatientRepository {
  return {
    listPatients: (query) => connection.runQuery((orm) => listPatients(orm, query)),

    countPatients: (searchText = '') =>
      connection.runQuery((orm) => countPatients(orm, searchText)),

    findByNameAndOwner: (fields) =>
      connection.runQuery(async (orm) => {
        const key = getNameAndOwnerKey(fields);
        const rows = await orm.select().from(patients).where(eq(patients.nameAndOwner, key));
        return rows.map(({ record }) => record);
      }),

    getPatient: (patientId) => connection.runQuery((orm) => readPatient(orm, patientId)),

    createPatient: (fields) =>
      connection.runTransaction((transaction) => createPatient(transaction, fields)),

    updatePatient: (patientId, changedFields) =>
      connection.runTransaction((transaction) =>
        updatePatient(transaction, patientId, changedFields),
      ),

    deletePatient: (patientId) =>
      connection.runTransaction((transaction) =>
        deleteLocalRecord(transaction, patientTable, patientId),
      ),
  };
}
