import type { AcvimStage, AnalysisInputs, Etiology, StageReason } from '../records';
import { isYoungDog } from './age';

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

/** Applies the ACVIM stage table; the first matching row wins. */
export function estimateStage(
  grade: number,
  etiology: Etiology,
  { ageYears, weightKg, heartFailure }: AnalysisInputs,
): StageEstimate {
  if (grade === 0) {
    return { acvimStage: 'indeterminate', stageReason: 'no_murmur' };
  }
  if (etiology !== 'mitral_regurgitation') {
    return { acvimStage: 'indeterminate', stageReason: 'not_mitral' };
  }
  if (isYoungDog(ageYears)) {
    return { acvimStage: 'indeterminate', stageReason: 'under_two_years' };
  }
  if (heartFailure === 'refractory') {
    return { acvimStage: 'D', stageReason: 'refractory_heart_failure' };
  }
  if (heartFailure === 'current_or_past') {
    return { acvimStage: 'C', stageReason: 'heart_failure' };
  }
  if (grade >= 3) {
    return { acvimStage: 'B2', stageReason: grade === 3 ? 'moderate_murmur' : 'loud_murmur' };
  }
  if (isLargeDog(weightKg)) {
    return { acvimStage: 'indeterminate', stageReason: 'soft_murmur_large_dog' };
  }
  return { acvimStage: 'B1', stageReason: 'soft_murmur' };
}
