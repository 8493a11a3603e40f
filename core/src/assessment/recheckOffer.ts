import { add } from 'date-fns/add';
import { isPuppy } from '../clinical/age';
import type { ConfirmedStage } from '../records';
import type { CardiacHistory } from './cardiacHistory';
import { isHeartDisease, MAX_SOFT_GRADE } from './etiologyTable';
import type { PatientAssessment } from './getPatientAssessment';
import type { VisitAssessment } from './getVisitAssessment';
import { listSiteResults } from './sites';
import { isLargeDog } from './stageTable';
import { compareByCreation } from './takes';
import { toCalendarDate } from './visitHistory';

const STAGE_INTERVAL_MONTHS: Record<ConfirmedStage, number> = {
  B1: 12,
  B2: 6,
  C: 3,
  D: 1,
};
const HEART_DISEASE_INTERVAL_MONTHS = 6;
const PUPPY_INTERVAL_WEEKS = 4;

export interface RecheckOffer {
  /** A date-fns duration from the visit's date; null when the rules offer no date. */
  interval: { months: number } | { weeks: number } | null;
  /** What interval follows from, in users' words; null when interval is. */
  reason: string | null;
  isAwaitingImaging: boolean;
}

/** Returns true when a murmur confirmed at stage B1 has since become as loud as stage B2 needs. */
function isPossibleProgression({ grade, stage, notes }: VisitAssessment): boolean {
  return (
    stage.value === 'B1' &&
    (grade ?? 0) > MAX_SOFT_GRADE &&
    notes.some(({ code }) => code === 'repeat_imaging')
  );
}

/** Returns the shortest interval that the stage, heart failure or another heart disease calls for. */
function getConditionOffer(
  stage: VisitAssessment['stage'],
  { recordFacts: { heartFailure }, diagnoses }: CardiacHistory,
): { interval: { months: number }; reason: string } | null {
  const hasUnstagedDisease = diagnoses.some(
    ({ diagnosis }) =>
      isHeartDisease(diagnosis) && (diagnosis !== 'mmvd' || stage.value === 'indeterminate'),
  );
  const offers = [
    stage.value !== 'indeterminate' && {
      months: STAGE_INTERVAL_MONTHS[stage.value],
      reason: stage.label,
    },
    heartFailure !== 'none' && {
      months: STAGE_INTERVAL_MONTHS[heartFailure === 'refractory' ? 'D' : 'C'],
      reason: 'heart failure',
    },
    hasUnstagedDisease && { months: HEART_DISEASE_INTERVAL_MONTHS, reason: 'heart disease' },
  ].filter((offer) => offer !== false);
  const offer = offers.sort((a, b) => a.months - b.months).at(0);
  return offer ? { interval: { months: offer.months }, reason: offer.reason } : null;
}

function getIntervalOffer(assessment: VisitAssessment): Omit<RecheckOffer, 'isAwaitingImaging'> {
  const { grade, stage, dogFacts, history } = assessment;
  const conditionOffer = getConditionOffer(stage, history);
  if (isPossibleProgression(assessment) && dogFacts.heartFailure === 'none') {
    return { interval: { months: STAGE_INTERVAL_MONTHS.B2 }, reason: 'a louder murmur' };
  }
  if (conditionOffer !== null) return conditionOffer;
  const isSoft = grade !== null && grade > 0 && grade <= MAX_SOFT_GRADE;
  return isSoft && isPuppy(dogFacts.ageYears)
    ? { interval: { weeks: PUPPY_INTERVAL_WEEKS }, reason: 'a puppy’s murmur' }
    : { interval: null, reason: null };
}

/** Returns the recheck to offer when a visit is signed. */
export function getRecheckOffer(assessment: VisitAssessment): RecheckOffer {
  const { grade, sites, dogFacts, diagnosis } = assessment;
  const isSystolic = listSiteResults(sites).every(
    ({ timing }) => timing === null || timing === 'systolic',
  );
  const isUnconfirmedMurmur = grade !== null && grade > 0 && diagnosis === null;
  return {
    ...getIntervalOffer(assessment),
    isAwaitingImaging:
      isPossibleProgression(assessment) ||
      (isUnconfirmedMurmur &&
        (grade > MAX_SOFT_GRADE || !isSystolic || isLargeDog(dogFacts.weightKg))),
  };
}

/**
 * Returns the due date that the rules offer for a diagnosis or heart failure entered after the open
 * recheck, or null unless that date is earlier than the recheck's.
 */
export function findEarlierDueDate({ stage, history }: PatientAssessment): string | null {
  const { recheck, recheckDueDate, diagnoses, heartFailure } = history;
  const offer = getConditionOffer(stage, history);
  const newestEntry = [...diagnoses, heartFailure]
    .filter((entry) => entry !== null)
    .sort(compareByCreation)
    .at(-1);
  if (!offer || !newestEntry || !recheck || recheckDueDate === null) return null;

  const dueDate = toCalendarDate(add(newestEntry.createdAt, offer.interval));
  return compareByCreation(newestEntry, recheck) > 0 && dueDate < recheckDueDate ? dueDate : null;
}
