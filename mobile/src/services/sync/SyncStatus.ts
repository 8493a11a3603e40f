export interface RejectedChange {
  type: 'patient' | 'visit' | 'audio';
  /** The id of the patient, the visit or the recording. */
  id: string;
  /** The server's error code. */
  code: string;
  patientName: string;
  visitDate: string | null;
  /** True when the server has no earlier version, so that discarding deletes the record. */
  isNew: boolean;
}

/** This phone's unsent work on one dog, whose record or visits were deleted on another phone. */
export interface OrphanedWork {
  patientId: string;
  patientName: string;
  isPatientDeleted: boolean;
  /** True when the dog's details, notes or cardiac record had unsent edits. */
  hasPatientEdits: boolean;
  visitCount: number;
  recordingCount: number;
}

/** A deletion that was not applied, because the record had changed since its author saw it. */
export interface RefusedDeletion {
  /** The id of the patient or the visit. */
  id: string;
  patientName: string;
  /** Null for the deletion of a patient. */
  visitDate: string | null;
}

export interface QueueStatus {
  /** Patients and visits with an edit or audio that the server lacks, rejected ones included. */
  unsentCount: number;
  /** Records that a later release wrote and this one cannot read. */
  unreadableCount: number;
  rejectedChanges: RejectedChange[];
  orphanedWork: OrphanedWork[];
  refusedDeletions: RefusedDeletion[];
}

export interface SyncStatus extends QueueStatus {
  /** True during a pull of more than one page, as on a new phone. */
  isRestoring: boolean;
  /** True when the phone's clock is over an hour from the server's, or earlier than the last sync. */
  isClockWrong: boolean;
  /** Why the last run failed; null after a successful one. */
  failure: 'offline' | 'server_unavailable' | 'storage_full' | 'unexpected' | null;
}
