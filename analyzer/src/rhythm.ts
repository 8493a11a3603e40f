import type { Beat } from '@thrum/core/records';
import type { TimeSpan } from '@thrum/core/waveform';
import { mean, sum } from 'simple-statistics';
import { State, STATE_COUNT, toSeconds } from './network';
import { decodeSegments, type Segment } from './segmentation';

/**
 * A beat is clean when the network's mean probability for its S1, systole and S2 reaches this. It
 * is under 0.5, because in an even rhythm the network may find both sounds but not their order.
 */
const MIN_BEAT_PROBABILITY = 0.4;
const BEAT_WEIGHT_EXPONENT = 3;
/** This close to S2 or the next S1, the network is unsure of diastole even in a clean beat. */
const BOUNDARY_FRAME_COUNT = 3;
const NO_HEARTBEAT_WEIGHT = 0.1;

export interface BeatInterval extends TimeSpan {
  /** From 0 to 1; low when the interval may hold more or less than one beat. */
  weight: number;
}

export interface DecodedBeats {
  /** Clean beats only. */
  beats: Beat[];
  /** From S1 to S1, between clean beats that follow each other with no interruption. */
  intervals: BeatInterval[];
}

function listFrameProbabilities(
  { state, startFrame, endFrame }: Segment,
  stateProbabilities: Float32Array,
): number[] {
  return Array.from(
    { length: endFrame - startFrame },
    (_, offset) => stateProbabilities[(startFrame + offset) * STATE_COUNT + state],
  );
}

/** Returns the mean probability of the frames of segments, or 0 unless they are S1, systole, S2. */
function getBeatProbability(segments: Segment[], stateProbabilities: Float32Array): number {
  if (segments.length < 3 || segments.some(({ state }, index) => state !== State.s1 + index)) {
    return 0;
  }
  return mean(segments.flatMap((segment) => listFrameProbabilities(segment, stateProbabilities)));
}

/** A false beat lowers beatProbability, and a missed beat lowers diastoleProbabilities. */
function getIntervalWeight(beatProbability: number, diastoleProbabilities: number[]): number {
  const innerProbabilities = diastoleProbabilities.slice(
    BOUNDARY_FRAME_COUNT,
    -BOUNDARY_FRAME_COUNT,
  );
  return beatProbability ** BEAT_WEIGHT_EXPONENT * Math.min(1, ...innerProbabilities);
}

export function decodeRhythm(stateProbabilities: Float32Array): DecodedBeats {
  const segments = decodeSegments(stateProbabilities);
  const beatProbabilities = segments.map((_, index) =>
    getBeatProbability(segments.slice(index, index + 3), stateProbabilities),
  );
  const startsCleanBeat = beatProbabilities.map(
    (probability) => probability >= MIN_BEAT_PROBABILITY,
  );
  const beats: Beat[] = [];
  const intervals: BeatInterval[] = [];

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
      intervals.push({
        startSec: toSeconds(s1.startFrame),
        endSec: toSeconds(diastole.endFrame),
        weight: getIntervalWeight(
          Math.min(beatProbabilities[index], beatProbabilities[index + 4]),
          listFrameProbabilities(diastole, stateProbabilities),
        ),
      });
    }
  }

  return { beats, intervals };
}

/**
 * The segmenter can take a simulator's pure tones, or a murmur that masks S1 and S2, for a machine,
 * and still find their phases. Decodes those with the probability of no heartbeat discounted.
 */
export function decodeDoubtfulRhythm(stateProbabilities: Float32Array): DecodedBeats {
  const discountedProbabilities = stateProbabilities.map((probability, index) => {
    const state = index % STATE_COUNT;
    const noHeartbeatProbability = stateProbabilities[index - state + State.noHeartbeat];
    const total = 1 - (1 - NO_HEARTBEAT_WEIGHT) * noHeartbeatProbability;
    return (probability * (state === State.noHeartbeat ? NO_HEARTBEAT_WEIGHT : 1)) / total;
  });
  return decodeRhythm(discountedProbabilities);
}

export function sumDurationsSec(intervals: TimeSpan[]): number {
  return sum(intervals.map(({ startSec, endSec }) => endSec - startSec));
}

export function sumWeightedDurationsSec(intervals: BeatInterval[]): number {
  return sum(intervals.map(({ startSec, endSec, weight }) => weight * (endSec - startSec)));
}

/** Returns weighted beats over time, which unlike a median is right in sinus arrhythmia. */
export function getHeartRateBpm(intervals: BeatInterval[]): number {
  const beatCount = sum(intervals.map(({ weight }) => weight));
  return (60 * beatCount) / sumWeightedDurationsSec(intervals);
}
