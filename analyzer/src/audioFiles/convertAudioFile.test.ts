import { readFileSync } from 'node:fs';
import { decodeWav, encodeWav } from '@thrum/core/audio';
import { createAnalysisInputsFixture } from '@thrum/core/testing';
import fc from 'fast-check';
import { synthesizeHeartbeat } from '../../../dev/src/heartbeat';
import { loadAnalyzer } from '../analyzer';
import { convertAudioFile } from './convertAudioFile';

/** ffmpeg encoded each from SOURCE_WAV. The right channel of vorbis.ogg holds it, beside noise. */
const HEARTBEAT_FIXTURES = [
  'aac.m4a',
  'alac.m4a',
  'layer3.mp3',
  'lossless.flac',
  'flac.ogg',
  'vorbis.ogg',
  'opus.ogg',
  'pcm.aiff',
  'ima-adpcm.wav',
];
const SOURCE_WAV = encodeWav(synthesizeHeartbeat({ preset: 'loud', durationSec: 7 }));

const readFixture = (fileName) => readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));

const analyzer = await loadAnalyzer();
const analyzeFile = (bytes) => analyzer.analyzeAudio(bytes, createAnalysisInputsFixture());

describe('convertAudioFile', () => {
  it.each(HEARTBEAT_FIXTURES)(
    'gives %s the grade and the rate of its WAV file',
    async (fileName) => {
      const { levineGrade, heartRateBpm } = await analyzeFile(SOURCE_WAV);

      const response = await analyzeFile(readFixture(fileName));

      expect(response).toMatchObject({
        levineGrade,
        heartRateBpm: expect.closeTo(heartRateBpm, -1),
      });
      expect(response).not.toHaveProperty('isTruncated');
    },
  );

  it.each([
    'alac.m4a',
    'layer3.mp3',
    'lossless.flac',
    'flac.ogg',
    'vorbis.ogg',
    'pcm.aiff',
    'ima-adpcm.wav',
  ])('reports that %s is truncated', async (fileName) => {
    const response = await analyzeFile(readFixture(fileName).subarray(0, -300));

    expect(response.isTruncated).toBe(true);
  });

  it('does not play the tags after the sound of an AIFF file', async () => {
    const bytes = Buffer.concat([readFixture('pcm.aiff'), Buffer.alloc(2000, 'ID3 ')]);

    expect(decodeWav((await convertAudioFile(bytes)).wavBytes).samples).toHaveLength(7 * 4000);
  });

  it.each(['silence-130s.m4a', 'silence-1h.flac'])('refuses %s as too long', async (fileName) => {
    await expect(convertAudioFile(readFixture(fileName))).rejects.toMatchObject({
      code: 'audio_too_long',
    });
  });

  it('refuses an M4A file whose index lists hours of frames', async () => {
    const bytes = readFixture('aac.m4a');
    bytes.writeUInt32BE(1e9, bytes.indexOf('stsz') + 12);

    await expect(convertAudioFile(bytes)).rejects.toMatchObject({ code: 'audio_too_long' });
  });

  it('refuses under 5 s', async () => {
    await expect(
      convertAudioFile(readFixture('layer3.mp3').subarray(0, 4000)),
    ).rejects.toMatchObject({ code: 'audio_too_short' });
  });

  it('gives a recording or an AudioInputError for a damaged file', async () => {
    const byteEdits = fc.array(fc.tuple(fc.nat(700), fc.nat(255)), { minLength: 1, maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...HEARTBEAT_FIXTURES),
        byteEdits,
        async (fileName, edits) => {
          const bytes = readFixture(fileName);
          for (const [offset, value] of edits) bytes[offset] = value;

          const outcome = await convertAudioFile(bytes).then(
            () => 'converted',
            (error) => error.name,
          );

          expect(['converted', 'AudioInputError']).toContain(outcome);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});
