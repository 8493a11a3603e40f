import { canManageClinic } from '@thrum/core/clinic';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { deleteUserSessions } from '../auth/sessions';
import { recordActivities } from '../clinic/activity';
import { lockClinic } from '../clinic/clinicLock';
import { deleteInvitesCreatedBy } from '../clinic/invites';
import { endMembership, ensureManager } from '../clinic/members';
import {
  clinics,
  CURRENT_DATABASE_FINGERPRINT,
  formerMembers,
  knownReceipts,
  memberships,
  serverKeys,
  users,
} from '../database/accountTables';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { deleteAccount, isAccountDeleted } from '../me/deleteAccount';
import { RECEIPT_RETENTION_DAYS, type Receipt } from './receipts';

/** The colon-separated parts of a fingerprint that precede its rollbackId. */
const DATABASE_PART_COUNT = 4;
const UUID_DIGIT_COUNT = 32;

/**
 * A disk snapshot keeps the fingerprint, so its sessions, invites and links are voided here. Rollback
 * ids ascend: a receipt with an older one proves only a rollback that has been handled.
 */
async function changeFingerprintAfterRollback(
  database: Queryable,
  { issuedAt, databaseFingerprint }: Receipt,
): Promise<void> {
  if (issuedAt < subDays(new Date(), RECEIPT_RETENTION_DAYS)) return;
  const prefix = `${databaseFingerprint.split(':', DATABASE_PART_COUNT).join(':')}:`;
  const isSameDatabase = sql`starts_with(${CURRENT_DATABASE_FINGERPRINT} || ':', ${prefix})`;
  const isUnhandled = sql`${CURRENT_DATABASE_FINGERPRINT} collate "C" <= ${databaseFingerprint}`;
  await database
    .update(serverKeys)
    .set({ rollbackId: Date.now().toString(16).padStart(UUID_DIGIT_COUNT, '0') })
    .where(and(isSameDatabase, isUnhandled));
}

/** Signs out whoever has signed in with the backup's password. */
async function applyCredentials(
  transaction: Queryable,
  { userId, credentials }: Receipt['members'][number],
): Promise<void> {
  const isOlder = lt(users.credentialsChangedAt, credentials.credentialsChangedAt);
  const { rowCount } = await transaction
    .update(users)
    .set(credentials)
    .where(and(eq(users.id, userId), isOlder));
  if (rowCount === 1) await deleteUserSessions(transaction, userId);
}

async function applyRoles(transaction: Queryable, { clinic, members }: Receipt): Promise<void> {
  for (const { userId, membership } of members) {
    const isMember = and(eq(memberships.clinicId, clinic.id), eq(memberships.userId, userId));
    const isOlder = lt(memberships.roleChangedAt, membership.roleChangedAt);
    const { rowCount } = await transaction
      .update(memberships)
      .set(membership)
      .where(and(isMember, isOlder));
    if (rowCount === 1 && !canManageClinic(membership))
      await deleteInvitesCreatedBy(transaction, userId);
  }
}

/** The last member stays, since nobody else could invite the members that the backup lacks. */
async function applyRemovals(transaction: Queryable, { clinic, removals }: Receipt): Promise<void> {
  for (const { userId, removedAt } of removals) {
    const rows = await transaction
      .select()
      .from(memberships)
      .where(eq(memberships.clinicId, clinic.id));
    const membership = rows.find((row) => row.userId === userId && row.joinedAt < removedAt);
    if (membership === undefined || rows.length === 1) continue;
    const member = { ...membership, id: userId };
    await endMembership(transaction, clinic.id, member, removedAt);
    await recordActivities(transaction, member, [{ action: 'member_removed_again' }]);
  }
}

async function applyClinicChanges(transaction: Queryable, receipt: Receipt): Promise<void> {
  const { id: clinicId, ...fields } = receipt.clinic;
  await lockClinic(transaction, clinicId);
  if ((await transaction.$count(clinics, eq(clinics.id, clinicId))) === 0) return;
  const isOlder = lt(clinics.settingsChangedAt, fields.settingsChangedAt);
  await transaction
    .update(clinics)
    .set(fields)
    .where(and(eq(clinics.id, clinicId), isOlder));
  await applyRoles(transaction, receipt);
  await applyRemovals(transaction, receipt);
  await ensureManager(transaction, clinicId);
}

/**
 * Does nothing for a receipt that this database knows. A restore has lost any other, so each value
 * in it that is newer than the stored one is written again. An interrupted call can be repeated.
 */
export async function applyReceipt(database: Database, receipt: Receipt): Promise<void> {
  const { id, issuedAt } = receipt;
  if ((await database.$count(knownReceipts, eq(knownReceipts.id, id))) > 0) return;

  await changeFingerprintAfterRollback(database, receipt);
  await runTransaction(database, (transaction) => applyClinicChanges(transaction, receipt));
  for (const member of receipt.members) {
    await runTransaction(database, (transaction) => applyCredentials(transaction, member));
  }
  for (const { userId } of receipt.removals.filter((removal) => removal.isAccountDeleted)) {
    // Deleting a last member would delete the clinic, which other members had joined since.
    const membershipCount = await database.$count(memberships, eq(memberships.userId, userId));
    if (membershipCount === 0) await deleteAccount(database, userId);
  }
  await database.insert(knownReceipts).values({ id, issuedAt }).onConflictDoNothing();
}

/** Returns true when the holder has since been removed from the clinic, or deleted their account. */
export async function isHolderRevoked(
  database: Queryable,
  { holderId, clinic, issuedAt }: Receipt,
): Promise<boolean> {
  const isLaterRemoval = and(
    eq(formerMembers.clinicId, clinic.id),
    eq(formerMembers.userId, holderId),
    gt(formerMembers.removedAt, issuedAt),
  );
  return (
    (await database.$count(formerMembers, isLaterRemoval)) > 0 ||
    isAccountDeleted(database, holderId)
  );
}
