import fc from 'fast-check';
import {
  createNoise,
  createTone,
  measureErrorDb,
  measureLevelDb,
  processInChunks,
} from '../../testing/signals';
import { createResampler, resampleAudio } from './resampleAudio';

const DOWNSAMPLED_RATES_HZ = [
  5512, 8000, 11_025, 16_000, 22_050, 32_000, 44_100, 44_101, 48_000, 96_000,
];
const trimEdges = (samples) => samples.subarray(100, -100);

describe('resampleAudio', () => {
  it.each(DOWNSAMPLED_RATES_HZ)(
    'keeps aliases below 1800 Hz 60 dB down from %i Hz',
    (sampleRateHz) => {
      const resampler = createResampler(sampleRateHz, 4000);
      const aliasLevelsDb = [];
      for (let frequencyHz = 2200; frequencyHz < sampleRateHz / 2; frequencyHz += 50) {
        const aliasHz = Math.abs(frequencyHz - 4000 * Math.round(frequencyHz / 4000));
        if (aliasHz > 1800) continue;
        const tone = createTone(frequencyHz, { sampleRateHz, durationSec: 0.035 });
        const settledOutput = resampler.processChunk(tone).subarray(-80);
        aliasLevelsDb.push(measureLevelDb(settledOutput, tone));
      }

      expect(Math.max(...aliasLevelsDb)).toBeLessThan(-60);
    },
  );

  it.each([2000, 3000, 4000, ...DOWNSAMPLED_RATES_HZ])(
    'keeps the level and timing of the passband from %i Hz',
    (sampleRateHz) => {
      for (const frequencyHz of [30, 600, 0.45 * Math.min(sampleRateHz, 4000)]) {
        const output = resampleAudio(createTone(frequencyHz, { sampleRateHz }), sampleRateHz, 4000);

        expect(measureErrorDb(trimEdges(output), trimEdges(createTone(frequencyHz)))).toBeLessThan(
          -48,
        );
      }
    },
  );

  it('adds no edge transient to a DC offset', () => {
    const output = resampleAudio(new Float32Array(4410).fill(0.5), 44_100, 4000);

    expect(Math.max(...output) - Math.min(...output)).toBeLessThan(1e-6);
  });

  it('gives the same output for any chunking', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 2000, max: 96_000 }),
        fc.nat(3000),
        fc.array(fc.nat(400), { maxLength: 20 }),
        (sampleRateHz, sampleCount, chunkLengths) => {
          const samples = createNoise(sampleCount);

          const output = processInChunks(
            createResampler(sampleRateHz, 4000),
            samples,
            chunkLengths,
          );

          expect(output).toEqual(resampleAudio(samples, sampleRateHz, 4000));
          expect(output.every(Number.isFinite)).toBe(true);
          expect([0, 1]).toContain(output.length - Math.ceil((sampleCount * 4000) / sampleRateHz));
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  it.each([0, -1, NaN, Infinity])('rejects an inputRateHz of %d', (inputRateHz) => {
    expect(() => createResampler(inputRateHz, 4000)).toThrow(RangeError);
  });
});
