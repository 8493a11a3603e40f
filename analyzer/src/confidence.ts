import type { LowConfidenceReason } from '@thrum/core/records';
import type { Calibration } from './calibration';
import type { HeartMeasurement } from './measurement';
import { isHeartRateUncertain } from './rhythmClassifier';

/** The app labels a confidence under this as low. */
export const LOW_CONFIDENCE_THRESHOLD = 0.6;
/** The upper bound of the confidence when a rule of LOW_CONFIDENCE_RULES matches. */
const MAX_LOW_CONFIDENCE = 0.59;
/** The most certain results for people are right about this often, and the model has heard no dog. */
const MAX_CONFIDENCE = 0.93;
/** A heartbeat probability of 0.98. */
const MIN_CERTAIN_HEARTBEAT_LOGIT = 4;
/** Over this soundImbalanceDb, the louder sound may be a murmur that covers both S1 and S2. */
const MAX_SOUND_IMBALANCE_DB = 15;
/** A long or ringing S1 can reach this atLeastGrade1 logit. */
const MAX_FAINT_MURMUR_LOGIT = 2;
/** A long or ringing S1 rarely reaches this segmenterMurmurLogit. */
const MIN_CONFIRMING_SEGMENTER_LOGIT = 0.5;
/** Noise over this systolicFloorDb can mask a murmur. */
const MASKING_LEVEL_DB = -13;
/** How far each kind of masking can lower the atLeastGrade1 logit of a murmur. */
const MASKING_LOGIT_MARGINS = { breath: 2, steady: 1.5, oneSound: 2 };
/** Noise lowers loudnessDb more than the atLeastGrade3 logit, which is about 0 at the boundary. */
const MIN_MASKED_LOUD_LOGIT = -1.5;

export interface Confidence {
  /** Probability that the class of the grade is right: absent, grade 1–2, or 3 and louder. */
  confidence: number;
  /** Null unless confidence is under LOW_CONFIDENCE_THRESHOLD. */
  lowConfidenceReason: LowConfidenceReason | null;
}

interface GradedMeasurement extends HeartMeasurement {
  grade: number;
  /** The calibrated probability of the class of grade. */
  classProbability: number;
}

type Rule = [
  LowConfidenceReason,
  (measurement: GradedMeasurement, calibration: Calibration) => boolean,
];

function getUnmaskedLogit({ logits, hasBreathNoise, systolicFloorDb }: HeartMeasurement): number {
  const steadyMargin = systolicFloorDb > MASKING_LEVEL_DB ? MASKING_LOGIT_MARGINS.steady : 0;
  return logits.atLeastGrade1 + (hasBreathNoise ? MASKING_LOGIT_MARGINS.breath : steadyMargin);
}

/** Returns the highest logit that is compared with Calibration.maxNormalLogit. */
export function getMaxMurmurLogit(measurement: HeartMeasurement): number {
  return Math.max(getUnmaskedLogit(measurement), measurement.maxPartLogit);
}

function isBorderline({ grade, logits }: GradedMeasurement, calibration: Calibration): boolean {
  return grade === 0
    ? logits.atLeastGrade1 > calibration.maxNormalLogit
    : logits.atLeastGrade1 < calibration.minCertainMurmurLogit;
}

function isSoft({ grade }: GradedMeasurement): boolean {
  return grade === 1 || grade === 2;
}

function hasWeakBeats({ hasDoubtfulBeats, heartbeatLogit }: GradedMeasurement): boolean {
  return hasDoubtfulBeats || heartbeatLogit < MIN_CERTAIN_HEARTBEAT_LOGIT;
}

function mayCoverBothSounds(
  { grade, logits, soundImbalanceDb }: GradedMeasurement,
  { maxNormalLogit }: Calibration,
): boolean {
  const unmaskedLogit = logits.atLeastGrade1 + MASKING_LOGIT_MARGINS.oneSound;
  return grade === 0 && soundImbalanceDb > MAX_SOUND_IMBALANCE_DB && unmaskedLogit > maxNormalLogit;
}

function mayMaskMurmur(measurement: GradedMeasurement, { maxNormalLogit }: Calibration): boolean {
  return measurement.grade === 0 && getUnmaskedLogit(measurement) > maxNormalLogit;
}

function isInconsistent(measurement: GradedMeasurement, calibration: Calibration): boolean {
  return measurement.grade === 0
    ? measurement.maxPartLogit > calibration.maxNormalLogit
    : isSoft(measurement) && measurement.hasNormalStretch;
}

function isUnconfirmed(measurement: GradedMeasurement): boolean {
  const isFaint = isSoft(measurement) && measurement.logits.atLeastGrade1 < MAX_FAINT_MURMUR_LOGIT;
  return isFaint && measurement.segmenterMurmurLogit < MIN_CONFIRMING_SEGMENTER_LOGIT;
}

function mayBeLoud(measurement: GradedMeasurement): boolean {
  const { logits, systolicFloorDb, hasBreathNoise } = measurement;
  const mayBeMasked = hasBreathNoise || systolicFloorDb > MASKING_LEVEL_DB;
  return isSoft(measurement) && mayBeMasked && logits.atLeastGrade3 > MIN_MASKED_LOUD_LOGIT;
}

/** A rule that matches makes the confidence low, and the first gives the reason. */
const LOW_CONFIDENCE_RULES: Rule[] = [
  ['noise', ({ isDenoised }) => isDenoised],
  ['irregular_rhythm', ({ intervals }) => isHeartRateUncertain(intervals)],
  ['weak_beats', hasWeakBeats],
  ['borderline', isBorderline],
  ['noise', mayMaskMurmur],
  ['weak_beats', mayCoverBothSounds],
  ['inconsistent', isInconsistent],
  ['borderline', isUnconfirmed],
  ['borderline', mayBeLoud],
];

/** A fault of the recording is the likelier cause of a doubt, and the user can correct it. */
function findRecordingFault(measurement: HeartMeasurement): LowConfidenceReason | null {
  if (measurement.hasBreathNoise) {
    return 'breathing';
  }
  return measurement.hasLimitedBandwidth ? 'limited_bandwidth' : null;
}

export function getConfidence(
  measurement: GradedMeasurement,
  calibration: Calibration,
): Confidence {
  const reason = LOW_CONFIDENCE_RULES.find(([, isMatch]) => isMatch(measurement, calibration))?.[0];
  const confidence = Math.min(
    measurement.classProbability,
    reason ? MAX_LOW_CONFIDENCE : MAX_CONFIDENCE,
  );
  const isLow = confidence < LOW_CONFIDENCE_THRESHOLD;
  return {
    confidence,
    lowConfidenceReason: isLow ? (findRecordingFault(measurement) ?? reason ?? 'borderline') : null,
  };
}
