import type { PcmAudio } from '../../audio';
import { getMarkedMurmurTiming } from '../../clinical';
import { WAVEFORM_PEAK_SEC } from '../../records';
import {
  createPeaksTrace,
  createTrace,
  selectBeatWindow,
  type Size,
  type Trace,
} from '../../waveform';
import type { RecordedSite } from '../reportContent';

/** The most time that a full-width graph spans. */
export const GRAPH_DURATION_SEC = 4;

/** Sizes an excerpt of waveformPeaks that is requested in beats. */
const PEAKS_PER_BEAT = 38;

/** Filtered audio by recording id. A recording without an entry is drawn from its waveformPeaks. */
export type ReportAudio = Partial<Record<string, PcmAudio>>;

type ExcerptLength = { durationSec: number } | { beatCount: number };

/** Returns GRAPH_DURATION_SEC, or less when the audio or the stored peaks are shorter. */
export function getGraphDurationSec({ recording }: RecordedSite, audio: ReportAudio): number {
  const peaksDurationSec = recording.waveformPeaks.length * WAVEFORM_PEAK_SEC;
  return Math.min(
    GRAPH_DURATION_SEC,
    audio[recording.id] ? recording.durationSec : peaksDurationSec,
  );
}

/** Returns the cleanest excerpt of the given length, with the murmur marked. */
export function createSiteTrace(
  { recording, analysis, result }: RecordedSite,
  reportAudio: ReportAudio,
  length: ExcerptLength,
  size: Size,
): Trace {
  const beats = analysis?.beats ?? [];
  const murmurTiming = result && analysis && getMarkedMurmurTiming(analysis);
  const audio = reportAudio[recording.id];
  if (audio !== undefined) {
    const window = selectBeatWindow(audio, beats, length);
    return createTrace({ audio, window, size, beats, murmurTiming });
  }
  const peakCount =
    'beatCount' in length
      ? length.beatCount * PEAKS_PER_BEAT
      : Math.round(length.durationSec / WAVEFORM_PEAK_SEC);
  return createPeaksTrace({
    waveformPeaks: recording.waveformPeaks.slice(0, peakCount),
    waveformStartSec: recording.waveformStartSec,
    size,
    beats,
    murmurTiming,
  });
}
