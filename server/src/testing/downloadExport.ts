import { unzipSync } from 'fflate';
import type { ApiClient } from './ApiClient';

/** Returns the files of GET /clinic/export by name. Throws unless the status is 200. */
export async function downloadExport(
  client: ApiClient,
  query = '',
): Promise<Record<string, Uint8Array>> {
  const response = await client.sendRequest('GET', `/clinic/export${query}`);
  if (!response.ok) throw new Error(`GET /clinic/export${query} returned ${response.status}`);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}
