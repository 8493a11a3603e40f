import { INVALID_INVITE_CODE, MEMBERSHIP_REVOKED_CODE } from '@thrum/core/api';
import { TableLock } from '../testing/TableLock';
import { addMember, createClinic, signIn, signUp, startTestServer } from '../testing';
import { createInviteCode, submitInviteCode } from '../testing/testAccounts';

const server = await startTestServer();
afterAll(() => server.close());

const vet = await createClinic(server.url);
const staff = await addMember(vet);

function removeMember(client, member) {
  return client.sendRequest('DELETE', `/clinic/members/${member.user.id}`);
}

describe('PUT /clinic', () => {
  it('keeps the settings that it omits', async () => {
    const creator = await createClinic(server.url, { role: 'staff' });
    await creator.fetchJson('PUT', '/clinic', { settings: { weightUnit: 'lb' } });

    await creator.fetchJson('PUT', '/clinic', {
      name: 'Hill Vets',
      settings: { phone: '555 0100' },
    });

    expect((await creator.fetchJson('GET', '/clinic/members')).clinic).toEqual({
      id: creator.user.clinicId,
      name: 'Hill Vets',
      settings: { weightUnit: 'lb', phone: '555 0100' },
    });
  });

  it('refuses a setting that is outside settings', async () => {
    expect((await vet.sendRequest('PUT', '/clinic', { weightUnit: 'lb' })).status).toBe(422);
  });

  it.each([{ name: 'Sam’s Vets' }, { settings: { weightUnit: 'lb' } }])(
    'refuses %o from staff',
    async (update) => {
      expect((await staff.sendRequest('PUT', '/clinic', update)).status).toBe(403);
    },
  );
});

describe('PUT /clinic/members/:id', () => {
  function updateMember(client, member, update) {
    return client.sendRequest('PUT', `/clinic/members/${member.user.id}`, update);
  }

  it('changes a role', async () => {
    const member = await addMember(vet);

    await updateMember(vet, member, { role: 'vet' });

    expect(await member.fetchJson('GET', '/me')).toMatchObject({ role: 'vet' });
  });

  it('refuses an unknown field', async () => {
    expect((await updateMember(vet, staff, { Role: 'vet' })).status).toBe(422);
  });

  it('invalidates the invites of a vet who becomes staff', async () => {
    const member = await addMember(vet, { role: 'vet' });
    const code = await createInviteCode(member, 'vet');

    await updateMember(vet, member, { role: 'staff' });

    expect(await submitInviteCode(await signUp(server.url), code)).toMatchObject({
      code: INVALID_INVITE_CODE,
    });
  });

  it('moves the creator role', async () => {
    const creator = await createClinic(server.url);
    const member = await addMember(creator);

    await updateMember(creator, member, { isClinicCreator: true });

    const { members } = await creator.fetchJson('GET', '/clinic/members');
    expect(members.map(({ isClinicCreator }) => isClinicCreator)).toEqual([false, true]);
  });

  it('refuses staff who would make themselves a vet', async () => {
    expect((await updateMember(staff, staff, { role: 'vet' })).status).toBe(403);
  });

  it('refuses a vet who would make the creator staff', async () => {
    const locum = await addMember(vet, { role: 'vet' });

    expect((await updateMember(locum, vet, { role: 'staff' })).status).toBe(403);
  });

  it('refuses a vet who would take the creator role', async () => {
    const locum = await addMember(vet, { role: 'vet' });

    expect((await updateMember(locum, locum, { isClinicCreator: true })).status).toBe(403);
  });
});

describe('GET /clinic/members', () => {
  it('lists only the members of the caller’s clinic', async () => {
    const otherVet = await createClinic(server.url, { displayName: 'Dr Novak' });

    expect(await otherVet.fetchJson('GET', '/clinic/members')).toMatchObject({
      members: [
        { id: otherVet.user.id, displayName: 'Dr Novak', role: 'vet', isClinicCreator: true },
      ],
    });
  });
});

describe('DELETE /clinic/members/:id', () => {
  it('revokes the member’s token with MEMBERSHIP_REVOKED_CODE', async () => {
    const member = await addMember(vet);

    await removeMember(vet, member);

    const response = await member.sendRequest('GET', '/patients');
    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({ code: MEMBERSHIP_REVOKED_CODE });
  });

  it('leaves an account with no clinic', async () => {
    const member = await addMember(vet);

    await removeMember(vet, member);

    const client = await signIn(server.url, member.credentials);
    expect(await client.fetchJson('GET', '/me')).toMatchObject({
      id: member.user.id,
      clinicId: null,
    });
    expect((await client.sendRequest('GET', '/patients')).status).toBe(403);
  });

  it('invalidates the invites that the member created', async () => {
    const member = await addMember(vet, { role: 'vet' });
    const code = await createInviteCode(member);

    await removeMember(vet, member);

    expect(await submitInviteCode(await signUp(server.url), code)).toMatchObject({
      code: INVALID_INVITE_CODE,
    });
  });

  it('keeps one of two vets who remove each other concurrently', async () => {
    const firstVet = await addMember(vet, { role: 'vet' });
    const secondVet = await addMember(vet, { role: 'vet' });

    const responses = await Promise.all([
      removeMember(firstVet, secondVet),
      removeMember(secondVet, firstVet),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 401]);
  });

  it('refuses a vet who would remove the creator', async () => {
    const locum = await addMember(vet, { role: 'vet' });

    expect((await removeMember(locum, vet)).status).toBe(403);
  });

  it('keeps the name among the former members', async () => {
    const locum = await addMember(vet, { role: 'vet', displayName: 'Dr Novak' });

    await removeMember(vet, locum);

    expect((await staff.fetchJson('GET', '/clinic/members')).formerMembers).toContainEqual(
      expect.objectContaining({ id: locum.user.id, displayName: 'Dr Novak' }),
    );
  });

  it('is reported to the member at their next sign-in', async () => {
    const member = await addMember(vet);
    await removeMember(vet, member);

    const client = await signIn(server.url, member.credentials);

    expect(await client.fetchJson('GET', '/me/removals')).toMatchObject({
      removals: [{ clinicId: vet.user.clinicId, clinicName: vet.user.clinicName }],
    });
  });

  it('is no longer reported once the member has joined again', async () => {
    const member = await addMember(vet);
    await removeMember(vet, member);
    const client = await signIn(server.url, member.credentials);

    await submitInviteCode(client, await createInviteCode(vet));

    expect(await client.fetchJson('GET', '/me/removals')).toEqual({ removals: [] });
  });

  it('refuses staff', async () => {
    expect((await removeMember(staff, vet)).status).toBe(403);
  });

  it('refuses the caller’s own id', async () => {
    expect((await removeMember(vet, vet)).status).toBe(409);
  });

  it('refuses a vet of another clinic', async () => {
    expect((await removeMember(await createClinic(server.url), staff)).status).toBe(404);
  });
});

describe('a request that waits while its caller joins another clinic', () => {
  it('gets 403, and no 401 on which the phone would delete its records', async () => {
    const caller = await createClinic(server.url);
    const lock = await TableLock.lockClinicRow(server.database.url, caller.user.clinicId);
    const response = caller.sendRequest('PUT', '/patients', { changes: [] });
    await lock.waitForBlockedQuery();
    await server.database.runQuery('update memberships set clinic_id = $1 where user_id = $2', [
      (await createClinic(server.url)).user.clinicId,
      caller.user.id,
    ]);

    await lock.unlockTable();

    expect((await response).status).toBe(403);
  });
});
