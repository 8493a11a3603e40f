import { createPatientFixture, createRecordingFixture } from '@thrum/core/testing';
import {
  addMember,
  ApiClient,
  backUpAccounts,
  createClinic,
  signUp,
  startTestServer,
} from '@thrum/server/testing';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import {
  AuthorizationFlow,
  readAuthorizationCode,
} from '../../../../server/src/testing/AuthorizationFlow';
import { DEVICE_STORAGE_ID } from '../files/FileStore';
import { createHttpClient } from '../http/httpClient';
import { SessionManager } from './SessionManager';

let server;
let vet;
let services;
let sessionManager;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  vet = await createClinic(server.url);
  services = createTestServices(null);
  services.createHttpClient = (token) =>
    services.network.interceptRequests(createHttpClient(server.url, token));
  await launchApp();
});

afterEach(() => getSession().account?.close());

function getSession() {
  return sessionManager.getSession();
}

async function launchApp() {
  sessionManager = new SessionManager(services);
  await sessionManager.restoreSession();
}

async function restartApp() {
  await getSession().account.close();
  await launchApp();
}

async function signIn({ credentials }) {
  const flow = new AuthorizationFlow(server.url);
  const code = await readAuthorizationCode(await flow.submitForm('authorize', credentials));
  services.requestAuthorization = async () => ({
    code,
    codeVerifier: flow.codeVerifier,
    redirectUri: 'thrum://auth',
  });
  await sessionManager.signIn();
}

async function addPatientOffline() {
  services.network.setAirplaneMode(true);
  const { id, createdAt, updatedAt, ...fields } = createPatientFixture();
  await getSession().account.repositories.patients.createPatient(fields);
}

async function countPatients() {
  return (await getSession().account.repositories.patients.countPatients()).totalCount;
}

function getUser() {
  return getSession().account.clinic.getState().user;
}

function waitForStatus(status) {
  return expect.poll(() => getSession().status).toBe(status);
}

async function readToken() {
  return JSON.parse(await services.tokenStorage.readValue()).token;
}

async function joinWithInvite() {
  const { code } = await vet.fetchJson('POST', '/clinic/invites', { role: 'staff' });
  const termsAcceptedAt = new Date().toISOString();
  await sessionManager.joinClinic({ displayName: 'Sam', inviteCode: code, termsAcceptedAt });
}

/** Leaves the storage as 1.0.0 did. */
async function signOutAndDeleteIndex() {
  await sessionManager.signOut();
  await services.createFileStore(DEVICE_STORAGE_ID).deleteFile('localAccounts.json');
}

async function countLocalTablesAndFiles(userId) {
  const driver = await services.databases.openDatabase(userId);
  const tables = await driver.executeStatement('select name from sqlite_master', []);
  return tables.length + (await services.createFileStore(userId).listFiles('audio')).length;
}

