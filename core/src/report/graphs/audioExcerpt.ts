import { filterRecording, STORED_SAMPLE_RATE_HZ, type PcmAudio } from '../../audio';
import { selectBeatWindow } from '../../waveform';
import type { RecordedTake } from '../reportTakes';

/** The most time that a full-width graph spans. */
export const GRAPH_DURATION_SEC = 4;

/** Filtered ahead of the excerpt and discarded, so that the noise canceller has adapted. */
const PRE_ROLL_SEC = 1.2;

/** The filtered part of a recording that a report draws. */
export interface AudioExcerpt extends PcmAudio {
  /** The time of the first sample within the recording. */
  startSec: number;
}

/** Keyed by recording id. A recording without an entry is drawn from its waveformPeaks. */
export type ReportAudio = Partial<Record<string, AudioExcerpt>>;

/** Returns the cleanest GRAPH_DURATION_SEC of storedSamples. The rest is not filtered. */
export function extractAudioExcerpt(
  storedSamples: Float32Array,
  { recording, analysis }: Pick<RecordedTake, 'recording' | 'analysis'>,
): AudioExcerpt {
  const sampleRateHz = STORED_SAMPLE_RATE_HZ;
  const { startSec, endSec } = selectBeatWindow(
    { samples: storedSamples, sampleRateHz },
    (analysis?.beats ?? []).filter((beat) => beat.s1StartSec >= PRE_ROLL_SEC),
    { durationSec: GRAPH_DURATION_SEC },
  );
  const startIndex = Math.round(startSec * sampleRateHz);
  const preRollLength = Math.min(startIndex, PRE_ROLL_SEC * sampleRateHz);
  const input = storedSamples.subarray(
    startIndex - preRollLength,
    Math.round(endSec * sampleRateHz),
  );
  return {
    samples: filterRecording(input, recording).subarray(preRollLength),
    sampleRateHz,
    startSec,
  };
}
