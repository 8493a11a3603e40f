import type { Beat } from '../records/findings';
import { STORED_SAMPLE_RATE_HZ, type PcmAudio } from './samples';

const S1_DURATION_SEC = 0.08;
const S2_DURATION_SEC = 0.06;
const S1_CYCLE_COUNT = 6;
const S2_CYCLE_COUNT = 7;
const FIRST_BEAT_SEC = 0.08;
const NORMAL_LEVELS = { s1: 1, s2: 0.75 };
const MIN_HEART_RATE_BPM = 40;
const MAX_HEART_RATE_BPM = 260;

/** Returns a beat with the systole of a dog whose beats are meanIntervalSec apart. */
export function createBeat(s1StartSec: number, meanIntervalSec: number): Beat {
  const s2StartSec = s1StartSec + Math.min(0.23, 0.07 + 0.27 * meanIntervalSec);
  return {
    s1StartSec,
    s1EndSec: s1StartSec + S1_DURATION_SEC,
    s2StartSec,
    s2EndSec: s2StartSec + S2_DURATION_SEC,
  };
}

/**
 * Returns the sample at timeSec of beat's S1 and S2: bursts of falling pitch, with a fast attack
 * and a slower decay. getNoise is added to their tone.
 */
export function getValveSample(
  timeSec: number,
  beat: Beat,
  levels: { s1: number; s2: number },
  getNoise = (): number => 0,
): number {
  function getBurstSample(startSec: number, endSec: number, cycleCount: number): number {
    if (timeSec <= startSec || timeSec >= endSec) return 0;
    const progress = ((timeSec - startSec) / (endSec - startSec)) ** 0.8;
    const tone = Math.sin(2 * Math.PI * cycleCount * progress);
    return Math.sin(Math.PI * progress) ** 4 * (0.8 * tone + 0.55 * getNoise());
  }
  return (
    levels.s1 * getBurstSample(beat.s1StartSec, beat.s1EndSec, S1_CYCLE_COUNT) +
    levels.s2 * getBurstSample(beat.s2StartSec, beat.s2EndSec, S2_CYCLE_COUNT)
  );
}

/**
 * Returns an illustration of a heart with no murmur, at listening volume. It comes from no
 * recording. heartRateBpm is clamped to the canine range.
 */
export function synthesizeNormalHeartbeat(
  heartRateBpm: number,
  durationSec: number,
): PcmAudio & { beats: Beat[] } {
  const rateBpm = Math.min(Math.max(heartRateBpm, MIN_HEART_RATE_BPM), MAX_HEART_RATE_BPM);
  const intervalSec = 60 / rateBpm;
  const beats = Array.from({ length: Math.ceil(durationSec / intervalSec) }, (_, beatIndex) =>
    createBeat(FIRST_BEAT_SEC + beatIndex * intervalSec, intervalSec),
  ).filter(({ s2EndSec }) => s2EndSec <= durationSec);

  const template = createBeat(0, intervalSec);
  const beatSamples = new Float32Array(Math.floor(template.s2EndSec * STORED_SAMPLE_RATE_HZ)).map(
    (_, index) => getValveSample(index / STORED_SAMPLE_RATE_HZ, template, NORMAL_LEVELS),
  );
  const samples = new Float32Array(Math.round(durationSec * STORED_SAMPLE_RATE_HZ));
  for (const { s1StartSec } of beats) {
    samples.set(beatSamples, Math.floor(s1StartSec * STORED_SAMPLE_RATE_HZ));
  }
  return { samples, sampleRateHz: STORED_SAMPLE_RATE_HZ, beats };
}
