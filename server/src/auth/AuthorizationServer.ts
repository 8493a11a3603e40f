import OAuth2Server from '@node-oauth/oauth2-server';
import { OAUTH_CLIENT_ID } from '@thrum/core/api';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { createOAuthModel } from './oauthModel';

/** The maximum that RFC 6749 recommends. A new user copies the recovery code meanwhile. */
const AUTHORIZATION_CODE_LIFETIME_SEC = 600;

/** The library requires these on a token request, although it receives the parsed body. */
const FORM_HEADERS = {
  'content-type': 'application/x-www-form-urlencoded',
  'transfer-encoding': 'chunked',
};

export const authorizationRequestSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
  state: z
    .string()
    .regex(/^[\x20-\x7E]{0,512}$/)
    .default(''),
});
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export const tokenRequestSchema = z.object({
  grant_type: z.string().default('authorization_code'),
  client_id: z.string().default(OAUTH_CLIENT_ID),
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string(),
});

/** The OAuth 2.0 authorization code grant with PKCE. */
export class AuthorizationServer {
  private readonly oauthServer: OAuth2Server;

  constructor(
    database: Database,
    readonly redirectUris: string[],
  ) {
    this.oauthServer = new OAuth2Server({
      model: createOAuthModel(database, redirectUris),
      authorizationCodeLifetime: AUTHORIZATION_CODE_LIFETIME_SEC,
      allowEmptyState: true,
      requirePKCE: true,
    });
  }

  /** Returns the redirect URI with a new single-use code for userId. */
  async issueCode(query: AuthorizationRequest, userId: string): Promise<string> {
    const response = new OAuth2Server.Response();
    await this.oauthServer.authorize(
      new OAuth2Server.Request({ method: 'GET', headers: {}, query }),
      response,
      {
        authenticateHandler: { handle: () => ({ id: userId }) },
      },
    );
    return response.get('location');
  }

  /** Returns a session token. A wrong verifier also invalidates the code. */
  async exchangeCode(body: z.infer<typeof tokenRequestSchema>): Promise<string> {
    const request = new OAuth2Server.Request({
      method: 'POST',
      headers: FORM_HEADERS,
      query: {},
      body,
    });
    try {
      const { accessToken } = await this.oauthServer.token(request, new OAuth2Server.Response());
      return accessToken;
    } catch (error) {
      const isRefusal = error instanceof OAuth2Server.OAuthError && error.code < 500;
      throw isRefusal ? new HttpError(error.code, error.name, error.message) : error;
    }
  }
}
