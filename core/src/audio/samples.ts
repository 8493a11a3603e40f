/** Sample rate of every stored recording. */
export const STORED_SAMPLE_RATE_HZ = 4000;

/** Mono audio; an amplitude of 1 is full scale. */
export interface PcmAudio {
  samples: Float32Array;
  sampleRateHz: number;
}

export function concatenateSamples(chunks: readonly Float32Array[]): Float32Array {
  const output = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}

/** Returns the largest absolute value, or 0 when samples is empty. */
export function getPeak(samples: Float32Array): number {
  const { length } = samples;
  let minimum = 0;
  let maximum = 0;
  for (let index = 0; index < length; index++) {
    const sample = samples[index];
    if (sample > maximum) maximum = sample;
    else if (sample < minimum) minimum = sample;
  }
  return Math.max(maximum, -minimum);
}

/** Returns the root mean square, or 0 when samples is empty. */
export function getRms(samples: Float32Array): number {
  const { length } = samples;
  let energy = 0;
  for (let index = 0; index < length; index++) energy += samples[index] * samples[index];
  return length === 0 ? 0 : Math.sqrt(energy / length);
}

export function getMean(samples: Float32Array): number {
  const { length } = samples;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += samples[index];
  return length === 0 ? 0 : sum / length;
}

/** Returns the peak of each consecutive block; the last block may be shorter than blockLength. */
export function getBlockPeaks(samples: Float32Array, blockLength: number): Float32Array {
  return new Float32Array(Math.ceil(samples.length / blockLength)).map((_, blockIndex) =>
    getPeak(samples.subarray(blockIndex * blockLength, (blockIndex + 1) * blockLength)),
  );
}

/** Returns the value below which fraction of values lie, or 0 when values is empty. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sortedValues = new Float32Array(values).sort();
  return sortedValues[Math.floor(fraction * (sortedValues.length - 1))] ?? 0;
}

/** Replaces each sample with (sample - offset) * scale. */
export function rescaleInPlace(samples: Float32Array, offset: number, scale: number): void {
  const { length } = samples;
  for (let index = 0; index < length; index++) samples[index] = (samples[index] - offset) * scale;
}
