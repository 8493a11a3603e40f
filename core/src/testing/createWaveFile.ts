import wavefile, { type WaveFile } from 'wavefile';
import { STORED_SAMPLE_RATE_HZ } from '../audio';

/** Encodes with the wavefile library, which shares no code with the decoder. */
export function createWaveFile(
  channels: Float32Array[],
  bitDepth = '16',
  sampleRateHz = STORED_SAMPLE_RATE_HZ,
): WaveFile {
  const file = new wavefile.WaveFile();
  file.fromScratch(channels.length, sampleRateHz, '32f', channels);
  file.toBitDepth(bitDepth);
  return file;
}
