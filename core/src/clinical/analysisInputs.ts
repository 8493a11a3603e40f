import type { Analysis, AnalysisInputs, Recording, Visit } from '../records';
import { getAgeYears, type PatientAge } from './age';

/** Returns the inputs that do not depend on the patient record. */
export function getExamInputs(
  { weightKg, heartFailure }: Pick<Visit, 'weightKg' | 'heartFailure'>,
  { site, noiseCancel, precordialThrill }: Recording,
): Omit<AnalysisInputs, 'ageYears'> {
  return { site, noiseCancel, weightKg, precordialThrill, heartFailure };
}

/** Returns the inputs with which a recording would be analyzed now. */
export function getAnalysisInputs(
  patient: PatientAge,
  visit: Pick<Visit, 'date' | 'weightKg' | 'heartFailure'>,
  recording: Recording,
): AnalysisInputs {
  const ageYears = getAgeYears(patient, new Date(visit.date));
  return { ...getExamInputs(visit, recording), ageYears };
}

/** Phones in different time zones compute ages up to two calendar days apart. */
const AGE_TOLERANCE_YEARS = 2.5 / 365;

export function isSameAge(first: number | null, second: number | null): boolean {
  if (first === null || second === null) return first === second;
  return Math.abs(first - second) < AGE_TOLERANCE_YEARS;
}

/** Returns true when an input was corrected after the analyzer answered. */
export function isAnalysisOutOfDate(analysis: Analysis, currentInputs: AnalysisInputs): boolean {
  const { inputs, status } = analysis;
  if (inputs === null || status === 'pending' || status === 'failed') return false;
  return (
    inputs.site !== currentInputs.site ||
    inputs.noiseCancel !== currentInputs.noiseCancel ||
    inputs.weightKg !== currentInputs.weightKg ||
    inputs.precordialThrill !== currentInputs.precordialThrill ||
    inputs.heartFailure !== currentInputs.heartFailure ||
    !isSameAge(inputs.ageYears, currentInputs.ageYears)
  );
}
