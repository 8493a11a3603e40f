import { once } from 'node:events';
import { get } from 'node:http';
import { finished } from 'node:stream/promises';
import {
  createExamFixture,
  createMedicationFixture,
  createPatientFixture,
  WAV_FIXTURE,
} from '@thrum/core/testing';
import { addMember, createClinic, downloadExport, startTestServer } from '../testing';
import { TableLock } from '../testing/TableLock';

const REVIEWED_AT = '2027-01-08T11:00:00.000Z';
let server, vet, files;

const readText = (name, source = files) => new TextDecoder().decode(source[name]);

beforeAll(async () => {
  server = await startTestServer();
  vet = await createClinic(server.url);
  const medication = createMedicationFixture({ authorId: vet.user.id, confirmedBy: vet.user.id });
  const review = { status: 'reviewed', reviewedBy: vet.user.id, reviewedAt: REVIEWED_AT };
  const otherPatients = Array.from({ length: 30 }, (_, index) =>
    createPatientFixture({ id: `other-${index}`, name: `Dog ${index}` }),
  );
  await vet.pushRecord(
    'patients',
    createPatientFixture({ name: '=1+1', notes: '@SUM(A1)\n"two"', cardiacRecord: [medication] }),
  );
  await vet.pushChanges(
    'patients',
    otherPatients.map((record) => ({ id: record.id, baseRevision: 0, record })),
  );
  await vet.pushRecord(
    'visits',
    createExamFixture(
      [
        ['mitral', 1],
        ['mitral', 3, { overrideGrade: 4 }],
        ['aortic', 2],
      ],
      { ...review, date: '2027-01-08T01:30:00.000Z' },
    ),
  );
  await vet.pushRecord(
    'visits',
    createExamFixture([['mitral', 2]], { id: 'unreviewed', patientId: 'other-0' }),
  );
  for (const id of ['visit-1-0', 'visit-1-1', 'unreviewed-0'])
    await vet.uploadAudio(id, WAV_FIXTURE);

  const otherVet = await createClinic(server.url);
  await otherVet.pushRecord('patients', createPatientFixture({ id: 'foreign', name: 'Foreign' }));
  files = await downloadExport(vet);
});

afterAll(() => server.close());

describe('GET /clinic/export', () => {
  it('holds the tables, the records and every uploaded recording', () => {
    expect(Object.keys(files)).toEqual([
      'patients.csv',
      'visits.csv',
      'cardiac-record.csv',
      'grades.csv',
      'records.json',
      'audio/unreviewed-0.wav',
      'audio/visit-1-0.wav',
      'audio/visit-1-1.wav',
    ]);
  });

  it('holds audio unchanged', () => {
    expect(files['audio/visit-1-1.wav']).toEqual(WAV_FIXTURE);
  });

  it('holds every record of this clinic, and of no other, as JSON', async () => {
    const { dogs } = JSON.parse(readText('records.json'));
    const { rows } = await vet.pullPage('patients');

    expect(new Set(dogs.map(({ patient }) => patient))).toEqual(
      new Set(rows.map(({ record }) => record)),
    );
  });

  it('writes text that starts like a formula as text', () => {
    expect(readText('patients.csv')).toMatch(/"'=1\+1".*"'@SUM\(A1\)\n""two"""/);
  });

  it('lists the signed grade of each counted recording that has audio', () => {
    expect(readText('grades.csv').trim().split('\r\n')).toEqual([
      '"file","site","grade","dog","source","input"',
      '"audio/visit-1-1.wav","mitral",4,"patient-1","adjusted","Room 2 stethoscope"',
    ]);
  });

  it('lists the cardiac record', () => {
    expect(readText('cardiac-record.csv')).toContain('"Pimobendan","2.5 mg twice daily"');
  });

  it('dates a visit in the clinic’s time zone', async () => {
    const source = await downloadExport(vet, '?utcOffsetMinutes=-300');

    expect(readText('visits.csv', source)).toContain(
      '"visit-1","2027-01-07","Reviewed","Dr Anna Lee"',
    );
  });

  it('dates a visit that has an offset in its own time zone', async () => {
    const owner = await createClinic(server.url);
    const dateFields = { date: '2026-01-08T22:00:00.000Z', utcOffsetMinutes: 660 };
    await owner.pushRecord('patients', createPatientFixture());
    await owner.pushRecord('visits', createExamFixture([['mitral', 3]], dateFields));

    const source = await downloadExport(owner, '?utcOffsetMinutes=-300');

    expect(readText('visits.csv', source)).toContain('"2026-01-09"');
  });

  it.each([
    [-300, '2026-01-08T14:00:00.000Z', 12],
    [600, '2026-01-08T16:00:00.000Z', 10],
  ])('lists the newest weight at a UTC offset of %i', async (offset, weighedAt, expectedKg) => {
    const owner = await createClinic(server.url);
    const weighing = { date: '2026-01-08T15:00:00.000Z', weightKg: 12, isWeightMeasured: true };
    await owner.pushRecord('patients', createPatientFixture({ weightKg: 10, weighedAt }));
    await owner.pushRecord('visits', createExamFixture([['mitral', 3]], weighing));

    const source = await downloadExport(owner, `?utcOffsetMinutes=${offset}`);

    expect(readText('patients.csv', source)).toContain(`,${expectedKg},"Patel"`);
  });

  it('exports one dog', async () => {
    const source = await downloadExport(vet, '?patientId=other-0');

    expect({
      dogCount: JSON.parse(readText('records.json', source)).dogs.length,
      audioNames: Object.keys(source).filter((name) => name.startsWith('audio/')),
    }).toEqual({ dogCount: 1, audioNames: ['audio/unreviewed-0.wav'] });
  });

  it('exports an empty clinic', async () => {
    const source = await downloadExport(await createClinic(server.url));

    expect(JSON.parse(readText('records.json', source)).dogs).toEqual([]);
  });

  it.each([
    ['?patientId=foreign', 404],
    ['?patientId=../x', 422],
    ['?patient_id=foreign', 422],
    ['?utcOffsetMinutes=9999', 422],
  ])('answers %s with %i', async (query, expectedStatus) => {
    expect((await vet.sendRequest('GET', `/clinic/export${query}`)).status).toBe(expectedStatus);
  });

  it('refuses staff', async () => {
    const nurse = await addMember(vet);

    expect((await nurse.sendRequest('GET', '/clinic/export')).status).toBe(403);
  });
});

describe('a clinic with two exports in progress', () => {
  let owner, lock, responses;

  /** Not fetch, whose pool opens a spare connection after a cancellation, which delays close. */
  async function requestExport({ token }) {
    const options = { agent: false, headers: { authorization: `Bearer ${token}` } };
    const [response] = await once(get(`${server.url}/clinic/export`, options), 'response');
    responses.push(response.resume());
    return response.statusCode;
  }

  beforeEach(async () => {
    owner = await createClinic(server.url);
    lock = await TableLock.lockTable(server.database.url, 'recordings', 'access exclusive');
    responses = [];
    await requestExport(owner);
    await requestExport(owner);
  });

  afterEach(async () => {
    await lock.unlockTable();
    await Promise.allSettled(responses.map((response) => finished(response)));
  });

  it('gets 503 for a third', async () => {
    expect(await requestExport(owner)).toBe(503);
  });

  it('does not block another clinic’s export', async () => {
    expect(await requestExport(vet)).toBe(200);
  });

  it('can start another once a download is canceled', async () => {
    responses[0].destroy();

    await expect.poll(() => requestExport(owner)).toBe(200);
  });
});
