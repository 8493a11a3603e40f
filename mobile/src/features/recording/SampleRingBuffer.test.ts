import fc from 'fast-check';
import { SampleRingBuffer } from './SampleRingBuffer';

const CAPACITY = 8;

describe('SampleRingBuffer', () => {
  it('returns the newest samples in order, preceded by zeros, for any chunk sizes', () => {
    const chunksArbitrary = fc.array(fc.array(fc.integer({ min: 1, max: 99 }), { maxLength: 20 }));

    fc.assert(
      fc.property(chunksArbitrary, fc.integer({ min: 1, max: 12 }), (chunks, readCount) => {
        const buffer = new SampleRingBuffer(CAPACITY);
        chunks.forEach((chunk) => buffer.writeSamples(Float32Array.from(chunk)));

        const expectedSamples = [
          ...Array(readCount).fill(0),
          ...chunks.flat().slice(-CAPACITY),
        ].slice(-readCount);
        expect([...buffer.readSamples(buffer.endIndex - readCount)]).toEqual(expectedSamples);
      }),
      { seed: 1 },
    );
  });
});
