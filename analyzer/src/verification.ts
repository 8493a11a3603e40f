import type { TimeSpan } from '@thrum/core/waveform';
import type { MurmurLogits } from './network';
import { getTimingJitterSec } from './rhythm';

/** The verifier is confident, for or against a heartbeat, from this magnitude of its logit. */
export const CONFIDENT_HEARTBEAT_LOGIT = 2;
/** A machine's timing varies only by the decoder's error, which is under one frame. */
const MAX_MECHANICAL_JITTER_SEC = 0.012;

interface HeartbeatEvidence {
  heartbeatLogit: number;
  logits: MurmurLogits;
  intervals: TimeSpan[];
}

function hasMechanicalTiming(intervals: TimeSpan[]): boolean {
  return getTimingJitterSec(intervals) <= MAX_MECHANICAL_JITTER_SEC;
}

/** Returns false when the decoded beats are probably ticks or noise bursts. */
export function isHeartbeatPlausible({
  heartbeatLogit,
  logits,
  intervals,
}: HeartbeatEvidence): boolean {
  if (hasMechanicalTiming(intervals)) {
    return heartbeatLogit >= 0;
  }
  // The verifier can mistake a loud murmur that buries S1 and S2 for noise bursts.
  return heartbeatLogit > -CONFIDENT_HEARTBEAT_LOGIT || logits.atLeastGrade3 > 0;
}

/** A stricter test for denoised audio, in which the spectral gate has softened any ticks. */
export function isHeartbeatCertain({ heartbeatLogit, intervals }: HeartbeatEvidence): boolean {
  return heartbeatLogit >= CONFIDENT_HEARTBEAT_LOGIT && !hasMechanicalTiming(intervals);
}
