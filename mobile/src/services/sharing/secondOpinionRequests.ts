import {
  secondOpinionLinkSchema,
  secondOpinionListSchema,
  type SecondOpinion,
  type SecondOpinionRequest,
} from '@thrum/core/api';
import type { AxiosInstance } from 'axios';
import type { Account } from '../auth/account';
import { getUtcOffsetMinutes } from './exportRecords';

/** Sends this phone's changes first, so that the page shows what the vet sees. Returns the URL. */
export async function createSecondOpinion(
  { sync, http }: Account,
  request: Omit<SecondOpinionRequest, 'utcOffsetMinutes'>,
): Promise<string> {
  await sync.sendPendingChanges();
  const body = { ...request, utcOffsetMinutes: getUtcOffsetMinutes() };
  const response = await http.post('/second-opinions', body);
  return http.getUri({ url: secondOpinionLinkSchema.parse(response.data).path });
}

export async function fetchSecondOpinions(http: AxiosInstance): Promise<SecondOpinion[]> {
  return secondOpinionListSchema.parse((await http.get('/second-opinions')).data).secondOpinions;
}

export async function revokeSecondOpinion(http: AxiosInstance, id: string): Promise<void> {
  await http.delete(`/second-opinions/${id}`);
}
