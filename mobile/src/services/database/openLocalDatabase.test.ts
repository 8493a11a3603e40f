import {
  createPatientFixture,
  createRecordingFixture,
  createReportFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { KeyValueFileStore } from '../../../../dev/src/standIns/KeyValueFileStore';
import { LibsqlDatabases } from '../../../../dev/src/standIns/LibsqlDatabases';
import { insertSyncedRecords, openTestDatabase } from '../../../../dev/src/testing/testDatabase';
import { StorageFullError } from './errors';
import { DEFAULT_PREFERENCES } from './preferences';

const NEW_RECORDING = {
  patientId: 'patient-1',
  fields: createRecordingFixture(),
  wavBytes: Uint8Array.of(1),
};

async function createPhone(storedVisits = []) {
  const databases = new LibsqlDatabases();
  const files = new KeyValueFileStore();
  const driver = await databases.openDatabase('user-1');
  const database = await openTestDatabase({ driver, files });
  await insertSyncedRecords(database, { patients: [createPatientFixture()], visits: storedVisits });

  async function reopenDatabase(options = {}) {
    await database.close();
    return openTestDatabase({ driver: await databases.openDatabase('user-1'), files, ...options });
  }
  return { database, repositories: database.repositories, driver, files, reopenDatabase };
}

describe('openLocalDatabase', () => {
  it('turns a pending analysis into a failed one', async () => {
    const analyses = [createUngradedAnalysisFixture({ status: 'pending' })];
    const phone = await createPhone([createVisitFixture({ status: 'draft', analyses })]);

    const { repositories } = await phone.reopenDatabase();

    expect(await repositories.analyses.listFailedRecordingIds()).toHaveLength(1);
  });

  it.each(['audio/lost.wav', 'reports/lost.pdf', 'temporary/playback.wav'])(
    'deletes the unreferenced file %s',
    async (path) => {
      const { files, reopenDatabase } = await createPhone();
      await files.writeBytes(path, Uint8Array.of(1));

      await reopenDatabase();

      expect(await files.hasFile(path)).toBe(false);
    },
  );

  it.each(['audio/recording-1.wav', 'reports/report-1.pdf'])(
    'keeps the referenced file %s',
    async (path) => {
      const { repositories, files, reopenDatabase } = await createPhone([createVisitFixture()]);
      await files.writeBytes(path, Uint8Array.of(1));
      await repositories.reports.saveReport(createReportFixture());

      await reopenDatabase();

      expect(await files.hasFile(path)).toBe(true);
    },
  );

  it('refuses the database of another clinic', async () => {
    const { reopenDatabase } = await createPhone();

    await expect(reopenDatabase({ clinicId: 'clinic-2' })).rejects.toThrow('received clinic-2');
  });

  it('refuses a database that a newer version migrated', async () => {
    const { driver, reopenDatabase } = await createPhone();
    await driver.executeScript('PRAGMA user_version = 99');

    await expect(reopenDatabase()).rejects.toThrow('received 99');
  });

  it('refuses a stored record that fails validation', async () => {
    const { driver, repositories } = await createPhone();
    await driver.executeScript(`UPDATE patients SET record = json_set(record, '$.weightKg', -1)`);

    await expect(repositories.patients.getPatient('patient-1')).rejects.toThrow('weightKg');
  });
});

describe('subscribe', () => {
  it('reports every id that a deletion cascades to', async () => {
    const { database, repositories } = await createPhone([createVisitFixture()]);
    await repositories.reports.saveReport(createReportFixture());
    const changes = [];
    database.subscribe((change) => changes.push(change));

    await repositories.patients.deletePatient('patient-1');

    expect(changes).toMatchObject([
      {
        origin: 'local',
        patientIds: new Set(['patient-1']),
        visitIds: new Set(['visit-1']),
      },
    ]);
  });

  it('reports members only when they differ', async () => {
    const { database, repositories } = await createPhone();
    const members = [{ id: 'user-1', displayName: 'Dr Lee', role: 'vet', isClinicCreator: true }];
    const listener = vi.fn();
    database.subscribe(listener);

    await repositories.members.replaceMembers(members);
    await repositories.members.replaceMembers(members);

    expect(listener).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ hasMemberChange: true }),
    );
  });
});

