import type { Profile } from '@thrum/core/api';
import { and, eq, isNotNull, lt, ne, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import {
  authorizationCodes,
  clinics,
  CURRENT_DATABASE_FINGERPRINT,
  memberships,
  sessions,
  users,
} from '../database/accountTables';
import type { Database, Queryable } from '../database/connection';
import { buildProfile } from '../me/profile';
import { hashSecret } from './secrets';
import {
  createAccountDeletedError,
  createMembershipRevokedError,
  createSessionExpiredError,
} from './unauthorizedErrors';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw createSessionExpiredError();
  return token;
}

/** Also deletes the expired sessions of all users. */
export async function createSession(
  database: Database,
  userId: string,
  token: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(
      and(
        lt(sessions.expiresAt, new Date()),
        isNotNull(sessions.userId),
        eq(sessions.isMembershipRevoked, false),
      ),
    );
  const expiresAt = new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
  await database.insert(sessions).values({ tokenHash: hashSecret(token), userId, expiresAt });
}

/** Returns a function that maps a token to its profile, and extends the session at most once a day. */
export function createTokenAuthenticator(database: Database): (token: string) => Promise<Profile> {
  const sessionQuery = database
    .select({ sessions, users, memberships, clinics, fingerprint: CURRENT_DATABASE_FINGERPRINT })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(clinics, eq(clinics.id, memberships.clinicId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token) => {
    const tokenHash = hashSecret(token);
    const [row] = await sessionQuery.execute({ tokenHash });
    if (row === undefined) throw createSessionExpiredError();
    if (row.users === null) throw createAccountDeletedError();
    if (row.sessions.isMembershipRevoked) throw createMembershipRevokedError();
    if (row.sessions.databaseFingerprint !== row.fingerprint) throw createSessionExpiredError();

    const remainingMs = row.sessions.expiresAt.getTime() - Date.now();
    if (remainingMs <= 0) throw createSessionExpiredError();
    if (remainingMs < SESSION_IDLE_TIMEOUT_MS - DAY_MS) {
      const expiresAt = new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return buildProfile({ ...row, users: row.users });
  };
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}

/** Signs userId out everywhere but on keptToken. A revoked membership's sessions keep their 401 code. */
export async function deleteUserSessions(
  transaction: Queryable,
  userId: string,
  keptToken = '',
): Promise<void> {
  await transaction.delete(authorizationCodes).where(eq(authorizationCodes.userId, userId));
  await transaction
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        eq(sessions.isMembershipRevoked, false),
        ne(sessions.tokenHash, hashSecret(keptToken)),
      ),
    );
}
