import { decodeWav, resampleAudio, STORED_SAMPLE_RATE_HZ } from '@thrum/core/audio';
import type { SyncEngine } from './SyncEngine';

/** Resolves to a recording's unprocessed samples at STORED_SAMPLE_RATE_HZ. */
export async function loadStoredSamples(
  sync: Pick<SyncEngine, 'getRecordingAudio'>,
  recordingId: string,
): Promise<Float32Array> {
  const { samples, sampleRateHz } = decodeWav(await sync.getRecordingAudio(recordingId));
  return resampleAudio(samples, sampleRateHz, STORED_SAMPLE_RATE_HZ);
}
