import type { Recording } from '../records/recording';
import { createHeartLowPassFilter, createHighPassFilter } from './filters';
import { createNoiseCanceller } from './noise/cancelNoise';
import { STORED_SAMPLE_RATE_HZ } from './samples';
import { chainProcessors, processToEnd, type StreamProcessor } from './StreamProcessor';

/** Applied for display and playback only; stored audio is unprocessed. */
export type AudioSettings = Pick<Recording, 'gain' | 'filterMode' | 'noiseCancel'>;
export type FilterSettings = Omit<AudioSettings, 'gain'>;

export function createFilterChain({ filterMode, noiseCancel }: FilterSettings): StreamProcessor {
  const stages = [createHighPassFilter()];
  // The canceller measures noise above the murmur band, so it precedes the low-pass filter.
  if (noiseCancel) stages.push(createNoiseCanceller(STORED_SAMPLE_RATE_HZ));
  if (filterMode === 'heart') stages.push(createHeartLowPassFilter());
  return chainProcessors(stages);
}

/** Applies every setting except gain, so that a gain change does not repeat this work. */
export function filterRecording(
  storedSamples: Float32Array,
  settings: FilterSettings,
): Float32Array {
  return processToEnd(createFilterChain(settings), storedSamples);
}
