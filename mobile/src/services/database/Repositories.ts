import type { VisitAssessment } from '@thrum/core/assessment';
import type {
  Analysis,
  AnalysisInputs,
  ClinicMember,
  Patient,
  RecheckEntry,
  Recording,
  Report,
  Site,
  User,
  Visit,
} from '@thrum/core/records';
import type { ClinicDetails, ClinicEdits } from '../clinic/clinicEdits';
import type { PatientSummary } from './patientList/patientSummary';
import type { Preferences } from './preferences';
import type { UnassignedRecording } from './unassignedRecording';

type WithOptional<TRecord, TKey extends keyof TRecord> = Omit<TRecord, TKey> &
  Partial<Pick<TRecord, TKey>>;

export type PatientFields = WithOptional<
  Omit<Patient, 'id' | 'createdAt' | 'updatedAt' | 'cardiacRecord' | 'edits' | 'replacedValues'>,
  'practiceId' | 'weighedAt' | 'archive'
>;

/** The fields that the user changed, or a function of the stored patient. */
export type PatientEdit = Partial<PatientFields> | ((patient: Patient) => Patient);

export type PatientImportEntry =
  { fields: PatientFields } | { patientId: string; edit: PatientEdit };

/**
 * all omits archived dogs, except in a search. recheckDue holds the overdue dogs and then those due
 * within 30 days, by due date. awaitingImaging starts with the longest wait. The others order by
 * last visit, or by creation for a dog without one, newest first.
 */
export type PatientFilter = 'all' | 'needsReview' | 'recheckDue' | 'awaitingImaging' | 'archived';

export interface PatientListQuery {
  /** Every word must occur in the name, practice ID, breed or owner label. */
  searchText: string;
  filter: PatientFilter;
  offset: number;
  limit: number;
}

export interface PatientListRow {
  patient: Patient;
  summary: PatientSummary;
}

