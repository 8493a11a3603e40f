import { createTone, measureErrorDb } from '../testing/signals';
import { renderPlaybackWav } from './renderPlaybackWav';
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
