import { randomBytes } from 'node:crypto';
import { INVALID_INVITE_CODE } from '@thrum/core/api';
import {
  ApiClient,
  createClinic,
  createTestDatabase,
  signIn,
  signUp,
  startTestServer,
} from '../testing';
import { ADMIN_DATABASE_URL, runQuery } from '../testing/adminDatabase';

// The backup holds an unused invite and a live token.
const originalDatabase = await createTestDatabase();
const originalServer = await startTestServer({ database: originalDatabase });
const vet = await createClinic(originalServer.url);
const invite = await vet.fetchJson('POST', '/clinic/invites', { role: 'vet' });
await originalServer.close();

const copyUrl = new URL(originalDatabase.url);
const copyName = `thrum_test_${randomBytes(8).toString('hex')}`;
await runQuery(
  ADMIN_DATABASE_URL,
  `create database ${copyName} template ${copyUrl.pathname.slice(1)}`,
);
copyUrl.pathname = copyName;
const restoredServer = await startTestServer({ database: { url: copyUrl.href } });
const restartedServer = await startTestServer({ database: originalDatabase });

afterAll(async () => {
  await Promise.all([restoredServer.close(), restartedServer.close()]);
  await originalDatabase.dropDatabase();
  await runQuery(ADMIN_DATABASE_URL, `drop database ${copyName} with (force)`);
});

async function joinClinic(server, inviteCode) {
  const client = await signUp(server.url);
  return (await client.sendRequest('PUT', '/me', { ...vet.user, inviteCode })).json();
}

describe('a restored database', () => {
  it('refuses an invite from the backup, which may have been used since', async () => {
    expect(await joinClinic(restoredServer, invite.code)).toMatchObject({
      code: INVALID_INVITE_CODE,
    });
  });

  it('refuses a token from the backup, which may have been revoked since', async () => {
    const response = await new ApiClient(restoredServer.url, vet.token).sendRequest('GET', '/me');

    expect(await response.json()).toMatchObject({ code: 'unauthorized' });
  });

  it('accepts a new sign-in and a new invite', async () => {
    const client = await signIn(restoredServer.url, vet.credentials);
    const { code } = await client.fetchJson('POST', '/clinic/invites', { role: 'vet' });

    expect(await joinClinic(restoredServer, code)).toMatchObject({ clinicId: vet.user.clinicId });
  });
});

describe('a restarted server', () => {
  it('accepts an earlier invite', async () => {
    expect(await joinClinic(restartedServer, invite.code)).toMatchObject({
      clinicId: vet.user.clinicId,
    });
  });
});
