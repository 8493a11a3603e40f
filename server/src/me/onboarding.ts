import {
  ALREADY_A_MEMBER_CODE,
  CLINIC_EXISTS_CODE,
  type Profile,
  type ProfileUpdate,
} from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import { and, eq, isNotNull } from 'drizzle-orm';
import { hashTypedCode } from '../auth/secrets';
import { deleteUserSessions } from '../auth/sessions';
import { createAccountDeletedError } from '../auth/unauthorizedErrors';
import { recordActivities } from '../clinic/activity';
import { lockClinic } from '../clinic/clinicLock';
import { findInvite, redeemInvite } from '../clinic/invites';
import { listMembers } from '../clinic/members';
import { clinics, formerMembers, memberships } from '../database/accountTables';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { patients } from '../database/recordTables';
import { HttpError } from '../http/HttpError';
import { lockProfile } from './profile';

function requireField<TValue>(value: TValue | null | undefined, name: string): TValue {
  if (value === undefined || value === null) {
    throw new HttpError(422, 'invalid_request', `onboarding requires ${name}`);
  }
  return value;
}

/** A concurrent duplicate of the request waits for this lock and then finds the membership. */
async function lockExistingProfile(transaction: Queryable, userId: string): Promise<Profile> {
  const profile = await lockProfile(transaction, userId);
  if (profile === null) throw createAccountDeletedError();
  return profile;
}

async function addMember(
  transaction: Queryable,
  membership: typeof memberships.$inferInsert,
): Promise<Profile> {
  const { userId, clinicId, displayName, role } = membership;
  await transaction.insert(memberships).values(membership);
  await transaction
    .delete(formerMembers)
    .where(and(eq(formerMembers.clinicId, clinicId), eq(formerMembers.userId, userId)));
  const actor = { id: userId, clinicId, displayName };
  await recordActivities(transaction, actor, [{ action: 'member_joined', role }]);
  return lockExistingProfile(transaction, userId);
}

export function createClinic(
  database: Database,
  userId: string,
  update: ProfileUpdate,
): Promise<Profile> {
  const termsAcceptedAt = requireField(update.termsAcceptedAt, 'termsAcceptedAt');
  const role = requireField(update.role, 'inviteCode or role');
  const name = requireField(update.clinicName, 'inviteCode or clinicName');

  return runTransaction(database, async (transaction) => {
    const profile = await lockExistingProfile(transaction, userId);
    if (profile.clinicId !== null) return profile;

    const { displayName, lostClinicId, clinicSettings } = update;
    const [clinic] = await transaction
      .insert(clinics)
      .values({ id: lostClinicId, name, settings: clinicSettings })
      .onConflictDoNothing()
      .returning();
    if (clinic === undefined) {
      throw new HttpError(
        409,
        CLINIC_EXISTS_CODE,
        `lostClinicId ${lostClinicId} exists; use inviteCode`,
      );
    }
    const membership = { userId, clinicId: clinic.id, displayName, role, termsAcceptedAt };
    return addMember(transaction, { ...membership, isClinicCreator: true });
  });
}

async function hasJoinedWithCode(
  transaction: Queryable,
  userId: string,
  inviteCode: string,
): Promise<boolean> {
  const isMatch = and(
    eq(memberships.userId, userId),
    eq(memberships.inviteCodeHash, hashTypedCode(inviteCode)),
  );
  return (await transaction.$count(memberships, isMatch)) > 0;
}

/** Throws 409 unless user can leave for newClinicId without abandoning a colleague or a record. */
async function assertClinicIsEmpty(
  transaction: Queryable,
  { clinicId }: User,
  newClinicId: string | undefined,
): Promise<void> {
  const memberCount = (await listMembers(transaction, clinicId)).length;
  const isPatientOfClinic = and(eq(patients.clinicId, clinicId), isNotNull(patients.record));
  const patientCount = await transaction.$count(patients, isPatientOfClinic);
  if (clinicId === newClinicId || memberCount > 1 || patientCount > 0) {
    const message = `inviteCode must be of another clinic, and the caller's must have 1 member and 0 patients; it has ${memberCount} and ${patientCount}`;
    throw new HttpError(409, ALREADY_A_MEMBER_CODE, message);
  }
}

/**
 * Returns null when update.inviteCode is not valid. The only member of a clinic with no patients
 * can join too, which deletes that clinic and signs out every session but keptToken.
 */
export function joinClinic(
  database: Database,
  { userId, keptToken }: { userId: string; keptToken: string },
  update: ProfileUpdate & { inviteCode: string },
): Promise<Profile | null> {
  return runTransaction(database, async (transaction) => {
    const profile = await lockExistingProfile(transaction, userId);
    if (await hasJoinedWithCode(transaction, userId, update.inviteCode)) return profile;
    const termsAcceptedAt = requireField(
      update.termsAcceptedAt ?? profile.termsAcceptedAt,
      'termsAcceptedAt',
    );

    const invite = await findInvite(transaction, update.inviteCode);
    // The fixed order prevents a deadlock between two users who join each other's clinics.
    for (const clinicId of [invite?.clinicId, profile.clinicId].sort()) {
      if (clinicId) await lockClinic(transaction, clinicId);
    }
    if (profile.clinicId !== null)
      await assertClinicIsEmpty(transaction, profile, invite?.clinicId);
    if (invite === null || !(await redeemInvite(transaction, invite))) return null;

    if (profile.clinicId !== null) {
      await transaction.delete(clinics).where(eq(clinics.id, profile.clinicId));
      await deleteUserSessions(transaction, userId, keptToken);
    }
    return addMember(transaction, {
      userId,
      clinicId: invite.clinicId,
      displayName: update.displayName,
      role: invite.role,
      isClinicCreator: false,
      inviteCodeHash: invite.codeHash,
      termsAcceptedAt,
    });
  });
}
