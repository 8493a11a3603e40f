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

/** One patient's unsent recordings and notes, whose visit was deleted on another phone. */
export interface OrphanedRecordings {
  patientId: string;
  patientName: string;
  isPatientDeleted: boolean;
  recordingCount: number;
  hasNotes: boolean;
}

export interface QueueStatus {
  /** Patients and visits with an edit or audio that the server lacks, rejected ones included. */
  unsentCount: number;
  rejectedChanges: RejectedChange[];
  orphanedRecordings: OrphanedRecordings[];
}

export interface SyncStatus extends QueueStatus {
  /** True during a pull of more than one page, as on a new phone. */
  isRestoring: boolean;
  /** Why the last run failed; null after a successful one. */
  failure: 'offline' | 'server_unavailable' | 'storage_full' | 'unexpected' | null;
}
