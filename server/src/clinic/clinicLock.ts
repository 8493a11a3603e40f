import type { User } from '@thrum/core/records';
import { Mutex, withTimeout } from 'async-mutex';
import { eq } from 'drizzle-orm';
import {
  createAccountDeletedError,
  createMembershipRevokedError,
} from '../auth/unauthorizedErrors';
import { clinics } from '../database/accountTables';
import {
  LOCK_TIMEOUT_MS,
  runTransaction,
  type Database,
  type Queryable,
} from '../database/connection';
import { createBusyError } from '../http/AdmissionControl';
import { HttpError } from '../http/HttpError';
import { findProfile } from '../me/profile';

const mutexByClinicId = new Map<string, Mutex>();

/** Not a 401, on which a phone deletes its records: the caller may have joined another clinic. */
export function createClinicChangedError(): HttpError {
  return new HttpError(403, 'forbidden', "the caller's clinicId changed during the request");
}

/** Queues a clinic's writes in this process, so that only one holds a connection while it waits. */
async function runInClinicQueue<TResult>(
  clinicId: string,
  task: () => Promise<TResult>,
): Promise<TResult> {
  const mutex = mutexByClinicId.get(clinicId) ?? new Mutex();
  mutexByClinicId.set(clinicId, mutex);
  try {
    return await withTimeout(mutex, LOCK_TIMEOUT_MS, createBusyError()).runExclusive(task);
  } finally {
    if (!mutex.isLocked()) mutexByClinicId.delete(clinicId);
  }
}

/**
 * Serializes the writes of one clinic until the transaction ends. Revisions therefore commit in
 * ascending order, and a pull cannot move its cursor past a revision that is still uncommitted.
 */
export async function lockClinic(transaction: Queryable, clinicId: string): Promise<void> {
  await transaction.select().from(clinics).where(eq(clinics.id, clinicId)).for('no key update');
}

/** Runs operation under the clinic's lock, with the caller's profile as of acquiring that lock. */
export function runClinicTransaction<TResult>(
  database: Database,
  caller: User,
  operation: (transaction: Queryable, user: User) => Promise<TResult>,
): Promise<TResult> {
  return runInClinicQueue(caller.clinicId, () =>
    runTransaction(database, async (transaction) => {
      await lockClinic(transaction, caller.clinicId);
      const profile = await findProfile(transaction, caller.id);
      if (profile === null) throw createAccountDeletedError();
      if (profile.clinicId === null) throw createMembershipRevokedError();
      if (profile.clinicId !== caller.clinicId) throw createClinicChangedError();
      return operation(transaction, profile);
    }),
  );
}
