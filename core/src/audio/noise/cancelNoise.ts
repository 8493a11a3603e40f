import { chainProcessors, processToEnd, type StreamProcessor } from '../StreamProcessor';
import { createHumCanceller } from './humCanceller';
import { createSpectralGate } from './spectralGate';

/**
 * Removes mains hum, rumble and hiss, after about half a second of adaptation. It keeps steady
 * sound that is confined to the murmur band. sampleRateHz must be a multiple of 50.
 */
export function createNoiseCanceller(sampleRateHz: number): StreamProcessor {
  if (!(sampleRateHz > 0 && sampleRateHz % 50 === 0)) {
    throw new RangeError(`sampleRateHz must be a multiple of 50, received ${sampleRateHz}`);
  }
  return chainProcessors([createHumCanceller(sampleRateHz), createSpectralGate(sampleRateHz)]);
}

/** Returns a buffer of the same length and timing as samples. */
export function cancelNoise(samples: Float32Array, sampleRateHz: number): Float32Array {
  return processToEnd(createNoiseCanceller(sampleRateHz), samples);
}
