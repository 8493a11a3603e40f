import { addMember, AuthorizationFlow, signUp } from '@thrum/server/testing';
import { setUpSessionPhone } from '../../../../dev/src/testing/SessionPhone';

let server;
let vet;
let phone;

setUpSessionPhone((context) => {
  ({ server, vet, phone } = context);
});

describe('a removal or an account deletion', () => {
  it('deletes the local copy of a removed member', async () => {
    const nurse = await addMember(vet);
    await phone.signIn(nurse);
    await phone.account.files.writeBytes('audio/a.wav', Uint8Array.of(1));
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    await phone.sessionManager.refreshSession();
    await expect.poll(phone.services.tokenStorage.readValue).toBeNull();

    expect(await phone.countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('deletes the local copy with the account', async () => {
    await phone.signIn(vet);
    await phone.account.files.writeBytes('audio/a.wav', Uint8Array.of(1));

    await phone.sessionManager.deleteAccount();

    expect(await phone.countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });

  it('deletes the local copy when the response to the account deletion never arrived', async () => {
    await phone.signIn(vet);
    await vet.sendRequest('DELETE', '/me');

    await phone.sessionManager.refreshSession();
    await expect.poll(phone.services.tokenStorage.readValue).toBeNull();

    expect(phone.session).toEqual({ status: 'signedOut', reason: 'deleted' });
    expect(await phone.countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });

  it('deletes the local copy of a member who was removed while signed out', async () => {
    const nurse = await addMember(vet);
    await phone.signIn(nurse);
    await phone.sessionManager.signOut();
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    await phone.signIn(nurse);

    expect(await phone.countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('deletes the unindexed copy of a member who was removed while signed out', async () => {
    const nurse = await addMember(vet);
    await phone.signIn(nurse);
    await phone.signOutAndDeleteIndex();
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    await phone.signIn(nurse);

    expect(await phone.countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('names the clinic that removed a member while signed out, after a restart too', async () => {
    const nurse = await addMember(vet);
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);
    await phone.signIn(nurse);

    await phone.launchApp();

    expect(phone.session.formerClinic).toEqual({ name: vet.user.clinicName, reason: 'removed' });
  });

  it('deletes the local copy of a removed member who has since created a clinic', async () => {
    const nurse = await addMember(vet);
    await phone.signIn(nurse);
    await phone.account.files.writeBytes('marker', Uint8Array.of(1));
    await phone.sessionManager.signOut();
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);
    const otherPhone = await new AuthorizationFlow(server.url).createClient(
      'authorize',
      nurse.credentials,
    );
    await otherPhone.fetchJson('PUT', '/me', nurse.user);

    await phone.signIn(nurse);

    expect(await phone.services.createFileStore(nurse.user.id).hasFile('marker')).toBe(false);
  });

  it('keeps the local copy when account deletion fails', async () => {
    await phone.signIn(vet);
    await phone.addPatientOffline();

    await expect(phone.sessionManager.deleteAccount()).rejects.toThrow('Network Error');

    expect(await phone.countPatients()).toBe(1);
  });
});

describe('an account that was deleted while the phone was signed out', () => {
  beforeEach(async () => {
    await phone.signIn(vet);
    await phone.account.files.writeBytes('audio/a.wav', Uint8Array.of(1));
    await phone.sessionManager.signOut();
  });

  async function signUpWithSameEmail() {
    const client = await signUp(server.url, vet.credentials);
    await phone.signIn(vet);
    return client;
  }

  it('loses its local copy when its email signs up again', async () => {
    await vet.sendRequest('DELETE', '/me');

    await signUpWithSameEmail();

    expect(phone.session).toEqual({ status: 'onboarding', formerClinic: null });
    expect(await phone.countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });

  it('loses the local copy that it inherited from an account lost in a restore', async () => {
    await server.database.runQuery('delete from users where id = $1', [vet.user.id]);
    const recreatedAccount = await signUpWithSameEmail();
    await phone.sessionManager.signOut();
    await recreatedAccount.sendRequest('DELETE', '/me');

    await signUpWithSameEmail();

    expect(await phone.countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });
});

describe.each([
  ['deleted their account', (nurse) => nurse.sendRequest('DELETE', '/me')],
  ['was removed', (nurse) => vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`)],
])('the local copy of a signed-out member who %s', (_description, revokeAccess) => {
  let nurse;

  beforeEach(async () => {
    nurse = await addMember(vet);
    await phone.signIn(nurse);
    await phone.sessionManager.refreshSession();
    await phone.sessionManager.signOut();
  });

  it('is deleted with nobody signed in', async () => {
    await revokeAccess(nurse);

    await phone.sessionManager.refreshSession();

    expect(await phone.countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('is deleted while a colleague is signed in, whose copy stays open', async () => {
    await phone.signIn(vet);
    await revokeAccess(nurse);

    await phone.sessionManager.refreshSession();

    expect(await phone.countLocalTablesAndFiles(nurse.user.id)).toBe(0);
    expect(await phone.countPatients()).toBe(0);
  });
});
