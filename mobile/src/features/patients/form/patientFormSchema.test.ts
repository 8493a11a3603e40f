import { createPatientFixture } from '@thrum/core/testing';
import {
  createPatientFormSchema,
  EMPTY_FORM_VALUES,
  getFormValues,
  pickChangedFields,
} from './patientFormSchema';

const TODAY = new Date('2027-01-08T23:30');

function parseForm(overrides, storedNotes = '') {
  const values = { ...EMPTY_FORM_VALUES, name: 'Rex', weightKg: '9', ...overrides };
  return createPatientFormSchema(TODAY, storedNotes).safeParse(values);
}

describe('createPatientFormSchema', () => {
  it.each(['9,5', ' 9.5 ', '09.50'])('reads the weight "%s" as 9.5', (weightKg) => {
    expect(parseForm({ weightKg }).data.weightKg).toBe(9.5);
  });

  it.each([
    ['name', '   ', 'Enter the dog’s name'],
    ['name', 'x'.repeat(41), 'Use at most 40 characters'],
    ['weightKg', '', 'Enter a weight from 0.5 to 100 kg'],
    ['weightKg', '0.4', 'Enter a weight from 0.5 to 100 kg'],
    ['weightKg', '100.1', 'Enter a weight from 0.5 to 100 kg'],
    ['weightKg', '20 lb', 'Enter a weight from 0.5 to 100 kg'],
    ['birthDate', '2027-01-09', 'Date of birth can’t be in the future'],
    ['birthDate', '1917-03-14', 'Choose a date in the last 30 years'],
  ])('rejects %s "%s"', (fieldName, value, message) => {
    expect(parseForm({ [fieldName]: value }).error.issues).toMatchObject([
      { path: [fieldName], message },
    ]);
  });

  it('accepts today as the birth date', () => {
    expect(parseForm({ birthDate: '2027-01-08' }).data.birthDate).toBe('2027-01-08');
  });

  it('replaces the birth date with an estimate dated today', () => {
    const { data } = parseForm({
      isAgeEstimated: true,
      estAgeYears: '2,5',
      birthDate: '2017-03-14',
    });

    expect(data).toMatchObject({ birthDate: null, estAgeYears: 2.5, ageEstimatedOn: '2027-01-08' });
  });

  it('treats an empty estimate as an unknown age', () => {
    const { data } = parseForm({ isAgeEstimated: true, estAgeYears: ' ' });

    expect(data).toMatchObject({ estAgeYears: null, ageEstimatedOn: null });
  });

  it('ignores invalid text in the hidden estimate field', () => {
    expect(parseForm({ isAgeEstimated: false, estAgeYears: 'old' }).data.estAgeYears).toBeNull();
  });

  it('rejects typed notes over 10,000 characters', () => {
    const { error } = parseForm({ notes: 'x'.repeat(10_001) });

    expect(error.issues).toMatchObject([{ message: 'Use at most 10,000 characters' }]);
  });

  it('accepts unchanged stored notes over 10,000 characters', () => {
    const notes = 'x'.repeat(15_000);

    expect(parseForm({ notes }, notes).success).toBe(true);
  });
});

describe('getFormValues', () => {
  it('advances an estimated age to today', () => {
    const patient = createPatientFixture({
      birthDate: null,
      estAgeYears: 3,
      ageEstimatedOn: '2025-07-08',
    });

    expect(getFormValues(patient, TODAY)).toMatchObject({
      isAgeEstimated: true,
      estAgeYears: '4.5',
    });
  });
});

describe('pickChangedFields', () => {
  const { data: fields } = parseForm({ isAgeEstimated: true, estAgeYears: '4' });

  it('omits the fields that were not edited', () => {
    expect(pickChangedFields(fields, { weightKg: true })).toEqual({ weightKg: 9 });
  });

  it('includes all three age fields when one was edited', () => {
    expect(pickChangedFields(fields, { estAgeYears: true })).toEqual({
      birthDate: null,
      estAgeYears: 4,
      ageEstimatedOn: '2027-01-08',
    });
  });
});
