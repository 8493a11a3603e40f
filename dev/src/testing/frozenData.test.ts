import { getVisitAssessment } from '@thrum/core/assessment';
import { readWavHeader } from '@thrum/core/audio';
import { visitSchema } from '@thrum/core/records';
import { orphanedVisits, visits as visitRows } from '@/services/database/schema';
import { copyFrozenPhone, FROZEN_CLINIC, launchFrozenPhone, startFrozenServer } from './frozenData';
import { openTestDatabase } from './testDatabase';

function readVisits({ repositories }) {
  return Promise.all(
    FROZEN_CLINIC.visits.map(({ visitId }) => repositories.visits.getVisit(visitId)),
  );
}

async function listNames({ patients }, query) {
  const firstPage = { searchText: '', filter: 'all', offset: 0, limit: 20 };
  const { rows } = await patients.listPatients({ ...firstPage, ...query });
  return rows.map(({ patient }) => patient.name);
}

async function listFiles(files) {
  return [...(await files.listFiles('audio')), ...(await files.listFiles('reports'))];
}

describe('the phone that 1.0.0 wrote', () => {
  it('keeps every value of every visit', async () => {
    const storage = copyFrozenPhone();
    const rows = await storage.driver.executeStatement('SELECT record FROM visits', []);

    const { connection } = await openTestDatabase(storage);

    expect(await connection.runQuery((orm) => orm.select().from(visitRows))).toMatchObject(
      rows.map(([json]) => ({ record: visitSchema.parse(JSON.parse(json)) })),
    );
  });

  it.each(FROZEN_CLINIC.visits)(
    'shows the visit of $patientName as $status, with grade $grade and stage $stage',
    async ({ visitId, status, grade, etiology, stage }) => {
      const { repositories } = await openTestDatabase(copyFrozenPhone());
      const { patient, visit, visits } = await repositories.visits.getVisitRecords(visitId);

      expect(getVisitAssessment(patient, visit, visits)).toMatchObject({
        status,
        grade,
        etiology: { value: etiology ?? 'unknown' },
        stage: { value: stage ?? 'indeterminate' },
      });
    },
  );

  it('lists the dogs whose visits were not reviewed as needing review', async () => {
    const { repositories } = await openTestDatabase(copyFrozenPhone());

    expect(await listNames(repositories, { filter: 'needsReview' })).toEqual([
      'Luna',
      'Kira',
      'Jasper',
      'Ivy',
      'Ginger',
    ]);
  });

  it('finds O’Brien by obrien', async () => {
    const { repositories } = await openTestDatabase(copyFrozenPhone());

    expect(await listNames(repositories, { searchText: 'obrien' })).toEqual(['Bella']);
  });

  it('keeps every audio file and PDF', async () => {
    const storage = copyFrozenPhone();
    const expectedPaths = await listFiles(storage.files);

    await openTestDatabase(storage);

    expect(await listFiles(storage.files)).toEqual(expectedPaths);
    expect(expectedPaths).toHaveLength(15);
  });

  it('keeps the saved report, the failed analysis, the orphaned visit and the settings', async () => {
    const { repositories, connection } = await openTestDatabase(copyFrozenPhone());

    expect(await repositories.reports.listReports(FROZEN_CLINIC.visits[1].visitId)).toHaveLength(1);
    expect(await repositories.analyses.listFailedRecordingIds()).toHaveLength(1);
    expect(await connection.runQuery((orm) => orm.$count(orphanedVisits))).toBe(1);
    expect(await repositories.preferences.getPreferences()).toMatchObject({
      recordingLengthSec: 5,
    });
  });
});

describe('the server that 1.0.0 wrote', () => {
  it('gives a new phone every visit and recording, once the old phone has synced', async () => {
    const server = await startFrozenServer();
    const oldPhone = await launchFrozenPhone(server.url);
    const newPhone = await launchFrozenPhone(server.url, {});

    await oldPhone.sync.syncRecords();
    await newPhone.sync.syncRecords();

    const pulledVisits = await readVisits(newPhone.database);
    expect(oldPhone.sync.getStatus()).toMatchObject({ failure: null, rejectedChanges: [] });
    expect(pulledVisits).toMatchObject(
      FROZEN_CLINIC.visits.map(({ visitId, status }) => ({ id: visitId, status })),
    );
    expect(pulledVisits.map((visit) => visit.clinicianNotes)).toContain('Recheck in a year.');
    for (const { id } of pulledVisits.flatMap((visit) => visit.recordings)) {
      expect(readWavHeader(await newPhone.audioStore.getRecordingAudio(id)).sampleRateHz).toBe(
        4000,
      );
    }
  });
});
