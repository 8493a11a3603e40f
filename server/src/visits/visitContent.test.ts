import { createAnalysisFixture, createUserFixture, createVisitFixture } from '@thrum/core/testing';
import { buildVisitContent, VISIT_TOMBSTONE } from './visitContent';

const vet = createUserFixture({ id: 'vet-1' });
const otherVet = createUserFixture({ id: 'vet-2' });
const staff = createUserFixture({ id: 'staff-1', role: 'staff' });

const visit = createVisitFixture();
const reviewedVisit = { ...visit, status: 'reviewed', reviewedBy: vet.id, reviewedAt: visit.date };
const override = { overrideGrade: 4, overriddenBy: vet.id, overriddenAt: visit.date };

function createVisitWithAnalysis(overrides) {
  return createVisitFixture({ analyses: [createAnalysisFixture(overrides)] });
}

const overriddenVisit = createVisitWithAnalysis(override);

function buildRecord(user, pushed, stored, removedIds = {}) {
  return buildVisitContent(user, pushed, { ...VISIT_TOMBSTONE, record: stored, ...removedIds })
    .record;
}

function expectRejection(code, user, pushed, stored) {
  expect(() => buildRecord(user, pushed, stored)).toThrow(expect.objectContaining({ code }));
}

describe('an override', () => {
  it.each([
    { overrideGrade: 0 },
    { overrideStage: 'C' },
    { overrideEtiology: 'other' },
    { retakeConfirmedBy: vet.id },
  ])('of %o cannot be created by staff', (fields) => {
    expectRejection('vet_only', staff, createVisitWithAnalysis(fields), null);
  });

  it.each([
    ['altered', createVisitWithAnalysis({ ...override, overrideGrade: 2 })],
    ['cleared', visit],
    ['removed with its recording', { ...overriddenVisit, recordings: [] }],
    ['removed with its analysis', { ...visit, analyses: [] }],
    [
      'attached to another model result',
      createVisitWithAnalysis({ ...override, acvimStage: 'B1' }),
    ],
  ])('cannot be %s by staff', (_, pushed) => {
    expectRejection('vet_only', staff, pushed, overriddenVisit);
  });

  it('does not prevent staff from editing the visit', () => {
    const pushed = { ...overriddenVisit, clinicianNotes: 'Panting' };

    expect(buildRecord(staff, pushed, overriddenVisit)).toEqual(pushed);
  });

  it('does not prevent a vet from deleting its whole recording', () => {
    const pushed = { ...visit, recordings: [], analyses: [] };

    expect(buildRecord(otherVet, pushed, overriddenVisit)).toEqual({ ...pushed, status: 'draft' });
  });

  it('can be removed by another vet', () => {
    expect(buildRecord(otherVet, visit, overriddenVisit)).toEqual(visit);
  });

  it.each([{ overrideGrade: 2 }, { retakeConfirmedBy: vet.id }])(
    'cannot be given %o in another vet’s name',
    (fields) => {
      expectRejection(
        'invalid_signature',
        otherVet,
        createVisitWithAnalysis({ ...override, ...fields }),
        overriddenVisit,
      );
    },
  );

  it('is signed by the pushing vet when it names nobody', () => {
    const { analyses } = buildRecord(vet, createVisitWithAnalysis({ overrideGrade: 4 }), visit);

    expect(analyses).toMatchObject([{ overriddenBy: vet.id, overriddenAt: expect.any(String) }]);
  });
});

describe('a review', () => {
  it('cannot be signed in another vet’s name', () => {
    expectRejection('invalid_signature', otherVet, reviewedVisit, visit);
  });

  it.each([vet, staff])('is cleared when $role changes the content under it', (user) => {
    expect(buildRecord(user, { ...reviewedVisit, weightKg: 10 }, reviewedVisit)).toEqual({
      ...visit,
      weightKg: 10,
    });
  });

  it('is kept when a push without it changes nothing', () => {
    expect(buildRecord(staff, visit, reviewedVisit)).toEqual(reviewedVisit);
  });

  it('is renewed when a vet edits and reviews in one push', () => {
    const pushed = { ...reviewedVisit, weightKg: 10, reviewedBy: otherVet.id };

    expect(buildRecord(otherVet, pushed, reviewedVisit)).toEqual(pushed);
  });

  it('is cleared when it covers an analysis that was removed', () => {
    const pushed = {
      ...reviewedVisit,
      analyses: [...visit.analyses, createAnalysisFixture({ id: 'removed' })],
    };

    expect(buildRecord(vet, pushed, visit, { removedAnalysisIds: ['removed'] })).toEqual(visit);
  });

  it('is cleared when no analysis has a grade', () => {
    expect(buildRecord(vet, { ...reviewedVisit, analyses: [] }, null)).toMatchObject({
      status: 'draft',
      reviewedBy: null,
    });
  });
});

describe('buildVisitContent', () => {
  it('derives the status from the analyses', () => {
    expect(buildRecord(staff, { ...visit, status: 'draft' }, null).status).toBe('analyzed');
  });

  it('rejects a change of patientId', () => {
    expectRejection('invalid_record', vet, { ...visit, patientId: 'patient-2' }, visit);
  });
});
