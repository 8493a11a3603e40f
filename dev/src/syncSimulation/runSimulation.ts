import assert from 'node:assert/strict';
import { addMember, createClinic } from '@thrum/server/testing';
import { orphanedVisits } from '@/services/database/schema';
import { TestPhone, throwNetworkError } from '../testing/TestPhone';
import { readPhoneRecords, readServerRecords } from './clinicRecords';
import { History } from './History';
import {
  assertConverged,
  assertNotesOccurOnce,
  assertOnlyDeletionsAreAbsent,
  assertOverridesSurvive,
  assertReviewsWereSeen,
} from './invariants';
import { Random } from './Random';
import { addPatient, PATIENT_ACTIONS, VISIT_ACTIONS, type ActionContext } from './userActions';

const STEP_COUNT = 100;
const START_TIME_MS = Date.parse('2027-01-08T09:00:00Z');
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const OFFLINE_PROBABILITY = 0.35;
const LOST_PUSH_RESPONSE_PROBABILITY = 0.2;
const LOST_PULL_RESPONSE_PROBABILITY = 0.03;
const IN_FLIGHT_EDIT_PROBABILITY = 0.08;

/** Prefers existing visits, so that the phones often edit the same one. */
async function performUserAction(context: ActionContext): Promise<void> {
  const { phone, random } = context;
  const { patients, visits } = await readPhoneRecords(phone);
  if (visits.length > 0 && random.getBoolean(0.88)) {
    await random.pickWeightedItem(VISIT_ACTIONS)(context, random.pickItem(visits));
  } else if (patients.length > 0 && random.getBoolean(0.95)) {
    await random.pickWeightedItem(PATIENT_ACTIONS)(context, random.pickItem(patients));
  } else {
    await addPatient(context);
  }
}

async function resolveOrphanedRecordings({ phone, history, random }: ActionContext): Promise<void> {
  for (const { patientId } of phone.sync.getStatus().orphanedRecordings) {
    const rows = await phone.database.connection.runQuery((orm) =>
      orm.select().from(orphanedVisits),
    );
    const visits = rows.filter((row) => row.patientId === patientId).map(({ visit }) => visit);
    const orphans = visits.flatMap(({ recordings }) => recordings);
    history.orphanedNoteLines.push(...visits.flatMap((visit) => visit.clinicianNotes.split('\n')));
    orphans.forEach(({ id }) => history.orphanedRecordingIds.add(id));
    if (random.getBoolean(0.5)) {
      await phone.sync.discardOrphanedRecordings(patientId);
      continue;
    }

    await phone.sync.keepOrphanedRecordings(patientId);
    const keptAudio = new Set<Uint8Array>();
    for (const visit of (await readPhoneRecords(phone)).visits) {
      for (const copy of visit.recordings.filter(({ id }) => !history.recordings.has(id))) {
        const wavBytes = await phone.files.readBytes(copy.filePath);
        const parentIds = [visit.patientId, visit.id];
        history.recordings.set(copy.id, { userId: phone.user.id, parentIds, wavBytes });
        keptAudio.add(wavBytes);
      }
    }
    const expectedAudio = new Set(orphans.map(({ id }) => history.recordings.get(id)?.wavBytes));
    assert.deepEqual(keptAudio, expectedAudio, `kept recordings of patient ${patientId} were lost`);
  }
}

async function synchronizePhone(context: ActionContext): Promise<void> {
  const { phone, history } = context;
  await phone.sync.syncRecords();
  const { failure, rejectedChanges } = phone.sync.getStatus();
  assert.notEqual(failure, 'unexpected', 'a sync run threw an unexpected error');
  assert.deepEqual(rejectedChanges, []);
  assertReviewsWereSeen(await readPhoneRecords(phone), history);
  await resolveOrphanedRecordings(context);
}

const STEPS: [number, (context: ActionContext) => Promise<void> | void][] = [
  [28, performUserAction],
  [18, synchronizePhone],
  [3, ({ phone, random }) => phone.network.setAirplaneMode(random.getBoolean(OFFLINE_PROBABILITY))],
  [1, ({ phone }) => phone.restartApp()],
];

function injectFaults(context: ActionContext): void {
  const { phone, history, random } = context;
  phone.onResponse = async (response) => {
    history.recordResponse(response);
    if (random.getBoolean(IN_FLIGHT_EDIT_PROBABILITY)) await performUserAction(context);
    const isPush = response.config.method === 'put';
    const lossProbability = isPush
      ? LOST_PUSH_RESPONSE_PROBABILITY
      : LOST_PULL_RESPONSE_PROBABILITY;
    if (random.getBoolean(lossProbability)) throwNetworkError();
  };
}

/** Removes the faults and syncs every phone until a whole round pushes nothing. */
async function synchronizeUntilConverged(contexts: ActionContext[]): Promise<void> {
  let hasPushed = true;
  for (const { phone, history } of contexts) {
    phone.network.setAirplaneMode(false);
    phone.onResponse = (response) => {
      history.recordResponse(response);
      hasPushed ||= response.config.method === 'put';
    };
  }
  for (let roundCount = 0; hasPushed; roundCount++) {
    assert.ok(roundCount < 10, `phones still push after ${roundCount} rounds`);
    hasPushed = false;
    for (const context of contexts) await synchronizePhone(context);
  }
}

/** Runs two vets and a nurse in a new clinic. Throws when an invariant is violated. */
export async function runSimulation(serverUrl: string, seed: number): Promise<void> {
  const random = new Random(seed);
  const history = new History();
  const creator = await createClinic(serverUrl);
  const members = [creator, await addMember(creator, { role: 'vet' }), await addMember(creator)];
  let timeMs = START_TIME_MS;
  const contexts = await Promise.all(
    members.map(async (member, index) => {
      const clockOffsetMs = CLOCK_OFFSETS_MS[(seed + index) % CLOCK_OFFSETS_MS.length];
      const phone = await TestPhone.launchApp(member, {
        createId: () => random.createId(),
        getNow: () => new Date((timeMs += 1000) + clockOffsetMs),
      });
      return { phone, history, random };
    }),
  );

  try {
    await addPatient(contexts[0]);
    await synchronizeUntilConverged(contexts);
    contexts.forEach(injectFaults);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      await random.pickWeightedItem(STEPS)(random.pickItem(contexts));
    }
    await synchronizeUntilConverged(contexts);

    const records = await readServerRecords(creator);
    assertOnlyDeletionsAreAbsent(records, history);
    assertNotesOccurOnce(records, history);
    assertOverridesSurvive(records, history);
    for (const { phone } of contexts) await assertConverged(phone, records, history);
  } finally {
    await Promise.all(contexts.map(({ phone }) => phone.close()));
  }
}
