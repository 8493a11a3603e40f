import {
  getPatientAssessment,
  getVisitAssessment,
  getVisitDate,
  saveCardiacEntry,
  setExamFindings,
  toCalendarDate,
} from '@thrum/core/assessment';
import { encodeWav } from '@thrum/core/audio';
import {
  NO_EXAM_FINDINGS,
  type CardiacEntry,
  type ExamFindings,
  type Patient,
  type Site,
} from '@thrum/core/records';
import { getReportContent } from '@thrum/core/report';
import { createPatientFixture, createRecordingFixture } from '@thrum/core/testing';
import { createSourceFixture, extractText, renderReportBody } from '@thrum/core/testing/reports';
import { signIn, type TestMember } from '@thrum/server/testing';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { describeHeadline } from '@/features/cardiacRecord/describeHeadline';
import { describeCondition, describeNextStep } from '@/features/patients/list/describeRow';
import { getInitialChoice, getRecheckFields } from '@/features/visits/review/recheckChoice';
import { AnalysisQueue } from '@/services/analysis/AnalysisQueue';
import type { VisitRecords } from '@/services/database/Repositories';
import { synthesizeHeartbeat, type HeartbeatPreset } from '../heartbeat';
import { synchronizeInOrder } from '../testing/clinicPhones';
import type { TestPhone } from '../testing/TestPhone';

const RECORDING_LENGTH_SEC = 6;

interface ClinicUser {
  phone: TestPhone;
  credentials: TestMember['credentials'];
}

interface Exam {
  presets: Partial<Record<Site, HeartbeatPreset>>;
  weightKg?: number;
  findings?: Partial<ExamFindings>;
}

/** The text that the nurse's phone shows about a dog and its latest visit. */
interface PatientTexts {
  listRow: string;
  headline: string;
  ownerReport: string;
  colleagueReport: string;
}

/** A vet's phone and a nurse's phone on one in-process server. Each action ends with a sync. */
export class SimulatedClinic {
  constructor(
    private readonly serverUrl: string,
    private readonly vet: ClinicUser,
    private readonly nurse: ClinicUser,
  ) {}

  /** Moves the clock of the server and both phones, and renews the sessions that this expires. */
  async setDate(calendarDate: string): Promise<void> {
    vi.useFakeTimers({
      toFake: ['Date'],
      now: new Date(`${calendarDate}T10:00`),
      shouldAdvanceTime: true,
    });
    for (const { phone, credentials } of [this.vet, this.nurse]) {
      const { token } = await signIn(this.serverUrl, credentials);
      phone.http.defaults.headers.Authorization = `Bearer ${token}`;
    }
    await this.syncPhones();
  }

  async addPatient(fields: Partial<Patient>): Promise<string> {
    const patient = createPatientFixture({ weighedAt: new Date().toISOString(), ...fields });
    const { id } = await this.nurse.phone.patients.createPatient(patient);
    await this.syncPhones();
    return id;
  }

  async completeVisit(patientId: string, exam: Exam): Promise<void> {
    await this.examinePatient(patientId, exam);
    await this.signLatestVisit(patientId);
  }

  /** Adds entry to the dog's cardiac record with a new id, today's date and author's name. */
  async addEntry(patientId: string, author: 'vet' | 'nurse', entry: CardiacEntry): Promise<void> {
    const { user, patients } = this[author].phone;
    const now = new Date();
    await patients.updatePatient(patientId, (patient) =>
      saveCardiacEntry(patient, {
        ...entry,
        ...(entry.kind === 'medication' && author === 'vet' && { confirmedBy: user.id }),
        id: randomUUID(),
        date: toCalendarDate(now),
        createdAt: now.toISOString(),
        authorId: user.id,
        authorName: user.displayName,
      }),
    );
    await this.syncPhones();
  }

  async readTexts(patientId: string): Promise<PatientTexts> {
    const { phone } = this.nurse;
    const today = toCalendarDate(new Date());
    const records = await readLatestVisit(phone, patientId);
    const { patient, visits } = records;
    const query = { searchText: patient.name, filter: 'all', offset: 0, limit: 1 } as const;
    const [row] = (await phone.patients.listPatients(query)).rows;
    const content = getReportContent({
      ...createSourceFixture({ today }),
      ...records,
      members: [this.vet.phone.user],
    });
    const { title, confirmation } = describeHeadline(getPatientAssessment(patient, visits, today));
    return {
      listRow: [...describeCondition(row), describeNextStep(row, 'all', today) ?? []]
        .flat()
        .map(({ text }) => text)
        .join(' | '),
      headline: confirmation === null ? title : `${title} | ${confirmation}`,
      ownerReport: extractText(renderReportBody(content, 'owner')),
      colleagueReport: extractText(renderReportBody(content, 'colleague')),
    };
  }

  /** The nurse records and analyzes each site, then enters the weight and the findings. */
  private async examinePatient(
    patientId: string,
    { presets, weightKg, findings }: Exam,
  ): Promise<void> {
    const { phone } = this.nurse;
    const { id: visitId } = await phone.visits.createVisit(patientId, (visit) =>
      setExamFindings(
        {
          ...visit,
          weightKg: weightKg ?? visit.weightKg,
          isWeightMeasured: weightKg !== undefined,
        },
        { ...NO_EXAM_FINDINGS, ...findings },
      ),
    );
    const queue = new AnalysisQueue({
      repository: phone.database.repositories.analyses,
      files: phone.files,
      http: phone.http,
      network: phone.network,
      createId: randomUUID,
      downloadAudio: (recordingId) => phone.audioStore.getRecordingAudio(recordingId),
    });
    for (const [site, preset] of Object.entries(presets) as [Site, HeartbeatPreset][]) {
      const durationSec = RECORDING_LENGTH_SEC;
      const recording = await phone.visits.saveRecording({
        patientId,
        visitId,
        fields: createRecordingFixture({ site, durationSec }),
        wavBytes: encodeWav(synthesizeHeartbeat({ preset, durationSec })),
      });
      await queue.analyzeRecording(recording.id);
    }
    queue.stopRetrying();
    await this.syncPhones();
  }

  /** The vet signs the dog's latest visit with the recheck that the review sheet offers. */
  private async signLatestVisit(patientId: string): Promise<void> {
    const { phone } = this.vet;
    const { patient, visit, visits } = await readLatestVisit(phone, patientId);
    const assessment = getVisitAssessment(patient, visit, visits);
    const recheck = getRecheckFields(assessment, getInitialChoice(getVisitDate(visit), assessment));
    await phone.visits.reviewVisit(visit, { signer: phone.user, recheck });
    await this.syncPhones();
  }

  /** Throws when a sync fails or the server rejects a change. */
  private async syncPhones(): Promise<void> {
    const phones = [this.nurse.phone, this.vet.phone];
    await synchronizeInOrder(...phones, this.nurse.phone);
    for (const { sync } of phones) {
      const { failure, rejectedChanges } = sync.getStatus();
      if (failure !== null || rejectedChanges.length > 0) {
        throw new Error(`sync failed: ${JSON.stringify({ failure, rejectedChanges })}`);
      }
    }
  }
}

async function readLatestVisit(phone: TestPhone, patientId: string): Promise<VisitRecords> {
  const patient = await phone.patients.getPatient(patientId);
  const visits = await phone.visits.listVisits(patientId);
  if (patient === null) throw new Error(`patientId ${patientId} is not on the phone`);
  return { patient, visit: visits[0], visits };
}
