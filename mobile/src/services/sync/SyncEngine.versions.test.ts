import { patientSchema, visitSchema } from '@thrum/core/records';
import { createPatientFixture } from '@thrum/core/testing';
import {
  saveTestRecording,
  setUpClinicPhones,
  setVisitNotes,
  synchronizeInOrder,
} from '../../../../dev/src/testing/clinicPhones';
import { patientResource, visitResource } from './syncResources';

let vet, nurse, patientId, visitId;

setUpClinicPhones((clinic) => {
  ({ vet, nurse, patientId, visitId } = clinic);
});

function setRhythm(phone, rhythm) {
  return phone.visits.updateVisit(visitId, (visit) => ({
    ...visit,
    findings: { ...visit.findings, rhythm },
  }));
}

describe('a phone one schema behind', () => {
  /** Its schemas lack the rhythm irregular and the sex unknown. */
  async function syncOutdatedPhone() {
    vi.spyOn(visitResource, 'serverRecordSchema', 'get').mockReturnValue(
      visitSchema.refine(({ findings }) => findings.rhythm !== 'irregular'),
    );
    vi.spyOn(patientResource, 'serverRecordSchema', 'get').mockReturnValue(
      patientSchema.refine(({ sex }) => sex !== 'unknown'),
    );
    await nurse.sync.syncRecords();
    vi.restoreAllMocks();
  }

  async function updateApp() {
    await nurse.restartApp();
    await nurse.sync.syncRecords();
  }

  it('keeps the fields that it does not know through its own edit', async () => {
    await vet.visits.updateVisit(visitId, (visit) => ({
      ...visit,
      recordings: [{ ...visit.recordings[0], laterField: 1 }],
      laterField: 2,
    }));
    await synchronizeInOrder(vet, nurse);

    expect(await setVisitNotes(nurse, visitId, 'Cough')).toMatchObject({
      recordings: [{ laterField: 1 }],
      laterField: 2,
    });
  });

  it('asks for an update about a row that it cannot read, and stores the others', async () => {
    await setRhythm(vet, 'irregular');
    await saveTestRecording(vet, patientId);
    await vet.sync.syncRecords();

    await syncOutdatedPhone();

    expect(nurse.sync.getStatus()).toMatchObject({ unreadableCount: 1, failure: null });
    expect(await nurse.visits.listVisits(patientId)).toHaveLength(2);
  });

  it('never overwrites that row', async () => {
    await setRhythm(vet, 'irregular');
    await vet.sync.syncRecords();
    await setVisitNotes(nurse, visitId, 'Cough');

    await syncOutdatedPhone();

    await vet.sync.syncRecords();
    expect((await vet.visits.getVisit(visitId)).findings.rhythm).toBe('irregular');
    expect(nurse.sync.getStatus()).toMatchObject({ unsentCount: 1, rejectedChanges: [] });
  });

  it('reads that row after the update, and merges its own edit into it', async () => {
    await setRhythm(vet, 'irregular');
    await vet.sync.syncRecords();
    await setVisitNotes(nurse, visitId, 'Cough');
    await syncOutdatedPhone();

    await updateApp();

    expect(await nurse.visits.getVisit(visitId)).toMatchObject({
      clinicianNotes: 'Cough',
      findings: { rhythm: 'irregular' },
    });
    expect(nurse.sync.getStatus()).toMatchObject({ unsentCount: 0, unreadableCount: 0 });
  });

  it('gets the visits of an unreadable patient after the update', async () => {
    const { id } = await vet.patients.createPatient(createPatientFixture({ sex: 'unknown' }));
    await saveTestRecording(vet, id);
    await vet.sync.syncRecords();
    await syncOutdatedPhone();

    await updateApp();

    expect(await nurse.visits.listVisits(id)).toHaveLength(1);
  });
});

describe('a phone one schema ahead', () => {
  it('has its new field stored and passed on by the server', async () => {
    await nurse.patients.updatePatient(patientId, (patient) => ({ ...patient, microchip: '981' }));

    await synchronizeInOrder(nurse, vet);

    expect(await vet.patients.getPatient(patientId)).toMatchObject({ microchip: '981' });
  });

  it('keeps a visit whose new enum value the server rejects, and sends the rest', async () => {
    nurse.http.interceptors.request.use((config) => ({
      ...config,
      data: config.data?.replace?.('"irregular"', '"later_value"') ?? config.data,
    }));
    await setRhythm(nurse, 'irregular');
    await saveTestRecording(nurse, patientId);

    await synchronizeInOrder(nurse, vet);

    expect(nurse.sync.getStatus().rejectedChanges).toMatchObject([{ id: visitId }]);
    expect(await vet.visits.listVisits(patientId)).toHaveLength(2);
  });
});
