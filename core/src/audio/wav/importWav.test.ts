import fc from 'fast-check';
import { createWaveFile } from '../../testing/createWaveFile';
import { createNoise, createTone, measureErrorDb } from '../../testing/signals';
import { AudioInputError } from '../AudioInputError';
import { getPeak, getRms } from '../samples';
import { decodeWav } from './decodeWav';
import { encodeWav } from './encodeWav';
import { importWav } from './importWav';

const ignoreProgress = () => {};

function encodeFloatWav(samples, sampleRateHz) {
  return createWaveFile([samples], '32f', sampleRateHz).toBuffer();
}

describe('importWav', () => {
  it.each([
    [1e-5, 0],
    [0.001, 0.4],
    [0.5, 0],
    [8, 0],
    [30_000, 0],
  ])(
    'stores an amplitude of %d with a DC offset of %d undistorted in 16 bits',
    async (amplitude, offset) => {
      const tone = createTone(110, { amplitude, sampleRateHz: 22_050 }).map(
        (sample) => sample + offset,
      );

      const { samples } = await importWav(encodeFloatWav(tone, 22_050), ignoreProgress);

      const storedSamples = decodeWav(encodeWav({ samples, sampleRateHz: 4000 })).samples;
      const expectedTone = createTone(110, { amplitude: Math.SQRT2 * getRms(storedSamples) });
      expect(measureErrorDb(storedSamples, expectedTone)).toBeLessThan(-60);
    },
  );

  it.each([0, 0.3])('does not amplify a constant %d', async (value) => {
    const bytes = encodeFloatWav(new Float32Array(4410).fill(value), 44_100);

    expect(getPeak((await importWav(bytes, ignoreProgress)).samples)).toBe(0);
  });

  it('suggests the gain for the beats, not for one artifact', async () => {
    const samples = createTone(100, { amplitude: 0.075, durationSec: 10 }).fill(0.9, 100, 101);

    const { gain } = await importWav(encodeWav({ samples, sampleRateHz: 4000 }), ignoreProgress);

    expect(gain).toBe(10);
  });

  it('reports increasing progress from 0 to 1 at least twice per second of audio', async () => {
    const fractions = [];
    const bytes = encodeWav({ samples: createNoise(80_000), sampleRateHz: 8000 });

    await importWav(bytes, (fraction) => void fractions.push(fraction));

    expect(fractions.length).toBeGreaterThan(20);
    expect(fractions).toEqual([0, ...fractions.slice(1, -1).toSorted((a, b) => a - b), 1]);
  });

  it('keeps a 120 s file within 120 s', async () => {
    const bytes = encodeWav({ samples: new Float32Array(120 * 22_050), sampleRateHz: 22_050 });

    expect((await importWav(bytes, ignoreProgress)).samples.length).toBe(120 * 4000);
  });

  it('gives bounded finite audio or an AudioInputError for any damaged file', async () => {
    const validFiles = [
      encodeWav({ samples: createNoise(120), sampleRateHz: 8000 }),
      encodeFloatWav(createNoise(60), 48_000),
    ];
    const byteEdits = fc.array(fc.tuple(fc.nat(80), fc.nat(255)), { maxLength: 6 });
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...validFiles),
        byteEdits,
        fc.nat(600),
        async (file, edits, byteCount) => {
          const bytes = file.slice(0, byteCount);
          for (const [offset, value] of edits) bytes[offset] = value;

          const result = await importWav(bytes, ignoreProgress).catch((error) => error);

          outcomes.add(result.code ?? 'accepted');
          if (result instanceof AudioInputError) return;
          expect(result.samples.length).toBeLessThan(2 * bytes.length);
          expect(
            [result.gain, ...result.samples, ...decodeWav(bytes).samples].every(Number.isFinite),
          ).toBe(true);
        },
      ),
      { seed: 1, numRuns: 3000 },
    );

    expect([...outcomes].sort()).toEqual([
      'accepted',
      'corrupt_file',
      'empty_audio',
      'sample_rate_out_of_range',
      'unsupported_format',
    ]);
  });
});
