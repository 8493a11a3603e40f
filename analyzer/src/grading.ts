import type { MurmurTiming, PrecordialThrill } from '@thrum/core/records';
import { predictProbability, type Calibration } from './calibration';
import type { HeartMeasurement } from './measurement';
import { CERTAIN_HEARTBEAT_LOGIT } from './verification';

/** From this level S1 and S2 no longer stand out; a murmur that buries them measures near 0 dB. */
const GRADE_4_LEVEL_DB = -1;
/** Noise at these systolicFloorDb values can mask a soft murmur and a grade 3 one. */
const SOFT_MASKING_LEVEL_DB = -12;
const LOUD_MASKING_LEVEL_DB = -7;
/** Under this systolicFloorDb, a noise gate has silenced systole and any soft murmur in it. */
const GATED_LEVEL_DB = -40;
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

function getAudibleGrade({ logits, murmurLevelDb }: HeartMeasurement, isLoud: boolean): number {
  if (isLoud) {
    return murmurLevelDb >= GRADE_4_LEVEL_DB ? 4 : 3;
  }
  return logits.atLeastGrade2 >= 0 ? 2 : 1;
}

/** Calibration covers only unprocessed audio that clearly holds a heartbeat. */
function getConfidenceFactor({ isDenoised, heartbeatLogit }: HeartMeasurement): number {
  return isDenoised || heartbeatLogit < CERTAIN_HEARTBEAT_LOGIT ? MAX_LOW_CONFIDENCE : 1;
}

/** Returns null when no murmur is found but the noise is too loud to rule one out. */
export function gradeMurmur(
  measurement: HeartMeasurement,
  calibration: Calibration,
  precordialThrill: PrecordialThrill,
): Grading | null {
  const { logits, loudnessDb, systolicFloorDb } = measurement;
  const murmurProbability = predictProbability(calibration.murmurModel, logits.atLeastGrade1);
  const confidenceFactor = getConfidenceFactor(measurement);
  if (logits.atLeastGrade1 < calibration.murmurThreshold) {
    if (systolicFloorDb > LOUD_MASKING_LEVEL_DB) {
      return null;
    }
    const mayHideMurmur =
      systolicFloorDb > SOFT_MASKING_LEVEL_DB || systolicFloorDb < GATED_LEVEL_DB;
    const maxConfidence = mayHideMurmur ? MAX_LOW_CONFIDENCE : 1;
    const confidence = Math.min(confidenceFactor * (1 - murmurProbability), maxConfidence);
    return { grade: 0, timing: null, murmurProbability, confidence };
  }

  const timing = logits.continuous > 0 ? 'continuous' : 'systolic';
  const murmurConfidence = confidenceFactor * murmurProbability;
  if (precordialThrill !== 'none') {
    const thrillGrade = THRILL_GRADES[precordialThrill];
    return { grade: thrillGrade, timing, murmurProbability, confidence: murmurConfidence };
  }
  const isLoud = loudnessDb >= calibration.loudThresholdDb;
  const loudProbability = predictProbability(calibration.loudnessModel, loudnessDb);
  const grade = getAudibleGrade(measurement, isLoud);
  const confidence = murmurConfidence * (isLoud ? loudProbability : 1 - loudProbability);
  return { grade, timing, murmurProbability, confidence };
}
