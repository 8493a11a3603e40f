import { getQuantile } from '../samples';
import { FRAME_RATE_HZ, toFrameCount } from './envelope';

/** A peak is the maximum within this distance. */
const PEAK_RADIUS = toFrameCount(0.04);
/** A peak's prominence is its height over the mean of the minima within this distance. */
const PROMINENCE_RADIUS = toFrameCount(0.12);
/** Compresses the prominences, so that a soft S2 still counts beside a loud S1. */
const STRENGTH_EXPONENT = 0.7;
const MIN_STRENGTH = 0.3;

/** A peak of the envelope that may be S1 or S2. */
export interface Sound {
  frame: number;
  /** At most 1, which a typical heart sound reaches, so a loud artifact weighs no more. */
  strength: number;
}

function isPeak(envelope: Float32Array, frame: number): boolean {
  const level = envelope[frame];
  for (let offset = 1; offset <= PEAK_RADIUS; offset++) {
    if (envelope[frame - offset] >= level || envelope[frame + offset] > level) return false;
  }
  return true;
}

function getProminence(envelope: Float32Array, frame: number): number {
  const startFrame = Math.max(0, frame - PROMINENCE_RADIUS);
  const minimumBefore = Math.min(...envelope.subarray(startFrame, frame));
  const minimumAfter = Math.min(...envelope.subarray(frame, frame + PROMINENCE_RADIUS + 1));
  return envelope[frame] - (minimumBefore + minimumAfter) / 2;
}

/** Returns the prominent peaks of a smoothed envelope, in time order. */
export function findSounds(envelope: Float32Array): Sound[] {
  const peakFrames: number[] = [];
  for (let frame = PEAK_RADIUS; frame < envelope.length - PEAK_RADIUS; frame++) {
    if (isPeak(envelope, frame)) peakFrames.push(frame);
  }
  const prominences = peakFrames.map((frame) => getProminence(envelope, frame));
  // Even a slow heart makes one sound a second, so the peak of that rank is a heart sound.
  const peaksPerSec = (peakFrames.length * FRAME_RATE_HZ) / envelope.length;
  const typicalProminence = getQuantile(prominences, Math.max(0, 1 - 1 / peaksPerSec));
  return peakFrames
    .map((frame, index) => ({
      frame,
      strength: Math.min(1, (prominences[index] / typicalProminence) ** STRENGTH_EXPONENT),
    }))
    .filter(({ strength }) => strength >= MIN_STRENGTH);
}
