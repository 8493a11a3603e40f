import { mean } from 'simple-statistics';
import type { MurmurLogits } from './network';
import { getTimingJitterSec, type BeatInterval } from './rhythm';

/** A heartbeat probability of 0.88. */
const PROBABLE_HEARTBEAT_LOGIT = 2;
/** A heartbeat probability of 0.98. */
export const CERTAIN_HEARTBEAT_LOGIT = 4;
/** The verifier can mistake a loud murmur that buries S1 and S2 for noise bursts. */
const MIN_BURIED_HEARTBEAT_LOGIT = -4;
/** Under this atLeastGrade1 logit, a murmur is too faint to lower heartbeatLogit. */
const CLEAR_MURMUR_LOGIT = 1.5;
/** A machine's timing varies only by the decoder's error, which is under one frame. */
const MAX_MECHANICAL_JITTER_SEC = 0.012;
/** From this mean interval weight, the network leaves little doubt about where the beats are. */
const MIN_DISTINCT_WEIGHT = 0.55;

interface HeartbeatEvidence {
  heartbeatLogit: number;
  logits: MurmurLogits;
  intervals: BeatInterval[];
}

function hasMechanicalTiming(intervals: BeatInterval[]): boolean {
  return getTimingJitterSec(intervals) <= MAX_MECHANICAL_JITTER_SEC;
}

function hasDistinctBeats(intervals: BeatInterval[]): boolean {
  return mean(intervals.map(({ weight }) => weight)) >= MIN_DISTINCT_WEIGHT;
}

/** A murmur that overlaps S1 and S2 lowers heartbeatLogit, so it also lowers the minimum. */
function getMinHeartbeatLogit({ logits, intervals }: HeartbeatEvidence): number {
  if (logits.atLeastGrade1 < CLEAR_MURMUR_LOGIT) {
    return hasDistinctBeats(intervals) ? PROBABLE_HEARTBEAT_LOGIT : CERTAIN_HEARTBEAT_LOGIT;
  }
  const mayBeBuried = logits.atLeastGrade3 > 0 && !hasMechanicalTiming(intervals);
  return mayBeBuried ? MIN_BURIED_HEARTBEAT_LOGIT : 0;
}

/** Returns false when the decoded beats may be ticks or noise bursts. */
export function isHeartbeatPlausible(evidence: HeartbeatEvidence): boolean {
  return evidence.heartbeatLogit >= getMinHeartbeatLogit(evidence);
}

/** A stricter test for denoised audio, in which the spectral gate turns noise into soft bursts. */
export function isDenoisedHeartbeatPlausible({
  heartbeatLogit,
  intervals,
}: HeartbeatEvidence): boolean {
  return (
    heartbeatLogit >= PROBABLE_HEARTBEAT_LOGIT &&
    hasDistinctBeats(intervals) &&
    !hasMechanicalTiming(intervals)
  );
}
