import {
  createDiagnosisFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createTestEntryFixture,
} from '@thrum/core/testing';
import { createAnalyzerPool } from '@thrum/analyzer/pool';
import { addMember, createClinic, signIn, startTestServer } from '@thrum/server/testing';
import { TEST_LOGINS } from '../server/testLogins';
import { FROZEN_CLINIC, launchFrozenPhone, startFrozenServer } from '../testing/frozenData';
import { TestPhone } from '../testing/TestPhone';
import { SimulatedClinic } from './SimulatedClinic';

const CLEAR_PUPPY_SITES = { pulmonic: 'normal', aortic: 'normal', mitral: 'normal' } as const;

let analyzer;
let server;

beforeAll(async () => {
  analyzer = createAnalyzerPool(1);
  server = await startTestServer({ analyzer });
});

afterAll(async () => {
  vi.useRealTimers();
  await server.close();
});

async function openClinic(calendarDate) {
  // PostgreSQL checks the invite's expiry against the real time.
  vi.useRealTimers();
  const vet = await createClinic(server.url);
  const nurse = await addMember(vet);
  const clinic = new SimulatedClinic(
    server.url,
    { phone: await TestPhone.launchApp(vet), credentials: vet.credentials },
    { phone: await TestPhone.launchApp(nurse), credentials: nurse.credentials },
  );
  await clinic.setDate(calendarDate);
  return clinic;
}

describe('a small dog, from healthy to heart failure', () => {
  const texts = {};

  beforeAll(async () => {
    const clinic = await openClinic('2027-01-12');
    const id = await clinic.addPatient({ name: 'Rex', birthDate: '2020-03-14' });
    await clinic.completeVisit(id, { presets: { mitral: 'normal' }, weightKg: 9 });
    texts.healthy = await clinic.readTexts(id);

    await clinic.setDate('2027-07-12');
    await clinic.completeVisit(id, { presets: { mitral: 'soft' }, weightKg: 9.2 });
    texts.softMurmur = await clinic.readTexts(id);
    const measurements = { laAo: 1.3, lviddCm: 2.9, vhs: 10.2 };
    await clinic.addEntry(id, 'nurse', createTestEntryFixture(measurements));
    await clinic.addEntry(id, 'vet', createDiagnosisFixture({ stage: 'B1' }));

    await clinic.setDate('2028-03-10');
    await clinic.completeVisit(id, { presets: { mitral: 'loud' } });
    texts.louderMurmur = await clinic.readTexts(id);

    await clinic.setDate('2028-03-20');
    await clinic.addEntry(id, 'vet', createTestEntryFixture());
    await clinic.addEntry(id, 'vet', createDiagnosisFixture({ stage: 'B2' }));
    await clinic.addEntry(id, 'vet', createMedicationFixture());
    texts.stageB2 = await clinic.readTexts(id);

    await clinic.setDate('2028-12-20');
    texts.missedRecheck = await clinic.readTexts(id);
    await clinic.addEntry(id, 'nurse', createHeartFailureFixture());
    const medication = { name: 'Furosemide', confirmedBy: null, confirmedByName: '' };
    await clinic.addEntry(id, 'nurse', createMedicationFixture(medication));
    await clinic.completeVisit(id, { presets: { mitral: 'soft' }, weightKg: 8.4 });
    texts.heartFailure = await clinic.readTexts(id);
  });

  it.each([
    ['healthy', ''],
    ['softMurmur', 'Probable B1 | Due 12 Jul 2028'],
    ['louderMurmur', 'Stage B1 confirmed Jul 2027 | Awaiting imaging | Due 10 Sep'],
    ['stageB2', 'Stage B2 confirmed Mar 2028 | Due 10 Sep'],
    ['missedRecheck', 'Stage B2 confirmed Mar 2028 | 3 months overdue'],
    ['heartFailure', 'Heart failure | Probable C | Due 20 Mar 2029'],
  ])('has at step %s the list row "%s"', (step, expectedRow) => {
    expect(texts[step].listRow).toBe(expectedRow);
  });

  it.each([
    ['healthy', 'No murmur heard for Rex'],
    ['softMurmur', 'The murmur is new since the last visit.'],
    ['louderMurmur', 'another scan may be needed'],
    ['stageB2', 'Keep giving Pimobendan 2.5 mg twice daily'],
    ['missedRecheck', 'Due now It was due on 10 September 2028.'],
    ['heartFailure', 'A recording cannot show how well heart failure is controlled.'],
  ])('tells the owner at step %s "%s"', (step, expectedText) => {
    expect(texts[step].ownerReport).toContain(expectedText);
  });

  it('keeps the confirmed stage beside the probable one', () => {
    expect(texts.heartFailure.headline).toBe('MMVD, probable stage C | B2 confirmed 20 Mar 2028');
  });

  it('does not give the owner a medicine that only the nurse entered', () => {
    expect(texts.heartFailure.ownerReport).not.toContain('Furosemide');
  });

  it('tells a colleague that the nurse’s medicine is unconfirmed', () => {
    expect(texts.heartFailure.colleagueReport).toMatch(/Furosemide [^;]+; not confirmed by a vet/);
  });
});

