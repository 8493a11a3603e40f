import type { ClinicMember, Patient, Recording, Report, Visit } from '@thrum/core/records';
import type { NameChanges } from './nameChanges';
import type { Preferences } from './preferences';
import type { VisitSummary } from './visitSummary';

export type PatientFields = Omit<
  Patient,
  'id' | 'createdAt' | 'updatedAt' | 'practiceId' | 'weighedAt' | 'cardiacRecord' | 'archive'
>;

export interface PatientListQuery {
  /** Every word must occur in the name, breed or owner label, ignoring case and accents. */
  searchText: string;
  needsReviewOnly: boolean;
  offset: number;
  limit: number;
}

/** lastResult and trace describe the newest graded visit, or else the newest visit. */
export interface PatientListRow {
  patient: Patient;
  lastVisitDate: string | null;
  lastResult: VisitSummary['result'];
  trace: VisitSummary['trace'];
  /** True when any visit has the status analyzed. */
  needsReview: boolean;
}

export interface PatientListPage {
  rows: PatientListRow[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface PatientCounts {
  totalCount: number;
  needsReviewCount: number;
}

export interface PatientRepository {
  /** Orders by last visit, or by creation for a patient without one, newest first. */
  listPatients(query: PatientListQuery): Promise<PatientListPage>;
  countPatients(searchText?: string): Promise<PatientCounts>;
  /** Compares name and ownerLabel ignoring case, accents and spacing. */
  findByNameAndOwner(fields: Pick<Patient, 'name' | 'ownerLabel'>): Promise<Patient[]>;
  getPatient(patientId: string): Promise<Patient | null>;
  createPatient(fields: PatientFields): Promise<Patient>;
  /** Pass only the fields that the user changed, so that edits synced meanwhile survive. */
  updatePatient(patientId: string, changedFields: Partial<PatientFields>): Promise<Patient>;
  /** Also deletes the patient's visits, reports, audio and PDFs. */
  deletePatient(patientId: string): Promise<void>;
}

export interface NewRecording {
  patientId: string;
  /** A new visit is created when visitId is absent or that visit was deleted meanwhile. */
  visitId?: string;
  fields: Omit<Recording, 'id' | 'visitId' | 'filePath' | 'createdAt' | 'isSetAside'>;
  wavBytes: Uint8Array;
}

export interface FailedAnalysis {
  visitId: string;
  recordingId: string;
  analysisId: string;
}

/**
 * Visit.analyses includes this phone's pending and failed analyses. They never sync, and adding,
 * changing or removing one keeps a review.
 */
export interface VisitRepository {
  getVisit(visitId: string): Promise<Visit | null>;
  /** Orders newest first. */
  listVisits(patientId: string): Promise<Visit[]>;
  saveRecording(newRecording: NewRecording): Promise<Recording>;
  /**
   * Applies edit to the stored visit in a transaction and derives status and review from the
   * outcome. An added analysis gets a createdAt after its siblings'. A new weightKg on the
   * patient's newest visit also becomes the patient's.
   */
  updateVisit(visitId: string, edit: (visit: Visit) => Visit): Promise<Visit>;
  /** Throws VisitChangedError when the stored content differs from displayedVisit. */
  reviewVisit(displayedVisit: Visit, reviewerId: string): Promise<Visit>;
  /** Returns null when the visit was removed too, having no other recording and no notes. */
  deleteRecording(visitId: string, recordingId: string): Promise<Visit | null>;
  deleteVisit(visitId: string): Promise<void>;
  /** Returns the failed analyses that are the newest of their recording. */
  listFailedAnalyses(): Promise<FailedAnalysis[]>;
}

export interface ReportRepository {
  getReport(reportId: string): Promise<Report | null>;
  /** Orders newest first. */
  listReports(visitId: string): Promise<Report[]>;
  /**
   * Inserts or replaces by id, and deletes a replaced PDF. The PDF must already be at
   * report.pdfPath, under REPORT_DIRECTORY.
   */
  saveReport(report: Report): Promise<Report>;
  deleteReport(reportId: string): Promise<void>;
}

/** The offline copy of the clinic's member list. */
export interface MemberRepository {
  listMembers(): Promise<ClinicMember[]>;
  replaceMembers(members: ClinicMember[]): Promise<void>;
}

/** Name edits that the server has not acknowledged. */
export interface PendingNameRepository {
  getPendingNames(): Promise<NameChanges | null>;
  /** Merges changes into the stored names. */
  addPendingNames(changes: NameChanges): Promise<void>;
  clearPendingNames(): Promise<void>;
}

export interface PreferenceRepository {
  getPreferences(): Promise<Preferences>;
  updatePreferences(changedFields: Partial<Preferences>): Promise<Preferences>;
}

/**
 * A write stores everything or nothing. It throws StorageFullError on a full disk, and an update
 * of a deleted record throws RecordNotFoundError. Deletions are idempotent.
 */
export interface Repositories {
  patients: PatientRepository;
  visits: VisitRepository;
  reports: ReportRepository;
  members: MemberRepository;
  pendingNames: PendingNameRepository;
  preferences: PreferenceRepository;
}
