import {
  AudioInputError,
  cancelNoise,
  concatenateSamples,
  decodeWavAtRate,
  getPeak,
  readWavHeader,
} from '@thrum/core/audio';
import { MIN_ANALYSIS_SEC, type Beat, type UnreadableReason } from '@thrum/core/records';
import type { InferenceSession } from 'onnxruntime-node';
import { combineLoudnessDb } from './loudness';
import { measureSystolicLevels, type SystolicLevels } from './murmurLevel';
import { NETWORK_SAMPLE_RATE_HZ, runNetworks, type MurmurLogits } from './network';
import { findUnreadableReason } from './readability';
import { decodeRhythm, getHeartRateBpm, sumDurationsSec, type BeatInterval } from './rhythm';
import { isDenoisedHeartbeatPlausible, isHeartbeatPlausible } from './verification';

/** Noise reduction turns steady noise into bursts, some runs of which pass for beats. */
const MIN_DENOISED_CLEAN_FRACTION = 0.8;

export interface HeartMeasurement extends SystolicLevels {
  status: 'done';
  beats: Beat[];
  intervals: BeatInterval[];
  heartRateBpm: number;
  logits: MurmurLogits;
  heartbeatLogit: number;
  /** How far the murmur, if any, stands out from diastole. It decides grade 3 or louder. */
  loudnessDb: number;
  isDenoised: boolean;
}

/** What the audio alone says, before calibration and the exam findings. */
export type Measurement =
  HeartMeasurement | { status: 'unreadable'; unreadableReason: UnreadableReason };

/** Returns samples at NETWORK_SAMPLE_RATE_HZ. Throws AudioInputError for unusable wavBytes. */
export function decodeSamples(wavBytes: Uint8Array): Float32Array {
  const header = readWavHeader(wavBytes);
  const { durationSec } = header;
  if (durationSec < MIN_ANALYSIS_SEC) {
    const displayedSec = Math.floor(durationSec * 10) / 10;
    throw new AudioInputError(
      'audio_too_short',
      `This recording is ${displayedSec} seconds long. Record at least ${MIN_ANALYSIS_SEC} seconds.`,
    );
  }
  return decodeWavAtRate(header, NETWORK_SAMPLE_RATE_HZ);
}

async function measureHeartSounds(
  networks: InferenceSession[],
  samples: Float32Array,
): Promise<Measurement> {
  const peak = getPeak(samples);
  if (peak === 0) {
    return { status: 'unreadable', unreadableReason: 'silence' };
  }
  const normalizedSamples = samples.map((sample) => sample / peak);
  const output = await runNetworks(networks, normalizedSamples);
  const { stateProbabilities, framePowers, logits, heartbeatLogit } = output;
  const rhythm = decodeRhythm(stateProbabilities);
  const unreadableReason = findUnreadableReason(rhythm, samples.length / NETWORK_SAMPLE_RATE_HZ);
  if (unreadableReason !== null) {
    return { status: 'unreadable', unreadableReason };
  }
  if (!isHeartbeatPlausible({ heartbeatLogit, logits, intervals: rhythm.intervals })) {
    return { status: 'unreadable', unreadableReason: 'no_heartbeat' };
  }
  return {
    status: 'done',
    beats: rhythm.beats,
    intervals: rhythm.intervals,
    heartRateBpm: Math.round(getHeartRateBpm(rhythm.intervals)),
    logits,
    heartbeatLogit,
    loudnessDb: combineLoudnessDb(output.measuredLoudnessDb, output.estimatedLoudnessDb),
    ...measureSystolicLevels(framePowers, rhythm.beats),
    isDenoised: false,
  };
}

/** Runs the first second through twice, so that the canceller has adapted when the audio starts. */
function denoiseSamples(samples: Float32Array): Float32Array {
  const leadIn = samples.subarray(0, NETWORK_SAMPLE_RATE_HZ);
  const output = cancelNoise(concatenateSamples([leadIn, samples]), NETWORK_SAMPLE_RATE_HZ);
  return output.subarray(leadIn.length);
}

/** With noiseCancel, unreadable samples get a second, stricter attempt after noise reduction. */
export async function measureSamples(
  networks: InferenceSession[],
  samples: Float32Array,
  { noiseCancel }: { noiseCancel: boolean },
): Promise<Measurement> {
  const measurement = await measureHeartSounds(networks, samples);
  if (measurement.status === 'done' || !noiseCancel) {
    return measurement;
  }
  const denoised = await measureHeartSounds(networks, denoiseSamples(samples));
  const minCleanSec = (MIN_DENOISED_CLEAN_FRACTION * samples.length) / NETWORK_SAMPLE_RATE_HZ;
  return denoised.status === 'done' &&
    sumDurationsSec(denoised.intervals) >= minCleanSec &&
    isDenoisedHeartbeatPlausible(denoised)
    ? { ...denoised, isDenoised: true }
    : measurement;
}
