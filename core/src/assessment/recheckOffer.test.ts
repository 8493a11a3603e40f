import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createPatientFixture,
  createRecheckFixture,
} from '../testing';
import { getPatientAssessment } from './getPatientAssessment';
import { getVisitAssessment } from './getVisitAssessment';
import { findEarlierDueDate, getRecheckOffer } from './recheckOffer';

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
    [
      'confirmed C that has become refractory',
      ['mitral', 4],
      {
        cardiacRecord: [
          createDiagnosisFixture({ stage: 'C' }),
          createHeartFailureFixture({ status: 'refractory' }),
        ],
      },
      { months: 1 },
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

describe('findEarlierDueDate', () => {
  const laterEntry = { date: '2026-08-01', createdAt: '2026-08-01T12:00:00.000Z' };

  it.each([
    ['stage B2 confirmed since', createDiagnosisFixture(laterEntry), '2027-02-01'],
    ['heart failure entered since', createHeartFailureFixture(laterEntry), '2026-11-01'],
    ['stage B1 confirmed since', createDiagnosisFixture({ ...laterEntry, stage: 'B1' }), null],
    ['an older diagnosis', createDiagnosisFixture({ createdAt: '2026-07-14T09:00:00.000Z' }), null],
  ])('for a yearly recheck with %s', (_name, entry, expectedDate) => {
    const patient = createPatientFixture({ cardiacRecord: [createRecheckFixture(), entry] });

    expect(findEarlierDueDate(getPatientAssessment(patient, [], '2026-08-01'))).toBe(expectedDate);
  });
});
