import type { Beat } from '@thrum/core/records';
import type { TimeSpan } from '@thrum/core/waveform';
import { sum } from 'simple-statistics';
import { FRAME_DURATION_MS, State, STATE_COUNT } from './network';
import { decodeSegments, type Segment } from './segmentation';

/** A beat is clean when the network's mean probability for its S1, systole and S2 reaches this. */
const MIN_BEAT_PROBABILITY = 0.5;

export interface Rhythm {
  /** Clean beats only. */
  beats: Beat[];
  /** From S1 to S1, between clean beats that follow each other with no interruption. */
  intervals: TimeSpan[];
  /** Time in which the heart cycle could be followed, cleanly or not. */
  heartbeatSec: number;
}

function toSeconds(frame: number): number {
  return (frame * FRAME_DURATION_MS) / 1000;
}

function isCleanBeat(segments: Segment[], stateProbabilities: Float32Array): boolean {
  if (segments.length < 3 || segments.some(({ state }, index) => state !== State.s1 + index)) {
    return false;
  }
  let total = 0;
  for (const { state, startFrame, endFrame } of segments) {
    for (let frame = startFrame; frame < endFrame; frame++) {
      total += stateProbabilities[frame * STATE_COUNT + state];
    }
  }
  return total / (segments[2].endFrame - segments[0].startFrame) >= MIN_BEAT_PROBABILITY;
}

export function decodeRhythm(stateProbabilities: Float32Array): Rhythm {
  const segments = decodeSegments(stateProbabilities);
  const startsCleanBeat = segments.map((_, index) =>
    isCleanBeat(segments.slice(index, index + 3), stateProbabilities),
  );
  const beats: Beat[] = [];
  const intervals: TimeSpan[] = [];

  for (let index = 0; index < segments.length; index++) {
    if (!startsCleanBeat[index]) {
      continue;
    }
    const [s1, , s2, diastole] = segments.slice(index, index + 4);
    beats.push({
      s1StartSec: toSeconds(s1.startFrame),
      s1EndSec: toSeconds(s1.endFrame),
      s2StartSec: toSeconds(s2.startFrame),
      s2EndSec: toSeconds(s2.endFrame),
    });
    if (startsCleanBeat[index + 4] && diastole.state === State.diastole) {
      intervals.push({ startSec: toSeconds(s1.startFrame), endSec: toSeconds(diastole.endFrame) });
    }
  }

  const heartbeatFrameCounts = segments
    .filter(({ state }) => state !== State.noHeartbeat)
    .map(({ startFrame, endFrame }) => endFrame - startFrame);
  return { beats, intervals, heartbeatSec: toSeconds(sum(heartbeatFrameCounts)) };
}

export function sumDurationsSec(intervals: TimeSpan[]): number {
  return sum(intervals.map(({ startSec, endSec }) => endSec - startSec));
}

/** Returns beats over time, which unlike a typical interval is right in sinus arrhythmia. */
export function getHeartRateBpm(intervals: TimeSpan[]): number {
  return (60 * intervals.length) / sumDurationsSec(intervals);
}
