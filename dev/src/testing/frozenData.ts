import type { User } from '@thrum/core/records';
import { createTestDatabase, signIn, startTestServer } from '@thrum/server/testing';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import type { LocalDatabaseOptions } from '@/services/database/openLocalDatabase';
import { TEST_LOGINS } from '../server/testLogins';
import { KeyValueFileStore } from '../standIns/KeyValueFileStore';
import { openLibsqlFile } from '../standIns/LibsqlDatabases';
import { TestPhone } from './TestPhone';

const DIRECTORY = fileURLToPath(new URL('../../frozen/1.0.0', import.meta.url));

interface FrozenVisit {
  patientName: string;
  visitId: string;
  status: string;
  grade: number | null;
  etiology: string | null;
  stage: string | null;
}

/** Both users, and what release 1.0.0 computed for each visit on the frozen phone. */
export const FROZEN_CLINIC = JSON.parse(readFileSync(join(DIRECTORY, 'expected.json'), 'utf8')) as {
  vet: User;
  staff: User;
  visits: FrozenVisit[];
};

function readPhoneFiles(directory: string): [string, Uint8Array][] {
  return readdirSync(join(DIRECTORY, 'phone', directory)).map((name) => [
    `${directory}/${name}`,
    readFileSync(join(DIRECTORY, 'phone', directory, name)),
  ]);
}

/** Returns an unmigrated copy of the frozen phone, for openTestDatabase. It ends with the test. */
export function copyFrozenPhone(): Pick<LocalDatabaseOptions, 'driver' | 'files' | 'clinicId'> {
  const directory = mkdtempSync(join(tmpdir(), 'thrum-frozen-'));
  const databasePath = join(directory, 'database.db');
  copyFileSync(join(DIRECTORY, 'phone/database.db'), databasePath);
  const driver = openLibsqlFile(databasePath);
  onTestFinished(async () => {
    await driver.close();
    rmSync(directory, { recursive: true });
  });
  return {
    // The connection stays open, so that TestPhone.restartApp can use it again.
    driver: { ...driver, close: () => Promise.resolve() },
    files: new KeyValueFileStore(new Map(['audio', 'reports'].flatMap(readPhoneFiles))),
    clinicId: FROZEN_CLINIC.vet.clinicId,
  };
}

/** Loads the frozen dump and starts the current server on it. Both end with the test. */
export async function startFrozenServer(
  options: Parameters<typeof startTestServer>[0] = {},
): ReturnType<typeof startTestServer> {
  const database = await createTestDatabase();
  onTestFinished(() => database.dropDatabase());
  await database.runQuery(readFileSync(join(DIRECTORY, 'server.sql'), 'utf8'));
  const server = await startTestServer({ ...options, database });
  onTestFinished(() => server.close());
  return server;
}

/** Signs the frozen vet in, on the frozen phone unless databaseOptions says otherwise. */
export async function launchFrozenPhone(
  serverUrl: string,
  databaseOptions: Partial<LocalDatabaseOptions> = copyFrozenPhone(),
): Promise<TestPhone> {
  const { token } = await signIn(serverUrl, TEST_LOGINS.vet);
  return TestPhone.launchApp({ serverUrl, token, user: FROZEN_CLINIC.vet }, databaseOptions);
}
