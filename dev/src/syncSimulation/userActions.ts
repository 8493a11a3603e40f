import { encodeWav } from '@thrum/core/audio';
import { canDeleteRecording, serializeReviewContent } from '@thrum/core/clinical';
import { SITES, type Patient, type Visit } from '@thrum/core/records';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
} from '@thrum/core/testing';
import { omitUnfinishedAnalyses } from '@/services/database/tables/unfinishedAnalyses';
import type { TestPhone } from '../testing/TestPhone';
import { serializeOverride, type History } from './History';
import type { Random } from './Random';

export interface ActionContext {
  phone: TestPhone;
  history: History;
  random: Random;
}

type Action<TRecord> = (context: ActionContext, record: TRecord) => Promise<void>;

export async function addPatient({ phone, history }: ActionContext): Promise<void> {
  history.patientIds.add((await phone.patients.createPatient(createPatientFixture())).id);
}

async function saveRecording(
  context: ActionContext,
  patientId: string,
  visitId?: string,
): Promise<void> {
  const { phone, history, random } = context;
  const samples = Float32Array.from({ length: 40 }, () => random.getInteger(-99, 99) / 100);
  const wavBytes = encodeWav({ samples, sampleRateHz: 4000 });
  const fields = createRecordingFixture({ site: random.pickItem(SITES) });
  const recording = await phone.visits.saveRecording({ patientId, visitId, fields, wavBytes });
  const parentIds = [patientId, recording.visitId];
  history.recordings.set(recording.id, { userId: phone.user.id, parentIds, wavBytes });
}

const startVisit: Action<Patient> = (context, patient) => saveRecording(context, patient.id);

const editPatient: Action<Patient> = async ({ phone, history, random }, { id, notes }) => {
  const line = `Note ${random.createId()}`;
  const weightKg = random.getInteger(5, 8);
  await phone.patients.updatePatient(id, { weightKg, notes: `${notes}\n${line}` });
  history.notes.push({ line, recordId: id, patientId: id });
};

const deletePatient: Action<Patient> = async ({ phone, history }, { id }) => {
  await phone.patients.deletePatient(id);
  history.deletions.push({ id, userId: phone.user.id });
};

const addRecording: Action<Visit> = (context, visit) =>
  saveRecording(context, visit.patientId, visit.id);

const addAnalysis: Action<Visit> = async ({ phone, history, random }, visit) => {
  if (visit.recordings.length === 0) return;
  const ids = { id: random.createId(), recordingId: random.pickItem(visit.recordings).id };
  const status = random.pickItem([
    'done',
    'done',
    'done',
    'unreadable',
    'pending',
    'failed',
  ] as const);
  const analysis =
    status === 'done'
      ? createAnalysisFixture(ids)
      : createUngradedAnalysisFixture({ ...ids, status });
  await phone.visits.updateVisit(visit.id, () => ({
    ...visit,
    analyses: [...visit.analyses, analysis],
  }));
  if (status === 'done' || status === 'unreadable') {
    history.recordingIdByAnalysisId.set(ids.id, ids.recordingId);
  }
};

const addVisitNote: Action<Visit> = async ({ phone, history, random }, visit) => {
  const line = `Note ${random.createId()}`;
  const clinicianNotes = `${visit.clinicianNotes}\n${line}`;
  await phone.visits.updateVisit(visit.id, () => ({ ...visit, clinicianNotes }));
  history.notes.push({ line, recordId: visit.id, patientId: visit.patientId });
};

const editVisitWeight: Action<Visit> = async ({ phone, random }, visit) => {
  await phone.visits.updateVisit(visit.id, () => ({ ...visit, weightKg: random.getInteger(5, 8) }));
};

const overrideGrade: Action<Visit> = async ({ phone, history, random }, visit) => {
  const finishedAnalyses = omitUnfinishedAnalyses(visit).analyses;
  if (phone.user.role !== 'vet' || finishedAnalyses.length === 0) return;
  const previous = random.pickItem(finishedAnalyses);
  const overridden = {
    ...previous,
    overrideGrade: random.getInteger(1, 6),
    overrideStage: random.pickItem(['B1', 'B2', null] as const),
    overriddenBy: phone.user.id,
    // A random instant makes the value unique, and checks that no merge rule compares times.
    overriddenAt: new Date(random.getInteger(0, 2e12)).toISOString(),
  };
  const analyses = visit.analyses.map((analysis) =>
    analysis === previous ? overridden : analysis,
  );
  await phone.visits.updateVisit(visit.id, () => ({ ...visit, analyses }));
  history.overrides.push({
    analysisId: previous.id,
    value: serializeOverride(overridden),
    replacedValue: serializeOverride(previous),
  });
};

const reviewVisit: Action<Visit> = async ({ phone, history }, visit) => {
  if (phone.user.role !== 'vet' || visit.status !== 'analyzed') return;
  await phone.visits.reviewVisit(visit, { signer: phone.user });
  history.reviews.add(phone.user.id + serializeReviewContent(omitUnfinishedAnalyses(visit)));
};

const deleteRecording: Action<Visit> = async ({ phone, history, random }, visit) => {
  if (visit.recordings.length === 0) return;
  const { id } = random.pickItem(visit.recordings);
  if (!canDeleteRecording(phone.user, visit, id)) return;
  await phone.visits.discardRecording(visit.id, id);
  history.deletions.push({ id, userId: phone.user.id });
  const analyses = visit.analyses.filter(({ recordingId }) => recordingId === id);
  history.deletedAnalysisIds.push(...analyses.map((analysis) => analysis.id));
  history.deletedOverrides.push(...analyses.map(serializeOverride));
};

const deleteVisit: Action<Visit> = async ({ phone, history }, { id }) => {
  await phone.visits.deleteVisit(id);
  history.deletions.push({ id, userId: phone.user.id });
};

/** Pairs of a relative frequency and an action. */
export const PATIENT_ACTIONS: [number, Action<Patient>][] = [
  [4, startVisit],
  [6, editPatient],
  [1, deletePatient],
];

export const VISIT_ACTIONS: [number, Action<Visit>][] = [
  [8, addRecording],
  [10, addAnalysis],
  [5, addVisitNote],
  [2, editVisitWeight],
  [8, overrideGrade],
  [12, reviewVisit],
  [5, deleteRecording],
  [1, deleteVisit],
];
