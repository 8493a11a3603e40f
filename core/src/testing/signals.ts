import { concatenateSamples, getRms, STORED_SAMPLE_RATE_HZ } from '../audio/samples';
import type { StreamProcessor } from '../audio/StreamProcessor';
import { createSeededRandom } from './seededRandom';

export function createTone(
  frequencyHz: number,
  { durationSec = 1, sampleRateHz = STORED_SAMPLE_RATE_HZ, amplitude = 0.5 } = {},
): Float32Array {
  return new Float32Array(Math.round(durationSec * sampleRateHz)).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

/** Returns white noise through a one-pole low-pass filter; a smoothingFactor of 1 leaves it white. */
export function createNoise(sampleCount: number, smoothingFactor = 1): Float32Array {
  const getRandom = createSeededRandom(7);
  let value = 0;
  return new Float32Array(sampleCount).map(
    () => (value += smoothingFactor * (getRandom() - 0.5 - value)),
  );
}

export function measureLevelDb(samples: Float32Array, reference: Float32Array): number {
  return 20 * Math.log10(getRms(samples) / getRms(reference));
}

/** Returns the level of samples minus reference, relative to reference. */
export function measureErrorDb(samples: Float32Array, reference: Float32Array): number {
  return measureLevelDb(
    reference.map((value, index) => samples[index] - value),
    reference,
  );
}

/** Feeds processor chunks of chunkLengths, then the rest of samples, and flushes it. */
export function processInChunks(
  processor: StreamProcessor,
  samples: Float32Array,
  chunkLengths: number[],
): Float32Array {
  let offset = 0;
  const outputs = [...chunkLengths, samples.length].map((chunkLength) => {
    const chunk = samples.subarray(offset, offset + chunkLength);
    offset += chunkLength;
    return processor.processChunk(chunk);
  });
  return concatenateSamples([...outputs, processor.flush()]);
}
