import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createReportFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { RecordNotFoundError } from '../errors';
import { audioFiles, reports, visits } from '../schema';

const FIRST_PAGE = { searchText: '', needsReviewOnly: false, offset: 0, limit: 20 };

async function createRepository(records = {}) {
  const database = await openTestDatabase();
  await insertSyncedRecords(database, { patients: [createPatientFixture()], ...records });
  return { database, repository: database.repositories.patients };
}

async function listNames(repository, query) {
  const { rows } = await repository.listPatients({ ...FIRST_PAGE, ...query });
  return rows.map((row) => row.patient.name);
}

describe('listPatients', () => {
  it('returns a patient without visits with no grade and no trace', async () => {
    const { repository } = await createRepository();

    expect(await repository.listPatients(FIRST_PAGE)).toEqual({
      rows: [
        {
          patient: createPatientFixture(),
          lastVisitDate: null,
          lastResult: null,
          trace: null,
          needsReview: false,
        },
      ],
      nextOffset: null,
    });
  });

  it('keeps the last grade when the newest visit has none', async () => {
    const { repository } = await createRepository({
      visits: [
        createVisitFixture({ id: 'first', date: '2025-01-01T00:00:00.000Z' }),
        createVisitFixture({
          id: 'second',
          date: '2026-01-01T00:00:00.000Z',
          analyses: [createAnalysisFixture({ overrideGrade: 4 })],
        }),
        createVisitFixture({
          id: 'third',
          date: '2027-01-01T00:00:00.000Z',
          status: 'draft',
          analyses: [],
        }),
      ],
    });

    const { rows } = await repository.listPatients(FIRST_PAGE);

    expect(rows[0]).toMatchObject({
      lastVisitDate: '2027-01-01T00:00:00.000Z',
      lastResult: { grade: 4, visitDate: '2026-01-01T00:00:00.000Z' },
      trace: { waveformPeaks: createRecordingFixture().waveformPeaks, murmurTiming: 'systolic' },
    });
  });

  it('marks no murmur on the trace when a vet overrode the grade to 0', async () => {
    const analyses = [createAnalysisFixture({ overrideGrade: 0 })];
    const { repository } = await createRepository({ visits: [createVisitFixture({ analyses })] });

    const { rows } = await repository.listPatients(FIRST_PAGE);

    expect(rows[0].trace.murmurTiming).toBeNull();
  });

  it('pages by last visit or creation, newest first', async () => {
    const { repository } = await createRepository({
      patients: [
        createPatientFixture({ createdAt: '2020-01-01T00:00:00Z' }),
        createPatientFixture({ id: 'otto', name: 'Otto', createdAt: '2021-01-01T00:00:00Z' }),
        createPatientFixture({ id: 'juno', name: 'Juno', createdAt: '2022-01-01T00:00:00Z' }),
      ],
      visits: [createVisitFixture()],
    });

    const { nextOffset } = await repository.listPatients({ ...FIRST_PAGE, limit: 2 });

    expect(await listNames(repository, { limit: 2 })).toEqual(['Rex', 'Juno']);
    expect(await listNames(repository, { limit: 2, offset: nextOffset })).toEqual(['Otto']);
  });

  it.each([
    ['ZOE', ['Zoë']],
    ['lowchen', ['Zoë']],
    ["soren o'neil", ['Zoë']],
    ['  patel   réx ', ['Rex']],
    ['rex lowchen', []],
    ['%', []],
    ['" OR 1 --', []],
  ])('matches the search text %j', async (searchText, expectedNames) => {
    const zoe = createPatientFixture({
      id: 'zoe',
      name: 'Zoë',
      breed: 'Löwchen',
      ownerLabel: 'Søren O’Neil',
    });
    const { repository } = await createRepository({ patients: [createPatientFixture(), zoe] });

    expect(await listNames(repository, { searchText })).toEqual(expectedNames);
  });

  it('filters and counts the patients that have an analyzed visit', async () => {
    const { repository } = await createRepository({
      patients: [createPatientFixture(), createPatientFixture({ id: 'otto', name: 'Otto' })],
      visits: [
        createVisitFixture(),
        createVisitFixture({ id: 'visit-2', patientId: 'otto', status: 'reviewed' }),
      ],
    });

    const { rows } = await repository.listPatients({ ...FIRST_PAGE, needsReviewOnly: true });

    expect(rows).toMatchObject([{ patient: { name: 'Rex' }, needsReview: true }]);
    expect(await repository.countPatients()).toEqual({ totalCount: 2, needsReviewCount: 1 });
  });
});

describe('findByNameAndOwner', () => {
  it.each([
    [' réx', 'PATEL ', 1],
    ['Rex', 'Novak', 0],
  ])('compares %j and %j', async (name, ownerLabel, expectedCount) => {
    const { repository } = await createRepository();

    expect(await repository.findByNameAndOwner({ name, ownerLabel })).toHaveLength(expectedCount);
  });
});

describe('updatePatient', () => {
  it('keeps concurrent edits of different fields', async () => {
    const { repository } = await createRepository();

    await Promise.all([
      repository.updatePatient('patient-1', { weightKg: 11 }),
      repository.updatePatient('patient-1', { name: 'Max' }),
    ]);

    expect(await repository.getPatient('patient-1')).toMatchObject({ name: 'Max', weightKg: 11 });
  });

  it('stores nothing when a field is invalid', async () => {
    const { repository } = await createRepository();

    await expect(repository.updatePatient('patient-1', { weightKg: 500 })).rejects.toThrow(
      'Enter a weight',
    );
    expect(await repository.getPatient('patient-1')).toEqual(createPatientFixture());
  });

  it('throws RecordNotFoundError for a deleted patient', async () => {
    const { repository } = await createRepository();
    await repository.deletePatient('patient-1');

    await expect(repository.updatePatient('patient-1', {})).rejects.toThrow(RecordNotFoundError);
  });
});

describe('deletePatient', () => {
  it('deletes the copies that were made for sharing', async () => {
    const { database, repository } = await createRepository({ visits: [createVisitFixture()] });
    await database.files.writeBytes('temporary/shared/Rex-mitral.wav', Uint8Array.of(1));

    await repository.deletePatient('patient-1');

    expect(await database.files.listFiles('temporary')).toEqual([]);
  });

  it('deletes visits, reports, audio and PDFs', async () => {
    const { database, repository } = await createRepository({ visits: [createVisitFixture()] });
    await database.files.writeBytes('audio/recording-1.wav', Uint8Array.of(1));
    await database.files.writeBytes('reports/report-1.pdf', Uint8Array.of(2));
    await database.repositories.reports.saveReport(createReportFixture());

    await repository.deletePatient('patient-1');

    for (const table of [visits, audioFiles, reports]) {
      expect(await database.connection.runQuery((orm) => orm.select().from(table))).toEqual([]);
    }
    expect(await database.files.listFiles('audio')).toEqual([]);
    expect(await database.files.listFiles('reports')).toEqual([]);
  });
});
