import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { WAV_FIXTURE } from '@thrum/core/testing';
import { AdmissionControl } from '../http/AdmissionControl';
import { createAnalysisForm, createClinic, signUp, startTestServer } from '../testing';
import { TableLock } from '../testing/TableLock';

const FILE_PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="audio"; filename="a.wav"\r\n\r\n';

const analyzeAudio = vi.fn(async () => ({ status: 'unreadable' }));
const server = await startTestServer({ analyzer: { analyzeAudio }, maxPendingAnalyses: 1 });
afterAll(() => server.close());

const client = await createClinic(server.url);

const runTask = vi.spyOn(AdmissionControl.prototype, 'runTask');
beforeEach(() => {
  runTask.mockClear();
});

/** Starts an upload whose body never ends. */
function startUpload(headers = {}) {
  const upload = request(`${server.url}/analysis`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${client.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  });
  upload.on('error', vi.fn());
  upload.write(FILE_PART_HEADER);
  onTestFinished(() => void upload.destroy());
  return upload;
}

describe('POST /analysis', () => {
  it('passes the audio and the fields, as people type them, to the analyzer', async () => {
    const fields = {
      site: ' Aortic ',
      sampleRate: '4000',
      gain: '12,5',
      filterMode: 'heart',
      noiseCancel: 'TRUE',
      ageYears: '',
      weightKg: ' 9,5',
    };

    await client.requestAnalysis(WAV_FIXTURE, fields);

    expect(analyzeAudio).toHaveBeenLastCalledWith(WAV_FIXTURE, {
      site: 'aortic',
      noiseCancel: true,
      ageYears: null,
      weightKg: 9.5,
      precordialThrill: 'none',
      heartFailure: 'none',
    });
  });

  it('accepts the file under any field name', async () => {
    const form = new FormData();
    form.set('site', 'mitral');
    form.set('file', new Blob([WAV_FIXTURE]));

    expect(await client.fetchJson('POST', '/analysis', form)).toEqual({ status: 'unreadable' });
  });

  it.each([
    ['site', 'apex'],
    ['gain', '41'],
    ['weightKg', '0'],
    ['heartFailure', 'yes'],
    ['weight', '40'],
  ])('refuses %s=%s with 422, naming the field', async (name, value) => {
    const response = await client.requestAnalysis(WAV_FIXTURE, { [name]: value });

    expect(response.status).toBe(422);
    expect((await response.json()).message).toContain(`${name}:`);
  });

  it('refuses a field in the query, naming it', async () => {
    const form = createAnalysisForm(WAV_FIXTURE, {});

    expect(await (await client.sendRequest('POST', '/analysis?weightKg=40', form)).json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('weightKg'),
    });
  });

  it('refuses a field that has two values', async () => {
    const form = createAnalysisForm(WAV_FIXTURE, { weightKg: '40' });
    form.append('weightKg', '9');

    expect(await (await client.sendRequest('POST', '/analysis', form)).json()).toEqual({
      code: 'invalid_request',
      message: 'weightKg: expected one value, received 40 and 9',
    });
  });

  it('refuses an account with no clinic', async () => {
    const newUser = await signUp(server.url);

    expect((await newUser.requestAnalysis(WAV_FIXTURE)).status).toBe(403);
  });

  it('refuses a form with no file', async () => {
    const form = new FormData();
    form.set('site', 'mitral');

    expect((await client.sendRequest('POST', '/analysis', form)).status).toBe(422);
  });

  it('refuses a declared size past the limit before the body arrives', async () => {
    const [response] = await once(
      startUpload({ 'content-length': MAX_UPLOAD_BYTES + 1 }),
      'response',
    );

    expect(response.statusCode).toBe(413);
  });

  it('refuses a chunked body as soon as it passes the limit', async () => {
    const upload = startUpload();
    upload.write(Buffer.alloc(MAX_UPLOAD_BYTES + 1024));

    const [response] = await once(upload, 'response');

    expect(response.statusCode).toBe(413);
  });

  it('returns 503 with Retry-After while the queue is full, then recovers', async () => {
    let refusal;
    analyzeAudio.mockImplementationOnce(async () => {
      refusal = await client.requestAnalysis(WAV_FIXTURE);
      return { status: 'unreadable' };
    });

    await client.requestAnalysis(WAV_FIXTURE);

    expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([503, '2']);
    expect((await client.requestAnalysis(WAV_FIXTURE)).status).toBe(200);
  });

  it('frees the queue when a client disconnects during its upload', async () => {
    const upload = startUpload();
    await expect.poll(() => runTask).toHaveBeenCalledTimes(1);

    upload.destroy();

    await expect.poll(async () => (await client.requestAnalysis(WAV_FIXTURE)).status).toBe(200);
  });

  it('frees the queue when a client disconnects during authentication', async () => {
    const lock = await TableLock.lockTable(server.database.url, 'sessions', 'access exclusive');
    const upload = startUpload();
    await lock.waitForBlockedQuery();
    upload.destroy();
    // The server handles the disconnection before it answers this request.
    await fetch(`${server.url}/health`);

    await lock.unlockTable();

    await expect.poll(() => runTask.mock.settledResults).toMatchObject([{ type: 'rejected' }]);
  });
});