describe('a large dog with cardiomyopathy', () => {
  const texts = {};

  beforeAll(async () => {
    const clinic = await openClinic('2027-01-12');
    const id = await clinic.addPatient({ name: 'Thor', breed: 'Dobermann', weightKg: 38 });
    await clinic.completeVisit(id, { presets: { mitral: 'soft' } });
    texts.softMurmur = await clinic.readTexts(id);
    const diagnosis = { diagnosis: 'dilated_cardiomyopathy', stage: null };
    await clinic.addEntry(id, 'vet', createTestEntryFixture({ weightKg: 38, lviddCm: 5.4 }));
    await clinic.addEntry(id, 'vet', createDiagnosisFixture(diagnosis));

    await clinic.setDate('2028-03-10');
    await clinic.completeVisit(id, { presets: { mitral: 'normal' } });
    texts.noMurmur = await clinic.readTexts(id);
  });

  it('sends a soft murmur for imaging, with no stage', () => {
    expect(texts.softMurmur.listRow).toBe('Awaiting imaging');
  });

  it('keeps the diagnosis and a recheck when the murmur is gone', () => {
    expect(texts.noMurmur.listRow).toBe('Dilated cardiomyopathy | Due 10 Sep');
  });

  it('does not let the owner read silence as recovery', () => {
    expect(texts.noMurmur.ownerReport).toContain('does not mean that the condition has improved');
  });

  it('does not warn the owner of the disease that the dog already has', () => {
    expect(texts.noMurmur.ownerReport).not.toContain('Large dogs can get');
  });
});

describe('a litter', () => {
  const texts = {};

  beforeAll(async () => {
    const clinic = await openClinic('2027-01-12');
    const litter = { breed: 'Beagle', birthDate: '2026-11-17', weightKg: 2.5 };
    const blueId = await clinic.addPatient({ ...litter, name: 'Blue' });
    const greenId = await clinic.addPatient({ ...litter, name: 'Green' });
    await clinic.completeVisit(blueId, { presets: { ...CLEAR_PUPPY_SITES, pulmonic: 'soft' } });
    await clinic.completeVisit(greenId, { presets: { pulmonic: 'loud', mitral: 'soft' } });
    texts.softMurmur = await clinic.readTexts(blueId);
    texts.loudMurmur = await clinic.readTexts(greenId);

    await clinic.setDate('2027-02-06');
    await clinic.completeVisit(blueId, { presets: CLEAR_PUPPY_SITES, weightKg: 4.1 });
    await clinic.setDate('2027-07-12');
    texts.fadedMurmur = await clinic.readTexts(blueId);
  });

  it('rechecks a soft murmur in four weeks', () => {
    expect(texts.softMurmur.listRow).toBe('Due 9 Feb');
  });

  it('sends a loud murmur at the base for an early scan', () => {
    expect(texts.loudMurmur.ownerReport).toContain('Book a heart scan soon.');
  });

  it('has nothing overdue for a puppy whose murmur was gone three days before its recheck', () => {
    expect(texts.fadedMurmur.listRow).toBe('');
  });
});

describe('a clinic that upgrades its server and a phone from 1.0.0', () => {
  /** Returns the texts after a new visit of the frozen dog named patientName. */
  async function revisitPatient(patientName, exam) {
    const { url } = await startFrozenServer({ analyzer: { ...analyzer, close: undefined } });
    const { token } = await signIn(url, TEST_LOGINS.staff);
    const nursePhone = await TestPhone.launchApp({
      serverUrl: url,
      token,
      user: FROZEN_CLINIC.staff,
    });
    const clinic = new SimulatedClinic(
      url,
      { phone: await launchFrozenPhone(url), credentials: TEST_LOGINS.vet },
      { phone: nursePhone, credentials: TEST_LOGINS.staff },
    );
    await clinic.setDate('2027-06-01');
    const rows = await nursePhone.patients.listAllPatients();
    const { id } = rows.find(({ patient }) => patient.name === patientName).patient;
    await clinic.completeVisit(id, exam);
    return clinic.readTexts(id);
  }

  it('remembers the heart failure of an earlier visit', async () => {
    const { listRow } = await revisitPatient('Max', { presets: { mitral: 'loud' } });

    expect(listRow).toBe('Heart failure | Probable C | Due 1 Sep');
  });

  it('continues the grades of earlier visits', async () => {
    const { colleagueReport } = await revisitPatient('Bella', { presets: { mitral: 'loud' } });

    expect(colleagueReport).toContain('Earlier grades: 0 (Jun 2026), 3 (Dec 2026)');
  });
});
