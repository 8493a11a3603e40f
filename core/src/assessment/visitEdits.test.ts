import { NO_EXAM_FINDINGS } from '../records';
import {
  createAnalysisFixture,
  createAnalysisInputsFixture,
  createExamFixture,
  createPatientFixture,
} from '../testing';
import { getVisitAssessment } from './getVisitAssessment';
import { getVisitDecisions } from './visitDecisions';
import {
  chooseTake,
  decideResult,
  moveRecording,
  removeRecording,
  setExamFindings,
} from './visitEdits';

function assessVisit(visit) {
  return getVisitAssessment(createPatientFixture(), visit, []);
}

function decideAsVet(visit, changes, takeId = 'visit-1-0', decidedAt = '2027-01-08T10:00:00.000Z') {
  return decideResult(visit, {
    site: 'mitral',
    takeId,
    changes,
    vetId: 'user-1',
    decidedAt,
    newId: 'by-ear',
  });
}

describe('decideResult', () => {
  const visit = createExamFixture([
    ['mitral', 3, { confidence: 0.59 }],
    ['aortic', 2],
  ]);

  describe.each([
    ['a recording', [['mitral', 3]], 'visit-1-0'],
    ['a grade by ear', [], 'by-ear'],
  ])('by a second vet on %s', (_name, takes, takeId) => {
    const firstChanges = { grade: 4, etiology: 'other', stage: 'C' };
    const storedVisit = decideAsVet(
      createExamFixture(takes),
      firstChanges,
      takes.length > 0 ? takeId : null,
    );
    const secondVet = {
      vetId: 'user-2',
      decidedAt: '2027-01-08T11:00:00.000Z',
      newId: 'second-vet',
    };

    it.each([
      [{ grade: 2 }, 2, ['user-2', 'user-1', 'user-1']],
      [{ etiology: 'unknown' }, 4, ['user-1', 'user-2', 'user-1']],
      [{ grade: 2, stage: 'B1' }, 2, ['user-2', 'user-1', 'user-2']],
      [{ grade: 2, etiology: 'unknown', stage: 'B1' }, 2, ['user-2', 'user-2', 'user-2']],
    ])('attributes only %o to that vet', (changes, expectedGrade, expectedAuthors) => {
      const visit = decideResult(storedVisit, { site: 'mitral', takeId, changes, ...secondVet });

      const { grade, loudestTake, sites } = assessVisit(visit);
      const { etiology, stage } = getVisitDecisions(visit, sites);
      const records = [loudestTake.decisionRecord, etiology.record, stage.record];
      expect(grade).toBe(expectedGrade);
      expect(records.map(({ overriddenBy }) => overriddenBy)).toEqual(expectedAuthors);
    });
  });

  it('leaves no green result when the grade becomes 0 under a cause that a vet set', () => {
    const visit = decideAsVet(createExamFixture([['mitral', 2]]), {
      etiology: 'mitral_regurgitation',
    });

    expect(assessVisit(decideAsVet(visit, { grade: 0 })).isClear).toBe(false);
  });

  it('marks only the grade as adjusted', () => {
    expect(assessVisit(decideAsVet(visit, { grade: 2 }))).toMatchObject({
      loudestTake: { gradeSource: 'adjusted', isLowConfidence: false },
      etiology: { source: 'estimate' },
      stage: { value: 'B1', source: 'estimate' },
    });
  });

  it('keeps the vet’s grade when the weight changes', () => {
    expect(assessVisit({ ...decideAsVet(visit, { grade: 4 }), weightKg: 9.1 }).grade).toBe(4);
  });

  it.each(['visit-1-0', 'visit-1-1'])(
    'keeps the cause and stage when the grade of %s changes',
    (takeId) => {
      const decidedVisit = decideAsVet(visit, { stage: 'C', etiology: 'other' });

      expect(assessVisit(decideAsVet(decidedVisit, { grade: 4 }, takeId))).toMatchObject({
        grade: 4,
        etiology: { value: 'other' },
        stage: { value: 'C' },
      });
    },
  );

  it('replaces a stage that was set on another take', () => {
    const decidedVisit = decideAsVet(visit, { stage: 'C' });

    expect(
      assessVisit(
        decideAsVet(decidedVisit, { stage: 'B1' }, 'visit-1-1', '2020-01-01T00:00:00.000Z'),
      ).stage.value,
    ).toBe('B1');
  });

  it('clears low confidence when the vet agrees with the grade', () => {
    expect(assessVisit(decideAsVet(visit, { grade: 3 }))).toMatchObject({
      loudestTake: { gradeSource: 'agreed' },
      flags: [],
    });
  });

  it('keeps a stage that the vet agreed with probable', () => {
    expect(assessVisit(decideAsVet(visit, { stage: 'B2' })).stage).toMatchObject({
      source: 'agreed',
      label: 'Probable B2',
    });
  });

  it('restores the visit when the only decision is withdrawn', () => {
    expect(decideAsVet(decideAsVet(visit, { grade: 4 }), { grade: null })).toEqual(visit);
  });

  it.each([
    ['an unreadable take', [['mitral', 'unreadable']], 'visit-1-0'],
    ['a failed take', [['mitral', 'failed']], 'visit-1-0'],
    ['a site with no recording', [], null],
  ])('grades %s by ear', (_name, takes, takeId) => {
    expect(assessVisit(decideAsVet(createExamFixture(takes), { grade: 3 }, takeId))).toMatchObject({
      status: 'analyzed',
      loudestTake: { grade: 3, gradeSource: 'by_ear' },
      stage: { value: 'B2' },
    });
  });

  it('keeps a grade by ear when the analysis arrives later', () => {
    const decidedVisit = decideAsVet(createExamFixture([['mitral', 'failed']]), { grade: 4 });
    const analyses = [createAnalysisFixture({ recordingId: 'visit-1-0', levineGrade: 2 })];

    expect(assessVisit({ ...decidedVisit, analyses }).loudestTake).toMatchObject({
      grade: 4,
      estimatedGrade: 2,
    });
  });
});

