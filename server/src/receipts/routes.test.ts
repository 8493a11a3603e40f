import {
  addMember,
  ApiClient,
  backUpAccounts,
  createClinic,
  signIn,
  startTestServer,
} from '../testing';

const server = await startTestServer({ receiptSecret: 'the secret of the live server' });
afterAll(() => server.close());

const NEW_PASSWORD = 'a new password';

let vet, locum, restoreBackup;

beforeEach(async () => {
  vet = await createClinic(server.url);
  locum = await addMember(vet, { role: 'vet' });
  restoreBackup = await backUpAccounts(server.database);
});

function fetchReceipt(member) {
  return member.fetchJson('GET', '/access-receipt');
}

function sendReceipt(body) {
  return new ApiClient(server.url, '').sendRequest('POST', '/auth/access-receipt', body);
}

async function restoreAndSendReceipt(member) {
  const receipt = await fetchReceipt(member);
  await restoreBackup();
  await sendReceipt(receipt);
}

async function fetchAfterSignIn({ credentials }, path) {
  return (await signIn(server.url, credentials)).fetchJson('GET', path);
}

function removeLocum() {
  return vet.sendRequest('DELETE', `/clinic/members/${locum.user.id}`);
}

describe('a receipt that a restore has lost', () => {
  it('removes a member again, and lists that in the activity', async () => {
    await removeLocum();

    await restoreAndSendReceipt(vet);

    expect((await fetchAfterSignIn(locum, '/me')).clinicId).toBeNull();
    expect((await fetchAfterSignIn(vet, '/clinic/activity')).activities).toMatchObject([
      { action: 'member_removed_again', actorName: 'Sam Ortiz' },
    ]);
  });

  it('changes a role again, which an older receipt does not undo', async () => {
    const olderReceipt = await fetchReceipt(locum);
    await vet.sendRequest('PUT', `/clinic/members/${locum.user.id}`, { role: 'staff' });

    await restoreAndSendReceipt(vet);
    await sendReceipt(olderReceipt);

    expect((await fetchAfterSignIn(locum, '/me')).role).toBe('staff');
  });

  it('repeats the role change of a clinic’s only member', async () => {
    await removeLocum();
    const { displayName, clinicName } = vet.user;
    await vet.fetchJson('PUT', '/me', { displayName, clinicName, role: 'staff' });

    await restoreAndSendReceipt(vet);

    expect((await fetchAfterSignIn(vet, '/me')).role).toBe('staff');
  });

  it('changes a colleague’s password again', async () => {
    const { email, password } = locum.credentials;
    await locum.sendRequest('PUT', '/me/password', { password, newPassword: NEW_PASSWORD });

    await restoreAndSendReceipt(vet);

    await expect(signIn(server.url, { email, password })).rejects.toThrow();
    await expect(signIn(server.url, { email, password: NEW_PASSWORD })).resolves.toBeDefined();
  });

  it('deletes an account again', async () => {
    await locum.sendRequest('DELETE', '/me');

    await restoreAndSendReceipt(vet);

    await expect(signIn(server.url, locum.credentials)).rejects.toThrow();
  });

  it('renames the clinic again', async () => {
    await vet.sendRequest('PUT', '/clinic', { name: 'Hilltop Vets' });

    await restoreAndSendReceipt(locum);

    expect((await fetchAfterSignIn(vet, '/me')).clinicName).toBe('Hilltop Vets');
  });

  it('keeps the last member of the backup, who can invite the others', async () => {
    const newVet = await addMember(vet, { role: 'vet' });
    await removeLocum();
    await vet.sendRequest('DELETE', '/me');

    await restoreAndSendReceipt(newVet);

    expect((await fetchAfterSignIn(vet, '/me')).clinicId).toBe(vet.user.clinicId);
  });

  it('voids the sessions and invites of a disk snapshot', async () => {
    await vet.fetchJson('POST', '/clinic/invites', { role: 'vet' });
    restoreBackup = await backUpAccounts(server.database);

    await restoreAndSendReceipt(vet);

    expect((await locum.sendRequest('GET', '/me')).status).toBe(401);
    expect(await fetchAfterSignIn(vet, '/clinic/invites')).toEqual({ invites: [] });
  });

  it('voids the sessions of a disk snapshot that is rolled back twice', async () => {
    await restoreAndSendReceipt(vet);

    await restoreAndSendReceipt(await signIn(server.url, vet.credentials));

    expect((await locum.sendRequest('GET', '/me')).status).toBe(401);
  });

  it('signs nobody out after the first such receipt', async () => {
    const secondReceipt = await fetchReceipt(locum);
    await restoreAndSendReceipt(vet);
    const client = await signIn(server.url, vet.credentials);

    await sendReceipt(secondReceipt);

    expect((await client.sendRequest('GET', '/me')).status).toBe(200);
  });
});

describe('POST /auth/access-receipt', () => {
  it('changes nothing for a receipt that the server knows', async () => {
    const response = await sendReceipt(await fetchReceipt(vet));

    expect(await response.json()).toEqual({ isRevoked: false });
    expect((await vet.sendRequest('GET', '/me')).status).toBe(200);
  });

  it('answers 422 to a receipt from a server that has the database and not the secret', async () => {
    const otherServer = await startTestServer({ database: server.database });
    onTestFinished(() => otherServer.close());
    const receipt = await fetchReceipt(await signIn(otherServer.url, vet.credentials));

    expect((await sendReceipt(receipt)).status).toBe(422);
  });

  it.each([
    ['an empty receipt', () => ''],
    ['an altered receipt', (receipt) => `${receipt.slice(0, 40)}AAAA${receipt.slice(40)}`],
  ])('answers 422 to %s', async (_description, alterReceipt) => {
    const { receipt } = await fetchReceipt(vet);

    expect((await sendReceipt({ receipt: alterReceipt(receipt) })).status).toBe(422);
  });
});
