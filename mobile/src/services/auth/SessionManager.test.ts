import { createPatientFixture, createRecordingFixture } from '@thrum/core/testing';
import { ApiClient, createClinic } from '@thrum/server/testing';
import { setUpSessionPhone } from '../../../../dev/src/testing/SessionPhone';

let server;
let vet;
let phone;

setUpSessionPhone((context) => {
  ({ server, vet, phone } = context);
});

async function readToken() {
  return JSON.parse(await phone.services.tokenStorage.readValue()).token;
}

describe('SessionManager', () => {
  it('stays signed out when the user closes the sign-in page', async () => {
    phone.services.requestAuthorization = async () => null;

    await phone.sessionManager.signIn();

    expect(phone.session.status).toBe('signedOut');
  });

  it('starts offline on the cached profile', async () => {
    await phone.signIn(vet);
    phone.services.network.setAirplaneMode(true);

    await phone.restartApp();
    await phone.sessionManager.refreshSession();

    expect(phone.account.clinic.getState().user).toEqual(vet.user);
  });

  it('starts signed out when the stored value is invalid', async () => {
    await phone.services.tokenStorage.writeValue('{"token":');

    await phone.launchApp();

    expect(phone.session.status).toBe('signedOut');
  });

  it('keeps unsent work after a 401', async () => {
    await phone.signIn(vet);
    await phone.addPatientOffline();
    await server.database.runQuery('delete from sessions where user_id = $1', [vet.user.id]);

    phone.services.network.setAirplaneMode(false);
    await expect.poll(() => phone.session).toEqual({ status: 'signedOut', reason: 'expired' });
    await phone.signIn(vet);

    expect(await phone.countPatients()).toBe(1);
  });

  it('revokes the token at sign-out', async () => {
    await phone.signIn(vet);
    const token = await readToken();

    await phone.sessionManager.signOut();

    await expect(phone.services.createHttpClient(token).get('/me')).rejects.toMatchObject({
      status: 401,
    });
  });

  it.each([
    ['on reconnection', async () => undefined],
    ['after a restart', () => phone.launchApp()],
  ])('revokes the token of an offline sign-out %s', async (_, continueUse) => {
    await phone.signIn(vet);
    const client = new ApiClient(server.url, await readToken());
    phone.services.network.setAirplaneMode(true);
    await phone.sessionManager.signOut();
    await continueUse();

    phone.services.network.setAirplaneMode(false);

    const getStatus = async () => (await client.sendRequest('GET', '/me')).status;
    await expect.poll(getStatus).toBe(401);
  });

  it('hides the records of the previous account', async () => {
    await phone.signIn(vet);
    await phone.addPatientOffline();
    await phone.sessionManager.signOut();
    phone.services.network.setAirplaneMode(false);

    await phone.signIn(await createClinic(server.url));

    expect(await phone.countPatients()).toBe(0);
  });

  it('stays signed out after an offline sign-out', async () => {
    await phone.signIn(vet);
    phone.services.network.setAirplaneMode(true);

    await phone.sessionManager.signOut();
    await phone.launchApp();

    expect(phone.session.status).toBe('signedOut');
  });
});

describe('a change of clinic', () => {
  it('opens the other clinic after a member leaves an empty one', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await phone.signIn(await createClinic(server.url));

    await phone.joinClinicOf(vet);
    await phone.account.sync.syncRecords();

    expect(await phone.countPatients()).toBe(1);
  });

  it('keeps the unassigned recordings of a member who leaves an empty clinic', async () => {
    await phone.signIn(await createClinic(server.url));
    const { id, filePath } = await phone.account.repositories.unassignedRecordings.saveRecording({
      fields: createRecordingFixture(),
      wavBytes: Uint8Array.of(1, 2),
    });

    await phone.joinClinicOf(vet);

    const { repositories, files } = phone.account;
    expect(await repositories.unassignedRecordings.listRecordings()).toMatchObject([
      { recording: { id } },
    ]);
    expect(await files.readBytes(filePath)).toEqual(Uint8Array.of(1, 2));
  });

  it('hides the previous clinic’s records when the profile names another clinic', async () => {
    await vet.pushRecord('patients', createPatientFixture());
    await phone.signIn(vet);
    await phone.account.sync.syncRecords();
    const { clinicId } = (await createClinic(server.url)).user;
    await server.database.runQuery('update memberships set clinic_id = $1 where user_id = $2', [
      clinicId,
      vet.user.id,
    ]);

    await phone.sessionManager.refreshSession();

    expect(await phone.countPatients()).toBe(0);
  });
});

describe('a database that fails to open', () => {
  function failNextOpen() {
    vi.spyOn(phone.services.databases, 'openDatabase').mockRejectedValueOnce(
      new Error('disk I/O error'),
    );
  }

  it('opens Sign-in at launch', async () => {
    await phone.signIn(vet);
    failNextOpen();

    await phone.restartApp();

    expect(phone.session).toEqual({ status: 'signedOut', reason: 'storageFailure' });
  });

  it('lets the next launch resume the session', async () => {
    await phone.signIn(vet);
    await phone.addPatientOffline();
    failNextOpen();
    await phone.restartApp();

    await phone.launchApp();

    expect(await phone.countPatients()).toBe(1);
  });

  it('leaves no token after a sign-in', async () => {
    failNextOpen();

    await phone.signIn(vet);

    expect(await phone.services.tokenStorage.readValue()).toBeNull();
  });
});
