import FFT from 'fft.js';
import type { StreamProcessor } from '../StreamProcessor';
import { createBlockProcessor } from './blockProcessor';
import { NoiseFloorTracker } from './NoiseFloorTracker';

const FRAME_SEC = 0.032;
/** First FFT bin of each band; a bin is about 31 Hz wide. Wide bands have steadier noise power. */
const BAND_START_BINS = [0, 2, 9, 15, 22, 32, 46];
/**
 * From the second band up to this bin (690 Hz), steady sound may be a continuous murmur. It counts
 * as noise only up to the density of the band that starts here, times REFERENCE_DENSITY_MARGIN.
 */
const REFERENCE_START_BIN = 22;
const REFERENCE_DENSITY_MARGIN = 1.2;
/** Band power, as a multiple of its floor, up to which the band is treated as noise. */
const THRESHOLD_RATIO = 3;
/** Rumble falls into the two bins of the lowest band, so that band's power varies more. */
const LOWEST_BAND_THRESHOLD_RATIO = 13;
const MIN_BAND_GAIN = 0.1;

interface Band {
  startBin: number;
  endBin: number;
  floorTracker: NoiseFloorTracker;
}

interface BandLevel {
  power: number;
  floor: number;
}

function measureBand(spectrum: Float64Array, { startBin, endBin, floorTracker }: Band): BandLevel {
  let power = 0;
  for (let index = 2 * startBin; index < 2 * endBin; index++) {
    power += spectrum[index] * spectrum[index];
  }
  return { power, floor: floorTracker.addLevel(power) };
}

function getThreshold({ startBin, endBin }: Band, floor: number, referenceDensity: number): number {
  if (startBin === 0) return LOWEST_BAND_THRESHOLD_RATIO * floor;
  if (startBin >= REFERENCE_START_BIN) return THRESHOLD_RATIO * floor;
  const maxFloor = REFERENCE_DENSITY_MARGIN * referenceDensity * (endBin - startBin);
  return THRESHOLD_RATIO * Math.min(floor, maxFloor);
}

function getBandGain(power: number, threshold: number): number {
  if (power <= threshold) return MIN_BAND_GAIN;
  // The steep curve leaves a soft murmur that is 2 dB above the threshold almost unchanged.
  return Math.max(MIN_BAND_GAIN, 1 - (threshold / power) ** 6);
}

/**
 * Writes the Hartley transform of the attenuated signal to coefficients. That transform is its
 * own inverse, so a second real FFT restores the signal at half the cost of a complex inverse FFT.
 */
function attenuateBands(spectrum: Float64Array, bands: Band[], coefficients: Float64Array): void {
  const frameLength = coefficients.length;
  let referenceDensity = 0;
  // Downward, so that the reference band is measured before the murmur bands.
  for (let bandIndex = bands.length - 1; bandIndex >= 0; bandIndex--) {
    const band = bands[bandIndex];
    const { power, floor } = measureBand(spectrum, band);
    if (band.startBin === REFERENCE_START_BIN)
      referenceDensity = floor / (band.endBin - band.startBin);
    const scale = getBandGain(power, getThreshold(band, floor, referenceDensity)) / frameLength;
    for (let bin = band.startBin; bin < band.endBin; bin++) {
      const real = scale * spectrum[2 * bin];
      const imaginary = scale * spectrum[2 * bin + 1];
      coefficients[bin] = real - imaginary;
      coefficients[(frameLength - bin) % frameLength] = real + imaginary;
    }
  }
}

function convertToHartley(spectrum: Float64Array, coefficients: Float64Array): void {
  const frameLength = coefficients.length;
  coefficients[0] = spectrum[0];
  for (let bin = frameLength / 2; bin > 0; bin--) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    coefficients[bin] = real - imaginary;
    coefficients[frameLength - bin] = real + imaginary;
  }
}

function taperEdges(frame: Float64Array, taper: readonly number[]): void {
  const lastIndex = frame.length - 1;
  for (let index = taper.length - 1; index >= 0; index--) {
    const weight = taper[index];
    frame[index] *= weight;
    frame[lastIndex - index] *= weight;
  }
}

/** Attenuates each frequency band while its power is near that band's noise floor. */
export function createSpectralGate(sampleRateHz: number): StreamProcessor {
  const frameLength = 1 << Math.round(Math.log2(FRAME_SEC * sampleRateHz));
  const overlapLength = frameLength / 4;
  const hopLength = frameLength - overlapLength;
  // Applied before and after the transform; the squares of two overlapping tapers sum to 1.
  const taper = Array.from({ length: overlapLength }, (_, index) =>
    Math.sin((Math.PI * (index + 0.5)) / (2 * overlapLength)),
  );
  const binCount = frameLength / 2 + 1;
  const bands = BAND_START_BINS.filter((bin) => bin < binCount).map((startBin, index, bins) => ({
    startBin,
    endBin: bins[index + 1] ?? binCount,
    floorTracker: new NoiseFloorTracker(hopLength / sampleRateHz),
  }));
  const fft = new FFT(frameLength);
  const frame = new Float64Array(frameLength);
  const spectrum = new Float64Array(2 * frameLength);
  const inputOverlap = new Float32Array(overlapLength);
  const outputOverlap = new Float64Array(overlapLength);

  return createBlockProcessor(hopLength, overlapLength, (block) => {
    frame.set(inputOverlap);
    frame.set(block, overlapLength);
    inputOverlap.set(block.subarray(-overlapLength));

    taperEdges(frame, taper);
    fft.realTransform(spectrum, frame);
    attenuateBands(spectrum, bands, frame);
    fft.realTransform(spectrum, frame);
    convertToHartley(spectrum, frame);
    taperEdges(frame, taper);

    for (let index = 0; index < overlapLength; index++) frame[index] += outputOverlap[index];
    block.set(frame.subarray(0, hopLength));
    outputOverlap.set(frame.subarray(hopLength));
  });
}
