import { getMemberName } from '@thrum/core/clinical';
import { createPatientFixture } from '@thrum/core/testing';
import { addMember, createClinic, startTestServer } from '@thrum/server/testing';
import {
  copyFrozenPhone,
  launchFrozenPhone,
  startFrozenServer,
} from '../../../../dev/src/testing/frozenData';
import { TestPhone } from '../../../../dev/src/testing/TestPhone';
import { ClinicStore } from './ClinicStore';

const US_DEFAULTS = { weightUnit: 'lb', paperSize: 'letter', dateOrder: 'mdy' };

const server = await startTestServer();
afterAll(() => server.close());

let vet;
let phone;

beforeEach(async () => {
  vet = await createClinic(server.url);
  phone = await TestPhone.launchApp(vet);
});

function openStore({ database, user } = phone) {
  return ClinicStore.open({ database, profile: user, localeDefaults: US_DEFAULTS });
}

async function readState(statePhone = phone) {
  return (await openStore(statePhone)).getState();
}

function addEdits(edits, editingPhone = phone) {
  return editingPhone.database.repositories.clinic.addPendingEdits(edits);
}

async function fetchClinic() {
  return (await vet.fetchJson('GET', '/clinic/members')).clinic;
}

describe('edits made offline', () => {
  const EDITS = { displayName: 'Dr Okafor', clinicName: 'Hill Vets', weightUnit: 'lb' };

  it('apply before they are sent', async () => {
    await addEdits(EDITS);

    expect(await readState()).toMatchObject({
      user: { displayName: 'Dr Okafor', clinicName: 'Hill Vets' },
      settings: { weightUnit: 'lb' },
    });
  });

  it('are sent after a restart', async () => {
    await addEdits(EDITS);
    await phone.restartApp();

    await phone.sync.syncRecords();

    expect(await vet.fetchJson('GET', '/clinic/members')).toMatchObject({
      clinic: { name: 'Hill Vets', settings: { weightUnit: 'lb' } },
      members: [{ displayName: 'Dr Okafor' }],
    });
  });

  it('keep the fields that another phone changed', async () => {
    await addEdits({ phone: '555 0100' });
    await vet.fetchJson('PUT', '/clinic', { name: 'Dale Vets', settings: { paperSize: 'a4' } });

    await phone.sync.syncRecords();

    expect(await fetchClinic()).toMatchObject({
      name: 'Dale Vets',
      settings: { paperSize: 'a4', phone: '555 0100' },
    });
  });

  it('show the value that another phone set meanwhile', async () => {
    await phone.sync.syncRecords();
    await addEdits({ phone: '555 0100', clinicName: 'Hill Vets' });
    await vet.fetchJson('PUT', '/clinic', { settings: { phone: '555 0199', paperSize: 'a4' } });

    await phone.sync.syncRecords();

    const { settings, replacedValues } = await readState();
    expect(settings.phone).toBe('555 0100');
    expect(replacedValues).toEqual({ phone: '555 0199' });
  });

  it('are not sent again once acknowledged', async () => {
    await addEdits(EDITS);
    await phone.sync.syncRecords();
    await vet.fetchJson('PUT', '/clinic', { name: 'Dale Vets' });

    await phone.sync.syncRecords();

    expect((await readState()).user.clinicName).toBe('Dale Vets');
  });

  it('keep a value that is typed during the request', async () => {
    await addEdits({ phone: '555 0100' });
    phone.onResponse = ({ config }) => config.url === '/clinic' && addEdits({ phone: '555 0199' });

    await phone.sync.syncRecords();

    const { settings, replacedValues } = await readState();
    expect(settings.phone).toBe('555 0199');
    expect(replacedValues).toEqual({});
  });

  it('are shown as refused to a vet who has become staff', async () => {
    const locum = await addMember(vet, { role: 'vet' });
    const locumPhone = await TestPhone.launchApp(locum);
    await addEdits({ clinicName: 'Hill Vets' }, locumPhone);
    await vet.fetchJson('PUT', `/clinic/members/${locum.user.id}`, { role: 'staff' });

    await locumPhone.sync.syncRecords();

    expect(await readState(locumPhone)).toMatchObject({
      user: { role: 'staff', clinicName: vet.user.clinicName },
      refusedEdits: { clinicName: 'Hill Vets' },
    });
  });

  it('block no record when the server refuses them', async () => {
    await addEdits({ displayName: '\u200B' });
    await phone.patients.createPatient(createPatientFixture());

    await phone.sync.syncRecords();

    expect((await vet.pullPage('patients')).rows).toHaveLength(1);
  });
});

describe('a sync', () => {
  it('updates an open store with the clinic’s new name and settings', async () => {
    const store = await openStore();
    await vet.fetchJson('PUT', '/clinic', { name: 'Hill Vets', settings: { phone: '555 0100' } });

    await phone.sync.syncRecords();

    expect(store.getState()).toMatchObject({
      user: { clinicName: 'Hill Vets' },
      settings: { phone: '555 0100', weightUnit: 'kg', paperSize: 'letter' },
    });
  });

  it('makes a nurse who is left as the last member the creator', async () => {
    const nursePhone = await TestPhone.launchApp(await addMember(vet));
    await vet.sendRequest('DELETE', '/me');

    await nursePhone.sync.syncRecords();

    expect((await readState(nursePhone)).user.isClinicCreator).toBe(true);
  });

  it('keeps the name of a vet who has left', async () => {
    const locum = await addMember(vet, { role: 'vet', displayName: 'Dr Novak' });
    await locum.sendRequest('DELETE', '/me');

    await phone.sync.syncRecords();

    expect(getMemberName((await readState()).formerMembers, locum.user.id)).toBe('Dr Novak');
  });

  it('sends no record when the token now belongs to another clinic', async () => {
    await phone.patients.createPatient(createPatientFixture());
    const otherVet = await createClinic(server.url);
    await server.database.runQuery('update memberships set clinic_id = $1 where user_id = $2', [
      otherVet.user.clinicId,
      vet.user.id,
    ]);

    await phone.sync.syncRecords();

    expect((await otherVet.pullPage('patients')).rows).toEqual([]);
  });
});

describe('a clinic that 1.0.0 created', () => {
  it('keeps kg on an American phone', async () => {
    const frozenPhone = await launchFrozenPhone((await startFrozenServer()).url);

    await frozenPhone.sync.syncRecords();

    expect((await readState(frozenPhone)).settings.weightUnit).toBe('kg');
  });

  it('receives the name that a 1.0.0 phone had not sent', async () => {
    const storage = copyFrozenPhone();
    await storage.driver.executeScript(
      `UPDATE clinic SET pending_names = '{"clinicName":"Hill Vets"}'`,
    );
    const frozenPhone = await launchFrozenPhone((await startFrozenServer()).url, storage);

    await frozenPhone.sync.syncRecords();

    expect((await frozenPhone.http.get('/me')).data.clinicName).toBe('Hill Vets');
  });
});
