import type { Recording, Report, Visit } from '@thrum/core/records';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createReportFixture,
  WAV_FIXTURE,
} from '@thrum/core/testing';
import { addMember, createClinic, startTestServer, type TestServer } from '@thrum/server/testing';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import type { LocalDatabase } from '@/services/database/openLocalDatabase';
import { TestPhone } from './TestPhone';

interface ClinicPhones {
  server: TestServer;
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
async function openClinicPhones(server: TestServer): Promise<ClinicPhones> {
  const creator = await createClinic(server.url);
  const vet = await TestPhone.launchApp(creator);
  const nurse = await TestPhone.launchApp(await addMember(creator));

  const { id: patientId } = await nurse.patients.createPatient(createPatientFixture());
  const { id: recordingId, visitId } = await saveTestRecording(nurse, patientId);
  const analyses = [createAnalysisFixture({ recordingId })];
  await nurse.visits.updateVisit(visitId, (visit) => ({ ...visit, analyses }));
  await synchronizeInOrder(nurse, vet);
  return { server, vet, nurse, patientId, visitId, recordingId };
}

/** Starts one server for the test file, and calls onOpen with a new clinic before each test. */
export function setUpClinicPhones(onOpen: (clinic: ClinicPhones) => void | Promise<void>): void {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    const clinic = await openClinicPhones(server);
    onTestFinished(async () => {
      await Promise.all([clinic.vet.close(), clinic.nurse.close()]);
    });
    await onOpen(clinic);
  });
  afterAll(() => server.close());
}

export async function saveTestReport(
  { repositories, files }: LocalDatabase,
  visitId: string,
): Promise<Report> {
  const report = createReportFixture({ visitId });
  await files.writeBytes(report.pdfPath, Uint8Array.of(1));
  return repositories.reports.saveReport(report);
}
