import { INVALID_INVITE_CODE } from '@thrum/core/api';
import { createPatientFixture } from '@thrum/core/testing';
import { addMember, createClinic, signIn, signUp, startTestServer } from '../testing';
import { createInviteCode, submitInviteCode } from '../testing/testAccounts';

const server = await startTestServer();
afterAll(() => server.close());

const vet = await createClinic(server.url);
const staff = await addMember(vet);

describe('an invite', () => {
  it('joins the clinic in the role that it fixes', async () => {
    const profile = await submitInviteCode(await signUp(server.url), await createInviteCode(vet));

    expect(profile).toMatchObject({
      clinicId: vet.user.clinicId,
      role: 'staff',
      isClinicCreator: false,
    });
  });

  it.each(['', ' ', ' – '])(
    'is accepted in lower case with "%s" for its hyphen',
    async (separator) => {
      const typedCode = (await createInviteCode(vet)).toLowerCase().replace('-', separator);

      expect(await submitInviteCode(await signUp(server.url), typedCode)).toMatchObject({
        clinicId: vet.user.clinicId,
      });
    },
  );

  it('admits one of two concurrent users', async () => {
    const code = await createInviteCode(vet);
    const clients = [await signUp(server.url), await signUp(server.url)];

    const bodies = await Promise.all(clients.map((client) => submitInviteCode(client, code)));

    expect(bodies.filter((body) => body.code === INVALID_INVITE_CODE)).toHaveLength(1);
  });

  it('is accepted again from the user who joined with it', async () => {
    const [client, code] = [await signUp(server.url), await createInviteCode(vet)];
    const profile = await submitInviteCode(client, code);

    expect(await submitInviteCode(client, code)).toEqual(profile);
  });

  it('is refused once expired', async () => {
    const code = await createInviteCode(vet);
    await server.database.runQuery("update invites set expires_at = now() - interval '1 minute'");

    expect(await submitInviteCode(await signUp(server.url), code)).toMatchObject({
      code: INVALID_INVITE_CODE,
    });
  });

  it('does not make the staff creator who issued it a vet', async () => {
    const creator = await createClinic(server.url, { role: 'staff' });

    expect(await submitInviteCode(creator, await createInviteCode(creator, 'vet'))).toMatchObject({
      code: 'already_a_member',
    });
  });

  it('cannot be created by other staff', async () => {
    expect((await staff.sendRequest('POST', '/clinic/invites', { role: 'vet' })).status).toBe(403);
  });
});

describe('GET /clinic/invites', () => {
  it('lists the unused invites of the clinic, without their codes', async () => {
    const creator = await createClinic(server.url);
    await addMember(creator);
    const { id, expiresAt } = await creator.fetchJson('POST', '/clinic/invites', { role: 'vet' });

    expect(await creator.fetchJson('GET', '/clinic/invites')).toEqual({
      invites: [{ id, role: 'vet', createdBy: creator.user.id, expiresAt }],
    });
  });

  it('refuses staff', async () => {
    expect((await staff.sendRequest('GET', '/clinic/invites')).status).toBe(403);
  });
});

describe('DELETE /clinic/invites/:id', () => {
  it('invalidates the code', async () => {
    const { id, code } = await vet.fetchJson('POST', '/clinic/invites', { role: 'vet' });

    await vet.sendRequest('DELETE', `/clinic/invites/${id}`);

    expect(await submitInviteCode(await signUp(server.url), code)).toMatchObject({
      code: INVALID_INVITE_CODE,
    });
  });

  it('refuses a vet of another clinic', async () => {
    const { id } = await vet.fetchJson('POST', '/clinic/invites', { role: 'vet' });
    const otherVet = await createClinic(server.url);

    expect((await otherVet.sendRequest('DELETE', `/clinic/invites/${id}`)).status).toBe(404);
  });
});

describe('joining from another clinic', () => {
  it('moves its only member and deletes it, when it has no patients', async () => {
    const creator = await createClinic(server.url);

    const profile = await submitInviteCode(creator, await createInviteCode(vet));

    expect(profile).toMatchObject({ clinicId: vet.user.clinicId, isClinicCreator: false });
    expect(
      await server.database.runQuery('select from clinics where id = $1', [creator.user.clinicId]),
    ).toEqual([]);
  });

  it('signs out the other phones, which hold the deleted clinic', async () => {
    const creator = await createClinic(server.url);
    const otherPhone = await signIn(server.url, creator.credentials);

    await submitInviteCode(creator, await createInviteCode(vet));

    expect((await otherPhone.sendRequest('GET', '/me')).status).toBe(401);
    expect((await creator.sendRequest('GET', '/me')).status).toBe(200);
  });

  it('keeps the clinic when the code is wrong', async () => {
    const creator = await createClinic(server.url);

    await submitInviteCode(creator, 'AAAA-AAAA');

    expect(await creator.fetchJson('GET', '/me')).toEqual(creator.user);
  });

  it.each([
    ['a patient', (creator) => creator.pushRecord('patients', createPatientFixture())],
    ['a colleague', (creator) => addMember(creator)],
  ])('is refused when it has %s', async (_, fillClinic) => {
    const creator = await createClinic(server.url);
    await fillClinic(creator);

    expect(await submitInviteCode(creator, await createInviteCode(vet))).toMatchObject({
      code: 'already_a_member',
    });
  });
});
