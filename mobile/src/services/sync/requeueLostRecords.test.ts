import { readFile } from 'node:fs/promises';
import { createPatientFixture, WAV_FIXTURE } from '@thrum/core/testing';
import { startTestServer } from '@thrum/server/testing';
import {
  openClinicPhones,
  overrideGrade,
  saveTestRecording,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';

const RESTORE_SCRIPT_URL = new URL('../../../../server/afterRestore.sql', import.meta.url);
const SYNC_COLUMNS = 'clinic_id, id, revision, accepted_changes, record';
const VISIT_COLUMNS = `${SYNC_COLUMNS}, patient_id, removed_recording_ids, removed_analysis_ids`;

let server, vet, nurse, patientId, visitId;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ vet, nurse, patientId, visitId } = await openClinicPhones(server.url));
  await server.database.runQuery(`
    drop schema if exists backup cascade;
    create schema backup;
    create table backup.clinics as table clinics;
    create table backup.patients as select ${SYNC_COLUMNS} from patients;
    create table backup.visits as select ${VISIT_COLUMNS} from visits;
    create table backup.recordings as table recordings;
    create table backup.sessions as table sessions`);
});
afterEach(() => Promise.all([vet.close(), nurse.close()]));
afterAll(() => server.close());

/** Reinserting the sessions stands for signing in again, and fails unless the script ended them. */
async function restoreBackup() {
  await server.database.runQuery(`
    truncate patients, visits, recordings;
    update clinics set revision = saved.revision from backup.clinics saved where saved.id = clinics.id;
    insert into patients (${SYNC_COLUMNS}) table backup.patients;
    insert into visits (${VISIT_COLUMNS}) table backup.visits;
    insert into recordings table backup.recordings`);
  await server.database.runQuery(await readFile(RESTORE_SCRIPT_URL, 'utf8'));
  await server.database.runQuery('insert into sessions table backup.sessions');
}

describe('after the server restores a backup', () => {
  it('a phone resends a later patient with its visit and audio', async () => {
    const patient = await nurse.patients.createPatient(createPatientFixture());
    const recording = await saveTestRecording(nurse, patient.id);
    await nurse.sync.syncRecords();

    await restoreBackup();
    await synchronizeInOrder(nurse, vet);

    expect(await vet.audioStore.getRecordingAudio(recording.id)).toEqual(WAV_FIXTURE);
  });

  it('an unsent edit does not delete a recording that the backup lacks', async () => {
    await saveTestRecording(nurse, patientId, visitId);
    await nurse.sync.syncRecords();
    const expectedVisit = await setVisitNotes(nurse, visitId, 'Cough');

    await restoreBackup();
    await synchronizeInOrder(nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toEqual(expectedVisit);
  });

  it.each(['vet', 'nurse'])('a reviewed override returns when the %s syncs first', async (role) => {
    await vet.visits.reviewVisit(await overrideGrade(vet, visitId, 4), { signer: vet.user });
    await synchronizeInOrder(vet, nurse);
    const expectedVisit = await vet.visits.getVisit(visitId);
    const [firstPhone, secondPhone] = role === 'vet' ? [vet, nurse] : [nurse, vet];

    await restoreBackup();
    await synchronizeInOrder(firstPhone, secondPhone, firstPhone);

    expect(await nurse.visits.getVisit(visitId)).toEqual(expectedVisit);
    expect(await vet.visits.getVisit(visitId)).toEqual(expectedVisit);
    expect(nurse.sync.getStatus().unsentCount).toBe(0);
  });

  it('a phone shows a patient whose deletion the server lost', async () => {
    await vet.patients.deletePatient(patientId);
    await vet.sync.syncRecords();

    await restoreBackup();
    await vet.sync.syncRecords();

    expect(await vet.visits.listVisits(patientId)).toHaveLength(1);
  });

  it('a phone resends only once', async () => {
    await setVisitNotes(nurse, visitId, 'Cough');
    await nurse.sync.syncRecords();
    await restoreBackup();
    await nurse.sync.syncRecords();
    const put = vi.spyOn(nurse.http, 'put');

    await nurse.sync.syncRecords();

    expect(put).not.toHaveBeenCalled();
  });
});
