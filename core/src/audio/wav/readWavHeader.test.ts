import { MAX_IMPORT_BYTES } from '../../records';
import { encodeWav } from './encodeWav';
import { readWavHeader } from './readWavHeader';

function createFile(sampleCount = 100, sampleRateHz = 2000) {
  return Buffer.from(encodeWav({ samples: new Float32Array(sampleCount), sampleRateHz }));
}

function expectRefusal(bytes, code, messagePart) {
  expect(() => readWavHeader(bytes)).toThrow(
    expect.objectContaining({
      name: 'AudioInputError',
      code,
      message: expect.stringContaining(messagePart),
    }),
  );
}

describe('readWavHeader', () => {
  it.each([
    ['MP3', '\xff\xfb\x90\x64'],
    ['AAC', '\xff\xf1\x50\x80'],
    ['M4A', '\0\0\0\x20ftypM4A '],
    ['FLAC', 'fLaC'],
    ['Ogg', 'OggS'],
    ['AIFF', 'FORM\0\0\0\0AIFF'],
    ['This is not a WAV file', 'RIFF\0\0\0\0AVI '],
  ])('says "%s" for another file type', (messagePart, signature) => {
    expectRefusal(Buffer.from(signature, 'latin1'), 'unsupported_format', messagePart);
  });

  it.each([
    ['ADPCM compression', 'unsupported_format', 20, 0x11],
    ['0 channels', 'corrupt_file', 22, 0],
    ['frame size', 'corrupt_file', 34, 32],
    ['48-bit samples', 'unsupported_format', 34, 48],
  ])('names the cause "%s"', (messagePart, code, fieldOffset, value) => {
    const bytes = createFile();
    bytes.writeUInt16LE(value, fieldOffset);

    expectRefusal(bytes, code, messagePart);
  });

  it.each([
    [0, 'empty_audio', 'empty'],
    [30, 'corrupt_file', 'incomplete'],
    [38, 'corrupt_file', '“data”'],
    [44, 'empty_audio', 'no audio'],
  ])('refuses a file cut at byte %i as %s', (byteCount, code, messagePart) => {
    expectRefusal(createFile().subarray(0, byteCount), code, messagePart);
  });

  it.each([0, 1999, 96_001])('refuses a sample rate of %i Hz', (sampleRateHz) => {
    expectRefusal(
      createFile(100, sampleRateHz),
      'sample_rate_out_of_range',
      `is ${sampleRateHz} Hz`,
    );
  });

  it('accepts exactly 120 s', () => {
    expect(readWavHeader(createFile(240_000)).durationSec).toBe(120);
  });

  it('refuses one frame more than 120 s', () => {
    expectRefusal(createFile(240_001), 'audio_too_long', '120.1 seconds long. The limit is 120');
  });

  it('refuses a file past the size limit', () => {
    expectRefusal(new Uint8Array(MAX_IMPORT_BYTES + 1), 'file_too_large', 'The limit is 50 MB');
  });

  it('refuses a maximum-size file of empty chunks', () => {
    const bytes = Buffer.alloc(MAX_IMPORT_BYTES);
    bytes.write('RIFF\0\0\0\0WAVE');

    expectRefusal(bytes, 'corrupt_file', '“fmt”');
  });
});
