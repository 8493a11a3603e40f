import { createPatientFixture } from '@thrum/core/testing';
import { createPatientFormSchema, getFormValues, getLittermateValues } from './patientFormSchema';

const TODAY = '2027-01-08';
const ESTIMATED_AGE = { birthDate: null, estAgeYears: 3, ageEstimatedOn: '2025-07-08' };

function createContext({
  patient = null,
  lastWeightKg = patient?.weightKg,
  weightUnit = 'kg',
} = {}) {
  return { openedDog: patient && { patient, lastWeightKg }, weightUnit, today: TODAY };
}

function parseForm(typedValues, options = {}) {
  const context = createContext(options);
  const requiredValues = options.patient ? {} : { name: 'Rex', weight: '9' };
  const values = { ...getFormValues(context), ...requiredValues, ...typedValues };
  return createPatientFormSchema(context).safeParse(values);
}

describe('createPatientFormSchema for a new patient', () => {
  it.each(['9,5', ' 9.5 ', '09.50'])('reads the weight "%s" as 9.5', (weight) => {
    expect(parseForm({ weight }).data.weightKg).toBe(9.5);
  });

  it('reads the weight in the clinic’s unit', () => {
    expect(parseForm({ weight: '28' }, { weightUnit: 'lb' }).data.weightKg).toBeCloseTo(12.7, 2);
  });

  it.each([
    ['name', '   ', 'Enter the dog’s name'],
    ['name', '\u200B\u3164', 'Enter the dog’s name'],
    ['name', 'x'.repeat(41), 'Use at most 40 characters'],
    ['weight', '', 'Enter a weight from 0.5 to 100 kg'],
    ['weight', '0.4', 'Enter a weight from 0.5 to 100 kg'],
    ['weight', '100.1', 'Enter a weight from 0.5 to 100 kg'],
    ['birthDate', '2027-01-09', 'Date of birth can’t be in the future'],
    ['birthDate', '1917-03-14', 'Choose a date in the last 30 years'],
    ['notes', 'x'.repeat(10_001), 'Use at most 10,000 characters'],
  ])('rejects an invalid %s (case %#)', (fieldName, value, message) => {
    expect(parseForm({ [fieldName]: value }).error.issues[0]).toMatchObject({
      path: [fieldName],
      message,
    });
  });

  it('accepts today as the birth date', () => {
    expect(parseForm({ birthDate: TODAY }).data.birthDate).toBe(TODAY);
  });

  it.each([
    ['2,5', 'years', 2.5],
    ['6', 'months', 0.5],
    ['8', 'weeks', 0.153],
  ])('reads an estimate of %s %s', (estimatedAge, ageUnit, expectedYears) => {
    const { data } = parseForm({ isAgeEstimated: true, estimatedAge, ageUnit });

    expect(data).toMatchObject({
      estAgeYears: expect.closeTo(expectedYears, 3),
      ageEstimatedOn: TODAY,
    });
  });

  it.each(['old', '31'])('rejects the estimate "%s" beside another error', (estimatedAge) => {
    const { error } = parseForm({ isAgeEstimated: true, estimatedAge, weight: '' });

    expect(error.issues.map(({ path }) => path[0])).toEqual(['weight', 'estimatedAge']);
  });

  it('ignores invalid text in the hidden estimate field', () => {
    expect(parseForm({ estimatedAge: 'old' }).data.estAgeYears).toBeNull();
  });
});

describe('createPatientFormSchema for a stored patient', () => {
  it.each([
    ['a birth date', {}],
    ['an estimated age', ESTIMATED_AGE],
    ['notes over the form’s limit', { notes: 'x'.repeat(15_000) }],
  ])('changes nothing of a patient with %s when untouched', (_name, fields) => {
    const patient = createPatientFixture(fields);

    const { data } = parseForm({}, { patient, lastWeightKg: 9.43, weightUnit: 'lb' });

    expect({ ...patient, ...data }).toEqual(patient);
    expect(data.name).toBe(patient.name);
  });

  it('keeps the birth date when the estimate is left empty', () => {
    const patient = createPatientFixture();

    expect(parseForm({ isAgeEstimated: true }, { patient }).data.birthDate).toBe(patient.birthDate);
  });

  it('keeps the estimate when the birth date is left empty', () => {
    const patient = createPatientFixture(ESTIMATED_AGE);

    expect(parseForm({ isAgeEstimated: false }, { patient }).data).toMatchObject(ESTIMATED_AGE);
  });

  it('replaces the birth date with a typed estimate', () => {
    const { data } = parseForm(
      { isAgeEstimated: true, estimatedAge: '4' },
      { patient: createPatientFixture() },
    );

    expect(data).toMatchObject({ birthDate: null, estAgeYears: 4, ageEstimatedOn: TODAY });
  });

  it('makes the age unknown when its estimate is deleted', () => {
    const { data } = parseForm(
      { estimatedAge: ' ' },
      { patient: createPatientFixture(ESTIMATED_AGE) },
    );

    expect(data).toMatchObject({ estAgeYears: null, ageEstimatedOn: null });
  });

  it('dates a weight that differs from the last one, even when it equals the profile’s', () => {
    const { data } = parseForm(
      { weight: '9' },
      { patient: createPatientFixture(), lastWeightKg: 9.4 },
    );

    expect(data).toMatchObject({ weightKg: 9, weighedAt: expect.any(String) });
  });
});

describe('getFormValues', () => {
  it('advances an estimated age to today', () => {
    const context = createContext({ patient: createPatientFixture(ESTIMATED_AGE) });

    expect(getFormValues(context)).toMatchObject({ estimatedAge: '4.5', ageUnit: 'years' });
  });
});

describe('getLittermateValues', () => {
  it('keeps the breed, birth date and owner only', () => {
    const patient = createPatientFixture({ practiceId: '10517', notes: 'Shy' });
    const { breed, birthDate, ownerLabel } = patient;

    expect(getLittermateValues(getFormValues(createContext({ patient })))).toEqual({
      ...getFormValues(createContext()),
      ...{ breed, birthDate, ownerLabel },
    });
  });
});
