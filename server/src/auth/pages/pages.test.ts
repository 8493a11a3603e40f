import { createClinic, generateCredentials, signUp, startTestServer } from '../../testing';
import { AuthorizationFlow } from '../../testing/AuthorizationFlow';

const openServer = await startTestServer();
const server = await startTestServer({
  database: openServer.database,
  isSignUpClosed: true,
  operator: { name: 'Hill & Dale <Vets>', contact: 'privacy@example.com' },
});
afterAll(async () => {
  await server.close();
  await openServer.close();
});

describe('closed sign-up', () => {
  const flow = new AuthorizationFlow(server.url);

  it.each([{}, { inviteCode: 'AAAA-AAAA' }])('creates no account for %o', async (fields) => {
    const credentials = generateCredentials();

    await flow.submitForm('sign-up', { ...credentials, ...fields });

    expect((await flow.submitForm('authorize', credentials)).status).toBe(422);
  });

  it('admits a colleague with an invite code', async () => {
    const vet = await createClinic(openServer.url);
    const { code: inviteCode } = await vet.fetchJson('POST', '/clinic/invites', { role: 'staff' });
    const client = await signUp(server.url, { ...generateCredentials(), inviteCode });

    const profile = await client.fetchJson('PUT', '/me', { ...vet.user, inviteCode });

    expect(profile.clinicId).toBe(vet.user.clinicId);
  });

  it('refuses a new clinic from an account that has none', async () => {
    const credentials = generateCredentials();
    await signUp(openServer.url, credentials);
    const client = await flow.createClient('authorize', credentials);

    const response = await client.sendRequest('PUT', '/me', { displayName: 'Jo' });

    expect(await response.json()).toMatchObject({ code: 'sign_up_closed' });
  });
});

describe('the privacy page', () => {
  it('names the operator and their contact, as text', async () => {
    const page = await (await fetch(`${server.url}/auth/privacy`)).text();

    expect(page).toContain('Hill &amp; Dale &lt;Vets&gt;');
    expect(page).toContain('privacy@example.com');
  });
});

describe('the account deletion page', () => {
  function submitDeletion(fields) {
    const body = new URLSearchParams({ confirmation: ' Delete ', ...fields });
    return fetch(`${server.url}/auth/delete-account`, { method: 'POST', body });
  }

  it('deletes the account, and tells its phones', async () => {
    const vet = await createClinic(openServer.url);

    await submitDeletion(vet.credentials);

    const response = await vet.sendRequest('GET', '/me');
    expect(await response.json()).toMatchObject({ code: 'account_deleted' });
  });

  it.each([{ password: 'wrong password' }, { confirmation: '' }])(
    'keeps the account for %o',
    async (fields) => {
      const vet = await createClinic(openServer.url);

      await submitDeletion({ ...vet.credentials, ...fields });

      expect((await vet.sendRequest('GET', '/me')).status).toBe(200);
    },
  );
});
