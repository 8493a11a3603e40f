import {
  findLastGrade,
  getPatientAssessment,
  getVisitDate,
  listHistoryFlags,
  sortFlags,
  type AssessedVisit,
  type CardiacHistory,
  type ClinicalNote,
  type ExplainedCauseAndStage,
  type Flag,
  type FlagCode,
  type PatientAssessment,
  type VisitAssessment,
} from '../assessment';
import type { ResolvedSettings } from '../clinic';
import { getMemberName } from '../clinical';
import type { ClinicMember, DiagnosisEntry, Patient, Visit } from '../records';

const MAX_TREND_POINT_COUNT = 5;

export interface ReportSource {
  patient: Patient;
  visit: Visit;
  /** The patient's visits in any order. */
  visits: Visit[];
  /** Includes former members. */
  members: ClinicMember[];
  clinicName: string;
  settings: ResolvedSettings;
  /** A calendar date (YYYY-MM-DD). */
  today: string;
}

export interface TrendPoint {
  date: string;
  /** Null when the dog was not weighed at the visit. */
  weightKg: number | null;
  grade: number | null;
  isGradeAdjusted: boolean;
  isIncomplete: boolean;
  isClear: boolean;
}

/**
 * Everything that a report states. A field that assessment also has follows the cardiac record on
 * recordDate; templates read those here, and only the examination from assessment.
 */
export interface ReportContent extends ExplainedCauseAndStage {
  patient: Patient;
  visit: Visit;
  clinicName: string;
  settings: ResolvedSettings;
  assessment: VisitAssessment;
  isLatestVisit: boolean;
  /** Today for the dog's latest visit, and otherwise the visit's calendar date. */
  recordDate: string;
  /** The diagnosis that etiology and stage follow from, if any does. */
  diagnosis: DiagnosisEntry | null;
  history: CardiacHistory;
  flags: Flag[];
  notes: ClinicalNote[];
  isClear: boolean;
  /** True when a newer entry makes etiology or stage differ from those of assessment. */
  isUpdatedByRecord: boolean;
  /** The grade of the last visit up to each test result, keyed by the entry's id. */
  testGrades: Record<string, number | null>;
  /** Oldest first; the last point is this visit. */
  trend: TrendPoint[];
  review: { signerName: string; signedAt: string } | null;
}

function getTrendPoint({ visit, assessment }: AssessedVisit): TrendPoint {
  return {
    date: getVisitDate(visit),
    weightKg: assessment.measuredWeightKg,
    grade: assessment.grade,
    isGradeAdjusted: assessment.loudestTake?.gradeSource === 'adjusted',
    isIncomplete: assessment.isIncomplete,
    isClear: assessment.isClear,
  };
}

function getGradeOn(visits: Visit[], calendarDate: string): number | null {
  const earlierVisits = visits.filter((visit) => getVisitDate(visit) <= calendarDate);
  return findLastGrade(earlierVisits)?.grade ?? null;
}

/** For a visit with no grade, record holds an earlier visit's estimates, which must not be printed. */
function selectCauseAndStage(
  record: PatientAssessment,
  assessment: VisitAssessment,
): Pick<ReportContent, 'etiology' | 'stage' | 'diagnosis'> {
  if (assessment.grade !== null) return record;
  const hasNewEntry =
    record.history.diagnosis?.id !== assessment.history.diagnosis?.id ||
    record.history.heartFailure?.id !== assessment.history.heartFailure?.id;
  return hasNewEntry && record.diagnosis !== null ? record : assessment;
}

export function getReportContent(source: ReportSource): ReportContent {
  const { patient, visit, members, clinicName, settings, today } = source;
  const otherVisits = source.visits.filter(({ id }) => id !== visit.id);
  const earlierVisits = otherVisits.filter(({ date }) => Date.parse(date) < Date.parse(visit.date));
  const isLatestVisit = earlierVisits.length === otherVisits.length;
  const visitDate = getVisitDate(visit);
  const recordDate = isLatestVisit && today > visitDate ? today : visitDate;
  const visits = [...earlierVisits, visit];

  const record = getPatientAssessment(patient, visits, recordDate);
  const [{ assessment }] = record.visits;
  const { review } = assessment;
  const { etiology, stage, diagnosis } = selectCauseAndStage(record, assessment);
  const flags = sortFlags([
    ...assessment.flags.filter(({ kind }) => kind !== 'history'),
    ...listHistoryFlags(record.history, { etiology, stage }, assessment.grade),
  ]);

  return {
    patient,
    visit,
    clinicName,
    settings,
    assessment,
    isLatestVisit,
    recordDate,
    etiology,
    stage,
    diagnosis,
    history: record.history,
    flags,
    notes: assessment.notes.filter(
      ({ code }) => code !== 'repeat_imaging' || diagnosis?.id === assessment.diagnosis?.id,
    ),
    isClear: assessment.isClear && record.isClear,
    isUpdatedByRecord:
      etiology.label !== assessment.etiology.label || stage.label !== assessment.stage.label,
    testGrades: Object.fromEntries(
      record.history.tests.map(({ id, date }) => [id, getGradeOn(visits, date)]),
    ),
    trend: record.visits.slice(0, MAX_TREND_POINT_COUNT).map(getTrendPoint).reverse(),
    review: review && {
      signerName: review.signerName || getMemberName(members, review.signerId),
      signedAt: review.signedAt,
    },
  };
}

export function findFlag({ flags }: ReportContent, code: FlagCode): Flag | undefined {
  return flags.find((flag) => flag.code === code);
}
