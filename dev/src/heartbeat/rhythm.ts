import { createBeat } from '@thrum/core/audio';
import type { Beat } from '@thrum/core/records';
import { createSeededRandom } from '@thrum/core/testing';

const FIRST_BEAT_SEC = 0.2;
const BREATH_INTERVAL_SEC = 3.1;
/** Sinus arrhythmia: the heart rate swings by this fraction with each breath. */
const ARRHYTHMIA_DEPTH = 0.13;

export interface SyntheticBeat extends Beat {
  nextBeatSec: number;
  /** Relative level of this beat's sounds, near 1. */
  amplitude: number;
}

/** Returns a function that yields consecutive beats whose mean rate is heartRateBpm. */
export function createRhythm(heartRateBpm: number, seed: number): () => SyntheticBeat {
  const getRandom = createSeededRandom(seed);
  const meanIntervalSec = 60 / heartRateBpm;
  const breathOffset = getRandom();
  let nextBeatSec = FIRST_BEAT_SEC;

  return () => {
    const s1StartSec = nextBeatSec;
    const inspiration = Math.sin(2 * Math.PI * (s1StartSec / BREATH_INTERVAL_SEC + breathOffset));
    const relativeRate = 1 + ARRHYTHMIA_DEPTH * inspiration + 0.04 * (getRandom() - 0.5);
    nextBeatSec += meanIntervalSec / relativeRate;
    return {
      ...createBeat(s1StartSec, meanIntervalSec),
      nextBeatSec,
      amplitude: 1 - 0.08 * inspiration + 0.12 * (getRandom() - 0.5),
    };
  };
}
