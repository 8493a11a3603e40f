import type { DiagnosisEntry, HeartFailure, Patient, Visit } from '../records';
import { getStageHeartFailure, listCardiacEntries } from './cardiacEntries';
import { getCardiacHistory, type CardiacHistory } from './cardiacHistory';
import { getCauseAndStage } from './causeAndStage';
import { explainCauseAndStage, type ExplainedCauseAndStage } from './explanations';
import { listHistoryFlags, sortFlags, type Flag } from './flags';
import { findDecidingEntry, getVisitAssessment, type VisitAssessment } from './getVisitAssessment';
import { listSiteResults } from './sites';
import { getVisitDecisions, type VisitDecisions } from './visitDecisions';
import { getLastWeighing, sortVisits, type Weighing } from './visitHistory';

/** Increase it with any change to the rules or their labels, so that stored summaries are rebuilt. */
export const ASSESSMENT_RULES_VERSION = 1;

const NO_DECISIONS: VisitDecisions = { etiology: null, stage: null };
const HEART_FAILURE_ORDER: HeartFailure[] = ['none', 'current_or_past', 'refractory'];

export interface AssessedVisit {
  visit: Visit;
  assessment: VisitAssessment;
}

/** A dog today: its last graded visit, brought up to date by the entries made since. */
export interface PatientAssessment extends ExplainedCauseAndStage {
  /** Newest first. */
  visits: AssessedVisit[];
  lastGradedVisit: AssessedVisit | null;
  /** The visits that have a take and no review in force, oldest first. */
  visitIdsToReview: string[];
  /** The diagnosis that etiology and stage follow from, if any does. */
  diagnosis: DiagnosisEntry | null;
  history: CardiacHistory;
  lastWeighing: Weighing;
  /** Today's history flags, and the others of every visit since the last graded one. */
  flags: Flag[];
  /** True when the last grade is 0 and there is no flag. */
  isClear: boolean;
  /** The next date on which this assessment changes with no edit, if there is one. */
  expiryDate: string | null;
}

/** A newer diagnosis replaces a visit's decisions, and newer heart failure replaces a lower stage. */
function getCurrentCauseAndStage(
  patient: Patient,
  { recordFacts }: CardiacHistory,
  gradedVisit: AssessedVisit | null,
): ExplainedCauseAndStage & Pick<PatientAssessment, 'diagnosis'> {
  const visitFacts = gradedVisit?.assessment.dogFacts;
  const hasNewDiagnosis = recordFacts.diagnosis?.entryId !== visitFacts?.diagnosis?.entryId;
  const hasNewHeartFailure =
    recordFacts.heartFailure !== visitFacts?.heartFailure ||
    recordFacts.diagnosis?.heartFailureSince !== visitFacts.diagnosis?.heartFailureSince;
  if (gradedVisit !== null && !hasNewDiagnosis && !hasNewHeartFailure) {
    const { etiology, stage, diagnosis } = gradedVisit.assessment;
    return { etiology, stage, diagnosis };
  }

  const sites = gradedVisit?.assessment.sites ?? [];
  const { etiology, stage } =
    gradedVisit === null || hasNewDiagnosis
      ? NO_DECISIONS
      : getVisitDecisions(gradedVisit.visit, sites);
  const coversHeartFailure =
    HEART_FAILURE_ORDER.indexOf(getStageHeartFailure(stage?.value)) >=
    HEART_FAILURE_ORDER.indexOf(recordFacts.heartFailure);
  const dogFacts = { ageYears: null, weightKg: null, ...visitFacts, ...recordFacts };
  const result = getCauseAndStage(listSiteResults(sites), dogFacts, {
    etiology,
    stage: coversHeartFailure ? stage : null,
  });
  const diagnosis = findDecidingEntry(patient, dogFacts, result);
  return { ...explainCauseAndStage(result, dogFacts.ageYears, diagnosis), diagnosis };
}

function findExpiryDate(patient: Patient, visits: Visit[], today: string): string | null {
  return (
    listCardiacEntries(patient, visits)
      .flatMap((entry) => [
        entry.date,
        (entry.kind === 'medication' && entry.stopDate) || entry.date,
      ])
      .filter((date) => date > today)
      .sort()
      .at(0) ?? null
  );
}

/** today is a calendar date (YYYY-MM-DD). */
export function getPatientAssessment(
  patient: Patient,
  patientVisits: Visit[],
  today: string,
): PatientAssessment {
  const visits = sortVisits(patientVisits)
    .reverse()
    .map((visit) => ({ visit, assessment: getVisitAssessment(patient, visit, patientVisits) }));
  const gradedIndex = visits.findIndex(({ assessment }) => assessment.grade !== null);
  const lastGradedVisit = visits[gradedIndex] ?? null;
  const grade = lastGradedVisit?.assessment.grade ?? null;
  const history = getCardiacHistory(patient, patientVisits, today);
  const causeAndStage = getCurrentCauseAndStage(patient, history, lastGradedVisit);

  const visitFlags = visits
    .slice(0, Math.max(gradedIndex, 0) + 1)
    .flatMap(({ assessment }) => assessment.flags)
    .filter((flag, index, flags) => flags.findIndex(({ label }) => label === flag.label) === index);
  const flags = sortFlags([
    ...visitFlags.filter(({ kind }) => kind !== 'history'),
    ...listHistoryFlags(history, causeAndStage.stage.value, grade),
  ]);

  return {
    visits,
    lastGradedVisit,
    visitIdsToReview: visits
      .filter(
        ({ assessment }) =>
          assessment.review === null && assessment.sites.some(({ isRecorded }) => isRecorded),
      )
      .map(({ visit }) => visit.id)
      .reverse(),
    ...causeAndStage,
    history,
    lastWeighing: getLastWeighing(patient, patientVisits, today),
    flags,
    isClear: lastGradedVisit !== null && lastGradedVisit.assessment.isClear && flags.length === 0,
    expiryDate: findExpiryDate(patient, patientVisits, today),
  };
}
