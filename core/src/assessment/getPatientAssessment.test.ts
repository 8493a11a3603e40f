import fc from 'fast-check';
import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createPatientFixture,
  createRecheckFixture,
  createTestEntryFixture,
} from '../testing';
import { dogArbitrary } from '../testing/arbitraries';
import { keepHeartFailure } from './cardiacEntries';
import { getPatientAssessment } from './getPatientAssessment';

const TODAY = '2027-01-10';
const LAST_SUMMER = { id: 'earlier', date: '2026-07-01T12:00:00.000Z' };
const visit = createExamFixture([['mitral', 3]]);

function assessPatient(cardiacRecord, visits = [visit], patientFields = {}) {
  return getPatientAssessment(
    createPatientFixture({ cardiacRecord, ...patientFields }),
    visits,
    TODAY,
  );
}

describe('a dog’s stage', () => {
  it.each([
    ['no entry', [], 'Probable B2'],
    ['a diagnosis', [createDiagnosisFixture({ stage: 'B1', date: TODAY })], 'Stage B1'],
    ['heart failure', [createHeartFailureFixture({ date: TODAY })], 'Probable C'],
  ])('with %s since the last visit', (_name, cardiacRecord, expectedLabel) => {
    expect(assessPatient(cardiacRecord).stage.label).toBe(expectedLabel);
  });

  it.each([
    ['a diagnosis', createDiagnosisFixture({ stage: 'B1' }), 'Stage B1'],
    ['heart failure', createHeartFailureFixture(), 'Probable C'],
  ])('follows %s entered later on the day that a vet set B2', (_name, entry, expectedLabel) => {
    const decision = {
      overrideStage: 'B2',
      overriddenAt: '2027-01-08T10:00:00.000Z',
      isOverrideExplicit: true,
    };
    const laterEntry = { ...entry, date: '2027-01-08', createdAt: '2027-01-08T15:00:00.000Z' };

    expect(
      assessPatient([laterEntry], [createExamFixture([['mitral', 3, decision]])]).stage.label,
    ).toBe(expectedLabel);
  });

  it('follows heart failure that a review by 1.0.0 left out', () => {
    const reviewedVisit = {
      ...visit,
      status: 'reviewed',
      reviewedBy: 'user-1',
      reviewedAt: visit.date,
    };

    expect(assessPatient([createHeartFailureFixture()], [reviewedVisit]).stage.label).toBe(
      'Probable C',
    );
  });

  it('is the confirmed one when the dog has no visit', () => {
    expect(assessPatient([createDiagnosisFixture()], []).stage.label).toBe('Stage B2');
  });

  it('stays the C that a vet set for a large dog', () => {
    expect(
      assessPatient(
        [],
        [createExamFixture([['mitral', 3, { overrideStage: 'C' }]], { weightKg: 40 })],
      ).stage.value,
    ).toBe('C');
  });
});

describe('a dog whose last grade is 0', () => {
  const healthyVisit = createExamFixture([['mitral', 0]], LAST_SUMMER);

  it('is not clear once heart failure is entered', () => {
    expect(assessPatient([createHeartFailureFixture()], [healthyVisit]).isClear).toBe(false);
  });

  it('is not clear while a later visit is unreadable', () => {
    expect(
      assessPatient([], [healthyVisit, createExamFixture([['mitral', 'unreadable']])]).isClear,
    ).toBe(false);
  });
});

describe('a dog’s weight', () => {
  const earlierVisit = createExamFixture([], {
    ...LAST_SUMMER,
    weightKg: 8.5,
    isWeightMeasured: true,
  });
  const profile = { weightKg: 8, weighedAt: '2026-01-01T12:00:00.000Z' };

  it.each([
    ['a weighed visit', { weightKg: 9.4, isWeightMeasured: true }, 9.4],
    ['a visit with no weighing', { weightKg: 7, isWeightMeasured: false }, 8.5],
  ])('after %s', (_name, visitFields, expectedWeightKg) => {
    expect(
      assessPatient([], [earlierVisit, { ...visit, ...visitFields }], profile).lastWeighing
        .weightKg,
    ).toBe(expectedWeightKg);
  });

  it('comes from a newer test result', () => {
    expect(
      assessPatient([createTestEntryFixture()], [earlierVisit], profile).lastWeighing.weightKg,
    ).toBe(9.2);
  });

  it('is not a measurement when a 1.0.0 visit repeats the one before', () => {
    const { visits } = assessPatient([], [createExamFixture([], LAST_SUMMER), visit]);

    expect(visits.map(({ assessment }) => assessment.measuredWeightKg)).toEqual([null, 9]);
  });
});

