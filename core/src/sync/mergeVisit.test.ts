import fc from 'fast-check';
import { clearReview, hasSameReviewContent } from '../clinical';
import { createAnalysisFixture, createRecordingFixture, createVisitFixture } from '../testing';
import { mergeVisit } from './mergeVisit';

const REVIEW = { status: 'reviewed', reviewedBy: 'vet-1', reviewedAt: '2027-01-08T10:00:00.000Z' };

function mergeEdits(localFields, remoteFields, baseFields = {}) {
  return mergeVisit({
    base: createVisitFixture(baseFields),
    local: createVisitFixture(localFields),
    remote: createVisitFixture(remoteFields),
  });
}

function listRecordingIds(visit) {
  return visit.recordings.map(({ id }) => id);
}

const visitArbitrary = fc
  .record({
    weightKg: fc.constantFrom(9, 10),
    clinicianNotes: fc.constantFrom('', 'Cough'),
    recordingIds: fc.subarray(['a', 'b', 'c']),
    overrideGrade: fc.constantFrom(null, 0, 4),
    isReviewed: fc.boolean(),
  })
  .map(({ recordingIds, overrideGrade, isReviewed, ...fields }) => {
    const recordings = recordingIds.map((id) => createRecordingFixture({ id }));
    const analyses = recordingIds.map((id) =>
      createAnalysisFixture({ id, recordingId: id, overrideGrade }),
    );
    const visit = clearReview(createVisitFixture({ ...fields, recordings, analyses }));
    return isReviewed && visit.status === 'analyzed' ? { ...visit, ...REVIEW } : visit;
  });

function assertForAllVersions(predicate) {
  const versions = fc.record({
    base: visitArbitrary,
    local: visitArbitrary,
    remote: visitArbitrary,
  });
  fc.assert(fc.property(versions, predicate), { seed: 1, numRuns: 200 });
}

describe('mergeVisit', () => {
  it('takes a conflicting override whole from the later push', () => {
    const localAnalysis = createAnalysisFixture({ overrideGrade: 0, overriddenBy: 'vet-1' });
    const remoteAnalysis = createAnalysisFixture({ overrideStage: 'C', overriddenBy: 'vet-2' });

    expect(
      mergeEdits({ analyses: [localAnalysis] }, { analyses: [remoteAnalysis] }).analyses,
    ).toEqual([localAnalysis]);
  });

  it.each([
    ['keeps a deleted recording whose override local had not seen', null, ['recording-1']],
    ['drops a deleted recording whose override local had seen', 4, []],
  ])('%s', (_description, baseOverrideGrade, expectedIds) => {
    const merged = mergeEdits(
      { recordings: [], analyses: [] },
      { analyses: [createAnalysisFixture({ overrideGrade: 4 })] },
      { analyses: [createAnalysisFixture({ overrideGrade: baseOverrideGrade })] },
    );

    expect(listRecordingIds(merged)).toEqual(expectedIds);
  });

  it('drops a new analysis of a recording that the other side deleted', () => {
    expect(mergeEdits({}, { recordings: [], analyses: [] }, { analyses: [] })).toMatchObject({
      status: 'draft',
      analyses: [],
    });
  });

  it.each([
    ['local', REVIEW, { clinicianNotes: 'Cough' }],
    ['remote', { clinicianNotes: 'Cough' }, REVIEW],
  ])('clears a %s review when the other side edited', (_side, localFields, remoteFields) => {
    expect(mergeEdits(localFields, remoteFields)).toMatchObject({
      status: 'analyzed',
      reviewedBy: null,
    });
  });

  it('clears the review of an edit that overwrote another', () => {
    expect(mergeEdits({ ...REVIEW, weightKg: 10 }, { weightKg: 11 })).toMatchObject({
      status: 'analyzed',
      weightKg: 10,
    });
  });

  it('keeps a local review when the other side made the same edit', () => {
    expect(mergeEdits({ ...REVIEW, weightKg: 10 }, { weightKg: 10 })).toMatchObject(REVIEW);
  });

  it('keeps the first of two reviews', () => {
    expect(mergeEdits({ ...REVIEW, reviewedBy: 'vet-2' }, REVIEW)).toMatchObject(REVIEW);
  });

  it('returns remote when local is unchanged', () => {
    assertForAllVersions(({ base, remote }) => {
      expect(mergeVisit({ base, local: base, remote })).toEqual(remote);
    });
  });

  it('returns the local content when remote is unchanged', () => {
    assertForAllVersions(({ base, local }) =>
      hasSameReviewContent(mergeVisit({ base, local, remote: base }), local),
    );
  });

  it('changes no content when the same edit is merged twice', () => {
    assertForAllVersions((versions) => {
      const merged = mergeVisit(versions);
      return hasSameReviewContent(mergeVisit({ ...versions, remote: merged }), merged);
    });
  });

  it('keeps exactly the recordings that neither side deleted, when remote has no override', () => {
    assertForAllVersions((versions) => {
      fc.pre(versions.remote.analyses.every(({ overrideGrade }) => overrideGrade === null));
      const [base, local, remote] = [versions.base, versions.local, versions.remote].map(
        listRecordingIds,
      );
      const deletedIds = base.filter((id) => !local.includes(id) || !remote.includes(id));
      const expectedIds = [...new Set([...remote, ...local])].filter(
        (id) => !deletedIds.includes(id),
      );

      expect(listRecordingIds(mergeVisit(versions))).toEqual(expectedIds);
    });
  });

  it('is reviewed only with content that a vet saw', () => {
    assertForAllVersions((versions) => {
      const merged = mergeVisit(versions);
      const reviewedSides = [versions.local, versions.remote].filter(
        ({ status }) => status === 'reviewed',
      );
      return (
        merged.status !== 'reviewed' ||
        reviewedSides.some((side) => hasSameReviewContent(side, merged))
      );
    });
  });
});
