import { randomUUID } from 'node:crypto';
import type { Invite } from '@thrum/core/api';
import type { Role, User } from '@thrum/core/records';
import type { Credentials } from '../auth/accounts';
import type { ApiClient } from './ApiClient';
import { AuthorizationFlow } from './AuthorizationFlow';

export interface TestMember extends ApiClient {
  user: User;
  credentials: Credentials;
}

interface MemberOptions extends Partial<Pick<User, 'displayName' | 'role' | 'clinicName'>> {
  credentials?: Credentials;
}

export function generateCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

/** Creates an account that has not completed onboarding. */
export function signUp(serverUrl: string, credentials = generateCredentials()): Promise<ApiClient> {
  return new AuthorizationFlow(serverUrl).createClient('sign-up', { ...credentials });
}

export function signIn(serverUrl: string, credentials: Credentials): Promise<ApiClient> {
  return new AuthorizationFlow(serverUrl).createClient('authorize', { ...credentials });
}

async function onboardMember(
  serverUrl: string,
  { credentials = generateCredentials(), ...profile }: MemberOptions & { inviteCode?: string },
): Promise<TestMember> {
  const client = await signUp(serverUrl, credentials);
  const user = await client.fetchJson<User>('PUT', '/me', {
    ...profile,
    termsAcceptedAt: new Date().toISOString(),
  });
  return Object.assign(client, { user, credentials });
}

/** Returns the creator of a new clinic, by default a vet. */
export function createClinic(serverUrl: string, options: MemberOptions = {}): Promise<TestMember> {
  return onboardMember(serverUrl, {
    displayName: 'Dr Anna Lee',
    role: 'vet',
    clinicName: 'Riverside Veterinary Clinic',
    ...options,
  });
}

export async function createInviteCode(inviter: ApiClient, role: Role = 'staff'): Promise<string> {
  return (await inviter.fetchJson<Invite>('POST', '/clinic/invites', { role })).code;
}

/** Returns the response body. It requests the vet role, which the invite must override. */
export async function submitInviteCode(client: ApiClient, inviteCode: string): Promise<unknown> {
  const termsAcceptedAt = new Date().toISOString();
  const update = { displayName: 'Jo', role: 'vet', inviteCode, termsAcceptedAt };
  return (await client.sendRequest('PUT', '/me', update)).json();
}

/** Returns a new member of the clinic of inviter, by default staff. */
export async function addMember(
  inviter: ApiClient,
  { role = 'staff', ...options }: MemberOptions = {},
): Promise<TestMember> {
  return onboardMember(inviter.serverUrl, {
    displayName: 'Sam Ortiz',
    inviteCode: await createInviteCode(inviter, role),
    ...options,
  });
}
