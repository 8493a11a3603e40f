import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPatientFixture } from '@thrum/core/testing';
import { createClinic, createTestDatabase, signIn, startTestServer } from '../testing';

const MANUAL = readFileSync(
  new URL('../../../docs/running-the-server.md', import.meta.url),
  'utf8',
);
let database, directory;

/** Runs the first block of commands under a heading of the manual, as if pasted into a shell. */
function runDocumentedCommands(heading) {
  const [, commands] = new RegExp(`## ${heading}\n[^]*?\`\`\`sh\n([^]*?)\`\`\``).exec(MANUAL);
  execFileSync('sh', ['-c', commands], {
    cwd: directory,
    env: { ...process.env, DATABASE_URL: database.url },
    stdio: 'pipe',
  });
}

/** Stores one patient, makes a backup, and stores another. */
async function backUpClinic() {
  const server = await startTestServer({ database });
  const vet = await createClinic(server.url);
  await vet.pushRecord('patients', createPatientFixture({ id: 'before' }));
  runDocumentedCommands('Backup');
  await vet.pushRecord('patients', createPatientFixture({ id: 'after' }));
  await server.close();
  return vet.credentials;
}

async function listPatientIds(credentials) {
  const server = await startTestServer({ database });
  const { rows } = await (await signIn(server.url, credentials)).pullPage('patients');
  await server.close();
  return rows.map(({ id }) => id);
}

beforeEach(async () => {
  database = await createTestDatabase();
  directory = mkdtempSync(join(tmpdir(), 'thrum-backup-'));
});

afterEach(async () => {
  rmSync(directory, { recursive: true });
  await database.dropDatabase();
});

describe('the documented restore', () => {
  it('replaces a database that is in use with the backup', async () => {
    const credentials = await backUpClinic();

    runDocumentedCommands('Restore');

    expect(await listPatientIds(credentials)).toEqual(['before']);
  });

  it('leaves the database unchanged when the backup is truncated', async () => {
    const credentials = await backUpClinic();
    const dumpPath = join(directory, 'thrum.dump');
    writeFileSync(dumpPath, readFileSync(dumpPath).subarray(0, -200));

    expect(() => runDocumentedCommands('Restore')).toThrow();
    expect(await listPatientIds(credentials)).toEqual(['before', 'after']);
  });
});
