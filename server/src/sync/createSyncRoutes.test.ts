import { MAX_SYNC_PAGE_BYTES } from '@thrum/core/api';
import { createPatientFixture, createVisitFixture, WAV_FIXTURE } from '@thrum/core/testing';
import { ApiClient, createClinic, startTestServer } from '../testing';
import { seedVisit } from '../testing/seedVisit';

const server = await startTestServer();
afterAll(() => server.close());

const patient = createPatientFixture();
const deletion = { id: patient.id, baseRevision: 0, record: null };

let vet;
beforeEach(async () => {
  vet = await createClinic(server.url);
});

function createChanges(changeCount, overrides = {}, idPrefix = 'patient') {
  return Array.from({ length: changeCount }, (_, index) => {
    const id = `${idPrefix}-${index}`;
    return { id, baseRevision: 0, record: { ...patient, ...overrides, id } };
  });
}

/** Leaves out edits, which the server adds. */
async function pullRecords(resource = 'patients') {
  return (await vet.pullPage(resource)).rows.map(
    ({ record }) => record && { ...record, edits: [] },
  );
}

describe('a push', () => {
  it('stores text verbatim', async () => {
    const record = { ...patient, name: `Rex'); --`, notes: '<b>"ü"</b> \\u0000 🐕' };

    await vet.pushRecord('patients', record);

    expect(await pullRecords()).toEqual([record]);
  });

  it('returns the current row for a stale baseRevision', async () => {
    const { revision } = await vet.pushRecord('patients', patient);

    const result = await vet.pushRecord('patients', { ...patient, name: 'Max' });

    expect(result).toMatchObject({
      outcome: 'stale',
      current: { revision, record: { name: 'Rex' } },
    });
  });

  it('accepts a repeated write at its original revision', async () => {
    const result = await vet.pushRecord('patients', patient);

    expect(await vet.pushRecord('patients', patient)).toEqual(result);
  });

  it('accepts a replayed changeId without undoing a later write', async () => {
    const changes = [{ id: patient.id, baseRevision: 0, record: patient, changeId: 'change-1' }];
    const results = await vet.pushChanges('patients', changes);
    await vet.pushRecord('patients', { ...patient, name: 'Max' }, results[0].revision);

    expect(await vet.pushChanges('patients', changes)).toMatchObject([
      { outcome: 'accepted', record: { name: 'Max' } },
    ]);
  });

  it('names the author of each change, whatever the record claims', async () => {
    const { revision } = await vet.pushRecord('patients', patient);
    const forgedEdit = {
      revision,
      authorId: 'other',
      authorName: 'Other',
      editedAt: patient.createdAt,
      keys: ['name'],
    };

    const { record } = await vet.pushRecord(
      'patients',
      { ...patient, name: 'Max', edits: [forgedEdit] },
      revision,
    );

    expect(record.edits).toMatchObject([
      { authorId: vet.user.id, keys: [''] },
      { authorId: vet.user.id, authorName: 'Dr Anna Lee', keys: ['name'] },
    ]);
  });

  it.each([
    ['nested too deeply', { extra: JSON.parse('['.repeat(100) + ']'.repeat(100)) }],
    ['with NUL in an unknown field', { extra: 'a\0' }],
    ['with a million invalid entries', { cardiacRecord: Array(1e6).fill(0) }],
  ])('rejects a record %s', async (_description, fields) => {
    expect(await vet.pushRecord('patients', { ...patient, ...fields })).toMatchObject({
      code: 'invalid_record',
    });
  });

  it('rejects an invalid record alone, naming its field', async () => {
    const results = await vet.pushChanges('patients', [
      ...createChanges(1, { weightKg: 0 }, 'invalid'),
      ...createChanges(1),
    ]);

    expect(results).toMatchObject([
      { outcome: 'rejected', message: expect.stringContaining('weightKg') },
      { outcome: 'accepted' },
    ]);
  });

  it('rejects a record whose id differs from the id of its change', async () => {
    const results = await vet.pushChanges('patients', [
      { id: 'other', baseRevision: 0, record: patient },
    ]);

    expect(results).toMatchObject([{ code: 'invalid_record' }]);
  });

  it('does not treat an omitted record as a deletion', async () => {
    await vet.pushRecord('patients', patient);

    await vet.sendRequest('PUT', '/patients', { changes: [{ id: patient.id, baseRevision: 0 }] });

    expect(await pullRecords()).toEqual([patient]);
  });

  it('refuses with 413 to load more than 32 MiB of stored records', async () => {
    await vet.pushRecord('patients', patient);
    await server.database.runQuery(
      "update patients set record = to_json(repeat('x', 32 * 1024 * 1024)) where clinic_id = $1",
      [vet.user.clinicId],
    );

    expect((await vet.sendRequest('PUT', '/patients', { changes: [deletion] })).status).toBe(413);
  });

  it('refuses a million objects with 413', async () => {
    const response = await vet.sendRequest('PUT', '/patients', { changes: Array(1e6).fill({}) });

    expect(response.status).toBe(413);
  });

  it('refuses 501 changes with 422', async () => {
    expect(
      (await vet.sendRequest('PUT', '/patients', { changes: createChanges(501) })).status,
    ).toBe(422);
  });
});

