import {
  createPatientFixture,
  createUngradedAnalysisFixture,
  WAV_FIXTURE,
} from '@thrum/core/testing';
import { startTestServer } from '@thrum/server/testing';
import {
  openClinicPhones,
  overrideGrade,
  saveTestRecording,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';

let server, vet, nurse, patientId, visitId, recordingId;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ vet, nurse, patientId, visitId, recordingId } = await openClinicPhones(server.url));
});
afterEach(() => Promise.all([vet.close(), nurse.close()]));
afterAll(() => server.close());

describe('syncRecords', () => {
  it('returns a review to the phone that recorded', async () => {
    await vet.visits.reviewVisit(await vet.visits.getVisit(visitId), { signer: vet.user });

    await synchronizeInOrder(vet, nurse);

    expect((await nurse.visits.getVisit(visitId)).reviewedBy).toBe(vet.user.id);
  });

  it('caches the members', async () => {
    expect(await vet.database.repositories.members.listMembers()).toHaveLength(2);
  });

  it('keeps a pending analysis on its own phone through a pull', async () => {
    const pending = createUngradedAnalysisFixture({
      id: 'analysis-2',
      recordingId,
      status: 'pending',
    });
    await nurse.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      analyses: [...visit.analyses, pending],
    }));
    await setVisitNotes(vet, visitId, 'Cough');

    await synchronizeInOrder(vet, nurse, vet);

    expect((await nurse.visits.getVisit(visitId)).analyses).toHaveLength(2);
    expect((await vet.visits.getVisit(visitId)).analyses).toHaveLength(1);
  });

  it('does not overwrite an edit that was made during the pull', async () => {
    await setVisitNotes(vet, visitId, 'Cough');
    nurse.onResponse = ({ config }) =>
      config.url === '/visits' && setVisitNotes(nurse, visitId, 'Panting');

    await synchronizeInOrder(vet, nurse);

    expect((await nurse.visits.getVisit(visitId)).clinicianNotes).toBe('Panting');
  });

  it('stores a visit whose patient was created after the patients were pulled', async () => {
    const patient = await nurse.patients.createPatient(createPatientFixture());
    await saveTestRecording(nurse, patient.id);
    vet.onResponse = ({ config }) => config.url === '/patients' && nurse.sync.syncRecords();

    await vet.sync.syncRecords();

    expect(await vet.visits.listVisits(patient.id)).toHaveLength(1);
  });

  it('transfers a backlog of more than one batch and one page', async () => {
    for (let index = 0; index < 51; index++) await saveTestRecording(nurse, patientId);

    await synchronizeInOrder(nurse, vet);

    expect(nurse.sync.getStatus().unsentCount).toBe(0);
    expect(await vet.visits.listVisits(patientId)).toHaveLength(52);
  });
});

describe('a started engine', () => {
  async function startEngine({ sync }) {
    sync.startSyncing();
    await sync.syncRecords();
  }

  async function pullNotes() {
    await vet.sync.syncRecords();
    return (await vet.visits.getVisit(visitId)).clinicianNotes;
  }

  it('pushes after a local write', async () => {
    await startEngine(nurse);

    await setVisitNotes(nurse, visitId, 'Cough');

    await expect.poll(pullNotes, { timeout: 10_000 }).toBe('Cough');
  });

  it('pushes on reconnection', async () => {
    nurse.network.setAirplaneMode(true);
    await setVisitNotes(nurse, visitId, 'Cough');
    await startEngine(nurse);

    nurse.network.setAirplaneMode(false);

    await expect.poll(pullNotes, { timeout: 10_000 }).toBe('Cough');
  });

  it.each([
    [true, 4],
    [false, 0],
  ])('with isForeground %s polls %d times a minute', (isForeground, expectedCount) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    nurse.sync.startSyncing();
    nurse.sync.setForeground(isForeground);
    const syncRecords = vi.spyOn(nurse.sync, 'syncRecords');

    vi.advanceTimersByTime(60_000);
    vi.useRealTimers();

    expect(syncRecords).toHaveBeenCalledTimes(expectedCount);
  });

  it('sends no further request when stopped during a run', async () => {
    nurse.onResponse = vi.fn(() => void nurse.sync.stopSyncing());

    await startEngine(nurse);

    expect(nurse.onResponse).toHaveBeenCalledOnce();
    expect(nurse.sync.getStatus()).toMatchObject({ failure: null });
  });
});

