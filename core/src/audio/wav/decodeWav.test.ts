import { createWaveFile } from '../../testing/createWaveFile';
import { createTone, measureErrorDb } from '../../testing/signals';
import { decodeWav } from './decodeWav';
import { encodeWav } from './encodeWav';

const TONE = createTone(110);
const CLEAN_FILE = Buffer.from(encodeWav({ samples: TONE, sampleRateHz: 4000 }));
const DATA_CHUNK_OFFSET = 36;

function createChunk(id, bodyLength, paddingLength = bodyLength % 2) {
  const chunk = Buffer.alloc(8 + bodyLength + paddingLength).fill('x', 8, 8 + bodyLength);
  chunk.write(id);
  chunk.writeUInt32LE(bodyLength, 4);
  return chunk;
}

function insertBytes(bytes, offset) {
  return Buffer.concat([CLEAN_FILE.subarray(0, offset), bytes, CLEAN_FILE.subarray(offset)]);
}

const measureDecodingErrorDb = (bytes) => measureErrorDb(decodeWav(bytes).samples, TONE);

describe('decodeWav', () => {
  it.each([
    ['8', -35],
    ['16', -80],
    ['24', -120],
    ['32', -120],
    ['32f', -120],
    ['64', -120],
  ])('decodes bit depth %s with an error below %i dB', (bitDepth, maxErrorDb) => {
    expect(measureDecodingErrorDb(createWaveFile([TONE], bitDepth).toBuffer())).toBeLessThan(
      maxErrorDb,
    );
  });

  it.each(['toMuLaw', 'toALaw'])('decodes G.711 from %s', (methodName) => {
    const file = createWaveFile([TONE]);
    file[methodName]();

    expect(measureDecodingErrorDb(file.toBuffer())).toBeLessThan(-35);
  });

  it.each(['16', '24', '32f'])('decodes big-endian bit depth %s', (bitDepth) => {
    const file = createWaveFile([TONE], bitDepth);
    file.toRIFX();

    expect(measureDecodingErrorDb(file.toBuffer())).toBeLessThan(-80);
  });

  it.each(['24', '32f'])('decodes the extensible format with bit depth %s', (bitDepth) => {
    const file = createWaveFile([TONE], bitDepth);
    Object.assign(file.fmt, {
      chunkSize: 40,
      cbSize: 22,
      validBitsPerSample: file.fmt.bitsPerSample,
      dwChannelMask: 4,
      subformat: [file.fmt.audioFormat, 0x00100000, 0xaa000080, 0x719b3800],
      audioFormat: 0xfffe,
    });

    expect(measureDecodingErrorDb(file.toBuffer())).toBeLessThan(-120);
  });

  it.each([
    ['a silent left channel', [TONE.map(() => 0), TONE]],
    ['a silent right channel', [TONE, TONE.map(() => 0)]],
    ['an inverted right channel', [TONE, TONE.map((sample) => -sample)]],
    ['a left channel that holds only a DC offset', [TONE.map(() => 0.9), TONE]],
    ['a DC offset', [TONE.map((sample) => sample + 0.3)]],
  ])('recovers the signal despite %s', (_case, channels) => {
    expect(measureDecodingErrorDb(createWaveFile(channels).toBuffer())).toBeLessThan(-80);
  });

  it.each([
    ['JUNK before the format', createChunk('JUNK', 28), 12],
    ['FLLR before the data', createChunk('FLLR', 4044), DATA_CHUNK_OFFSET],
    ['an odd-length chunk', createChunk('LIST', 13), DATA_CHUNK_OFFSET],
    ['an odd-length chunk with no pad byte', createChunk('LIST', 13, 0), DATA_CHUNK_OFFSET],
    ['LIST after the data', createChunk('LIST', 26), CLEAN_FILE.length],
  ])('ignores %s', (_case, chunk, offset) => {
    expect(decodeWav(insertBytes(chunk, offset))).toEqual(decodeWav(CLEAN_FILE));
  });

  it.each([0, 0x7fffffff, 0xffffffff])('reads to the end when the lengths are %i', (length) => {
    const bytes = Buffer.from(CLEAN_FILE);
    bytes.writeUInt32LE(length, 4);
    bytes.writeUInt32LE(length, DATA_CHUNK_OFFSET + 4);

    expect(decodeWav(bytes)).toEqual(decodeWav(CLEAN_FILE));
  });

  it('keeps the whole frames of a truncated file', () => {
    expect(decodeWav(CLEAN_FILE.subarray(0, 44 + 201)).samples).toHaveLength(100);
  });

  it('reads a view that starts at an odd byte offset', () => {
    expect(decodeWav(insertBytes(Buffer.alloc(1), 0).subarray(1))).toEqual(decodeWav(CLEAN_FILE));
  });

  it.each([NaN, Infinity, -3e38])('replaces a float sample of %d with silence', (value) => {
    const bytes = Buffer.from(createWaveFile([TONE], '32f').toBuffer());
    bytes.writeFloatLE(value, bytes.length - 4 * TONE.length);

    expect(measureDecodingErrorDb(bytes)).toBeLessThan(-120);
  });
});
