import { signUp, startTestServer } from '../testing';
import { AuthorizationFlow } from '../testing/AuthorizationFlow';
import { generateCredentials } from '../testing/testAccounts';

const rateLimits = {
  failuresPerAccountAndAddress: 2,
  failuresPerAddress: 4,
  failuresPerAccount: 4,
};
const server = await startTestServer({ rateLimits, trustedProxies: ['127.0.0.1'] });
const directServer = await startTestServer({ rateLimits, database: server.database });
afterAll(async () => {
  await directServer.close();
  await server.close();
});

const credentials = generateCredentials();
const wrongCredentials = { ...credentials, password: 'wrong password' };
await signUp(server.url, credentials);
beforeEach(async () => {
  await server.database.runQuery('delete from rate_limits');
});

function submitSignIn(fields, ipAddress = '127.0.0.1', { url } = server) {
  return new AuthorizationFlow(url).submitForm('authorize', fields, {
    'x-forwarded-for': ipAddress,
  });
}

/** Sends requestCount concurrent requests and returns their sorted statuses. */
async function collectStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.map((response) => response.status).sort();
}

describe('AttemptLimiter', () => {
  it('refuses the right password on another instance after too many failures', async () => {
    await collectStatuses(2, () => submitSignIn(wrongCredentials));

    const response = await submitSignIn(credentials, '127.0.0.1', directServer);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('does not count a successful sign-in', async () => {
    await collectStatuses(2, () => submitSignIn(credentials));

    expect((await submitSignIn(credentials)).status).toBe(303);
  });

  it('accepts more simultaneous correct sign-ins than any limit', async () => {
    const statuses = await collectStatuses(8, () => submitSignIn(credentials));

    expect(statuses).toEqual(Array(8).fill(303));
  });

  it('ends a lockout at every address when the password is reset', async () => {
    const account = generateCredentials();
    const client = await signUp(server.url, account);
    const { recoveryCode } = await client.fetchJson('POST', '/me/recovery-code', account);
    await collectStatuses(9, (index) =>
      submitSignIn({ ...account, password: 'wrong password' }, `192.0.2.${index % 3}`),
    );

    await new AuthorizationFlow(server.url).submitForm('recover', { ...account, recoveryCode });

    expect((await submitSignIn(account, '192.0.2.1')).status).toBe(303);
  });

  it('lets a colleague sign in from the address of a blocked user', async () => {
    const blockedCredentials = generateCredentials();
    await collectStatuses(8, () => submitSignIn(blockedCredentials));

    expect((await submitSignIn(credentials)).status).toBe(303);
  });

  it('lets the user sign in from another address', async () => {
    await collectStatuses(8, () => submitSignIn(wrongCredentials, '192.0.2.1'));

    expect((await submitSignIn(credentials, '192.0.2.2')).status).toBe(303);
  });

  it('limits failures for one account across addresses', async () => {
    const statuses = await collectStatuses(5, (index) =>
      submitSignIn(wrongCredentials, `192.0.2.${index}`),
    );

    expect(statuses).toEqual([422, 422, 422, 422, 429]);
  });

  it('limits failures from one IPv6 network across accounts', async () => {
    const statuses = await collectStatuses(5, (index) =>
      submitSignIn(generateCredentials(), `2001:db8::${index}`),
    );

    expect(statuses).toEqual([422, 422, 422, 422, 429]);
  });

  it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const statuses = await collectStatuses(3, (index) =>
      submitSignIn(wrongCredentials, `192.0.2.${index}`, directServer),
    );

    expect(statuses).toEqual([422, 422, 429]);
  });

  it('limits wrong recovery codes', async () => {
    const flow = new AuthorizationFlow(server.url);

    const statuses = await collectStatuses(3, () =>
      flow.submitForm('recover', { ...credentials, recoveryCode: 'AAAA' }),
    );

    expect(statuses).toEqual([422, 422, 429]);
  });

  it('limits wrong invite codes', async () => {
    const client = await signUp(server.url);
    const update = {
      displayName: 'Sam',
      inviteCode: 'AAAA-AAAA',
      termsAcceptedAt: new Date().toISOString(),
    };

    expect(await collectStatuses(3, () => client.sendRequest('PUT', '/me', update))).toEqual([
      422, 422, 429,
    ]);
  });

  it('limits sign-ups from one address', async () => {
    const limitedServer = await startTestServer({
      rateLimits: { signUpsPerAddress: 1 },
      database: server.database,
    });
    onTestFinished(() => limitedServer.close());
    const flow = new AuthorizationFlow(limitedServer.url);

    expect(
      await collectStatuses(2, () => flow.submitForm('sign-up', generateCredentials())),
    ).toEqual([200, 429]);
  });
});