describe('a deletion', () => {
  async function orphanRecording(deleteRecord = () => vet.patients.deletePatient(patientId)) {
    await saveTestRecording(nurse, patientId, visitId);
    await deleteRecord();
    await synchronizeInOrder(vet, nurse);
  }

  it('removes rows and files on a phone that edited the patient', async () => {
    await nurse.patients.updatePatient(patientId, { name: 'Max' });
    await vet.patients.deletePatient(patientId);

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.patients.getPatient(patientId)).toBeNull();
    expect(await nurse.files.listFiles('audio')).toEqual([]);
  });

  it('of the only recording keeps a visit that a colleague added to', async () => {
    const addedRecording = await saveTestRecording(vet, patientId, visitId);
    await nurse.visits.discardRecording(visitId, recordingId);

    await synchronizeInOrder(vet, nurse, vet);

    expect((await vet.visits.getVisit(visitId)).recordings).toEqual([addedRecording]);
  });

  it('of the only recording lets a colleague keep their unsent notes', async () => {
    await setVisitNotes(vet, visitId, 'Cough');
    await nurse.visits.discardRecording(visitId, recordingId);
    await synchronizeInOrder(nurse, vet);

    await vet.sync.keepOrphanedRecordings(patientId);

    await synchronizeInOrder(vet, nurse);
    expect(await nurse.visits.listVisits(patientId)).toMatchObject([{ clinicianNotes: 'Cough' }]);
  });

  it('of a recording is overruled by an override that staff had not seen', async () => {
    const expectedVisit = await overrideGrade(vet, visitId, 4);
    await nurse.visits.discardRecording(visitId, recordingId);

    await synchronizeInOrder(vet, nurse);

    expect(await nurse.visits.getVisit(visitId)).toEqual(expectedVisit);
    expect(nurse.sync.getStatus().unsentCount).toBe(0);
  });

  it('of the only recording removes the visit on other phones', async () => {
    await nurse.visits.discardRecording(visitId, recordingId);

    await synchronizeInOrder(nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toBeNull();
  });

  it('reports the unsent recordings of the deleted dog', async () => {
    await orphanRecording();

    expect(nurse.sync.getStatus().orphanedRecordings).toEqual([
      { patientId, patientName: 'Rex', isPatientDeleted: true, recordingCount: 1, hasNotes: false },
    ]);
  });

  it('restores orphaned recordings under a new patient after a restart', async () => {
    await orphanRecording();
    await nurse.restartApp();

    await nurse.sync.keepOrphanedRecordings(patientId);

    await synchronizeInOrder(nurse, vet);
    const [patient] = await vet.patients.findByNameAndOwner(createPatientFixture());
    const [visit] = await vet.visits.listVisits(patient.id);
    expect(await vet.audioStore.getRecordingAudio(visit.recordings[0].id)).toEqual(WAV_FIXTURE);
  });

  it('restores orphaned recordings under the same patient when only the visit was deleted', async () => {
    await orphanRecording(() => vet.visits.deleteVisit(visitId));

    await nurse.sync.keepOrphanedRecordings(patientId);

    expect(await nurse.visits.listVisits(patientId)).toHaveLength(1);
  });

  it('discards orphaned recordings', async () => {
    await orphanRecording();

    await nurse.sync.discardOrphanedRecordings(patientId);

    expect(nurse.sync.getStatus().orphanedRecordings).toEqual([]);
    expect(await nurse.files.listFiles('audio')).toEqual([]);
  });
});