describe('a deletion', () => {
  it('applies whatever its baseRevision', async () => {
    await vet.pushRecord('patients', patient);

    await vet.pushChanges('patients', [deletion]);

    expect(await pullRecords()).toEqual([null]);
  });

  it('is stale when it is conditional and the row has changed', async () => {
    await vet.pushRecord('patients', patient);

    expect(await vet.pushChanges('patients', [{ ...deletion, isConditional: true }])).toMatchObject(
      [{ outcome: 'stale' }],
    );
  });

  it('of a patient is stale when it lists the seen visits and one is newer', async () => {
    const visitRevision = await seedVisit(vet);
    const [{ revision: baseRevision }] = (await vet.pullPage('patients')).rows;
    const seenVisitRevisions = { 'visit-1': visitRevision - 1 };

    expect(
      await vet.pushChanges('patients', [
        { ...deletion, baseRevision, isConditional: true, seenVisitRevisions },
      ]),
    ).toMatchObject([{ outcome: 'stale' }]);
  });

  it('is listed in the clinic’s activity', async () => {
    await seedVisit(vet);

    await vet.pushChanges('patients', [deletion]);

    expect((await vet.fetchJson('GET', '/clinic/activity')).activities[0]).toMatchObject({
      action: 'patient_deleted',
      patientId: patient.id,
    });
  });

  it('makes every later write stale', async () => {
    const [{ revision }] = await vet.pushChanges('patients', [deletion]);

    expect(await vet.pushRecord('patients', patient, revision)).toMatchObject({
      outcome: 'stale',
      current: { record: null },
    });
  });

  it('of a patient deletes its visits and their audio', async () => {
    const cursor = await seedVisit(vet);

    await vet.pushChanges('patients', [deletion]);

    expect((await vet.pullPage('visits', cursor)).rows).toMatchObject([
      { id: 'visit-1', record: null },
    ]);
    expect(
      await server.database.runQuery('select from recordings where clinic_id = $1', [
        vet.user.clinicId,
      ]),
    ).toEqual([]);
  });
});

describe('a pull', () => {
  it('returns each row once across pages', async () => {
    await vet.pushChanges('patients', createChanges(4));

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
    await vet.pushChanges('patients', createChanges(10));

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
    await vet.pushChanges('patients', createChanges(22, { notes }, 'first'));
    await vet.pushChanges('patients', createChanges(22, { notes }, 'second'));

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
      createChanges(index % 2 ? 1 : 60, {}, `batch-${index}`),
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

describe('another clinic', () => {
  let otherClinicVet;
  let revision;
  beforeEach(async () => {
    otherClinicVet = await createClinic(server.url);
    revision = await seedVisit(vet);
  });

  it('pulls none of the records', async () => {
    expect((await otherClinicVet.pullPage('patients')).rows).toEqual([]);
    expect((await otherClinicVet.pullPage('visits')).rows).toEqual([]);
  });

  it('neither receives nor overwrites a record by pushing its id', async () => {
    const results = [
      await otherClinicVet.pushRecord('patients', { ...patient, name: 'Max' }),
      await otherClinicVet.pushRecord(
        'visits',
        createVisitFixture({ weightKg: 30, recordings: [], analyses: [] }),
        revision,
      ),
    ];

    expect(results).toMatchObject([{ outcome: 'accepted' }, { outcome: 'accepted' }]);
    expect(await pullRecords('patients')).toEqual([patient]);
    expect(await pullRecords('visits')).toEqual([createVisitFixture()]);
  });

  it('deletes no record or audio by its id', async () => {
    await otherClinicVet.pushChanges('patients', [deletion]);
    await otherClinicVet.pushChanges('visits', [{ ...deletion, id: 'visit-1' }]);

    expect(await pullRecords('patients')).toEqual([patient]);
    expect(await pullRecords('visits')).toEqual([createVisitFixture()]);
    expect((await vet.sendRequest('GET', '/recordings/recording-1/audio')).status).toBe(200);
  });

  it('cannot add a visit to a patient by its id', async () => {
    expect(await otherClinicVet.pushRecord('visits', createVisitFixture())).toMatchObject({
      code: 'unknown_patient',
    });
  });

  it('can neither download nor upload audio by its id', async () => {
    expect((await otherClinicVet.sendRequest('GET', '/recordings/recording-1/audio')).status).toBe(
      404,
    );
    expect((await otherClinicVet.uploadAudio('recording-1', WAV_FIXTURE)).status).toBe(404);
  });
});
