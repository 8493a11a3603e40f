import { encodeWav } from '@thrum/core/audio';
import { canEditRecording } from '@thrum/core/clinical';
import { SITES, type Patient, type Visit } from '@thrum/core/records';
import {
  canSettleReplacedValue,
  dismissReplacedValue,
  mergePatient,
  mergeVisit,
  restorePatientValue,
  restoreVisitValue,
} from '@thrum/core/sync';
import {
  createAnalysisFixture,
  createPatientFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
} from '@thrum/core/testing';
import type { TestPhone } from '../testing/TestPhone';
import { readPhoneRecords } from './clinicRecords';
import { serializeReview, type History } from './History';
import type { Random } from './Random';
import { PATIENT_EDITS, VISIT_EDITS, type EditContext } from './recordEdits';

/** One user with their phone. */
export interface Actor {
  name: string;
  phone: TestPhone;
  history: History;
  random: Random;
  /** True until the app on this phone is updated. */
  isOutdated: boolean;
  /** The record as it was when the user opened a form on it. */
  openRecord: Patient | Visit | null;
}

type Action<TRecord> = (actor: Actor, record: TRecord) => Promise<unknown>;

function getEditContext(actor: Actor): EditContext {
  const { random, phone, isOutdated } = actor;
  return { random, user: phone.user, now: phone.getNow().toISOString(), isOutdated };
}

export function addPatient({ phone, random }: Actor): Promise<Patient> {
  const fields = { ownerLabel: random.createToken(), weightKg: random.createWeightKg() };
  return phone.patients.createPatient(createPatientFixture({ ...fields, weighedAt: null }));
}

const addRecording: Action<Patient | Visit> = ({ phone, history, random }, record) => {
  const samples = Float32Array.from({ length: 40 }, () => random.getInteger(-99, 99) / 100);
  const wavBytes = encodeWav({ samples, sampleRateHz: 4000 });
  const inputName = random.createToken();
  const fields = createRecordingFixture({ site: random.pickItem(SITES), inputName });
  history.audioByToken.set(inputName, wavBytes);
  const ids =
    'patientId' in record
      ? { patientId: record.patientId, visitId: record.id }
      : { patientId: record.id };
  return phone.visits.saveRecording({ ...ids, fields, wavBytes });
};

const editPatient: Action<Patient> = (actor, { id }) =>
  actor.phone.patients.updatePatient(id, (patient) =>
    actor.random.pickWeightedItem(PATIENT_EDITS)(patient, getEditContext(actor)),
  );

const editVisit: Action<Visit> = (actor, { id }) =>
  actor.phone.visits.updateVisit(id, (visit) =>
    actor.random.pickWeightedItem(VISIT_EDITS)(visit, getEditContext(actor)),
  );

const deletePatient: Action<Patient> = ({ phone, history }, { id }) => {
  history.deletedIds.add(id);
  return phone.patients.deletePatient(id);
};

const deleteVisit: Action<Visit> = ({ phone, history }, { id }) => {
  history.deletedIds.add(id);
  return phone.visits.deleteVisit(id);
};

const addAnalysis: Action<Visit> = async (actor, visit) => {
  const { phone, random } = actor;
  if (visit.recordings.length === 0) return;
  const fields = {
    id: random.createId(),
    recordingId: random.pickItem(visit.recordings).id,
    createdAt: phone.getNow().toISOString(),
    inputs: null,
  };
  const analysis = random.getBoolean(0.7)
    ? createAnalysisFixture(fields)
    : createUngradedAnalysisFixture({
        ...fields,
        status: random.pickItem(['unreadable', 'pending', 'failed'] as const),
      });
  const analyses = [...visit.analyses, analysis];
  await phone.visits.updateVisit(visit.id, () => ({ ...visit, analyses }));
};

const reviewVisit: Action<Visit> = async ({ phone, history }, visit) => {
  if (phone.user.role !== 'vet' || visit.status !== 'analyzed') return;
  history.reviews.add(
    serializeReview(await phone.visits.reviewVisit(visit, { signer: phone.user })),
  );
};

