import {
  assertAnalyzableDuration,
  cancelNoise,
  concatenateSamples,
  decodeWavAtRate,
  getPeak,
  readWavHeader,
} from '@thrum/core/audio';
import type { Beat, UnreadableReason } from '@thrum/core/records';
import { decodeDoubtfulBeats } from './doubtfulBeats';
import { selectMurmurEvidence, type MurmurEvidence } from './murmurEvidence';
import { MAX_SOFT_LEVEL_DB, measureSystolicLevels, type SystolicLevels } from './murmurLevel';
import { NETWORK_SAMPLE_RATE_HZ, runNetworks, type Networks } from './network';
import { findUnreadableReason } from './readability';
import {
  decodeRhythm,
  getHeartRateBpm,
  sumWeightedDurationsSec,
  type BeatInterval,
} from './rhythm';

/** Noise reduction turns some noise into bursts, which pass for doubtful beats. */
const MIN_DENOISED_WEIGHTED_FRACTION = 0.3;

export interface HeartMeasurement extends MurmurEvidence, SystolicLevels {
  status: 'done';
  beats: Beat[];
  intervals: BeatInterval[];
  heartRateBpm: number;
  heartbeatLogit: number;
  hasDoubtfulBeats: boolean;
  hasBreathNoise: boolean;
  hasLimitedBandwidth: boolean;
  isDenoised: boolean;
}

/** What the audio alone says, before calibration and the exam findings. */
export type Measurement =
  HeartMeasurement | { status: 'unreadable'; unreadableReason: UnreadableReason };

/** Returns samples at NETWORK_SAMPLE_RATE_HZ. Throws AudioInputError for unusable wavBytes. */
export function decodeSamples(wavBytes: Uint8Array): Float32Array {
  const header = readWavHeader(wavBytes);
  assertAnalyzableDuration(header.durationSec);
  return decodeWavAtRate(header, NETWORK_SAMPLE_RATE_HZ);
}

async function measureHeartSounds(networks: Networks, samples: Float32Array): Promise<Measurement> {
  const peak = getPeak(samples);
  const output = await runNetworks(
    networks,
    samples.map((sample) => sample / (peak || 1)),
  );
  const durationSec = samples.length / NETWORK_SAMPLE_RATE_HZ;
  const clearBeats = decodeRhythm(output.stateProbabilities);
  const isClear = findUnreadableReason({ peak, durationSec, ...clearBeats }) === null;
  const { beats, intervals } = isClear ? clearBeats : (decodeDoubtfulBeats(output) ?? clearBeats);
  const unreadableReason = findUnreadableReason({ peak, durationSec, intervals });
  if (unreadableReason !== null) {
    return { status: 'unreadable', unreadableReason };
  }
  const evidence = selectMurmurEvidence(output, intervals);
  const { startSec, endSec } = evidence.murmurSpan;
  const murmurBeats = beats.filter(
    (beat) => beat.s1StartSec >= startSec && beat.s1StartSec < endSec,
  );
  const levels = measureSystolicLevels(output.framePowers, murmurBeats);
  return {
    status: 'done',
    beats,
    intervals,
    heartRateBpm: Math.round(getHeartRateBpm(intervals)),
    heartbeatLogit: output.whole.heartbeatLogit,
    hasDoubtfulBeats: !isClear,
    ...evidence,
    ...levels,
    loudnessDb:
      levels.murmurLevelDb > MAX_SOFT_LEVEL_DB ? evidence.maxLoudnessDb : evidence.loudnessDb,
    hasBreathNoise: output.hasBreathNoise,
    hasLimitedBandwidth: output.hasLimitedBandwidth,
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
  networks: Networks,
  samples: Float32Array,
  { noiseCancel }: { noiseCancel: boolean },
): Promise<Measurement> {
  const measurement = await measureHeartSounds(networks, samples);
  if (measurement.status === 'done' || !noiseCancel) {
    return measurement;
  }
  const denoised = await measureHeartSounds(networks, denoiseSamples(samples));
  const minWeightedSec = (MIN_DENOISED_WEIGHTED_FRACTION * samples.length) / NETWORK_SAMPLE_RATE_HZ;
  return denoised.status === 'done' && sumWeightedDurationsSec(denoised.intervals) >= minWeightedSec
    ? { ...denoised, isDenoised: true }
    : measurement;
}
