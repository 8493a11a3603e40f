import { createTone } from '../testing/signals';
import { computeSpectrogram, SPECTROGRAM_MAX_HZ } from './computeSpectrogram';
import { concatenateSamples } from './samples';

function getColumn({ width, levels }, fraction) {
  return levels.filter((_, index) => index % width === Math.floor(fraction * width));
}

describe('computeSpectrogram', () => {
  it.each([
    [0.25, 100],
    [0.75, 500],
  ])('has its maximum level at fraction %d of its width at %i Hz', (fraction, expectedHz) => {
    const spectrogram = computeSpectrogram(concatenateSamples([createTone(100), createTone(500)]));

    const column = getColumn(spectrogram, fraction);
    const rowIndex = column.indexOf(Math.max(...column));
    const frequencyHz = SPECTROGRAM_MAX_HZ * (1 - (rowIndex + 0.5) / spectrogram.height);
    expect(Math.abs(frequencyHz - expectedHz)).toBeLessThan(20);
  });

  it('maps 20 dB below the loudest sound to half the range', () => {
    const tones = [0.5, 0.05].map((amplitude) => createTone(250, { amplitude }));

    const spectrogram = computeSpectrogram(concatenateSamples(tones));

    expect(Math.max(...getColumn(spectrogram, 0.75)) / 255).toBeCloseTo(0.5, 2);
  });

  it.each([0, 1, 4000])('returns level 0 for %i samples of silence', (sampleCount) => {
    const { levels } = computeSpectrogram(new Float32Array(sampleCount));

    expect(new Set(levels)).toEqual(new Set([0]));
  });
});
