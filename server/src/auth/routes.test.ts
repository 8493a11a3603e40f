import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { APP_REDIRECT_URI } from '@thrum/core/api';
import { createClinic, signIn, signUp, startTestServer } from '../testing';
import { AuthorizationFlow, readAuthorizationCode } from '../testing/AuthorizationFlow';
import { generateCredentials } from '../testing/testAccounts';

const server = await startTestServer();
afterAll(() => server.close());

const flow = new AuthorizationFlow(server.url);
const credentials = generateCredentials();
await signUp(server.url, credentials);

async function issueCode() {
  return readAuthorizationCode(await flow.submitForm('authorize', credentials));
}

async function readRecoveryCode(response) {
  return /id="recovery-code">([\w-]+)/.exec(await response.text())?.[1];
}

/** Returns fields with the hidden field of a newly opened form. */
async function fillForm(path, fields) {
  const page = await (await fetch(flow.getFormUrl(path))).text();
  return { ...fields, newRecoveryCode: /name="newRecoveryCode" value="([\w-]+)"/.exec(page)[1] };
}

async function createRecoverableAccount() {
  const account = generateCredentials();
  const recoveryCode = await readRecoveryCode(await flow.submitForm('sign-up', account));
  return { ...account, recoveryCode };
}

describe('the sign-in page', () => {
  it('redirects to the app with a code and the state', async () => {
    const response = await new AuthorizationFlow(server.url, { state: 'a b&c' }).submitForm(
      'authorize',
      credentials,
    );

    expect(response.headers.get('location')).toMatch(/^thrum:\/\/auth\?code=\w+&state=a%20b%26c$/);
  });

  it('accepts an email in another case and with spaces around it', async () => {
    const client = await signIn(server.url, {
      ...credentials,
      email: ` ${credentials.email.toUpperCase()} `,
    });

    expect(await client.fetchJson('GET', '/me')).toMatchObject({ authSubject: credentials.email });
  });

  it('accepts an internationalized domain in Unicode and in Punycode', async () => {
    await signUp(server.url, { ...credentials, email: 'anna@Tierärzte.de' });

    const client = await signIn(server.url, { ...credentials, email: 'anna@xn--tierrzte-3za.de' });

    expect(await client.fetchJson('GET', '/me')).toMatchObject({
      authSubject: 'anna@tierärzte.de',
    });
  });

  it.each([{ password: 'wrong password' }, { email: 'unknown@example.com' }])(
    'refuses %o',
    async (override) => {
      const response = await flow.submitForm('authorize', { ...credentials, ...override });

      expect(response.status).toBe(422);
      expect(await response.text()).toContain('That email and password don’t match.');
    },
  );

  it.each([
    { redirect_uri: 'https://example.com/callback' },
    { redirect_uri: `${APP_REDIRECT_URI}/other` },
    { client_id: 'other' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
  ])('shows an error page and does not redirect for %o', async (query) => {
    const response = await new AuthorizationFlow(server.url, query).submitForm(
      'authorize',
      credentials,
    );

    expect(response.status).toBe(422);
    expect(await response.text()).toContain('This sign-in link doesn’t work');
  });

  it('shows a submitted email as text and omits the password', async () => {
    const response = await flow.submitForm('authorize', {
      email: '"><b>',
      password: 'secret-value',
    });
    const page = await response.text();

    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"');
    expect(page).not.toContain('secret-value');
  });

  it('sends headers that allow the redirect to the app, a popup and plain HTTP', async () => {
    const { headers } = await fetch(flow.getFormUrl('authorize'));

    expect(headers.get('content-security-policy')).toContain("form-action 'self' thrum:");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    expect(headers.has('cross-origin-opener-policy')).toBe(false);
  });
});

describe('sign-up', () => {
  it('refuses a password under 8 characters', async () => {
    const response = await flow.submitForm('sign-up', {
      ...generateCredentials(),
      password: '1234567',
    });

    expect(await response.text()).toContain('Use at least 8 characters');
  });

  it('refuses an email that has an account', async () => {
    const response = await flow.submitForm('sign-up', {
      ...credentials,
      password: 'another password',
    });

    expect(response.status).toBe(409);
  });

  it('shows a recovery code again when it is repeated before onboarding', async () => {
    const response = await flow.submitForm('sign-up', credentials);

    expect(await response.text()).toContain('Account created');
  });

  it('shows the same recovery code when its result is reloaded', async () => {
    const fields = await fillForm('sign-up', generateCredentials());
    await flow.submitForm('sign-up', fields);

    const reloadResponse = await flow.submitForm('sign-up', fields);

    expect(await readRecoveryCode(reloadResponse)).toBe(fields.newRecoveryCode);
  });

  it('does not carry a submitted recovery code into the form that it shows again', async () => {
    const fields = await fillForm('sign-up', { email: 'anna', password: '' });

    const response = await flow.submitForm('sign-up', fields);

    expect(await response.text()).not.toContain(fields.newRecoveryCode);
  });

  it('does not replace the recovery code after onboarding', async () => {
    const member = await createClinic(server.url);

    expect((await flow.submitForm('sign-up', member.credentials)).status).toBe(409);
  });
});

describe('recovery', () => {
  it('replaces the password, given the code in lower case with spaces', async () => {
    const account = await createRecoverableAccount();
    const recoveryCode = account.recoveryCode.toLowerCase().replaceAll('-', ' ');

    await flow.submitForm('recover', { ...account, recoveryCode, password: 'new password' });

    expect((await flow.submitForm('authorize', account)).status).toBe(422);
    expect(
      (await flow.submitForm('authorize', { ...account, password: 'new password' })).status,
    ).toBe(303);
  });

  it('revokes existing sessions', async () => {
    const account = await createRecoverableAccount();
    const client = await signIn(server.url, account);

    await flow.submitForm('recover', account);

    expect((await client.sendRequest('GET', '/me')).status).toBe(401);
  });

  it('shows the same new code when its result is reloaded', async () => {
    const fields = await fillForm('recover', await createRecoverableAccount());
    await flow.submitForm('recover', fields);

    const reloadResponse = await flow.submitForm('recover', fields);

    expect(await readRecoveryCode(reloadResponse)).toBe(fields.newRecoveryCode);
  });

  it('accepts a code from the operator’s command', async () => {
    const { credentials: account } = await createClinic(server.url);
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/auth/issueRecoveryCode.ts', account.email.toUpperCase()],
      { env: { DATABASE_URL: server.database.url } },
    );

    const response = await flow.submitForm('recover', { ...account, recoveryCode: stdout });

    expect(response.status).toBe(200);
  });

  it('refuses a used code', async () => {
    const account = await createRecoverableAccount();
    await flow.submitForm('recover', account);

    expect((await flow.submitForm('recover', account)).status).toBe(422);
  });

  it('refuses the code of another account', async () => {
    const { recoveryCode } = await createRecoverableAccount();

    expect((await flow.submitForm('recover', { ...credentials, recoveryCode })).status).toBe(422);
  });
});

