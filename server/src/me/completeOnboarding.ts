import type { Profile, ProfileUpdate } from '@thrum/core/api';
import { hashTypedCode } from '../auth/secrets';
import { createAccountDeletedError } from '../auth/unauthorizedErrors';
import { redeemInvite } from '../clinic/invites';
import { clinics, memberships } from '../database/accountTables';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { findProfile, lockProfile } from './profile';

type ClinicAssignment = Pick<
  typeof memberships.$inferInsert,
  'clinicId' | 'role' | 'isClinicCreator' | 'inviteCodeHash'
>;

async function createClinic(
  transaction: Queryable,
  { role, clinicName }: ProfileUpdate,
): Promise<ClinicAssignment> {
  if (role === undefined || clinicName === undefined) {
    throw new HttpError(
      422,
      'invalid_request',
      'onboarding requires inviteCode, or role and clinicName',
    );
  }
  const [clinic] = await transaction.insert(clinics).values({ name: clinicName }).returning();
  return { clinicId: clinic.id, role, isClinicCreator: true };
}

async function joinClinic(
  transaction: Queryable,
  inviteCode: string,
): Promise<ClinicAssignment | null> {
  const inviteCodeHash = hashTypedCode(inviteCode);
  const invite = await redeemInvite(transaction, inviteCodeHash);
  return (
    invite && {
      clinicId: invite.clinicId,
      role: invite.role,
      isClinicCreator: false,
      inviteCodeHash,
    }
  );
}

/** Creates or joins a clinic. Returns null when update.inviteCode is unknown, used or expired. */
export async function completeOnboarding(
  database: Database,
  userId: string,
  update: ProfileUpdate,
): Promise<Profile | null> {
  const { displayName, termsAcceptedAt, inviteCode } = update;
  if (termsAcceptedAt === undefined) {
    throw new HttpError(422, 'invalid_request', 'onboarding requires termsAcceptedAt');
  }

  return runTransaction(database, async (transaction) => {
    // A concurrent duplicate of the request waits for this lock and then finds the membership.
    const profile = await lockProfile(transaction, userId);
    if (profile === null) throw createAccountDeletedError();
    if (profile.clinicId !== null) return profile;

    const assignment =
      inviteCode === undefined
        ? await createClinic(transaction, update)
        : await joinClinic(transaction, inviteCode);
    if (assignment === null) return null;
    await transaction
      .insert(memberships)
      .values({ ...assignment, userId, displayName, termsAcceptedAt });
    return findProfile(transaction, userId);
  });
}
