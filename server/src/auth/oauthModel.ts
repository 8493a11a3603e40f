import type { AuthorizationCodeModel } from '@node-oauth/oauth2-server';
import { OAUTH_CLIENT_ID } from '@thrum/core/api';
import { eq, lt } from 'drizzle-orm';
import { authorizationCodes } from '../database/accountTables';
import type { Database } from '../database/connection';
import { hashSecret } from './secrets';
import { createSession } from './sessions';

/** Returns the storage adapter of the OAuth server: one public client, and no refresh tokens. */
export function createOAuthModel(
  database: Database,
  redirectUris: string[],
): AuthorizationCodeModel {
  const client = { id: OAUTH_CLIENT_ID, grants: ['authorization_code'], redirectUris };

  return {
    getClient: async (clientId) => clientId === client.id && client,

    saveAuthorizationCode: async (code, _client, user) => {
      await database.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, new Date()));
      await database.insert(authorizationCodes).values({
        codeHash: hashSecret(code.authorizationCode),
        userId: user.id,
        redirectUri: code.redirectUri,
        codeChallenge: code.codeChallenge ?? '',
        expiresAt: code.expiresAt,
      });
      return { ...code, client, user };
    },

    getAuthorizationCode: async (authorizationCode) => {
      const [row] = await database
        .select()
        .from(authorizationCodes)
        .where(eq(authorizationCodes.codeHash, hashSecret(authorizationCode)));
      return row && { ...row, authorizationCode, client, user: { id: row.userId } };
    },

    revokeAuthorizationCode: async ({ authorizationCode }) => {
      const { rowCount } = await database
        .delete(authorizationCodes)
        .where(eq(authorizationCodes.codeHash, hashSecret(authorizationCode)));
      return rowCount === 1;
    },

    saveToken: async ({ accessToken }, _client, user) => {
      await createSession(database, user.id, accessToken);
      return { accessToken, client, user };
    },

    // Required by the type. Requests are authenticated by createTokenAuthenticator instead.
    getAccessToken: async () => false,
  };
}
