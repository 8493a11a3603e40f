import { decideResult, removeRecording, signVisit } from '../assessment';
import {
  createAnalysisFixture,
  createExamFixture,
  createPatientFixture,
  createUserFixture,
  createVisitFixture,
} from '../testing';
import { authorizeVisit } from './authorizeVisit';

const vet = createUserFixture({ id: 'vet-1', displayName: 'Dr Lee' });
const otherVet = createUserFixture({ id: 'vet-2' });
const staff = createUserFixture({ id: 'staff-1', role: 'staff', displayName: 'Sam' });

const visit = createVisitFixture();
const review = { status: 'reviewed', reviewedBy: vet.id, reviewedAt: visit.date };
const override = { overrideGrade: 4, overriddenBy: vet.id, overriddenAt: visit.date };
const overriddenVisit = createVisitWithAnalysis(override);
const signedVisit = signAsVet(visit, vet);
const visitGradedByEar = decideResult(createVisitFixture({ recordings: [], analyses: [] }), {
  site: 'mitral',
  takeId: null,
  changes: { grade: 3 },
  vetId: vet.id,
  decidedAt: visit.date,
  newId: 'grade-1',
});

function createVisitWithAnalysis(overrides) {
  return createVisitFixture({ analyses: [createAnalysisFixture(overrides)] });
}

function signAsVet(unsignedVisit, signer) {
  const signing = { signer, signedAt: visit.date };
  return signVisit(createPatientFixture(), unsignedVisit, [unsignedVisit], signing);
}

function authorizePush(user, writtenVisit, storedVisit) {
  const violations = [];
  const context = { user, now: new Date(), reportViolation: (code) => violations.push(code) };
  return { visit: authorizeVisit(writtenVisit, storedVisit, context), violations };
}

describe('an override', () => {
  it.each([
    { overrideGrade: 0 },
    { overrideStage: 'C' },
    { overrideEtiology: 'other' },
    { retakeConfirmedBy: vet.id },
  ])('of %o cannot be created by staff', (fields) => {
    expect(authorizePush(staff, createVisitWithAnalysis(fields), null)).toEqual({
      visit,
      violations: ['vet_only'],
    });
  });

  it.each([
    ['altered', createVisitWithAnalysis({ ...override, overrideGrade: 2 })],
    ['cleared', visit],
    ['removed with its recording', { ...overriddenVisit, recordings: [] }],
    ['removed with its analysis', { ...visit, analyses: [] }],
    ['attached to another result', createVisitWithAnalysis({ ...override, levineGrade: 1 })],
    ['moved', { ...overriddenVisit, recordings: [{ ...visit.recordings[0], site: 'aortic' }] }],
  ])('cannot be %s by staff', (_description, writtenVisit) => {
    expect(authorizePush(staff, writtenVisit, overriddenVisit).violations).toEqual(['vet_only']);
  });

  it('of the stage keeps its author when another vet removes its recording', () => {
    const stageOverride = { ...override, overrideGrade: null, overrideStage: 'C' };
    const storedVisit = createExamFixture([
      ['mitral', 3, stageOverride],
      ['aortic', 2],
    ]);

    expect(
      authorizePush(otherVet, removeRecording(storedVisit, 'visit-1-0'), storedVisit),
    ).toMatchObject({
      visit: { gradesByEar: [{ overrideStage: 'C', overriddenBy: vet.id }] },
      violations: [],
    });
  });

  it('does not prevent staff from editing the visit', () => {
    const editedVisit = { ...overriddenVisit, clinicianNotes: 'Panting' };

    expect(authorizePush(staff, editedVisit, overriddenVisit)).toEqual({
      visit: editedVisit,
      violations: [],
    });
  });

  it.each([
    ['removed', visit],
    [
      'withdrawn under its author’s name',
      createVisitWithAnalysis({ ...override, overrideGrade: null }),
    ],
  ])('can be %s by another vet', (_description, writtenVisit) => {
    expect(authorizePush(otherVet, writtenVisit, overriddenVisit)).toEqual({
      visit: writtenVisit,
      violations: [],
    });
  });

  it.each([{ overrideGrade: 2 }, { retakeConfirmedBy: vet.id }])(
    'cannot be given %o in another vet’s name',
    (fields) => {
      const writtenVisit = createVisitWithAnalysis({ ...override, ...fields });

      expect(authorizePush(otherVet, writtenVisit, overriddenVisit)).toEqual({
        visit: overriddenVisit,
        violations: ['invalid_signature'],
      });
    },
  );

  it('is signed by the writing vet when it names nobody', () => {
    const { analyses } = authorizePush(
      vet,
      createVisitWithAnalysis({ overrideGrade: 4 }),
      visit,
    ).visit;

    expect(analyses).toMatchObject([{ overriddenBy: vet.id, overriddenAt: expect.any(String) }]);
  });
});

