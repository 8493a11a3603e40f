import { AudioInputError } from '../AudioInputError';

const WAV_SIGNATURE = /^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/;

const OTHER_SIGNATURES: readonly (readonly [signature: RegExp, description: string])[] = [
  [/^[^]{4}ftyp/, 'an M4A or MP4'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'an AAC'],
  [/^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/, 'an MP3'],
  [/^fLaC/, 'a FLAC'],
  [/^OggS/, 'an Ogg'],
  [/^FORM[^]{4}AIF/, 'an AIFF'],
  [/^caff/, 'a CAF'],
  [/^#!AMR/, 'an AMR'],
  [/^[^]\x45\xdf\xa3/, 'a WebM'],
  [/^%PDF/, 'a PDF'],
];

/** Returns bytes as Latin-1 text; shorter than length at the end of bytes. */
export function readText(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function assertWavSignature(bytes: Uint8Array): void {
  if (bytes.length === 0) throw new AudioInputError('empty_audio', 'This file is empty.');
  const prefix = readText(bytes, 0, 12);
  if (WAV_SIGNATURE.test(prefix)) return;
  const match = OTHER_SIGNATURES.find(([signature]) => signature.test(prefix));
  const cause = match ? `This is ${match[1]} file, not a WAV file.` : 'This is not a WAV file.';
  throw new AudioInputError('unsupported_format', `${cause} Export the recording as WAV.`);
}
