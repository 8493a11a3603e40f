import { STORED_SAMPLE_RATE_HZ } from './samples';
import { chainProcessors, type StreamProcessor } from './StreamProcessor';

const HIGH_PASS_CUTOFF_HZ = 25;
const HEART_LOW_PASS_CUTOFF_HZ = 600;
/** Q factors of the two sections of a fourth-order Butterworth filter. */
const BUTTERWORTH_Q_FACTORS = [0.5411961, 1.306563];

type PassType = 'lowPass' | 'highPass';

/** A second-order section in direct form II, started in the steady state of its first sample. */
function createBiquad(type: PassType, cutoffHz: number, qFactor: number): StreamProcessor {
  const prewarpedCutoff = Math.tan((Math.PI * cutoffHz) / STORED_SAMPLE_RATE_HZ);
  const normalization = 1 / (1 + prewarpedCutoff / qFactor + prewarpedCutoff ** 2);
  const coefficients = {
    scale: type === 'lowPass' ? prewarpedCutoff ** 2 * normalization : normalization,
    feedforward1: type === 'lowPass' ? 2 : -2,
    feedback1: 2 * (prewarpedCutoff ** 2 - 1) * normalization,
    feedback2: (1 - prewarpedCutoff / qFactor + prewarpedCutoff ** 2) * normalization,
  };
  let delayLine: [number, number] | undefined;

  function processChunk(samples: Float32Array): Float32Array {
    const { length } = samples;
    if (length === 0) return samples;
    const { scale, feedforward1, feedback1, feedback2 } = coefficients;
    const steadyState = samples[0] / (1 + feedback1 + feedback2);
    let [delayed1, delayed2] = delayLine ?? [steadyState, steadyState];
    const output = new Float32Array(length);
    for (let index = 0; index < length; index++) {
      const stateSample = samples[index] - feedback1 * delayed1 - feedback2 * delayed2;
      output[index] = scale * (stateSample + feedforward1 * delayed1 + delayed2);
      delayed2 = delayed1;
      delayed1 = stateSample;
    }
    delayLine = [delayed1, delayed2];
    return output;
  }

  return { processChunk, flush: () => new Float32Array() };
}

function createButterworthSections(type: PassType, cutoffHz: number): StreamProcessor[] {
  return BUTTERWORTH_Q_FACTORS.map((qFactor) => createBiquad(type, cutoffHz, qFactor));
}

/** For STORED_SAMPLE_RATE_HZ. */
export function createBandPassFilter(lowCutoffHz: number, highCutoffHz: number): StreamProcessor {
  return chainProcessors([
    ...createButterworthSections('highPass', lowCutoffHz),
    ...createButterworthSections('lowPass', highCutoffHz),
  ]);
}

/** For STORED_SAMPLE_RATE_HZ. Every filter mode removes what lies below 25 Hz. */
export function createHighPassFilter(): StreamProcessor {
  return chainProcessors(createButterworthSections('highPass', HIGH_PASS_CUTOFF_HZ));
}

/** For STORED_SAMPLE_RATE_HZ. The heart mode also removes what lies above 600 Hz. */
export function createHeartLowPassFilter(): StreamProcessor {
  return chainProcessors(createButterworthSections('lowPass', HEART_LOW_PASS_CUTOFF_HZ));
}
