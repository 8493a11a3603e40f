import assert from 'node:assert/strict';
import { addMember, createClinic, type startTestServer } from '@thrum/server/testing';
import { backUpClinic } from '../testing/clinicBackup';
import { TestPhone, throwNetworkError } from '../testing/TestPhone';
import { readServerRecords } from './clinicRecords';
import { History } from './History';
import {
  assertConverged,
  assertDatesAreTrue,
  assertDeletionsApply,
  assertGradesAreCredited,
  assertNoLineIsDuplicated,
  assertNothingIsLost,
} from './invariants';
import { Random } from './Random';
import { synchronizePhone } from './synchronizePhone';
import { addPatient, performUserAction, saveOpenForm, type Actor } from './userActions';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;
type Step = (actor: Actor) => Promise<void> | void;

const STEP_COUNT = 100;
const YEAR_MS = 365 * 86_400_000;
const CLOCK_OFFSETS_MS = [0, 0, 8 * YEAR_MS, -10 * YEAR_MS];
const OFFLINE_PROBABILITY = 0.35;
const LOST_PUSH_RESPONSE_PROBABILITY = 0.2;
const LOST_PULL_RESPONSE_PROBABILITY = 0.03;
const IN_FLIGHT_EDIT_PROBABILITY = 0.08;
const IN_FLIGHT_RESTORE_PROBABILITY = 0.003;

/** Takes and restores backups. Only runs with an odd seed restore. */
class Operator {
  private restoreLatestBackup: (() => Promise<void>) | null = null;

  constructor(
    private readonly server: TestServer,
    private readonly isEnabled: boolean,
  ) {}

  readonly takeBackup = async ({ phone, history }: Actor): Promise<void> => {
    if (!this.isEnabled) return;
    history.log.push('backup');
    this.restoreLatestBackup = await backUpClinic(this.server.database, phone.user.clinicId);
  };

  readonly restoreBackup = async ({ history }: Actor): Promise<void> => {
    if (this.restoreLatestBackup === null) return;
    history.log.push('restore');
    await this.restoreLatestBackup();
  };
}

const switchNetwork: Step = ({ phone, random }) =>
  phone.network.setAirplaneMode(random.getBoolean(OFFLINE_PROBABILITY));

const setClock: Step = ({ name, phone, random, history }) => {
  phone.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
  history.log.push(`${name} sets the clock to ${phone.getNow().toISOString()}`);
};

function injectFaults(actor: Actor, operator: Operator): void {
  const { name, phone, history, random } = actor;
  phone.onResponse = async ({ config }) => {
    const isPush = config.method === 'put';
    if (isPush) history.log.push(`${name} sent ${config.url}`);
    if (random.getBoolean(IN_FLIGHT_EDIT_PROBABILITY)) await performUserAction(actor);
    if (random.getBoolean(IN_FLIGHT_RESTORE_PROBABILITY)) await operator.restoreBackup(actor);
    const lossProbability = isPush
      ? LOST_PUSH_RESPONSE_PROBABILITY
      : LOST_PULL_RESPONSE_PROBABILITY;
    if (random.getBoolean(lossProbability)) throwNetworkError();
  };
}

/** Removes the faults and syncs every phone until a whole round pushes nothing. */
async function synchronizeUntilConverged(actors: Actor[]): Promise<void> {
  let hasPushed = true;
  for (const { phone } of actors) {
    phone.network.setAirplaneMode(false);
    phone.onResponse = ({ config }) => (hasPushed ||= config.method === 'put');
  }
  for (let roundCount = 0; hasPushed; roundCount++) {
    assert.ok(roundCount < 10, `phones still push after ${roundCount} rounds`);
    hasPushed = false;
    for (const actor of actors) {
      await synchronizePhone(actor);
      hasPushed ||= !actor.isOutdated && actor.phone.sync.getStatus().unsentCount > 0;
    }
  }
}

/**
 * Runs two vets and a nurse in a new clinic, one of them on an outdated app. Throws when an
 * invariant is violated. history then holds the steps.
 */
export async function runSimulation(
  server: TestServer,
  seed: number,
  history = new History(),
): Promise<void> {
  const random = new Random(seed);
  const operator = new Operator(server, seed % 2 === 1);
  const creator = await createClinic(server.url, { displayName: 'vet1' });
  const members = [
    creator,
    await addMember(creator, { role: 'vet', displayName: 'vet2' }),
    await addMember(creator, { displayName: 'nurse' }),
  ];
  const actors: Actor[] = [];
  for (const [index, member] of members.entries()) {
    const phone = await TestPhone.launchApp(member, {
      createId: () => random.createId(),
    });
    const state = { isOutdated: index === seed % 3, openRecord: null };
    actors.push({ name: member.user.displayName, phone, history, random, ...state });
  }
  const steps: [number, Step][] = [
    [56, performUserAction],
    [8, saveOpenForm],
    [34, synchronizePhone],
    [6, switchNetwork],
    [2, setClock],
    [2, ({ phone }) => phone.restartApp()],
    [1, operator.takeBackup],
    [2, operator.restoreBackup],
  ];

  try {
    history.recordEdit('setup', [], [await addPatient(actors[0])]);
    await synchronizeUntilConverged(actors);
    await operator.takeBackup(actors[0]);
    actors.forEach((actor) => injectFaults(actor, operator));
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      await random.pickWeightedItem(steps)(random.pickItem(actors));
    }
    await synchronizeUntilConverged(actors);
    for (const actor of actors.filter(({ isOutdated }) => isOutdated)) {
      actor.isOutdated = false;
      await actor.phone.restartApp();
    }
    await synchronizeUntilConverged(actors);

    const records = await readServerRecords(creator);
    assertNothingIsLost(records, history);
    assertGradesAreCredited(records, history);
    assertDeletionsApply(records, history);
    assertNoLineIsDuplicated(records);
    assertDatesAreTrue(records);
    for (const { phone } of actors) await assertConverged(phone, records, history);
  } finally {
    await Promise.all(actors.map(({ phone }) => phone.close()));
  }
}
