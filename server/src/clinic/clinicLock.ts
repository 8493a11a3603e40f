import type { User } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import {
  createAccountDeletedError,
  createMembershipRevokedError,
} from '../auth/unauthorizedErrors';
import { clinics } from '../database/accountTables';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { findProfile } from '../me/profile';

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
  return runTransaction(database, async (transaction) => {
    await lockClinic(transaction, caller.clinicId);
    const profile = await findProfile(transaction, caller.id);
    if (profile === null) throw createAccountDeletedError();
    if (profile.clinicId !== caller.clinicId) throw createMembershipRevokedError();
    return operation(transaction, profile);
  });
}
