import {
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
  WAV_FIXTURE,
} from '@thrum/core/testing';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { KeyValueFileStore } from '../../../../dev/src/standIns/KeyValueFileStore';
import { openLibsqlFile } from '../../../../dev/src/standIns/LibsqlDatabases';
import {
  FROZEN_CLINIC,
  copyFrozenPhone,
  launchFrozenPhone,
  startFrozenServer,
} from '../../../../dev/src/testing/frozenData';
import { saveTestReport, synchronizeInOrder } from '../../../../dev/src/testing/clinicPhones';
import { insertSyncedRecords } from '../../../../dev/src/testing/testDatabase';
import { DAMAGE_MARKER_PATH } from './Connection';
import { DatabaseDamagedError } from './errors';
import { openAccountDatabase } from './openAccountDatabase';
import { orphanedVisits, pendingChanges } from './schema';

const CAPTURED_AUDIO = { fields: createRecordingFixture(), wavBytes: WAV_FIXTURE };

let directory, databasePath, files;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'thrum-account-'));
  databasePath = join(directory, 'user-1.db');
  files = new KeyValueFileStore();
});

afterEach(() => rmSync(directory, { recursive: true }));

/** libsql keeps a closed connection until it is collected, so close ends WAL mode instead. */
function openDriver() {
  const driver = openLibsqlFile(databasePath);
  const closeDatabase = () =>
    driver.executeScript('PRAGMA journal_mode = DELETE').catch(() => undefined);
  return { ...driver, close: closeDatabase };
}

function openDatabase(options) {
  return openAccountDatabase({
    databases: {
      openDatabase: async () => openDriver(),
      deleteDatabase: async () =>
        readdirSync(directory).forEach((name) => rmSync(join(directory, name))),
    },
    storageId: 'user-1',
    files,
    clinicId: 'clinic-1',
    createId: randomUUID,
    getNow: () => new Date(),
    ...options,
  });
}

/** Stores one unsent recording of a synced patient, and closes the database. */
async function storeUnsentRecording() {
  const database = await openDatabase();
  await insertSyncedRecords(database, { patients: [createPatientFixture()] });
  const recording = await database.repositories.visits.saveRecording({
    patientId: 'patient-1',
    ...CAPTURED_AUDIO,
  });
  await database.close();
  return recording;
}

async function damageTable(tableName) {
  const driver = openLibsqlFile(databasePath);
  const [[pageNumber, pageByteCount]] = await driver.executeStatement(
    'SELECT rootpage, page_size FROM sqlite_master, pragma_page_size WHERE name = ?',
    [tableName],
  );
  await driver.close();
  const offset = (pageNumber - 1) * pageByteCount;
  writeFileSync(
    databasePath,
    readFileSync(databasePath).fill(0xff, offset, offset + pageByteCount),
  );
}

describe.each([
  ['missing', () => rmSync(databasePath)],
  ['empty', () => writeFileSync(databasePath, '')],
  ['overwritten', () => writeFileSync(databasePath, Buffer.alloc(20_000, 0xab))],
  ['truncated', () => writeFileSync(databasePath, readFileSync(databasePath).subarray(0, 6000))],
])('a database file that is %s', (_name, damageFile) => {
  let recording;

  beforeEach(async () => {
    recording = await storeUnsentRecording();
    damageFile();
  });

  it('keeps unsent audio over several launches', async () => {
    await (await openDatabase()).close();
    await (await openDatabase()).close();

    expect(await files.listFiles('audio')).toEqual([recording.filePath]);
  });

  it('offers that audio back after a sync', async () => {
    const database = await openDatabase();

    await database.reconcileAudioFiles();

    const [recoveredRecording] = await database.repositories.unassignedRecordings.listRecordings();
    expect(recoveredRecording.isRecovered).toBe(true);
    expect(await files.listFiles('audio')).toEqual([recoveredRecording.recording.filePath]);
    expect(await files.readBytes(recoveredRecording.recording.filePath)).toEqual(WAV_FIXTURE);
  });
});

describe('damage that only a later query finds', () => {
  async function readDamagedVisit() {
    const { visitId } = await storeUnsentRecording();
    await damageTable('visits');
    const database = await openDatabase();
    return database.repositories.visits.getVisit(visitId).finally(() => database.close());
  }

  it('throws DatabaseDamagedError', async () => {
    await expect(readDamagedVisit()).rejects.toThrow(DatabaseDamagedError);
  });

  it('is repaired at the next launch, which keeps the queued changes', async () => {
    await readDamagedVisit().catch(() => undefined);

    const { connection, repositories } = await openDatabase();

    expect(await repositories.visits.listVisits('patient-1')).toEqual([]);
    expect(await connection.runQuery((orm) => orm.$count(pendingChanges))).toBe(1);
  });
});

