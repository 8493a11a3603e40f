import { hash, verify } from '@node-rs/argon2';
import { and, eq, notExists } from 'drizzle-orm';
import { authorizationCodes, memberships, sessions, users } from '../database/accountTables';
import { runTransaction, type Database } from '../database/connection';
import { generateTypedCode, hashTypedCode } from './secrets';

const RECOVERY_CODE_GROUP_COUNT = 4;

export interface Credentials {
  /** Trimmed and in lower case. */
  email: string;
  password: string;
}

/** The recoveryCode is stored only as a hash, so it cannot be read again. */
export interface AccountWithRecoveryCode {
  userId: string;
  recoveryCode: string;
}

/** Returns the user id, or null when the email is unknown or the password is wrong. */
export async function verifyCredentials(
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
 * Returns null when the email is taken. Repeating the call with the same credentials before
 * onboarding issues a new recovery code, because the first response may never have arrived.
 */
export async function createAccount(
  database: Database,
  credentials: Credentials,
): Promise<AccountWithRecoveryCode | null> {
  const recoveryCode = generateTypedCode(RECOVERY_CODE_GROUP_COUNT);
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
  if (createdUser !== undefined) return { userId: createdUser.id, recoveryCode };

  const userId = await verifyCredentials(database, credentials);
  if (userId === null) return null;
  const membership = database.select().from(memberships).where(eq(memberships.userId, userId));
  const { rowCount } = await database
    .update(users)
    .set({ recoveryCodeHash })
    .where(and(eq(users.id, userId), notExists(membership)));
  return rowCount === 1 ? { userId, recoveryCode } : null;
}

/**
 * Sets the password, replaces the recovery code and signs every phone out.
 * Returns null when usedRecoveryCode does not belong to the email.
 */
export async function recoverAccount(
  database: Database,
  { email, password }: Credentials,
  usedRecoveryCode: string,
): Promise<AccountWithRecoveryCode | null> {
  const recoveryCode = generateTypedCode(RECOVERY_CODE_GROUP_COUNT);
  const passwordHash = await hash(password);

  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash, recoveryCodeHash: hashTypedCode(recoveryCode) })
      .where(
        and(eq(users.email, email), eq(users.recoveryCodeHash, hashTypedCode(usedRecoveryCode))),
      )
      .returning();
    if (user === undefined) return null;

    await transaction.delete(authorizationCodes).where(eq(authorizationCodes.userId, user.id));
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), eq(sessions.isMembershipRevoked, false)));
    return { userId: user.id, recoveryCode };
  });
}
