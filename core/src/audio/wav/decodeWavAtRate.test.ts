import { createNoise } from '../../testing/signals';
import { resampleAudio } from '../resampling/resampleAudio';
import { decodeWav } from './decodeWav';
import { decodeWavAtRate } from './decodeWavAtRate';
import { encodeWav } from './encodeWav';
import { readWavHeader } from './readWavHeader';

describe('decodeWavAtRate', () => {
  it.each([2000, 4000, 44_100, 96_000])(
    'equals resampleAudio after decodeWav from %i Hz',
    (sampleRateHz) => {
      const samples = createNoise(10_000).map((sample) => 0.2 + sample / 2);
      const wavBytes = encodeWav({ samples, sampleRateHz });

      expect(decodeWavAtRate(readWavHeader(wavBytes), 2000)).toEqual(
        resampleAudio(decodeWav(wavBytes).samples, sampleRateHz, 2000),
      );
    },
  );
});
