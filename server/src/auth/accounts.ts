import { hash, verify } from '@node-rs/argon2';
import { WRONG_PASSWORD_CODE } from '@thrum/core/api';
import { and, eq, notExists, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { memberships, users } from '../database/accountTables';
import { runTransaction, type Database, type Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { generateRecoveryCode, hashTypedCode } from './secrets';
import { deleteUserSessions } from './sessions';

export interface Credentials {
  /** As emailSchema returns it. */
  email: string;
  password: string;
}

/** Returns the user id, or null when the email is unknown or the password is wrong. */
async function verifyCredentials(
  database: Database,
  { email, password }: Credentials,
): Promise<string | null> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (user === undefined) {
    // Takes as long as a verification, so that timing does not reveal which emails exist.
    await hash(password);
    return null;
  }
  return (await verify(user.passwordHash, password)) ? user.id : null;
}

/**
 * Returns the user id, or null when the email is taken. A call with the same arguments returns the
 * same id. One with another recoveryCode replaces the code only before onboarding, for a user who
 * never received the first response.
 */
export async function createAccount(
  database: Database,
  credentials: Credentials,
  recoveryCode: string,
): Promise<string | null> {
  const recoveryCodeHash = hashTypedCode(recoveryCode);
  const [createdUser] = await database
    .insert(users)
    .values({
      email: credentials.email,
      passwordHash: await hash(credentials.password),
      recoveryCodeHash,
    })
    .onConflictDoNothing()
    .returning();
  if (createdUser !== undefined) return createdUser.id;

  const userId = await verifyCredentials(database, credentials);
  if (userId === null) return null;
  const membership = database.select().from(memberships).where(eq(memberships.userId, userId));
  const isRepeatable = or(notExists(membership), eq(users.recoveryCodeHash, recoveryCodeHash));
  const { rowCount } = await database
    .update(users)
    .set({ recoveryCodeHash })
    .where(and(eq(users.id, userId), isRepeatable));
  return rowCount === 1 ? userId : null;
}

/**
 * Sets the password, replaces usedCode with newCode and signs every phone out. Returns the user id,
 * or null when usedCode does not belong to the email. A repeated call changes nothing.
 */
export async function recoverAccount(
  database: Database,
  credentials: Credentials,
  { usedCode, newCode }: { usedCode: string; newCode: string },
): Promise<string | null> {
  const matchCode = (code: string): ReturnType<typeof and> =>
    and(eq(users.email, credentials.email), eq(users.recoveryCodeHash, hashTypedCode(code)));
  const isRepeated = (await database.$count(users, matchCode(newCode))) > 0;
  if (isRepeated) return verifyCredentials(database, credentials);

  const passwordHash = await hash(credentials.password);
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash, recoveryCodeHash: hashTypedCode(newCode) })
      .where(matchCode(usedCode))
      .returning();
    if (user === undefined) return null;

    await deleteUserSessions(transaction, user.id);
    return user.id;
  });
}

/** Signs out every session but keptToken. */
export async function changePassword(
  database: Database,
  userId: string,
  { newPassword, keptToken }: { newPassword: string; keptToken: string },
): Promise<void> {
  const passwordHash = await hash(newPassword);
  await runTransaction(database, async (transaction) => {
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await deleteUserSessions(transaction, userId, keptToken);
  });
}

/** Returns the new code, of which only the hash is stored, or null when the email is unknown. */
export async function replaceRecoveryCode(
  database: Queryable,
  email: string,
): Promise<string | null> {
  const recoveryCode = generateRecoveryCode();
  const { rowCount } = await database
    .update(users)
    .set({ recoveryCodeHash: hashTypedCode(recoveryCode) })
    .where(eq(users.email, email));
  return rowCount === 1 ? recoveryCode : null;
}

/** Returns the user id. Throws 422 for wrong credentials, and 429 after too many. */
export async function requireCredentials(
  { database, attemptLimiter }: FastifyInstance,
  credentials: Credentials,
  ipAddress: string,
): Promise<string> {
  const userId = await attemptLimiter.runAttempt(
    { secretType: 'password', account: credentials.email, ipAddress },
    () => verifyCredentials(database, credentials),
  );
  if (userId === null) {
    throw new HttpError(422, WRONG_PASSWORD_CODE, 'That email and password don’t match.');
  }
  return userId;
}
