/** What one committed transaction created, updated or deleted. */
export interface DatabaseChange {
  origin: 'local' | 'sync';
  /** Includes the patients of the changed visits. */
  patientIds: Set<string>;
  /** Includes the visits of the changed reports. */
  visitIds: Set<string>;
  /** True when the patient list changed with no change of a record. */
  hasSummaryChange: boolean;
  hasUnassignedChange: boolean;
  /** Covers the clinic's name and settings too. */
  hasMemberChange: boolean;
  hasPreferenceChange: boolean;
}

export type DatabaseChangeListener = (change: DatabaseChange) => void;
