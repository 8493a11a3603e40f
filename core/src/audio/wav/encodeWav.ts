import type { PcmAudio } from '../samples';
import { PCM_FORMAT_TAG } from './sampleReaders';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

function writeText(view: DataView, offset: number, text: string): void {
  for (let index = 0; index < text.length; index++) {
    view.setUint8(offset + index, text.charCodeAt(index));
  }
}

function writeHeader(view: DataView, sampleRateHz: number): void {
  writeText(view, 0, 'RIFF');
  view.setUint32(4, view.byteLength - 8, true);
  writeText(view, 8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeText(view, 36, 'data');
  view.setUint32(40, view.byteLength - HEADER_BYTES, true);
}

/** Returns a mono 16-bit WAV file. Samples past full scale are clamped. */
export function encodeWav({ samples, sampleRateHz }: PcmAudio): Uint8Array<ArrayBuffer> {
  const { length } = samples;
  const buffer = new ArrayBuffer(HEADER_BYTES + length * BYTES_PER_SAMPLE);
  writeHeader(new DataView(buffer), sampleRateHz);
  const integers = new Int16Array(buffer, HEADER_BYTES);
  for (let index = 0; index < length; index++) {
    const value = samples[index] * 0x8000;
    // Int16Array truncates toward zero, so half a step away from zero rounds to nearest.
    if (value >= 0) integers[index] = value < 0x7fff ? value + 0.5 : 0x7fff;
    else integers[index] = value < -0x8000 ? -0x8000 : value - 0.5;
  }
  return new Uint8Array(buffer);
}

/** Returns the approximate size of a stored recording's file. */
export function estimateWavByteCount(durationSec: number, sampleRateHz: number): number {
  return durationSec * sampleRateHz * BYTES_PER_SAMPLE;
}
