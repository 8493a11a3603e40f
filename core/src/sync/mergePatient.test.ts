import { createPatientFixture } from '../testing';
import { mergePatient } from './mergePatient';

function mergeEdits(localFields, remoteFields) {
  return mergePatient({
    base: createPatientFixture({ birthDate: null }),
    local: createPatientFixture({ birthDate: null, ...localFields }),
    remote: createPatientFixture({ birthDate: null, ...remoteFields }),
  });
}

describe('mergePatient', () => {
  it('keeps edits of different fields', () => {
    expect(mergeEdits({ name: 'Max' }, { weightKg: 11 })).toMatchObject({
      name: 'Max',
      weightKg: 11,
    });
  });

  it('lets the later push win, regardless of updatedAt', () => {
    const merged = mergeEdits(
      { weightKg: 10, updatedAt: '2020-01-01T00:00:00Z' },
      { weightKg: 11, updatedAt: '2030-01-01T00:00:00Z' },
    );

    expect(merged.weightKg).toBe(10);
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
});
