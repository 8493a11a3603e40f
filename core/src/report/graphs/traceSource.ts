import { WAVEFORM_PEAK_SEC, type Beat } from '../../records';
import {
  createPeaksTrace,
  createTrace,
  selectBeatWindow,
  type Size,
  type TimeSpan,
  type Trace,
} from '../../waveform';
import type { RecordedTake } from '../reportTakes';
import { GRAPH_DURATION_SEC, type AudioExcerpt, type ReportAudio } from './audioExcerpt';

/** Sizes a trace of waveformPeaks that is requested in beats. */
const PEAKS_PER_BEAT = 38;

type TraceLength = { durationSec: number } | { beatCount: number };

/** Returns GRAPH_DURATION_SEC, or less when the audio or the stored peaks are shorter. */
export function getGraphDurationSec({ recording }: RecordedTake, audio: ReportAudio): number {
  const peaksDurationSec = recording.waveformPeaks.length * WAVEFORM_PEAK_SEC;
  return Math.min(
    GRAPH_DURATION_SEC,
    audio[recording.id] ? recording.durationSec : peaksDurationSec,
  );
}

function shiftBeat(beat: Beat, offsetSec: number): Beat {
  return {
    s1StartSec: beat.s1StartSec + offsetSec,
    s1EndSec: beat.s1EndSec + offsetSec,
    s2StartSec: beat.s2StartSec + offsetSec,
    s2EndSec: beat.s2EndSec + offsetSec,
  };
}

/** The times of beats and of the returned window are relative to the start of excerpt. */
function selectWindow(excerpt: AudioExcerpt, beats: Beat[], length: TraceLength): TimeSpan {
  if ('durationSec' in length) return { startSec: 0, endSec: length.durationSec };
  const containedBeats = beats.filter(
    ({ s1StartSec, s2EndSec }) => s1StartSec >= 0 && s2EndSec <= GRAPH_DURATION_SEC,
  );
  return selectBeatWindow(excerpt, containedBeats, length);
}

/** Returns a trace of the given length, with the murmur marked. */
export function createTakeTrace(
  { recording, analysis, timing: murmurTiming }: RecordedTake,
  audio: ReportAudio,
  length: TraceLength,
  size: Size,
): Trace {
  const beats = analysis?.beats ?? [];
  const excerpt = audio[recording.id];
  if (excerpt !== undefined) {
    const excerptBeats = beats.map((beat) => shiftBeat(beat, -excerpt.startSec));
    const window = selectWindow(excerpt, excerptBeats, length);
    return createTrace({ audio: excerpt, window, size, beats: excerptBeats, murmurTiming });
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
