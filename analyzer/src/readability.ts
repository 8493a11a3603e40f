import type { UnreadableReason } from '@thrum/core/records';
import { getHeartRateBpm, sumDurationsSec, type Rhythm } from './rhythm';

const MIN_HEARTBEAT_SEC = 4;
/** Keeps chance resemblances in a long stretch of noise from adding up to a heartbeat. */
const MIN_HEARTBEAT_FRACTION = 0.1;
const MIN_INTERVAL_COUNT = 2;
/** Of heartbeatSec, or of the whole recording when under MIN_HEARTBEAT_SEC of it is clean. */
const MIN_CLEAN_FRACTION = 0.3;
/** The canine range of 40–260 bpm, widened by the 5% error of the measurement. */
const MIN_HEART_RATE_BPM = 38;
const MAX_HEART_RATE_BPM = 273;

/** Returns null when rhythm supports a grade. Irregularity is normal in dogs and is no reason. */
export function findUnreadableReason(
  { intervals, heartbeatSec }: Rhythm,
  durationSec: number,
): UnreadableReason | null {
  if (intervals.length === 0) {
    return 'no_heartbeat';
  }
  if (heartbeatSec < MIN_HEARTBEAT_SEC || intervals.length < MIN_INTERVAL_COUNT) {
    return 'too_few_beats';
  }
  const cleanSec = sumDurationsSec(intervals);
  const referenceSec = cleanSec < MIN_HEARTBEAT_SEC ? durationSec : heartbeatSec;
  if (
    heartbeatSec < MIN_HEARTBEAT_FRACTION * durationSec ||
    cleanSec < MIN_CLEAN_FRACTION * referenceSec
  ) {
    return 'too_noisy';
  }
  const heartRateBpm = getHeartRateBpm(intervals);
  if (heartRateBpm < MIN_HEART_RATE_BPM || heartRateBpm > MAX_HEART_RATE_BPM) {
    return 'heart_rate_out_of_range';
  }
  return null;
}
