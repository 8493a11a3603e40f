import { decideResult, saveCardiacEntry } from '@thrum/core/assessment';
import { createMedicationFixture, createPatientFixture, WAV_FIXTURE } from '@thrum/core/testing';
import { addMember, ApiClient } from '@thrum/server/testing';
import { backUpClinic } from '../../../../dev/src/testing/clinicBackup';
import {
  overrideGrade,
  saveTestRecording,
  setUpClinicPhones,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';
import { TestPhone, throwNetworkError } from '../../../../dev/src/testing/TestPhone';

let server, vet, nurse, patientId, visitId, recordingId, restoreBackup;

setUpClinicPhones(async (clinic) => {
  ({ server, vet, nurse, patientId, visitId, recordingId } = clinic);
  restoreBackup = await backUpClinic(server.database, vet.user.clinicId);
});

function saveDose(dose) {
  const { id, displayName } = vet.user;
  const entry = createMedicationFixture({
    dose,
    authorId: id,
    authorName: displayName,
    confirmedBy: id,
  });
  return vet.patients.updatePatient(patientId, (patient) => saveCardiacEntry(patient, entry));
}

async function addPatients(phone, patientCount) {
  for (let index = 0; index < patientCount; index++) {
    await phone.patients.createPatient(createPatientFixture());
  }
  await phone.sync.syncRecords();
}

describe('after a restore that nobody announces', () => {
  it('a phone resends a later patient with its visit and audio', async () => {
    const patient = await nurse.patients.createPatient(createPatientFixture());
    const recording = await saveTestRecording(nurse, patient.id);
    await nurse.sync.syncRecords();

    await restoreBackup();
    await synchronizeInOrder(nurse, vet);

    expect(await vet.audioStore.getRecordingAudio(recording.id)).toEqual(WAV_FIXTURE);
  });

  it('the phones converge although an unaffected one has written more since', async () => {
    await addPatients(nurse, 3);
    await restoreBackup();
    await addPatients(vet, 6);

    await synchronizeInOrder(nurse, vet);

    expect(await nurse.patients.listAllPatients()).toHaveLength(10);
    expect(await vet.patients.listAllPatients()).toHaveLength(10);
  });

  it('an idle phone does not revert newer edits', async () => {
    await saveDose('2.5 mg');
    await vet.patients.updatePatient(patientId, { name: 'Max', weightKg: 10 });
    await synchronizeInOrder(vet, nurse);
    await vet.patients.updatePatient(patientId, { name: 'Maximus' });
    await vet.sync.syncRecords();
    await restoreBackup();
    await vet.sync.syncRecords();
    await saveDose('5 mg');
    await vet.patients.updatePatient(patientId, { weightKg: 11 });

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.patients.getPatient(patientId)).toMatchObject({
      name: 'Maximus',
      weightKg: 11,
      cardiacRecord: [{ dose: '5 mg', confirmedBy: vet.user.id }],
      replacedValues: [],
    });
  });

  it('a lost value that a newer edit overwrote unseen is shown as replaced', async () => {
    await nurse.patients.updatePatient(patientId, { weightKg: 10, breed: 'Beagle' });
    await nurse.sync.syncRecords();
    await restoreBackup();
    await vet.patients.updatePatient(patientId, { weightKg: 11 });

    await synchronizeInOrder(vet, nurse, vet);

    expect(await vet.patients.getPatient(patientId)).toMatchObject({
      breed: 'Beagle',
      weightKg: 11,
      replacedValues: [{ values: { weightKg: 10 }, authorName: 'Sam Ortiz' }],
    });
  });

  it('two histories that were lost by restoring one backup twice are both shown', async () => {
    await nurse.patients.updatePatient(patientId, { weightKg: 10 });
    await nurse.sync.syncRecords();
    await restoreBackup();
    await vet.patients.updatePatient(patientId, { weightKg: 11 });
    await vet.sync.syncRecords();
    await restoreBackup();

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.patients.getPatient(patientId)).toMatchObject({
      weightKg: 11,
      replacedValues: [{ values: { weightKg: 10 } }],
    });
  });

  it('an unsent edit does not delete a recording that the backup lacks', async () => {
    await saveTestRecording(nurse, patientId, visitId);
    await nurse.sync.syncRecords();
    const { recordings } = await setVisitNotes(nurse, visitId, 'Cough');

    await restoreBackup();
    await synchronizeInOrder(nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toMatchObject({
      recordings,
      clinicianNotes: 'Cough',
    });
  });

  it('a phone notices it between two requests of one run', async () => {
    await setVisitNotes(nurse, visitId, 'Cough');
    await nurse.sync.syncRecords();
    nurse.onResponse = vi.fn().mockImplementationOnce(restoreBackup);

    await synchronizeInOrder(nurse, vet);

    expect((await vet.visits.getVisit(visitId)).clinicianNotes).toBe('Cough');
  });

  it('audio is sent again when only its upload was lost', async () => {
    const { id } = await saveTestRecording(nurse, patientId, visitId);
    nurse.onResponse = ({ config }) =>
      config.method === 'get' && config.url === '/patients' && throwNetworkError();
    await nurse.sync.syncRecords();
    nurse.onResponse = vi.fn();
    restoreBackup = await backUpClinic(server.database, vet.user.clinicId);
    await nurse.sync.syncRecords();

    await restoreBackup();
    await synchronizeInOrder(nurse, vet);

    expect(await vet.audioStore.getRecordingAudio(id)).toEqual(WAV_FIXTURE);
  });

  it.each(['vet', 'nurse'])('a reviewed override returns when the %s syncs first', async (role) => {
    await vet.visits.reviewVisit(await overrideGrade(vet, visitId, 4), { signer: vet.user });
    await synchronizeInOrder(vet, nurse);
    const expectedVisit = await vet.visits.getVisit(visitId);
    const [firstPhone, secondPhone] = role === 'vet' ? [vet, nurse] : [nurse, vet];

    await restoreBackup();
    await synchronizeInOrder(firstPhone, secondPhone, firstPhone);

    expect(await nurse.visits.getVisit(visitId)).toEqual(expectedVisit);
    expect(nurse.sync.getStatus().unsentCount).toBe(0);
  });

  it('a vet’s lost adjustment is shown when staff have deleted its recording since', async () => {
    const { analyses } = await overrideGrade(vet, visitId, 4);
    await synchronizeInOrder(vet, nurse);
    await restoreBackup();
    await nurse.sync.syncRecords();
    await nurse.visits.deleteRecording(visitId, analyses[0].recordingId);

    await synchronizeInOrder(nurse, vet);

    expect((await vet.visits.getVisit(visitId)).replacedValues).toMatchObject([
      { values: { overrideGrade: 4 }, authorName: 'Dr Anna Lee' },
    ]);
  });

  it('a vet’s lost grade is shown when another vet has set the stage of that take since', async () => {
    const otherVet = await TestPhone.launchApp(
      await addMember(new ApiClient(server.url, vet.token), { role: 'vet' }),
    );
    onTestFinished(() => otherVet.close());
    await overrideGrade(vet, visitId, 4);
    await vet.sync.syncRecords();
    await restoreBackup();
    await otherVet.sync.syncRecords();
    const decision = {
      site: 'mitral',
      takeId: recordingId,
      changes: { stage: 'B1' },
      vetId: otherVet.user.id,
    };
    await otherVet.visits.updateVisit(visitId, (visit) =>
      decideResult(visit, { ...decision, decidedAt: visit.date, newId: 'grade-1' }),
    );

    await synchronizeInOrder(otherVet, vet);

    expect(await vet.visits.getVisit(visitId)).toMatchObject({
      analyses: [{ overrideStage: 'B1', overriddenBy: otherVet.user.id }],
      replacedValues: [{ values: { overrideGrade: 4 }, authorName: 'Dr Anna Lee' }],
    });
  });

  it('a second restore in one run is a temporary failure', async () => {
    await setVisitNotes(nurse, visitId, 'Cough');
    await nurse.sync.syncRecords();
    await restoreBackup();
    nurse.onResponse = ({ config }) => config.method === 'put' && restoreBackup();

    await nurse.sync.syncRecords();

    expect(nurse.sync.getStatus().failure).toBe('server_unavailable');
  });

  it('a phone resends only once', async () => {
    await setVisitNotes(nurse, visitId, 'Cough');
    await nurse.sync.syncRecords();
    await restoreBackup();
    await nurse.sync.syncRecords();
    const methods = [];
    nurse.onResponse = ({ config }) => methods.push(config.method);

    await nurse.sync.syncRecords();

    expect(methods).not.toContain('put');
  });
});

