import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createPatientFixture,
  createRecheckFixture,
} from '../testing';
import { getPatientAssessment } from './getPatientAssessment';
import { getVisitAssessment } from './getVisitAssessment';
import { getRecheckOffer } from './recheckOffer';
import { getVisitDate } from './visitHistory';

const visit = createExamFixture([['mitral', 2]]);

function assessVisit(cardiacRecord, assessedVisit = visit) {
  return getVisitAssessment(createPatientFixture({ cardiacRecord }), assessedVisit, []);
}

/** Dates each [diagnosis, stage, note] one day after the one before. */
function createDiagnoses(...values) {
  return values.map(([diagnosis, stage = null, note = ''], index) =>
    createDiagnosisFixture({ id: `d${index}`, date: `2026-07-1${index}`, diagnosis, stage, note }),
  );
}

describe('several diagnoses', () => {
  const MMVD_B1 = ['mmvd', 'B1'];
  const MMVD_B2 = ['mmvd', 'B2'];
  const STENOSIS = ['pulmonic_stenosis'];

  it.each([
    [[MMVD_B2, STENOSIS], ['d0', 'd1'], 'Stage B2'],
    [[STENOSIS, MMVD_B2], ['d0', 'd1'], 'Stage B2'],
    [[MMVD_B1, STENOSIS, MMVD_B2], ['d1', 'd2'], 'Stage B2'],
    [[MMVD_B2, STENOSIS, ['no_heart_disease']], ['d2'], 'Probable B1'],
    [[['innocent_murmur'], STENOSIS], ['d1'], 'Indeterminate'],
    [
      [
        ['other', null, 'Endocarditis'],
        ['other', null, 'Tumor'],
      ],
      ['d0', 'd1'],
      'Indeterminate',
    ],
  ])('of %j keep %j and give %s', (values, expectedIds, expectedStage) => {
    const { history, stage } = assessVisit(createDiagnoses(...values));

    expect(history.diagnoses.map(({ id }) => id)).toEqual(expectedIds);
    expect(stage.label).toBe(expectedStage);
  });

  it('do not attribute later heart failure to MMVD', () => {
    const entries = createDiagnoses(['dilated_cardiomyopathy'], MMVD_B1);

    const { stage, diagnosis } = assessVisit([...entries, createHeartFailureFixture()]);

    expect(stage.value).toBe('indeterminate');
    expect(diagnosis.diagnosis).toBe('dilated_cardiomyopathy');
  });

  it('shorten the recheck interval of stage B1', () => {
    const assessment = assessVisit(createDiagnoses(MMVD_B1, STENOSIS));

    expect(getRecheckOffer(assessment).interval).toEqual({ months: 6 });
  });
});

describe('awaiting imaging', () => {
  it('continues after a diagnosis with no test', () => {
    const recheck = createRecheckFixture({ isAwaitingImaging: true });

    const { history } = assessVisit([recheck, createDiagnosisFixture({ date: '2026-07-15' })]);

    expect(history.awaitingImagingSince).toBe('2026-07-14');
  });
});

describe('the recheck of a visit that was redated from 10 to 8 January', () => {
  it.each([
    ['2027-07-10', '2027-07-08'],
    ['2027-02-07', '2027-02-05'],
    ['2027-03-22', '2027-03-22'],
  ])('moves the due date %s to %s', (dueDate, expectedDueDate) => {
    const recheck = createRecheckFixture({ date: '2027-01-10', dueDate, visitId: visit.id });

    const { history } = assessVisit([recheck], { ...visit, utcOffsetMinutes: 0 });

    expect(history.recheckDueDate).toBe(expectedDueDate);
  });
});

describe.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('on a phone in %s', (timeZone) => {
  const eveningVisit = { ...visit, date: '2027-01-09T02:00:00.000Z', utcOffsetMinutes: -300 };
  const morningVisit = { ...visit, date: '2027-01-07T22:00:00.000Z', utcOffsetMinutes: 660 };

  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  it('a visit keeps its date', () => {
    expect([eveningVisit, morningVisit].map(getVisitDate)).toEqual(['2027-01-08', '2027-01-08']);
  });

  it('a diagnosis applies to a visit of the same day', () => {
    const diagnosis = createDiagnosisFixture({ date: '2027-01-08' });

    expect(assessVisit([diagnosis], morningVisit).stage.label).toBe('Stage B2');
  });

  it('a diagnosis does not apply to a visit of the day before', () => {
    const diagnosis = createDiagnosisFixture({ date: '2027-01-09' });

    expect(assessVisit([diagnosis], eveningVisit).stage.label).toBe('Probable B1');
  });

  it('a weight counts on the day of its visit', () => {
    const visits = [{ ...eveningVisit, weightKg: 11, isWeightMeasured: true }];

    const { lastWeighing } = getPatientAssessment(createPatientFixture(), visits, '2027-01-08');

    expect(lastWeighing.weightKg).toBe(11);
  });
});
