import { createVisitFixture } from '../testing';
import { createContentFixture } from '../testing/contentFixture';
import { getContentDigest } from './contentDigest';

const ORIGINAL_DIGEST = getContentDigest(createContentFixture());
const EARLIER_DATE = '2026-01-01T12:00:00.000Z';
const LATER_DATE = '2028-01-01T12:00:00.000Z';

describe('getContentDigest', () => {
  it.each([
    ['an override', { analysis: { overrideGrade: 4 } }],
    ['a review', { visit: { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: LATER_DATE } }],
    ['new clinician notes', { visit: { clinicianNotes: 'Coughing' } }],
    ['a renamed patient', { patient: { name: 'Max' } }],
    ['a renamed clinic', { user: { clinicName: 'Hillside' } }],
    ['an earlier visit', { visits: [createVisitFixture({ id: 'visit-0', date: EARLIER_DATE })] }],
  ])('changes with %s', (_change, overrides) => {
    expect(getContentDigest(createContentFixture(overrides))).not.toBe(ORIGINAL_DIGEST);
  });

  it('is unchanged by a later visit that updates the patient’s weight', () => {
    const content = createContentFixture({
      patient: { weightKg: 10, updatedAt: LATER_DATE },
      visits: [createVisitFixture({ id: 'visit-2', date: LATER_DATE })],
    });

    expect(getContentDigest(content)).toBe(ORIGINAL_DIGEST);
  });
});
