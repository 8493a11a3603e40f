import { createPatientFixture, createUngradedAnalysisFixture } from '@thrum/core/testing';
import {
  saveTestRecording,
  setUpClinicPhones,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';
import { visitResource } from './syncResources';

let vet, nurse, patientId, visitId, recordingId;

setUpClinicPhones((clinic) => {
  ({ vet, nurse, patientId, visitId, recordingId } = clinic);
});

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
    const pendingAnalysis = createUngradedAnalysisFixture({
      id: 'analysis-2',
      recordingId,
      status: 'pending',
    });
    await nurse.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      analyses: [...visit.analyses, pendingAnalysis],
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

  it('stores a visit that arrived before its patient, once the patient arrives', async () => {
    const patient = await nurse.patients.createPatient(createPatientFixture());
    await saveTestRecording(nurse, patient.id);
    vet.onResponse = ({ config }) => config.url === '/patients' && nurse.sync.syncRecords();

    await synchronizeInOrder(vet, vet);

    expect(await vet.visits.listVisits(patient.id)).toHaveLength(1);
  });

  it('transfers a backlog of more than one batch and one page', async () => {
    vi.spyOn(visitResource, 'pullPageSize', 'get').mockReturnValue(20);
    onTestFinished(() => vi.restoreAllMocks());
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

    await expect.poll(pullNotes).toBe('Cough');
  });

  it('pushes on reconnection', async () => {
    nurse.network.setAirplaneMode(true);
    await setVisitNotes(nurse, visitId, 'Cough');
    await startEngine(nurse);

    nurse.network.setAirplaneMode(false);

    await expect.poll(pullNotes).toBe('Cough');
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