describe('an override stored by 1.0.0', () => {
  const inputs = createAnalysisInputsFixture();

  it('is not a decision on the stage when that was prefilled from the grade', () => {
    const visit = createExamFixture([
      ['mitral', 3, { inputs, overrideGrade: 2, overrideStage: 'B1' }],
    ]);

    expect(assessVisit(visit).stage.source).toBe('estimate');
  });

  it('is a decision on a stage that differs from the prefilled one', () => {
    const visit = createExamFixture([
      ['mitral', 3, { inputs, overrideGrade: 2, overrideStage: 'C' }],
    ]);

    expect(assessVisit(decideAsVet(visit, { grade: 4 })).stage).toMatchObject({
      value: 'C',
      source: 'adjusted',
    });
  });
});

describe('chooseTake', () => {
  const decidedVisit = createExamFixture([
    ['mitral', 3, { overrideGrade: 4 }],
    ['mitral', 2],
  ]);

  it('makes an older take count', () => {
    expect(
      assessVisit(
        chooseTake(
          createExamFixture([
            ['mitral', 3],
            ['mitral', 0],
          ]),
          'visit-1-0',
          null,
        ),
      ).grade,
    ).toBe(3);
  });

  it('leaves a vet’s decision in force when staff choose a retake', () => {
    expect(assessVisit(chooseTake(decidedVisit, 'visit-1-1', null)).sites[0]).toMatchObject({
      result: { grade: 4 },
      pendingRetake: { grade: 2 },
    });
  });

  it('replaces a vet’s decision when a vet chooses the retake', () => {
    expect(assessVisit(chooseTake(decidedVisit, 'visit-1-1', 'user-1')).grade).toBe(2);
  });

  it('restores the decision when a vet chooses its take again', () => {
    const visit = chooseTake(
      chooseTake(decidedVisit, 'visit-1-1', 'user-1'),
      'visit-1-0',
      'user-1',
    );

    expect(assessVisit(visit).sites[0]).toMatchObject({
      result: { grade: 4 },
      pendingRetake: null,
    });
  });

  it('replaces a newer decision when a vet chooses an older take', () => {
    const visit = createExamFixture([
      ['mitral', 2],
      ['mitral', 3, { overrideGrade: 4 }],
    ]);

    expect(assessVisit(chooseTake(visit, 'visit-1-0', 'user-1')).grade).toBe(2);
  });
});

describe('a thrill that was entered on a recording', () => {
  const visit = createExamFixture([
    ['mitral', 3],
    ['mitral', 3],
  ]);
  visit.recordings[1].precordialThrill = 'palpable';

  it('stays when that recording is discarded', () => {
    expect(assessVisit(removeRecording(visit, 'visit-1-1')).grade).toBe(5);
  });

  it('stays at its site when that recording moves', () => {
    expect(
      assessVisit(moveRecording(visit, 'visit-1-1', 'aortic')).sites.map(
        ({ result }) => result?.grade,
      ),
    ).toEqual([5, undefined, 3, undefined]);
  });

  it('is replaced by new exam findings', () => {
    expect(assessVisit(setExamFindings(visit, { ...NO_EXAM_FINDINGS, thrills: [] })).grade).toBe(3);
  });
});

describe('removeRecording', () => {
  it('removes the grade that a second vet set on the recording', () => {
    const visit = decideResult(decideAsVet(createExamFixture([['mitral', 3]]), { stage: 'C' }), {
      site: 'mitral',
      takeId: 'visit-1-0',
      changes: { grade: 4 },
      vetId: 'user-2',
      decidedAt: '2027-01-08T11:00:00.000Z',
      newId: 'second-vet',
    });

    expect(assessVisit(removeRecording(visit, 'visit-1-0')).grade).toBeNull();
  });

  const changes = { stage: 'C', etiology: 'other' };

  it('keeps the visit’s cause and stage when another take has a grade', () => {
    const visit = decideAsVet(
      createExamFixture([
        ['mitral', 3],
        ['mitral', 3],
      ]),
      changes,
    );

    expect(assessVisit(removeRecording(visit, 'visit-1-0'))).toMatchObject({
      etiology: { value: 'other' },
      stage: { value: 'C' },
    });
  });

  it('removes the cause and stage with the visit’s only grade', () => {
    const visit = decideAsVet(createExamFixture([['mitral', 3]]), changes);

    expect(assessVisit(removeRecording(visit, 'visit-1-0')).stage.value).toBe('indeterminate');
  });
});
