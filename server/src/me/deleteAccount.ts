import { canManageMembers } from '@thrum/core/clinical';
import { eq } from 'drizzle-orm';
import { lockClinic } from '../clinic/clinicLock';
import { listMembers } from '../clinic/members';
import { clinics, memberships, users } from '../database/accountTables';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { lockProfile } from './profile';

/**
 * Deletes the clinic with its last member. When no other member could invite or remove members,
 * the longest-standing one becomes the clinic's creator.
 */
async function leaveClinic(
  transaction: Queryable,
  clinicId: string,
  userId: string,
): Promise<void> {
  await lockClinic(transaction, clinicId);
  const members = await listMembers(transaction, clinicId);
  const otherMembers = members.filter((member) => member.id !== userId);

  if (otherMembers.length === 0) {
    await transaction.delete(clinics).where(eq(clinics.id, clinicId));
  } else if (!otherMembers.some(canManageMembers)) {
    await transaction
      .update(memberships)
      .set({ isClinicCreator: true })
      .where(eq(memberships.userId, otherMembers[0].id));
  }
}

export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const profile = await lockProfile(transaction, userId);
    if (profile?.clinicId) await leaveClinic(transaction, profile.clinicId, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
