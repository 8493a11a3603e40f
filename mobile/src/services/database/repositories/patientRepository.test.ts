import { createPatientFixture, createReportFixture, createVisitFixture } from '@thrum/core/testing';
import { saveTestRecording, saveTestReport } from '../../../../../dev/src/testing/clinicPhones';
import { insertSyncedRecords, openTestDatabase } from '../../../../../dev/src/testing/testDatabase';
import { RecordNotFoundError } from '../errors';
import { audioFiles, pendingChanges, reports, visits } from '../schema';

async function createRepository(records = {}) {
  const database = await openTestDatabase();
  await insertSyncedRecords(database, { patients: [createPatientFixture()], ...records });
  return { database, repository: database.repositories.patients };
}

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

  it('applies a function to the stored patient', async () => {
    const { repository } = await createRepository();
    const archive = { reason: 'died', date: '2027-01-09' };

    await repository.updatePatient('patient-1', (patient) => ({ ...patient, archive }));

    expect(await repository.getPatient('patient-1')).toMatchObject({ name: 'Rex', archive });
  });

  it('dates a changed weight', async () => {
    const { repository } = await createRepository();

    const patient = await repository.updatePatient('patient-1', { weightKg: 11 });

    expect(patient.weighedAt).toBe(patient.updatedAt);
  });

  it('leaves weighedAt when the weight is unchanged', async () => {
    const { repository } = await createRepository();

    const patient = await repository.updatePatient('patient-1', { name: 'Max', weightKg: 9 });

    expect(patient.weighedAt).toBeNull();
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

describe('importPatients', () => {
  function createEntries(count) {
    return Array.from({ length: count }, (_value, index) => ({
      fields: createPatientFixture({ practiceId: String(index) }),
    }));
  }

  it('stores and queues every new patient', async () => {
    const { database, repository } = await createRepository({ patients: [] });

    await repository.importPatients(createEntries(250));

    const patients = (await repository.listAllPatients()).map(({ patient }) => patient);
    expect(new Set(patients.map(({ practiceId }) => practiceId)).size).toBe(250);
    expect(await database.connection.runQuery((orm) => orm.$count(pendingChanges))).toBe(250);
  });

  it('reports progress after each batch', async () => {
    const { repository } = await createRepository();
    const storedCounts = [];

    await repository.importPatients(createEntries(250), (count) => storedCounts.push(count));

    expect(storedCounts).toEqual([100, 200, 250]);
  });

  it('publishes all of its batches as one change', async () => {
    const { database, repository } = await createRepository();
    const changedCounts = [];
    database.connection.subscribe(({ patientIds }) => changedCounts.push(patientIds.size));

    await repository.importPatients(createEntries(250));

    expect(changedCounts).toEqual([250]);
  });

  it('applies each edit of an existing patient', async () => {
    const { repository } = await createRepository();

    await repository.importPatients([
      { patientId: 'patient-1', edit: { breed: 'Beagle' } },
      { patientId: 'patient-1', edit: { ownerLabel: 'Novak' } },
    ]);

    expect((await repository.listAllPatients()).map(({ patient }) => patient)).toMatchObject([
      { name: 'Rex', breed: 'Beagle', ownerLabel: 'Novak' },
    ]);
  });

  it('queues nothing for an unchanged or a deleted patient', async () => {
    const { database, repository } = await createRepository();

    await repository.importPatients([
      { patientId: 'patient-1', edit: { name: 'Rex' } },
      { patientId: 'deleted', edit: { name: 'Max' } },
    ]);

    expect(await database.connection.runQuery((orm) => orm.$count(pendingChanges))).toBe(0);
  });
});

describe('deletePatient', () => {
  it('deletes the copies that were made for sharing', async () => {
    const { database, repository } = await createRepository({ visits: [createVisitFixture()] });
    await database.files.writeBytes('temporary/shared/Rex-mitral.wav', Uint8Array.of(1));

    await repository.deletePatient('patient-1');

    expect(await database.files.listFiles('temporary')).toEqual([]);
  });

  it('deletes visits, reports and uploaded audio', async () => {
    const { database, repository } = await createRepository({ visits: [createVisitFixture()] });
    await database.files.writeBytes('audio/recording-1.wav', Uint8Array.of(1));
    await database.repositories.reports.saveReport(createReportFixture());

    await repository.deletePatient('patient-1');

    for (const table of [visits, audioFiles, reports]) {
      expect(await database.connection.runQuery((orm) => orm.select().from(table))).toEqual([]);
    }
    expect(await database.files.listFiles('audio')).toEqual([]);
  });

  it('deletes PDFs and unsent audio before the server has answered', async () => {
    const { database, repository } = await createRepository();
    const { visitId } = await saveTestRecording(database.repositories, 'patient-1');
    await saveTestReport(database, visitId);

    await repository.deletePatient('patient-1');

    expect(await database.files.listFiles('audio')).toEqual([]);
    expect(await database.files.listFiles('reports')).toEqual([]);
  });
});
