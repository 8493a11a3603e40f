import { encodeSilence } from '../testing';
import { inspectAudioFile } from './inspectAudioFile';

const toBytes = (text) => Buffer.from(text, 'latin1');

describe('inspectAudioFile', () => {
  it('leaves a WAV file to the phone', () => {
    expect(inspectAudioFile(encodeSilence(5))).toEqual({
      decoder: 'phone',
      durationSec: 5,
      isTruncated: false,
    });
  });

  it('reports a WAV file that ends early', () => {
    expect(inspectAudioFile(encodeSilence(9).subarray(0, 44 + 6 * 8000))).toMatchObject({
      durationSec: 6,
      isTruncated: true,
    });
  });

  it.each([0, 0x7fffffff, 0xffffffff])(
    'does not take a data length of %i for truncation',
    (length) => {
      const bytes = Buffer.from(encodeSilence(5));
      bytes.writeUInt32LE(length, 40);

      expect(inspectAudioFile(bytes).isTruncated).toBe(false);
    },
  );

  it.each([
    ['MP3', '\xff\xfb\x90\x64'],
    ['tagged MP3', 'ID3\x04\0\0\0\0\0\x01x\xff\xfb\x90\x64'],
    ['M4A', '\0\0\0\x20ftypM4A '],
    ['FLAC', 'fLaC'],
    ['Ogg', 'OggS'],
    ['AIFF', 'FORM\0\0\0\0AIFF'],
  ])('sends %s to the server', (_, signature) => {
    expect(inspectAudioFile(toBytes(signature))).toEqual({ decoder: 'server' });
  });

  it('sends an ADPCM WAV file to the server', () => {
    expect(inspectAudioFile(encodeSilence(5).fill(0x11, 20, 21))).toEqual({ decoder: 'server' });
  });

  it.each([
    ['4.9 seconds long', encodeSilence(4.99)],
    ['This is a PDF file', toBytes('%PDF-1.7')],
    ['not an audio file', toBytes('file,site,grade')],
    ['empty', new Uint8Array()],
  ])('refuses a file with "%s"', (messagePart, bytes) => {
    expect(() => inspectAudioFile(bytes)).toThrow(messagePart);
  });
});
