import { encodeWav, STORED_SAMPLE_RATE_HZ } from '../audio';

export const WAV_FIXTURE = encodeWav({
  samples: Float32Array.of(0, 0.5, -0.5, 0),
  sampleRateHz: STORED_SAMPLE_RATE_HZ,
});

export function encodeSilence(
  durationSec: number,
  sampleRateHz = STORED_SAMPLE_RATE_HZ,
): Uint8Array {
  return encodeWav({ samples: new Float32Array(durationSec * sampleRateHz), sampleRateHz });
}
