import FFT from 'fft.js';
import { createHalfRateDecimator } from './resampling/halfBand';
import { concatenateSamples, getQuantile, STORED_SAMPLE_RATE_HZ } from './samples';
import { processToEnd } from './StreamProcessor';

export const SPECTROGRAM_MAX_HZ = 600;

const DYNAMIC_RANGE_DB = 40;
const MAX_LEVEL = 255;
const ANALYSIS_RATE_HZ = STORED_SAMPLE_RATE_HZ / 2;
const FRAME_LENGTH = 64;
const HOP_LENGTH = 32;
const ROW_COUNT = Math.ceil((SPECTROGRAM_MAX_HZ * FRAME_LENGTH) / ANALYSIS_RATE_HZ);
/** This quantile of the columns' peak powers is MAX_LEVEL, so one artifact cannot dim the rest. */
const REFERENCE_QUANTILE = 0.98;

export interface Spectrogram {
  /** Columns of 16 ms that span the input; at least 1. */
  width: number;
  height: number;
  /** Row-major, from SPECTROGRAM_MAX_HZ down to 0 Hz; 0–255 covers 40 dB. */
  levels: Uint8Array;
}

function computePowers(
  samples: Float32Array,
  width: number,
): { powers: Float32Array; columnPeaks: Float32Array } {
  // The padding centers each frame on its column.
  const paddedSamples = concatenateSamples([
    new Float32Array((FRAME_LENGTH - HOP_LENGTH) / 2),
    samples,
    new Float32Array(FRAME_LENGTH),
  ]);
  const hannWindow = Array.from(
    { length: FRAME_LENGTH },
    (_, index) => Math.sin((Math.PI * index) / FRAME_LENGTH) ** 2,
  );
  const fft = new FFT(FRAME_LENGTH);
  const frame = new Float64Array(FRAME_LENGTH);
  const spectrum = new Float64Array(2 * FRAME_LENGTH);
  const powers = new Float32Array(width * ROW_COUNT);
  const columnPeaks = new Float32Array(width);
  for (let column = 0; column < width; column++) {
    const offset = column * HOP_LENGTH;
    for (let index = 0; index < FRAME_LENGTH; index++) {
      frame[index] = paddedSamples[offset + index] * hannWindow[index];
    }
    fft.realTransform(spectrum, frame);
    for (let bin = 0; bin < ROW_COUNT; bin++) {
      const real = spectrum[2 * bin];
      const imaginary = spectrum[2 * bin + 1];
      const power = real * real + imaginary * imaginary;
      powers[(ROW_COUNT - 1 - bin) * width + column] = power;
      if (power > columnPeaks[column]) columnPeaks[column] = power;
    }
  }
  return { powers, columnPeaks };
}

/** samples must be at STORED_SAMPLE_RATE_HZ. The levels do not depend on gain. */
export function computeSpectrogram(samples: Float32Array): Spectrogram {
  const decimatedSamples = processToEnd(createHalfRateDecimator(), samples);
  const width = Math.max(1, Math.ceil(decimatedSamples.length / HOP_LENGTH));
  const { powers, columnPeaks } = computePowers(decimatedSamples, width);
  const referencePower = getQuantile(columnPeaks, REFERENCE_QUANTILE);
  const levelsPerDecade = (10 * MAX_LEVEL) / DYNAMIC_RANGE_DB;
  // Uint8ClampedArray clamps to 0–255 and stores the NaN of digital silence as 0.
  const levels = new Uint8ClampedArray(powers.length);
  for (let index = 0; index < width * ROW_COUNT; index++) {
    levels[index] = MAX_LEVEL + levelsPerDecade * Math.log10(powers[index] / referencePower);
  }
  return { width, height: ROW_COUNT, levels: new Uint8Array(levels.buffer) };
}
