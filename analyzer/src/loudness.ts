/** How far the measured loudness may exceed the network's estimate. */
const MAX_EXCESS_DB = 1.5;

/**
 * measuredDb is the more exact value in a clean recording. Noise, a fast rate or a continuous murmur
 * lowers it and a noise gate raises it, so estimatedDb bounds it. The bounds favour the higher
 * value, because a missed loud murmur delays treatment.
 */
export function combineLoudnessDb(measuredDb: number, estimatedDb: number): number {
  return Math.min(Math.max(measuredDb, estimatedDb), estimatedDb + MAX_EXCESS_DB);
}
