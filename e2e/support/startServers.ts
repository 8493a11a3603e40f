import { createTestDatabase } from '@thrum/server/testing';
import { createDevelopmentServer } from '../../dev/src/server/createDevelopmentServer';
import { serveBrowserBuild } from '../../dev/src/tooling/serveBrowserBuild';

/**
 * Starts the server on a new database, and builds the browser preview unless PREVIEW_URL names a
 * running one. Publishes both addresses in the environment and returns the teardown function.
 */
export default async function startServers(): Promise<() => Promise<void>> {
  const preview = process.env.PREVIEW_URL
    ? { url: process.env.PREVIEW_URL, close: async () => {} }
    : await serveBrowserBuild();
  const database = await createTestDatabase();
  const server = await createDevelopmentServer(database.url, [preview.url]);
  process.env.PREVIEW_URL = preview.url;
  process.env.SERVER_URL = await server.listen({ host: '127.0.0.1', port: 0 });

  return async () => {
    await preview.close();
    await server.close();
    await database.dropDatabase();
  };
}