describe.each([
  ['dog', () => vet.patients.deletePatient(patientId)],
  ['visit', () => vet.visits.deleteVisit(visitId)],
])('the deletion of a %s that a restore has undone', (_subject, deleteRecord) => {
  beforeEach(async () => {
    await deleteRecord();
    await synchronizeInOrder(vet, nurse);
    await restoreBackup();
    await nurse.sync.syncRecords();
  });

  it('is repeated by the phone that made it', async () => {
    await synchronizeInOrder(vet, nurse);

    expect(await nurse.visits.getVisit(visitId)).toBeNull();
  });

  it('is put to its author again when the record has changed since', async () => {
    await setVisitNotes(nurse, visitId, 'Cough');

    await synchronizeInOrder(nurse, vet);

    expect((await vet.visits.getVisit(visitId)).clinicianNotes).toBe('Cough');
    expect(vet.sync.getStatus().refusedDeletions).toHaveLength(1);
  });
});

describe('the deletion of a recording that a restore has undone', () => {
  beforeEach(async () => {
    await nurse.visits.deleteRecording(visitId, recordingId);
    await nurse.sync.syncRecords();
    await restoreBackup();
  });

  it('is repeated', async () => {
    await synchronizeInOrder(nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toMatchObject({ recordings: [], analyses: [] });
  });

  it('is shown as a replaced value when a vet has adjusted the recording since', async () => {
    await overrideGrade(vet, visitId, 4);

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.visits.getVisit(visitId)).toMatchObject({
      analyses: [{ overrideGrade: 4 }],
      replacedValues: [{ type: 'remove', authorName: 'Sam Ortiz' }],
    });
  });
});
