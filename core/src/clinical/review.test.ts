import {
  createAnalysisFixture,
  createRecordingFixture,
  createUngradedAnalysisFixture,
  createVisitFixture,
} from '../testing';
import {
  applyVisitEdit,
  getInitialHeartFailure,
  hasSameReviewContent,
  markVisitReviewed,
} from './review';

function createReviewedVisit(overrides) {
  return markVisitReviewed(createVisitFixture(overrides), 'user-1', '2027-01-08T10:00:00.000Z');
}

describe('applyVisitEdit', () => {
  const draft = createVisitFixture({ status: 'draft', analyses: [] });

  it('moves a draft to analyzed when an analysis is done', () => {
    expect(applyVisitEdit(draft, { ...draft, analyses: [createAnalysisFixture()] }).status).toBe(
      'analyzed',
    );
  });

  it('keeps a draft when its analysis is unreadable', () => {
    expect(
      applyVisitEdit(draft, { ...draft, analyses: [createUngradedAnalysisFixture()] }).status,
    ).toBe('draft');
  });

  it.each([
    ['clinicianNotes', 'Coughing'],
    ['weightKg', 9.4],
    ['heartFailure', 'refractory'],
    ['recordings', [createRecordingFixture({ precordialThrill: 'palpable' })]],
    ['analyses', [createAnalysisFixture({ overrideGrade: 4 })]],
  ])('returns a reviewed visit to analyzed when %s changes', (field, value) => {
    const visit = createReviewedVisit();

    expect(applyVisitEdit(visit, { ...visit, [field]: value })).toMatchObject({
      status: 'analyzed',
      reviewedBy: null,
      reviewedAt: null,
    });
  });

  it('keeps the review when nothing changes', () => {
    const visit = createReviewedVisit();

    expect(applyVisitEdit(visit, { ...visit }).status).toBe('reviewed');
  });
});

describe('hasSameReviewContent', () => {
  it('ignores the order of recordings', () => {
    const first = createRecordingFixture({ id: 'first' });
    const second = createRecordingFixture({ id: 'second' });
    const visit = createVisitFixture({ recordings: [first, second] });

    expect(hasSameReviewContent(visit, { ...visit, recordings: [second, first] })).toBe(true);
  });
});

describe('markVisitReviewed', () => {
  it('rejects a draft', () => {
    expect(() => createReviewedVisit({ status: 'draft', analyses: [] })).toThrow('graded analysis');
  });
});

describe('getInitialHeartFailure', () => {
  function createStagedVisit(acvimStage, year) {
    return createReviewedVisit({
      date: `${year}-01-01T00:00:00.000Z`,
      analyses: [createAnalysisFixture({ acvimStage })],
    });
  }

  it.each([
    ['B2', 'none'],
    ['C', 'current_or_past'],
    ['D', 'refractory'],
  ])('maps a last reviewed stage %s to %s', (stage, expected) => {
    expect(
      getInitialHeartFailure([createStagedVisit('B1', 2025), createStagedVisit(stage, 2026)]),
    ).toBe(expected);
  });

  it('skips a later reviewed visit that has no stage', () => {
    const visits = [createStagedVisit('C', 2025), createStagedVisit('indeterminate', 2026)];

    expect(getInitialHeartFailure(visits)).toBe('current_or_past');
  });

  it('ignores a stage that no vet reviewed', () => {
    const visit = createVisitFixture({ analyses: [createAnalysisFixture({ acvimStage: 'C' })] });

    expect(getInitialHeartFailure([visit])).toBe('none');
  });
});
