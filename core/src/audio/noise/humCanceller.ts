import { getRms } from '../samples';
import type { StreamProcessor } from '../StreamProcessor';
import { createBlockProcessor } from './blockProcessor';
import { NoiseFloorTracker } from './NoiseFloorTracker';

const BLOCK_SEC = 0.02;
/** 50 Hz and 60 Hz hum, with all their harmonics, repeat every 100 ms. */
const BLOCKS_PER_PERIOD = 5;
const ADAPTATION_RATE = 0.3;
/** A block whose RMS is within this factor of the noise floor holds no heart sound. */
const MAX_QUIET_RATIO = 1.3;

/**
 * Subtracts a 100 ms template that is learned between heart sounds. Unlike a notch filter, it
 * does not ring after S1 and S2, whose energy lies at the mains frequencies too.
 */
export function createHumCanceller(sampleRateHz: number): StreamProcessor {
  const blockLength = Math.round(BLOCK_SEC * sampleRateHz);
  const templates = Array.from({ length: BLOCKS_PER_PERIOD }, () => new Float32Array(blockLength));
  const floorTracker = new NoiseFloorTracker(BLOCK_SEC);
  let blockIndex = 0;

  return createBlockProcessor(blockLength, 0, (block) => {
    const template = templates[blockIndex++ % BLOCKS_PER_PERIOD];
    const level = getRms(block);
    const isQuiet = level <= MAX_QUIET_RATIO * floorTracker.addLevel(level);
    for (let index = 0; index < blockLength; index++) {
      block[index] -= template[index];
      if (isQuiet) template[index] += ADAPTATION_RATE * block[index];
    }
  });
}
