import { APP_REDIRECT_URI, OAUTH_CLIENT_ID } from '@thrum/core/api';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { AuthorizationGrant } from './accountRequests';

/** Opens the server's sign-in page. Returns null when the user closes it. */
export async function requestAuthorization(
  authorizationEndpoint: string,
): Promise<AuthorizationGrant | null> {
  const redirectUri = makeRedirectUri({ native: APP_REDIRECT_URI });
  const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri });
  const result = await request.promptAsync(
    { authorizationEndpoint },
    { preferEphemeralSession: true },
  );

  if (result.type === 'error') throw new Error('authorization failed', { cause: result.error });
  if (result.type !== 'success' || request.codeVerifier === undefined) return null;
  return { code: result.params.code, codeVerifier: request.codeVerifier, redirectUri };
}
