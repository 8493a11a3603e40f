import { ONBOARDING_REQUIRED_CODE, type Profile } from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import { eq } from 'drizzle-orm';
import { formatEmail } from '../auth/email';
import { clinics, memberships, users } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';

interface ProfileRow {
  users: typeof users.$inferSelect;
  memberships: typeof memberships.$inferSelect | null;
  clinics: typeof clinics.$inferSelect | null;
}

export function buildProfile({
  users: user,
  memberships: membership,
  clinics: clinic,
}: ProfileRow): Profile {
  const identity = { id: user.id, authSubject: formatEmail(user.email) };
  if (membership === null || clinic === null) {
    return {
      ...identity,
      displayName: null,
      role: null,
      clinicName: null,
      termsAcceptedAt: null,
      clinicId: null,
    };
  }
  const { displayName, role, termsAcceptedAt, clinicId, isClinicCreator } = membership;
  return {
    ...identity,
    displayName,
    role,
    clinicName: clinic.name,
    termsAcceptedAt,
    clinicId,
    isClinicCreator,
    joinedAt: membership.joinedAt.toISOString(),
  };
}

/** Returns null when the account does not exist. */
export async function findProfile(database: Queryable, userId: string): Promise<Profile | null> {
  const [row] = await database
    .select()
    .from(users)
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(clinics, eq(clinics.id, memberships.clinicId))
    .where(eq(users.id, userId));
  return row === undefined ? null : buildProfile(row);
}

/** Serializes onboarding and deletion of one account. Take this lock before a clinic's lock. */
export async function lockProfile(transaction: Queryable, userId: string): Promise<Profile | null> {
  await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  return findProfile(transaction, userId);
}

/** Throws 403 when profile has not completed onboarding. */
export function requireMember(profile: Profile): User {
  if (profile.clinicId === null) {
    throw new HttpError(403, ONBOARDING_REQUIRED_CODE, 'Set up or join a clinic first.');
  }
  return profile;
}
