import { filterRecording, STORED_SAMPLE_RATE_HZ, type PcmAudio } from '../../audio';
import { WAVEFORM_PEAK_SEC, type Beat, type MurmurTiming } from '../../records';
import {
  createPeaksTrace,
  createTrace,
  selectBeatWindow,
  type Size,
  type Trace,
} from '../../waveform';
import type { RecordedSite } from '../reportContent';

/** The time that a full-width graph spans. */
export const GRAPH_DURATION_SEC = 4;
const CLOSE_UP_BEAT_COUNT = 2;
const CLOSE_UP_PEAK_COUNT = 75;

/** The filtered part of a recording that a report draws. Beat times are relative to its start. */
export interface AudioExcerpt {
  audio: PcmAudio;
  beats: Beat[];
}

/** Keyed by recording id. A recording without an entry is drawn from its waveformPeaks. */
export type ReportAudio = Partial<Record<string, AudioExcerpt>>;

/** Cuts the cleanest GRAPH_DURATION_SEC from the stored samples and filters only that. */
export function createAudioExcerpt(
  { recording, analysis }: RecordedSite,
  storedSamples: Float32Array,
): AudioExcerpt {
  const sampleRateHz = STORED_SAMPLE_RATE_HZ;
  const beats = analysis?.beats ?? [];
  const { startSec, endSec } = selectBeatWindow({ samples: storedSamples, sampleRateHz }, beats, {
    durationSec: GRAPH_DURATION_SEC,
  });
  const samples = storedSamples.subarray(startSec * sampleRateHz, endSec * sampleRateHz);
  return {
    audio: { samples: filterRecording(samples, recording), sampleRateHz },
    beats: beats
      .filter((beat) => beat.s2EndSec > startSec && beat.s1StartSec < endSec)
      .map((beat) => ({
        s1StartSec: beat.s1StartSec - startSec,
        s1EndSec: beat.s1EndSec - startSec,
        s2StartSec: beat.s2StartSec - startSec,
        s2EndSec: beat.s2EndSec - startSec,
      })),
  };
}

function getMurmurTiming({ result, analysis }: RecordedSite): MurmurTiming | null {
  return result?.murmurPresent ? (analysis?.murmurTiming ?? null) : null;
}

function createStoredPeaksTrace(site: RecordedSite, peakCount: number, size: Size): Trace {
  return createPeaksTrace({
    waveformPeaks: site.recording.waveformPeaks.slice(0, peakCount),
    waveformStartSec: site.recording.waveformStartSec,
    size,
    beats: site.analysis?.beats,
    murmurTiming: getMurmurTiming(site),
  });
}

/** size.width spans GRAPH_DURATION_SEC, so a shorter excerpt ends early and keeps the time scale. */
export function createGraphTrace(site: RecordedSite, reportAudio: ReportAudio, size: Size): Trace {
  const getScaledSize = (durationSec: number): Size => ({
    width: (size.width * durationSec) / GRAPH_DURATION_SEC,
    height: size.height,
  });
  const excerpt = reportAudio[site.recording.id];
  if (excerpt === undefined) {
    const maxPeakCount = GRAPH_DURATION_SEC / WAVEFORM_PEAK_SEC;
    const peakCount = Math.min(site.recording.waveformPeaks.length, maxPeakCount);
    return createStoredPeaksTrace(site, peakCount, getScaledSize(peakCount * WAVEFORM_PEAK_SEC));
  }
  const endSec = excerpt.audio.samples.length / excerpt.audio.sampleRateHz;
  return createTrace({
    ...excerpt,
    window: { startSec: 0, endSec },
    size: getScaledSize(endSec),
    murmurTiming: getMurmurTiming(site),
  });
}

/** Returns about two beats, stretched to size.width. */
export function createCloseUpTrace(
  site: RecordedSite,
  reportAudio: ReportAudio,
  size: Size,
): Trace {
  const excerpt = reportAudio[site.recording.id];
  if (excerpt === undefined) return createStoredPeaksTrace(site, CLOSE_UP_PEAK_COUNT, size);

  const window = selectBeatWindow(excerpt.audio, excerpt.beats, { beatCount: CLOSE_UP_BEAT_COUNT });
  return createTrace({ ...excerpt, window, size, murmurTiming: getMurmurTiming(site) });
}
