import { STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';

function getSmoothingFactor(cutoffHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / STORED_SAMPLE_RATE_HZ);
}

/**
 * Returns a source of noise that falls by 6 dB per octave below lowCutoffHz and by 12 dB per
 * octave above highCutoffHz, as chest sounds do. Its peaks are near 1.
 */
export function createBandNoise(
  getRandom: () => number,
  lowCutoffHz: number,
  highCutoffHz: number,
): () => number {
  const lowFactor = getSmoothingFactor(lowCutoffHz);
  const highFactor = getSmoothingFactor(highCutoffHz);
  const scale = (3 * (1 + lowCutoffHz / highCutoffHz)) / Math.sqrt(highFactor);
  let firstPole = 0;
  let secondPole = 0;
  let baseline = 0;

  return () => {
    firstPole += highFactor * (getRandom() - 0.5 - firstPole);
    secondPole += highFactor * (firstPole - secondPole);
    baseline += lowFactor * (secondPole - baseline);
    return scale * (secondPole - baseline);
  };
}
