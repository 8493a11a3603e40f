import { INVALID_INVITE_CODE, MEMBERSHIP_REVOKED_CODE } from '@thrum/core/api';
import { addMember, createClinic, signIn, signUp, startTestServer } from '../testing';

const server = await startTestServer();
afterAll(() => server.close());

const vet = await createClinic(server.url);
const staff = await addMember(vet);

async function createInviteCode(inviter = vet, role = 'staff') {
  return (await inviter.fetchJson('POST', '/clinic/invites', { role })).code;
}

/** Requests the vet role, which the invite must override. */
async function submitInviteCode(client, inviteCode) {
  const update = {
    displayName: 'Jo',
    role: 'vet',
    inviteCode,
    termsAcceptedAt: new Date().toISOString(),
  };
  return (await client.sendRequest('PUT', '/me', update)).json();
}

function removeMember(client, member) {
  return client.sendRequest('DELETE', `/clinic/members/${member.user.id}`);
}

describe('an invite', () => {
  it('joins the clinic in the role that it fixes', async () => {
    const profile = await submitInviteCode(await signUp(server.url), await createInviteCode());

    expect(profile).toMatchObject({
      clinicId: vet.user.clinicId,
      role: 'staff',
      isClinicCreator: false,
    });
  });

  it.each(['', ' ', ' – '])(
    'is accepted in lower case with "%s" for its hyphen',
    async (separator) => {
      const typedCode = (await createInviteCode()).toLowerCase().replace('-', separator);

      expect(await submitInviteCode(await signUp(server.url), typedCode)).toMatchObject({
        clinicId: vet.user.clinicId,
      });
    },
  );

  it('admits one of two concurrent users', async () => {
    const code = await createInviteCode();
    const clients = [await signUp(server.url), await signUp(server.url)];

    const bodies = await Promise.all(clients.map((client) => submitInviteCode(client, code)));

    expect(bodies.filter((body) => body.code === INVALID_INVITE_CODE)).toHaveLength(1);
  });

  it('is accepted again from the user who joined with it', async () => {
    const [client, code] = [await signUp(server.url), await createInviteCode()];
    const profile = await submitInviteCode(client, code);

    expect(await submitInviteCode(client, code)).toEqual(profile);
  });

  it('is refused once expired', async () => {
    const code = await createInviteCode();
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

describe('GET /clinic/members', () => {
  it('lists only the members of the caller’s clinic', async () => {
    const otherVet = await createClinic(server.url, { displayName: 'Dr Novak' });

    expect(await otherVet.fetchJson('GET', '/clinic/members')).toEqual({
      lostRevisions: [],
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
    const first = await createClinic(server.url);
    const second = await addMember(first, { role: 'vet' });

    const responses = await Promise.all([removeMember(first, second), removeMember(second, first)]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 401]);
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
