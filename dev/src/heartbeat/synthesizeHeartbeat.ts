import { resampleAudio, STORED_SAMPLE_RATE_HZ, type PcmAudio } from '@thrum/core/audio';
import type { Beat } from '@thrum/core/records';
import { DEFAULT_HEART_RATE_BPM, DEFAULT_SEED, HeartbeatSynthesizer } from './HeartbeatSynthesizer';
import type { HeartbeatPreset } from './presets';
import { createRhythm } from './rhythm';

interface HeartbeatOptions {
  preset: HeartbeatPreset;
  durationSec: number;
  sampleRateHz?: number;
  heartRateBpm?: number;
  seed?: number;
}

/** The same seed gives the same sound at every sampleRateHz. */
export function synthesizeHeartbeat({
  preset,
  durationSec,
  sampleRateHz = STORED_SAMPLE_RATE_HZ,
  heartRateBpm,
  seed,
}: HeartbeatOptions): PcmAudio {
  const sampleCount = Math.round(durationSec * STORED_SAMPLE_RATE_HZ);
  const samples = new HeartbeatSynthesizer(heartRateBpm, seed).generateSamples(sampleCount, preset);
  return { samples: resampleAudio(samples, STORED_SAMPLE_RATE_HZ, sampleRateHz), sampleRateHz };
}

/** Returns the complete beats of synthesizeHeartbeat's output for the same options. */
export function listHeartbeatBeats({
  preset,
  durationSec,
  heartRateBpm = DEFAULT_HEART_RATE_BPM,
  seed = DEFAULT_SEED,
}: HeartbeatOptions): Beat[] {
  if (preset === 'noise' || preset === 'silence') return [];
  const getNextBeat = createRhythm(heartRateBpm, seed);
  const beats: Beat[] = [];
  for (let beat = getNextBeat(); beat.s2EndSec <= durationSec; beat = getNextBeat()) {
    const { s1StartSec, s1EndSec, s2StartSec, s2EndSec } = beat;
    beats.push({ s1StartSec, s1EndSec, s2StartSec, s2EndSec });
  }
  return beats;
}
