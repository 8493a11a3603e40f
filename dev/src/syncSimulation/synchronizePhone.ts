import assert from 'node:assert/strict';
import { orphanedPatients, orphanedVisits } from '@/services/database/schema';
import { visitResource } from '@/services/sync/syncResources';
import { readPhoneRecords } from './clinicRecords';
import { listFacts } from './facts';
import { assertReviewsWereSeen } from './invariants';
import type { Actor } from './userActions';

const CURRENT_VISIT_SCHEMA = visitResource.serverRecordSchema;

/** The schema of a release that lacks one enum value. */
const OUTDATED_VISIT_SCHEMA = CURRENT_VISIT_SCHEMA.refine(
  ({ findings }) => findings.rhythm !== 'irregular',
);

/** Runs a sync with the schema of the phone's own release. */
async function syncWithOwnSchema({ phone, isOutdated }: Actor): Promise<void> {
  visitResource.serverRecordSchema = isOutdated ? OUTDATED_VISIT_SCHEMA : CURRENT_VISIT_SCHEMA;
  try {
    await phone.sync.syncRecords();
  } finally {
    visitResource.serverRecordSchema = CURRENT_VISIT_SCHEMA;
  }
}

async function settleOrphanedWork({ name, phone, history, random }: Actor): Promise<void> {
  for (const { patientId } of phone.sync.getStatus().orphanedWork) {
    const offeredRecords = await phone.database.connection.runQuery(async (orm) => [
      ...(await orm.select().from(orphanedPatients))
        .filter(({ id }) => id === patientId)
        .map(({ patient }) => patient),
      ...(await orm.select().from(orphanedVisits))
        .filter((row) => row.patientId === patientId)
        .map(({ visit }) => visit),
    ]);
    const offeredFacts = listFacts(offeredRecords);
    offeredFacts.forEach((fact) => history.offeredFacts.add(fact));
    const isKept = random.getBoolean(0.5);
    history.log.push(`${name} ${isKept ? 'keeps' : 'discards'} [${[...offeredFacts].join(', ')}]`);
    if (isKept) {
      await phone.sync.keepOrphanedWork(patientId, phone.user);
      // A copy has a new id, so the facts that name the original end with it.
      const isOfOriginal = (fact: string): boolean =>
        offeredRecords.some(({ id }) => fact.endsWith(` on ${id}`));
      [...offeredFacts].filter(isOfOriginal).forEach((fact) => history.discardedFacts.add(fact));
    } else {
      await phone.sync.discardOrphanedWork(patientId);
      offeredFacts.forEach((fact) => history.discardedFacts.add(fact));
    }
  }
}

/** Syncs, checks the outcome, and answers whatever the phone then asks its user. */
export async function synchronizePhone(actor: Actor): Promise<void> {
  const { name, phone, history } = actor;
  await syncWithOwnSchema(actor);
  const { failure, rejectedChanges, refusedDeletions } = phone.sync.getStatus();
  history.log.push(`${name} synced${failure ? `: ${failure}` : ''}`);
  assert.notEqual(failure, 'unexpected', 'a sync run threw an unexpected error');
  assert.deepEqual(rejectedChanges, []);
  assertReviewsWereSeen(await readPhoneRecords(phone), history);
  await settleOrphanedWork(actor);
  for (const { id } of refusedDeletions) {
    history.refusedIds.add(id);
    await phone.sync.dismissRefusedDeletion(id);
  }
}
