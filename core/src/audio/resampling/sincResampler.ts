import type { StreamProcessor } from '../StreamProcessor';
import { FirInputBuffer } from './FirInputBuffer';

/** Kernel radius in periods of the lower rate; the transition band is 0.45–0.55 of that rate. */
const RADIUS_PERIODS = 22;
/** Shape of the cosh window, a closed-form approximation of the Kaiser window. */
const WINDOW_SHAPE = 6;
/** Output positions are rounded down to 1/PHASE_COUNT of an input sample. */
const PHASE_COUNT = 2048;

/** Returns unity-gain taps for an output that lies fraction of a sample after the middle tap. */
function createKernel(radius: number, bandwidth: number, fraction: number): number[] {
  const taps = Array.from({ length: 2 * radius + 1 }, (_, tapIndex) => {
    const distance = tapIndex - radius - fraction;
    if (distance < -radius) return 0;
    const angle = Math.PI * bandwidth * distance;
    const window = Math.cosh(WINDOW_SHAPE * Math.sqrt(1 - (distance / radius) ** 2));
    return angle === 0 ? window : (window * Math.sin(angle)) / angle;
  });
  const sum = taps.reduce((total, tap) => total + tap);
  return taps.map((tap) => tap / sum);
}

/** Polyphase windowed-sinc resampling by any ratio, with no time shift. */
export function createSincResampler(inputRateHz: number, outputRateHz: number): StreamProcessor {
  const bandwidth = Math.min(1, outputRateHz / inputRateHz);
  const radius = Math.ceil(RADIUS_PERIODS / bandwidth);
  const buffer = new FirInputBuffer(radius);
  const kernels = new Array<number[] | undefined>(PHASE_COUNT);
  let outputCount = 0;

  function getInputPosition(outputIndex: number): number {
    return (outputIndex * inputRateHz) / outputRateHz;
  }

  function interpolateSample(position: number): number {
    const centerIndex = Math.floor(position);
    const phase = Math.floor((position - centerIndex) * PHASE_COUNT);
    const kernel = (kernels[phase] ??= createKernel(radius, bandwidth, phase / PHASE_COUNT));
    const input = buffer.samples;
    const offset = centerIndex - radius - buffer.startIndex;
    const tapCount = kernel.length;
    let sum = 0;
    for (let index = 0; index < tapCount; index++) sum += kernel[index] * input[offset + index];
    return sum;
  }

  function processChunk(chunk: Float32Array): Float32Array {
    buffer.appendChunk(chunk);
    const endPosition = buffer.startIndex + buffer.samples.length - radius;
    const readyCount = Math.ceil((endPosition * outputRateHz) / inputRateHz) - outputCount;
    const output = new Float32Array(Math.max(0, readyCount));
    for (let index = 0; index < readyCount; index++) {
      output[index] = interpolateSample(getInputPosition(outputCount++));
    }
    buffer.discardSamples(Math.floor(getInputPosition(outputCount)) - radius - buffer.startIndex);
    return output;
  }

  return { processChunk, flush: () => processChunk(buffer.createTrailingExtension()) };
}
