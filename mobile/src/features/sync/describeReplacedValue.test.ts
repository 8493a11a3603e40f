import {
  createMedicationFixture,
  createPatientFixture,
  createVisitFixture,
} from '@thrum/core/testing';
import { describeReplacedValue } from './describeReplacedValue';

const medication = createMedicationFixture({
  name: 'Pimobendan',
  dose: '5 mg',
  confirmedByName: '',
});
const patient = createPatientFixture({ weightKg: 10, cardiacRecord: [medication] });
const visit = createVisitFixture();

describe('describeReplacedValue', () => {
  it.each([
    [
      'a weight',
      patient,
      { type: 'set', path: ['weightKg'], values: { weightKg: 11, weighedAt: null } },
      ['Weight', '10 kg', '11 kg'],
    ],
    [
      'an age that was entered in weeks',
      createPatientFixture({ birthDate: null, estAgeYears: 0.5 }),
      { type: 'set', path: ['birthDate'], values: { birthDate: null, estAgeYears: 0.1534 } },
      ['Age', 'About 6 mo', 'About 8 wk'],
    ],
    [
      'a dose, with the medicine’s name',
      patient,
      {
        type: 'set',
        path: ['cardiacRecord', medication.id, 'name'],
        values: { name: 'Pimobendan', dose: '2.5 mg' },
      },
      ['Medication', 'Pimobendan · 5 mg', 'Pimobendan · 2.5 mg'],
    ],
    [
      'a finding that is not assessed now',
      visit,
      { type: 'set', path: ['findings', 'hasCough'], values: { hasCough: true } },
      ['Cough', 'Not set', 'Yes'],
    ],
    [
      'a grade on a deleted recording',
      visit,
      {
        type: 'set',
        path: ['analyses', 'deleted', 'overrideGrade'],
        values: { overrideGrade: 0, site: 'aortic' },
      },
      ['Aortic result · Grade', 'Deleted', 'Grade 0/6'],
    ],
    [
      'the deletion of a recording',
      visit,
      { type: 'remove', path: ['recordings', 'recording-1'], values: visit.recordings[0] },
      ['Mitral recording', 'Kept', 'Deleted'],
    ],
    [
      'a field of a later release',
      patient,
      { type: 'set', path: ['microchip'], values: { microchip: '981' } },
      ['Another detail', 'Update Thrum to see it', 'Update Thrum to see it'],
    ],
  ])('describes %s', (_description, record, replacedValue, expectedTexts) => {
    expect(Object.values(describeReplacedValue(record, replacedValue, 'kg'))).toEqual(
      expectedTexts,
    );
  });
});
