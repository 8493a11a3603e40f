import { parseISO } from 'date-fns/parseISO';
import { getAgeYears } from '../clinical/age';
import type { Patient } from '../records';
import type { RowValues } from './readRow';
import { cleanCell } from './readTable';

export interface StoredDog {
  patient: Patient;
  /** The newest weight from the profile, a visit or a test. */
  lastWeightKg: number;
}

export type NewPatient = Omit<
  Patient,
  'id' | 'createdAt' | 'updatedAt' | 'cardiacRecord' | 'weighedAt' | 'edits' | 'replacedValues'
>;

/** A listed age grows stale, so it replaces an estimate only when they differ by this much. */
const MIN_AGE_CHANGE_YEARS = 1;
const MIN_WEIGHT_CHANGE_KG = 0.005;

export function createPatientFields(
  values: RowValues,
  weightKg: number,
  today: string,
): NewPatient {
  const { estAgeYears = null } = values;
  return {
    name: values.name,
    practiceId: values.practiceId ?? '',
    breed: values.breed ?? '',
    sex: values.sex ?? 'unknown',
    neutered: values.neutered ?? false,
    birthDate: values.birthDate ?? null,
    estAgeYears,
    ageEstimatedOn: estAgeYears === null ? null : today,
    weightKg,
    ownerLabel: values.ownerLabel ?? '',
    notes: values.notes ?? '',
    archive: values.archive ?? null,
  };
}

/** Spreadsheets drop the leading zeros of an ID that is a number. */
export function getUnpaddedId(id: string): string {
  return id.toLowerCase().replace(/^0+(?=\d+$)/, '');
}

export function isEquivalentId(firstId: string, secondId: string): boolean {
  return getUnpaddedId(firstId) === getUnpaddedId(secondId);
}

/** Leading zeros are restored, and never dropped. */
function isNewId(storedId: string, listedId: string): boolean {
  return !isEquivalentId(storedId, listedId) || listedId.length > storedId.length;
}

function getAgeChanges(patient: Patient, values: RowValues, today: string): Partial<Patient> {
  const { birthDate, estAgeYears } = values;
  if (birthDate !== undefined) {
    return birthDate === patient.birthDate
      ? {}
      : { birthDate, estAgeYears: null, ageEstimatedOn: null };
  }
  if (estAgeYears === undefined || patient.birthDate !== null) return {};
  const ageYears = getAgeYears(patient, parseISO(today)) ?? Infinity;
  return Math.abs(ageYears - estAgeYears) < MIN_AGE_CHANGE_YEARS
    ? {}
    : { estAgeYears, ageEstimatedOn: today };
}

/** Imported notes are added to the stored ones, and never replace them. */
function getNotesChange(storedNotes: string, notes = ''): Partial<Patient> {
  if (storedNotes.replace(/\r\n?/g, '\n').includes(notes)) return {};
  return { notes: notes.includes(storedNotes) ? notes : `${storedNotes}\n${notes}` };
}

/** Returns the fields in which a row differs from a stored dog. A blank cell changes nothing. */
export function getChanges(
  { patient, lastWeightKg }: StoredDog,
  values: RowValues,
  today: string,
): Partial<Patient> {
  const { practiceId, sex, neutered, weightKg, archive } = values;
  const changes = {
    ...getAgeChanges(patient, values, today),
    ...getNotesChange(patient.notes, values.notes),
  };
  for (const field of ['name', 'breed', 'ownerLabel'] as const) {
    const text = values[field];
    if (text !== undefined && text !== patient[field] && text !== cleanCell(patient[field]))
      changes[field] = text;
  }
  if (practiceId !== undefined && isNewId(patient.practiceId, practiceId))
    changes.practiceId = practiceId;
  if (sex !== undefined && sex !== patient.sex) changes.sex = sex;
  if (neutered !== undefined && neutered !== patient.neutered) changes.neutered = neutered;
  const isNewDeath = archive?.reason === 'died' && patient.archive?.reason !== 'died';
  if (archive && (patient.archive === null || isNewDeath)) changes.archive = archive;

  const isNewWeight =
    weightKg !== undefined &&
    [patient.weightKg, lastWeightKg].every(
      (knownKg) => Math.abs(knownKg - weightKg) >= MIN_WEIGHT_CHANGE_KG,
    );
  return isNewWeight ? { ...changes, weightKg } : changes;
}
