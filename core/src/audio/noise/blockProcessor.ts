import { concatenateSamples } from '../samples';
import type { StreamProcessor } from '../StreamProcessor';

/**
 * Adapts transformBlock, which overwrites blockLength samples with output that is delayed by
 * delayLength, to a stream with no delay and the same length as its input.
 */
export function createBlockProcessor(
  blockLength: number,
  delayLength: number,
  transformBlock: (block: Float32Array) => void,
): StreamProcessor {
  let pendingSamples: Float32Array = new Float32Array();
  let remainingDelay = delayLength;

  function processChunk(chunk: Float32Array): Float32Array {
    const samples = concatenateSamples([pendingSamples, chunk]);
    const readyLength = samples.length - (samples.length % blockLength);
    for (let offset = 0; offset < readyLength; offset += blockLength) {
      transformBlock(samples.subarray(offset, offset + blockLength));
    }
    pendingSamples = samples.subarray(readyLength);
    const skippedLength = Math.min(remainingDelay, readyLength);
    remainingDelay -= skippedLength;
    return samples.subarray(skippedLength, readyLength);
  }

  function flush(): Float32Array {
    const remainingLength = pendingSamples.length + delayLength - remainingDelay;
    return processChunk(new Float32Array(blockLength + delayLength)).subarray(0, remainingLength);
  }

  return { processChunk, flush };
}