export interface PatientListPage {
  rows: PatientListRow[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface PatientCounts {
  /** Includes archived dogs. */
  totalCount: number;
  /** The part of recheckDue whose date has passed. */
  overdueCount: number;
  countByFilter: Record<PatientFilter, number>;
}

export interface VisitToReview {
  patientId: string;
  visitId: string;
}

export interface PatientRepository {
  listPatients(query: PatientListQuery): Promise<PatientListPage>;
  countPatients(searchText?: string): Promise<PatientCounts>;
  /** Continues through needsReview from the dog of currentVisitId, and then from its start. */
  findNextVisitToReview(currentVisitId: string): Promise<VisitToReview | null>;
  listAllPatients(): Promise<PatientListRow[]>;
  /** Compares name and ownerLabel ignoring case, accents, punctuation and spacing. */
  findByNameAndOwner(fields: Pick<Patient, 'name' | 'ownerLabel'>): Promise<Patient[]>;
  /** Ignores the case of ASCII letters. An empty practiceId matches no patient. */
  findByPracticeId(practiceId: string): Promise<Patient[]>;
  getPatient(patientId: string): Promise<Patient | null>;
  /** weighedAt defaults to now. */
  createPatient(fields: PatientFields): Promise<Patient>;
  /** A changed weightKg sets weighedAt to now, unless edit changes that too. */
  updatePatient(patientId: string, edit: PatientEdit): Promise<Patient>;
  /**
   * Creates and updates patients in batches, and reports the number of entries stored after each.
   * A failure keeps the earlier batches. A new patient's weighedAt defaults to null.
   */
  importPatients(
    entries: PatientImportEntry[],
    onProgress?: (storedCount: number) => void,
  ): Promise<void>;
  /** Also deletes the patient's visits, reports, audio and PDFs. */
  deletePatient(patientId: string): Promise<void>;
}

export interface CapturedAudio {
  fields: WithOptional<
    Omit<Recording, 'id' | 'visitId' | 'filePath' | 'createdAt' | 'isSetAside'>,
    'precordialThrill'
  >;
  wavBytes: Uint8Array;
  /** An instant; the default is now. */
  recordedAt?: string;
}

export interface TakeChoice {
  /** Null chooses the recording that is being added. */
  takeId: string | null;
  /** Null unless the user is a vet. */
  vetId: string | null;
}

export interface RecordingDestination {
  patientId: string;
  /**
   * A new visit is created, dated like the recording, when visitId is absent, was deleted
   * meanwhile, or names a visit of an earlier day.
   */
  visitId?: string;
  /** Which take counts when the site already has one. Without it, the newest graded take does. */
  takeChoice?: TakeChoice;
}

export type NewRecording = RecordingDestination & CapturedAudio;

export interface RecordingKey {
  visitId: string;
  recordingId: string;
}

/** The arguments of getVisitAssessment. */
export interface VisitRecords {
  patient: Patient;
  visit: Visit;
  /** All of the patient's visits, newest first. */
  visits: Visit[];
}

export interface Review {
  signer: Pick<User, 'id' | 'displayName'>;
  /** Detects a synced change to the dog that alters the grade, cause or stage. */
  displayedAssessment?: VisitAssessment;
  /** Added to the dog's cardiac record in the same transaction. */
  recheck?: Pick<RecheckEntry, 'dueDate' | 'plan' | 'isAwaitingImaging'>;
}

/**
 * Visit.analyses includes this phone's pending and failed analyses. They never sync, and adding,
 * changing or removing one keeps a review.
 */
export interface VisitRepository {
  getVisit(visitId: string): Promise<Visit | null>;
  getVisitRecords(visitId: string): Promise<VisitRecords | null>;
  /** Orders newest first. */
  listVisits(patientId: string): Promise<Visit[]>;
  /** Stores what edit makes of an empty visit, dated now, with the dog's last weight carried over. */
  createVisit(patientId: string, edit: (visit: Visit) => Visit): Promise<Visit>;
  /** Throws RecordingLimitError when the visit is full. */
  saveRecording(newRecording: NewRecording): Promise<Recording>;
  /**
   * Applies edit to the stored visit and derives its status. An added analysis gets a createdAt
   * after its siblings'.
   */
  updateVisit(visitId: string, edit: (visit: Visit) => Visit): Promise<Visit>;
  /** Throws VisitChangedError when what is stored differs from what was displayed. */
  reviewVisit(displayedVisit: Visit, review: Review): Promise<Visit>;
  /** Moves the visit with all that was entered on it. A carried-over weight becomes the new dog's. */
  moveVisit(visitId: string, patientId: string): Promise<Visit>;
  /** The visit always stays. Returns null when it does not exist. */
  deleteRecording(visitId: string, recordingId: string): Promise<Visit | null>;
  /** Like deleteRecording, but also deletes a visit that holds nothing else, and returns null. */
  discardRecording(visitId: string, recordingId: string): Promise<Visit | null>;
  /** Heart failure that was entered on the visit moves to the dog's cardiac record. */
  deleteVisit(visitId: string): Promise<void>;
}

export interface RecordingAssignment extends RecordingDestination {
  recordingId: string;
  /** Replaces the site with which the recording was saved. */
  site?: Site;
}

/** Recordings that belong to no dog yet. They never sync. */
export interface UnassignedRecordingRepository {
  /** Orders newest first. */
  listRecordings(): Promise<UnassignedRecording[]>;
  getRecording(recordingId: string): Promise<UnassignedRecording | null>;
  saveRecording(audio: CapturedAudio): Promise<Recording>;
  /** Moves the recording to a visit with its id, its file and its analysis, even a pending one. */
  assignRecording(assignment: RecordingAssignment): Promise<Recording>;
  discardRecording(recordingId: string): Promise<void>;
}

export interface AnalysisRequest {
  recording: Recording;
  inputs: AnalysisInputs;
}

/** The storage of AnalysisQueue, for recordings in a visit and unassigned ones alike. */
export interface AnalysisRepository {
  /** Returns null when the analyzer has already answered: no correction changes what it measures. */
  getRequest(recordingId: string): Promise<AnalysisRequest | null>;
  /** Replaces the recording's pending or failed analysis. Stores nothing for a deleted recording. */
  saveAnalysis(analysis: Analysis): Promise<void>;
  listFailedRecordingIds(): Promise<string[]>;
}

export interface ReportRepository {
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

export interface StoredClinic {
  id: string;
  /** Null until the first sync. */
  details: ClinicDetails | null;
  /** The edits that the server has not acknowledged. */
  pendingEdits: ClinicEdits;
  /** The values from other phones that this phone's edits replaced, until its user has chosen. */
  replacedValues: ClinicEdits;
}

export interface ClinicRepository {
  getClinic(): Promise<StoredClinic>;
  /** sentEdits are this phone's own values in details, which replace nobody's. */
  saveDetails(details: ClinicDetails, sentEdits?: ClinicEdits): Promise<void>;
  /** replacedValues are those that arrived while the form was open. */
  addPendingEdits(edits: ClinicEdits, replacedValues?: ClinicEdits): Promise<void>;
  dismissReplacedValues(values: ClinicEdits): Promise<void>;
  /** Keeps a field that was edited again to a different value. */
  removePendingEdits(edits: ClinicEdits): Promise<void>;
}

export interface PreferenceRepository {
  getPreferences(): Promise<Preferences>;
  updatePreferences(changedFields: Partial<Preferences>): Promise<Preferences>;
}

/** What was typed into a form when its session ended. */
export interface FormDraftRepository {
  /** Returns null when key has no draft. */
  getDraft(key: string): Promise<unknown>;
  saveDraft(key: string, draft: unknown): Promise<void>;
  deleteDraft(key: string): Promise<void>;
}

/**
 * A write stores everything or nothing. It throws StorageFullError on a full disk, and an update
 * of a deleted record throws RecordNotFoundError. Deletions are idempotent.
 */
export interface Repositories {
  formDrafts: FormDraftRepository;
  patients: PatientRepository;
  visits: VisitRepository;
  unassignedRecordings: UnassignedRecordingRepository;
  analyses: AnalysisRepository;
  reports: ReportRepository;
  members: MemberRepository;
  clinic: ClinicRepository;
  preferences: PreferenceRepository;
}