describe('POST /auth/session', () => {
  it('accepts a JSON body', async () => {
    // The verifier and challenge of RFC 7636, appendix B.
    const codeVerifier = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
    const rfcFlow = new AuthorizationFlow(server.url, {
      code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    });
    const code = await readAuthorizationCode(await rfcFlow.submitForm('authorize', credentials));

    const response = await fetch(`${server.url}/auth/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ code, code_verifier: codeVerifier, redirect_uri: APP_REDIRECT_URI }),
    });

    expect(await response.json()).toEqual({
      access_token: expect.any(String),
      token_type: 'Bearer',
    });
  });

  it('accepts a code once, even in concurrent requests', async () => {
    const code = await issueCode();

    const responses = await Promise.all([flow.exchangeCode(code), flow.exchangeCode(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a wrong verifier', async () => {
    const response = await flow.exchangeCode(await issueCode(), { code_verifier: 'a'.repeat(43) });

    expect(await response.json()).toMatchObject({ error: 'invalid_grant' });
  });

  it('refuses another redirect URI', async () => {
    const response = await flow.exchangeCode(await issueCode(), {
      redirect_uri: 'https://example.com',
    });

    expect(response.status).toBe(400);
  });

  it('refuses an expired code', async () => {
    const code = await issueCode();
    await server.database.runQuery(
      "update authorization_codes set expires_at = now() - interval '1 minute'",
    );

    expect((await flow.exchangeCode(code)).status).toBe(400);
  });
});

describe('a session', () => {
  it('ends at sign-out, on that phone only', async () => {
    const [firstPhone, secondPhone] = [
      await signIn(server.url, credentials),
      await signIn(server.url, credentials),
    ];

    await firstPhone.sendRequest('DELETE', '/auth/session');

    expect((await firstPhone.sendRequest('GET', '/me')).status).toBe(401);
    expect((await secondPhone.sendRequest('GET', '/me')).status).toBe(200);
  });

  it('expires when unused', async () => {
    const client = await signIn(server.url, credentials);
    await server.database.runQuery("update sessions set expires_at = now() - interval '1 minute'");

    expect((await client.sendRequest('GET', '/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    const client = await signIn(server.url, credentials);
    await server.database.runQuery("update sessions set expires_at = now() + interval '1 day'");

    await client.sendRequest('GET', '/me');

    expect(
      await server.database.runQuery(
        "select from sessions where expires_at > now() + interval '29 days'",
      ),
    ).toHaveLength(1);
  });

  it('leaves no secret in the database as plain text', async () => {
    const account = await createRecoverableAccount();
    const { token } = await signIn(server.url, account);

    const storedText = JSON.stringify(
      await server.database.runQuery('select * from users join sessions on user_id = id'),
    );

    expect(storedText).toContain(account.email);
    for (const secret of [token, account.password, account.recoveryCode]) {
      expect(storedText).not.toContain(secret);
    }
  });
});
