import {
  formatDiagnosis,
  getLviddn,
  getVisitDate,
  listCardiacEntries,
  toCalendarDate,
  type AssessedVisit,
  type GradedTake,
  type PatientAssessment,
} from '../assessment';
import { getAgeYears } from '../clinical/age';
import {
  getMemberName,
  HEART_FAILURE_LABELS,
  RHYTHM_LABELS,
  SEX_LABELS,
  SITE_LABELS,
  VISIT_STATUS_LABELS,
} from '../clinical/labels';
import {
  getRecordingFilePath,
  NO_EXAM_FINDINGS,
  SITES,
  type CardiacEntry,
  type ClinicMember,
  type Patient,
} from '../records';
import { listFindingAnswers } from '../summary';
import type { CsvCell } from './csv';

/** One dog, with what the export needs to know of its clinic. */
export interface ExportedDog {
  patient: Patient;
  assessment: PatientAssessment;
  /** The recordings whose audio is in the export. */
  audioRecordingIds: Set<string>;
  /** Includes former members. */
  members: ClinicMember[];
  now: Date;
}

export interface ExportTable {
  fileName: string;
  header: string[];
  listRows(dog: ExportedDog): CsvCell[][];
}

type Column<TRow> = [
  heading: string,
  getCell: (row: TRow, dog: ExportedDog) => CsvCell | undefined,
];

function createTable<TRow>(
  fileName: string,
  listItems: (dog: ExportedDog) => TRow[],
  columns: Column<TRow>[],
): ExportTable {
  return {
    fileName,
    header: columns.map(([heading]) => heading),
    listRows: (dog) =>
      listItems(dog).map((item) => columns.map(([, getCell]) => getCell(item, dog) ?? null)),
  };
}

function formatYesOrNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

const DOG_COLUMNS: Column<unknown>[] = [
  ['Thrum ID', (_row, { patient }) => patient.id],
  ['Practice ID', (_row, { patient }) => patient.practiceId],
  ['Name', (_row, { patient }) => patient.name],
];

function getEstimatedAgeYears({ patient, now }: ExportedDog): number | null {
  const ageYears = patient.birthDate === null ? getAgeYears(patient, now) : null;
  return ageYears === null ? null : Number(ageYears.toFixed(2));
}

const patientTable = createTable('patients.csv', (dog) => [dog], [
  ...DOG_COLUMNS,
  ['Species', () => 'Dog'],
  ['Breed', ({ patient }) => patient.breed],
  ['Sex', ({ patient }) => SEX_LABELS[patient.sex]],
  ['Neutered', ({ patient }) => formatYesOrNo(patient.neutered)],
  ['Birth date', ({ patient }) => patient.birthDate],
  ['Age (years)', getEstimatedAgeYears],
  ['Weight (kg)', ({ assessment }) => assessment.lastWeighing.weightKg],
  ['Owner', ({ patient }) => patient.ownerLabel],
  ['Notes', ({ patient }) => patient.notes],
  ['Archived on', ({ patient }) => patient.archive?.date],
  ['Archive reason', ({ patient }) => patient.archive?.reason],
]);

function getReviewerName(
  { assessment: { review } }: AssessedVisit,
  { members }: ExportedDog,
): string | null {
  return review && (review.signerName || getMemberName(members, review.signerId));
}

const visitTable = createTable('visits.csv', ({ assessment }) => [...assessment.visits].reverse(), [
  ...DOG_COLUMNS,
  ['Visit ID', ({ visit }) => visit.id],
  ['Date', ({ visit }) => getVisitDate(visit)],
  ['Status', ({ assessment }) => VISIT_STATUS_LABELS[assessment.status]],
  ['Reviewed by', getReviewerName],
  ['Reviewed at', ({ assessment }) => assessment.review?.signedAt],
  ['Weight (kg)', ({ assessment }) => assessment.measuredWeightKg],
  ['Grade', ({ assessment }) => assessment.grade],
  ['Grade source', ({ assessment }) => assessment.loudestTake?.gradeSource],
  ...SITES.map((site, index): Column<AssessedVisit> => [
    `${SITE_LABELS[site]} grade`,
    ({ assessment }) => assessment.sites[index].result?.grade,
  ]),
  ['Cause', ({ assessment }) => assessment.etiology.label],
  ['Cause source', ({ assessment }) => assessment.etiology.source],
  ['Stage', ({ assessment }) => assessment.stage.label],
  ['Stage source', ({ assessment }) => assessment.stage.source],
  ['Heart rate (bpm)', ({ assessment }) => assessment.heartRateBpm],
  ['Overall rhythm', ({ assessment: { rhythm } }) => rhythm && RHYTHM_LABELS[rhythm]],
  ['Flags', ({ assessment }) => assessment.flags.map(({ label }) => label).join('; ')],
  ...listFindingAnswers(NO_EXAM_FINDINGS).map(([label], index): Column<AssessedVisit> => [
    `Exam: ${label}`,
    ({ assessment }) => listFindingAnswers(assessment.findings)[index][1],
  ]),
  ['Notes', ({ visit }) => visit.clinicianNotes],
]);

