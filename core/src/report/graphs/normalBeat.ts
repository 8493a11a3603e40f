import type { Beat } from '../../records';
import { createTrace, type Size, type Trace } from '../../waveform';

const SAMPLE_RATE_HZ = 1000;
const DURATION_SEC = 1.1;
const TONE_FREQUENCY_HZ = 95;
const S2_AMPLITUDE = 0.7;

const BEATS: Beat[] = [
  { s1StartSec: 0.07, s1EndSec: 0.17, s2StartSec: 0.33, s2EndSec: 0.4 },
  { s1StartSec: 0.62, s1EndSec: 0.72, s2StartSec: 0.88, s2EndSec: 0.95 },
];

/** Returns 1 midway between startSec and endSec, falling to 0 at both. */
function getSoundEnvelope(timeSec: number, startSec: number, endSec: number): number {
  const distance = Math.abs((2 * timeSec - startSec - endSec) / (endSec - startSec));
  return Math.max(0, 1 - distance) ** 2;
}

function getEnvelope(timeSec: number): number {
  return BEATS.reduce(
    (sum, beat) =>
      sum +
      getSoundEnvelope(timeSec, beat.s1StartSec, beat.s1EndSec) +
      S2_AMPLITUDE * getSoundEnvelope(timeSec, beat.s2StartSec, beat.s2EndSec),
    0,
  );
}

/** Returns an illustration of two beats without a murmur. It comes from no recording. */
export function createNormalBeatTrace(size: Size): Trace {
  const samples = Float32Array.from({ length: DURATION_SEC * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    return getEnvelope(timeSec) * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeSec);
  });
  return createTrace({
    audio: { samples, sampleRateHz: SAMPLE_RATE_HZ },
    window: { startSec: 0, endSec: DURATION_SEC },
    size,
    beats: BEATS,
  });
}
