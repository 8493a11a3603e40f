import { extractWaveformPeaks } from '@thrum/core/audio';
import { SITES, type Analysis, type Recording, type Site } from '@thrum/core/records';
import {
  createAnalysisFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
} from '@thrum/core/testing';
import { listHeartbeatBeats, synthesizeHeartbeat, type HeartbeatPreset } from '../heartbeat';

/** Indexed by Levine grade. */
const GRADE_PRESETS: HeartbeatPreset[] = [
  'normal',
  'soft',
  'soft',
  'moderate',
  'loud',
  'loud',
  'loud',
];

export interface SampleSite {
  /** The model's grade; null makes the recording unreadable. */
  grade: number | null;
  recording?: Partial<Recording>;
  analysis?: Partial<Analysis>;
}

interface SampleRecording {
  recording: Recording;
  analysis: Analysis;
  samples: Float32Array;
}

/** Returns synthetic audio and an analysis of it with sampleSite.grade. */
export function createSampleRecording(site: Site, sampleSite: SampleSite): SampleRecording {
  const { grade } = sampleSite;
  const siteIndex = SITES.indexOf(site);
  const heartbeat = {
    preset: grade === null ? 'noise' : GRADE_PRESETS[grade],
    durationSec: sampleSite.recording?.durationSec ?? 15,
    heartRateBpm: sampleSite.analysis?.heartRateBpm ?? 111 - 2 * siteIndex,
    seed: siteIndex + 1,
  };
  const { samples } = synthesizeHeartbeat(heartbeat);
  const recording = createRecordingFixture({
    id: `recording-${site}`,
    site,
    inputName: 'Simulated stethoscope',
    ...extractWaveformPeaks(samples),
    ...sampleSite.recording,
  });
  const identity = { id: `analysis-${site}`, recordingId: recording.id };
  if (grade === null) {
    const analysis = createUngradedAnalysisFixture({
      ...identity,
      unreadableReason: 'too_noisy',
      ...sampleSite.analysis,
    });
    return { recording, analysis, samples };
  }

  const murmurTiming = grade > 0 ? (sampleSite.analysis?.murmurTiming ?? 'systolic') : null;
  const analysis = createAnalysisFixture({
    ...identity,
    rhythm: 'regular',
    murmurPresent: grade > 0,
    levineGrade: grade,
    murmurTiming,
    confidence: 0.82 + 0.03 * siteIndex,
    heartRateBpm: heartbeat.heartRateBpm,
    beats: listHeartbeatBeats(heartbeat),
    ...sampleSite.analysis,
  });
  return { recording, analysis, samples };
}
