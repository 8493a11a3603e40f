import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import { createWaveFile } from '../../testing/createWaveFile';
import { createNoise, createTone, measureErrorDb } from '../../testing/signals';
import { decodeWav, decodeWavAtRate } from './decodeWav';
import { encodeWav } from './encodeWav';
import { importWav } from './importWav';
import { resampleAudio } from '../resampling/resampleAudio';
import { readWavHeader } from './readWavHeader';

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

  it.each([0, 1, 4])(
    'trusts the sample size and the byte rate over a frame size of %i',
    (frameSize) => {
      const bytes = Buffer.from(CLEAN_FILE);
      bytes.writeUInt16LE(frameSize, 32);

      expect(decodeWav(bytes)).toEqual(decodeWav(CLEAN_FILE));
    },
  );

  it.each([
    ['high', (value) => value & ~0xff],
    ['low', (value) => value >>> 8],
  ])('decodes 24-bit samples in the %s three of four bytes', (_, alignSample) => {
    const bytes = Buffer.from(createWaveFile([TONE], '32').toBuffer());
    bytes.writeUInt16LE(24, 34);
    for (let offset = 44; offset < bytes.length; offset += 4) {
      bytes.writeInt32LE(alignSample(bytes.readInt32LE(offset)), offset);
    }

    expect(measureDecodingErrorDb(bytes)).toBeLessThan(-120);
  });

  it('stops RF64 audio at its ds64 length', () => {
    const ds64 = createChunk('ds64', 28).fill(0, 8);
    ds64.writeUInt32LE(2 * TONE.length, 16);
    const bytes = Buffer.concat([insertBytes(ds64, 12), createChunk('LIST', 400)]);
    bytes.write('RF64');
    bytes.writeUInt32LE(0xffffffff, DATA_CHUNK_OFFSET + ds64.length + 4);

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

describe.each([
  ['decodeWav', decodeWav],
  ['importWav', (bytes) => importWav(bytes, () => {})],
])('the channel that %s selects', (_, decode) => {
  const ecg = new Float32Array(32_000).map((_, index) => {
    const timeSec = (index / 4000) % 0.55;
    return (
      0.9 * Math.exp(-(((timeSec - 0.1) / 0.012) ** 2)) +
      0.2 * Math.exp(-(((timeSec - 0.3) / 0.04) ** 2))
    );
  });

  describe.each(['normal', 'loud'])('with the %s preset', (preset) => {
    const heartbeat = synthesizeHeartbeat({ preset, durationSec: 8 }).samples;

    it.each([
      ['louder noise on the right', [heartbeat, createNoise(32_000)]],
      ['louder noise on the left', [createNoise(32_000, 0.2), heartbeat]],
      ['a louder ECG', [ecg, heartbeat]],
    ])('holds the heartbeat despite %s', async (_, channels) => {
      const expectedAudio = await decode(createWaveFile([heartbeat]).toBuffer());

      const { samples } = await decode(createWaveFile(channels).toBuffer());

      expect(measureErrorDb(samples, expectedAudio.samples)).toBeLessThan(-80);
    });
  });
});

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
