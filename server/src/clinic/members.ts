import { canManageMembers } from '@thrum/core/clinical';
import type { ClinicMember, User } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import { memberships, sessions } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';

/** Returns the members in the order in which they joined. */
export function listMembers(database: Queryable, clinicId: string): Promise<ClinicMember[]> {
  const { userId, displayName, role, isClinicCreator } = memberships;
  return database
    .select({ id: userId, displayName, role, isClinicCreator })
    .from(memberships)
    .where(eq(memberships.clinicId, clinicId))
    .orderBy(memberships.joinedAt);
}

export function assertCanManageMembers(user: User): void {
  if (!canManageMembers(user)) {
    throw new HttpError(403, 'forbidden', 'Only a vet or the clinic’s creator can manage members.');
  }
}

/** The account remains, with no clinic. Requires the clinic's lock. */
export async function removeMember(
  transaction: Queryable,
  user: User,
  memberId: string,
): Promise<void> {
  assertCanManageMembers(user);
  if (memberId === user.id) {
    throw new HttpError(409, 'cannot_remove_self', 'To leave the clinic, delete your account.');
  }
  const members = await listMembers(transaction, user.clinicId);
  if (!members.some((member) => member.id === memberId)) {
    throw new HttpError(404, 'not_found', 'That person is not a member of this clinic.');
  }

  await transaction.delete(memberships).where(eq(memberships.userId, memberId));
  await transaction
    .update(sessions)
    .set({ isMembershipRevoked: true })
    .where(eq(sessions.userId, memberId));
}