function createEntryColumn<TKind extends CardiacEntry['kind']>(
  heading: string,
  kind: TKind,
  getCell: (entry: Extract<CardiacEntry, { kind: TKind }>) => CsvCell,
): Column<CardiacEntry> {
  return [
    heading,
    (entry) =>
      entry.kind === kind ? getCell(entry as Extract<CardiacEntry, { kind: TKind }>) : null,
  ];
}

const cardiacRecordTable = createTable(
  'cardiac-record.csv',
  ({ patient, assessment }) =>
    listCardiacEntries(
      patient,
      assessment.visits.map(({ visit }) => visit),
    ),
  [
    ...DOG_COLUMNS,
    ['Date', (entry) => entry.date],
    ['Entry', (entry) => entry.kind],
    ['Author', (entry) => entry.authorName],
    createEntryColumn('Weight (kg)', 'test', (test) => test.weightKg),
    createEntryColumn('LA:Ao', 'test', (test) => test.laAo),
    createEntryColumn('LVIDd (cm)', 'test', (test) => test.lviddCm),
    createEntryColumn('LVIDDN', 'test', getLviddn),
    createEntryColumn('VHS', 'test', (test) => test.vhs),
    createEntryColumn('VLAS', 'test', (test) => test.vlas),
    createEntryColumn('NT-proBNP (pmol/L)', 'test', (test) => test.ntProBnpPmolL),
    createEntryColumn('Diagnosis', 'diagnosis', formatDiagnosis),
    createEntryColumn('Stage', 'diagnosis', (entry) => entry.stage),
    createEntryColumn(
      'Heart failure',
      'heart_failure',
      (entry) => HEART_FAILURE_LABELS[entry.status],
    ),
    createEntryColumn(
      'Retracted on',
      'heart_failure',
      ({ retractedAt }) => retractedAt && toCalendarDate(retractedAt),
    ),
    createEntryColumn('Medication', 'medication', (entry) => entry.name),
    createEntryColumn('Dose', 'medication', (entry) => entry.dose),
    createEntryColumn('Stop date', 'medication', (entry) => entry.stopDate),
    createEntryColumn('Confirmed by', 'medication', (entry) => entry.confirmedByName),
    createEntryColumn('Recheck date', 'recheck', (entry) => entry.dueDate),
    createEntryColumn('Plan', 'recheck', (entry) => entry.plan),
    createEntryColumn('Awaiting imaging', 'recheck', (entry) =>
      formatYesOrNo(entry.isAwaitingImaging),
    ),
    ['Note', (entry) => ('note' in entry ? entry.note : null)],
  ],
);

/** Returns the recordings whose grade a vet signed: those that count in a reviewed visit. */
function listReviewedTakes({ assessment, audioRecordingIds }: ExportedDog): GradedTake[] {
  return assessment.visits
    .filter((entry) => entry.assessment.review !== null)
    .flatMap((entry) => entry.assessment.sites.flatMap(({ result }) => result ?? []))
    .filter(({ id }) => audioRecordingIds.has(id));
}

/** The first four columns are the input of npm run evaluate. */
const gradeTable = createTable('grades.csv', listReviewedTakes, [
  ['file', (take) => getRecordingFilePath(take.id)],
  ['site', (take) => take.site],
  ['grade', (take) => take.grade],
  ['dog', (_take, { patient }) => patient.id],
  ['source', (take) => take.gradeSource],
  ['input', (take) => take.recording?.inputName],
]);

export const EXPORT_TABLES = [patientTable, visitTable, cardiacRecordTable, gradeTable];