const removeRecording: Action<Visit> = async ({ phone, random }, visit) => {
  if (visit.recordings.length === 0) return;
  const { id } = random.pickItem(visit.recordings);
  if (!canEditRecording(phone.user, visit, id)) return;
  if (random.getBoolean(0.5)) await phone.visits.deleteRecording(visit.id, id);
  else await phone.visits.discardRecording(visit.id, id);
};

const moveVisit: Action<Visit> = async ({ phone, random }, { id }) => {
  const { patients } = await readPhoneRecords(phone);
  await phone.visits.moveVisit(id, random.pickItem(patients).id);
};

const openForm: Action<Patient | Visit> = async (actor, record) => {
  actor.openRecord ??= record;
};

const settleReplacedValue: Action<Patient | Visit> = async (actor, record) => {
  const { phone, random } = actor;
  const value = record.replacedValues.at(0);
  if (value === undefined || !canSettleReplacedValue(phone.user, record, value)) return;
  const context = { user: phone.user, now: phone.getNow(), createId: () => random.createId() };
  const isRestored = random.getBoolean(0.5);
  if ('patientId' in record) {
    await phone.visits.updateVisit(record.id, (visit) =>
      isRestored ? restoreVisitValue(visit, value, context) : dismissReplacedValue(visit, value.id),
    );
  } else {
    await phone.patients.updatePatient(record.id, (patient) =>
      isRestored
        ? restorePatientValue(patient, value, context)
        : dismissReplacedValue(patient, value.id),
    );
  }
};

/** Pairs of a relative frequency and an action. */
const PATIENT_ACTIONS: [number, Action<Patient>][] = [
  [5, addRecording],
  [16, editPatient],
  [4, openForm],
  [3, settleReplacedValue],
  [1, deletePatient],
];

const VISIT_ACTIONS: [number, Action<Visit>][] = [
  [7, addRecording],
  [9, addAnalysis],
  [20, editVisit],
  [4, openForm],
  [3, settleReplacedValue],
  [7, reviewVisit],
  [4, removeRecording],
  [1, moveVisit],
  [1, deleteVisit],
];

/** Prefers existing records, so that the phones often edit the same one. */
export async function performUserAction(actor: Actor): Promise<void> {
  const { name, phone, random, history } = actor;
  const { patients, visits } = await readPhoneRecords(phone);
  let step = `${name} addPatient`;
  if (visits.length > 0 && random.getBoolean(0.6)) {
    const [action, visit] = [random.pickWeightedItem(VISIT_ACTIONS), random.pickItem(visits)];
    step = `${name} ${action.name} ${visit.id}`;
    await action(actor, visit);
  } else if (patients.length > 0 && random.getBoolean(0.95)) {
    const [action, patient] = [random.pickWeightedItem(PATIENT_ACTIONS), random.pickItem(patients)];
    step = `${name} ${action.name} ${patient.id}`;
    await action(actor, patient);
  } else {
    await addPatient(actor);
  }
  const records = await readPhoneRecords(phone);
  history.recordEdit(step, [...patients, ...visits], [...records.patients, ...records.visits]);
}

/** Saves an edit of the copy that the form opened on, as useRecordForm does. */
export async function saveOpenForm(actor: Actor): Promise<void> {
  const { name, phone, random, history, openRecord: base } = actor;
  actor.openRecord = null;
  if (base === null) return;
  const context = {
    authorName: phone.user.displayName,
    now: phone.getNow(),
    createId: () => random.createId(),
  };
  const step = `${name} saveOpenForm ${base.id}`;
  if ('patientId' in base) {
    if ((await phone.visits.getVisit(base.id)) === null) return;
    const localVisit = random.pickWeightedItem(VISIT_EDITS)(base, getEditContext(actor));
    await phone.visits.updateVisit(base.id, (remoteVisit) =>
      mergeVisit({ base, local: localVisit, remote: remoteVisit }, context),
    );
    history.recordEdit(step, [base], [localVisit]);
  } else {
    if ((await phone.patients.getPatient(base.id)) === null) return;
    const localPatient = random.pickWeightedItem(PATIENT_EDITS)(base, getEditContext(actor));
    await phone.patients.updatePatient(base.id, (remotePatient) =>
      mergePatient({ base, local: localPatient, remote: remotePatient }, context),
    );
    history.recordEdit(step, [base], [localPatient]);
  }
}
