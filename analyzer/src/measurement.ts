import {
  assertAnalyzableDuration,
  cancelNoise,
  concatenateSamples,
  decodeWavAtRate,
  getPeak,
  readWavHeader,
} from '@thrum/core/audio';
import type { Beat, UnreadableReason } from '@thrum/core/records';
import { decodeEnsemble, type DecodedOutput } from './decodeEnsemble';
import { selectMurmurEvidence, type MurmurEvidence } from './murmurEvidence';
import { MAX_SOFT_LEVEL_DB, measureSystolicLevels, type SystolicLevels } from './murmurLevel';
import { NETWORK_SAMPLE_RATE_HZ, runNetworks, type Networks } from './network';
import { findUnreadableReason, isHeartbeatVerified } from './readability';
import { getHeartRateBpm, type BeatInterval } from './rhythm';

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

function measureBeats({
  output,
  beats,
  intervals,
  hasDoubtfulBeats,
}: DecodedOutput): Omit<HeartMeasurement, 'isDenoised'> {
  const evidence = selectMurmurEvidence(output, intervals);
  const { startSec, endSec } = evidence.murmurSpan;
  const murmurBeats = beats.filter(
    (beat) => beat.s1StartSec >= startSec && beat.s1StartSec < endSec,
  );
  const { murmurLevelDb } = measureSystolicLevels(output.framePowers, murmurBeats);
  return {
    status: 'done',
    beats,
    intervals,
    heartRateBpm: Math.round(getHeartRateBpm(intervals)),
    heartbeatLogit: output.whole.heartbeatLogit,
    ...evidence,
    ...measureSystolicLevels(output.framePowers, beats),
    murmurLevelDb,
    loudnessDb: murmurLevelDb > MAX_SOFT_LEVEL_DB ? evidence.maxLoudnessDb : evidence.loudnessDb,
    hasDoubtfulBeats,
    hasBreathNoise: output.hasBreathNoise,
    hasLimitedBandwidth: output.hasLimitedBandwidth,
  };
}

async function measureHeartSounds(
  networks: Networks,
  samples: Float32Array,
  { isDenoised }: { isDenoised: boolean },
): Promise<Measurement> {
  const peak = getPeak(samples);
  const ensembleOutput = await runNetworks(
    networks,
    samples.map((sample) => sample / (peak || 1)),
  );
  const durationSec = samples.length / NETWORK_SAMPLE_RATE_HZ;
  const decodedOutput = decodeEnsemble(ensembleOutput, durationSec);
  const unreadableReason = findUnreadableReason({
    peak,
    durationSec,
    isDenoised,
    intervals: decodedOutput.intervals,
    hasDoubtfulBeats: decodedOutput.hasDoubtfulBeats,
    murmurLogit: decodedOutput.output.whole.logits.atLeastGrade1,
    heartbeatLogit: ensembleOutput.average.whole.heartbeatLogit,
    isVerified: isHeartbeatVerified(ensembleOutput.average),
  });
  return unreadableReason === null
    ? { ...measureBeats(decodedOutput), isDenoised }
    : { status: 'unreadable', unreadableReason };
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
  const measurement = await measureHeartSounds(networks, samples, { isDenoised: false });
  if (measurement.status === 'done' || !noiseCancel) {
    return measurement;
  }
  const denoisedMeasurement = await measureHeartSounds(networks, denoiseSamples(samples), {
    isDenoised: true,
  });
  return denoisedMeasurement.status === 'done' ? denoisedMeasurement : measurement;
}
