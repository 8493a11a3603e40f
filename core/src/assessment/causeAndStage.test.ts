import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createPatientFixture,
} from '../testing';
import { getVisitAssessment } from './getVisitAssessment';

const PUPPY = { birthDate: '2026-11-20' };
const YOUNG_ADULT = { birthDate: '2025-07-01' };
const HEART_FAILURE = { cardiacRecord: [createHeartFailureFixture()] };
const REFRACTORY = { cardiacRecord: [createHeartFailureFixture({ status: 'refractory' })] };

function assessVisit(takes, patientFields = {}, earlierVisits = []) {
  const patient = createPatientFixture(patientFields);
  return getVisitAssessment(
    patient,
    createExamFixture(takes, { weightKg: patient.weightKg }),
    earlierVisits,
  );
}

function createEarlierVisit(grade, fields = {}) {
  return createExamFixture([['mitral', grade]], {
    id: 'earlier',
    date: '2026-07-01T12:00:00.000Z',
    ...fields,
  });
}

describe('the cause of a visit', () => {
  it.each([
    ['no murmur', [['mitral', 0]], {}, 'unknown'],
    [
      'a continuous murmur at a quieter site',
      [
        ['mitral', 4],
        ['pulmonic', 2, { murmurTiming: 'continuous' }],
      ],
      {},
      'congenital_shunt',
    ],
    ['a diastolic murmur', [['mitral', 2, { murmurTiming: 'diastolic' }]], {}, 'other'],
    [
      'aortic 4 and mitral 3',
      [
        ['aortic', 4],
        ['mitral', 3],
      ],
      {},
      'other',
    ],
    ['aortic 3 with mitral not assessed', [['aortic', 3]], {}, 'other'],
    [
      'aortic 3 and mitral 3',
      [
        ['aortic', 3],
        ['mitral', 3],
      ],
      {},
      'mitral_regurgitation',
    ],
    [
      'tricuspid 3 under 2 years',
      [
        ['tricuspid', 3],
        ['mitral', 2],
      ],
      YOUNG_ADULT,
      'congenital_shunt',
    ],
    [
      'a puppy as loud at the base as elsewhere',
      [
        ['mitral', 2],
        ['pulmonic', 2],
      ],
      PUPPY,
      'flow_innocent',
    ],
    ['a puppy with the base not assessed', [['mitral', 1]], PUPPY, 'unknown'],
    [
      'a puppy louder at mitral than at the base',
      [
        ['mitral', 2],
        ['aortic', 0],
      ],
      PUPPY,
      'mitral_regurgitation',
    ],
    [
      'mitral 3 and tricuspid 3',
      [
        ['tricuspid', 3],
        ['mitral', 3],
      ],
      {},
      'mitral_regurgitation',
    ],
    [
      'tricuspid louder than mitral',
      [
        ['tricuspid', 3],
        ['mitral', 2],
      ],
      {},
      'tricuspid_regurgitation',
    ],
    [
      'a soft murmur at an adult’s base only',
      [
        ['mitral', 0],
        ['aortic', 2],
      ],
      {},
      'unknown',
    ],
  ])('for %s', (_name, takes, patientFields, expectedEtiology) => {
    expect(assessVisit(takes, patientFields).etiology.value).toBe(expectedEtiology);
  });

  it('names outflow stenosis for a murmur that is loudest at the base', () => {
    expect(
      assessVisit([
        ['aortic', 4],
        ['mitral', 3],
      ]).etiology.explanation,
    ).toContain('outflow stenosis is possible');
  });

  it('tells the user to listen at the base of a puppy with a soft murmur', () => {
    expect(assessVisit([['mitral', 1]], PUPPY).etiology.explanation).toContain(
      'Listen at the base',
    );
  });

  it('marks a quieter systolic murmur as radiating', () => {
    const { sites } = assessVisit([
      ['mitral', 3],
      ['tricuspid', 2],
      ['aortic', 0],
    ]);

    expect(sites.filter((site) => site.isRadiating).map(({ site }) => site)).toEqual(['tricuspid']);
  });

  it('shows a response without reason codes as returned', () => {
    const returnedFields = {
      etiology: 'flow_innocent',
      acvimStage: 'B1',
      etiologyReason: null,
      stageReason: null,
    };

    expect(assessVisit([['mitral', 3, returnedFields]])).toMatchObject({
      etiology: { value: 'flow_innocent' },
      stage: { value: 'B1' },
    });
  });
});

