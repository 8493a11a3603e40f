import { filterRecording, STORED_SAMPLE_RATE_HZ, type PcmAudio } from '@thrum/core/audio';
import type { Recording } from '@thrum/core/records';
import { isStorageFull } from '@/services/database/errors';
import { AudioUnavailableError } from '@/services/sync/errors';
import { loadStoredSamples, type RecordingAudioStore } from '@/services/sync/RecordingAudioStore';
import { describeSaveError } from '@/store/api';

/** One visit's four sites. */
const MAX_CACHED_COUNT = 4;

/** Keyed by account, so that no audio outlives a sign-out. Entries are in insertion order. */
const caches = new WeakMap<RecordingAudioStore, Map<string, PcmAudio>>();

/** Resolves to the recording's audio with its filter settings applied and without gain. */
export async function loadRecordingAudio(
  audioStore: RecordingAudioStore,
  { id, filterMode, noiseCancel }: Pick<Recording, 'id' | 'filterMode' | 'noiseCancel'>,
): Promise<PcmAudio> {
  const key = `${id} ${filterMode} ${noiseCancel}`;
  const cachedAudio = caches.get(audioStore)?.get(key);
  if (cachedAudio) return cachedAudio;

  const storedSamples = await loadStoredSamples(audioStore, id);
  const audio = {
    samples: filterRecording(storedSamples, { filterMode, noiseCancel }),
    sampleRateHz: STORED_SAMPLE_RATE_HZ,
  };
  const newestEntries = [...(caches.get(audioStore) ?? [])].slice(1 - MAX_CACHED_COUNT);
  caches.set(audioStore, new Map(newestEntries).set(key, audio));
  return audio;
}

/** Returns the text for users after a recording failed to load, play or share. */
export function describeAudioError(error: unknown): string {
  if (error instanceof AudioUnavailableError) return error.userMessage;
  if (isStorageFull(error)) return describeSaveError({ name: 'StorageFullError' });
  return 'Couldn’t open this recording. Please try again.';
}
