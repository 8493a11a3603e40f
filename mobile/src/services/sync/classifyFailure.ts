import { StorageFullError } from '../database/errors';
import { isTransientError } from '../http/httpErrors';
import type { NetworkMonitor } from '../network/NetworkMonitor';
import type { SyncStatus } from './SyncStatus';

export async function classifyFailure(
  error: unknown,
  network: NetworkMonitor,
): Promise<SyncStatus['failure']> {
  if (error instanceof StorageFullError) return 'storage_full';
  if (!isTransientError(error)) return 'unexpected';
  return (await network.isConnected()) ? 'server_unavailable' : 'offline';
}
