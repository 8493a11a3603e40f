import wavefile from 'wavefile';
import { encodeWav } from './encodeWav';

describe('encodeWav', () => {
  it('writes the same bytes as the wavefile library, rounded and clamped', () => {
    const samples = Float32Array.of(0, 0.5, -0.5, 1.6 / 32768, -1.6 / 32768, 1, -1, 3, -3, NaN);
    const expectedFile = new wavefile.WaveFile();
    expectedFile.fromScratch(
      1,
      4000,
      '16',
      [0, 16384, -16384, 2, -2, 32767, -32768, 32767, -32768, 0],
    );

    expect(encodeWav({ samples, sampleRateHz: 4000 })).toEqual(expectedFile.toBuffer());
  });
});
