import {
  createAnalysisFixture,
  createAnalysisInputsFixture,
  createPatientFixture,
  createRecordingFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { insertSyncedRecords, openTestDatabase } from '../../../../dev/src/testing/testDatabase';
import { AudioUnavailableError } from '../sync/errors';
import { AnalysisQueue } from './AnalysisQueue';

const CAPTURED_AUDIO = { fields: createRecordingFixture(), wavBytes: new Uint8Array(44) };

let database, repositories, server, network, http, downloadAudio, queue;

function storeVisit(fields) {
  const visit = createVisitFixture({ status: 'draft', analyses: [], ...fields });
  return insertSyncedRecords(database, { visits: [visit] });
}

beforeEach(async () => {
  database = await openTestDatabase();
  ({ repositories } = database);
  const { files } = database;
  await insertSyncedRecords(database, { patients: [createPatientFixture({ birthDate: null })] });
  await storeVisit();
  await files.writeBytes('audio/recording-1.wav', new Uint8Array(44));

  const services = createTestServices(createUserFixture());
  ({ server, network } = services);
  http = services.createHttpClient('token');
  downloadAudio = vi.fn();
  queue = new AnalysisQueue({
    repository: repositories.analyses,
    files,
    http,
    network,
    createId: services.createId,
    downloadAudio,
  });
});

async function listAnalyses() {
  return (await repositories.visits.getVisit('visit-1')).analyses;
}

async function analyzeRecording() {
  await queue.analyzeRecording('recording-1');
  return listAnalyses();
}

describe('the request', () => {
  it('holds the audio and every known input', async () => {
    await analyzeRecording();

    expect(Object.fromEntries(server.history.post[0].data)).toEqual({
      audio: expect.objectContaining({ size: 44, type: 'audio/wav' }),
      site: 'mitral',
      sampleRate: '4000',
      gain: '12',
      filterMode: 'heart',
      noiseCancel: 'true',
      weightKg: '9',
      precordialThrill: 'none',
      heartFailure: 'none',
    });
  });

  it('holds no thrill', async () => {
    await storeVisit({ recordings: [createRecordingFixture({ precordialThrill: 'palpable' })] });

    await analyzeRecording();

    expect(server.history.post[0].data.get('precordialThrill')).toBe('none');
  });

  it('holds the heart failure of an earlier visit', async () => {
    const date = '2026-01-01T10:00:00.000Z';
    await storeVisit({ id: 'visit-0', date, heartFailure: 'refractory', recordings: [] });

    await analyzeRecording();

    expect(server.history.post[0].data.get('heartFailure')).toBe('refractory');
  });

  it('has a timeout of 20 s', async () => {
    await analyzeRecording();

    expect(server.history.post[0].timeout).toBe(20_000);
  });

  it('has time to upload a 120 s import at 100 kbit/s', async () => {
    await storeVisit({ recordings: [createRecordingFixture({ durationSec: 120 })] });

    await analyzeRecording();

    expect(server.history.post[0].timeout).toBeGreaterThan(77_000);
  });

  it('is pending, in memory and in storage, when startAnalysis resolves', async () => {
    server.onPost('/analysis').reply(() => new Promise(() => undefined));

    await queue.startAnalysis('recording-1');

    expect(queue.getLatestAnalysis().status).toBe('pending');
    expect(await listAnalyses()).toMatchObject([{ status: 'pending' }]);
  });

  it('is sent once for concurrent calls', async () => {
    server.onPost('/analysis').reply(200, DONE_RESPONSE);

    await Promise.all([analyzeRecording(), analyzeRecording()]);

    expect(server.history.post).toHaveLength(1);
    expect(await listAnalyses()).toMatchObject([{ status: 'done' }]);
  });

  it('is not sent again after a correction', async () => {
    const inputs = createAnalysisInputsFixture({ weightKg: 9 });
    await storeVisit({ weightKg: 30, analyses: [createAnalysisFixture({ inputs })] });

    await analyzeRecording();

    expect(server.history.post).toEqual([]);
  });

  it('is sent again when the stored grade includes a thrill', async () => {
    const inputs = createAnalysisInputsFixture({ precordialThrill: 'palpable' });
    await storeVisit({ analyses: [createAnalysisFixture({ inputs, levineGrade: 5 })] });

    await analyzeRecording();

    expect(server.history.post).toHaveLength(1);
  });
});

describe('the outcome', () => {
  it.each([DONE_RESPONSE, { status: 'unreadable', unreadableReason: 'too_noisy' }])(
    'stores a response with the status $status',
    async (response) => {
      server.onPost('/analysis').reply(200, response);

      expect(await analyzeRecording()).toMatchObject([response]);
    },
  );

  it.each([
    ['a timeout', (handler) => handler.timeout(), /within 20 seconds/],
    ['a network error while connected', (handler) => handler.networkError(), /Couldn’t reach/],
    ['a 503', (handler) => handler.reply(503), /busy/],
    ['a 500', (handler) => handler.reply(500), /had a problem/],
    ['a 422', (handler) => handler.reply(422), /refused/],
    ['an HTML body', (handler) => handler.reply(200, '<html>'), /went wrong/],
    [
      'a grade above 6',
      (handler) => handler.reply(200, { ...DONE_RESPONSE, levineGrade: 7 }),
      /went wrong/,
    ],
  ])('fails after %s', async (_name, configureHandler, expectedMessage) => {
    configureHandler(server.onPost('/analysis'));

    expect(await analyzeRecording()).toMatchObject([
      { status: 'failed', levineGrade: null, errorMessage: expect.stringMatching(expectedMessage) },
    ]);
  });

  it('fails when the audio has not been uploaded', async () => {
    await database.files.deleteAll();
    const error = new AudioUnavailableError('recording-1', 'not_uploaded');
    downloadAudio.mockRejectedValue(error);

    expect(await analyzeRecording()).toMatchObject([{ errorMessage: error.userMessage }]);
  });

  it('is dropped for a recording that was deleted during the request', async () => {
    server.onPost('/analysis').reply(async () => {
      await repositories.visits.deleteRecording('visit-1', 'recording-1');
      return [200, DONE_RESPONSE];
    });

    expect(await analyzeRecording()).toEqual([]);
  });

  it('is reported by getSaveError when it cannot be stored', async () => {
    const error = new Error('disk is full');
    vi.spyOn(repositories.analyses, 'saveAnalysis').mockRejectedValue(error);

    await analyzeRecording();

    expect(queue.getSaveError('recording-1')).toBe(error);
  });

  it('is published before it is stored', async () => {
    server.onPost('/analysis').reply(200, DONE_RESPONSE);
    vi.spyOn(repositories.analyses, 'saveAnalysis').mockReturnValue(new Promise(() => undefined));

    await queue.startAnalysis('recording-1');

    await expect.poll(queue.getLatestAnalysis).toMatchObject(DONE_RESPONSE);
  });

  it('is withdrawn when it cannot be stored', async () => {
    server.onPost('/analysis').reply(200, DONE_RESPONSE);
    vi.spyOn(repositories.analyses, 'saveAnalysis').mockRejectedValue(new Error('disk is full'));

    await analyzeRecording();

    expect(queue.getLatestAnalysis().status).toBe('pending');
  });

  it('is stored with an unassigned recording', async () => {
    server.onPost('/analysis').reply(200, DONE_RESPONSE);
    const { id } = await repositories.unassignedRecordings.saveRecording(CAPTURED_AUDIO);

    await queue.analyzeRecording(id);

    expect(await repositories.unassignedRecordings.getRecording(id)).toMatchObject({
      analysis: DONE_RESPONSE,
    });
  });

  it('follows a recording that was assigned during the request', async () => {
    const { unassignedRecordings, visits } = repositories;
    const { id: recordingId } = await unassignedRecordings.saveRecording(CAPTURED_AUDIO);
    let visitId;
    server.onPost('/analysis').reply(async () => {
      ({ visitId } = await unassignedRecordings.assignRecording({
        recordingId,
        patientId: 'patient-1',
      }));
      return [200, DONE_RESPONSE];
    });

    await queue.analyzeRecording(recordingId);

    expect(await visits.getVisit(visitId)).toMatchObject({
      status: 'analyzed',
      analyses: [DONE_RESPONSE],
    });
  });
});

describe('a failed analysis', () => {
  let retrySpy;

  async function waitForRetries() {
    await Promise.all(retrySpy.mock.results.map(({ value }) => value));
  }

  beforeEach(async () => {
    server.onPost('/analysis').reply(200, DONE_RESPONSE);
    server.onGet('/me').reply(200);
    await http.get('/me');
    network.setAirplaneMode(true);
    await analyzeRecording();
    retrySpy = vi.spyOn(queue, 'retryFailedAnalyses');
  });

  it('is retried when the network returns', async () => {
    network.setAirplaneMode(false);
    await waitForRetries();

    expect(await listAnalyses()).toMatchObject([{ status: 'done' }]);
  });

  it('is retried when it is unassigned', async () => {
    const { id } = await repositories.unassignedRecordings.saveRecording(CAPTURED_AUDIO);
    await queue.analyzeRecording(id);

    network.setAirplaneMode(false);
    await waitForRetries();

    expect((await repositories.unassignedRecordings.getRecording(id)).analysis.status).toBe('done');
  });

  it('stays failed while a screen holds it', async () => {
    queue.holdRecording('recording-1');

    network.setAirplaneMode(false);
    await waitForRetries();

    expect(await listAnalyses()).toMatchObject([{ status: 'failed' }]);
  });

  it('is retried when the screen that held it during a reconnection closes', async () => {
    const releaseHold = queue.holdRecording('recording-1');
    network.setAirplaneMode(false);
    await waitForRetries();

    releaseHold();
    await waitForRetries();

    expect(await listAnalyses()).toMatchObject([{ status: 'done' }]);
  });

  it('is not listed once another phone has analyzed the recording', async () => {
    await repositories.visits.updateVisit('visit-1', (visit) => ({
      ...visit,
      analyses: [...visit.analyses, createAnalysisFixture()],
    }));

    expect(await repositories.analyses.listFailedRecordingIds()).toEqual([]);
  });
});

describe('with no network event', () => {
  beforeEach(async () => {
    server.onGet('/me').reply(200);
    await http.get('/me');
    server.onPost('/analysis').networkError();
    await analyzeRecording();
    server.onPost('/analysis').reply(200, DONE_RESPONSE);
  });

  it('retries when the server answers again after an outage', async () => {
    await http.get('/unreachable').catch(() => undefined);

    await http.get('/me');

    await expect.poll(listAnalyses).toMatchObject([{ status: 'done' }]);
  });

  it('does not retry while only the analysis fails', async () => {
    const retrySpy = vi.spyOn(queue, 'retryFailedAnalyses');

    await http.get('/me');

    expect(retrySpy).not.toHaveBeenCalled();
  });
});
