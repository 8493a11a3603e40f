import type { MurmurTiming, PrecordialThrill } from '@thrum/core/records';
import { predictProbability, toProbability, type Calibration } from './calibration';
import type { HeartMeasurement } from './measurement';
import { CONFIDENT_HEARTBEAT_LOGIT } from './verification';

/** From this level S1 and S2 no longer stand out; a murmur that buries them measures near 0 dB. */
const GRADE_4_LEVEL_DB = -1;
/** From this level a murmur is about equal to S1 and S2. */
const GRADE_3_LEVEL_DB = -6;
/** Under this atLeastGrade3 logit, the network is confident that a murmur is soft. */
const SOFT_MURMUR_LOGIT = -2;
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

/** systolicContrastDb is the more exact measure, and the network covers the cases that it misses. */
function estimateLoudness(
  { logits, murmurLevelDb, systolicContrastDb }: HeartMeasurement,
  { loudThresholdDb, loudnessModel }: Calibration,
): { isLoud: boolean; loudProbability: number } {
  const networkProbability = toProbability(logits.atLeastGrade3);
  const contrastProbability = predictProbability(loudnessModel, systolicContrastDb);
  const hasLoudContrast = systolicContrastDb >= loudThresholdDb;
  if (logits.atLeastGrade3 < SOFT_MURMUR_LOGIT) {
    // A noise gate can inflate the contrast of a soft murmur.
    return { isLoud: false, loudProbability: networkProbability };
  }
  if (murmurLevelDb < GRADE_3_LEVEL_DB) {
    return {
      isLoud: hasLoudContrast,
      loudProbability: (contrastProbability + networkProbability) / 2,
    };
  }
  // A loud murmur has little contrast when it is continuous, high-pitched or in noise.
  return {
    isLoud: hasLoudContrast || networkProbability >= 0.5,
    loudProbability: Math.max(contrastProbability, networkProbability),
  };
}

function getAudibleGrade({ logits, murmurLevelDb }: HeartMeasurement, isLoud: boolean): number {
  if (isLoud) {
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
  const murmurProbability = predictProbability(calibration.murmurModel, logits.atLeastGrade1);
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
  const { isLoud, loudProbability } = estimateLoudness(measurement, calibration);
  const grade = getAudibleGrade(measurement, isLoud);
  const confidence = murmurConfidence * (isLoud ? loudProbability : 1 - loudProbability);
  return { grade, timing, murmurProbability, confidence };
}
