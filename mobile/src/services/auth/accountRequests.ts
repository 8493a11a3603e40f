import {
  inviteSchema,
  memberListSchema,
  OAUTH_CLIENT_ID,
  profileSchema,
  sessionResponseSchema,
  type Invite,
  type MemberList,
  type Profile,
  type ProfileUpdate,
} from '@thrum/core/api';
import type { Role } from '@thrum/core/records';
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

export async function putProfile(http: AxiosInstance, update: ProfileUpdate): Promise<Profile> {
  return profileSchema.parse((await http.put('/me', update)).data);
}

export async function deleteProfile(http: AxiosInstance): Promise<void> {
  await http.delete('/me');
}

export async function fetchMemberList(
  http: AxiosInstance,
  config?: AxiosRequestConfig,
): Promise<MemberList> {
  return memberListSchema.parse((await http.get('/clinic/members', config)).data);
}

export async function removeMember(http: AxiosInstance, userId: string): Promise<void> {
  await http.delete(`/clinic/members/${userId}`);
}

export async function createInvite(http: AxiosInstance, role: Role): Promise<Invite> {
  return inviteSchema.parse((await http.post('/clinic/invites', { role })).data);
}
