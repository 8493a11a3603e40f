import { createPatientFixture } from '@thrum/core/testing';
import { addMember, backUpAccounts, signUp } from '@thrum/server/testing';
import { setUpSessionPhone } from '../../../../dev/src/testing/SessionPhone';

let server;
let vet;
let phone;

setUpSessionPhone((context) => {
  ({ server, vet, phone } = context);
});

describe('a removal that a restore of the server has undone', () => {
  it('is repeated by the phone that made it, before anyone signs in', async () => {
    const nurse = await addMember(vet);
    const restoreBackup = await backUpAccounts(server.database);
    await phone.signIn(vet);
    await phone.account.http.delete(`/clinic/members/${nurse.user.id}`);
    await phone.sessionManager.refreshSession();
    await phone.sessionManager.signOut();
    await restoreBackup();

    await phone.sessionManager.refreshSession();

    const response = await nurse.sendRequest('GET', '/patients');
    expect(await response.json()).toMatchObject({ code: 'membership_revoked' });
  });
});

describe('a membership that a restore of the server lost', () => {
  let nurse;

  beforeEach(async () => {
    nurse = await addMember(vet);
    await phone.signIn(nurse);
    await phone.addPatientOffline();
    await server.database.runQuery('delete from memberships where user_id = $1', [nurse.user.id]);
  });

  async function reconnectNetwork() {
    phone.services.network.setAirplaneMode(false);
    await expect.poll(() => phone.session.status).toBe('onboarding');
  }

  async function countServerPatients() {
    await phone.account.sync.syncRecords();
    return (await vet.pullPage('patients')).rows.length;
  }

  it('is explained, with the name of the clinic', async () => {
    await reconnectNetwork();

    expect(phone.session.formerClinic).toMatchObject({ name: vet.user.clinicName, reason: 'lost' });
  });

  it('leaves the database open, so that an open form can store its text', async () => {
    const { formDrafts } = phone.account.repositories;
    await reconnectNetwork();

    await formDrafts.saveDraft('clinic', { phone: '555 0100' });

    expect(await formDrafts.getDraft('clinic')).toEqual({ phone: '555 0100' });
  });

  it('keeps the records through a sign-in, and sends them once the member is back', async () => {
    await reconnectNetwork();
    await phone.sessionManager.signOut();
    await phone.signIn(nurse);

    await phone.joinClinicOf(vet);

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps the records when the member first creates a clinic by mistake', async () => {
    await reconnectNetwork();
    await phone.sessionManager.joinClinic(nurse.user);
    await phone.account.sync.syncRecords();

    await phone.joinClinicOf(vet);

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps unindexed records when the member first creates a clinic by mistake', async () => {
    await phone.signOutAndDeleteIndex();
    phone.services.network.setAirplaneMode(false);
    await phone.signIn(nurse);
    await phone.sessionManager.joinClinic(nurse.user);

    await phone.joinClinicOf(vet);

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps the records when the account was lost too, and is created again', async () => {
    await phone.sessionManager.signOut();
    await server.database.runQuery('delete from users where id = $1', [nurse.user.id]);
    await signUp(server.url, nurse.credentials);
    phone.services.network.setAirplaneMode(false);
    await phone.signIn(nurse);

    await phone.joinClinicOf(vet);

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps the records when the backup holds a removal from before the member rejoined', async () => {
    await phone.sessionManager.signOut();
    await server.database.runQuery(
      "insert into former_members values ($1, $2, 'Sam', 'staff', now() - interval '1 day')",
      [vet.user.clinicId, nurse.user.id],
    );
    phone.services.network.setAirplaneMode(false);
    await phone.signIn(nurse);

    await phone.joinClinicOf(vet);

    expect(await countServerPatients()).toBe(1);
  });
});

describe('a clinic that a restore of the server lost', () => {
  it('receives its synced and unsent records when it is set up again', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await phone.signIn(vet);
    await phone.account.sync.syncRecords();
    await phone.addPatientOffline();
    await server.database.runQuery('delete from clinics where id = $1', [vet.user.clinicId]);
    phone.services.network.setAirplaneMode(false);
    await expect.poll(() => phone.session.status).toBe('onboarding');

    await phone.sessionManager.joinClinic({
      ...vet.user,
      lostClinicId: phone.session.formerClinic.id,
    });
    await phone.account.sync.syncRecords();

    expect((await vet.pullPage('patients')).rows).toHaveLength(2);
  });
});
