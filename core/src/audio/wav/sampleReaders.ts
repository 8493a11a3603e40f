import { AudioInputError } from '../AudioInputError';

/** Returns the finite sample at byteOffset; 1 is full scale. */
export type SampleReader = (view: DataView, byteOffset: number, isLittleEndian: boolean) => number;

export const PCM_FORMAT_TAG = 1;
const FLOAT_FORMAT_TAG = 3;
const A_LAW_FORMAT_TAG = 6;
const MU_LAW_FORMAT_TAG = 7;

/** Some editors write floats on an integer scale. Anything larger, or NaN, is damage. */
const MAX_FLOAT_AMPLITUDE = 2 ** 31;

function sanitizeFloat(value: number): number {
  return value >= -MAX_FLOAT_AMPLITUDE && value <= MAX_FLOAT_AMPLITUDE ? value : 0;
}

const readInt24: SampleReader = (view, offset, isLittleEndian) =>
  (isLittleEndian
    ? (view.getInt16(offset + 1, true) << 8) | view.getUint8(offset)
    : (view.getInt16(offset) << 8) | view.getUint8(offset + 2)) / 0x800000;

/** ITU-T G.711 µ-law expansion. */
const readMuLaw: SampleReader = (view, offset) => {
  const code = ~view.getUint8(offset);
  const magnitude = ((((code & 0x0f) << 3) + 0x84) << ((code >> 4) & 7)) - 0x84;
  return (code & 0x80 ? -magnitude : magnitude) / 0x8000;
};

/** ITU-T G.711 A-law expansion. */
const readALaw: SampleReader = (view, offset) => {
  const code = view.getUint8(offset) ^ 0x55;
  const exponent = (code >> 4) & 7;
  const mantissa = ((code & 0x0f) << 4) + 8;
  const magnitude = exponent === 0 ? mantissa : (mantissa + 0x100) << (exponent - 1);
  return (code & 0x80 ? magnitude : -magnitude) / 0x8000;
};

/** Keyed by format tag, then by bytes per sample. */
const SAMPLE_READERS: Partial<Record<number, Partial<Record<number, SampleReader>>>> = {
  [PCM_FORMAT_TAG]: {
    1: (view, offset) => (view.getUint8(offset) - 0x80) / 0x80,
    2: (view, offset, isLittleEndian) => view.getInt16(offset, isLittleEndian) / 0x8000,
    3: readInt24,
    4: (view, offset, isLittleEndian) => view.getInt32(offset, isLittleEndian) / 0x80000000,
  },
  [FLOAT_FORMAT_TAG]: {
    4: (view, offset, isLittleEndian) => sanitizeFloat(view.getFloat32(offset, isLittleEndian)),
    8: (view, offset, isLittleEndian) => sanitizeFloat(view.getFloat64(offset, isLittleEndian)),
  },
  [A_LAW_FORMAT_TAG]: { 1: readALaw },
  [MU_LAW_FORMAT_TAG]: { 1: readMuLaw },
};

const CODEC_NAMES: Partial<Record<number, string>> = {
  0x02: 'ADPCM',
  0x11: 'ADPCM',
  0x31: 'GSM',
  0x50: 'MPEG',
  0x55: 'MP3',
  0xff: 'AAC',
};

export function getSampleReader(formatTag: number, bytesPerSample: number): SampleReader {
  const readers = SAMPLE_READERS[formatTag];
  const reader = readers?.[bytesPerSample];
  if (reader) return reader;
  const encoding = readers
    ? `${bytesPerSample * 8}-bit samples`
    : `${CODEC_NAMES[formatTag] ?? `format ${formatTag}`} compression`;
  throw new AudioInputError(
    'unsupported_format',
    `This WAV file uses ${encoding}. Export it as an uncompressed 16-bit WAV file.`,
  );
}
