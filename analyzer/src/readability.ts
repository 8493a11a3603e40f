import type { UnreadableReason } from '@thrum/core/records';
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
/** Keeps chance resemblances in a long stretch of noise from adding up to a heartbeat. */
const MIN_WEIGHTED_FRACTION = 0.03;
/** Little of a 5 s recording lies between two complete beats when the rate is slow. */
const MIN_BEATS_SEC = 2.8;
/** The canine range of 40–260 bpm, widened by the 5% error of the measurement. */
const MIN_HEART_RATE_BPM = 38;
const MAX_HEART_RATE_BPM = 273;

interface ReadabilityEvidence {
  peak: number;
  durationSec: number;
  intervals: BeatInterval[];
}

/** The first rule that matches gives the reason. Irregularity is normal in dogs, and is no rule. */
const UNREADABLE_RULES: [UnreadableReason, (evidence: ReadabilityEvidence) => boolean][] = [
  ['silence', ({ intervals, peak }) => intervals.length === 0 && peak <= MAX_SILENT_PEAK],
  ['no_heartbeat', ({ intervals }) => intervals.length === 0],
  ['too_few_beats', ({ intervals }) => sumDurationsSec(intervals) < MIN_BEATS_SEC],
  [
    'too_noisy',
    ({ intervals, durationSec }) =>
      sumWeightedDurationsSec(intervals) <
      Math.max(MIN_WEIGHTED_SEC, MIN_WEIGHTED_FRACTION * durationSec),
  ],
  [
    'heart_rate_out_of_range',
    ({ intervals }) => {
      const heartRateBpm = getHeartRateBpm(intervals);
      return heartRateBpm < MIN_HEART_RATE_BPM || heartRateBpm > MAX_HEART_RATE_BPM;
    },
  ],
];

/** Returns null when the recording supports a grade. */
export function findUnreadableReason(evidence: ReadabilityEvidence): UnreadableReason | null {
  return UNREADABLE_RULES.find(([, isMatch]) => isMatch(evidence))?.[0] ?? null;
}