describe('a dog’s recheck', () => {
  it.each([
    ['2027-01-09', '2027-01-09'],
    ['2027-01-01', null],
  ])('due on %s, with a visit on 8 January, is due on %s', (dueDate, expectedDate) => {
    expect(assessPatient([createRecheckFixture({ dueDate })]).history.recheckDueDate).toBe(
      expectedDate,
    );
  });

  it.each([
    ['2026-07-01', '2026-07-14'],
    ['2026-08-01', null],
  ])('with a test on %s awaits imaging since %s', (date, expectedDate) => {
    const cardiacRecord = [
      createRecheckFixture({ isAwaitingImaging: true }),
      createTestEntryFixture({ date }),
    ];

    expect(assessPatient(cardiacRecord).history.awaitingImagingSince).toBe(expectedDate);
  });
});

describe('a visit that is dated in the future', () => {
  const createFutureVisit = (grade, date = '2030-01-10T12:00:00.000Z') =>
    createExamFixture([['mitral', grade]], { id: 'future', date });

  it('does not hide a louder murmur', () => {
    expect(assessPatient([], [visit, createFutureVisit(0)]).stage.label).toBe('Probable B2');
  });

  it('counts when it is louder, since it may be the latest', () => {
    const visits = [createExamFixture([['mitral', 0]]), createFutureVisit(3)];

    expect(assessPatient([], visits).stage.label).toBe('Probable B2');
  });

  it('is flagged until two days before its date', () => {
    expect(assessPatient([], [createFutureVisit(0)])).toMatchObject({
      flags: [{ code: 'future_visit' }],
      isClear: false,
      expiryDate: '2030-01-08',
    });
  });

  it('is the latest when another time zone explains its date', () => {
    const visits = [visit, createFutureVisit(0, '2027-01-11T12:00:00.000Z')];

    expect(assessPatient([], visits).isClear).toBe(true);
  });
});

describe('getPatientAssessment', () => {
  it('lists an unanalyzed visit for review', () => {
    expect(
      assessPatient([], [createExamFixture([['mitral', 'not_analyzed']])]).visitIdsToReview,
    ).toEqual(['visit-1']);
  });

  it('expires when a medication stops', () => {
    expect(assessPatient([createMedicationFixture({ stopDate: '2027-02-01' })]).expiryDate).toBe(
      '2027-02-01',
    );
  });

  it('keeps the heart failure of a deleted visit', () => {
    const patient = keepHeartFailure(
      createPatientFixture(),
      [{ ...visit, heartFailure: 'refractory' }],
      visit.id,
    );

    expect(getPatientAssessment(patient, [], TODAY).history.heartFailure.status).toBe('refractory');
  });

  it('agrees with the last visit on the day of that visit', () => {
    const property = fc.property(dogArbitrary, ({ patient, visits }) => {
      const dog = getPatientAssessment(patient, visits, '2027-01-08');
      const { grade, etiology, stage, flags, isClear } = dog.visits[0].assessment;
      fc.pre(grade !== null);

      expect(dog).toMatchObject({ etiology, stage, flags, isClear });
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('keeps every signed visit reviewed while nothing is corrected', () => {
    const property = fc.property(dogArbitrary, ({ patient, visits }) => {
      const assessedVisits = getPatientAssessment(patient, visits, TODAY).visits;

      expect(assessedVisits.map(({ assessment }) => assessment.status)).toEqual(
        assessedVisits.map((entry) => entry.visit.status),
      );
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
