import type { Patient } from '../records';
import { mergeFields, type Versions } from './mergeFields';
import { mergeNotes } from './mergeNotes';

const AGE_FIELDS = ['birthDate', 'estAgeYears', 'ageEstimatedOn'] as const;

export function mergePatient(versions: Versions<Patient>): Patient {
  const { base, local, remote } = versions;
  return {
    ...mergeFields(versions, AGE_FIELDS).value,
    notes: mergeNotes({ base: base?.notes ?? null, local: local.notes, remote: remote.notes }),
  };
}
