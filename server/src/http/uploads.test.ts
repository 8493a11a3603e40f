import { once } from 'node:events';
import { request } from 'node:http';
import { createPatientFixture, encodeSilence } from '@thrum/core/testing';
import { addMember, createClinic, startTestServer } from '../testing';

const STALLED_UPLOADS = [
  ['POST', '/analysis', 'multipart/form-data; boundary=x'],
  ['PUT', '/recordings/recording-1/audio', 'audio/wav'],
  ['PUT', '/visits', 'application/json'],
];

async function startServer(uploadIdleTimeoutMs) {
  const server = await startTestServer({ uploadIdleTimeoutMs });
  onTestFinished(() => server.close());
  return server;
}

/** Sends the headers and the first bytes of a chunked body, and then nothing. */
function stallUpload(client, [method, path, contentType]) {
  const headers = { authorization: `Bearer ${client.token}`, 'content-type': contentType };
  const upload = request(client.serverUrl + path, { method, headers, agent: false });
  upload.on('error', vi.fn()).write('--x\r\n');
  onTestFinished(() => upload.destroy());
  return upload;
}

describe('a stalled upload', () => {
  it.each(STALLED_UPLOADS)('to %s %s is closed', async (...route) => {
    const vet = await createClinic((await startServer(100)).url);

    const [error] = await once(stallUpload(vet, route), 'error');

    expect(error.code).toBe('ECONNRESET');
  });

  it('frees its account’s share once it is closed', async () => {
    const vet = await createClinic((await startServer(100)).url);
    await once(stallUpload(vet, STALLED_UPLOADS[0]), 'error');

    await expect.poll(async () => (await vet.requestAnalysis(encodeSilence(5))).status).toBe(200);
  });

  it('does not make the push of a colleague fail', async () => {
    const vet = await createClinic((await startServer()).url);
    const nurse = await addMember(vet, 'staff');
    const pushes = Array.from({ length: 3 }, () => stallUpload(vet, STALLED_UPLOADS[2]));
    await Promise.race(pushes.map((push) => once(push, 'response')));

    const result = await nurse.pushRecord('patients', createPatientFixture());

    expect(result.outcome).toBe('accepted');
  });

  it('does not make another clinic’s analysis fail', async () => {
    const { url } = await startServer();
    const [vet, otherVet] = [await createClinic(url), await createClinic(url)];
    const uploads = Array.from({ length: 4 }, () => stallUpload(vet, STALLED_UPLOADS[0]));
    await Promise.race(uploads.map((upload) => once(upload, 'response')));

    expect((await otherVet.requestAnalysis(encodeSilence(5))).status).toBe(200);
  });
});
