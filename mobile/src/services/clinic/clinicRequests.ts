import {
  activityPageSchema,
  inviteListSchema,
  inviteSchema,
  memberListSchema,
  type ActivityPage,
  type ClinicUpdate,
  type Invite,
  type MemberList,
  type MemberUpdate,
  type OpenInvite,
} from '@thrum/core/api';
import type { Role } from '@thrum/core/records';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

export async function fetchMemberList(
  http: AxiosInstance,
  config?: AxiosRequestConfig,
): Promise<MemberList> {
  return memberListSchema.parse((await http.get('/clinic/members', config)).data);
}

export async function putClinic(
  http: AxiosInstance,
  update: ClinicUpdate,
  config?: AxiosRequestConfig,
): Promise<void> {
  await http.put('/clinic', update, config);
}

export async function putMember(
  http: AxiosInstance,
  userId: string,
  update: MemberUpdate,
): Promise<void> {
  await http.put(`/clinic/members/${userId}`, update);
}

export async function removeMember(http: AxiosInstance, userId: string): Promise<void> {
  await http.delete(`/clinic/members/${userId}`);
}

export async function createInvite(http: AxiosInstance, role: Role): Promise<Invite> {
  return inviteSchema.parse((await http.post('/clinic/invites', { role })).data);
}

export async function fetchInvites(http: AxiosInstance): Promise<OpenInvite[]> {
  return inviteListSchema.parse((await http.get('/clinic/invites')).data).invites;
}

export async function revokeInvite(http: AxiosInstance, inviteId: string): Promise<void> {
  await http.delete(`/clinic/invites/${inviteId}`);
}

export async function fetchActivityPage(
  http: AxiosInstance,
  beforeId: number | null,
): Promise<ActivityPage> {
  const response = await http.get('/clinic/activity', { params: { before: beforeId } });
  return activityPageSchema.parse(response.data);
}
