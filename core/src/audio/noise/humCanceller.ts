import { getRms } from '../samples';
import type { StreamProcessor } from '../StreamProcessor';
import { createBlockProcessor } from './blockProcessor';
import { NoiseFloorTracker } from './NoiseFloorTracker';

const BLOCK_SEC = 0.02;
/** 50 Hz and 60 Hz hum, with all their harmonics, repeat every 100 ms. */
const BLOCKS_PER_PERIOD = 5;
const ADAPTATION_RATE = 0.3;
/** A block whose RMS exceeds the noise floor by this factor holds a heart sound. */
const MAX_QUIET_RATIO = 1.3;
/** Under loud hum, a heart sound shows only as a residual that grows by this factor in a period. */
const MAX_RESIDUAL_RATIO = 1.5;

/**
 * Subtracts a 100 ms template that is learned between heart sounds. Unlike a notch filter, it
 * does not ring after S1 and S2, whose energy lies at the mains frequencies too.
 */
export function createHumCanceller(sampleRateHz: number): StreamProcessor {
  const blockLength = Math.round(BLOCK_SEC * sampleRateHz);
  const templates = Array.from({ length: BLOCKS_PER_PERIOD }, () => new Float32Array(blockLength));
  const previousResidualLevels = new Float32Array(BLOCKS_PER_PERIOD);
  const updateCounts = new Uint32Array(BLOCKS_PER_PERIOD);
  const floorTracker = new NoiseFloorTracker(BLOCK_SEC);
  let blockIndex = 0;

  return createBlockProcessor(blockLength, 0, (block) => {
    const templateIndex = blockIndex++ % BLOCKS_PER_PERIOD;
    const template = templates[templateIndex];
    const level = getRms(block);
    const isQuiet = level <= MAX_QUIET_RATIO * floorTracker.addLevel(level);
    for (let index = 0; index < blockLength; index++) {
      block[index] -= template[index];
    }

    const residualLevel = getRms(block);
    const isSteady = residualLevel <= MAX_RESIDUAL_RATIO * previousResidualLevels[templateIndex];
    previousResidualLevels[templateIndex] = residualLevel;
    if (!isQuiet || !isSteady) return;
    // The first updates form a plain mean, which converges sooner.
    const rate = Math.max(ADAPTATION_RATE, 1 / ++updateCounts[templateIndex]);
    for (let index = 0; index < blockLength; index++) {
      template[index] += rate * block[index];
    }
  });
}
