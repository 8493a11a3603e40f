import {
  accessReceiptSchema,
  formerAccountSchema,
  OAUTH_CLIENT_ID,
  profileSchema,
  receiptStatusSchema,
  recoveryCodeResponseSchema,
  removalListSchema,
  sessionResponseSchema,
  type PasswordChange,
  type Profile,
  type ProfileUpdate,
  type Removal,
} from '@thrum/core/api';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Exchanges an authorization code for a session token. */
export async function createSession(
  http: AxiosInstance,
  grant: AuthorizationGrant,
): Promise<string> {
  const response = await http.post('/auth/session', {
    grant_type: 'authorization_code',
    client_id: OAUTH_CLIENT_ID,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  return sessionResponseSchema.parse(response.data).access_token;
}

export async function revokeSession(http: AxiosInstance): Promise<void> {
  await http.delete('/auth/session');
}

export async function fetchProfile(http: AxiosInstance): Promise<Profile> {
  return profileSchema.parse((await http.get('/me')).data);
}

export async function putProfile(
  http: AxiosInstance,
  update: ProfileUpdate,
  config?: AxiosRequestConfig,
): Promise<Profile> {
  return profileSchema.parse((await http.put('/me', update, config)).data);
}

export async function deleteProfile(http: AxiosInstance): Promise<void> {
  await http.delete('/me');
}

/** For routes that a 1.0.0 server does not have. */
const OPTIONAL_ROUTE_CONFIG: AxiosRequestConfig = {
  validateStatus: (status) => status === 200 || status === 404,
};

export async function fetchRemovals(http: AxiosInstance): Promise<Removal[]> {
  const { status, data } = await http.get('/me/removals', OPTIONAL_ROUTE_CONFIG);
  return status === 404 ? [] : removalListSchema.parse(data).removals;
}

/** Returns the userIds whose owners deleted their accounts. */
export async function fetchDeletedUserIds(
  http: AxiosInstance,
  userIds: string[],
): Promise<string[]> {
  const deletedUserIds: string[] = [];
  for (const userId of userIds) {
    const { status, data } = await http.get(`/me/former-accounts/${userId}`, OPTIONAL_ROUTE_CONFIG);
    if (status === 200 && formerAccountSchema.parse(data).isDeleted) deletedUserIds.push(userId);
  }
  return deletedUserIds;
}

export async function fetchReceipt(http: AxiosInstance): Promise<string> {
  return accessReceiptSchema.parse((await http.get('/access-receipt')).data).receipt;
}

/** A 422 means that the server has another key, as after restoring a backup from 1.0.0. */
export async function sendReceipt(
  http: AxiosInstance,
  receipt: string,
): Promise<{ isRevoked: boolean }> {
  const validateStatus = (status: number): boolean => status === 200 || status === 422;
  const { status, data } = await http.post('/auth/access-receipt', { receipt }, { validateStatus });
  return status === 422 ? { isRevoked: false } : receiptStatusSchema.parse(data);
}

export async function putPassword(http: AxiosInstance, change: PasswordChange): Promise<void> {
  await http.put('/me/password', change);
}

/** Returns the new code, which replaces the old one. */
export async function createRecoveryCode(http: AxiosInstance, password: string): Promise<string> {
  const response = await http.post('/me/recovery-code', { password });
  return recoveryCodeResponseSchema.parse(response.data).recoveryCode;
}
