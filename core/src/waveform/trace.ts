import { getPeak, type PcmAudio } from '../audio/samples';
import type { Beat, MurmurTiming } from '../records/findings';
import { WAVEFORM_PEAK_SEC } from '../records/recording';
import { computeColumns, createColumnsPath, type Columns } from './columns';
import { getMurmurSpans } from './murmurSpans';
import { convertTimeToX, roundCoordinate, type Size, type TimeSpan } from './timeAxis';

const MIN_COLUMN_SEC = 0.01;

/** Geometry in the coordinates of size. Paths are closed SVG outlines, to be filled. */
export interface Trace {
  path: string;
  /** The parts of path within murmurBands; empty when there are none. */
  murmurPath: string;
  murmurBands: { x: number; width: number }[];
  /** The center of each heart sound in the window. */
  soundMarkers: { sound: 'S1' | 'S2'; x: number }[];
}

interface TraceOptions {
  size: Size;
  beats?: readonly Beat[];
  /** Null or absent marks no murmur. */
  murmurTiming?: MurmurTiming | null;
  /** The amplitude that reaches the edge; defaults to the window's peak. */
  fullScale?: number;
}

function getMurmurBands(spans: TimeSpan[], window: TimeSpan, width: number): Trace['murmurBands'] {
  return spans
    .map(({ startSec, endSec }) => {
      const x = convertTimeToX(Math.max(startSec, window.startSec), window, width);
      const endX = convertTimeToX(Math.min(endSec, window.endSec), window, width);
      return { x, width: roundCoordinate(endX - x) };
    })
    .filter((band) => band.width > 0);
}

function getSoundMarkers(
  beats: readonly Beat[],
  window: TimeSpan,
  width: number,
): Trace['soundMarkers'] {
  return beats
    .flatMap((beat) => [
      { sound: 'S1' as const, timeSec: (beat.s1StartSec + beat.s1EndSec) / 2 },
      { sound: 'S2' as const, timeSec: (beat.s2StartSec + beat.s2EndSec) / 2 },
    ])
    .filter(({ timeSec }) => timeSec >= window.startSec && timeSec <= window.endSec)
    .map(({ sound, timeSec }) => ({ sound, x: convertTimeToX(timeSec, window, width) }));
}

function assembleTrace(columns: Columns, window: TimeSpan, options: TraceOptions): Trace {
  const { size, beats = [], murmurTiming = null } = options;
  const fullScale = options.fullScale ?? Math.max(getPeak(columns.minima), getPeak(columns.maxima));
  const murmurBands = getMurmurBands(getMurmurSpans(beats, murmurTiming), window, size.width);
  const columnCount = columns.maxima.length;
  const getColumn = (x: number): number => Math.round((x / size.width) * (columnCount - 1));
  const murmurPaths = murmurBands.map(({ x, width }) => {
    const endColumn = Math.min(columnCount, getColumn(x + width) + 1);
    return createColumnsPath(columns, size, fullScale, Math.max(0, getColumn(x)), endColumn);
  });
  return {
    path: createColumnsPath(columns, size, fullScale),
    murmurPath: murmurPaths.join(''),
    murmurBands,
    soundMarkers: getSoundMarkers(beats, window, size.width),
  };
}

/** Returns the samples of window, with silence where it extends past the audio. */
function sliceWindow({ samples, sampleRateHz }: PcmAudio, window: TimeSpan): Float32Array {
  const startIndex = Math.round(window.startSec * sampleRateHz);
  const endIndex = Math.round(window.endSec * sampleRateHz);
  const overlap = samples.subarray(Math.max(0, startIndex), Math.max(0, endIndex));
  const length = endIndex - startIndex;
  if (overlap.length === 0 || overlap.length === length || !Number.isFinite(length)) return overlap;
  const paddedValues = new Float32Array(length);
  paddedValues.set(overlap, Math.max(0, -startIndex));
  return paddedValues;
}

/** Returns the trace of audio within window, with one column per point of size.width. */
export function createTrace(options: TraceOptions & { audio: PcmAudio; window: TimeSpan }): Trace {
  const { audio, window, size } = options;
  const minSamplesPerColumn = MIN_COLUMN_SEC * audio.sampleRateHz;
  const columns = computeColumns(sliceWindow(audio, window), size.width, minSamplesPerColumn);
  return assembleTrace(columns, window, options);
}

/** Returns the symmetric trace of a recording's stored envelope. */
export function createPeaksTrace(
  options: TraceOptions & { waveformPeaks: readonly number[]; waveformStartSec: number },
): Trace {
  const { waveformPeaks, waveformStartSec: startSec } = options;
  const maxima = Float32Array.from(waveformPeaks, Math.abs);
  const window = { startSec, endSec: startSec + waveformPeaks.length * WAVEFORM_PEAK_SEC };
  return assembleTrace({ minima: maxima.map((peak) => -peak), maxima }, window, options);
}
