import { createCipheriv, createDecipheriv, createHmac, randomBytes, randomUUID } from 'node:crypto';
import { storedSettingsSchema } from '@thrum/core/clinic';
import { roleSchema, type User } from '@thrum/core/records';
import { subDays } from 'date-fns/subDays';
import { eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { hashSecret } from '../auth/secrets';
import { createClinicChangedError } from '../clinic/clinicLock';
import {
  clinics,
  CURRENT_DATABASE_FINGERPRINT,
  deletedUsers,
  formerMembers,
  knownReceipts,
  memberships,
  serverKeys,
  users,
} from '../database/accountTables';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { matchesAnyId } from '../sync/syncQueries';

/** For this long, a receipt that knownReceipts lacks proves that the database has lost data. */
export const RECEIPT_RETENTION_DAYS = 90;

const CIPHER = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

const dateSchema = z.coerce.date();

/** Phones hold receipts across releases, so a later release may only add optional fields. */
const receiptSchema = z.object({
  id: z.string(),
  issuedAt: dateSchema,
  databaseFingerprint: z.string(),
  holderId: z.string(),
  clinic: z.object({
    id: z.string(),
    name: z.string(),
    settings: storedSettingsSchema,
    settingsChangedAt: dateSchema,
  }),
  members: z.array(
    z.object({
      userId: z.string(),
      membership: z.object({
        role: roleSchema,
        isClinicCreator: z.boolean(),
        joinedAt: dateSchema,
        roleChangedAt: dateSchema,
      }),
      credentials: z.object({
        passwordHash: z.string(),
        recoveryCodeHash: z.string(),
        credentialsChangedAt: dateSchema,
      }),
    }),
  ),
  removals: z.array(
    z.object({ userId: z.string(), removedAt: dateSchema, isAccountDeleted: z.boolean() }),
  ),
});

/** Who could open a clinic at issuedAt. Phones keep it encrypted, so that it outlives a restore. */
export type Receipt = z.infer<typeof receiptSchema>;

/** The key depends on secret, so that a copy of the database is not enough to forge a receipt. */
async function readKey(
  database: Queryable,
  secret: string,
): Promise<{ key: Buffer; fingerprint: string }> {
  const [{ receiptKey, fingerprint }] = await database
    .select({ receiptKey: serverKeys.receiptKey, fingerprint: CURRENT_DATABASE_FINGERPRINT })
    .from(serverKeys);
  return { key: createHmac('sha256', receiptKey).update(secret).digest(), fingerprint };
}

async function listReceiptMembers(
  database: Queryable,
  clinicId: string,
): Promise<Receipt['members']> {
  return database
    .select({ userId: users.id, membership: memberships, credentials: users })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.clinicId, clinicId));
}

async function listReceiptRemovals(
  database: Queryable,
  clinicId: string,
): Promise<Receipt['removals']> {
  const rows = await database
    .select()
    .from(formerMembers)
    .where(eq(formerMembers.clinicId, clinicId));
  const userIdHashes = rows.map(({ userId }) => hashSecret(userId));
  const deletedRows = await database
    .select()
    .from(deletedUsers)
    .where(matchesAnyId(deletedUsers.userIdHash, userIdHashes));
  const deletedHashes = new Set(deletedRows.map(({ userIdHash }) => userIdHash));
  return rows.map((row, index) => ({
    ...row,
    isAccountDeleted: deletedHashes.has(userIdHashes[index]),
  }));
}

/** Returns the encrypted receipt. Also forgets the receipts that are past their retention. */
export async function issueReceipt(
  database: Queryable,
  secret: string,
  { id: holderId, clinicId }: User,
): Promise<string> {
  const { key, fingerprint } = await readKey(database, secret);
  const [clinic] = await database.select().from(clinics).where(eq(clinics.id, clinicId));
  if (clinic === undefined) throw createClinicChangedError();
  // Parsing strips the columns that receiptSchema does not name.
  const receipt = receiptSchema.parse({
    id: randomUUID(),
    issuedAt: new Date(),
    databaseFingerprint: fingerprint,
    holderId,
    clinic,
    members: await listReceiptMembers(database, clinicId),
    removals: await listReceiptRemovals(database, clinicId),
  });
  await database.insert(knownReceipts).values({ id: receipt.id, issuedAt: receipt.issuedAt });
  // The extra day allows for instances whose clocks differ.
  const oldestDate = subDays(receipt.issuedAt, RECEIPT_RETENTION_DAYS + 1);
  await database.delete(knownReceipts).where(lt(knownReceipts.issuedAt, oldestDate));

  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(CIPHER, key, iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(receipt)), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString('base64url');
}

/** Throws 422 unless issueReceipt returned encryptedText for this database and secret. */
export async function decryptReceipt(
  database: Queryable,
  secret: string,
  encryptedText: string,
): Promise<Receipt> {
  const { key } = await readKey(database, secret);
  const bytes = Buffer.from(encryptedText, 'base64url');
  try {
    const iv = bytes.subarray(0, IV_BYTE_COUNT);
    const decipher = createDecipheriv(CIPHER, key, iv, { authTagLength: TAG_BYTE_COUNT });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const ciphertext = bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    const json = Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
    return receiptSchema.parse(JSON.parse(json));
  } catch {
    throw new HttpError(422, 'invalid_request', 'receipt was not issued by this server');
  }
}
