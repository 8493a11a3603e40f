import { getTransferTimeoutMs, REVISION_LOST_CODE } from '@thrum/core/api';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { lt } from 'drizzle-orm';
import type { Orm } from '../database/Connection';
import { clinic } from '../database/schema';
import { getErrorResponse } from '../http/httpClient';
import type { SyncContext } from './syncResources';

export async function readSyncState(
  orm: Orm,
): Promise<{ lastRevision: number; lastSyncedAtMs: number }> {
  const [state] = await orm
    .select({ lastRevision: clinic.lastRevision, lastSyncedAtMs: clinic.lastSyncedAtMs })
    .from(clinic);
  return state;
}

/** Call it in the transaction that stores what the server did at revision. */
export async function raiseLastRevision(orm: Orm, revision: number): Promise<void> {
  await orm.update(clinic).set({ lastRevision: revision }).where(lt(clinic.lastRevision, revision));
}

/** Returns true when the server was restored, which the next run repairs. */
export function isRevisionLostError(error: unknown): boolean {
  return getErrorResponse(error)?.code === REVISION_LOST_CODE;
}

/**
 * Sends a request that transfers about byteCount bytes. It carries the last revision, so that a
 * restored server refuses it instead of mixing the history that it lost with a new one.
 */
export async function sendSyncRequest(
  { database, http, signal }: SyncContext,
  byteCount: number,
  { params, ...config }: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  const { lastRevision } = await database.connection.runQuery(readSyncState);
  return http.request({
    ...config,
    params: { ...params, lastRevision: Math.max(lastRevision, params?.cursor ?? 0) },
    signal,
    timeout: getTransferTimeoutMs(byteCount),
  });
}
