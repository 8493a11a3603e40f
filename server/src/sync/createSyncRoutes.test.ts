import { createPatientFixture, createVisitFixture, WAV_FIXTURE } from '@thrum/core/testing';
import { createClinic, startTestServer } from '../testing';
import { createPatientChanges, seedVisit } from '../testing/testRecords';

const server = await startTestServer();
afterAll(() => server.close());

const patient = createPatientFixture();
const deletion = { id: patient.id, baseRevision: 0, record: null };

let vet;
beforeEach(async () => {
  vet = await createClinic(server.url);
});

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
      ...createPatientChanges(1, { weightKg: 0 }, 'invalid'),
      ...createPatientChanges(1),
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

  it.each([
    ['malformed JSON', '{"changes":'],
    ['an empty body', ''],
    ['invalid UTF-8', Buffer.from('{"changes":[],"é":0}', 'latin1')],
  ])('refuses %s with 400', async (_name, body) => {
    const headers = { authorization: `Bearer ${vet.token}`, 'content-type': 'application/json' };

    const response = await fetch(`${server.url}/patients`, { method: 'PUT', headers, body });

    expect(response.status).toBe(400);
  });

  it('refuses 501 changes with 422', async () => {
    expect(
      (await vet.sendRequest('PUT', '/patients', { changes: createPatientChanges(501) })).status,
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
