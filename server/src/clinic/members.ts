import type { MemberUpdate, Removal } from '@thrum/core/api';
import {
  canChangeMemberRole,
  canManageClinic,
  canRemoveMember,
  canTransferCreatorRole,
} from '@thrum/core/clinic';
import type { ClinicMember, User } from '@thrum/core/records';
import { desc, eq, sql } from 'drizzle-orm';
import { clinics, formerMembers, memberships, sessions } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { recordActivities } from './activity';
import { assertCanManageClinic } from './clinics';
import { deleteInvitesCreatedBy } from './invites';

/** Returns the members in the order in which they joined. */
export function listMembers(database: Queryable, clinicId: string): Promise<ClinicMember[]> {
  const { userId, displayName, role, isClinicCreator } = memberships;
  return database
    .select({ id: userId, displayName, role, isClinicCreator })
    .from(memberships)
    .where(eq(memberships.clinicId, clinicId))
    .orderBy(memberships.joinedAt);
}

export function listFormerMembers(database: Queryable, clinicId: string): Promise<ClinicMember[]> {
  const { userId, displayName, role } = formerMembers;
  return database
    .select({ id: userId, displayName, role, isClinicCreator: sql<boolean>`false` })
    .from(formerMembers)
    .where(eq(formerMembers.clinicId, clinicId))
    .orderBy(formerMembers.removedAt);
}

/** Returns the clinics that removed userId and that userId has not joined again, newest first. */
export async function listRemovals(database: Queryable, userId: string): Promise<Removal[]> {
  const rows = await database
    .select({ clinicId: clinics.id, clinicName: clinics.name, removedAt: formerMembers.removedAt })
    .from(formerMembers)
    .innerJoin(clinics, eq(clinics.id, formerMembers.clinicId))
    .where(eq(formerMembers.userId, userId))
    .orderBy(desc(formerMembers.removedAt));
  return rows.map((row) => ({ ...row, removedAt: row.removedAt.toISOString() }));
}

async function getMember(
  database: Queryable,
  clinicId: string,
  memberId: string,
): Promise<ClinicMember> {
  const member = (await listMembers(database, clinicId)).find(({ id }) => id === memberId);
  if (member === undefined) {
    throw new HttpError(404, 'not_found', `user ${memberId} is not a member of the clinic`);
  }
  return member;
}

/** Deletes the membership with its invites, and keeps the name. Requires the clinic's lock. */
export async function endMembership(
  transaction: Queryable,
  clinicId: string,
  { id: userId, displayName, role }: ClinicMember,
  removedAt?: Date,
): Promise<void> {
  await transaction.delete(memberships).where(eq(memberships.userId, userId));
  await transaction
    .insert(formerMembers)
    .values({ clinicId, userId, displayName, role, removedAt });
  await transaction
    .update(sessions)
    .set({ isMembershipRevoked: true })
    .where(eq(sessions.userId, userId));
}

/** Makes the longest-standing member the creator if nobody could invite. Requires the clinic's lock. */
export async function ensureManager(transaction: Queryable, clinicId: string): Promise<void> {
  const members = await listMembers(transaction, clinicId);
  if (members.some(canManageClinic)) return;
  await transaction
    .update(memberships)
    .set({ isClinicCreator: true })
    .where(eq(memberships.userId, members[0].id));
}

/** The account remains, with no clinic. Requires the clinic's lock. */
export async function removeMember(
  transaction: Queryable,
  user: User,
  memberId: string,
): Promise<void> {
  assertCanManageClinic(user);
  if (memberId === user.id) {
    throw new HttpError(409, 'cannot_remove_self', `id ${memberId} is the caller; use DELETE /me`);
  }
  const member = await getMember(transaction, user.clinicId, memberId);
  if (!canRemoveMember(user, member)) {
    throw new HttpError(403, 'forbidden', `member ${memberId} is the clinic's creator`);
  }

  await endMembership(transaction, user.clinicId, member);
  await recordActivities(transaction, user, [
    { action: 'member_removed', memberName: member.displayName },
  ]);
}

/** Deletes the invites of a member who can no longer invite, which could otherwise undo the change. */
async function writeMember(transaction: Queryable, member: ClinicMember): Promise<void> {
  const { id, role, isClinicCreator } = member;
  await transaction
    .update(memberships)
    .set({ role, isClinicCreator, roleChangedAt: sql`now()` })
    .where(eq(memberships.userId, id));
  if (!canManageClinic(member)) await deleteInvitesCreatedBy(transaction, id);
}

/** Requires the clinic's lock. */
export async function updateMember(
  transaction: Queryable,
  user: User,
  memberId: string,
  update: MemberUpdate,
): Promise<ClinicMember> {
  const member = await getMember(transaction, user.clinicId, memberId);
  const { role = member.role, isClinicCreator = member.isClinicCreator } = update;
  const memberName = member.displayName;

  if (role !== member.role) {
    if (!canChangeMemberRole(user, member)) {
      throw new HttpError(403, 'forbidden', `caller cannot set role ${role} on member ${memberId}`);
    }
    await recordActivities(transaction, user, [{ action: 'role_changed', memberName, role }]);
  }
  if (isClinicCreator !== member.isClinicCreator) {
    if (!canTransferCreatorRole(user, member)) {
      throw new HttpError(403, 'forbidden', "only the clinic's creator can set isClinicCreator");
    }
    await writeMember(transaction, { ...user, isClinicCreator: false });
    await recordActivities(transaction, user, [{ action: 'creator_changed', memberName }]);
  }
  const updatedMember = { ...member, role, isClinicCreator };
  await writeMember(transaction, updatedMember);
  return updatedMember;
}
