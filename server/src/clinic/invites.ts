import { INVALID_INVITE_CODE, type Invite, type OpenInvite } from '@thrum/core/api';
import type { Role, User } from '@thrum/core/records';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import { generateTypedCode, hashTypedCode } from '../auth/secrets';
import { CURRENT_DATABASE_FINGERPRINT, invites } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { recordActivities } from './activity';
import { assertCanManageClinic } from './clinics';

const INVITE_CODE_GROUP_COUNT = 2;
const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const IS_OPEN = sql`(${invites.expiresAt} > now() and ${invites.databaseFingerprint} = ${CURRENT_DATABASE_FINGERPRINT})`;

type InviteRow = typeof invites.$inferSelect;

export function createInvalidInviteError(): HttpError {
  const message = 'That invite code is wrong, used or expired. Ask for a new one.';
  return new HttpError(422, INVALID_INVITE_CODE, message);
}

/** Also deletes the clinic's invites that can no longer be used. Requires the clinic's lock. */
export async function createInvite(
  transaction: Queryable,
  user: User,
  role: Role,
): Promise<Invite> {
  assertCanManageClinic(user);
  const { clinicId } = user;
  const code = generateTypedCode(INVITE_CODE_GROUP_COUNT);
  const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS);

  await transaction.delete(invites).where(and(eq(invites.clinicId, clinicId), not(IS_OPEN)));
  const [{ id }] = await transaction
    .insert(invites)
    .values({ codeHash: hashTypedCode(code), clinicId, createdBy: user.id, role, expiresAt })
    .returning();
  await recordActivities(transaction, user, [{ action: 'invite_created', role }]);
  return { id, code, role, expiresAt: expiresAt.toISOString() };
}

export async function listOpenInvites(database: Queryable, user: User): Promise<OpenInvite[]> {
  assertCanManageClinic(user);
  const rows = await database
    .select()
    .from(invites)
    .where(and(eq(invites.clinicId, user.clinicId), IS_OPEN))
    .orderBy(desc(invites.expiresAt));
  return rows.map(({ id, role, createdBy, expiresAt }) => ({
    id,
    role,
    createdBy,
    expiresAt: expiresAt.toISOString(),
  }));
}

/** Requires the clinic's lock. */
export async function revokeInvite(
  transaction: Queryable,
  user: User,
  inviteId: string,
): Promise<void> {
  assertCanManageClinic(user);
  const [invite] = await transaction
    .delete(invites)
    .where(and(eq(invites.clinicId, user.clinicId), eq(invites.id, inviteId)))
    .returning();
  if (invite === undefined) {
    throw new HttpError(404, 'not_found', `invite ${inviteId} does not exist or was used`);
  }
  await recordActivities(transaction, user, [{ action: 'invite_revoked', role: invite.role }]);
}

/** Returns null when code is unknown, used, revoked or expired. */
export async function findInvite(database: Queryable, code: string): Promise<InviteRow | null> {
  const rows = await database
    .select()
    .from(invites)
    .where(and(eq(invites.codeHash, hashTypedCode(code)), IS_OPEN));
  return rows.at(0) ?? null;
}

/** Returns false when a concurrent request deleted the invite. Requires the clinic's lock. */
export async function redeemInvite(transaction: Queryable, invite: InviteRow): Promise<boolean> {
  const { rowCount } = await transaction
    .delete(invites)
    .where(eq(invites.codeHash, invite.codeHash));
  return rowCount === 1;
}

export async function deleteInvitesCreatedBy(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  await transaction.delete(invites).where(eq(invites.createdBy, userId));
}
