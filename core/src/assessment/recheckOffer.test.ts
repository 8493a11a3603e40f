import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createPatientFixture,
} from '../testing';
import { getVisitAssessment } from './getVisitAssessment';
import { getRecheckOffer } from './recheckOffer';

describe('getRecheckOffer', () => {
  it.each([
    ['no murmur', ['mitral', 0], {}, null, false],
    ['probable B1', ['mitral', 2], {}, { months: 12 }, false],
    ['probable B2', ['mitral', 3], {}, { months: 6 }, true],
    [
      'confirmed B2',
      ['mitral', 3],
      { cardiacRecord: [createDiagnosisFixture()] },
      { months: 6 },
      false,
    ],
    [
      'probable C',
      ['mitral', 3],
      { cardiacRecord: [createHeartFailureFixture()] },
      { months: 3 },
      true,
    ],
    [
      'a large dog’s heart failure',
      ['mitral', 0],
      { weightKg: 35, cardiacRecord: [createHeartFailureFixture()] },
      { months: 3 },
      false,
    ],
    ['a puppy’s soft murmur', ['aortic', 1], { birthDate: '2026-11-20' }, { weeks: 4 }, false],
    ['a soft diastolic murmur', ['mitral', 1, { murmurTiming: 'diastolic' }], {}, null, true],
    ['a large dog’s soft murmur', ['mitral', 1], { weightKg: 35 }, null, true],
  ])('for %s', (_name, take, patientFields, interval, isAwaitingImaging) => {
    const patient = createPatientFixture(patientFields);
    const visit = createExamFixture([take], { weightKg: patient.weightKg });

    expect(getRecheckOffer(getVisitAssessment(patient, visit, []))).toMatchObject({
      interval,
      isAwaitingImaging,
    });
  });
});
