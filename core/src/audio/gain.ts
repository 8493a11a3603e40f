import { MAX_GAIN, MIN_GAIN } from '../records/limits';
import { getBlockPeaks, getQuantile, STORED_SAMPLE_RATE_HZ } from './samples';

/** Amplified samples up to this amplitude pass the limiter unchanged. */
const LIMITER_THRESHOLD = 0.8;

/** Continues the identity with equal slope at LIMITER_THRESHOLD, and approaches 1. */
function limitMagnitude(magnitude: number): number {
  const headroom = 1 - LIMITER_THRESHOLD;
  return LIMITER_THRESHOLD + headroom * Math.tanh((magnitude - LIMITER_THRESHOLD) / headroom);
}

/** Returns samples multiplied by gain and soft-limited to [-1, 1]. */
export function applyGain(samples: Float32Array, gain: number): Float32Array {
  if (!(gain >= MIN_GAIN && gain <= MAX_GAIN)) {
    throw new RangeError(`gain must be between ${MIN_GAIN} and ${MAX_GAIN}, received ${gain}`);
  }
  const { length } = samples;
  const upperThreshold = LIMITER_THRESHOLD;
  const lowerThreshold = -LIMITER_THRESHOLD;
  const output = new Float32Array(length);
  for (let index = 0; index < length; index++) {
    const amplifiedSample = samples[index] * gain;
    if (amplifiedSample > upperThreshold) output[index] = limitMagnitude(amplifiedSample);
    else if (amplifiedSample < lowerThreshold) output[index] = -limitMagnitude(-amplifiedSample);
    else output[index] = amplifiedSample;
  }
  return output;
}

/** Returns the gain that brings a typical beat, not an artifact, up to the limiter; Infinity for silence. */
export function getListeningGain(storedSamples: Float32Array): number {
  return LIMITER_THRESHOLD / getQuantile(getBlockPeaks(storedSamples, STORED_SAMPLE_RATE_HZ), 0.75);
}