describe('the explanation of a murmur', () => {
  it('does not call the mitral murmur radiating when it gives the cause', () => {
    const { etiology, sites } = assessVisit([
      ['mitral', 1],
      ['aortic', 2],
    ]);

    expect([etiology.value, sites[0].isRadiating]).toEqual(['mitral_regurgitation', false]);
  });

  it('says that the timing of a grade by ear was not measured', () => {
    const { etiology } = assessVisit([['mitral', 'unreadable', { overrideGrade: 3 }]]);

    expect(etiology.explanation).toBe(
      'At the left apex. Timing not measured, so counted as systolic.',
    );
  });
});

describe('the previous grade', () => {
  it.each([
    ['mitral', 3],
    ['aortic', undefined],
  ])('after a grade 3, with only %s graded 0, is %s', (site, expectedGrade) => {
    expect(assessVisit([[site, 0]], {}, [createEarlierVisit(3)]).previousGrade?.grade).toBe(
      expectedGrade,
    );
  });
});

describe('the estimated stage of a visit', () => {
  it.each([
    ['grade 0', [['mitral', 0]], {}, 'Indeterminate'],
    ['grade 2', [['mitral', 2]], {}, 'Probable B1'],
    ['grade 3', [['mitral', 3]], {}, 'Probable B2'],
    ['grade 3 at 20 kg', [['mitral', 3]], { weightKg: 20 }, 'Probable B2'],
    ['grade 3 at 40 kg', [['mitral', 3]], { weightKg: 40 }, 'Indeterminate'],
    ['grade 3 under 2 years', [['mitral', 3]], YOUNG_ADULT, 'Indeterminate'],
    [
      'aortic 4 and mitral 3',
      [
        ['aortic', 4],
        ['mitral', 3],
      ],
      {},
      'Indeterminate',
    ],
    ['grade 3 with heart failure', [['mitral', 3]], HEART_FAILURE, 'Probable C'],
    ['grade 3 with refractory heart failure', [['mitral', 3]], REFRACTORY, 'Probable D'],
    ['grade 2 with heart failure', [['mitral', 2]], HEART_FAILURE, 'Indeterminate'],
  ])('for %s', (_name, takes, patientFields, expectedLabel) => {
    expect(assessVisit(takes, patientFields).stage.label).toBe(expectedLabel);
  });

  it.each([
    [3, { weightKg: 40 }],
    [2, { weightKg: 35, ...HEART_FAILURE }],
  ])('says that cardiomyopathy is possible in a large dog at grade %i', (grade, patientFields) => {
    expect(assessVisit([['mitral', grade]], patientFields).stage.explanation).toContain(
      'cardiomyopathy is possible',
    );
  });

  it('states that an unknown age counts as adult', () => {
    expect(assessVisit([['mitral', 3]], { birthDate: null }).stage.explanation).toContain(
      'counted as adult',
    );
  });
});

