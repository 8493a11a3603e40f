import { createPatientFixture } from '../testing';
import { patientSchema } from './patient';

function parsePatient(overrides) {
  return patientSchema.safeParse(createPatientFixture(overrides));
}

describe('patientSchema', () => {
  it('trims the name', () => {
    expect(parsePatient({ name: '  Rex ' }).data.name).toBe('Rex');
  });

  it.each(['', '   ', 'x'.repeat(41)])('rejects the name "%s"', (name) => {
    expect(parsePatient({ name }).success).toBe(false);
  });

  it('removes NUL and unpaired surrogates but keeps emoji', () => {
    expect(parsePatient({ notes: 'a\0b\uD83D 🐕' }).data.notes).toBe('ab 🐕');
  });

  it('rejects an id that is not a safe file name', () => {
    expect(parsePatient({ id: '../patient' }).success).toBe(false);
  });
});
