import type { LowConfidenceReason } from '@thrum/core/records';
import { mean } from 'simple-statistics';
import type { Calibration } from './calibration';
import type { HeartMeasurement } from './measurement';
import { MAX_SOFT_LEVEL_DB } from './murmurLevel';
import { isHeartRateUncertain } from './rhythmClassifier';

/** The highest confidence that the app labels as low. */
export const MAX_LOW_CONFIDENCE = 0.59;
/** The calibration holds for people, and the model has heard no dog. */
const MAX_CONFIDENCE = 0.95;
/** A heartbeat probability of 0.98. */
const MIN_CERTAIN_HEARTBEAT_LOGIT = 4;
/** Clear beats have a mean weight near 0.7. */
const MIN_DISTINCT_WEIGHT = 0.12;
/** A misplaced edge of S1 resembles a faint murmur, so one under this logit needs clearer beats. */
const MAX_FAINT_MURMUR_LOGIT = 3.5;
const MIN_FAINT_MURMUR_WEIGHT = 0.5;
/** Noise at this systolicFloorDb can mask a murmur. */
const MASKING_LEVEL_DB = -9;
/** Breath noise lowers loudnessDb, so a murmur over this murmurLevelDb may then be grade 3. */
const MAX_SOFT_LEVEL_WITH_BREATHING_DB = -12;

export interface Confidence {
  /** Probability that the class of the grade is right: absent, grade 1–2, or 3 and louder. */
  confidence: number;
  /** Null unless confidence is at most MAX_LOW_CONFIDENCE. */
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

function isBorderline(
  { logits, classProbability }: GradedMeasurement,
  calibration: Calibration,
): boolean {
  const { minBorderlineLogit, maxBorderlineLogit } = calibration;
  return (
    classProbability <= MAX_LOW_CONFIDENCE ||
    (logits.atLeastGrade1 > minBorderlineLogit && logits.atLeastGrade1 < maxBorderlineLogit)
  );
}

function isSoft({ grade }: GradedMeasurement): boolean {
  return grade === 1 || grade === 2;
}

function hasWeakBeats(measurement: GradedMeasurement): boolean {
  const { hasDoubtfulBeats, heartbeatLogit, intervals, logits } = measurement;
  const isFaintMurmur = isSoft(measurement) && logits.atLeastGrade1 < MAX_FAINT_MURMUR_LOGIT;
  const minWeight = isFaintMurmur ? MIN_FAINT_MURMUR_WEIGHT : MIN_DISTINCT_WEIGHT;
  const meanWeight = mean(intervals.map(({ weight }) => weight));
  return hasDoubtfulBeats || heartbeatLogit < MIN_CERTAIN_HEARTBEAT_LOGIT || meanWeight < minWeight;
}

function mayBeLoud({ murmurLevelDb, hasBreathNoise }: GradedMeasurement): boolean {
  return murmurLevelDb > (hasBreathNoise ? MAX_SOFT_LEVEL_WITH_BREATHING_DB : MAX_SOFT_LEVEL_DB);
}

/** A rule that matches makes the confidence low, and the first gives the reason. */
const LOW_CONFIDENCE_RULES: Rule[] = [
  ['noise', ({ isDenoised }) => isDenoised],
  ['irregular_rhythm', ({ intervals }) => isHeartRateUncertain(intervals)],
  ['weak_beats', hasWeakBeats],
  ['breathing', ({ grade, hasBreathNoise }) => grade === 0 && hasBreathNoise],
  ['noise', ({ grade, systolicFloorDb }) => grade === 0 && systolicFloorDb > MASKING_LEVEL_DB],
  ['inconsistent', (measurement) => isSoft(measurement) && measurement.hasNormalStretch],
  ['borderline', (measurement) => isSoft(measurement) && mayBeLoud(measurement)],
  ['borderline', isBorderline],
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
  return {
    confidence: Math.min(
      measurement.classProbability,
      reason ? MAX_LOW_CONFIDENCE : MAX_CONFIDENCE,
    ),
    lowConfidenceReason: reason ? (findRecordingFault(measurement) ?? reason) : null,
  };
}
