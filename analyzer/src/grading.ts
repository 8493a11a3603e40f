import type { MurmurTiming, PrecordialThrill } from '@thrum/core/records';
import { predictProbability, type Calibration } from './calibration';
import type { HeartMeasurement } from './measurement';
import { CONFIDENT_HEARTBEAT_LOGIT } from './verification';

/** From this level S1 and S2 no longer stand out; a murmur that buries them measures near 0 dB. */
const GRADE_4_LEVEL_DB = -1;
/** The median for loud murmurs. With no cap, a noise-gated diastole would make any murmur loud. */
const MAX_CONTRAST_DB = 15;
/** Scales levels to about the range of a logit, so that one weight penalty suits all features. */
const LEVEL_UNIT_DB = 3;
/** Noise at these systolicFloorDb values can mask a soft murmur and a grade 3 one. */
const SOFT_MASKING_LEVEL_DB = -12;
const LOUD_MASKING_LEVEL_DB = -7;
/** The highest confidence that the app labels as low. */
const MAX_LOW_CONFIDENCE = 0.59;
const THRILL_GRADES = { palpable: 5, audible_off_chest: 6 };

export interface Grading {
  grade: number;
  timing: MurmurTiming | null;
  murmurProbability: number;
  /** Probability that the class of grade is right: absent, grade 1–2, or grade 3 and louder. */
  confidence: number;
}

export function getMurmurFeatures({ logits }: HeartMeasurement): number[] {
  return [logits.atLeastGrade1];
}

/** Both levels are ratios within the recording, so its gain does not affect them. */
export function getLoudnessFeatures({
  logits,
  murmurLevelDb,
  systolicContrastDb,
}: HeartMeasurement): number[] {
  const contrastDb = Math.min(systolicContrastDb, MAX_CONTRAST_DB);
  return [logits.atLeastGrade3, murmurLevelDb / LEVEL_UNIT_DB, contrastDb / LEVEL_UNIT_DB];
}

function getAudibleGrade(
  { logits, murmurLevelDb }: HeartMeasurement,
  loudProbability: number,
): number {
  if (loudProbability >= 0.5) {
    return murmurLevelDb >= GRADE_4_LEVEL_DB ? 4 : 3;
  }
  return logits.atLeastGrade2 >= 0 ? 2 : 1;
}

/** Calibration covers only unprocessed audio that clearly holds a heartbeat. */
function getConfidenceFactor({ isDenoised, heartbeatLogit }: HeartMeasurement): number {
  return isDenoised || heartbeatLogit < CONFIDENT_HEARTBEAT_LOGIT ? MAX_LOW_CONFIDENCE : 1;
}

/** Returns null when no murmur is found but the noise is too loud to rule one out. */
export function gradeMurmur(
  measurement: HeartMeasurement,
  calibration: Calibration,
  precordialThrill: PrecordialThrill,
): Grading | null {
  const { logits, systolicFloorDb } = measurement;
  const murmurProbability = predictProbability(
    calibration.murmurModel,
    getMurmurFeatures(measurement),
  );
  const confidenceFactor = getConfidenceFactor(measurement);
  if (logits.atLeastGrade1 < calibration.murmurThreshold) {
    if (systolicFloorDb > LOUD_MASKING_LEVEL_DB) {
      return null;
    }
    const maxConfidence = systolicFloorDb > SOFT_MASKING_LEVEL_DB ? MAX_LOW_CONFIDENCE : 1;
    const confidence = Math.min(confidenceFactor * (1 - murmurProbability), maxConfidence);
    return { grade: 0, timing: null, murmurProbability, confidence };
  }

  const timing = logits.continuous > 0 ? 'continuous' : 'systolic';
  const murmurConfidence = confidenceFactor * murmurProbability;
  if (precordialThrill !== 'none') {
    const thrillGrade = THRILL_GRADES[precordialThrill];
    return { grade: thrillGrade, timing, murmurProbability, confidence: murmurConfidence };
  }
  const loudProbability = predictProbability(
    calibration.loudnessModel,
    getLoudnessFeatures(measurement),
  );
  const grade = getAudibleGrade(measurement, loudProbability);
  const confidence = murmurConfidence * (grade >= 3 ? loudProbability : 1 - loudProbability);
  return { grade, timing, murmurProbability, confidence };
}
