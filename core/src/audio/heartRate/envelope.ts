import { createBandPassFilter } from '../filters';
import { concatenateSamples, getRms, STORED_SAMPLE_RATE_HZ } from '../samples';
import { chainProcessors, type StreamProcessor } from '../StreamProcessor';

export const FRAME_RATE_HZ = 100;
const FRAME_LENGTH = STORED_SAMPLE_RATE_HZ / FRAME_RATE_HZ;
/** S1 and S2 are strongest here, below most of a murmur and of breath noise. */
const HEART_BAND_HZ = [30, 110];

export function toFrameCount(durationSec: number): number {
  return Math.round(durationSec * FRAME_RATE_HZ);
}

function createFrameRmsMeter(): StreamProcessor {
  let pendingSamples: Float32Array = new Float32Array();
  return {
    processChunk(chunk) {
      const samples = concatenateSamples([pendingSamples, chunk]);
      const frameCount = Math.floor(samples.length / FRAME_LENGTH);
      pendingSamples = samples.subarray(frameCount * FRAME_LENGTH);
      return new Float32Array(frameCount).map((_, frame) =>
        getRms(samples.subarray(frame * FRAME_LENGTH, (frame + 1) * FRAME_LENGTH)),
      );
    },
    flush: () => new Float32Array(),
  };
}

/** Converts samples at STORED_SAMPLE_RATE_HZ to the level of one band at FRAME_RATE_HZ. */
export function createEnvelopeMeter([lowCutoffHz, highCutoffHz] = HEART_BAND_HZ): StreamProcessor {
  return chainProcessors([createBandPassFilter(lowCutoffHz, highCutoffHz), createFrameRmsMeter()]);
}

/** Applies a 50 ms triangular window, which merges the components of one heart sound. */
export function smoothEnvelope(envelope: Float32Array): Float32Array {
  const { length } = envelope;
  const output = envelope.slice();
  for (let frame = 2; frame < length - 2; frame++) {
    const innerSum = envelope[frame - 1] + envelope[frame + 1];
    const outerSum = envelope[frame - 2] + envelope[frame + 2];
    output[frame] = (3 * envelope[frame] + 2 * innerSum + outerSum) / 9;
  }
  return output;
}

/** Returns the mean of the windowLength frames from each frame on; the last frames average fewer. */
export function averageAhead(envelope: Float32Array, windowLength: number): Float32Array {
  const { length } = envelope;
  const output = new Float32Array(length);
  let sum = 0;
  for (let frame = length - 1; frame >= 0; frame--) {
    sum += envelope[frame] - (frame + windowLength < length ? envelope[frame + windowLength] : 0);
    output[frame] = sum / Math.min(windowLength, length - frame);
  }
  return output;
}
