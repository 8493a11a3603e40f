import { addMember, createClinic, signIn, signUp, startTestServer } from '../testing';
import { AuthorizationFlow } from '../testing/AuthorizationFlow';
import { seedVisit } from '../testing/testRecords';

const server = await startTestServer();
afterAll(() => server.close());

const onboarding = {
  displayName: 'Sam Ortiz',
  role: 'staff',
  clinicName: 'Hill Vets',
  termsAcceptedAt: '2027-01-08T09:30:00.000Z',
};

/** Returns the names of the tables in which any row contains text. */
async function listTablesContaining(text) {
  const rows = await server.database.runQuery(
    `select tablename from pg_tables where schemaname = 'public'
     and strpos(table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, false, '')::text, $1) > 0`,
    [text],
  );
  return rows.map((row) => row.tablename);
}

describe('GET /me', () => {
  it('returns no clinic before onboarding', async () => {
    const client = await signUp(server.url);

    expect(await client.fetchJson('GET', '/me')).toMatchObject({
      clinicId: null,
      termsAcceptedAt: null,
    });
  });
});

describe('PUT /me', () => {
  it('creates a clinic at onboarding', async () => {
    const client = await signUp(server.url);

    await client.fetchJson('PUT', '/me', onboarding);

    expect(await client.fetchJson('GET', '/me')).toMatchObject({
      ...onboarding,
      isClinicCreator: true,
    });
  });

  it.each(['role', 'clinicName', 'termsAcceptedAt'])(
    'refuses onboarding without %s',
    async (field) => {
      const client = await signUp(server.url);

      const response = await client.sendRequest('PUT', '/me', {
        ...onboarding,
        [field]: undefined,
      });

      expect(await response.json()).toEqual({
        code: 'invalid_request',
        message: expect.stringContaining(field),
      });
    },
  );

  it('creates one clinic for two concurrent requests', async () => {
    const client = await signUp(server.url);

    const [firstProfile, secondProfile] = await Promise.all([
      client.fetchJson('PUT', '/me', onboarding),
      client.fetchJson('PUT', '/me', onboarding),
    ]);

    expect(secondProfile).toEqual(firstProfile);
  });

  it('does not join a clinic that has the same name', async () => {
    const [firstVet, secondVet] = [await createClinic(server.url), await createClinic(server.url)];

    expect(secondVet.user.clinicId).not.toBe(firstVet.user.clinicId);
  });

  it('renames the clinic for every member', async () => {
    const vet = await createClinic(server.url);
    const staff = await addMember(vet);

    await vet.fetchJson('PUT', '/me', { displayName: 'Dr Lee', clinicName: 'Hill Vets' });

    expect(await staff.fetchJson('GET', '/me')).toEqual({ ...staff.user, clinicName: 'Hill Vets' });
  });

  it('stores the settings of a new clinic', async () => {
    const client = await signUp(server.url);
    const clinicSettings = { weightUnit: 'lb', paperSize: 'letter' };

    await client.fetchJson('PUT', '/me', { ...onboarding, clinicSettings });

    const { clinic } = await client.fetchJson('GET', '/clinic/members');
    expect(clinic.settings).toEqual(clinicSettings);
  });

  it('does not join an existing clinic through lostClinicId', async () => {
    const { clinicId } = (await createClinic(server.url)).user;
    const client = await signUp(server.url);

    const response = await client.sendRequest('PUT', '/me', {
      ...onboarding,
      lostClinicId: clinicId,
    });

    expect(await response.json()).toMatchObject({ code: 'clinic_exists' });
  });

  it('refuses a new clinic name from staff', async () => {
    const staff = await addMember(await createClinic(server.url));

    const response = await staff.sendRequest('PUT', '/me', onboarding);

    expect(response.status).toBe(403);
  });

  it('accepts the unchanged clinic name from staff', async () => {
    const staff = await addMember(await createClinic(server.url));

    const response = await staff.sendRequest('PUT', '/me', { ...staff.user, displayName: 'Jo' });

    expect(response.status).toBe(200);
  });

  it.each(['\u200B\u200D', '\u3164', '\u2800 \u2800', '\u202E\uFE0F'])(
    'refuses the invisible name %j',
    async (displayName) => {
      const client = await signUp(server.url);

      const response = await client.sendRequest('PUT', '/me', { ...onboarding, displayName });

      expect(response.status).toBe(422);
    },
  );

  it('lets a sole member change role', async () => {
    const staff = await createClinic(server.url, { role: 'staff' });

    await staff.fetchJson('PUT', '/me', { displayName: 'Sam', role: 'vet' });

    expect(await staff.fetchJson('GET', '/me')).toMatchObject({ role: 'vet' });
  });

  it('refuses a role change by a creator who has colleagues', async () => {
    const staff = await createClinic(server.url, { role: 'staff' });
    await addMember(staff);

    expect(
      (await staff.sendRequest('PUT', '/me', { displayName: 'Sam', role: 'vet' })).status,
    ).toBe(403);
  });
});

