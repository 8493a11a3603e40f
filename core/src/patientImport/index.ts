export {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMatches,
  type ImportField,
} from './columns';
export type { ImportPlan, SkippedRow } from './matchRows';
export { planImport } from './planImport';
export type { ImportAnswers, ImportQuestion } from './questions';
export { assertPatientListSize, PatientListError, readTable, type Table } from './readTable';
