import { getVisitAssessment } from '@thrum/core/assessment';
import {
  createExamFixture,
  createPatientFixture,
  createRecheckFixture,
  createTestEntryFixture,
} from '@thrum/core/testing';
import { describe, expect, it } from 'vitest';
import { getInitialChoice, getRecheckFields } from './recheckChoice';

const VISIT_DATE = '2027-01-08';

function assessVisit(grade, cardiacRecord = []) {
  const visit = createExamFixture([['mitral', grade]], { date: `${VISIT_DATE}T12:00:00.000Z` });
  return getVisitAssessment(createPatientFixture({ cardiacRecord }), visit, []);
}

describe('getInitialChoice', () => {
  it('offers six months and imaging for probable B2', () => {
    expect(getInitialChoice(VISIT_DATE, assessVisit(3))).toEqual({
      dueDate: '2027-07-08',
      isAwaitingImaging: true,
    });
  });

  it('keeps a recheck that was set on the date of the visit', () => {
    const choice = { dueDate: '2027-02-01', isAwaitingImaging: false };
    const recheck = createRecheckFixture({ date: '2027-01-08', ...choice });

    expect(getInitialChoice(VISIT_DATE, assessVisit(3, [recheck]))).toEqual(choice);
  });

  it('keeps an open recheck when the rules offer no date', () => {
    const recheck = createRecheckFixture({ dueDate: '2027-07-01' });

    expect(getInitialChoice(VISIT_DATE, assessVisit(0, [recheck])).dueDate).toBe('2027-07-01');
  });

  it('ends a recheck that the visit precedes by a few days', () => {
    const recheck = createRecheckFixture({ date: '2026-12-14', dueDate: '2027-01-11' });

    expect(getInitialChoice(VISIT_DATE, assessVisit(0, [recheck])).dueDate).toBeNull();
  });

  it('awaits no imaging when a test result has the date of the visit', () => {
    const assessment = assessVisit(3, [createTestEntryFixture({ date: '2027-01-08' })]);

    expect(getInitialChoice(VISIT_DATE, assessment).isAwaitingImaging).toBe(false);
  });
});

describe('getRecheckFields', () => {
  const choice = { dueDate: '2027-03-01', isAwaitingImaging: false };
  const assessment = assessVisit(3, [createRecheckFixture({ ...choice, plan: 'Repeat X-ray' })]);

  it('returns undefined when the record already matches', () => {
    expect(getRecheckFields(assessment, choice)).toBeUndefined();
  });

  it('keeps the plan of the open recheck that it replaces', () => {
    const fields = getRecheckFields(assessment, { ...choice, dueDate: '2027-07-08' });

    expect(fields.plan).toBe('Repeat X-ray');
  });
});
