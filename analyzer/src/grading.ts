import type { MurmurTiming, PrecordialThrill } from '@thrum/core/records';
import { toProbability, type Calibration } from './calibration';
import type { HeartMeasurement } from './measurement';

/** From this level S1 and S2 no longer stand out; a murmur that buries them measures near 0 dB. */
const GRADE_4_LEVEL_DB = -1;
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
  return logits.atLeastGrade2 >= thresholds.atLeastGrade2 ? 2 : 1;
}

export function gradeMurmur(
  measurement: HeartMeasurement,
  calibration: Calibration,
  precordialThrill: PrecordialThrill,
): Grading {
  const { logits } = measurement;
  const grade = getAudibleGrade(measurement, calibration);
  const murmurProbability = toProbability(logits.atLeastGrade1, calibration.murmurScaling);
  if (grade === 0) {
    return { grade, timing: null, murmurProbability, confidence: 1 - murmurProbability };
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
