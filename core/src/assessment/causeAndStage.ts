import type { AcvimStage, DogFacts, Etiology, EtiologyReason, StageReason } from '../records';
import {
  DIAGNOSIS_ETIOLOGIES,
  estimateEtiology,
  getDecidingDiagnosis,
  getMaxGrade,
} from './etiologyTable';
import { estimateStage } from './stageTable';
import type { GradedTake } from './takes';
import type { VisitDecisions } from './visitDecisions';

/** agreed and adjusted mean that a vet set a value equal to, or different from, the estimate. */
export type FindingSource = 'estimate' | 'diagnosis' | 'agreed' | 'adjusted';

/** returned: the analysis gave no reason code. signed: today's rules give another value. */
type CommonReason = 'diagnosis' | 'adjusted' | 'returned' | 'signed';
export type CauseReason = EtiologyReason | CommonReason;
export type VisitStageReason =
  StageReason | CommonReason | 'other_diagnosis' | 'heart_failure_since_diagnosis';

export interface Finding<TValue, TReason> {
  value: TValue;
  /** What value would be without a vet's decision on it. */
  estimatedValue: TValue;
  source: FindingSource;
  reason: TReason;
  estimatedReason: TReason;
}

export interface CauseAndStage {
  etiology: Finding<Etiology, CauseReason>;
  stage: Finding<AcvimStage, VisitStageReason>;
}

type Estimate<TValue, TReason> = [value: TValue, reason: TReason];

/** Returns the loudest take's own cause and stage when its analysis has no reason codes. */
function findReturnedValues(
  results: GradedTake[],
): { etiology: Etiology; stage: AcvimStage } | null {
  const take = results.find(({ grade }) => grade > 0 && grade === getMaxGrade(results));
  const analysis = take?.analysis;
  if (!analysis?.etiology || !analysis.acvimStage || analysis.etiologyReason !== null) return null;
  return analysis.levineGrade === take?.grade
    ? { etiology: analysis.etiology, stage: analysis.acvimStage }
    : null;
}

function getEtiologyEstimate(
  results: GradedTake[],
  dog: DogFacts,
): Estimate<Etiology, CauseReason> {
  const diagnosis = getDecidingDiagnosis(results, dog);
  if (diagnosis !== null) return [DIAGNOSIS_ETIOLOGIES[diagnosis.diagnosis], 'diagnosis'];
  const returnedValues = findReturnedValues(results);
  if (returnedValues !== null) return [returnedValues.etiology, 'returned'];
  const { etiology, etiologyReason } = estimateEtiology(results, dog.ageYears);
  return [etiology, etiologyReason];
}

function getStageEstimate(
  results: GradedTake[],
  dog: DogFacts,
  etiology: Etiology,
): Estimate<AcvimStage, VisitStageReason> {
  const diagnosis = getDecidingDiagnosis(results, dog);
  if (diagnosis !== null) {
    const { stage, heartFailureSince } = diagnosis;
    if (stage === null) return ['indeterminate', 'other_diagnosis'];
    if (heartFailureSince === 'none' || stage === 'C' || stage === 'D') return [stage, 'diagnosis'];
    return [heartFailureSince === 'refractory' ? 'D' : 'C', 'heart_failure_since_diagnosis'];
  }
  const returnedValues = findReturnedValues(results);
  if (returnedValues?.etiology === etiology) return [returnedValues.stage, 'returned'];
  const { acvimStage, stageReason } = estimateStage(getMaxGrade(results), etiology, dog);
  return [acvimStage, stageReason];
}

function applyDecision<TValue, TReason>(
  [estimatedValue, reason]: Estimate<TValue, TReason>,
  decidedValue: TValue | undefined,
): Finding<TValue, TReason | 'adjusted'> {
  if (decidedValue !== undefined && decidedValue !== estimatedValue) {
    return {
      value: decidedValue,
      estimatedValue,
      source: 'adjusted',
      reason: 'adjusted',
      estimatedReason: reason,
    };
  }
  const estimateSource = decidedValue === undefined ? 'estimate' : 'agreed';
  const source = reason === 'diagnosis' ? 'diagnosis' : estimateSource;
  return { value: estimatedValue, estimatedValue, source, reason, estimatedReason: reason };
}

/** results holds the take that counts at each graded site. */
export function getCauseAndStage(
  results: GradedTake[],
  dog: DogFacts,
  decisions: VisitDecisions,
): CauseAndStage {
  const etiology = applyDecision(getEtiologyEstimate(results, dog), decisions.etiology?.value);
  const stage = applyDecision(
    getStageEstimate(results, dog, etiology.value),
    decisions.stage?.value,
  );
  return { etiology, stage };
}
