import { NO_EXAM_FINDINGS, type Analysis, type DogFacts, type Recording } from '../records';
import { listRateAndRhythmFlags, listSiteFlags, sortFlags, type Flag } from './flags';
import { assessSites } from './sites';
import type { Take } from './takes';

const UNKNOWN_DOG = { ageYears: null, weightKg: null };

export interface RecordingAssessment {
  take: Take;
  flags: Flag[];
}

/** Returns the flags that a take's own rate and rhythm raise. */
export function listTakeFlags(
  { heartRateBpm, rhythm }: Take,
  dog: Pick<DogFacts, 'ageYears' | 'weightKg'> = UNKNOWN_DOG,
): Flag[] {
  return listRateAndRhythmFlags(heartRateBpm, rhythm, dog);
}

/** Assesses a recording that belongs to no dog. It has no cause or stage, and is never clear. */
export function getRecordingAssessment(
  recording: Recording,
  analyses: Analysis[],
): RecordingAssessment {
  const exam = { recordings: [recording], analyses, gradesByEar: [], findings: NO_EXAM_FINDINGS };
  const sites = assessSites(exam);
  const [take] = sites.flatMap(({ takes }) => takes);
  const flags = [...listTakeFlags(take), ...sites.flatMap(listSiteFlags)];
  return { take, flags: sortFlags(flags) };
}
