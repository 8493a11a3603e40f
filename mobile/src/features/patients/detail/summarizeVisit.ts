import {
  compareByCreation,
  getMarkedMurmurTiming,
  getVisitResult,
  type ResultSummary,
  summarizeResult,
} from '@thrum/core/clinical';
import { WAVEFORM_PEAK_SEC, type Analysis, type Recording, type Visit } from '@thrum/core/records';

type Trace = Pick<Recording, 'waveformPeaks' | 'waveformStartSec'> &
  Pick<Analysis, 'beats' | 'murmurTiming'>;

/** What a dog's history shows of a visit. */
export interface VisitSummary {
  result: ResultSummary | null;
  /** Of the loudest site, or else the newest recording. Beat times are offsets in the recording. */
  trace: Trace | null;
}

function getTrace(
  recording: Recording,
  findings: Pick<Analysis, 'beats' | 'murmurTiming'>,
): VisitSummary['trace'] {
  const { waveformPeaks, waveformStartSec } = recording;
  const endSec = waveformStartSec + waveformPeaks.length * WAVEFORM_PEAK_SEC;
  // A continuous murmur spans two beats, so one beat on each side of the excerpt is included.
  const beats = findings.beats.filter(
    (_beat, index, allBeats) =>
      (allBeats[index + 1]?.s1StartSec ?? Infinity) > waveformStartSec &&
      (allBeats[index - 1]?.s1StartSec ?? 0) < endSec,
  );
  return { waveformPeaks, waveformStartSec, beats, murmurTiming: findings.murmurTiming };
}

export function summarizeVisit(visit: Visit): VisitSummary {
  const result = getVisitResult(visit);
  if (result !== null) {
    const { recording, analysis } = result.loudest;
    const findings = { beats: analysis.beats, murmurTiming: getMarkedMurmurTiming(analysis) };
    return { result: summarizeResult(visit, result), trace: getTrace(recording, findings) };
  }
  const newestRecording = [...visit.recordings].sort(compareByCreation).at(-1);
  if (newestRecording === undefined) return { result: null, trace: null };
  return { result: null, trace: getTrace(newestRecording, { beats: [], murmurTiming: null }) };
}