describe('a damaged database with readable rows', () => {
  async function reopenAsDamaged(database) {
    await database.close();
    await files.writeBytes(DAMAGE_MARKER_PATH, Uint8Array.of(1));
    return openDatabase();
  }

  it('keeps a form draft', async () => {
    const database = await openDatabase();
    await database.repositories.formDrafts.saveDraft('clinic', { phone: '555 0100' });

    const { repositories } = await reopenAsDamaged(database);

    expect(await repositories.formDrafts.getDraft('clinic')).toEqual({ phone: '555 0100' });
  });

  it('keeps a form draft when the repair is interrupted', async () => {
    const database = await openDatabase();
    await database.repositories.formDrafts.saveDraft('clinic', { phone: '555 0100' });
    vi.spyOn(files, 'deleteFile').mockRejectedValueOnce(new Error('killed'));
    await reopenAsDamaged(database).catch(() => undefined);

    const { repositories } = await openDatabase();

    expect(await repositories.formDrafts.getDraft('clinic')).toEqual({ phone: '555 0100' });
  });

  it('keeps orphaned notes with their audio', async () => {
    const database = await openDatabase();
    const recording = createRecordingFixture();
    const visit = createVisitFixture({ clinicianNotes: 'Cough', recordings: [recording] });
    const row = { id: 'orphan-1', patientId: 'patient-1', patient: createPatientFixture(), visit };
    await database.connection.runQuery((orm) => orm.insert(orphanedVisits).values(row));
    await files.writeBytes(recording.filePath, WAV_FIXTURE);

    const { connection, reconcileAudioFiles } = await reopenAsDamaged(database);
    await reconcileAudioFiles();

    expect(await connection.runQuery((orm) => orm.select().from(orphanedVisits))).toEqual([row]);
    expect(await files.listFiles('audio')).toEqual([recording.filePath]);
  });
});

describe('a phone that has its files and an empty database', () => {
  it('finds a saved PDF again', async () => {
    const server = await startFrozenServer();
    const { visitId } = FROZEN_CLINIC.visits[0];
    const originalPhone = await launchFrozenPhone(server.url, { files });
    await originalPhone.sync.syncRecords();
    const report = await saveTestReport(originalPhone.database, visitId);
    const phone = await launchFrozenPhone(server.url, { files });

    await phone.sync.syncRecords();

    expect(await phone.database.repositories.reports.listReports(visitId)).toEqual([report]);
    expect(await files.hasFile(report.pdfPath)).toBe(true);
  });

  it('downloads its records, and offers back only the audio that the server has no record of', async () => {
    const server = await startFrozenServer();
    const phone = await launchFrozenPhone(server.url, { files: copyFrozenPhone().files });

    await phone.sync.syncRecords();

    const { unassignedRecordings, visits } = phone.database.repositories;
    expect(await visits.getVisit(FROZEN_CLINIC.visits[0].visitId)).not.toBeNull();
    // The recordings of Kira, Luna and Milo were never sent.
    expect(await unassignedRecordings.listRecordings()).toHaveLength(3);
    expect(await phone.database.files.listFiles('audio')).toHaveLength(14);
  });
});

describe('a phone whose damaged database still holds its queue', () => {
  it('sends its unsent dogs, notes and audio', async () => {
    const server = await startFrozenServer();
    const { driver: damagedDriver, ...storage } = copyFrozenPhone();
    await storage.files.writeBytes(DAMAGE_MARKER_PATH, Uint8Array.of(1));
    let driver = damagedDriver;
    const databases = {
      openDatabase: async () => driver,
      deleteDatabase: async () => (driver = openDriver()),
    };
    await (await openDatabase({ ...storage, databases })).close();
    const phone = await launchFrozenPhone(server.url, { ...storage, driver });
    const otherPhone = await launchFrozenPhone(server.url, {});

    // The first run finds the audio that the second uploads.
    await synchronizeInOrder(phone, phone, otherPhone);

    const readVisit = (name) =>
      otherPhone.visits.getVisit(
        FROZEN_CLINIC.visits.find((visit) => visit.patientName === name).visitId,
      );
    const [recording] = (await readVisit('Kira')).recordings;
    expect(phone.sync.getStatus()).toMatchObject({ failure: null, unsentCount: 0 });
    expect((await readVisit('Jasper')).clinicianNotes).toBe('Recheck in a year.');
    expect(await otherPhone.audioStore.getRecordingAudio(recording.id)).toEqual(
      await storage.files.readBytes(recording.filePath),
    );
  });
});

describe('deleted content', () => {
  const NOTES = 'Collapsed on the stairs';

  function countFilesContaining(text) {
    return readdirSync(directory).filter((name) =>
      readFileSync(join(directory, name)).includes(text),
    ).length;
  }

  it('is in no file of the open database', async () => {
    const database = await openDatabase();
    const { patients, visits } = database.repositories;
    const { id } = await patients.createPatient(createPatientFixture({ notes: NOTES.repeat(400) }));
    await visits.createVisit(id, (visit) => ({ ...visit, clinicianNotes: NOTES }));
    const initialFileCount = countFilesContaining(NOTES);

    await patients.deletePatient(id);

    expect(initialFileCount).toBeGreaterThan(0);
    await expect.poll(() => countFilesContaining(NOTES)).toBe(0);
  });
});
