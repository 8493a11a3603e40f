import { createAnalysisFixture, createPatientFixture, WAV_FIXTURE } from '@thrum/core/testing';
import {
  overrideGrade,
  saveTestRecording,
  saveTestReport,
  setUpClinicPhones,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';
import { throwNetworkError } from '../../../../dev/src/testing/TestPhone';

let vet, nurse, patientId, visitId, recordingId;

setUpClinicPhones((clinic) => {
  ({ vet, nurse, patientId, visitId, recordingId } = clinic);
});

async function findRex(phone) {
  return (await phone.patients.findByNameAndOwner(createPatientFixture()))[0];
}

describe('the deletion of a dog', () => {
  it('removes its rows and files on every phone', async () => {
    await vet.patients.deletePatient(patientId);

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.patients.getPatient(patientId)).toBeNull();
    expect(await nurse.files.listFiles('audio')).toEqual([]);
    expect(nurse.sync.getStatus().orphanedWork).toEqual([]);
  });

  it('removes the drafts of its forms', async () => {
    const { formDrafts } = nurse.database.repositories;
    await formDrafts.saveDraft(`visit:${visitId}`, { values: {} });
    await vet.patients.deletePatient(patientId);

    await synchronizeInOrder(vet, nurse);

    expect(await formDrafts.getDraft(`visit:${visitId}`)).toBeNull();
  });

  it('applies after its author’s own unsent edits', async () => {
    await setVisitNotes(vet, visitId, 'Wrong dog');
    await vet.patients.deletePatient(patientId);

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.patients.getPatient(patientId)).toBeNull();
    expect(vet.sync.getStatus().unsentCount).toBe(0);
  });

  it('spares a visit that was first moved to another dog', async () => {
    const { id } = await vet.patients.createPatient(createPatientFixture({ name: 'Max' }));
    await vet.visits.moveVisit(visitId, id);
    await vet.patients.deletePatient(patientId);

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.patients.getPatient(patientId)).toBeNull();
    expect(await nurse.visits.getVisit(visitId)).toMatchObject({ patientId: id });
  });
});

describe.each([
  ['recorded a new visit', () => saveTestRecording(vet, patientId)],
  [
    'reviewed its visit',
    async () => vet.visits.reviewVisit(await vet.visits.getVisit(visitId), { signer: vet.user }),
  ],
  ['written a note on it', () => vet.patients.updatePatient(patientId, { notes: 'Bites' })],
])('the deletion of a dog after a vet has %s', (_description, editRecord) => {
  beforeEach(async () => {
    await nurse.patients.deletePatient(patientId);
    await editRecord();
    await synchronizeInOrder(vet, nurse, vet);
  });

  it('is not applied, and its author is asked again', async () => {
    expect(await nurse.patients.getPatient(patientId)).toEqual(
      await vet.patients.getPatient(patientId),
    );
    expect(await nurse.visits.listVisits(patientId)).toEqual(
      await vet.visits.listVisits(patientId),
    );
    expect(nurse.sync.getStatus()).toMatchObject({
      refusedDeletions: [{ id: patientId, patientName: 'Rex', visitDate: null }],
      unsentCount: 0,
    });
  });
});

describe('the deletion of a visit with a PDF and an unsent recording', () => {
  let report, unsentRecording;

  beforeEach(async () => {
    report = await saveTestReport(nurse.database, visitId);
    unsentRecording = await saveTestRecording(nurse, patientId, visitId);
    await nurse.visits.deleteVisit(visitId);
    await nurse.restartApp();
  });

  it('returns both when it is refused', async () => {
    await setVisitNotes(vet, visitId, 'Cough');

    await synchronizeInOrder(vet, nurse, vet);

    expect(await nurse.database.repositories.reports.listReports(visitId)).toEqual([report]);
    expect(await nurse.files.hasFile(report.pdfPath)).toBe(true);
    expect(await vet.audioStore.getRecordingAudio(unsentRecording.id)).toEqual(WAV_FIXTURE);
  });

  it('returns both when the sync is interrupted after the refusal', async () => {
    await setVisitNotes(vet, visitId, 'Cough');
    await vet.sync.syncRecords();
    nurse.onResponse = ({ config }) => config.url === '/patients' && throwNetworkError();

    await nurse.sync.syncRecords();

    expect(await nurse.database.repositories.reports.listReports(visitId)).toEqual([report]);
    expect(nurse.sync.getStatus().unsentCount).toBeGreaterThan(0);
  });

  it('deletes the files when the dog is deleted too', async () => {
    await nurse.patients.deletePatient(patientId);

    expect(await nurse.files.hasFile(report.pdfPath)).toBe(false);
    expect(await nurse.files.hasFile(unsentRecording.filePath)).toBe(false);
  });

  it('deletes the files when it is accepted', async () => {
    await nurse.sync.syncRecords();

    const paths = await Promise.all(
      ['audio', 'reports', 'reportMetadata'].map((directory) => nurse.files.listFiles(directory)),
    );
    expect(paths.flat()).toEqual([]);
  });
});

