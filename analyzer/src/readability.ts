import type { UnreadableReason } from '@thrum/core/records';
import { standardDeviation } from 'simple-statistics';
import type { NetworkOutput } from './network';
import {
  getHeartRateBpm,
  sumDurationsSec,
  sumWeightedDurationsSec,
  type BeatInterval,
} from './rhythm';

/** -60 dB relative to full scale. */
const MAX_SILENT_PEAK = 0.001;
/**
 * Beats are measured as their durations times their weights. Noise that resembles beats gets weights
 * near 0.05. The fractions are of the recording, so that resemblances in long noise do not add up.
 */
const MIN_FAINT_SEC = 0.5;
const MIN_FAINT_FRACTION = 0.03;
const MIN_DISTINCT_SEC = 1.25;
export const MIN_DISTINCT_FRACTION = 0.14;
const MIN_CLEAR_FRACTION = 0.3;
/** Either of these confirms a heartbeat, even when its phases are uncertain. */
const MIN_VERIFIED_LOGIT = 2;
const MIN_VERIFIED_HEARTBEAT_FRACTION = 0.95;
/** Little of a 5 s recording lies between two complete beats when the rate is slow. */
const MIN_BEATS_SEC = 2.8;
/** A machine's intervals vary only by the decoder's error, which is under one frame. */
const MAX_MECHANICAL_DEVIATION_SEC = 0.0125;
const MIN_PANTING_RATE_BPM = 160;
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
  isVerified: boolean;
  hasDoubtfulBeats: boolean;
  isDenoised: boolean;
}

export function isHeartbeatVerified({ whole, heartbeatFraction }: NetworkOutput): boolean {
  return (
    whole.heartbeatLogit >= MIN_VERIFIED_LOGIT ||
    heartbeatFraction >= MIN_VERIFIED_HEARTBEAT_FRACTION
  );
}

function hasBeats(
  { intervals, durationSec }: ReadabilityEvidence,
  minFraction: number,
  minSec = 0,
): boolean {
  return sumWeightedDurationsSec(intervals) >= Math.max(minSec, minFraction * durationSec);
}

function isTooNoisy(evidence: ReadabilityEvidence): boolean {
  return evidence.isVerified
    ? !hasBeats(evidence, MIN_FAINT_FRACTION, MIN_FAINT_SEC)
    : !hasBeats(evidence, MIN_DISTINCT_FRACTION, MIN_DISTINCT_SEC);
}

/** Noise reduction leaves short tones that resemble beats. */
function isDenoisingArtifact(evidence: ReadabilityEvidence): boolean {
  const hasClearBeats = !evidence.hasDoubtfulBeats && hasBeats(evidence, MIN_CLEAR_FRACTION);
  return evidence.isDenoised && !hasClearBeats;
}

/** A machine's noise bursts resemble a murmur that masks S1 and S2, but their rate is fixed. */
function isMachine(evidence: ReadabilityEvidence): boolean {
  const { intervals, murmurLogit, heartbeatLogit, isDenoised } = evidence;
  const durationsSec = intervals.map(({ startSec, endSec }) => endSec - startSec);
  const hasFixedRate = standardDeviation(durationsSec) <= MAX_MECHANICAL_DEVIATION_SEC;
  const isCertainHeart =
    !isDenoised && heartbeatLogit >= MIN_VERIFIED_LOGIT && hasBeats(evidence, MIN_CLEAR_FRACTION);
  return hasFixedRate && murmurLogit > 0 && !isCertainHeart;
}

/** Panting also resembles such a murmur. */
function isPanting({
  intervals,
  murmurLogit,
  isVerified,
  hasDoubtfulBeats,
}: ReadabilityEvidence): boolean {
  const isFast = getHeartRateBpm(intervals) >= MIN_PANTING_RATE_BPM;
  return isFast && murmurLogit > 0 && hasDoubtfulBeats && !isVerified;
}

function isHeartRateOutOfRange({ intervals }: ReadabilityEvidence): boolean {
  const heartRateBpm = getHeartRateBpm(intervals);
  return heartRateBpm < MIN_HEART_RATE_BPM || heartRateBpm > MAX_HEART_RATE_BPM;
}

/** The first rule that matches gives the reason. None requires regularity: dogs' rhythms vary. */
const UNREADABLE_RULES: [UnreadableReason, (evidence: ReadabilityEvidence) => boolean][] = [
  ['silence', ({ intervals, peak }) => intervals.length === 0 && peak <= MAX_SILENT_PEAK],
  ['no_heartbeat', ({ intervals }) => intervals.length === 0],
  ['too_few_beats', ({ intervals }) => sumDurationsSec(intervals) < MIN_BEATS_SEC],
  ['too_noisy', isTooNoisy],
  ['too_noisy', isDenoisingArtifact],
  ['no_heartbeat', isMachine],
  ['no_heartbeat', isPanting],
  ['heart_rate_out_of_range', isHeartRateOutOfRange],
];

/** Returns null when the recording supports a grade. */
export function findUnreadableReason(evidence: ReadabilityEvidence): UnreadableReason | null {
  return UNREADABLE_RULES.find(([, isMatch]) => isMatch(evidence))?.[0] ?? null;
}
