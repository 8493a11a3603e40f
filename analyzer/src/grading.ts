import type { MurmurTiming, PrecordialThrill } from '@thrum/core/records';
import { predictProbability, type Calibration } from './calibration';
import { getConfidence, type Confidence } from './confidence';
import type { HeartMeasurement } from './measurement';
import type { MurmurLogits } from './network';

/** From this level S1 and S2 no longer stand out; a murmur that masks them measures near 0 dB. */
const GRADE_4_LEVEL_DB = -1;
const THRILL_GRADES = { palpable: 5, audible_off_chest: 6 };

export interface Grading extends Confidence {
  grade: number;
  timing: MurmurTiming | null;
  murmurProbability: number;
}

function getTiming({ continuous, diastolic }: MurmurLogits): MurmurTiming {
  if (Math.max(continuous, diastolic) <= 0) {
    return 'systolic';
  }
  return continuous > diastolic ? 'continuous' : 'diastolic';
}

/** Returns the grade of a detected murmur, and the probability of its class given a murmur. */
function gradeLoudness(
  { logits, loudnessDb, murmurLevelDb }: HeartMeasurement,
  { loudnessModel }: Calibration,
  precordialThrill: PrecordialThrill,
): { grade: number; probability: number } {
  if (precordialThrill !== 'none') {
    return { grade: THRILL_GRADES[precordialThrill], probability: 1 };
  }
  const loudProbability = predictProbability(loudnessModel, loudnessDb);
  return loudProbability >= 0.5
    ? { grade: murmurLevelDb >= GRADE_4_LEVEL_DB ? 4 : 3, probability: loudProbability }
    : { grade: logits.atLeastGrade2 >= 0 ? 2 : 1, probability: 1 - loudProbability };
}

export function gradeMurmur(
  measurement: HeartMeasurement,
  calibration: Calibration,
  precordialThrill: PrecordialThrill,
): Grading {
  const { logits } = measurement;
  const murmurProbability = predictProbability(calibration.murmurModel, logits.atLeastGrade1);
  const timing = getTiming(logits);
  // murmurThreshold is set by the faint systolic sounds of normal hearts in quiet recordings.
  const usesEvenOdds = measurement.hasBreathNoise || timing === 'diastolic';
  const isDetected =
    logits.atLeastGrade1 >= calibration.murmurThreshold ||
    (usesEvenOdds && murmurProbability >= 0.5);
  if (!isDetected) {
    const confidence = getConfidence(
      { ...measurement, grade: 0, classProbability: 1 - murmurProbability },
      calibration,
    );
    return { grade: 0, timing: null, murmurProbability, ...confidence };
  }
  const { grade, probability } = gradeLoudness(measurement, calibration, precordialThrill);
  const confidence = getConfidence(
    { ...measurement, grade, classProbability: murmurProbability * probability },
    calibration,
  );
  return { grade, timing, murmurProbability, ...confidence };
}
