import { getCardiacHistory, saveCardiacEntry } from '@thrum/core/assessment';
import {
  createDiagnosisFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createPatientFixture,
  createRecheckFixture,
  createTestEntryFixture,
  createUserFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import {
  buildEntry,
  buildMedication,
  buildRecheck,
  canChangeEntry,
  withdrawEntry,
} from './entryEdits';

const TODAY = '2027-01-08';
const createAuthor = (role) => ({
  user: createUserFixture({ id: `${role}-2`, role, displayName: `The ${role}` }),
  now: new Date(`${TODAY}T10:00`),
  createId: () => 'new-entry',
});
const vet = createAuthor('vet');
const staff = createAuthor('staff');

describe('canChangeEntry', () => {
  it.each([
    [createTestEntryFixture(), true],
    [createMedicationFixture(), true],
    [createRecheckFixture(), true],
    [createDiagnosisFixture(), false],
    [createHeartFailureFixture(), false],
  ])('decides for staff by the kind of $id', (entry, expectedResult) => {
    expect(canChangeEntry(staff.user, entry)).toBe(expectedResult);
  });
});

describe('buildEntry', () => {
  const test = createTestEntryFixture();

  it('credits a correction to whoever made it', () => {
    expect(buildEntry(test, { vhs: 11 }, staff)).toMatchObject({
      id: test.id,
      authorName: 'The staff',
    });
  });

  it('keeps the author when nothing changed', () => {
    expect(buildEntry(test, { vhs: test.vhs }, staff)).toEqual(test);
  });
});

describe('buildMedication', () => {
  const medication = createMedicationFixture();
  const values = {
    name: medication.name,
    dose: medication.dose,
    date: medication.date,
    stopDate: null,
  };

  it('leaves a new entry by staff unconfirmed', () => {
    expect(buildMedication(null, values, staff).confirmedBy).toBeNull();
  });

  it('confirms an entry that a vet saves, and keeps its author', () => {
    const staffEntry = buildMedication(null, values, staff);

    expect(buildMedication(staffEntry, values, vet)).toMatchObject({
      authorName: 'The staff',
      confirmedByName: 'The vet',
    });
  });

  it('withdraws the confirmation when staff change the dose', () => {
    expect(buildMedication(medication, { ...values, dose: '5 mg' }, staff).confirmedBy).toBeNull();
  });

  it('withdraws the confirmation when staff set a stop date', () => {
    expect(
      buildMedication(medication, { ...values, stopDate: TODAY }, staff).confirmedBy,
    ).toBeNull();
  });

  it('keeps the confirmation when staff save it untouched', () => {
    expect(buildMedication(medication, values, staff)).toEqual(medication);
  });
});

describe('buildRecheck', () => {
  const recheck = createRecheckFixture({ date: '2026-06-01', isAwaitingImaging: true });
  const values = { dueDate: recheck.dueDate, plan: recheck.plan };

  it('awaits imaging again after a test result ended the last wait', () => {
    const patient = createPatientFixture({ cardiacRecord: [recheck, createTestEntryFixture()] });

    const entry = buildRecheck(recheck, false, { ...values, isAwaitingImaging: true }, staff);

    expect(
      getCardiacHistory(saveCardiacEntry(patient, entry), [], TODAY).awaitingImagingSince,
    ).toBe(TODAY);
  });

  it('changes nothing when a wait that has ended is saved untouched', () => {
    expect(buildRecheck(recheck, false, { ...values, isAwaitingImaging: false }, staff)).toEqual(
      recheck,
    );
  });
});

describe('withdrawEntry', () => {
  it('retracts heart failure that was entered on a visit', () => {
    const patient = createPatientFixture();
    const visits = [
      createVisitFixture({ date: '2026-07-10T10:00:00.000Z', heartFailure: 'current_or_past' }),
    ];
    const { heartFailure } = getCardiacHistory(patient, visits, TODAY);

    const editedPatient = withdrawEntry(patient, heartFailure, vet);

    expect(getCardiacHistory(editedPatient, visits, TODAY).heartFailure).toBeNull();
  });

  it('deletes a test result', () => {
    const test = createTestEntryFixture();

    expect(
      withdrawEntry(createPatientFixture({ cardiacRecord: [test] }), test, staff).cardiacRecord,
    ).toEqual([]);
  });
});
