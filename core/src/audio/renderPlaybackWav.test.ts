import { createTone, measureErrorDb } from '../testing/signals';
import { renderListeningWav, renderPlaybackWav } from './renderPlaybackWav';
import { getPeak } from './samples';
import { decodeWav } from './wav/decodeWav';

describe('renderPlaybackWav', () => {
  it.each([50, 600, 1300])('amplifies %i Hz at 8000 Hz with no images', (frequencyHz) => {
    const tone = createTone(frequencyHz, { amplitude: 0.05 });

    const audio = decodeWav(renderPlaybackWav(tone, { gain: 10, isSpeakerOutput: false }));

    const expectedTone = createTone(frequencyHz, { sampleRateHz: 8000, amplitude: 0.5 });
    expect(audio.sampleRateHz).toBe(8000);
    expect(
      measureErrorDb(audio.samples.subarray(20, -20), expectedTone.subarray(20, -20)),
    ).toBeLessThan(-60);
  });

  it.each([
    [false, 1],
    [true, 0.5],
  ])('with isSpeakerOutput %s peaks at %d', (isSpeakerOutput, expectedPeak) => {
    const bytes = renderPlaybackWav(createTone(100), { gain: 40, isSpeakerOutput });

    expect(getPeak(decodeWav(bytes).samples)).toBeCloseTo(expectedPeak, 2);
  });
});

describe('renderListeningWav', () => {
  it.each([0.002, 0.05, 1])(
    'brings an amplitude of %d to 0.8, despite an artifact',
    (amplitude) => {
      const samples = createTone(100, { amplitude, durationSec: 10 }).fill(1, 100, 104);

      const output = decodeWav(renderListeningWav(samples)).samples;

      expect(getPeak(output.subarray(16_000, 24_000))).toBeCloseTo(0.8, 1);
    },
  );

  it('leaves silence silent', () => {
    expect(getPeak(decodeWav(renderListeningWav(new Float32Array(8000))).samples)).toBe(0);
  });
});