describe('a confirmed diagnosis', () => {
  const createDiagnosedDog = (fields, ...entries) => ({
    cardiacRecord: [createDiagnosisFixture(fields), ...entries],
  });

  it('keeps stage B2 when the murmur becomes soft', () => {
    expect(assessVisit([['mitral', 2]], createDiagnosedDog({ stage: 'B2' })).stage.label).toBe(
      'Stage B2',
    );
  });

  it('keeps stage B1 at grade 3', () => {
    expect(assessVisit([['mitral', 3]], createDiagnosedDog({ stage: 'B1' })).stage.label).toBe(
      'Stage B1',
    );
  });

  it.each([
    [2, ['repeat_imaging']],
    [3, []],
  ])(
    'of B1 at grade %i gives a later grade 3 the notes %j',
    (gradeWhenConfirmed, expectedCodes) => {
      const { notes } = assessVisit([['mitral', 3]], createDiagnosedDog({ stage: 'B1' }), [
        createEarlierVisit(gradeWhenConfirmed),
      ]);

      expect(notes.map(({ code }) => code)).toEqual(expectedCodes);
    },
  );

  it('becomes probable C with heart failure entered since', () => {
    const patientFields = createDiagnosedDog({}, createHeartFailureFixture({ date: '2026-11-01' }));

    expect(assessVisit([['mitral', 2]], patientFields).stage.label).toBe('Probable C');
  });

  it('becomes probable C with past heart failure that is entered afterwards', () => {
    const heartFailure = createHeartFailureFixture({
      date: '2026-03-01',
      createdAt: '2026-12-01T12:00:00.000Z',
    });

    expect(assessVisit([['mitral', 3]], createDiagnosedDog({}, heartFailure)).stage.label).toBe(
      'Probable C',
    );
  });

  it('of stage C keeps its heart failure flag after a second disease is confirmed', () => {
    const secondDiagnosis = createDiagnosisFixture({
      id: 'second',
      date: '2026-11-01',
      diagnosis: 'other',
      stage: null,
    });

    const { flags } = assessVisit(
      [['mitral', 3]],
      createDiagnosedDog({ stage: 'C' }, secondDiagnosis),
    );

    expect(flags.map(({ code }) => code)).toContain('heart_failure');
  });

  it.each([
    [
      'returns after it had gone',
      [
        createEarlierVisit(2),
        createEarlierVisit(0, { id: 'autumn', date: '2026-10-01T12:00:00.000Z' }),
      ],
    ],
    [
      'has been louder since',
      [
        createEarlierVisit(2),
        createEarlierVisit(3, { id: 'autumn', date: '2026-10-01T12:00:00.000Z' }),
      ],
    ],
    [
      'was at the base',
      [createExamFixture([['aortic', 2]], { id: 'earlier', date: '2026-07-01T12:00:00.000Z' })],
    ],
  ])('of an innocent murmur does not explain a mitral murmur that %s', (_name, earlierVisits) => {
    const patientFields = createDiagnosedDog({ diagnosis: 'innocent_murmur', stage: null });

    expect(assessVisit([['mitral', 2]], patientFields, earlierVisits).etiology.value).toBe(
      'mitral_regurgitation',
    );
  });

  it('does not apply to an earlier visit', () => {
    expect(
      assessVisit([['mitral', 2]], createDiagnosedDog({ date: '2027-01-20' })).stage.label,
    ).toBe('Probable B1');
  });

  it('other than MMVD is shown with no stage', () => {
    expect(
      assessVisit(
        [['mitral', 3]],
        createDiagnosedDog({ diagnosis: 'dilated_cardiomyopathy', stage: null }),
      ),
    ).toMatchObject({
      etiology: { label: 'Dilated cardiomyopathy' },
      stage: { value: 'indeterminate' },
    });
  });

  it.each([
    ['innocent_murmur', 2, 2, 'flow_innocent'],
    ['innocent_murmur', 1, 2, 'mitral_regurgitation'],
    ['no_heart_disease', 0, 1, 'mitral_regurgitation'],
  ])(
    'of %s at grade %i gives a later grade %i the cause %s',
    (diagnosis, earlierGrade, grade, expectedEtiology) => {
      const { etiology } = assessVisit(
        [['mitral', grade]],
        createDiagnosedDog({ diagnosis, stage: null }),
        [createEarlierVisit(earlierGrade)],
      );

      expect(etiology.value).toBe(expectedEtiology);
    },
  );
});

describe('heart failure', () => {
  const retraction = { retractedBy: 'user-1', retractedAt: '2027-01-09T12:00:00.000Z' };

  it.each([0, 3, 'unreadable'])(
    'persists from an unreviewed visit whose result was %s',
    (outcome) => {
      const earlierVisit = createEarlierVisit(outcome, { heartFailure: 'current_or_past' });

      expect(assessVisit([['mitral', 3]], {}, [earlierVisit]).stage.value).toBe('C');
    },
  );

  it('persists from a stage C that a vet set', () => {
    const earlierVisit = createExamFixture([['mitral', 3, { overrideStage: 'C' }]], {
      id: 'earlier',
      date: '2026-07-01T12:00:00.000Z',
    });

    expect(assessVisit([['mitral', 3]], {}, [earlierVisit]).stage.value).toBe('C');
  });

  it('is not lowered by a later, milder entry', () => {
    const cardiacRecord = [
      ...REFRACTORY.cardiacRecord,
      createHeartFailureFixture({ id: 'later', date: '2026-12-01' }),
    ];

    expect(assessVisit([['mitral', 3]], { cardiacRecord }).stage.value).toBe('D');
  });

  it('ends when a vet retracts it', () => {
    expect(
      assessVisit([['mitral', 3]], { cardiacRecord: [createHeartFailureFixture(retraction)] }).stage
        .value,
    ).toBe('B2');
  });

  it('ends for every visit that repeated it when a vet retracts the first', () => {
    const earlierVisits = [
      createEarlierVisit(3, { heartFailure: 'current_or_past' }),
      createEarlierVisit(3, {
        id: 'repeat',
        date: '2026-10-01T12:00:00.000Z',
        heartFailure: 'current_or_past',
      }),
    ];
    const cardiacRecord = [
      createHeartFailureFixture({ id: 'hf-earlier', authorId: null, ...retraction }),
    ];

    expect(assessVisit([['mitral', 3]], { cardiacRecord }, earlierVisits).stage.value).toBe('B2');
  });
});
