import { createPatientFixture, createUserFixture, createVisitFixture } from '@thrum/core/testing';
import { KeyValueFileStore } from '../../../../dev/src/standIns/KeyValueFileStore';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import { insertSyncedRecords, openTestDatabase } from '../../../../dev/src/testing/testDatabase';
import { DONE_RESPONSE } from '../../../../dev/src/server/analysisStandIn';
import { AudioUnavailableError } from '../sync/errors';
import { completeAnalysis, queueAnalysis } from './analysisLifecycle';

const recordingKey = { visitId: 'visit-1', recordingId: 'recording-1' };
let context;
let server;

beforeEach(async () => {
  const files = new KeyValueFileStore();
  const database = await openTestDatabase({ files });
  await insertSyncedRecords(database, {
    patients: [createPatientFixture({ birthDate: null })],
    visits: [createVisitFixture({ status: 'draft', analyses: [] })],
  });
  await files.writeBytes('audio/recording-1.wav', new Uint8Array(44));
  const services = createTestServices(createUserFixture());
  const audioStore = { getRecordingAudio: vi.fn() };
  context = {
    repositories: database.repositories,
    files,
    services,
    audioStore,
    http: services.createHttpClient('token'),
  };
  server = services.server;
});

async function listAnalyses() {
  return (await context.repositories.visits.getVisit('visit-1')).analyses;
}

async function analyzeRecording() {
  await completeAnalysis(context, await queueAnalysis(context, recordingKey));
  return listAnalyses();
}

describe('queueAnalysis', () => {
  it('stores one analysis for concurrent calls', async () => {
    await Promise.all([queueAnalysis(context, recordingKey), queueAnalysis(context, recordingKey)]);

    expect(await listAnalyses()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('completeAnalysis', () => {
  it('sends the audio and every known input', async () => {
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

  it('sets a timeout of 20 s', async () => {
    await analyzeRecording();

    expect(server.history.post[0].timeout).toBe(20_000);
  });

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

  it('stores an errorMessage when the audio has not been uploaded', async () => {
    await context.files.deleteAll();
    context.audioStore.getRecordingAudio.mockRejectedValue(
      new AudioUnavailableError('recording-1', 'not_uploaded'),
    );

    const [analysis] = await analyzeRecording();

    expect(analysis.errorMessage).toMatch(/hasn’t sent its audio/);
  });

  it('stores no result for a recording deleted during the request', async () => {
    const { visits } = context.repositories;
    await visits.updateVisit('visit-1', (visit) => ({
      ...visit,
      clinicianNotes: 'Keeps the visit',
    }));
    server.onPost('/analysis').reply(async () => {
      await visits.deleteRecording('visit-1', 'recording-1');
      return [200, DONE_RESPONSE];
    });

    expect(await analyzeRecording()).toEqual([]);
  });
});
