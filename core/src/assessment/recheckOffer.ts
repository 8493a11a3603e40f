import { isPuppy } from '../clinical/age';
import type { AcvimStage } from '../records';
import { MAX_SOFT_GRADE } from './etiologyTable';
import type { VisitAssessment } from './getVisitAssessment';
import { listSiteResults } from './sites';
import { isLargeDog } from './stageTable';

const STAGE_INTERVAL_MONTHS: Record<AcvimStage, number | null> = {
  B1: 12,
  B2: 6,
  C: 3,
  D: 1,
  indeterminate: null,
};
const PUPPY_INTERVAL_WEEKS = 4;

export interface RecheckOffer {
  /** A date-fns duration from the visit's date; null when the rules offer no date. */
  interval: { months: number } | { weeks: number } | null;
  isAwaitingImaging: boolean;
}

/** Returns the recheck to offer when a visit is signed. */
export function getRecheckOffer({
  grade,
  stage,
  sites,
  dogFacts,
  diagnosis,
}: VisitAssessment): RecheckOffer {
  const hasMurmur = grade !== null && grade > 0;
  const isSoft = hasMurmur && grade <= MAX_SOFT_GRADE;
  const isSystolic = listSiteResults(sites).every(
    ({ timing }) => timing === null || timing === 'systolic',
  );
  const months = STAGE_INTERVAL_MONTHS[stage.value];
  const puppyInterval =
    isSoft && isPuppy(dogFacts.ageYears) ? { weeks: PUPPY_INTERVAL_WEEKS } : null;

  return {
    interval: months === null ? puppyInterval : { months },
    isAwaitingImaging:
      hasMurmur && diagnosis === null && (!isSoft || !isSystolic || isLargeDog(dogFacts.weightKg)),
  };
}
