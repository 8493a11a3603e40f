import { getPatientAssessment } from '@thrum/core/assessment';
import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createPatientFixture,
} from '@thrum/core/testing';
import { describeHeadline } from './describeHeadline';

describe('describeHeadline', () => {
  it.each([
    ['No diagnosis', null, []],
    ['No murmur heard', 0, []],
    ['Heart failure', 0, [createHeartFailureFixture()]],
    ['Probable stage B2', 3, []],
    ['MMVD, stage B1', 3, [createDiagnosisFixture({ stage: 'B1' })]],
    [
      'MMVD, probable stage C',
      3,
      [createDiagnosisFixture(), createHeartFailureFixture({ date: '2026-09-01' })],
    ],
    [
      'Dilated cardiomyopathy',
      0,
      [createDiagnosisFixture({ diagnosis: 'dilated_cardiomyopathy', stage: null })],
    ],
    ['Murmur, not staged', 2, [createHeartFailureFixture()]],
  ])('returns the title "%s"', (expectedTitle, grade, cardiacRecord) => {
    const visits = grade === null ? [] : [createExamFixture([['mitral', grade]])];

    const assessment = getPatientAssessment(
      createPatientFixture({ cardiacRecord }),
      visits,
      '2027-01-20',
    );

    expect(describeHeadline(assessment).title).toBe(expectedTitle);
  });

  it('does not say that no murmur was heard after an incomplete visit', () => {
    const visits = [
      createExamFixture([
        ['mitral', 0],
        ['aortic', 'unreadable'],
      ]),
    ];

    const assessment = getPatientAssessment(createPatientFixture(), visits, '2027-01-20');

    expect(describeHeadline(assessment).title).toBe('Examination incomplete');
  });
});
