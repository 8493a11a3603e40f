import { filterRecording, STORED_SAMPLE_RATE_HZ, type PcmAudio } from '@thrum/core/audio';
import type { Recording } from '@thrum/core/records';
import { loadStoredSamples } from '@/services/sync/loadStoredSamples';
import type { SyncEngine } from '@/services/sync/SyncEngine';

/** One visit's four sites. */
const MAX_CACHED_COUNT = 4;

/** Keyed by account, so that no audio outlives a sign-out. Entries are in insertion order. */
const caches = new WeakMap<SyncEngine, Map<string, PcmAudio>>();

/** Resolves to the recording's audio with its filter settings applied and without gain. */
export async function loadRecordingAudio(
  sync: SyncEngine,
  { id, filterMode, noiseCancel }: Pick<Recording, 'id' | 'filterMode' | 'noiseCancel'>,
): Promise<PcmAudio> {
  const key = `${id} ${filterMode} ${noiseCancel}`;
  const cachedAudio = caches.get(sync)?.get(key);
  if (cachedAudio) return cachedAudio;

  const storedSamples = await loadStoredSamples(sync, id);
  const audio = {
    samples: filterRecording(storedSamples, { filterMode, noiseCancel }),
    sampleRateHz: STORED_SAMPLE_RATE_HZ,
  };
  const newestEntries = [...(caches.get(sync) ?? [])].slice(1 - MAX_CACHED_COUNT);
  caches.set(sync, new Map(newestEntries).set(key, audio));
  return audio;
}
