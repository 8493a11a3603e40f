import { NO_EXAM_FINDINGS, type Analysis, type Recording } from '../records';
import { listRateAndRhythmFlags, listSiteFlags, sortFlags, type Flag } from './flags';
import { assessSites } from './sites';
import type { Take } from './takes';

const UNKNOWN_DOG = { ageYears: null, weightKg: null };

export interface RecordingAssessment {
  take: Take;
  flags: Flag[];
}

/** Assesses a recording that belongs to no dog. It has no cause or stage, and is never clear. */
export function getRecordingAssessment(
  recording: Recording,
  analyses: Analysis[],
): RecordingAssessment {
  const exam = { recordings: [recording], analyses, gradesByEar: [], findings: NO_EXAM_FINDINGS };
  const sites = assessSites(exam);
  const [take] = sites.flatMap(({ takes }) => takes);
  const flags = [
    ...listRateAndRhythmFlags(take.heartRateBpm, take.rhythm, UNKNOWN_DOG),
    ...sites.flatMap(listSiteFlags),
  ];
  return { take, flags: sortFlags(flags) };
}
