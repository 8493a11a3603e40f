import type { Recording, Visit } from '@thrum/core/records';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  WAV_FIXTURE,
} from '@thrum/core/testing';
import { addMember, createClinic } from '@thrum/server/testing';
import { TestPhone } from './TestPhone';

interface ClinicPhones {
  vet: TestPhone;
  nurse: TestPhone;
  patientId: string;
  visitId: string;
  recordingId: string;
}

export function saveTestRecording(
  phone: TestPhone,
  patientId: string,
  visitId?: string,
): Promise<Recording> {
  return phone.visits.saveRecording({
    patientId,
    visitId,
    fields: createRecordingFixture(),
    wavBytes: WAV_FIXTURE,
  });
}

export function setVisitNotes(
  phone: TestPhone,
  visitId: string,
  clinicianNotes: string,
): Promise<Visit> {
  return phone.visits.updateVisit(visitId, (visit) => ({ ...visit, clinicianNotes }));
}

/** Overrides every analysis of the visit. */
export function overrideGrade(phone: TestPhone, visitId: string, grade: number): Promise<Visit> {
  return phone.visits.updateVisit(visitId, (visit) => {
    const override = {
      overrideGrade: grade,
      overriddenBy: phone.user.id,
      overriddenAt: visit.date,
    };
    return { ...visit, analyses: visit.analyses.map((analysis) => ({ ...analysis, ...override })) };
  });
}

export async function synchronizeInOrder(...phones: TestPhone[]): Promise<void> {
  for (const phone of phones) await phone.sync.syncRecords();
}

/** Returns two synced phones of a new clinic, with one analyzed visit that the nurse recorded. */
export async function openClinicPhones(serverUrl: string): Promise<ClinicPhones> {
  const creator = await createClinic(serverUrl);
  const vet = await TestPhone.launchApp(creator);
  const nurse = await TestPhone.launchApp(await addMember(creator));

  const { id: patientId } = await nurse.patients.createPatient(createPatientFixture());
  const { id: recordingId, visitId } = await saveTestRecording(nurse, patientId);
  const analyses = [createAnalysisFixture({ recordingId })];
  await nurse.visits.updateVisit(visitId, (visit) => ({ ...visit, analyses }));
  await synchronizeInOrder(nurse, vet);
  return { vet, nurse, patientId, visitId, recordingId };
}
