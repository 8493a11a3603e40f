import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { AUDIO_CONVERSION_PATH } from '@thrum/core/api';
import { encodeWav, readWavHeader } from '@thrum/core/audio';
import { createClinic, startTestServer } from '@thrum/server/testing';
import MockAdapter from 'axios-mock-adapter';
import { createAnalyzerPool } from '../../../../analyzer/src/pool/analyzerPool';
import { SimulatedNetwork } from '../../../../dev/src/controls/SimulatedNetwork';
import { synthesizeHeartbeat } from '../../../../dev/src/heartbeat';
import {
  createIncomingFiles,
  FakeIncomingShares,
} from '../../../../dev/src/standIns/FakeIncomingShares';
import { KeyValueFileStore } from '../../../../dev/src/standIns/KeyValueFileStore';
import { createHttpClient } from '../http/httpClient';
import { getImportFilePath, IMPORT_DIRECTORY } from './importBatch';
import { ImportInbox } from './ImportInbox';

const server = await startTestServer({ analyzer: createAnalyzerPool(1) });
afterAll(() => server.close());
const vet = await createClinic(server.url);

const readFixture = (name) =>
  readFileSync(new URL(`../../../../analyzer/src/audioFiles/fixtures/${name}`, import.meta.url));
const createWav = (durationSec) =>
  encodeWav(synthesizeHeartbeat({ preset: 'normal', durationSec, sampleRateHz: 8000 }));
const listFiles = (inbox) => inbox.getBatches().flatMap(({ files }) => files);

async function openInbox({ isOffline = false, files = new KeyValueFileStore() } = {}) {
  const network = new SimulatedNetwork();
  network.setAirplaneMode(isOffline);
  const http = network.interceptRequests(createHttpClient(server.url, vet.token));
  const inbox = await ImportInbox.open({ files, http, network, createId: randomUUID });
  onTestFinished(() => inbox.close());

  async function addFile(bytes, origin) {
    await inbox.addBatch(createIncomingFiles([{ name: 'rex.wav', bytes }]), origin);
    await inbox.convertFiles();
    return listFiles(inbox).at(-1);
  }
  return { inbox, files, http, network, addFile };
}

describe('conversion', () => {
  it.each([
    'aac.m4a',
    'alac.m4a',
    'layer3.mp3',
    'lossless.flac',
    'opus.ogg',
    'pcm.aiff',
    'ima-adpcm.wav',
  ])('converts %s on the server, although it is named rex.wav', async (fixtureName) => {
    const { addFile, files } = await openInbox();

    const { id, state } = await addFile(readFixture(fixtureName));

    expect(state).toMatchObject({ status: 'converted', isTruncated: false });
    expect(readWavHeader(await files.readBytes(getImportFilePath(id))).sampleRateHz).toBe(4000);
  });

  it('converts a WAV file offline', async () => {
    const { addFile } = await openInbox({ isOffline: true });

    expect((await addFile(createWav(6))).state).toMatchObject({
      status: 'converted',
      durationSec: 6,
    });
  });

  it('marks a truncated file', async () => {
    const { addFile } = await openInbox();

    const { state } = await addFile(createWav(10).subarray(0, 120_000));

    expect(state).toMatchObject({ status: 'converted', isTruncated: true });
  });

  it.each([
    [/Record at least 5 seconds/, () => createWav(4)],
    [/This is a PDF file/, () => new TextEncoder().encode('%PDF-1.7 report')],
    [/empty/, () => new Uint8Array()],
    [/50 MB/, () => new Uint8Array(51 * 2 ** 20)],
    [/120 seconds/, () => readFixture('silence-130s.m4a')],
  ])(
    'refuses a file with the message %s, and keeps no copy',
    async (expectedMessage, createBytes) => {
      const { addFile, files } = await openInbox();

      const { state } = await addFile(createBytes());

      expect(state).toEqual({ status: 'refused', message: expect.stringMatching(expectedMessage) });
      expect(await files.listFiles(IMPORT_DIRECTORY)).toEqual([]);
    },
  );

  it('names a full disk', async () => {
    const { addFile, files } = await openInbox();
    vi.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC: no space left on device'));

    expect((await addFile(createWav(5))).state.message).toMatch(/storage is full/);
  });

  it.each([
    ['a busy server', 503],
    ['an expired session', 401],
    ['a captive portal', 200],
  ])('keeps the original after an answer from %s', async (_name, httpStatus) => {
    const { addFile, files, http } = await openInbox();
    new MockAdapter(http).onPost(AUDIO_CONVERSION_PATH).reply(httpStatus, '<html>');
    const bytes = new Uint8Array(readFixture('layer3.mp3'));

    const { id, state } = await addFile(bytes);

    expect(state).toEqual({ status: 'deferred', cause: 'server' });
    expect(await files.readBytes(getImportFilePath(id))).toEqual(bytes);
  });
});

describe('offline', () => {
  it('keeps a compressed file and its dog across a restart, and converts it on reconnection', async () => {
    const firstLaunch = await openInbox({ isOffline: true });
    await firstLaunch.addFile(readFixture('aac.m4a'), { patientId: 'patient-1', site: 'aortic' });
    await firstLaunch.inbox.close();
    const { inbox, network } = await openInbox({ isOffline: true, files: firstLaunch.files });
    await inbox.convertFiles();

    network.setAirplaneMode(false);

    await expect.poll(inbox.getBatches).toMatchObject([
      {
        destination: { patientId: 'patient-1' },
        files: [{ suggestedSite: 'aortic', state: { status: 'converted' } }],
      },
    ]);
  });
});

describe('batches', () => {
  it('makes one batch of each share, once', async () => {
    const { inbox } = await openInbox();
    const shares = new FakeIncomingShares();
    const file = { name: 'rex.wav', bytes: createWav(5) };
    shares.shareFiles([file, file]);
    shares.shareFiles([file]);

    await Promise.all([inbox.receiveShares(shares), inbox.receiveShares(shares)]);

    expect(inbox.getBatches().map(({ files }) => files.length)).toEqual([2, 1]);
  });

  it('leaves nothing of a file that is removed during its conversion', async () => {
    const { inbox, files } = await openInbox();
    await inbox.addBatch(createIncomingFiles([{ name: 'rex.wav', bytes: createWav(20) }]));
    const conversion = inbox.convertFiles();

    await inbox.removeFiles(listFiles(inbox));
    await conversion;

    expect(inbox.getBatches()).toEqual([]);
    expect(await files.listFiles(IMPORT_DIRECTORY)).toEqual([]);
  });
});
