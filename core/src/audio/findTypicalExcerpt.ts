import { getBlockPeaks, getQuantile } from './samples';

/**
 * Returns the start index of the excerpt with the median peak, which avoids both handling
 * artifacts and dropouts.
 */
export function findTypicalExcerpt(samples: Float32Array, excerptLength: number): number {
  if (!(excerptLength >= 1 && excerptLength < samples.length)) return 0;
  const excerptCount = Math.floor(samples.length / excerptLength);
  // The remainder is skipped at the start, where the chestpiece is still settling.
  const offset = samples.length - excerptCount * excerptLength;
  const peaks = getBlockPeaks(samples.subarray(offset), excerptLength);
  const medianPeak = getQuantile(
    peaks.filter((peak) => peak > 0),
    0.5,
  );
  return offset + peaks.indexOf(medianPeak) * excerptLength;
}
