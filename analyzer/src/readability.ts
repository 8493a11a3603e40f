import type { UnreadableReason } from '@thrum/core/records';
import { standardDeviation } from 'simple-statistics';
import {
  getHeartRateBpm,
  sumDurationsSec,
  sumWeightedDurationsSec,
  type BeatInterval,
} from './rhythm';

/** -60 dB relative to full scale. */
const MAX_SILENT_PEAK = 0.001;
/** In seconds of beats times their weights. Noise that resembles beats gets weights near 0.05. */
const MIN_WEIGHTED_SEC = 0.5;
/**
 * The same as a fraction of the recording, so that chance resemblances in long noise do not add up.
 * Each further attempt finds more false beats in noise, and so needs a higher fraction.
 */
const MIN_WEIGHTED_FRACTIONS = { clear: 0.03, doubtful: 0.14, denoised: 0.3 };
/** Under this heartbeatLogit, even beats that the segmenter finds clear count as doubtful. */
const MIN_VERIFIED_LOGIT = 2;
/** Little of a 5 s recording lies between two complete beats when the rate is slow. */
const MIN_BEATS_SEC = 2.8;
/** A machine's intervals vary only by the decoder's error, which is under one frame. */
const MAX_MECHANICAL_DEVIATION_SEC = 0.0125;
/** The canine range of 40–260 bpm, widened by the 5% error of the measurement. */
const MIN_HEART_RATE_BPM = 38;
const MAX_HEART_RATE_BPM = 273;

interface ReadabilityEvidence {
  peak: number;
  durationSec: number;
  intervals: BeatInterval[];
  /** The atLeastGrade1 logit of the whole recording. */
  murmurLogit: number;
  heartbeatLogit: number;
  hasDoubtfulBeats: boolean;
  isDenoised: boolean;
}

function getBeatQuality(evidence: ReadabilityEvidence): keyof typeof MIN_WEIGHTED_FRACTIONS {
  if (evidence.isDenoised) {
    return 'denoised';
  }
  const isDoubtful = evidence.hasDoubtfulBeats || evidence.heartbeatLogit < MIN_VERIFIED_LOGIT;
  return isDoubtful ? 'doubtful' : 'clear';
}

function isTooNoisy(evidence: ReadabilityEvidence): boolean {
  const minFraction = MIN_WEIGHTED_FRACTIONS[getBeatQuality(evidence)];
  const minWeightedSec = Math.max(MIN_WEIGHTED_SEC, minFraction * evidence.durationSec);
  return sumWeightedDurationsSec(evidence.intervals) < minWeightedSec;
}

/** Noise bursts resemble a murmur that masks S1 and S2, but their rate is fixed. */
function isMachine(evidence: ReadabilityEvidence): boolean {
  const durationsSec = evidence.intervals.map(({ startSec, endSec }) => endSec - startSec);
  const hasFixedRate = standardDeviation(durationsSec) <= MAX_MECHANICAL_DEVIATION_SEC;
  return getBeatQuality(evidence) !== 'clear' && evidence.murmurLogit > 0 && hasFixedRate;
}

function isHeartRateOutOfRange({ intervals }: ReadabilityEvidence): boolean {
  const heartRateBpm = getHeartRateBpm(intervals);
  return heartRateBpm < MIN_HEART_RATE_BPM || heartRateBpm > MAX_HEART_RATE_BPM;
}

/** The first rule that matches gives the reason. None tests regularity, since dogs' rhythms vary. */
const UNREADABLE_RULES: [UnreadableReason, (evidence: ReadabilityEvidence) => boolean][] = [
  ['silence', ({ intervals, peak }) => intervals.length === 0 && peak <= MAX_SILENT_PEAK],
  ['no_heartbeat', ({ intervals }) => intervals.length === 0],
  ['too_few_beats', ({ intervals }) => sumDurationsSec(intervals) < MIN_BEATS_SEC],
  ['too_noisy', isTooNoisy],
  ['no_heartbeat', isMachine],
  ['heart_rate_out_of_range', isHeartRateOutOfRange],
];

/** Returns null when the recording supports a grade. */
export function findUnreadableReason(evidence: ReadabilityEvidence): UnreadableReason | null {
  return UNREADABLE_RULES.find(([, isMatch]) => isMatch(evidence))?.[0] ?? null;
}
