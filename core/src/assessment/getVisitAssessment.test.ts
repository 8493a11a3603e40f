import { NO_EXAM_FINDINGS } from '../records';
import { createAnalysisInputsFixture, createExamFixture, createPatientFixture } from '../testing';
import { getVisitAssessment } from './getVisitAssessment';

const MITRAL_THRILL = { ...NO_EXAM_FINDINGS, thrills: [{ site: 'mitral', strength: 'palpable' }] };

function assessVisit(visit) {
  return getVisitAssessment(createPatientFixture(), visit, []);
}

describe('the grade of a visit', () => {
  it.each([
    [
      'is the highest site’s',
      [
        ['mitral', 2],
        ['aortic', 3],
      ],
      3,
    ],
    [
      'is the newest graded take’s',
      [
        ['mitral', 3],
        ['mitral', 1],
      ],
      1,
    ],
    [
      'ignores an unreadable retake',
      [
        ['mitral', 3],
        ['mitral', 'unreadable'],
      ],
      3,
    ],
    [
      'is null when nothing is graded',
      [
        ['mitral', 'failed'],
        ['aortic', 'unreadable'],
      ],
      null,
    ],
    ['is 0 when murmurPresent is false', [['mitral', 3, { murmurPresent: false }]], 0],
    ['is an override of 0', [['mitral', 3, { overrideGrade: 0 }]], 0],
  ])('%s', (_name, takes, expectedGrade) => {
    expect(assessVisit(createExamFixture(takes)).grade).toBe(expectedGrade);
  });

  it('comes from mitral in a tie', () => {
    expect(
      assessVisit(
        createExamFixture([
          ['aortic', 3],
          ['mitral', 3],
        ]),
      ).loudestTake.site,
    ).toBe('mitral');
  });

  it('stays the same when the weight differs from the one analyzed', () => {
    const visit = createExamFixture(
      [['mitral', 3, { inputs: createAnalysisInputsFixture({ weightKg: 9 }) }]],
      { weightKg: 9.1 },
    );

    expect(assessVisit(visit)).toMatchObject({ grade: 3, stage: { value: 'B2' } });
  });

  it('is 5 for a retake at a site with a thrill', () => {
    expect(
      assessVisit(
        createExamFixture(
          [
            ['mitral', 3],
            ['mitral', 3],
          ],
          { findings: MITRAL_THRILL },
        ),
      ).grade,
    ).toBe(5);
  });

  it('needs a new analysis when the thrill behind a stored grade 5 is withdrawn', () => {
    expect(assessVisit(createExamFixture([['mitral', 5]])).sites[0].status).toBe('not_analyzed');
  });
});

describe('the next site', () => {
  it.each([
    ['2017-03-14', [['mitral', 0]], 'pulmonic'],
    ['2026-11-20', [], 'pulmonic'],
    [
      '2026-11-20',
      [
        ['pulmonic', 0],
        ['aortic', 0],
      ],
      'mitral',
    ],
  ])('of a dog born on %s after %j is %s', (birthDate, takes, expectedSite) => {
    expect(
      getVisitAssessment(createPatientFixture({ birthDate }), createExamFixture(takes), [])
        .nextSite,
    ).toBe(expectedSite);
  });

  it('is a site whose only take is too short', () => {
    const visit = createExamFixture([['mitral', 'not_analyzed']]);
    visit.recordings[0].durationSec = 3;

    expect(assessVisit(visit).nextSite).toBe('mitral');
  });
});
