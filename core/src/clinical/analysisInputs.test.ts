import {
  createAnalysisFixture,
  createAnalysisInputsFixture,
  createPatientFixture,
  createRecordingFixture,
  createVisitFixture,
} from '../testing';
import { getAnalysisInputs, isAnalysisOutOfDate } from './analysisInputs';

describe('getAnalysisInputs', () => {
  it('uses the age and weight on the day of the visit', () => {
    const patient = createPatientFixture({ birthDate: '2017-03-14', weightKg: 9 });
    const visit = createVisitFixture({ date: '2020-09-14T12:00:00.000Z', weightKg: 7 });

    expect(getAnalysisInputs(patient, visit, createRecordingFixture())).toMatchObject({
      ageYears: expect.closeTo(3.5, 1),
      weightKg: 7,
    });
  });
});

describe('isAnalysisOutOfDate', () => {
  const analysis = createAnalysisFixture({ inputs: createAnalysisInputsFixture() });

  it.each([
    { site: 'aortic' },
    { weightKg: 25 },
    { ageYears: 1 },
    { ageYears: null },
    { precordialThrill: 'palpable' },
    { heartFailure: 'refractory' },
  ])('returns true after the correction %o', (correction) => {
    expect(isAnalysisOutOfDate(analysis, createAnalysisInputsFixture(correction))).toBe(true);
  });

  it('returns false when a time zone shifts the age by one day', () => {
    expect(
      isAnalysisOutOfDate(analysis, createAnalysisInputsFixture({ ageYears: 9 + 1 / 365 })),
    ).toBe(false);
  });
});
