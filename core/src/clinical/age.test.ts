import { createPatientFixture } from '../testing';
import { formatAge, getAgeYears } from './age';

describe('getAgeYears', () => {
  it('reaches a whole number on the birthday', () => {
    const patient = createPatientFixture({ birthDate: '2025-03-14' });

    expect(getAgeYears(patient, new Date(2027, 2, 14))).toBe(2);
  });

  it('stays below the whole number on the day before the birthday', () => {
    const patient = createPatientFixture({ birthDate: '2025-03-14' });

    expect(getAgeYears(patient, new Date(2027, 2, 13, 23, 59))).toBeLessThan(2);
  });

  it('advances an estimated age from the date of the estimate', () => {
    const patient = createPatientFixture({
      birthDate: null,
      estAgeYears: 5,
      ageEstimatedOn: '2025-01-08',
    });

    expect(getAgeYears(patient, new Date(2027, 0, 8))).toBe(7);
  });

  it.each([
    [{ birthDate: '2027-01-09' }, 0],
    [{ birthDate: '2027-01-11' }, null],
    [{ birthDate: '2071-03-14' }, null],
    [{ birthDate: null, estAgeYears: 1, ageEstimatedOn: '2028-04-08' }, 0],
    [{ birthDate: null, estAgeYears: 5, ageEstimatedOn: '2040-01-08' }, null],
  ])('for %o, which is a birth after the date, returns %s', (fields, expectedAge) => {
    expect(getAgeYears(createPatientFixture(fields), new Date(2027, 0, 8))).toBe(expectedAge);
  });

  it('returns null with no birth date and no estimate', () => {
    expect(getAgeYears(createPatientFixture({ birthDate: null }), new Date())).toBeNull();
  });
});

describe('formatAge', () => {
  it.each([
    [0.16, '8 wk'],
    [0.5, '6 mo'],
    [1.99, '23 mo'],
    [9.8, '9 y'],
  ])('formats %d years as %s', (ageYears, expectedText) => {
    expect(formatAge(ageYears)).toBe(expectedText);
  });
});
