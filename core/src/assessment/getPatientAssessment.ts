import {
  isLessSevere,
  type CardiacEntry,
  type DiagnosisEntry,
  type Patient,
  type Visit,
} from '../records';
import { getStageHeartFailure, listCardiacEntries } from './cardiacEntries';
import { getCardiacHistory, type CardiacHistory } from './cardiacHistory';
import { getCauseAndStage } from './causeAndStage';
import { explainCauseAndStage, type ExplainedCauseAndStage } from './explanations';
import { listDateFlags, listHistoryFlags, sortFlags, type Flag } from './flags';
import { findDecidingEntry, getVisitAssessment, type VisitAssessment } from './getVisitAssessment';
import { listSiteResults } from './sites';
import { getVisitDecisions, type Decision, type VisitDecisions } from './visitDecisions';
import {
  addToDate,
  getLastWeighing,
  getVisitDate,
  sortVisits,
  type Weighing,
} from './visitHistory';

/** Increase it with any change to the rules or their labels, so that stored summaries are rebuilt. */
export const ASSESSMENT_RULES_VERSION = 5;

/** The dates of two time zones differ by at most two days. */
const VISIT_DATE_TOLERANCE_DAYS = 2;

const NO_DECISIONS: VisitDecisions = { etiology: null, stage: null };

export interface AssessedVisit {
  visit: Visit;
  assessment: VisitAssessment;
}

/** A dog today: its last graded visit, brought up to date by the entries made since. */
export interface PatientAssessment extends ExplainedCauseAndStage {
  /** Newest first. */
  visits: AssessedVisit[];
  /** A visit that is dated in the future counts only if it is louder than the last one before it. */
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

function isEnteredAfter(entry: CardiacEntry | null, decision: Decision<unknown> | null): boolean {
  const decidedAt = decision?.record.overriddenAt ?? null;
  return (
    entry !== null && decidedAt !== null && Date.parse(entry.createdAt) > Date.parse(decidedAt)
  );
}

/** Returns which entries of history the visit's cause and stage do not take into account. */
function findNewEntries(
  { recordFacts, diagnosis, heartFailure }: CardiacHistory,
  { dogFacts, stage }: VisitAssessment,
  decisions: VisitDecisions,
): { hasNewDiagnosis: boolean; hasNewHeartFailure: boolean } {
  const isStageBelowRecord = isLessSevere(
    getStageHeartFailure(stage.value),
    recordFacts.heartFailure,
  );
  return {
    hasNewDiagnosis:
      diagnosis?.id !== dogFacts.diagnosis?.entryId ||
      isEnteredAfter(diagnosis, decisions.etiology) ||
      isEnteredAfter(diagnosis, decisions.stage),
    hasNewHeartFailure:
      recordFacts.heartFailure !== dogFacts.heartFailure ||
      recordFacts.diagnosis?.heartFailureSince !== dogFacts.diagnosis?.heartFailureSince ||
      (isStageBelowRecord &&
        (stage.reason === 'signed' || isEnteredAfter(heartFailure, decisions.stage))),
  };
}

/** A newer diagnosis replaces a visit's decisions, and newer heart failure replaces a lower stage. */
function getCurrentCauseAndStage(
  patient: Patient,
  history: CardiacHistory,
  gradedVisit: AssessedVisit | null,
): ExplainedCauseAndStage & Pick<PatientAssessment, 'diagnosis'> {
  let decisions = NO_DECISIONS;
  if (gradedVisit !== null) {
    const { visit, assessment } = gradedVisit;
    const visitDecisions = getVisitDecisions(visit, assessment.sites);
    const { hasNewDiagnosis, hasNewHeartFailure } = findNewEntries(
      history,
      assessment,
      visitDecisions,
    );
    if (!hasNewDiagnosis && !hasNewHeartFailure) {
      const { etiology, stage, diagnosis } = assessment;
      return { etiology, stage, diagnosis };
    }
    if (!hasNewDiagnosis) decisions = visitDecisions;
  }

  const { recordFacts } = history;
  const isStageReplaced = isLessSevere(
    getStageHeartFailure(decisions.stage?.value),
    recordFacts.heartFailure,
  );
  const dogFacts = {
    ageYears: null,
    weightKg: null,
    ...gradedVisit?.assessment.dogFacts,
    ...recordFacts,
  };
  const results = listSiteResults(gradedVisit?.assessment.sites ?? []);
  const result = getCauseAndStage(results, dogFacts, {
    etiology: decisions.etiology,
    stage: isStageReplaced ? null : decisions.stage,
  });
  const diagnosis = findDecidingEntry(patient, dogFacts, result);
  return { ...explainCauseAndStage(result, results, dogFacts.ageYears, diagnosis), diagnosis };
}

/** Returns the first calendar date on which the date of visit is not in the future. */
function getFirstPlausibleDate(visit: Visit): string {
  return addToDate(getVisitDate(visit), { days: -VISIT_DATE_TOLERANCE_DAYS });
}

function isFutureVisit({ visit }: AssessedVisit, today: string): boolean {
  return getVisitDate(visit) > today && getFirstPlausibleDate(visit) > today;
}

/** Returns the visits that may describe the dog today: the last graded one and those after it. */
function listCurrentVisits(visits: AssessedVisit[], today: string): AssessedVisit[] {
  const isGraded = ({ assessment }: AssessedVisit): boolean => assessment.grade !== null;
  if (!visits.some(isGraded)) return visits.slice(0, 1);
  const lastIndex = visits.findIndex((entry) => isGraded(entry) && !isFutureVisit(entry, today));
  return lastIndex === -1 ? visits : visits.slice(0, lastIndex + 1);
}

/** visits is ordered newest first, and a tie goes to the oldest. */
function findLoudestVisit(visits: AssessedVisit[]): AssessedVisit | null {
  const maxGrade = Math.max(...visits.flatMap(({ assessment }) => assessment.grade ?? []));
  return visits.filter(({ assessment }) => assessment.grade === maxGrade).at(-1) ?? null;
}

function findExpiryDate(
  entries: CardiacEntry[],
  futureVisits: AssessedVisit[],
  today: string,
): string | null {
  const entryDates = entries.flatMap((entry) => [
    entry.date,
    (entry.kind === 'medication' && entry.stopDate) || entry.date,
  ]);
  return (
    [...entryDates, ...futureVisits.map(({ visit }) => getFirstPlausibleDate(visit))]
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
  const currentVisits = listCurrentVisits(visits, today);
  const futureVisits = currentVisits.filter((entry) => isFutureVisit(entry, today));
  const lastGradedVisit = findLoudestVisit(currentVisits);
  const grade = lastGradedVisit?.assessment.grade ?? null;
  const history = getCardiacHistory(patient, patientVisits, today);
  const causeAndStage = getCurrentCauseAndStage(patient, history, lastGradedVisit);

  const visitFlags = currentVisits
    .flatMap(({ assessment }) => assessment.flags)
    .filter((flag, index, flags) => flags.findIndex(({ label }) => label === flag.label) === index);
  const flags = sortFlags([
    ...visitFlags.filter(({ kind }) => kind !== 'history'),
    ...listHistoryFlags(history, causeAndStage, grade),
    ...listDateFlags(futureVisits.length),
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
    expiryDate: findExpiryDate(listCardiacEntries(patient, patientVisits), futureVisits, today),
  };
}
