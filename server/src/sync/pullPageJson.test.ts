import { MAX_SYNC_PAGE_BYTES } from '@thrum/core/api';
import { createPatientFixture } from '@thrum/core/testing';
import { ApiClient, createClinic, startTestServer } from '../testing';
import { createPatientChanges } from '../testing/testRecords';

const server = await startTestServer();
afterAll(() => server.close());

const patient = createPatientFixture();

let vet;
beforeEach(async () => {
  vet = await createClinic(server.url);
});

describe('a pull', () => {
  it('returns each row once across pages', async () => {
    await vet.pushChanges('patients', createPatientChanges(4));

    const firstPage = await vet.fetchJson('GET', '/patients?limit=2');
    const secondPage = await vet.fetchJson('GET', `/patients?limit=2&cursor=${firstPage.cursor}`);

    expect(firstPage).toMatchObject({
      rows: [{ id: 'patient-0' }, { id: 'patient-1' }],
      hasMore: true,
    });
    expect(secondPage).toMatchObject({
      rows: [{ id: 'patient-2' }, { id: 'patient-3' }],
      hasMore: false,
    });
  });

  it('is compressed', async () => {
    await vet.pushChanges('patients', createPatientChanges(10));

    const response = await vet.sendRequest('GET', '/patients');

    expect(response.headers.get('content-encoding')).toBe('gzip');
    expect((await response.json()).rows).toHaveLength(10);
  });

  it('keeps the cursor when nothing has changed', async () => {
    const { revision } = await vet.pushRecord('patients', patient);

    expect(await vet.pullPage('patients', revision)).toEqual({
      rows: [],
      cursor: revision,
      hasMore: false,
    });
  });

  it('answers 409 to a lastRevision that the server never issued', async () => {
    const { revision } = await vet.pushRecord('patients', patient);

    const response = await vet.sendRequest('GET', `/patients?lastRevision=${revision + 1}`);

    expect(await response.json()).toMatchObject({ code: 'revision_lost' });
  });

  it('ends a page at MAX_SYNC_PAGE_BYTES', async () => {
    const notes = 'x'.repeat(100_000);
    await vet.pushChanges('patients', createPatientChanges(22, { notes }, 'first'));
    await vet.pushChanges('patients', createPatientChanges(22, { notes }, 'second'));

    const { rows, hasMore } = await vet.pullPage('patients');

    expect(rows).toHaveLength(Math.floor(MAX_SYNC_PAGE_BYTES / notes.length));
    expect(hasMore).toBe(true);
  });

  it('skips no row while two instances commit concurrently', async () => {
    const secondServer = await startTestServer({ database: server.database });
    onTestFinished(() => secondServer.close());
    const clients = [vet, new ApiClient(secondServer.url, vet.token)];
    // Alternating sizes make a push that starts later finish sooner.
    const batches = Array.from({ length: 12 }, (_, index) =>
      createPatientChanges(index % 2 ? 1 : 60, {}, `batch-${index}`),
    );
    const pulledIds = [];
    let cursor = 0;
    const pullNextPage = async () => {
      const page = await vet.pullPage('patients', cursor);
      pulledIds.push(...page.rows.map((row) => row.id));
      cursor = page.cursor;
    };

    let isPushing = true;
    const pushes = Promise.all(
      batches.map((batch, index) => clients[index % 2].pushChanges('patients', batch)),
    ).finally(() => (isPushing = false));
    while (isPushing) await pullNextPage();
    await pushes;
    await pullNextPage();

    expect(pulledIds.sort()).toEqual(
      batches
        .flat()
        .map((change) => change.id)
        .sort(),
    );
  });
});
