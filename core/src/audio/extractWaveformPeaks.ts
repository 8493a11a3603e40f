import { MAX_WAVEFORM_PEAK_COUNT, WAVEFORM_PEAK_SEC, type Recording } from '../records/recording';
import { filterRecording } from './filterRecording';
import { getBlockPeaks, getPeak, getQuantile, STORED_SAMPLE_RATE_HZ } from './samples';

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

/** Returns the heart-filtered envelope of a typical excerpt, normalized to [0, 1]. */
export function extractWaveformPeaks(
  storedSamples: Float32Array,
): Pick<Recording, 'waveformPeaks' | 'waveformStartSec'> {
  const blockLength = Math.round(WAVEFORM_PEAK_SEC * STORED_SAMPLE_RATE_HZ);
  const excerptLength = MAX_WAVEFORM_PEAK_COUNT * blockLength;
  const startIndex = findTypicalExcerpt(storedSamples, excerptLength);
  const excerpt = filterRecording(storedSamples.subarray(startIndex, startIndex + excerptLength), {
    filterMode: 'heart',
    noiseCancel: false,
  });
  const peaks = getBlockPeaks(excerpt, blockLength);
  // One 16-bit step bounds the scale, so that the rounding error of silence stays flat.
  const fullScale = Math.max(getPeak(peaks), 2 ** -15);
  return {
    waveformPeaks: Array.from(peaks, (peak) => Math.round((100 * peak) / fullScale) / 100),
    waveformStartSec: startIndex / STORED_SAMPLE_RATE_HZ,
  };
}
