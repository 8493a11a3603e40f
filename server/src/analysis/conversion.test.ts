import { readFileSync } from 'node:fs';
import { createAnalyzerPool } from '@thrum/analyzer/pool';
import { AUDIO_CONVERSION_PATH, MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { readWavHeader } from '@thrum/core/audio';
import { MAX_IMPORT_BYTES } from '@thrum/core/records';
import { encodeSilence } from '@thrum/core/testing';
import { createClinic, signUp, startTestServer } from '../testing';

const M4A_BYTES = readFileSync(
  new URL('../../../analyzer/src/audioFiles/fixtures/aac.m4a', import.meta.url),
);

const server = await startTestServer({ analyzer: createAnalyzerPool(1) });
afterAll(() => server.close());

const vet = await createClinic(server.url);

function requestConversion(fileBytes, client = vet) {
  const form = new FormData();
  form.set('audio', new Blob([fileBytes]), 'recording.wav');
  return client.sendRequest('POST', AUDIO_CONVERSION_PATH, form);
}

describe('POST /audio/conversion', () => {
  it('returns a stored recording, whatever the file is named', async () => {
    const response = await requestConversion(M4A_BYTES);

    expect(response.headers.get('x-audio-truncated')).toBe('false');
    expect(readWavHeader(new Uint8Array(await response.arrayBuffer()))).toMatchObject({
      sampleRateHz: 4000,
      channelCount: 1,
      durationSec: expect.closeTo(7, 0),
    });
  });

  it('reports a truncated file', async () => {
    const response = await requestConversion(encodeSilence(9).subarray(0, 50_000));

    expect(response.headers.get('x-audio-truncated')).toBe('true');
  });

  it('accepts a file that is too large for analysis', async () => {
    const fileBytes = Buffer.concat([encodeSilence(5), Buffer.alloc(MAX_UPLOAD_BYTES)]);

    expect((await requestConversion(fileBytes)).status).toBe(200);
  });

  it('refuses a file past the import limit', async () => {
    const response = await requestConversion(new Uint8Array(MAX_IMPORT_BYTES + 1));

    expect(await response.json()).toMatchObject({ code: 'file_too_large' });
  });

  it('refuses a damaged file with 422', async () => {
    const response = await requestConversion(M4A_BYTES.subarray(0, 5000));

    expect([response.status, (await response.json()).code]).toEqual([422, 'corrupt_file']);
  });

  it('refuses an account with no clinic', async () => {
    expect((await requestConversion(M4A_BYTES, await signUp(server.url))).status).toBe(403);
  });
});

describe('POST /analysis', () => {
  it('grades an M4A file', async () => {
    const response = await vet.requestAnalysis(M4A_BYTES);

    expect(await response.json()).toMatchObject({ status: 'done', murmurPresent: true });
  });
});