describe('a grade by ear', () => {
  it.each([
    ['staff', 'vet_only', staff],
    ['another vet', 'invalid_signature', otherVet],
  ])('in a vet’s name cannot be added by %s', (_description, code, user) => {
    expect(authorizePush(user, visitGradedByEar, null).violations).toEqual([code]);
  });

  it('cannot be removed by staff', () => {
    const writtenVisit = { ...visitGradedByEar, gradesByEar: [] };

    expect(authorizePush(staff, writtenVisit, visitGradedByEar).violations).toEqual(['vet_only']);
  });

  it('can be set aside by staff', () => {
    const gradesByEar = [{ ...visitGradedByEar.gradesByEar[0], isSetAside: true }];

    expect(
      authorizePush(staff, { ...visitGradedByEar, gradesByEar }, visitGradedByEar).violations,
    ).toEqual([]);
  });

  it('is enough for a visit to be signed', () => {
    expect(authorizePush(vet, signAsVet(visitGradedByEar, vet), null).visit.status).toBe(
      'reviewed',
    );
  });
});

describe.each([
  ['with a signature', signedVisit],
  ['with no signature, as 1.0.0 writes it', { ...visit, ...review }],
])('a review %s', (_description, reviewedVisit) => {
  it('is stored with the vet’s name', () => {
    expect(authorizePush(vet, reviewedVisit, visit).visit).toMatchObject({
      ...review,
      signature: { signerName: 'Dr Lee', grade: 3 },
    });
  });

  it.each([
    ['staff', 'vet_only', staff],
    ['another vet', 'invalid_signature', otherVet],
  ])('in a vet’s name cannot be added by %s', (_role, code, user) => {
    expect(authorizePush(user, reviewedVisit, visit)).toEqual({ visit, violations: [code] });
  });

  it.each([vet, staff])('ends when $role changes the content under it', (user) => {
    expect(authorizePush(user, { ...reviewedVisit, weightKg: 10 }, reviewedVisit)).toMatchObject({
      visit: { status: 'analyzed', reviewedBy: null },
      violations: [],
    });
  });

  it('is kept when a write without it changes nothing', () => {
    expect(authorizePush(staff, visit, reviewedVisit).visit).toMatchObject(review);
  });

  it('is renewed when a 1.0.0 client edits and reviews in one write', () => {
    const writtenVisit = { ...reviewedVisit, weightKg: 10, reviewedBy: otherVet.id };

    expect(authorizePush(otherVet, writtenVisit, reviewedVisit).visit.reviewedBy).toBe(otherVet.id);
  });
});

describe('authorizeVisit', () => {
  it('does not let staff attach a stored signature to other content', () => {
    const forgedVisit = signAsVet({ ...visit, weightKg: 10 }, vet);

    expect(authorizePush(staff, forgedVisit, signedVisit).violations).toEqual(['vet_only']);
  });

  it('replaces the name in a signature with the vet’s own', () => {
    const forgedVisit = signAsVet(visit, { ...vet, displayName: 'Dr Other' });

    expect(authorizePush(vet, forgedVisit, visit).visit.signature.signerName).toBe('Dr Lee');
  });

  it('stores no review of a visit that has no grade', () => {
    expect(authorizePush(vet, { ...visit, ...review, analyses: [] }, null).visit.status).toBe(
      'draft',
    );
  });

  it('derives the status from the analyses', () => {
    expect(authorizePush(staff, { ...visit, status: 'draft' }, null).visit.status).toBe('analyzed');
  });

  it.each([
    ['refractory', []],
    ['none', ['vet_only']],
  ])('answers staff who change heart failure to %s with %o', (heartFailure, expectedViolations) => {
    const storedVisit = { ...visit, heartFailure: 'current_or_past' };

    expect(authorizePush(staff, { ...visit, heartFailure }, storedVisit).violations).toEqual(
      expectedViolations,
    );
  });
});

describe('a report text', () => {
  const text = { id: 'owner-summary', text: 'Rest', authorName: 'Dr Lee', authorRole: 'vet' };

  it('cannot be changed under its author’s name', () => {
    const storedVisit = { ...visit, reportTexts: [{ ...text, authorId: vet.id }] };
    const reportTexts = [{ ...text, authorId: vet.id, text: 'All clear' }];

    expect(authorizePush(otherVet, { ...visit, reportTexts }, storedVisit).violations).toEqual([
      'invalid_signature',
    ]);
  });

  it.each([
    ['replaced', [{ ...text, authorId: staff.id, text: 'All clear' }]],
    ['removed', []],
  ])('of a vet cannot be %s by staff', (_, reportTexts) => {
    const storedVisit = { ...visit, reportTexts: [{ ...text, authorId: vet.id }] };

    expect(authorizePush(staff, { ...visit, reportTexts }, storedVisit)).toEqual({
      visit: storedVisit,
      violations: ['vet_only'],
    });
  });

  it('gets the name and role of whoever wrote it', () => {
    const reportTexts = [{ ...text, authorId: staff.id }];

    expect(authorizePush(staff, { ...visit, reportTexts }, visit).visit.reportTexts).toMatchObject([
      { authorName: 'Sam', authorRole: 'staff' },
    ]);
  });
});

describe('a replaced grade', () => {
  const replacedValues = [
    {
      id: 'replaced-1',
      type: 'set',
      path: ['analyses', 'analysis-1', 'overrideGrade'],
      values: { overrideGrade: 4 },
    },
  ];

  it.each([
    ['stays when staff dismiss it', staff, replacedValues],
    ['is removed when a vet dismisses it', vet, []],
  ])('%s', (_description, user, expectedValues) => {
    const result = authorizePush(user, visit, { ...visit, replacedValues });

    expect(result.visit.replacedValues).toEqual(expectedValues);
  });
});
