import { getMean, getPeak, getQuantile, getRms, rescaleInPlace } from '../samples';
import { averageAhead, FRAME_RATE_HZ, smoothEnvelope, toFrameCount } from './envelope';
import { findSounds, type Sound } from './findSounds';
import { trackBeats, trackSingleSounds, type BeatTrack } from './trackBeats';

const MIN_BEAT_COUNT = 3;
/** A loud murmur joins S1 and S2 into one sound of at least this duration. */
const MERGED_SOUND_DURATION = toFrameCount(0.15);
const BEAT_DURATION = toFrameCount(0.25);
/** A beat's shape runs from this long before S1 to this long after S2. */
const SHAPE_MARGIN = toFrameCount(0.08);
const MIN_SHAPE_SYSTOLE = toFrameCount(0.15);
/** A peak closer than this to the expected time of S2 is S2. */
const MIN_S2_DISTANCE = toFrameCount(0.04);
/** A typical beat correlates this well with the others, at a level within this ratio of theirs. */
const MIN_TYPICAL_CORRELATION = 0.5;
const MAX_TYPICAL_LEVEL_RATIO = 3;

/** Noise also yields a track, but its beats differ, leave peaks out or cover little time. */
const MIN_SIMILARITY = 0.55;
const MIN_EXPLAINED_FRACTION = 0.7;
const MIN_COVERED_FRACTION = 0.5;
/** Higher, because one sound a beat is weaker evidence than S1 and S2. */
const MIN_MERGED_SIMILARITY = 0.7;

export interface HeartbeatEstimate {
  heartRateBpm: number;
  /** Whether the evidence suffices to call the sound a heartbeat. */
  isReliable: boolean;
  /** The mean correlation between the shapes of two beats. */
  similarity: number;
  /** The median of the beats' peak levels. */
  beatLevel: number;
  meanS2Strength: number;
  /** -Infinity when no beat resembles the others. */
  lastTypicalBeatFrame: number;
}

/** Returns the envelope around a beat, with a mean of 0 and an RMS of 1. */
function extractShape(envelope: Float32Array, s1Frame: number, systole: number): Float32Array {
  const shape = new Float32Array(Math.max(systole, MIN_SHAPE_SYSTOLE) + 2 * SHAPE_MARGIN);
  for (let offset = 0; offset < shape.length; offset++) {
    const frame = s1Frame - SHAPE_MARGIN + offset;
    shape[offset] = envelope[Math.min(Math.max(frame, 0), envelope.length - 1)];
  }
  rescaleInPlace(shape, getMean(shape), 1);
  rescaleInPlace(shape, 0, 1 / getRms(shape));
  return shape;
}

/** Returns each shape's mean correlation with the other shapes. */
function correlateShapes(shapes: Float32Array[]): Float32Array {
  const { length } = shapes[0];
  const total = new Float32Array(length);
  for (const shape of shapes) {
    for (let offset = 0; offset < length; offset++) total[offset] += shape[offset];
  }
  return Float32Array.from(shapes, (shape) => {
    let product = 0;
    for (let offset = 0; offset < length; offset++) product += shape[offset] * total[offset];
    return (product / length - 1) / (shapes.length - 1);
  });
}

/** Returns the beats' share of the sounds' power, leaving out the peaks of a systolic murmur. */
function getExplainedFraction({ beats, systole }: BeatTrack, sounds: Sound[]): number {
  const isInSystole = ({ frame }: Sound): boolean =>
    beats.some(({ s1 }) => frame > s1.frame && frame < s1.frame + systole - MIN_S2_DISTANCE);
  const beatPower = beats.reduce(
    (sum, beat) => sum + beat.s1.strength ** 2 + beat.s2Strength ** 2,
    0,
  );
  const totalPower = sounds
    .filter((sound) => !isInSystole(sound))
    .reduce((sum, sound) => sum + sound.strength ** 2, 0);
  return beatPower / totalPower;
}

function measureBeats(
  envelope: Float32Array,
  sounds: Sound[],
  track: BeatTrack,
): HeartbeatEstimate | null {
  const frames = track.beats.map(({ s1 }) => s1.frame);
  if (frames.length < MIN_BEAT_COUNT) return null;

  const correlations = correlateShapes(
    frames.map((frame) => extractShape(envelope, frame, track.systole)),
  );
  const similarity = getMean(correlations);
  const levels = frames.map((frame) => getPeak(envelope.subarray(frame, frame + BEAT_DURATION)));
  const beatLevel = getQuantile(levels, 0.5);
  const typicalFrames = frames.filter(
    (_, index) =>
      correlations[index] >= MIN_TYPICAL_CORRELATION &&
      Math.max(levels[index] / beatLevel, beatLevel / levels[index]) <= MAX_TYPICAL_LEVEL_RATIO,
  );
  const coveredFrameCount = frames[frames.length - 1] - frames[0];
  return {
    heartRateBpm: (60 * FRAME_RATE_HZ * (frames.length - 1)) / coveredFrameCount,
    isReliable:
      similarity >= MIN_SIMILARITY &&
      getExplainedFraction(track, sounds) >= MIN_EXPLAINED_FRACTION &&
      coveredFrameCount >= MIN_COVERED_FRACTION * envelope.length,
    similarity,
    beatLevel,
    meanS2Strength: getMean(Float32Array.from(track.beats, (beat) => beat.s2Strength)),
    lastTypicalBeatFrame: Math.max(...typicalFrames),
  };
}

/** Examines a few seconds of createEnvelopeMeter's output. Returns null when it has too few beats. */
export function estimateHeartbeat(rawEnvelope: Float32Array): HeartbeatEstimate | null {
  const envelope = smoothEnvelope(rawEnvelope);
  const sounds = findSounds(envelope);
  const pairedEstimate = measureBeats(envelope, sounds, trackBeats(sounds));
  if (pairedEstimate?.isReliable) return pairedEstimate;

  const mergedSounds = findSounds(averageAhead(envelope, MERGED_SOUND_DURATION));
  const mergedEstimate = measureBeats(envelope, mergedSounds, trackSingleSounds(mergedSounds));
  if (!mergedEstimate || mergedEstimate.similarity <= (pairedEstimate?.similarity ?? 0)) {
    return pairedEstimate;
  }
  const meetsMinSimilarity = mergedEstimate.similarity >= MIN_MERGED_SIMILARITY;
  return { ...mergedEstimate, isReliable: mergedEstimate.isReliable && meetsMinSimilarity };
}
