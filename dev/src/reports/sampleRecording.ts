import { extractWaveformPeaks } from '@thrum/core/audio';
import { estimateEtiology, estimateStage, getAnalysisInputs } from '@thrum/core/clinical';
import {
  SITES,
  type Analysis,
  type Patient,
  type Recording,
  type Site,
  type Visit,
} from '@thrum/core/records';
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

/** Returns synthetic audio and the analysis that the clinical rules give for sampleSite.grade. */
export function createSampleRecording(
  patient: Patient,
  visit: Visit,
  site: Site,
  sampleSite: SampleSite,
): SampleRecording {
  const { grade } = sampleSite;
  const siteIndex = SITES.indexOf(site);
  const heartbeat = {
    preset: grade === null ? 'noise' : GRADE_PRESETS[grade],
    durationSec: sampleSite.recording?.durationSec ?? 15,
    heartRateBpm: 111 - 2 * siteIndex,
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
  const inputs = getAnalysisInputs(patient, visit, recording);
  const identity = { id: `analysis-${site}`, recordingId: recording.id, inputs };
  if (grade === null) {
    const analysis = createUngradedAnalysisFixture({
      ...identity,
      unreadableReason: 'too_noisy',
      ...sampleSite.analysis,
    });
    return { recording, analysis, samples };
  }

  const murmurTiming = grade > 0 ? (sampleSite.analysis?.murmurTiming ?? 'systolic') : null;
  const cause = estimateEtiology({ grade, timing: murmurTiming }, inputs);
  const analysis = createAnalysisFixture({
    ...identity,
    ...cause,
    ...estimateStage(grade, cause.etiology, inputs),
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
