import { synthesizeNormalHeartbeat } from '../../audio';
import { createTrace, type Size, type Trace } from '../../waveform';

const HEART_RATE_BPM = 110;
const DURATION_SEC = 1.05;

/** Returns an illustration of two beats without a murmur. It comes from no recording. */
export function createNormalBeatTrace(size: Size): Trace {
  const { beats, ...audio } = synthesizeNormalHeartbeat(HEART_RATE_BPM, DURATION_SEC);
  return createTrace({ audio, window: { startSec: 0, endSec: DURATION_SEC }, size, beats });
}
