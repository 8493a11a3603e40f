import type { Beat } from '@thrum/core/records';

/** The character code of the integer 0. Lower codes include characters that JSON escapes. */
const ZERO_CODE = 35;

/** Higher codes would be UTF-16 surrogates, which SQLite cannot store unpaired. */
const MAX_INTEGER = 0xd7ff - ZERO_CODE;

const PEAK_SCALE = 100;
const MS_PER_SEC = 1000;
const BEAT_KEYS = ['s1StartSec', 's1EndSec', 's2StartSec', 's2EndSec'] as const;

/** Returns one character for each peak, or peaks itself unless each is 0 to 1 in steps of 0.01. */
export function packPeaks(peaks: number[]): string | number[] {
  const codes: number[] = [];
  for (const peak of peaks) {
    const hundredths = Math.round(peak * PEAK_SCALE);
    if (hundredths < 0 || hundredths > PEAK_SCALE || hundredths / PEAK_SCALE !== peak) return peaks;
    codes.push(ZERO_CODE + hundredths);
  }
  return String.fromCharCode(...codes);
}

export function unpackPeaks(text: string): number[] {
  const peaks: number[] = [];
  for (let index = 0; index < text.length; index++) {
    peaks.push((text.charCodeAt(index) - ZERO_CODE) / PEAK_SCALE);
  }
  return peaks;
}

/**
 * Returns one character for each time: the milliseconds since the previous time. Returns beats
 * itself when that would lose anything, such as a fraction of a millisecond or an unknown key.
 */
export function packBeats(beats: Beat[]): string | Beat[] {
  const codes: number[] = [];
  let previousMs = 0;
  for (const beat of beats) {
    if (Object.keys(beat).length !== BEAT_KEYS.length) return beats;
    for (const key of BEAT_KEYS) {
      const timeMs = Math.round(beat[key] * MS_PER_SEC);
      const deltaMs = timeMs - previousMs;
      if (deltaMs < 0 || deltaMs > MAX_INTEGER || timeMs / MS_PER_SEC !== beat[key]) return beats;
      codes.push(ZERO_CODE + deltaMs);
      previousMs = timeMs;
    }
  }
  return String.fromCharCode(...codes);
}

export function unpackBeats(text: string): Beat[] {
  let index = 0;
  let timeMs = 0;
  function readTimeSec(): number {
    timeMs += text.charCodeAt(index++) - ZERO_CODE;
    return timeMs / MS_PER_SEC;
  }

  const beats: Beat[] = [];
  while (index < text.length) {
    beats.push({
      s1StartSec: readTimeSec(),
      s1EndSec: readTimeSec(),
      s2StartSec: readTimeSec(),
      s2EndSec: readTimeSec(),
    });
  }
  return beats;
}
