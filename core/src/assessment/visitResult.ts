import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getAgeYears } from '../clinical/age';
import { isLessSevere, type DogFacts, type Patient, type Visit } from '../records';
import { getCardiacHistory, type CardiacHistory } from './cardiacHistory';
import { getCauseAndStage, type CauseAndStage, type Finding } from './causeAndStage';
import { assessSitesAsSigned, getSignedResult, type SignedResult } from './review';
import { assessSites, findLoudestTake, listSiteResults, type SiteAssessment } from './sites';
import { getVisitDecisions } from './visitDecisions';
import { getLastWeighing, getVisitDate } from './visitHistory';

/** A profile weight typed this soon after a visit corrects the one that the visit carried over. */
const WEIGHT_CORRECTION_DAYS = 30;

export interface VisitResult extends CauseAndStage {
  sites: SiteAssessment[];
  grade: number | null;
  /** The facts from which etiology and stage follow. */
  dogFacts: DogFacts;
  /** Null unless the review is in force. */
  signedResult: SignedResult | null;
}

/** The profile keeps only its newest weight, so an overwritten one remains only in visit.weightKg. */
function getCarriedWeightKg(patient: Patient, visit: Visit, visits: Visit[]): number {
  const { weightKg, weighedAt } = getLastWeighing(patient, visits, getVisitDate(visit));
  const countDaysAfterVisit = (instant: string | null): number =>
    instant === null ? 0 : differenceInCalendarDays(instant, visit.date);
  const profileDayCount = countDaysAfterVisit(patient.weighedAt);
  const isWeighingCurrent = weightKg === visit.weightKg || countDaysAfterVisit(weighedAt) === 0;
  if (profileDayCount <= 0 || isWeighingCurrent) return weightKg;
  return profileDayCount <= WEIGHT_CORRECTION_DAYS ? patient.weightKg : visit.weightKg;
}

export function getDogFacts(
  patient: Patient,
  visit: Visit,
  visits: Visit[],
  history: CardiacHistory,
): DogFacts {
  const isCarriedOver = visit.isWeightMeasured === false;
  return {
    ageYears: getAgeYears(patient, parseISO(getVisitDate(visit))),
    weightKg: isCarriedOver ? getCarriedWeightKg(patient, visit, visits) : visit.weightKg,
    ...history.recordFacts,
  };
}

function deriveResult(visit: Visit, sites: SiteAssessment[], dogFacts: DogFacts): VisitResult {
  return {
    sites,
    grade: findLoudestTake(sites)?.grade ?? null,
    ...getCauseAndStage(listSiteResults(sites), dogFacts, getVisitDecisions(visit, sites)),
    dogFacts,
    signedResult: null,
  };
}

/** Returns the facts at signing. A review that stored none knew those in its analysis request. */
function getSignedFacts(visit: Visit, sites: SiteAssessment[], currentFacts: DogFacts): DogFacts {
  const inputs = findLoudestTake(sites)?.analysis?.inputs;
  return {
    ageYears: inputs ? inputs.ageYears : currentFacts.ageYears,
    weightKg: currentFacts.weightKg,
    heartFailure: isLessSevere(visit.heartFailure, currentFacts.heartFailure)
      ? currentFacts.heartFailure
      : visit.heartFailure,
    diagnosis: null,
  };
}

/** Returns the current facts without any diagnosis that was added after signing. */
function getCorrectedFacts(
  patient: Patient,
  visit: Visit,
  visits: Visit[],
  signedFacts: DogFacts,
): DogFacts {
  const cardiacRecord = patient.cardiacRecord.filter(
    ({ kind, id }) => kind !== 'diagnosis' || id === signedFacts.diagnosis?.entryId,
  );
  const history = getCardiacHistory({ ...patient, cardiacRecord }, visits, getVisitDate(visit));
  return getDogFacts(patient, visit, visits, history);
}

function keepSignedValue<TValue, TReason>(
  finding: Finding<TValue, TReason>,
  value: TValue,
): Finding<TValue, TReason | 'signed'> {
  return finding.value === value
    ? finding
    : { ...finding, value, source: 'estimate', reason: 'signed' };
}

/**
 * Returns the signed result, or null when a correction to the dog changes its cause or stage. Both
 * sets of facts go through today's rules, so that a change of the rules is not a correction.
 */
function getResultAsSigned(
  patient: Patient,
  visit: Visit,
  visits: Visit[],
  currentFacts: DogFacts,
): VisitResult | null {
  const signedResult = getSignedResult(visit);
  if (signedResult === null) return null;

  const sites = assessSitesAsSigned(visit);
  const signedFacts = signedResult.dogFacts ?? getSignedFacts(visit, sites, currentFacts);
  const previousResult = deriveResult(visit, sites, signedFacts);
  const correctedResult = deriveResult(
    visit,
    sites,
    getCorrectedFacts(patient, visit, visits, signedFacts),
  );
  const isChanged = (field: keyof CauseAndStage): boolean =>
    correctedResult[field].value !== signedResult[field] &&
    (correctedResult[field].value !== previousResult[field].value ||
      correctedResult[field].reason !== previousResult[field].reason);
  const hasLostDiagnosis =
    previousResult.etiology.source === 'diagnosis' &&
    correctedResult.dogFacts.diagnosis?.diagnosis !== signedFacts.diagnosis?.diagnosis;
  if (isChanged('etiology') || isChanged('stage') || hasLostDiagnosis) return null;

  return {
    ...correctedResult,
    grade: signedResult.grade,
    etiology: keepSignedValue(correctedResult.etiology, signedResult.etiology),
    stage: keepSignedValue(correctedResult.stage, signedResult.stage),
    signedResult,
  };
}

/** Returns what a vet signed while that review is in force, and otherwise what the rules give. */
export function getVisitResult(
  patient: Patient,
  visit: Visit,
  visits: Visit[],
  currentFacts: DogFacts,
): VisitResult {
  return (
    getResultAsSigned(patient, visit, visits, currentFacts) ??
    deriveResult(visit, assessSites(visit), currentFacts)
  );
}
