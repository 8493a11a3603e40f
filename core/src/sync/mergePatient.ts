import type { CardiacEntry, Patient } from '../records';
import type { Versions } from './mergeNotes';
import { mergeRecord, type MergeContext, type MergeRules } from './mergeRecord';
import { getValueAtPath, type Fields } from './recordChanges';

const AUTHOR_FIELDS = ['authorId', 'authorName', 'createdAt'];

/** A merge never attaches a confirmation to another dose, or an author to another diagnosis. */
const LINKED_ENTRY_FIELDS: Partial<Record<CardiacEntry['kind'], string[]>> = {
  diagnosis: ['diagnosis', 'stage', 'testEntryId', 'note', ...AUTHOR_FIELDS],
  heart_failure: ['retractedBy', 'retractedAt'],
  medication: ['name', 'dose', 'confirmedBy', 'confirmedByName'],
};

export const PATIENT_MERGE_RULES: MergeRules<Patient> = {
  notesField: 'notes',
  derivedFields: ['edits'],
  linkedFields: [
    ['birthDate', 'estAgeYears', 'ageEstimatedOn'],
    ['weightKg', 'weighedAt'],
  ],
  lists: {
    cardiacRecord: ({ kind }) => ({
      linkedFields: [LINKED_ENTRY_FIELDS[kind as CardiacEntry['kind']] ?? [], AUTHOR_FIELDS],
    }),
    replacedValues: () => ({}),
  },

  isMinorChange: ({ path }) =>
    ['updatedAt', 'createdAt', 'replacedValues'].includes(path[0]) || path[2] === 'authorId',

  getOwnerKey: ({ path }) => path.slice(0, 2).join('/'),

  getOrphanedChange({ path }, patient) {
    const entryPath = path.slice(0, 2);
    return { type: 'add', path: entryPath, values: getValueAtPath(patient, entryPath) as Fields };
  },
};

export function mergePatient(versions: Versions<Patient>, context: MergeContext): Patient {
  return mergeRecord(versions, PATIENT_MERGE_RULES, context);
}
