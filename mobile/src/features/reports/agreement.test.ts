import { getVisitAssessment } from '@thrum/core/assessment';
import { getReportContent } from '@thrum/core/report';
import { getCauseHeading } from '@thrum/core/summary';
import { dogArbitrary } from '@thrum/core/testing/arbitraries';
import { createSourceFixture, extractText, renderReportBody } from '@thrum/core/testing/reports';
import fc from 'fast-check';
import { describeCondition } from '@/features/patients/list/describeRow';
import { getStageHeading } from '@/features/visits/visitLabels';
import { summarizePatient } from '@/services/database/patientList/patientSummary';
import { getGradeColors } from '@/theme/colors';

const SAMPLE_COUNT = 200;
const TODAY = '2027-01-08';
const GREEN_PATTERN = /tone-clear|#22A45D|#00764B|#E4F4EC/;

const OWNER_FLAG_PATTERNS = {
  heart_failure: /Heart failure, now or in the past/,
  fast_rate: /Fast heartbeat/,
  slow_rate: /Slow heartbeat/,
  irregular_rhythm: /Uneven heartbeat/,
  thrill: /A vibration on the chest/,
  gallop: /An extra heart sound/,
  sleeping_breaths: /Over 30 sleeping breaths/,
  cough: /Cough\./,
  louder_retake: /Another recording sounded louder/,
  ungraded_site: /not clear enough to grade/,
  unanalyzed_site: /has no result yet/,
  low_confidence: /an uncertain result/,
  base_not_assessed: /No result from the top of the heart/,
  mitral_not_assessed: /No result from the mitral valve/,
  heart_disease: /Known heart disease|Diagnosis: (?!Innocent|No heart).*(Next check|Check planned)/,
  medication: /On heart medicine|As listed by/,
};

const OWNER_CAUSES = {
  mitral_regurgitation: 'Leaky mitral valve',
  tricuspid_regurgitation: 'Leaky tricuspid valve',
  congenital_shunt: 'A defect present since birth',
  flow_innocent: 'Fast blood flow',
  other: 'Needs a scan',
  unknown: 'Not known',
};

/** Returns what the screens, the list and both reports are given or say about one visit. */
function describeVisit({ patient, visits }, visit) {
  const content = getReportContent({
    ...createSourceFixture({ today: TODAY }),
    patient,
    visit,
    visits,
  });
  const ownerMarkup = renderReportBody(content, 'owner');
  const colleagueMarkup = renderReportBody(content, 'colleague');
  return {
    assessment: getVisitAssessment(patient, visit, visits),
    row:
      visit === visits.at(-1)
        ? { patient, summary: summarizePatient(patient, visits, TODAY) }
        : null,
    owner: extractText(ownerMarkup),
    colleague: extractText(colleagueMarkup),
    isReportGreen: GREEN_PATTERN.test(ownerMarkup + colleagueMarkup),
  };
}

const visits = fc
  .sample(dogArbitrary, { seed: 14, numRuns: SAMPLE_COUNT })
  .flatMap((dog) => dog.visits.map((visit) => describeVisit(dog, visit)));
const gradedVisits = visits.filter(({ assessment }) => assessment.grade !== null);
const listedVisits = gradedVisits.filter(({ row }) => row !== null);

function isGreen({ grade, isClear }) {
  return getGradeColors(grade, isClear).number === 'successText';
}

describe('the list, the screens and both reports, for random dogs', () => {
  it('are tested on both clear and flagged visits with no murmur', () => {
    const gradeZeroVisits = visits.filter(({ assessment }) => assessment.grade === 0);
    const clearCount = gradeZeroVisits.filter(({ assessment }) => assessment.isClear).length;

    expect(clearCount).toBeGreaterThan(10);
    expect(gradeZeroVisits.length - clearCount).toBeGreaterThan(10);
  });

  it('show no flagged visit in green or as an all-clear', () => {
    const flaggedVisits = visits.filter(({ assessment }) => assessment.flags.length > 0);

    for (const { assessment, row, owner, isReportGreen } of flaggedVisits) {
      expect(isGreen(assessment)).toBe(false);
      expect(row !== null && isGreen(row.summary)).toBe(false);
      expect(isReportGreen).toBe(false);
      expect(owner).not.toMatch(/No murmur heard|We heard no|not enlarged/);
    }
  });

  it('agree on the grade', () => {
    for (const { assessment, row, owner, colleague } of gradedVisits) {
      expect(row?.summary.grade ?? assessment.grade).toBe(assessment.grade);
      expect(owner.match(/\d\/6/g)).toEqual([`${assessment.grade}/6`]);
      expect(colleague).toContain(`Levine grade ${assessment.grade}/6`);
    }
  });

  it('agree on the cause and stage of a visit', () => {
    for (const { assessment, owner, colleague } of visits) {
      const { etiology, stage, grade } = assessment;
      const isCausePrinted =
        etiology.source === 'adjusted' || (grade > 0 && etiology.source !== 'diagnosis');

      expect(colleague).toContain(`${getCauseHeading(assessment)} ${etiology.label}`);
      expect(colleague).toContain(`ACVIM stage ${stage.label}`);
      expect(owner.includes(`Likely cause: ${OWNER_CAUSES[etiology.value]}`)).toBe(isCausePrinted);
      expect(owner.match(/Stage (\w+):/)?.[1]).toBe(
        getStageHeading(assessment) === 'Confirmed stage' ? stage.value : undefined,
      );
    }
  });

  it('agree with the list on the cause and stage of the latest visit', () => {
    for (const { assessment, row } of listedVisits) {
      const rowText = describeCondition(row)
        .map(({ text }) => text)
        .join();

      expect(row.summary.etiology.label).toBe(assessment.etiology.label);
      expect(rowText.match(/(Probable|Stage) \w+/)?.[0] ?? 'Indeterminate').toBe(
        assessment.stage.label,
      );
    }
  });

  it('agree on the flags', () => {
    for (const { assessment, owner, colleague } of visits) {
      for (const { code, label, advice } of assessment.flags) {
        expect(colleague).toContain(`${label}. ${advice}`);
        expect(owner).toMatch(OWNER_FLAG_PATTERNS[code]);
      }
      expect(owner.includes('This result is incomplete')).toBe(assessment.isIncomplete);
    }
  });

  it('agree with the list on the flags of the latest visit', () => {
    for (const { assessment, row } of listedVisits) {
      expect(row.summary.flags).toEqual(assessment.flags);
    }
  });
});
