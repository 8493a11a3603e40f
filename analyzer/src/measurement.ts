import { AudioInputError, decodeWav, getPeak, resample } from '@thrum/core/audio';
import { MIN_ANALYSIS_SEC, type Beat, type UnreadableReason } from '@thrum/core/records';
import type { InferenceSession } from 'onnxruntime-node';
import { measureMurmurLevelDb } from './murmurLevel';
import { NETWORK_SAMPLE_RATE_HZ, runNetworks, type MurmurLogits } from './network';
import { findUnreadableReason } from './readability';
import { decodeRhythm, getHeartRateBpm } from './rhythm';

export interface HeartMeasurement {
  status: 'done';
  beats: Beat[];
  heartRateBpm: number;
  logits: MurmurLogits;
  murmurLevelDb: number;
}

/** What the audio alone says, before calibration and the exam findings. */
export type Measurement =
  HeartMeasurement | { status: 'unreadable'; unreadableReason: UnreadableReason };

/** Returns samples at NETWORK_SAMPLE_RATE_HZ. Throws AudioInputError for unusable wavBytes. */
export function decodeSamples(wavBytes: Uint8Array): Float32Array {
  const { samples, sampleRateHz } = decodeWav(wavBytes);
  const durationSec = samples.length / sampleRateHz;
  if (durationSec < MIN_ANALYSIS_SEC) {
    const displayedSec = Math.floor(durationSec * 10) / 10;
    throw new AudioInputError(
      'audio_too_short',
      `This recording is ${displayedSec} seconds long. Record at least ${MIN_ANALYSIS_SEC} seconds.`,
    );
  }
  return resample(samples, sampleRateHz, NETWORK_SAMPLE_RATE_HZ);
}

export async function measureSamples(
  networks: InferenceSession[],
  samples: Float32Array,
): Promise<Measurement> {
  const peak = getPeak(samples);
  if (peak === 0) {
    return { status: 'unreadable', unreadableReason: 'silence' };
  }
  const normalizedSamples = samples.map((sample) => sample / peak);
  const { stateProbabilities, framePowers, logits } = await runNetworks(
    networks,
    normalizedSamples,
  );
  const rhythm = decodeRhythm(stateProbabilities);
  const unreadableReason = findUnreadableReason(rhythm, samples.length / NETWORK_SAMPLE_RATE_HZ);
  if (unreadableReason !== null) {
    return { status: 'unreadable', unreadableReason };
  }
  return {
    status: 'done',
    beats: rhythm.beats,
    heartRateBpm: Math.round(getHeartRateBpm(rhythm.intervalsSec)),
    logits,
    murmurLevelDb: measureMurmurLevelDb(framePowers, rhythm.beats),
  };
}
