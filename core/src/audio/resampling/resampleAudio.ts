import { concatenateSamples } from '../samples';
import { chainProcessors, type StreamProcessor } from '../StreamProcessor';
import { createHalfRateDecimator } from './halfBand';
import { createSincResampler } from './sincResampler';

/** Each stage copies its input, so chunks bound the memory that a long recording takes. */
const CHUNK_SAMPLE_COUNT = 16_384;

/** The response is flat, and aliases are at least 60 dB down, up to 0.45 of the lower rate. */
export function createResampler(inputRateHz: number, outputRateHz: number): StreamProcessor {
  if (![inputRateHz, outputRateHz].every((rateHz) => Number.isFinite(rateHz) && rateHz > 0)) {
    throw new RangeError(
      `inputRateHz and outputRateHz must be positive, received ${inputRateHz} and ${outputRateHz}`,
    );
  }
  // The sinc stage's cost is proportional to its input rate, so cheap stages lower it first.
  const stages: StreamProcessor[] = [];
  let rateHz = inputRateHz;
  while (rateHz >= 4 * outputRateHz) {
    stages.push(createHalfRateDecimator());
    rateHz /= 2;
  }
  if (rateHz !== outputRateHz) stages.push(createSincResampler(rateHz, outputRateHz));
  return chainProcessors(stages);
}

/** Each stage rounds its length up, so the output can be one sample longer than the exact one. */
export function resampleAudio(
  samples: Float32Array,
  inputRateHz: number,
  outputRateHz: number,
): Float32Array {
  const resampler = createResampler(inputRateHz, outputRateHz);
  const chunks: Float32Array[] = [];
  for (let offset = 0; offset < samples.length; offset += CHUNK_SAMPLE_COUNT) {
    chunks.push(resampler.processChunk(samples.subarray(offset, offset + CHUNK_SAMPLE_COUNT)));
  }
  return concatenateSamples([...chunks, resampler.flush()]);
}
