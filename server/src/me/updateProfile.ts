import type { ProfileUpdate } from '@thrum/core/api';
import { canChangeRole } from '@thrum/core/clinical';
import type { User } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import { hashTypedCode } from '../auth/secrets';
import { runClinicTransaction } from '../clinic/clinicLock';
import { listMembers } from '../clinic/members';
import { clinics, memberships } from '../database/accountTables';
import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';

async function assertJoinedWithInvite(
  database: Database,
  user: User,
  inviteCode: string,
): Promise<void> {
  const [membership] = await database
    .select()
    .from(memberships)
    .where(eq(memberships.userId, user.id));
  if (membership?.inviteCodeHash !== hashTypedCode(inviteCode)) {
    throw new HttpError(409, 'already_a_member', 'You already belong to a clinic.');
  }
}

/** Updates a member. An update with an inviteCode repeats onboarding, and changes nothing. */
export async function updateProfile(
  database: Database,
  caller: User,
  update: ProfileUpdate,
): Promise<User> {
  if (update.inviteCode !== undefined) {
    await assertJoinedWithInvite(database, caller, update.inviteCode);
    return caller;
  }

  return runClinicTransaction(database, caller, async (transaction, user) => {
    const { displayName, role = user.role, clinicName = user.clinicName } = update;
    const isRoleChanged = role !== user.role;
    if (isRoleChanged && !canChangeRole(await listMembers(transaction, user.clinicId))) {
      throw new HttpError(
        403,
        'role_fixed',
        'You can change your role only as a clinic’s only member.',
      );
    }
    // A sole member keeps the right to invite in either role.
    const isClinicCreator = user.isClinicCreator || isRoleChanged;

    await transaction
      .update(memberships)
      .set({ displayName, role, isClinicCreator })
      .where(eq(memberships.userId, user.id));
    await transaction
      .update(clinics)
      .set({ name: clinicName })
      .where(eq(clinics.id, user.clinicId));
    return { ...user, displayName, role, clinicName, isClinicCreator };
  });
}
