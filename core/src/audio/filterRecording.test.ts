import fc from 'fast-check';
import { createNoise, createTone, measureLevelDb, processInChunks } from '../testing/signals';
import { createFilterChain, filterRecording } from './filterRecording';
import { getPeak } from './samples';

function measureResponseDb(filterMode, frequencyHz) {
  const tone = createTone(frequencyHz, { durationSec: 3 });
  const output = filterRecording(tone, { filterMode, noiseCancel: false });
  return measureLevelDb(output.subarray(4000), tone.subarray(4000));
}

describe('filterRecording', () => {
  it.each([
    ['heart', 25],
    ['heart', 600],
    ['wide', 25],
  ])('%s is 3 dB down at %d Hz', (filterMode, frequencyHz) => {
    expect(measureResponseDb(filterMode, frequencyHz)).toBeCloseTo(-3, 1);
  });

  it.each([
    ['heart', 12.5],
    ['heart', 1200],
    ['wide', 12.5],
  ])('%s is at least 20 dB down at %d Hz', (filterMode, frequencyHz) => {
    expect(measureResponseDb(filterMode, frequencyHz)).toBeLessThan(-20);
  });

  it.each([
    ['heart', 60],
    ['heart', 300],
    ['wide', 1800],
  ])('%s passes %d Hz unchanged', (filterMode, frequencyHz) => {
    expect(measureResponseDb(filterMode, frequencyHz)).toBeCloseTo(0, 1);
  });

  it('removes a DC offset with no initial transient', () => {
    const samples = new Float32Array(400).fill(0.4);

    const output = filterRecording(samples, { filterMode: 'heart', noiseCancel: false });

    expect(getPeak(output)).toBeLessThan(1e-6);
  });

  it('gives the same output for any chunking', () => {
    fc.assert(
      fc.property(
        fc.record({ filterMode: fc.constantFrom('heart', 'wide'), noiseCancel: fc.boolean() }),
        fc.nat(6000),
        fc.array(fc.nat(700), { maxLength: 20 }),
        (settings, sampleCount, chunkLengths) => {
          const samples = createNoise(sampleCount);

          const output = processInChunks(createFilterChain(settings), samples, chunkLengths);

          expect(output).toHaveLength(sampleCount);
          expect(output).toEqual(filterRecording(samples, settings));
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});
