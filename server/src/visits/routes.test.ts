import {
  createAnalysisFixture,
  createPatientFixture,
  createVisitFixture,
  WAV_FIXTURE,
} from '@thrum/core/testing';
import { addMember, createClinic, startTestServer } from '../testing';
import { seedVisit } from '../testing/testRecords';

const server = await startTestServer();
afterAll(() => server.close());

const AUDIO_PATH = '/recordings/recording-1/audio';
const visit = createVisitFixture();
const emptyVisit = createVisitFixture({ status: 'draft', recordings: [], analyses: [] });

let vet;
beforeEach(async () => {
  vet = await createClinic(server.url);
});

describe('PUT /visits', () => {
  it('carries a recording from staff to a vet, and the review back', async () => {
    const staff = await addMember(vet);
    const revision = await seedVisit(staff);
    const [{ record }] = (await vet.pullPage('visits')).rows;
    const reviewedVisit = {
      ...record,
      status: 'reviewed',
      reviewedBy: vet.user.id,
      reviewedAt: visit.date,
    };

    await vet.pushRecord('visits', reviewedVisit, revision);

    expect((await staff.pullPage('visits', revision)).rows).toMatchObject([
      { record: { status: 'reviewed', reviewedBy: vet.user.id, recordings: visit.recordings } },
    ]);
  });

  it('rejects a review and an override that a staff token signs with a vet’s id', async () => {
    const staff = await addMember(vet);
    const revision = await seedVisit(staff);
    const review = { status: 'reviewed', reviewedBy: vet.user.id, reviewedAt: visit.date };
    const analyses = [createAnalysisFixture({ overrideGrade: 4, overriddenBy: vet.user.id })];

    const results = await staff.pushChanges(
      'visits',
      [review, { analyses }].map((fields) => ({
        id: visit.id,
        baseRevision: revision,
        record: { ...visit, ...fields },
      })),
    );

    expect(results).toMatchObject([{ code: 'vet_only' }, { code: 'vet_only' }]);
    expect((await vet.pullPage('visits')).rows).toMatchObject([{ revision }]);
  });

  it('returns a tombstone for a visit of a deleted patient', async () => {
    await vet.pushChanges('patients', [{ id: visit.patientId, baseRevision: 0, record: null }]);

    expect(await vet.pushRecord('visits', visit)).toMatchObject({
      outcome: 'stale',
      current: { record: null },
    });
  });

  it('deletes the audio of a removed recording', async () => {
    await vet.pushRecord('visits', emptyVisit, await seedVisit(vet));

    expect(await (await vet.sendRequest('GET', AUDIO_PATH)).json()).toMatchObject({
      code: 'not_found',
    });
  });

  it('returns the corrected record when a removed recording is pushed again, also in a replay', async () => {
    const { revision } = await vet.pushRecord('visits', emptyVisit, await seedVisit(vet));
    const changes = [{ id: visit.id, baseRevision: revision, record: visit, changeId: 'change-1' }];
    const expectedResult = {
      outcome: 'accepted',
      revision,
      record: { recordings: [], analyses: [] },
    };

    const results = await vet.pushChanges('visits', [...changes, ...changes]);

    expect(results).toMatchObject([expectedResult, expectedResult]);
  });

  it('keeps the recordings and analyses when the record omits their lists', async () => {
    const record = { ...visit, weightKg: 10, recordings: undefined, analyses: undefined };

    const result = await vet.pushRecord('visits', record, await seedVisit(vet));

    expect(result.record).toEqual({ ...visit, weightKg: 10, edits: expect.anything() });
  });

  it('keeps the stored value of each field that a push omits, at any depth', async () => {
    const storedVisit = createVisitFixture({
      heartFailure: 'refractory',
      recordings: [{ ...visit.recordings[0], precordialThrill: 'palpable', laterField: 1 }],
      analyses: [createAnalysisFixture({ rhythm: 'irregular' })],
      findings: { ...visit.findings, hasCough: true },
      laterField: 2,
    });
    const record = {
      id: visit.id,
      recordings: [{ id: 'recording-1', gain: 30 }],
      analyses: [{ id: 'analysis-1' }],
      findings: { hasGallop: true },
    };

    const result = await vet.pushRecord('visits', record, await seedVisit(vet, storedVisit));

    expect(result.record).toMatchObject({
      heartFailure: 'refractory',
      recordings: [{ gain: 30, precordialThrill: 'palpable', laterField: 1 }],
      analyses: [{ rhythm: 'irregular' }],
      findings: { hasCough: true, hasGallop: true },
      laterField: 2,
    });
  });

  it('stores no review that covers a recording which was removed', async () => {
    const { revision } = await vet.pushRecord('visits', emptyVisit, await seedVisit(vet));
    const review = { status: 'reviewed', reviewedBy: vet.user.id, reviewedAt: visit.date };

    const { record } = await vet.pushRecord('visits', { ...visit, ...review }, revision);

    expect(record.status).toBe('draft');
  });

  it('moves a visit to another patient, whose deletion then deletes it', async () => {
    await vet.pushRecord('patients', createPatientFixture({ id: 'patient-2' }));
    await vet.pushRecord('visits', { ...visit, patientId: 'patient-2' }, await seedVisit(vet));

    await vet.pushChanges('patients', [{ id: 'patient-2', baseRevision: 0, record: null }]);

    expect((await vet.pullPage('visits')).rows).toMatchObject([{ record: null }]);
  });

  it('lists a review and the deletion of the reviewed visit in the clinic’s activity', async () => {
    const review = { status: 'reviewed', reviewedBy: vet.user.id, reviewedAt: visit.date };
    await seedVisit(vet, { ...visit, ...review });

    await vet.pushChanges('visits', [{ id: visit.id, baseRevision: 0, record: null }]);

    expect((await vet.fetchJson('GET', '/clinic/activity')).activities.slice(0, 2)).toMatchObject([
      { action: 'visit_deleted', wasReviewed: true },
      { action: 'visit_reviewed' },
    ]);
  });

  it('rejects a recording that belongs to another visit', async () => {
    await seedVisit(vet);

    expect(await vet.pushRecord('visits', createVisitFixture({ id: 'visit-2' }))).toMatchObject({
      code: 'recording_conflict',
    });
  });

  it.each([
    ['a duplicate analysis id', { analyses: [...visit.analyses, ...visit.analyses] }],
    [
      'a recording with another visitId',
      { recordings: [{ ...visit.recordings[0], visitId: 'visit-2' }] },
    ],
  ])('rejects %s', async (_, overrides) => {
    expect(await vet.pushRecord('visits', { ...visit, ...overrides })).toMatchObject({
      code: 'invalid_record',
    });
  });
});

describe('the audio of a visit', () => {
  it('is downloaded as it was uploaded', async () => {
    await seedVisit(vet);

    const response = await vet.sendRequest('GET', AUDIO_PATH);

    expect(response.headers.get('content-type')).toBe('audio/wav');
    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([...WAV_FIXTURE]);
  });

  it('is refused until the visit is pushed', async () => {
    expect((await vet.uploadAudio('recording-1', WAV_FIXTURE)).status).toBe(404);
  });

  it('is reported as audio_not_uploaded before its upload', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await vet.pushRecord('visits', visit);

    expect(await (await vet.sendRequest('GET', AUDIO_PATH)).json()).toMatchObject({
      code: 'audio_not_uploaded',
    });
  });

  it.each([
    ['the same bytes', 204, WAV_FIXTURE],
    ['different audio', 409, WAV_FIXTURE.with(-1, 1)],
    ['a file that is not WAV', 422, new Uint8Array(44)],
  ])('answers a second upload of %s with %i', async (_, expectedStatus, bytes) => {
    await seedVisit(vet);

    expect((await vet.uploadAudio('recording-1', bytes)).status).toBe(expectedStatus);
  });
});
