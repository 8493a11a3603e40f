/** What one committed transaction created, updated or deleted. */
export interface DatabaseChange {
  origin: 'local' | 'sync';
  /** Includes the patients of the changed visits. */
  patientIds: Set<string>;
  /** Includes the visits of the changed reports. */
  visitIds: Set<string>;
  reportIds: Set<string>;
  hasMemberChange: boolean;
  hasPreferenceChange: boolean;
}

export type DatabaseChangeListener = (change: DatabaseChange) => void;
