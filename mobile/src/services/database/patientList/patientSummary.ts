import {
  ASSESSMENT_RULES_VERSION,
  getPatientAssessment,
  getVisitDate,
  type PatientAssessment,
} from '@thrum/core/assessment';
import type { Patient, Visit } from '@thrum/core/records';

/** Increase it with any change to PatientSummary, so that stored summaries are rebuilt. */
const SUMMARY_FORMAT_VERSION = 2;

export const SUMMARY_VERSION = `${ASSESSMENT_RULES_VERSION}.${SUMMARY_FORMAT_VERSION}`;

/** The part of getPatientAssessment that a list shows. It is stored, so that lists read no visit. */
export interface PatientSummary extends Pick<
  PatientAssessment,
  'etiology' | 'stage' | 'diagnosis' | 'flags' | 'isClear' | 'visitIdsToReview' | 'expiryDate'
> {
  /** An instant, which orders the list. */
  lastVisitedAt: string | null;
  lastVisitDate: string | null;
  /** Of the newest graded visit. */
  grade: number | null;
  gradeDate: string | null;
  lastWeightKg: number;
  recheckDueDate: string | null;
  awaitingImagingSince: string | null;
}

export function summarizePatient(patient: Patient, visits: Visit[], today: string): PatientSummary {
  const assessment = getPatientAssessment(patient, visits, today);
  const { etiology, stage, diagnosis, flags, isClear, visitIdsToReview, expiryDate } = assessment;
  const { lastGradedVisit, history } = assessment;
  const lastVisit = assessment.visits.at(0);
  return {
    etiology,
    stage,
    diagnosis,
    flags,
    isClear,
    visitIdsToReview,
    expiryDate,
    lastVisitedAt: lastVisit?.visit.date ?? null,
    lastVisitDate: lastVisit ? getVisitDate(lastVisit.visit) : null,
    grade: lastGradedVisit?.assessment.grade ?? null,
    gradeDate: lastGradedVisit && getVisitDate(lastGradedVisit.visit),
    lastWeightKg: assessment.lastWeighing.weightKg,
    recheckDueDate: history.recheckDueDate,
    awaitingImagingSince: history.awaitingImagingSince,
  };
}
