import type { MurmurTiming, PrecordialThrill } from '@thrum/core/records';
import { toProbability, type Calibration } from './calibration';
import type { HeartMeasurement } from './measurement';

/** From this level S1 and S2 no longer stand out; a murmur that buries them measures near 0 dB. */
const GRADE_4_LEVEL_DB = -1;
/** Noise at these systolicFloorDb values can mask a soft murmur and a grade 3 one. */
const SOFT_MASKING_LEVEL_DB = -12;
const LOUD_MASKING_LEVEL_DB = -7;
/** The highest confidence that the app labels as low. */
export const MAX_LOW_CONFIDENCE = 0.59;
const THRILL_GRADES = { palpable: 5, audible_off_chest: 6 };

export interface Grading {
  grade: number;
  timing: MurmurTiming | null;
  murmurProbability: number;
  /** Probability that the class of grade is right: absent, grade 1–2, or grade 3 and louder. */
  confidence: number;
}

function getAudibleGrade(
  { logits, murmurLevelDb }: HeartMeasurement,
  { thresholds }: Calibration,
): number {
  if (logits.atLeastGrade1 < thresholds.atLeastGrade1) {
    return 0;
  }
  if (logits.atLeastGrade3 >= thresholds.atLeastGrade3) {
    return murmurLevelDb >= GRADE_4_LEVEL_DB ? 4 : 3;
  }
  return logits.atLeastGrade2 >= 0 ? 2 : 1;
}

/** Returns null when no murmur is found but the noise is too loud to rule one out. */
export function gradeMurmur(
  measurement: HeartMeasurement,
  calibration: Calibration,
  precordialThrill: PrecordialThrill,
): Grading | null {
  const { logits, systolicFloorDb } = measurement;
  const grade = getAudibleGrade(measurement, calibration);
  const murmurProbability = toProbability(logits.atLeastGrade1, calibration.murmurScaling);
  if (grade === 0) {
    if (systolicFloorDb > LOUD_MASKING_LEVEL_DB) {
      return null;
    }
    const maxConfidence = systolicFloorDb > SOFT_MASKING_LEVEL_DB ? MAX_LOW_CONFIDENCE : 1;
    const confidence = Math.min(1 - murmurProbability, maxConfidence);
    return { grade, timing: null, murmurProbability, confidence };
  }

  const timing = logits.continuous > 0 ? 'continuous' : 'systolic';
  if (precordialThrill !== 'none') {
    const thrillGrade = THRILL_GRADES[precordialThrill];
    return { grade: thrillGrade, timing, murmurProbability, confidence: murmurProbability };
  }
  const loudProbability = toProbability(logits.atLeastGrade3, calibration.loudScaling);
  const confidence = murmurProbability * (grade >= 3 ? loudProbability : 1 - loudProbability);
  return { grade, timing, murmurProbability, confidence };
}
