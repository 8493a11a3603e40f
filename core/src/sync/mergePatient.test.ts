import {
  createDiagnosisFixture,
  createMedicationFixture,
  createPatientFixture,
  createTestEntryFixture,
} from '../testing';
import { canSettleReplacedValue } from './authorization';
import { mergePatient } from './mergePatient';
import { restorePatientValue } from './settleReplacedValue';

const NOW = new Date('2027-01-09T10:00:00.000Z');
const CONTEXT = { authorName: 'Sam', now: NOW, createId: () => 'replaced-1' };
const REMOTE_TIME = '2027-01-09T09:00:00.000Z';
const REMOTE_EDIT = { revision: 2, authorId: 'vet-1', authorName: 'Dr Lee', editedAt: REMOTE_TIME };
const STAFF = { id: 'staff-1', role: 'staff', displayName: 'Sam' };

const medication = createMedicationFixture({
  dose: '2.5 mg',
  confirmedBy: null,
  confirmedByName: '',
});
const testEntry = createTestEntryFixture();

function mergeEdits(localFields, remoteFields, baseFields = {}) {
  const base = createPatientFixture({ birthDate: null, ...baseFields });
  const localPatient = { ...base, ...localFields };
  return mergePatient({ base, local: localPatient, remote: { ...base, ...remoteFields } }, CONTEXT);
}

function mergeEntries(localEntries, remoteEntries, baseEntries = [medication]) {
  return mergeEdits(
    { cardiacRecord: localEntries },
    { cardiacRecord: remoteEntries },
    { cardiacRecord: baseEntries },
  );
}

describe('mergePatient', () => {
  it('keeps edits of different fields', () => {
    expect(mergeEdits({ name: 'Max' }, { weightKg: 11 })).toMatchObject({
      name: 'Max',
      weightKg: 11,
      replacedValues: [],
    });
  });

  it('lets the later push win, regardless of updatedAt', () => {
    const patient = mergeEdits(
      { weightKg: 10, updatedAt: '2020-01-01T00:00:00Z' },
      { weightKg: 11, updatedAt: '2030-01-01T00:00:00Z' },
    );

    expect(patient.weightKg).toBe(10);
  });

  it('keeps the replaced value with its author and time', () => {
    const edits = [{ ...REMOTE_EDIT, keys: ['weightKg'] }];

    expect(mergeEdits({ weightKg: 10 }, { weightKg: 11, edits }).replacedValues).toMatchObject([
      { values: { weightKg: 11 }, authorName: 'Dr Lee', writtenAt: REMOTE_TIME },
    ]);
  });

  it('shows no conflict for one weight that was typed at two times', () => {
    const patient = mergeEdits(
      { weightKg: 10, weighedAt: NOW.toISOString() },
      { weightKg: 10, weighedAt: REMOTE_TIME },
    );

    expect(patient.replacedValues).toEqual([]);
  });

  it('never combines a birth date with an estimated age', () => {
    expect(mergeEdits({ estAgeYears: 3 }, { birthDate: '2015-01-01' })).toMatchObject({
      estAgeYears: 3,
      birthDate: null,
    });
  });

  it('keeps both notes', () => {
    expect(mergeEdits({ notes: 'Nervous' }, { notes: 'Bites' }).notes).toBe('Bites\nNervous');
  });

  it('keeps a field that this release does not know', () => {
    expect(mergeEdits({ name: 'Max' }, { microchip: '981' })).toMatchObject({ microchip: '981' });
  });
});

describe('a merged cardiac record', () => {
  it('holds the entries that each side added', () => {
    expect(mergeEntries([medication], [testEntry], []).cardiacRecord).toEqual([
      testEntry,
      medication,
    ]);
  });

  it('holds edits of different fields of one entry', () => {
    const patient = mergeEntries(
      [{ ...testEntry, vhs: 12 }],
      [{ ...testEntry, vlas: 3.3 }],
      [testEntry],
    );

    expect(patient.cardiacRecord).toMatchObject([{ vhs: 12, vlas: 3.3 }]);
  });

  it('never confirms a dose that the vet did not see', () => {
    const patient = mergeEntries(
      [{ ...medication, confirmedBy: 'vet-1' }],
      [{ ...medication, dose: '25 mg' }],
    );

    expect(patient).toMatchObject({
      cardiacRecord: [{ dose: '2.5 mg', confirmedBy: 'vet-1' }],
      replacedValues: [{ values: { dose: '25 mg' } }],
    });
  });

  it('loses an entry that local removed and remote left alone', () => {
    expect(mergeEntries([], [medication]).cardiacRecord).toEqual([]);
  });

  it('keeps an entry that remote changed before its removal, and shows the removal', () => {
    expect(mergeEntries([], [{ ...medication, dose: '5 mg' }])).toMatchObject({
      cardiacRecord: [{ dose: '5 mg' }],
      replacedValues: [{ type: 'remove', authorName: 'Sam' }],
    });
  });

  it('keeps a diagnosis with its author when two vets change it', () => {
    const diagnosis = createDiagnosisFixture({
      stage: 'B1',
      authorId: 'vet-1',
      authorName: 'Dr Lee',
    });
    const remoteDiagnosis = { ...diagnosis, stage: 'B2', authorId: 'vet-2', authorName: 'Dr Hale' };

    expect(
      mergeEntries([{ ...diagnosis, stage: 'C' }], [remoteDiagnosis], [diagnosis]),
    ).toMatchObject({
      cardiacRecord: [{ stage: 'C', authorId: 'vet-1', authorName: 'Dr Lee' }],
      replacedValues: [{ values: { stage: 'B2', authorName: 'Dr Hale' } }],
    });
  });

  it('offers back an edit of an entry that remote removed', () => {
    expect(mergeEntries([{ ...medication, dose: '5 mg' }], [])).toMatchObject({
      cardiacRecord: [],
      replacedValues: [{ type: 'add', values: { dose: '5 mg' }, authorName: 'Sam' }],
    });
  });
});

describe('restorePatientValue', () => {
  const context = { ...CONTEXT, user: STAFF };

  it('applies the replaced value and settles it', () => {
    const patient = mergeEdits({ weightKg: 10 }, { weightKg: 11 });

    expect(restorePatientValue(patient, patient.replacedValues[0], context)).toMatchObject({
      weightKg: 11,
      replacedValues: [],
    });
  });

  it('does not let staff restore a vet’s confirmation', () => {
    const patient = mergeEntries(
      [{ ...medication, dose: '25 mg' }],
      [{ ...medication, dose: '5 mg', confirmedBy: 'vet-1' }],
    );

    const { cardiacRecord } = restorePatientValue(patient, patient.replacedValues[0], context);

    expect(cardiacRecord).toMatchObject([{ dose: '5 mg', confirmedBy: null }]);
  });
});

describe('canSettleReplacedValue', () => {
  it.each([
    ['medication', true],
    ['diagnosis', false],
    ['heart_failure', false],
  ])('answers staff about a %s entry with %s', (kind, expectedAnswer) => {
    const replacedValue = { type: 'add', path: ['cardiacRecord', 'entry-1'], values: { kind } };

    expect(canSettleReplacedValue(STAFF, createPatientFixture(), replacedValue)).toBe(
      expectedAnswer,
    );
  });
});