describe('SessionManager', () => {
  it('stays signed out when the user closes the sign-in page', async () => {
    services.requestAuthorization = async () => null;

    await sessionManager.signIn();

    expect(getSession().status).toBe('signedOut');
  });

  it('starts offline on the cached profile', async () => {
    await signIn(vet);
    services.network.setAirplaneMode(true);

    await restartApp();
    await sessionManager.refreshSession();

    expect(getUser()).toEqual(vet.user);
  });

  it('starts signed out when the stored value is invalid', async () => {
    await services.tokenStorage.writeValue('{"token":');

    await launchApp();

    expect(getSession().status).toBe('signedOut');
  });

  it('keeps unsent work after a 401', async () => {
    await signIn(vet);
    await addPatientOffline();
    await server.database.runQuery('delete from sessions where user_id = $1', [vet.user.id]);

    services.network.setAirplaneMode(false);
    await expect.poll(getSession).toEqual({ status: 'signedOut', reason: 'expired' });
    await signIn(vet);

    expect(await countPatients()).toBe(1);
  });

  it('revokes the token at sign-out', async () => {
    await signIn(vet);
    const token = await readToken();

    await sessionManager.signOut();

    await expect(services.createHttpClient(token).get('/me')).rejects.toMatchObject({
      status: 401,
    });
  });

  it.each([
    ['on reconnection', async () => undefined],
    ['after a restart', launchApp],
  ])('revokes the token of an offline sign-out %s', async (_, continueUse) => {
    await signIn(vet);
    const client = new ApiClient(server.url, await readToken());
    services.network.setAirplaneMode(true);
    await sessionManager.signOut();
    await continueUse();

    services.network.setAirplaneMode(false);

    const getStatus = async () => (await client.sendRequest('GET', '/me')).status;
    await expect.poll(getStatus).toBe(401);
  });

  it('hides the records of the previous account', async () => {
    await signIn(vet);
    await addPatientOffline();
    await sessionManager.signOut();
    services.network.setAirplaneMode(false);

    await signIn(await createClinic(server.url));

    expect(await countPatients()).toBe(0);
  });

  it('deletes the local copy of a removed member', async () => {
    const nurse = await addMember(vet);
    await signIn(nurse);
    await getSession().account.files.writeBytes('audio/a.wav', Uint8Array.of(1));
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    await sessionManager.refreshSession();
    await expect.poll(services.tokenStorage.readValue).toBeNull();

    expect(await countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('deletes the local copy with the account', async () => {
    await signIn(vet);
    await getSession().account.files.writeBytes('audio/a.wav', Uint8Array.of(1));

    await sessionManager.deleteAccount();

    expect(await countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });

  it('deletes the local copy when the response to the account deletion never arrived', async () => {
    await signIn(vet);
    await vet.sendRequest('DELETE', '/me');

    await sessionManager.refreshSession();
    await expect.poll(services.tokenStorage.readValue).toBeNull();

    expect(getSession()).toEqual({ status: 'signedOut', reason: 'deleted' });
    expect(await countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });

  it('deletes the local copy of a member who was removed while signed out', async () => {
    const nurse = await addMember(vet);
    await signIn(nurse);
    await sessionManager.signOut();
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    await signIn(nurse);

    expect(await countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('deletes the unindexed copy of a member who was removed while signed out', async () => {
    const nurse = await addMember(vet);
    await signIn(nurse);
    await signOutAndDeleteIndex();
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    await signIn(nurse);

    expect(await countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('names the clinic that removed a member while signed out, after a restart too', async () => {
    const nurse = await addMember(vet);
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);
    await signIn(nurse);

    await launchApp();

    expect(getSession().formerClinic).toEqual({ name: vet.user.clinicName, reason: 'removed' });
  });

  it('deletes the local copy of a removed member who has since created a clinic', async () => {
    const nurse = await addMember(vet);
    await signIn(nurse);
    await getSession().account.files.writeBytes('marker', Uint8Array.of(1));
    await sessionManager.signOut();
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);
    const otherPhone = await new AuthorizationFlow(server.url).createClient(
      'authorize',
      nurse.credentials,
    );
    await otherPhone.fetchJson('PUT', '/me', nurse.user);

    await signIn(nurse);

    expect(await services.createFileStore(nurse.user.id).hasFile('marker')).toBe(false);
  });

  it('opens the other clinic after a member leaves an empty one', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await signIn(await createClinic(server.url));

    await joinWithInvite();
    await getSession().account.sync.syncRecords();

    expect(await countPatients()).toBe(1);
  });

  it('keeps the unassigned recordings of a member who leaves an empty clinic', async () => {
    await signIn(await createClinic(server.url));
    const { id, filePath } =
      await getSession().account.repositories.unassignedRecordings.saveRecording({
        fields: createRecordingFixture(),
        wavBytes: Uint8Array.of(1, 2),
      });

    await joinWithInvite();

    const { repositories, files } = getSession().account;
    expect(await repositories.unassignedRecordings.listRecordings()).toMatchObject([
      { recording: { id } },
    ]);
    expect(await files.readBytes(filePath)).toEqual(Uint8Array.of(1, 2));
  });

  it('hides the previous clinic’s records when the profile names another clinic', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await signIn(vet);
    await getSession().account.sync.syncRecords();
    const { clinicId } = (await createClinic(server.url)).user;
    await server.database.runQuery('update memberships set clinic_id = $1 where user_id = $2', [
      clinicId,
      vet.user.id,
    ]);

    await sessionManager.refreshSession();

    expect(await countPatients()).toBe(0);
  });

  it('stays signed out after an offline sign-out', async () => {
    await signIn(vet);
    services.network.setAirplaneMode(true);

    await sessionManager.signOut();
    await launchApp();

    expect(getSession().status).toBe('signedOut');
  });

  it('keeps the local copy when account deletion fails', async () => {
    await signIn(vet);
    await addPatientOffline();

    await expect(sessionManager.deleteAccount()).rejects.toThrow('Network Error');

    expect(await countPatients()).toBe(1);
  });
});

describe('an account that was deleted while the phone was signed out', () => {
  beforeEach(async () => {
    await signIn(vet);
    await getSession().account.files.writeBytes('audio/a.wav', Uint8Array.of(1));
    await sessionManager.signOut();
  });

  async function signUpWithSameEmail() {
    const client = await signUp(server.url, vet.credentials);
    await signIn(vet);
    return client;
  }

  it('loses its local copy when its email signs up again', async () => {
    await vet.sendRequest('DELETE', '/me');

    await signUpWithSameEmail();

    expect(getSession()).toEqual({ status: 'onboarding', formerClinic: null });
    expect(await countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });

  it('loses the local copy that it inherited from an account lost in a restore', async () => {
    await server.database.runQuery('delete from users where id = $1', [vet.user.id]);
    const recreatedAccount = await signUpWithSameEmail();
    await sessionManager.signOut();
    await recreatedAccount.sendRequest('DELETE', '/me');

    await signUpWithSameEmail();

    expect(await countLocalTablesAndFiles(vet.user.id)).toBe(0);
  });
});

describe.each([
  ['deleted their account', (nurse) => nurse.sendRequest('DELETE', '/me')],
  ['was removed', (nurse) => vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`)],
])('the local copy of a signed-out member who %s', (_description, revokeAccess) => {
  let nurse;

  beforeEach(async () => {
    nurse = await addMember(vet);
    await signIn(nurse);
    await sessionManager.refreshSession();
    await sessionManager.signOut();
  });

  it('is deleted with nobody signed in', async () => {
    await revokeAccess(nurse);

    await sessionManager.refreshSession();

    expect(await countLocalTablesAndFiles(nurse.user.id)).toBe(0);
  });

  it('is deleted while a colleague is signed in, whose copy stays open', async () => {
    await signIn(vet);
    await revokeAccess(nurse);

    await sessionManager.refreshSession();

    expect(await countLocalTablesAndFiles(nurse.user.id)).toBe(0);
    expect(await countPatients()).toBe(0);
  });
});

describe('a removal that a restore of the server has undone', () => {
  it('is repeated by the phone that made it, before anyone signs in', async () => {
    const nurse = await addMember(vet);
    const restoreBackup = await backUpAccounts(server.database);
    await signIn(vet);
    await getSession().account.http.delete(`/clinic/members/${nurse.user.id}`);
    await sessionManager.refreshSession();
    await sessionManager.signOut();
    await restoreBackup();

    await sessionManager.refreshSession();

    const response = await nurse.sendRequest('GET', '/patients');
    expect(await response.json()).toMatchObject({ code: 'membership_revoked' });
  });
});

describe('a membership that a restore of the server lost', () => {
  let nurse;

  beforeEach(async () => {
    nurse = await addMember(vet);
    await signIn(nurse);
    await addPatientOffline();
    await server.database.runQuery('delete from memberships where user_id = $1', [nurse.user.id]);
  });

  async function reconnectNetwork() {
    services.network.setAirplaneMode(false);
    await waitForStatus('onboarding');
  }

  async function countServerPatients() {
    await getSession().account.sync.syncRecords();
    return (await vet.pullPage('patients')).rows.length;
  }

  it('is explained, with the name of the clinic', async () => {
    await reconnectNetwork();

    expect(getSession().formerClinic).toMatchObject({ name: vet.user.clinicName, reason: 'lost' });
  });

  it('leaves the database open, so that an open form can store its text', async () => {
    const { formDrafts } = getSession().account.repositories;
    await reconnectNetwork();

    await formDrafts.saveDraft('clinic', { phone: '555 0100' });

    expect(await formDrafts.getDraft('clinic')).toEqual({ phone: '555 0100' });
  });

  it('keeps the records through a sign-in, and sends them once the member is back', async () => {
    await reconnectNetwork();
    await sessionManager.signOut();
    await signIn(nurse);

    await joinWithInvite();

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps the records when the member first creates a clinic by mistake', async () => {
    await reconnectNetwork();
    await sessionManager.joinClinic(nurse.user);
    await getSession().account.sync.syncRecords();

    await joinWithInvite();

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps unindexed records when the member first creates a clinic by mistake', async () => {
    await signOutAndDeleteIndex();
    services.network.setAirplaneMode(false);
    await signIn(nurse);
    await sessionManager.joinClinic(nurse.user);

    await joinWithInvite();

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps the records when the account was lost too, and is created again', async () => {
    await sessionManager.signOut();
    await server.database.runQuery('delete from users where id = $1', [nurse.user.id]);
    await signUp(server.url, nurse.credentials);
    services.network.setAirplaneMode(false);
    await signIn(nurse);

    await joinWithInvite();

    expect(await countServerPatients()).toBe(1);
  });

  it('keeps the records when the backup holds a removal from before the member rejoined', async () => {
    await sessionManager.signOut();
    await server.database.runQuery(
      "insert into former_members values ($1, $2, 'Sam', 'staff', now() - interval '1 day')",
      [vet.user.clinicId, nurse.user.id],
    );
    services.network.setAirplaneMode(false);
    await signIn(nurse);

    await joinWithInvite();

    expect(await countServerPatients()).toBe(1);
  });
});

describe('a clinic that a restore of the server lost', () => {
  it('receives its synced and unsent records when it is set up again', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await signIn(vet);
    await getSession().account.sync.syncRecords();
    await addPatientOffline();
    await server.database.runQuery('delete from clinics where id = $1', [vet.user.clinicId]);
    services.network.setAirplaneMode(false);
    await waitForStatus('onboarding');

    await sessionManager.joinClinic({ ...vet.user, lostClinicId: getSession().formerClinic.id });
    await getSession().account.sync.syncRecords();

    expect((await vet.pullPage('patients')).rows).toHaveLength(2);
  });
});

describe('a database that fails to open', () => {
  function failNextOpen() {
    vi.spyOn(services.databases, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  }

  it('opens Sign-in at launch', async () => {
    await signIn(vet);
    failNextOpen();

    await restartApp();

    expect(getSession()).toEqual({ status: 'signedOut', reason: 'storageFailure' });
  });

  it('lets the next launch resume the session', async () => {
    await signIn(vet);
    await addPatientOffline();
    failNextOpen();
    await restartApp();

    await launchApp();

    expect(await countPatients()).toBe(1);
  });

  it('leaves no token after a sign-in', async () => {
    failNextOpen();

    await signIn(vet);

    expect(await services.tokenStorage.readValue()).toBeNull();
  });
});
