import {
  createDiagnosisFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createPatientFixture,
  createTestEntryFixture,
  createUserFixture,
} from '../testing';
import { authorizePatient } from './authorizePatient';

const vet = createUserFixture({ id: 'vet-1', displayName: 'Dr Lee' });
const otherVet = createUserFixture({ id: 'vet-2' });
const staff = createUserFixture({ id: 'staff-1', role: 'staff', displayName: 'Sam' });

const byVet = { authorId: vet.id, authorName: 'Dr Lee' };
const byStaff = { authorId: staff.id, authorName: 'Sam' };
const confirmation = { confirmedBy: vet.id, confirmedByName: 'Dr Lee' };
const retraction = { retractedBy: vet.id, retractedAt: '2027-01-09T10:00:00.000Z' };

const diagnosis = createDiagnosisFixture(byVet);
const heartFailure = createHeartFailureFixture({ ...byStaff, status: 'refractory' });
const medication = createMedicationFixture({ ...byStaff, confirmedBy: null, confirmedByName: '' });
const confirmedMedication = { ...medication, ...confirmation };

function authorizePush(user, entry, storedEntry) {
  const [patient, storedPatient] = [entry, storedEntry].map((item) =>
    createPatientFixture({ cardiacRecord: item ? [item] : [] }),
  );
  const violations = [];
  const context = { user, now: new Date(), reportViolation: (code) => violations.push(code) };
  return { entry: authorizePatient(patient, storedPatient, context).cardiacRecord[0], violations };
}

describe.each([
  ['add a diagnosis', diagnosis, undefined],
  ['change a diagnosis', { ...diagnosis, note: 'Mild' }, diagnosis],
  ['remove a diagnosis', undefined, diagnosis],
  [
    'turn a diagnosis into a test',
    createTestEntryFixture({ ...byVet, id: diagnosis.id }),
    diagnosis,
  ],
  ['lower heart failure', { ...heartFailure, status: 'current_or_past' }, heartFailure],
  ['retract heart failure', { ...heartFailure, ...retraction }, heartFailure],
  ['remove heart failure', undefined, heartFailure],
  ['confirm a medication', confirmedMedication, medication],
])('to %s', (_description, entry, storedEntry) => {
  it('is allowed for a vet', () => {
    expect(authorizePush(vet, entry, storedEntry)).toEqual({ entry, violations: [] });
  });

  it('is refused for staff', () => {
    expect(authorizePush(staff, entry, storedEntry)).toEqual({
      entry: storedEntry,
      violations: ['vet_only'],
    });
  });
});

describe('staff', () => {
  it.each([
    ['heart failure', heartFailure],
    ['the heart failure of a deleted visit', { ...heartFailure, authorId: null, authorName: '' }],
    ['a medication', medication],
    ['a test result', createTestEntryFixture(byStaff)],
  ])('can add %s', (_description, entry) => {
    expect(authorizePush(staff, entry)).toEqual({ entry, violations: [] });
  });

  it.each([{ dose: '25 mg' }, { name: 'Furosemide' }, { stopDate: '2027-02-01' }])(
    'unconfirm a medication by changing it to %o',
    (fields) => {
      expect(
        authorizePush(staff, { ...confirmedMedication, ...fields }, confirmedMedication),
      ).toEqual({
        entry: { ...medication, ...fields },
        violations: [],
      });
    },
  );
});

describe('a vet', () => {
  it.each([
    ['write an entry', diagnosis, undefined],
    ['confirm a medication', confirmedMedication, medication],
    ['retract heart failure', { ...heartFailure, ...retraction }, heartFailure],
  ])('cannot %s in a colleague’s name', (_description, entry, storedEntry) => {
    expect(authorizePush(otherVet, entry, storedEntry).violations).toEqual(['invalid_signature']);
  });

  it('cannot keep a colleague’s confirmation on another dose', () => {
    const { entry } = authorizePush(
      otherVet,
      { ...confirmedMedication, dose: '25 mg' },
      confirmedMedication,
    );

    expect(entry.confirmedBy).toBeNull();
  });

  it('is named as the server knows them', () => {
    expect(authorizePush(vet, { ...diagnosis, authorName: 'Dr Other' }).entry.authorName).toBe(
      'Dr Lee',
    );
  });
});
