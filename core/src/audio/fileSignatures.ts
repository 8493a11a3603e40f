import { AudioInputError } from './AudioInputError';

export type AudioContainer = 'wav' | 'mp4' | 'aac' | 'mp3' | 'flac' | 'ogg' | 'aiff';

const ID3_HEADER_BYTES = 10;
const SIGNATURE_BYTES = 12;

/** A container of null is recognized only to name it in the refusal. */
const SIGNATURES: readonly (readonly [RegExp, description: string, AudioContainer | null])[] = [
  [/^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/, 'a WAV', 'wav'],
  [/^[^]{4}ftyp/, 'an M4A or MP4', 'mp4'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'an AAC', 'aac'],
  [/^\xff[\xe2\xe3\xf2\xf3\xfa\xfb]/, 'an MP3', 'mp3'],
  [/^fLaC/, 'a FLAC', 'flac'],
  [/^OggS/, 'an Ogg', 'ogg'],
  [/^FORM[^]{4}AIF/, 'an AIFF', 'aiff'],
  [/^caff/, 'a CAF', null],
  [/^#!AMR/, 'an AMR', null],
  [/^[^]\x45\xdf\xa3/, 'a WebM', null],
  [/^%PDF/, 'a PDF', null],
];

/** Returns bytes as Latin-1 text; shorter than length at the end of bytes. */
export function readText(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Returns bytes after a leading ID3v2 tag and its padding, which any container may have. */
export function skipId3Tag(bytes: Uint8Array): Uint8Array {
  if (readText(bytes, 0, 3) !== 'ID3') return bytes;
  const bodyByteCount = bytes
    .subarray(6, ID3_HEADER_BYTES)
    .reduce((sum, byte) => 128 * sum + byte, 0);
  const footerByteCount = bytes[5] & 0x10 ? ID3_HEADER_BYTES : 0;
  let offset = ID3_HEADER_BYTES + bodyByteCount + footerByteCount;
  while (bytes[offset] === 0) offset++;
  return bytes.subarray(offset);
}

function findSignature(bytes: Uint8Array): (typeof SIGNATURES)[number] | undefined {
  if (bytes.length === 0) throw new AudioInputError('empty_audio', 'This file is empty.');
  const prefix = readText(skipId3Tag(bytes), 0, SIGNATURE_BYTES);
  return SIGNATURES.find(([signature]) => signature.test(prefix));
}

/** Judges by content alone. Throws AudioInputError for any other kind of file. */
export function identifyContainer(bytes: Uint8Array): AudioContainer {
  const [, description, container] = findSignature(bytes) ?? [];
  if (container) return container;
  const cause = description
    ? `This is ${description} file.`
    : 'This is not an audio file that Thrum knows.';
  throw new AudioInputError(
    'unsupported_format',
    `${cause} Export the recording as WAV, M4A, MP3, FLAC, Ogg or AIFF.`,
  );
}

export function assertWavSignature(bytes: Uint8Array): void {
  const [, description, container] = findSignature(bytes) ?? [];
  if (container === 'wav') return;
  const cause = description
    ? `This is ${description} file, not a WAV file.`
    : 'This is not a WAV file.';
  throw new AudioInputError('unsupported_format', `${cause} Export the recording as WAV.`);
}
