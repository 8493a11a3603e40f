import { isPuppy } from '../clinical/age';
import type { ConfirmedStage } from '../records';
import { MAX_SOFT_GRADE } from './etiologyTable';
import type { VisitAssessment } from './getVisitAssessment';
import { listSiteResults } from './sites';
import { isLargeDog } from './stageTable';

const STAGE_INTERVAL_MONTHS: Record<ConfirmedStage, number> = {
  B1: 12,
  B2: 6,
  C: 3,
  D: 1,
};
const PUPPY_INTERVAL_WEEKS = 4;

export interface RecheckOffer {
  /** A date-fns duration from the visit's date; null when the rules offer no date. */
  interval: { months: number } | { weeks: number } | null;
  /** What interval follows from, in users' words; null when interval is. */
  reason: string | null;
  isAwaitingImaging: boolean;
}

/** Heart failure that has no stage, as in a large dog, is rechecked as often as stage C or D. */
function getIntervalOffer({
  grade,
  stage,
  dogFacts,
}: VisitAssessment): Omit<RecheckOffer, 'isAwaitingImaging'> {
  if (stage.value !== 'indeterminate') {
    return { interval: { months: STAGE_INTERVAL_MONTHS[stage.value] }, reason: stage.label };
  }
  if (dogFacts.heartFailure !== 'none') {
    const months = STAGE_INTERVAL_MONTHS[dogFacts.heartFailure === 'refractory' ? 'D' : 'C'];
    return { interval: { months }, reason: 'heart failure' };
  }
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
      isUnconfirmedMurmur &&
      (grade > MAX_SOFT_GRADE || !isSystolic || isLargeDog(dogFacts.weightKg)),
  };
}
