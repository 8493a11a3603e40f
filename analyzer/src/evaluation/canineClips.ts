import { readFileSync } from 'node:fs';
import { decodeWav, resampleAudio, type PcmAudio } from '@thrum/core/audio';
import { createSeededRandom } from '@thrum/core/testing';
import type { TimeSpan } from '@thrum/core/waveform';
import { median, sum } from 'simple-statistics';
import { readAnnotatedCycles, type Cycle } from './annotatedCycles';
import { generateIntervalsSec, sampleUniform, type CanineRhythm } from './canineRhythms';

const CLIP_DURATION_SEC = 15;
const CROSSFADE_SEC = 0.012;
const MIN_CYCLE_COUNT = 8;

interface CanineClip {
  samples: Float32Array;
  /** From each S1 to the next. */
  cycles: TimeSpan[];
}

/** A part of the source, in seconds. */
type Piece = [startSec: number, durationSec: number];

/** Shortens systole to s1ToS2Sec in its middle, and extends diastole with mid-diastolic sound. */
function listPieces(cycle: Cycle, s1ToS2Sec: number, intervalSec: number): Piece[] {
  const { s1StartSec, s1EndSec, s2StartSec, s2EndSec, endSec } = cycle;
  const keptSystoleSec = Math.max(0, s1ToS2Sec - (s1EndSec - s1StartSec));
  const diastoleSec = endSec - s2EndSec;
  const tailSec = Math.min(intervalSec - s1ToS2Sec, s2EndSec - s2StartSec + 0.7 * diastoleSec);
  const pieces: Piece[] = [
    [s1StartSec, s1ToS2Sec - keptSystoleSec / 2],
    [s2StartSec - keptSystoleSec / 2, keptSystoleSec / 2 + tailSec],
  ];
  const fillerSec = intervalSec - s1ToS2Sec - tailSec;
  const fillerCount = Math.ceil(fillerSec / (0.5 * diastoleSec));
  const filler: Piece = [s2EndSec + 0.2 * diastoleSec, fillerSec / fillerCount];
  return [...pieces, ...Array.from({ length: fillerCount }, () => filler)];
}

function concatenatePieces({ samples, sampleRateHz }: PcmAudio, pieces: Piece[]): Float32Array {
  const toIndex = (timeSec: number): number => Math.round(timeSec * sampleRateHz);
  const fadeLength = toIndex(CROSSFADE_SEC);
  const output = new Float32Array(toIndex(sum(pieces.map(([, durationSec]) => durationSec))));
  let outputSec = 0;
  for (const [startSec, durationSec] of pieces) {
    const outputIndex = toIndex(outputSec);
    samples
      .subarray(toIndex(startSec), toIndex(startSec + durationSec) + fadeLength)
      .forEach((sample, offset) => {
        const weight = Math.min(1, offset / fadeLength);
        output[outputIndex + offset] += weight * (sample - output[outputIndex + offset]);
      });
    outputSec += durationSec;
  }
  return output;
}

/**
 * Splices the annotated beats of a human recording to a dog's systole and rhythm. Systole is
 * shortened partly by playing faster and partly by a cut. Returns null when too few are annotated.
 */
export function constructCanineClip(
  wavPath: string,
  rhythm: CanineRhythm,
  seed: number,
  outputRateHz: number,
): CanineClip | null {
  const cycles = readAnnotatedCycles(wavPath).filter((cycle) => cycle.endSec > cycle.s2EndSec);
  if (cycles.length < MIN_CYCLE_COUNT) {
    return null;
  }
  const getRandom = createSeededRandom(seed);
  const intervalsSec = generateIntervalsSec(getRandom, rhythm, CLIP_DURATION_SEC);
  const s1ToS2Sec = Math.min(0.22, 0.06 + 0.27 * median(intervalsSec));
  const sourceS1ToS2Sec = median(cycles.map((cycle) => cycle.s2StartSec - cycle.s1StartSec));
  const speed = (sourceS1ToS2Sec / s1ToS2Sec) ** sampleUniform(getRandom, 0.6, 1);
  const pieces = intervalsSec.flatMap((intervalSec, index) =>
    listPieces(
      cycles[index % cycles.length],
      speed * Math.min(s1ToS2Sec, 0.62 * intervalSec),
      speed * intervalSec,
    ),
  );
  const source = decodeWav(readFileSync(wavPath));
  const playbackRateHz = Math.round(speed * source.sampleRateHz);
  const samples = resampleAudio(concatenatePieces(source, pieces), playbackRateHz, outputRateHz);
  let endSec = 0;
  const outputCycles = intervalsSec.map((intervalSec) => ({
    startSec: endSec,
    endSec: (endSec += intervalSec),
  }));
  return { samples, cycles: outputCycles };
}
