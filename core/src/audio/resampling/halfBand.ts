import type { StreamProcessor } from '../StreamProcessor';
import { FirInputBuffer } from './FirInputBuffer';

// Both filters are equiripple half-band designs, unrolled because Hermes has no JIT compiler.

/** Halves the sample rate. Aliases below 0.1125 of the input rate are at least 62 dB down. */
export function createHalfRateDecimator(): StreamProcessor {
  const radius = 5;
  const buffer = new FirInputBuffer(radius);

  function processChunk(chunk: Float32Array): Float32Array {
    buffer.appendChunk(chunk);
    const input = buffer.samples;
    const outputLength = Math.max(0, Math.ceil(input.length / 2) - radius);
    const output = new Float32Array(outputLength);
    for (let index = 0, center = radius; index < outputLength; index++, center += 2) {
      output[index] =
        0.5 * input[center] +
        0.3000322 * (input[center - 1] + input[center + 1]) -
        0.0607909 * (input[center - 3] + input[center + 3]) +
        0.0111548 * (input[center - 5] + input[center + 5]);
    }
    buffer.discardSamples(2 * outputLength);
    return output;
  }

  return { processChunk, flush: () => processChunk(buffer.createTrailingExtension()) };
}

/** Doubles the sample rate. Images of content below 0.34 of the input rate are 67 dB down. */
export function doubleSampleRate(samples: Float32Array): Float32Array {
  const radius = 6;
  const buffer = new FirInputBuffer(radius);
  buffer.appendChunk(samples);
  buffer.appendChunk(buffer.createTrailingExtension());
  const input = buffer.samples;
  const outputLength = 2 * samples.length;
  const output = new Float32Array(outputLength);
  for (let index = 0, center = radius; index < outputLength; index += 2, center++) {
    output[index] = input[center];
    output[index + 1] =
      0.6251612 * (input[center] + input[center + 1]) -
      0.1798582 * (input[center - 1] + input[center + 2]) +
      0.0795016 * (input[center - 2] + input[center + 3]) -
      0.0347492 * (input[center - 3] + input[center + 4]) +
      0.0129344 * (input[center - 4] + input[center + 5]) -
      0.0034242 * (input[center - 5] + input[center + 6]);
  }
  return output;
}