describe('preferences', () => {
  it('keeps changed values across a restart and defaults the rest', async () => {
    const phone = await createPhone();
    await phone.repositories.preferences.updatePreferences({
      noiseCancel: false,
      lastInputId: null,
    });

    const { repositories } = await phone.reopenDatabase();

    expect(await repositories.preferences.getPreferences()).toEqual({
      ...DEFAULT_PREFERENCES,
      noiseCancel: false,
    });
  });

  it('stores no invalid value', async () => {
    const { preferences } = (await createPhone()).repositories;

    await expect(preferences.updatePreferences({ gain: 55 })).rejects.toThrow('gain');
    expect(await preferences.getPreferences()).toEqual(DEFAULT_PREFERENCES);
  });
});

describe('saveReport', () => {
  it.each(['reports/report-1.pdf', 'reports/rebuilt.pdf'])(
    'keeps only the PDF of a report rebuilt at %s',
    async (pdfPath) => {
      const { repositories, files } = await createPhone([createVisitFixture()]);
      await files.writeBytes('reports/report-1.pdf', Uint8Array.of(1));
      await repositories.reports.saveReport(createReportFixture());
      await files.writeBytes(pdfPath, Uint8Array.of(2));

      await repositories.reports.saveReport(createReportFixture({ pdfPath }));

      expect(await repositories.reports.listReports('visit-1')).toMatchObject([{ pdfPath }]);
      expect(await files.listFiles('reports')).toEqual([pdfPath]);
    },
  );
});

describe('a full disk', () => {
  const largeRecording = {
    ...NEW_RECORDING,
    fields: createRecordingFixture({ waveformPeaks: Array(2000).fill(0.123456) }),
  };

  it('stores no row when the audio file does not fit', async () => {
    const { repositories, files } = await createPhone();
    vi.spyOn(files, 'writeBytes').mockRejectedValue(new Error('write failed: ENOSPC'));

    await expect(repositories.visits.saveRecording(NEW_RECORDING)).rejects.toThrow(
      StorageFullError,
    );
    expect(await repositories.visits.listVisits('patient-1')).toEqual([]);
  });

  it('keeps stored records and leaves no file when the row does not fit', async () => {
    const { repositories, driver, files } = await createPhone([createVisitFixture()]);
    await driver.executeScript('PRAGMA max_page_count = 1');

    await expect(repositories.visits.saveRecording(largeRecording)).rejects.toThrow(
      StorageFullError,
    );
    expect(await repositories.visits.listVisits('patient-1')).toEqual([createVisitFixture()]);
    expect(await files.listFiles('audio')).toEqual([]);
  });

  it('still lists patients whose summaries cannot be stored', async () => {
    const { repositories, driver } = await createPhone([createVisitFixture()]);
    await driver.executeScript(`CREATE TRIGGER full_disk BEFORE INSERT ON patient_summaries
      BEGIN SELECT raise(ABORT, 'database or disk is full'); END`);

    const { rows } = await repositories.patients.listPatients({
      searchText: '',
      filter: 'all',
      offset: 0,
      limit: 1,
    });

    expect(rows).toMatchObject([{ summary: { grade: 3 } }]);
  });

  it('accepts the same write once space is free', async () => {
    const { repositories, driver } = await createPhone();
    await driver.executeScript('PRAGMA max_page_count = 1');
    await repositories.visits.saveRecording(largeRecording).catch(() => undefined);
    await driver.executeScript('PRAGMA max_page_count = 10000');

    await repositories.visits.saveRecording(largeRecording);

    expect(await repositories.visits.listVisits('patient-1')).toHaveLength(1);
  });
});
