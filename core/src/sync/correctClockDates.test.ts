import { createPatientFixture, createRecheckFixture, createVisitFixture } from '../testing';
import { correctClockDates } from './correctClockDates';

const TRUE_TIME = '2027-01-10T12:00:00.000Z';
const [FUTURE_TIME, PAST_TIME] = ['2035-03-01T12:00:00.000Z', '2017-03-14T12:00:00.000Z'];
const DAY_MS = 86_400_000;

/** The phone syncs a day after an edit at TRUE_TIME, and had last synced a day before it. */
function correctDates(record, editTime, { isClockStillWrong = true, baseRecord = null } = {}) {
  const trueTimeMs = Date.parse(TRUE_TIME);
  return correctClockDates(record, baseRecord, [Date.parse(editTime)], {
    serverTimeMs: trueTimeMs + DAY_MS,
    offsetMs: isClockStillWrong ? trueTimeMs - Date.parse(editTime) : 0,
    earliestEditTimeMs: trueTimeMs - DAY_MS,
  });
}

describe.each([FUTURE_TIME, PAST_TIME])('a clock that says %s', (editTime) => {
  const visit = createVisitFixture({ date: editTime });

  it('gives a visit its true date', () => {
    expect(correctDates(visit, editTime).date).toBe(TRUE_TIME);
  });

  it('gives a visit the date of the sync when the clock was set in between', () => {
    expect(correctDates(visit, editTime, { isClockStillWrong: false }).date).toBe(
      '2027-01-11T12:00:00.000Z',
    );
  });

  it('leaves a date that a person chose', () => {
    const date = '2026-06-01T12:00:00.000Z';

    expect(correctDates({ ...visit, date }, editTime).date).toBe(date);
  });

  it('leaves a date that the server already has', () => {
    expect(correctDates(visit, editTime, { baseRecord: visit }).date).toBe(editTime);
  });
});

describe('correctClockDates', () => {
  it('returns the same record for a right clock', () => {
    const visit = createVisitFixture({ date: TRUE_TIME });

    expect(correctDates(visit, TRUE_TIME)).toBe(visit);
  });

  it('moves a recheck with the date of its entry', () => {
    const cardiacRecord = [createRecheckFixture({ date: '2035-03-01', dueDate: '2035-03-29' })];

    expect(
      correctDates(createPatientFixture({ cardiacRecord }), FUTURE_TIME).cardiacRecord,
    ).toMatchObject([{ date: '2027-01-10', dueDate: '2027-02-07' }]);
  });

  it('corrects the date of an estimated age, and never a birth date', () => {
    const patient = createPatientFixture({ birthDate: '2017-03-14', ageEstimatedOn: '2017-03-14' });

    expect(correctDates(patient, PAST_TIME)).toMatchObject({
      birthDate: '2017-03-14',
      ageEstimatedOn: '2027-01-10',
    });
  });
});
