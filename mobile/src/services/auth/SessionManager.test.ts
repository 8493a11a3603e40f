import { createPatientFixture } from '@thrum/core/testing';
import { addMember, createClinic, startTestServer } from '@thrum/server/testing';
import { createTestServices } from '../../../../dev/src/testing/createTestServices';
import {
  AuthorizationFlow,
  readAuthorizationCode,
} from '../../../../server/src/testing/AuthorizationFlow';
import { createHttpClient } from '../http/createHttpClient';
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
    await sessionManager.refreshProfile();

    expect(getSession()).toMatchObject({ status: 'active', user: vet.user });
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
    await expect
      .poll(getSession, { timeout: 20_000 })
      .toEqual({ status: 'signedOut', reason: 'expired' });
    await signIn(vet);

    expect(await countPatients()).toBe(1);
  });

  it('revokes the token at sign-out', async () => {
    await signIn(vet);
    const { token } = JSON.parse(await services.tokenStorage.readValue());

    await sessionManager.signOut();

    await expect(services.createHttpClient(token).get('/me')).rejects.toMatchObject({
      status: 401,
    });
  });

  it('hides the records of the previous account', async () => {
    await signIn(vet);
    await addPatientOffline();
    await sessionManager.signOut();
    services.network.setAirplaneMode(false);

    await signIn(await createClinic(server.url));

    expect(await countPatients()).toBe(0);
  });

  it('sends a clinic name that was changed offline before a restart', async () => {
    await signIn(vet);
    services.network.setAirplaneMode(true);
    await sessionManager.changeNames({ clinicName: 'Hillside Vets' });
    await restartApp();

    services.network.setAirplaneMode(false);
    await sessionManager.refreshProfile();

    expect(await vet.fetchJson('GET', '/me')).toMatchObject({ clinicName: 'Hillside Vets' });
  });

  it('keeps a display name from another phone when it sends a clinic name', async () => {
    await signIn(vet);
    services.network.setAirplaneMode(true);
    await sessionManager.changeNames({ clinicName: 'Hillside Vets' });
    await vet.fetchJson('PUT', '/me', { displayName: 'Dr Novak' });

    services.network.setAirplaneMode(false);
    await sessionManager.refreshProfile();

    expect(await vet.fetchJson('GET', '/me')).toMatchObject({ displayName: 'Dr Novak' });
  });

  it('deletes the local copy of a removed member', async () => {
    const nurse = await addMember(vet);
    await signIn(nurse);
    await getSession().account.files.writeBytes('audio/a.wav', Uint8Array.of(1));
    await vet.sendRequest('DELETE', `/clinic/members/${nurse.user.id}`);

    await sessionManager.refreshProfile();
    await expect.poll(services.tokenStorage.readValue, { timeout: 20_000 }).toBeNull();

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

    await sessionManager.refreshProfile();
    await expect.poll(services.tokenStorage.readValue, { timeout: 20_000 }).toBeNull();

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

  it('drops the previous clinic’s records when the profile names another clinic', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await signIn(vet);
    await getSession().account.sync.syncRecords();
    const { clinicId } = (await createClinic(server.url)).user;
    await server.database.runQuery('update memberships set clinic_id = $1 where user_id = $2', [
      clinicId,
      vet.user.id,
    ]);

    await sessionManager.refreshProfile();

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

describe('names changed offline', () => {
  const NAMES = { displayName: 'Dr Okafor', clinicName: 'Hillside Vets' };

  async function changeNamesOffline() {
    await signIn(vet);
    services.network.setAirplaneMode(true);
    await sessionManager.changeNames(NAMES);
    await sessionManager.refreshProfile();
  }

  async function signOutAndReconnect() {
    await sessionManager.signOut();
    services.network.setAirplaneMode(false);
  }

  async function signInAndRefresh(user) {
    await signIn(user);
    await sessionManager.refreshProfile();
  }

  async function writeVersion1Credentials(pendingNames) {
    const { token, profile } = JSON.parse(await services.tokenStorage.readValue());
    await services.tokenStorage.writeValue(JSON.stringify({ token, profile, pendingNames }));
  }

  it('are shown after a sign-out and a sign-in', async () => {
    await changeNamesOffline();
    await signOutAndReconnect();

    await signIn(vet);

    expect(getSession().user).toMatchObject(NAMES);
  });

  it('are sent after a sign-out, a restart and a sign-in', async () => {
    await changeNamesOffline();
    await signOutAndReconnect();
    await launchApp();

    await signInAndRefresh(vet);

    expect(await vet.fetchJson('GET', '/me')).toMatchObject(NAMES);
  });

  it('are sent after a 401 and a sign-in', async () => {
    await changeNamesOffline();
    await server.database.runQuery('delete from sessions where user_id = $1', [vet.user.id]);
    services.network.setAirplaneMode(false);
    await sessionManager.refreshProfile();
    await expect.poll(services.tokenStorage.readValue, { timeout: 20_000 }).toBeNull();

    await signInAndRefresh(vet);

    expect((await getSession().account.http.get('/me')).data).toMatchObject(NAMES);
  });

  it('are not applied to another account', async () => {
    const nurse = await addMember(vet);
    await changeNamesOffline();
    await signOutAndReconnect();

    await signInAndRefresh(nurse);

    expect(getSession().user).toEqual(nurse.user);
  });

  it('are not applied to another clinic', async () => {
    await changeNamesOffline();
    await signOutAndReconnect();
    const { clinicId, clinicName } = (await createClinic(server.url)).user;
    await server.database.runQuery('update memberships set clinic_id = $1 where user_id = $2', [
      clinicId,
      vet.user.id,
    ]);

    await signInAndRefresh(vet);

    expect(getSession().user.clinicName).toBe(clinicName);
  });

  it('are not sent again once acknowledged', async () => {
    await changeNamesOffline();
    services.network.setAirplaneMode(false);
    await sessionManager.refreshProfile();
    await sessionManager.signOut();
    await vet.fetchJson('PUT', '/me', { displayName: 'Dr Novak' });

    await signInAndRefresh(vet);

    expect(getSession().user.displayName).toBe('Dr Novak');
  });

  it('are sent before the account is deleted', async () => {
    const nurse = await addMember(vet);
    await changeNamesOffline();
    services.network.setAirplaneMode(false);

    await sessionManager.deleteAccount();

    expect(await nurse.fetchJson('GET', '/me')).toMatchObject({ clinicName: NAMES.clinicName });
  });

  it('are migrated from the credentials of version 1.0.0', async () => {
    await signIn(vet);
    await writeVersion1Credentials(NAMES);
    await restartApp();
    await sessionManager.signOut();

    await signInAndRefresh(vet);

    expect(await vet.fetchJson('GET', '/me')).toMatchObject(NAMES);
  });

  it('are not overwritten by a repeated migration', async () => {
    await signIn(vet);
    await writeVersion1Credentials(NAMES);
    services.network.setAirplaneMode(true);
    await restartApp();
    await getSession().account.repositories.pendingNames.addPendingNames({
      displayName: 'Dr Novak',
    });

    await restartApp();

    expect(getSession().user.displayName).toBe('Dr Novak');
  });

  it('may be null in the credentials of version 1.0.0', async () => {
    await signIn(vet);
    await writeVersion1Credentials(null);

    await restartApp();

    expect(getSession()).toMatchObject({ status: 'active', user: vet.user });
  });
});

describe('a database that fails to open', () => {
  function failNextOpen() {
    vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    vi.spyOn(services.databases, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  }

  it('opens Sign-in at launch, and the next launch resumes the session', async () => {
    await signIn(vet);
    await addPatientOffline();
    failNextOpen();

    await restartApp();

    expect(getSession()).toEqual({ status: 'signedOut', reason: 'storageFailure' });
    await launchApp();
    expect(await countPatients()).toBe(1);
  });

  it('leaves no token after a sign-in', async () => {
    failNextOpen();

    await signIn(vet);

    expect(await services.tokenStorage.readValue()).toBeNull();
  });
});
