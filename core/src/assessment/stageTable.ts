import { isYoungDog } from '../clinical/age';
import type {
  AcvimStage,
  AnalysisInputs,
  DogFacts,
  Etiology,
  MurmurTiming,
  StageReason,
} from '../records';
import { estimateEtiology, MAX_SOFT_GRADE, type EtiologyEstimate } from './etiologyTable';

/** Ljungvall et al. (2014) relate murmur intensity to heart size only up to this weight. */
const SMALL_DOG_LIMIT_KG = 20;

export interface StageEstimate {
  acvimStage: AcvimStage;
  stageReason: StageReason;
}

/** An unknown weight counts as small. */
export function isLargeDog(weightKg: number | null): boolean {
  return weightKg !== null && weightKg > SMALL_DOG_LIMIT_KG;
}

/** Applies the rows of the stage table that need no diagnosis; the first matching row wins. */
export function estimateStage(
  grade: number,
  etiology: Etiology,
  { ageYears, weightKg, heartFailure }: Omit<DogFacts, 'diagnosis'>,
): StageEstimate {
  const isSoft = grade <= MAX_SOFT_GRADE;
  const rows: [isMatch: boolean, AcvimStage, StageReason][] = [
    [grade <= 0, 'indeterminate', 'no_murmur'],
    [etiology !== 'mitral_regurgitation', 'indeterminate', 'not_mitral'],
    [isYoungDog(ageYears), 'indeterminate', 'under_two_years'],
    [isLargeDog(weightKg), 'indeterminate', 'large_dog'],
    [heartFailure !== 'none' && isSoft, 'indeterminate', 'heart_failure_with_soft_murmur'],
    [heartFailure === 'refractory', 'D', 'refractory_heart_failure'],
    [heartFailure === 'current_or_past', 'C', 'heart_failure'],
    [isSoft, 'B1', 'soft_murmur'],
    [grade === MAX_SOFT_GRADE + 1, 'B2', 'moderate_murmur'],
  ];
  const [, acvimStage, stageReason] = rows.find(([isMatch]) => isMatch) ?? [
    true,
    'B2',
    'loud_murmur',
  ];
  return { acvimStage, stageReason };
}

/** Applies both tables as to a visit that has one site and no cardiac record. */
export function estimateSingleSite(
  { grade, timing }: { grade: number; timing: MurmurTiming | null },
  inputs: AnalysisInputs,
): EtiologyEstimate & StageEstimate {
  const estimate = estimateEtiology([{ site: inputs.site, grade, timing }], inputs.ageYears);
  return { ...estimate, ...estimateStage(grade, estimate.etiology, inputs) };
}
