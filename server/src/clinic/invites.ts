import type { Invite } from '@thrum/core/api';
import type { Role, User } from '@thrum/core/records';
import { and, eq, gt, lt } from 'drizzle-orm';
import { generateTypedCode, hashTypedCode } from '../auth/secrets';
import { invites } from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { lockClinic } from './clinicLock';
import { assertCanManageMembers } from './members';

const INVITE_CODE_GROUP_COUNT = 2;
const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Also deletes the clinic's expired invites. Requires the clinic's lock. */
export async function createInvite(
  transaction: Queryable,
  user: User,
  role: Role,
): Promise<Invite> {
  assertCanManageMembers(user);
  const { clinicId } = user;
  const code = generateTypedCode(INVITE_CODE_GROUP_COUNT);
  const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS);

  await transaction
    .delete(invites)
    .where(and(eq(invites.clinicId, clinicId), lt(invites.expiresAt, new Date())));
  await transaction
    .insert(invites)
    .values({ codeHash: hashTypedCode(code), clinicId, createdBy: user.id, role, expiresAt });
  return { code, role, expiresAt: expiresAt.toISOString() };
}

/** Deletes the invite and locks its clinic. Returns null when it is unknown, used or expired. */
export async function redeemInvite(
  transaction: Queryable,
  codeHash: string,
): Promise<typeof invites.$inferSelect | null> {
  const isValid = and(eq(invites.codeHash, codeHash), gt(invites.expiresAt, new Date()));
  const [invite] = await transaction.select().from(invites).where(isValid);
  if (invite === undefined) return null;

  await lockClinic(transaction, invite.clinicId);
  const { rowCount } = await transaction.delete(invites).where(isValid);
  return rowCount === 1 ? invite : null;
}