describe('a refused deletion', () => {
  it('returns a visit that was never sent', async () => {
    const visit = await nurse.visits.createVisit(patientId, (emptyVisit) => emptyVisit);
    await nurse.patients.deletePatient(patientId);
    await vet.patients.updatePatient(patientId, { notes: 'Bites' });

    await synchronizeInOrder(vet, nurse, vet);

    expect(await vet.visits.getVisit(visit.id)).not.toBeNull();
  });

  it('returns a recording with the audio that was not uploaded yet', async () => {
    const { id } = await saveTestRecording(nurse, patientId, visitId);
    nurse.onResponse = ({ config }) => config.url === '/patients' && throwNetworkError();
    await synchronizeInOrder(nurse, vet);
    nurse.onResponse = vi.fn();
    await vet.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      analyses: [...visit.analyses, createAnalysisFixture({ id: 'analysis-2', recordingId: id })],
    }));
    await nurse.visits.deleteRecording(visitId, id);

    await synchronizeInOrder(vet, nurse);

    expect(await vet.audioStore.getRecordingAudio(id)).toEqual(WAV_FIXTURE);
  });
});

describe('the deletion of a visit', () => {
  it('is not applied when a colleague has added to it', async () => {
    await setVisitNotes(vet, visitId, 'Cough');
    await nurse.visits.deleteVisit(visitId);

    await synchronizeInOrder(vet, nurse);

    expect((await nurse.visits.getVisit(visitId)).clinicianNotes).toBe('Cough');
    expect(nurse.sync.getStatus().refusedDeletions).toMatchObject([{ id: visitId }]);
  });

  it('applies when it is repeated', async () => {
    await setVisitNotes(vet, visitId, 'Cough');
    await nurse.visits.deleteVisit(visitId);
    await synchronizeInOrder(vet, nurse);

    await nurse.visits.deleteVisit(visitId);
    await synchronizeInOrder(nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toBeNull();
  });

  it('applies when a colleague has only changed the playback gain', async () => {
    await vet.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      recordings: [{ ...visit.recordings[0], gain: 30 }],
    }));
    await nurse.visits.deleteVisit(visitId);

    await synchronizeInOrder(vet, nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toBeNull();
  });
});

describe('the only recording', () => {
  it('leaves its visit on every phone when deleted', async () => {
    await nurse.visits.deleteRecording(visitId, recordingId);

    await synchronizeInOrder(nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toMatchObject({ recordings: [] });
  });

  it('stays when a vet adjusted it before staff’s deletion arrived', async () => {
    await overrideGrade(vet, visitId, 4);
    await nurse.visits.deleteRecording(visitId, recordingId);

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.visits.getVisit(visitId)).toMatchObject({
      analyses: [{ overrideGrade: 4 }],
      replacedValues: [{ type: 'remove', authorName: 'Sam Ortiz' }],
    });
  });
});

describe('unsent work on a deleted record', () => {
  async function deleteRexOnNursePhone() {
    await nurse.patients.deletePatient(patientId);
    await synchronizeInOrder(nurse, vet);
  }

  async function keepWork() {
    await vet.sync.keepOrphanedWork(patientId, vet.user);
    await synchronizeInOrder(vet, nurse);
  }

  it('is reported', async () => {
    await saveTestRecording(vet, patientId, visitId);

    await deleteRexOnNursePhone();

    expect(vet.sync.getStatus().orphanedWork).toMatchObject([
      { patientName: 'Rex', isPatientDeleted: true, visitCount: 1, recordingCount: 1 },
    ]);
  });

  it('keeps a patient note', async () => {
    await vet.patients.updatePatient(patientId, { notes: 'Allergic to penicillin' });
    await deleteRexOnNursePhone();

    await keepWork();

    expect((await findRex(nurse)).notes).toBe('Allergic to penicillin');
  });

  it('keeps an adjustment as a grade by ear', async () => {
    await overrideGrade(vet, visitId, 4);
    await deleteRexOnNursePhone();

    await keepWork();

    expect(await nurse.visits.listVisits((await findRex(nurse)).id)).toMatchObject([
      { gradesByEar: [{ site: 'mitral', overrideGrade: 4, overriddenBy: vet.user.id }] },
    ]);
  });

  it('keeps a recording through a restart', async () => {
    await saveTestRecording(vet, patientId, visitId);
    await deleteRexOnNursePhone();
    await vet.restartApp();

    await keepWork();

    const [visit] = await nurse.visits.listVisits((await findRex(nurse)).id);
    expect(await nurse.audioStore.getRecordingAudio(visit.recordings[0].id)).toEqual(WAV_FIXTURE);
  });

  it('keeps visit notes under the same dog when only the visit was deleted', async () => {
    await setVisitNotes(vet, visitId, 'Cough');
    await nurse.visits.discardRecording(visitId, recordingId);
    await synchronizeInOrder(nurse, vet);

    await keepWork();

    expect(await nurse.visits.listVisits(patientId)).toMatchObject([{ clinicianNotes: 'Cough' }]);
  });

  it('can be discarded with its files', async () => {
    await saveTestRecording(vet, patientId, visitId);
    await deleteRexOnNursePhone();

    await vet.sync.discardOrphanedWork(patientId);

    expect(vet.sync.getStatus().orphanedWork).toEqual([]);
    expect(await vet.files.listFiles('audio')).toEqual([]);
  });
});
