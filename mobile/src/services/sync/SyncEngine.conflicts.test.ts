import { dismissReplacedValue } from '@thrum/core/sync';
import { createAnalysisFixture } from '@thrum/core/testing';
import {
  saveTestRecording,
  setUpClinicPhones,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';
import { throwNetworkError } from '../../../../dev/src/testing/TestPhone';

let vet, nurse, patientId, visitId;

setUpClinicPhones((clinic) => {
  ({ vet, nurse, patientId, visitId } = clinic);
});

const YEAR_MS = 365 * 86_400_000;

describe('two weights that were set offline', () => {
  beforeEach(async () => {
    await vet.patients.updatePatient(patientId, { weightKg: 11 });
    await nurse.patients.updatePatient(patientId, { weightKg: 10 });
    await synchronizeInOrder(vet, nurse, vet);
  });

  it('leave the later one, and show the other to its author', async () => {
    expect(await vet.patients.getPatient(patientId)).toMatchObject({
      weightKg: 10,
      replacedValues: [
        { values: { weightKg: 11 }, authorName: 'Dr Anna Lee', writtenAt: expect.any(String) },
      ],
    });
  });

  it('are settled on every phone once someone chooses', async () => {
    await vet.patients.updatePatient(patientId, (patient) =>
      dismissReplacedValue(patient, patient.replacedValues[0].id),
    );

    await synchronizeInOrder(vet, nurse);

    expect((await nurse.patients.getPatient(patientId)).replacedValues).toEqual([]);
  });
});

describe('two edits of one visit', () => {
  it('keep a vet’s refractory heart failure when staff push a lower value later', async () => {
    await vet.visits.updateVisit(visitId, (visit) => ({ ...visit, heartFailure: 'refractory' }));
    await nurse.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      heartFailure: 'current_or_past',
    }));

    await synchronizeInOrder(vet, nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toMatchObject({
      heartFailure: 'refractory',
      replacedValues: [{ values: { heartFailure: 'current_or_past' }, authorName: 'Sam Ortiz' }],
    });
  });

  it('mark a line of the notes that both changed, with both names', async () => {
    await setVisitNotes(vet, visitId, 'Pimobendan 2.5 mg');
    await synchronizeInOrder(vet, nurse);
    await setVisitNotes(vet, visitId, 'Pimobendan 5 mg');
    await setVisitNotes(nurse, visitId, 'Pimobendan 2.5 mg twice daily');

    await synchronizeInOrder(vet, nurse, vet);

    expect((await vet.visits.getVisit(visitId)).clinicianNotes).toMatch(
      /Dr Anna Lee’s version.\nPimobendan 5 mg\n.Sam Ortiz’s version.\nPimobendan 2.5 mg twice/,
    );
  });

  it('keep a review through a change of playback gain', async () => {
    await vet.visits.reviewVisit(await vet.visits.getVisit(visitId), { signer: vet.user });
    await nurse.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      recordings: [{ ...visit.recordings[0], gain: 30 }],
    }));

    await synchronizeInOrder(vet, nurse, vet);

    expect(await vet.visits.getVisit(visitId)).toMatchObject({
      status: 'reviewed',
      recordings: [{ gain: 30 }],
    });
  });
});

describe.each([8, -10])('a clock that is off by %d years', (yearCount) => {
  let newVisitId;

  async function expectVisitDatedNow(phone) {
    const { date } = await phone.visits.getVisit(newVisitId);
    expect(Math.abs(Date.parse(date) - Date.now())).toBeLessThan(600_000);
  }

  beforeEach(async () => {
    nurse.clockOffsetMs = yearCount * YEAR_MS;
    newVisitId = (await saveTestRecording(nurse, patientId)).visitId;
  });

  it('is reported, and the visit’s date is corrected on every phone', async () => {
    await synchronizeInOrder(nurse, vet);

    expect(nurse.sync.getStatus().isClockWrong).toBe(true);
    await expectVisitDatedNow(nurse);
    await expectVisitDatedNow(vet);
  });

  it('has its visit corrected even if it was set right before the sync', async () => {
    nurse.clockOffsetMs = 0;

    await nurse.sync.syncRecords();

    await expectVisitDatedNow(nurse);
  });
});

describe('a visit that was signed under a wrong date', () => {
  it('needs review as soon as its date is corrected, even if the push is not answered', async () => {
    vet.clockOffsetMs = 8 * YEAR_MS;
    const recording = await saveTestRecording(vet, patientId);
    const analyses = [createAnalysisFixture({ recordingId: recording.id })];
    const visit = await vet.visits.updateVisit(recording.visitId, (draft) => ({
      ...draft,
      analyses,
    }));
    await vet.visits.reviewVisit(visit, { signer: vet.user });
    vet.onResponse = ({ config }) => config.method === 'put' && throwNetworkError();

    await vet.sync.syncRecords();

    expect((await vet.visits.getVisit(visit.id)).status).toBe('analyzed');
  });
});

describe('a clock that was reset', () => {
  it('is reported without a network', async () => {
    nurse.clockOffsetMs = -10 * YEAR_MS;
    nurse.network.setAirplaneMode(true);

    await nurse.restartApp();
    await nurse.sync.syncRecords();

    expect(nurse.sync.getStatus().isClockWrong).toBe(true);
  });
});
