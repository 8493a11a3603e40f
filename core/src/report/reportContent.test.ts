import { createAnalysisInputsFixture, createVisitFixture } from '../testing';
import { createContentFixture } from '../testing/contentFixture';

const REVIEW = { status: 'reviewed', reviewedBy: 'user-1', reviewedAt: '2027-01-08T12:00:00.000Z' };
const OUT_OF_DATE_ANALYSIS = { inputs: createAnalysisInputsFixture({ weightKg: 30 }) };

function createVisitsIn(years) {
  return years.map((year) =>
    createVisitFixture({ id: `visit-${year}`, date: `${year}-06-01T12:00:00.000Z` }),
  );
}

function getTrendYears(visits) {
  return createContentFixture({ visits }).trend.map(({ date }) => Number(date.slice(0, 4)));
}

describe('getReportContent', () => {
  it('withholds an out-of-date result from the visit and its site', () => {
    const content = createContentFixture({ analysis: OUT_OF_DATE_ANALYSIS });

    expect(content).toMatchObject({ isOutOfDate: true, result: null });
    expect(content.sites[0]).toMatchObject({ isOutOfDate: true, result: null });
  });

  it('withholds an out-of-date result from the trend', () => {
    expect(createContentFixture({ analysis: OUT_OF_DATE_ANALYSIS }).trend[0].grade).toBeNull();
  });

  it('reports a thrill that was noted on an ungraded retake', () => {
    const secondRecording = { site: 'mitral', precordialThrill: 'palpable' };

    expect(createContentFixture({ secondRecording }).sites[0].thrill).toBe('palpable');
  });

  it('drops the review of an out-of-date result', () => {
    expect(
      createContentFixture({ analysis: OUT_OF_DATE_ANALYSIS, visit: REVIEW }).review,
    ).toBeNull();
  });

  it('leaves later visits out of the trend', () => {
    expect(getTrendYears(createVisitsIn([2028, 2026, 2025]))).toEqual([2025, 2026, 2027]);
  });

  it('limits the trend to the five newest visits', () => {
    const visits = createVisitsIn([2021, 2022, 2023, 2024, 2025, 2026]);

    expect(getTrendYears(visits)).toEqual([2023, 2024, 2025, 2026, 2027]);
  });
});
