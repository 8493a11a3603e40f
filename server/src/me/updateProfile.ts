import type { ProfileUpdate } from '@thrum/core/api';
import { canChangeOwnRole } from '@thrum/core/clinic';
import type { User } from '@thrum/core/records';
import { eq, sql } from 'drizzle-orm';
import { recordActivities } from '../clinic/activity';
import { runClinicTransaction } from '../clinic/clinicLock';
import { updateClinic } from '../clinic/clinics';
import { listMembers } from '../clinic/members';
import { memberships } from '../database/accountTables';
import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';

export function updateProfile(
  database: Database,
  caller: User,
  update: ProfileUpdate,
): Promise<User> {
  return runClinicTransaction(database, caller, async (transaction, user) => {
    const { displayName, role = user.role } = update;
    const isRoleChanged = role !== user.role;
    if (isRoleChanged) {
      if (!canChangeOwnRole(await listMembers(transaction, user.clinicId))) {
        const message = `role can change to ${role} only for a clinic's only member`;
        throw new HttpError(403, 'role_fixed', message);
      }
      await recordActivities(transaction, user, [
        { action: 'role_changed', memberName: displayName, role },
      ]);
    }
    // A sole member keeps the right to invite in either role.
    const isClinicCreator = user.isClinicCreator || isRoleChanged;

    await transaction
      .update(memberships)
      .set({
        displayName,
        role,
        isClinicCreator,
        ...(isRoleChanged && { roleChangedAt: sql`now()` }),
      })
      .where(eq(memberships.userId, user.id));
    const clinic = await updateClinic(transaction, user, { name: update.clinicName });
    return { ...user, displayName, role, clinicName: clinic.name, isClinicCreator };
  });
}
