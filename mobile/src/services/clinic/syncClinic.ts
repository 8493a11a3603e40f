import type { MemberList } from '@thrum/core/api';
import { canManageClinic } from '@thrum/core/clinic';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { putProfile } from '../auth/accountRequests';
import type { Repositories } from '../database/Repositories';
import { logError } from '../diagnostics/log';
import { getErrorStatus, isTransientError } from '../http/httpClient';
import type { ClinicEdits } from './clinicEdits';
import { fetchMemberList, putClinic } from './clinicRequests';

interface ClinicSyncContext {
  repositories: Repositories;
  http: AxiosInstance;
  userId: string;
  requestConfig?: AxiosRequestConfig;
}

/** Throws when the token now belongs to another clinic, which must not receive these records. */
async function pullClinic(
  context: ClinicSyncContext,
  clinicId: string,
  sentEdits?: ClinicEdits,
): Promise<MemberList> {
  const { repositories, http, requestConfig } = context;
  const memberList = await fetchMemberList(http, requestConfig);
  const { clinic, members, formerMembers } = memberList;
  if (clinic !== undefined) {
    if (clinic.id !== clinicId) {
      throw new Error(`clinic.id must be ${clinicId}, received ${clinic.id}`);
    }
    await repositories.clinic.saveDetails({ ...clinic, formerMembers }, sentEdits);
  }
  await repositories.members.replaceMembers(members);
  return memberList;
}

/** Returns false when the server refuses the request, so that a refused edit blocks no record. */
async function isAccepted(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (getErrorStatus(error) === null || isTransientError(error)) throw error;
    logError('send clinic edits', error);
    return false;
  }
}

/** Returns the edits that the server accepted. Only changed fields are sent, so others' edits stay. */
async function pushEdits(
  { http, userId, requestConfig }: ClinicSyncContext,
  { members }: MemberList,
  { displayName, ...managerEdits }: ClinicEdits,
): Promise<ClinicEdits> {
  const acceptedEdits: ClinicEdits = {};
  if (
    displayName !== undefined &&
    (await isAccepted(putProfile(http, { displayName }, requestConfig)))
  ) {
    acceptedEdits.displayName = displayName;
  }

  const isManager = members.some((member) => member.id === userId && canManageClinic(member));
  if (!isManager || Object.keys(managerEdits).length === 0) return acceptedEdits;
  const { clinicName: name, ...settings } = managerEdits;
  const isClinicUpdated = await isAccepted(putClinic(http, { name, settings }, requestConfig));
  return isClinicUpdated ? { ...acceptedEdits, ...managerEdits } : acceptedEdits;
}

/** Sends the pending profile and clinic edits, and stores the clinic and its members. */
export async function syncClinic(context: ClinicSyncContext): Promise<MemberList> {
  const { clinic } = context.repositories;
  const { id: clinicId, pendingEdits } = await clinic.getClinic();
  const memberList = await pullClinic(context, clinicId);
  const acceptedEdits = await pushEdits(context, memberList, pendingEdits);
  if (Object.keys(acceptedEdits).length === 0) return memberList;

  // The new values are stored before the edits are removed, so that the old ones never reappear.
  const updatedMemberList = await pullClinic(context, clinicId, acceptedEdits);
  await clinic.removePendingEdits(acceptedEdits);
  return updatedMemberList;
}
