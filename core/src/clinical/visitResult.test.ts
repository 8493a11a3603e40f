import {
  createAnalysisFixture,
  createAnalysisInputsFixture,
  createRecordingFixture,
} from '../testing';
import { getVisitResult } from './visitResult';

const TRICUSPID = {
  site: 'tricuspid',
  etiology: 'tricuspid_regurgitation',
  acvimStage: 'indeterminate',
};
const CONTINUOUS = {
  site: 'pulmonic',
  murmurTiming: 'continuous',
  etiology: 'congenital_shunt',
  acvimStage: 'indeterminate',
};

/** Creates one recording and one analysis per entry, oldest first. */
function createVisit(...entries) {
  const visit = { recordings: [], analyses: [] };
  entries.forEach(({ site = 'mitral', ...fields }, index) => {
    const identity = { id: `id-${index}`, createdAt: `2027-01-08T09:0${index}:00.000Z` };
    visit.recordings.push(createRecordingFixture({ ...identity, site }));
    visit.analyses.push(
      createAnalysisFixture({ ...identity, recordingId: identity.id, ...fields }),
    );
  });
  return visit;
}

describe('getVisitResult', () => {
  it('returns null when every analysis failed or is unreadable', () => {
    expect(getVisitResult(createVisit({ status: 'failed' }, { status: 'unreadable' }))).toBeNull();
  });

  it('uses the newest graded analysis at a site', () => {
    const visit = createVisit({ levineGrade: 4 }, { levineGrade: 2 }, { status: 'unreadable' });

    expect(getVisitResult(visit).grade).toBe(2);
  });

  it('withdraws a grade when the same recording is later unreadable', () => {
    const visit = createVisit(
      { murmurPresent: false },
      { status: 'unreadable', recordingId: 'id-0' },
    );

    expect(getVisitResult(visit)).toBeNull();
  });

  it('takes the highest grade across sites', () => {
    expect(
      getVisitResult(createVisit({ levineGrade: 3 }, { ...TRICUSPID, levineGrade: 4 })).grade,
    ).toBe(4);
  });

  it('gives a tie to the mitral site', () => {
    expect(getVisitResult(createVisit(TRICUSPID, {})).loudest.site).toBe('mitral');
  });

  it('takes the stage from the mitral site when another site is louder', () => {
    expect(getVisitResult(createVisit({}, { ...TRICUSPID, levineGrade: 4 })).stage).toBe('B2');
  });

  it('prefers a continuous murmur to a staged mitral murmur', () => {
    const visit = createVisit({ levineGrade: 4 }, { ...CONTINUOUS, levineGrade: 2 });

    expect(getVisitResult(visit).etiology).toBe('congenital_shunt');
  });

  it('prefers an overridden stage to a continuous murmur', () => {
    expect(getVisitResult(createVisit({ overrideStage: 'C' }, CONTINUOUS)).stage).toBe('C');
  });

  it('keeps the mitral stage when another site is overridden to grade 0', () => {
    const visit = createVisit({}, { ...TRICUSPID, overrideGrade: 0, overrideEtiology: 'unknown' });

    expect(getVisitResult(visit).stage).toBe('B2');
  });

  describe('with a grade 4 mitral murmur and an override at the aortic site', () => {
    function getResult(overrideFields) {
      const aortic = {
        site: 'aortic',
        inputs: createAnalysisInputsFixture({ site: 'aortic' }),
        levineGrade: 2,
        etiology: 'unknown',
        acvimStage: 'indeterminate',
      };
      return getVisitResult(createVisit({ levineGrade: 4 }, { ...aortic, ...overrideFields }));
    }

    it.each([
      ['a prefilled etiology', { overrideGrade: 3, overrideEtiology: 'other' }],
      ['an innocent murmur', { overrideEtiology: 'flow_innocent' }],
      ['a radiating murmur', { overrideEtiology: 'mitral_regurgitation', overrideStage: 'B1' }],
    ])('keeps the mitral etiology and stage despite %s', (_description, overrideFields) => {
      expect(getResult(overrideFields)).toMatchObject({
        etiology: 'mitral_regurgitation',
        stage: 'B2',
      });
    });

    it.each([
      ['etiology', { overrideEtiology: 'congenital_shunt' }],
      ['stage', { overrideEtiology: 'mitral_regurgitation', overrideStage: 'C' }],
    ])('prefers the %s that the vet chose', (_field, overrideFields) => {
      expect(getResult(overrideFields).causeSource.site).toBe('aortic');
    });
  });

  it('reports that the mitral site has no grade', () => {
    expect(getVisitResult(createVisit({ status: 'failed' }, TRICUSPID)).isMitralAssessed).toBe(
      false,
    );
  });

  it('keeps an override when a retake follows', () => {
    expect(getVisitResult(createVisit({ overrideGrade: 4 }, { levineGrade: 2 })).grade).toBe(4);
  });

  it('exposes the retake that awaits confirmation', () => {
    const visit = createVisit({ overrideGrade: 4 }, { levineGrade: 2 });

    expect(getVisitResult(visit).loudest.unconfirmedRetake.result.grade).toBe(2);
  });

  it('replaces an override with a confirmed retake', () => {
    const visit = createVisit(
      { overrideGrade: 4 },
      { levineGrade: 2, retakeConfirmedBy: 'user-1' },
    );

    expect(getVisitResult(visit).grade).toBe(2);
  });
});
