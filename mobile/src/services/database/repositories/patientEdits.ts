import { patientSchema, type Patient } from '@thrum/core/records';
import { isSameValue } from '@thrum/core/sync';
import type { Orm, Transaction } from '../Connection';
import { RecordNotFoundError } from '../errors';
import type { PatientEdit, PatientFields, PatientImportEntry } from '../Repositories';
import { patientTable } from '../tables/patientTable';
import { saveLocalRecord, saveLocalRecords } from '../tables/pendingChanges';

export async function readPatient(orm: Orm, patientId: string): Promise<Patient | null> {
  return (await patientTable.readRow(orm, patientId))?.record ?? null;
}

export async function requirePatient(orm: Orm, patientId: string): Promise<Patient> {
  const patient = await readPatient(orm, patientId);
  if (patient === null) throw new RecordNotFoundError('patient', patientId);
  return patient;
}

function buildPatient({ createId, getNow }: Transaction, fields: PatientFields): Patient {
  const createdAt = getNow().toISOString();
  const timestamps = { createdAt, updatedAt: createdAt };
  return patientSchema.parse({ weighedAt: createdAt, ...fields, id: createId(), ...timestamps });
}

/** Returns patient itself when edit changes nothing. */
function applyPatientEdit({ getNow }: Transaction, patient: Patient, edit: PatientEdit): Patient {
  const editedPatient = patientSchema.parse(
    typeof edit === 'function' ? edit(patient) : { ...patient, ...edit },
  );
  if (isSameValue(patient, editedPatient)) return patient;

  const updatedAt = getNow().toISOString();
  const hasUndatedWeight =
    editedPatient.weightKg !== patient.weightKg && editedPatient.weighedAt === patient.weighedAt;
  return { ...editedPatient, updatedAt, ...(hasUndatedWeight && { weighedAt: updatedAt }) };
}

export async function createPatient(
  transaction: Transaction,
  fields: PatientFields,
): Promise<Patient> {
  const patient = buildPatient(transaction, fields);
  await saveLocalRecord(transaction, patientTable, patient);
  return patient;
}

export async function updatePatient(
  transaction: Transaction,
  patientId: string,
  edit: PatientEdit,
): Promise<Patient> {
  const storedPatient = await requirePatient(transaction.orm, patientId);
  const patient = applyPatientEdit(transaction, storedPatient, edit);
  if (patient !== storedPatient) await saveLocalRecord(transaction, patientTable, patient);
  return patient;
}

/** An entry whose patient was deleted meanwhile is skipped. */
export async function savePatientBatch(
  transaction: Transaction,
  entries: PatientImportEntry[],
): Promise<void> {
  const ids = entries.flatMap((entry) => ('patientId' in entry ? entry.patientId : []));
  const storedRows = await patientTable.readRows(transaction.orm, ids);
  const patientById = new Map(storedRows.map(({ record }) => [record.id, record]));
  const changedPatientById = new Map<string, Patient>();
  for (const entry of entries) {
    if ('fields' in entry) {
      const patient = buildPatient(transaction, { weighedAt: null, ...entry.fields });
      changedPatientById.set(patient.id, patient);
      continue;
    }
    const storedPatient =
      changedPatientById.get(entry.patientId) ?? patientById.get(entry.patientId);
    if (storedPatient === undefined) continue;
    const patient = applyPatientEdit(transaction, storedPatient, entry.edit);
    if (patient !== storedPatient) changedPatientById.set(patient.id, patient);
  }
  await saveLocalRecords(transaction, patientTable, [...changedPatientById.values()]);
}
