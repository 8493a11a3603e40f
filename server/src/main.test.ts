import { createPatientFixture, createVisitFixture, encodeSilence } from '@thrum/core/testing';
import { ApiClient, createClinic, createTestDatabase, startServerProcess } from './testing';
import { TableLock } from './testing/TableLock';

/** Sends SIGTERM as startServer resolves, if no handler is set. Node 20 has no registerHooks. */
const EARLY_SIGNAL_MODULE = `
  import module from 'node:module';
  module.registerHooks?.({
    resolve(specifier, context, resolveNext) {
      if (specifier.includes('/startServer') && process.listenerCount('SIGTERM') === 0) {
        process.kill(process.pid, 'SIGTERM');
      }
      return resolveNext(specifier, context);
    },
  });`;

const database = await createTestDatabase();
// Both instances migrate the empty database at the same time.
const [instance, secondInstance] = await Promise.all([
  startServerProcess(database.url, { ANALYSIS_WORKERS: '1', METRICS_PORT: '0' }),
  startServerProcess(database.url, { ANALYSIS_WORKERS: '1' }),
]);
afterAll(async () => {
  await Promise.all([instance.stopProcess(), secondInstance.stopProcess()]);
  await database.dropDatabase();
});

const vet = await createClinic(instance.url);
await vet.pushRecord('patients', createPatientFixture());

describe('the server process', () => {
  it('analyzes audio on a worker thread', async () => {
    const response = await vet.requestAnalysis(encodeSilence(5));

    expect(await response.json()).toEqual({ status: 'unreadable', unreadableReason: 'silence' });
  });

  it('analyzes large audio on a worker thread', async () => {
    const response = await vet.requestAnalysis(encodeSilence(6, 96_000));

    expect(await response.json()).toEqual({ status: 'unreadable', unreadableReason: 'silence' });
  });

  it('returns the input error of a worker thread as 422', async () => {
    const response = await vet.requestAnalysis(encodeSilence(3));

    expect(response.status).toBe(422);
    expect(await response.json()).toMatchObject({ code: 'audio_too_short' });
  });

  it('stores nothing of a push that SIGKILL interrupts, and accepts its retry', async () => {
    const visit = createVisitFixture();
    const lock = await TableLock.lockTable(database.url, 'recordings');
    const failure = new ApiClient(secondInstance.url, vet.token)
      .pushRecord('visits', visit)
      .catch((error) => error);
    await lock.waitForBlockedQuery();

    await secondInstance.stopProcess('SIGKILL');
    await lock.unlockTable();

    expect(await failure).toMatchObject({ message: 'fetch failed' });
    expect((await vet.pullPage('visits')).rows).toEqual([]);
    expect(await vet.pushRecord('visits', visit)).toMatchObject({ outcome: 'accepted' });
  });

  it('serves no metrics on the public address', async () => {
    expect((await fetch(`${instance.url}/metrics`)).status).toBe(404);
  });

  it('serves metrics by route pattern on METRICS_PORT', async () => {
    expect(await (await fetch(`${instance.metricsUrl}/metrics`)).text()).toContain(
      'http_request_duration_seconds_count{method="PUT",route="/patients",status_code="200"}',
    );
  });

  it('exits with 0 on SIGTERM while its modules or workers are loading', async () => {
    const newInstance = await startServerProcess(database.url, {
      NODE_OPTIONS: `--import data:text/javascript,${encodeURIComponent(EARLY_SIGNAL_MODULE)}`,
    });

    expect(await newInstance.stopProcess('SIGTERM')).toBe(0);
  });

  it('finishes a request in progress after SIGTERM, then exits with 0', async () => {
    const lock = await TableLock.lockTable(database.url, 'patients');
    const result = vet.pushRecord('patients', createPatientFixture({ id: 'patient-2' }));
    await lock.waitForBlockedQuery();

    const exitCode = instance.stopProcess('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${instance.url}/health`)).rejects.toThrow(), 10_000);
    await lock.unlockTable();

    expect(await result).toMatchObject({ outcome: 'accepted' });
    expect(await exitCode).toBe(0);
  });
});
