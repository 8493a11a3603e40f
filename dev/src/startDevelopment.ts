import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { ensureDatabase } from '@thrum/server/testing';
import { API_PORT, METRO_PORT } from './ports';
import { createDevelopmentServer } from './server/createDevelopmentServer';
import { seedClinic } from './server/seedClinic';
import { TEST_LOGINS } from './server/testLogins';
import { runExpo } from './tooling/runExpo';

const DATABASE_NAME = 'thrum_dev';
const PREVIEW_URLS = [`http://localhost:${METRO_PORT}`, `http://127.0.0.1:${METRO_PORT}`];

function exitWithMessage(error: Error): never {
  console.error(`Thrum cannot start: ${error.message}`);
  process.exit(1);
}

function getLanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  return (
    interfaces.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

const databaseUrl = await ensureDatabase(DATABASE_NAME).catch(exitWithMessage);
const server = await createDevelopmentServer(databaseUrl, PREVIEW_URLS);
// All interfaces, so that a phone on the same network can connect.
await server.listen({ host: '0.0.0.0', port: API_PORT }).catch(exitWithMessage);
await seedClinic(`http://127.0.0.1:${API_PORT}`).catch(exitWithMessage);

console.log(`
Thrum is starting.

  Browser   ${PREVIEW_URLS[0]}
  Phone     open http://${getLanAddress()}:${METRO_PORT} in a development build (docs/building-for-a-phone.md)
  Server    http://localhost:${API_PORT}

  Vet       ${TEST_LOGINS.vet.email} / ${TEST_LOGINS.vet.password}
  Staff     ${TEST_LOGINS.staff.email} / ${TEST_LOGINS.staff.password}
`);

const metro = runExpo(['start', '--dev-client', '--port', String(METRO_PORT)]);
process.once('SIGTERM', () => metro.kill());
const [exitCode] = await once(metro, 'exit');
await server.close();
process.exitCode = exitCode;
