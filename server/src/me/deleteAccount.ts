import type { User } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import { hashSecret } from '../auth/secrets';
import { recordActivities } from '../clinic/activity';
import { lockClinic } from '../clinic/clinicLock';
import { endMembership, ensureManager, listMembers } from '../clinic/members';
import { clinics, deletedUsers, users } from '../database/accountTables';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { lockProfile } from './profile';

/** Deletes the clinic with its last member. */
async function leaveClinic(transaction: Queryable, user: User): Promise<void> {
  const { clinicId } = user;
  await lockClinic(transaction, clinicId);
  const members = await listMembers(transaction, clinicId);
  const otherMembers = members.filter((member) => member.id !== user.id);
  // A concurrent request removed the user before the lock was acquired.
  if (otherMembers.length === members.length) return;
  if (otherMembers.length === 0) {
    await transaction.delete(clinics).where(eq(clinics.id, clinicId));
    return;
  }

  await endMembership(transaction, clinicId, user);
  await recordActivities(transaction, user, [{ action: 'member_left' }]);
  await ensureManager(transaction, clinicId);
}

export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const profile = await lockProfile(transaction, userId);
    if (profile?.clinicId) await leaveClinic(transaction, profile);
    await transaction.delete(users).where(eq(users.id, userId));
    await transaction
      .insert(deletedUsers)
      .values({ userIdHash: hashSecret(userId) })
      .onConflictDoNothing();
  });
}

/** False for an account that exists, and for one that a restore lost. */
export async function isAccountDeleted(database: Queryable, userId: string): Promise<boolean> {
  return (await database.$count(deletedUsers, eq(deletedUsers.userIdHash, hashSecret(userId)))) > 0;
}