describe('PUT /me/password', () => {
  const newPassword = 'a new password';

  function changePassword(client, password = client.credentials.password) {
    return client.sendRequest('PUT', '/me/password', { password, newPassword });
  }

  it('replaces the password', async () => {
    const vet = await createClinic(server.url);

    await changePassword(vet);

    await expect(signIn(server.url, vet.credentials)).rejects.toThrow('422');
    await signIn(server.url, { ...vet.credentials, password: newPassword });
  });

  it('signs out only the other phones', async () => {
    const vet = await createClinic(server.url);
    const otherPhone = await signIn(server.url, vet.credentials);

    await changePassword(vet);

    expect((await otherPhone.sendRequest('GET', '/me')).status).toBe(401);
    expect((await vet.sendRequest('GET', '/me')).status).toBe(200);
  });

  it('refuses a wrong current password', async () => {
    const response = await changePassword(await createClinic(server.url), 'wrong password');

    expect(await response.json()).toMatchObject({ code: 'wrong_password' });
  });
});

describe('POST /me/recovery-code', () => {
  it('returns a code that resets the password', async () => {
    const { credentials } = await createClinic(server.url);
    const client = await signIn(server.url, credentials);

    const { recoveryCode } = await client.fetchJson('POST', '/me/recovery-code', credentials);

    const flow = new AuthorizationFlow(server.url);
    expect((await flow.submitForm('recover', { ...credentials, recoveryCode })).status).toBe(200);
  });

  it('refuses a wrong password', async () => {
    const vet = await createClinic(server.url);

    const response = await vet.sendRequest('POST', '/me/recovery-code', { password: 'wrong' });

    expect(response.status).toBe(422);
  });
});

describe('DELETE /me', () => {
  it('is checked by a search that finds the rows of a clinic', async () => {
    const vet = await createClinic(server.url);

    await seedVisit(vet);

    expect(await listTablesContaining(vet.user.clinicId)).toContain('recordings');
  });

  it('leaves no row of the last member or their clinic', async () => {
    const vet = await createClinic(server.url);
    await seedVisit(vet);
    await vet.fetchJson('POST', '/clinic/invites', { role: 'vet' });

    await vet.sendRequest('DELETE', '/me');

    expect(await listTablesContaining(vet.user.clinicId)).toEqual([]);
    expect(await listTablesContaining(vet.user.id)).toEqual([]);
  });

  it('answers its token with account_deleted, even after expired sessions are purged', async () => {
    const vet = await createClinic(server.url);
    await vet.sendRequest('DELETE', '/me');
    await server.database.runQuery(
      "update sessions set expires_at = 'epoch' where user_id is null",
    );
    await signUp(server.url);

    const response = await vet.sendRequest('GET', '/me');

    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({ code: 'account_deleted' });
  });

  it('leaves the records and audio with the remaining members', async () => {
    const vet = await createClinic(server.url);
    const staff = await addMember(vet);
    await seedVisit(vet);

    await vet.sendRequest('DELETE', '/me');

    expect(await listTablesContaining(vet.credentials.email)).toEqual([]);
    expect((await staff.sendRequest('GET', '/recordings/recording-1/audio')).status).toBe(200);
  });

  it('leaves the name with the remaining members', async () => {
    const vet = await createClinic(server.url);
    const staff = await addMember(vet);

    await vet.sendRequest('DELETE', '/me');

    expect((await staff.fetchJson('GET', '/clinic/members')).formerMembers).toMatchObject([
      { id: vet.user.id, displayName: vet.user.displayName },
    ]);
  });

  it('lets the longest-standing member manage a clinic that has only staff left', async () => {
    const vet = await createClinic(server.url);
    const [firstNurse, secondNurse] = [await addMember(vet), await addMember(vet)];

    await vet.sendRequest('DELETE', '/me');

    expect(await firstNurse.fetchJson('GET', '/me')).toMatchObject({ isClinicCreator: true });
    expect(await secondNurse.fetchJson('GET', '/me')).toMatchObject({ isClinicCreator: false });
  });

  it('deletes the clinic when its two members leave concurrently', async () => {
    const vet = await createClinic(server.url);
    const staff = await addMember(vet);

    await Promise.all([vet.sendRequest('DELETE', '/me'), staff.sendRequest('DELETE', '/me')]);

    expect(await listTablesContaining(vet.user.clinicId)).toEqual([]);
  });
});
