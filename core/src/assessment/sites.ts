import { isPuppy } from '../clinical/age';
import { SITES, type Site, type Thrill, type Visit } from '../records';
import {
  compareByCreation,
  createThrillRule,
  findLastDecided,
  isGraded,
  listTakes,
  type GradedTake,
  type GradeRule,
  type Take,
  type TakeStatus,
  type VisitTakes,
} from './takes';

export const BASE_SITES: readonly Site[] = ['pulmonic', 'aortic'];
const PUPPY_EXAM_ORDER: readonly Site[] = [...BASE_SITES, 'mitral', 'tricuspid'];

export type VisitExam = VisitTakes & Pick<Visit, 'findings'>;

export interface SiteAssessment {
  site: Site;
  /** Newest first. */
  takes: Take[];
  /** The take that counts; null when the site has no grade. */
  result: GradedTake | null;
  /** The status of result, or else of the newest take. */
  status: TakeStatus | 'not_recorded';
  /** False when the site has no take, or only takes that are too short to analyze. */
  isRecorded: boolean;
  /** True when result holds a vet's decision, which only a vet can replace. */
  isDecided: boolean;
  /** A newer graded take that counts once a vet chooses it. */
  pendingRetake: GradedTake | null;
  /** True for a systolic murmur that is louder at another site. */
  isRadiating: boolean;
  thrill: Thrill['strength'] | null;
}

/** Returns the strongest thrill of each site that has one, or null when none was assessed. */
export function listThrills({ findings, recordings }: VisitExam): Thrill[] | null {
  const thrills = SITES.flatMap((site): Thrill[] => {
    const strengths = [
      ...(findings.thrills ?? [])
        .filter((thrill) => thrill.site === site)
        .map(({ strength }) => strength),
      ...recordings
        .filter((recording) => recording.site === site)
        .map(({ precordialThrill }) => precordialThrill),
    ];
    if (strengths.includes('audible_off_chest')) return [{ site, strength: 'audible_off_chest' }];
    return strengths.includes('palpable') ? [{ site, strength: 'palpable' }] : [];
  });
  return thrills.length === 0 && findings.thrills === null ? null : thrills;
}

/** An explicit etiology or stage belongs to the visit, so it does not bind the site to its take. */
export function hasTakeDecision({ decisionRecord: record }: Take): boolean {
  return record !== null && (record.overrideGrade !== null || !record.isOverrideExplicit);
}

function isReplacedByVet(take: Take, takes: Take[]): boolean {
  return takes.some(
    (otherTake) =>
      otherTake !== take &&
      otherTake.isRetakeConfirmed &&
      (take.isSetAside || compareByCreation(otherTake, take) > 0),
  );
}

/** takes is ordered newest first. */
function selectResult(
  takes: GradedTake[],
): Pick<SiteAssessment, 'result' | 'isDecided' | 'pendingRetake'> {
  const newestTake = takes.find((take) => !take.isSetAside) ?? takes.at(0) ?? null;
  const decidedTakes = takes.filter(
    (take) => hasTakeDecision(take) && !isReplacedByVet(take, takes),
  );
  const lastRecord = findLastDecided(decidedTakes.flatMap((take) => take.decisionRecord ?? []));
  const decidedTake = decidedTakes.find((take) => take.decisionRecord === lastRecord);

  if (decidedTake === undefined)
    return { result: newestTake, isDecided: false, pendingRetake: null };
  const pendingRetake = newestTake === decidedTake ? null : newestTake;
  return { result: decidedTake, isDecided: true, pendingRetake };
}

/** Returns every site in examination order. gradeRule replaces the rule for thrills. */
export function assessSites(visit: VisitExam, gradeRule?: GradeRule): SiteAssessment[] {
  const thrills = listThrills(visit) ?? [];
  const sites = SITES.map((site) => {
    const thrill = thrills.find((entry) => entry.site === site)?.strength ?? null;
    const takes = listTakes(visit, site, gradeRule ?? createThrillRule(thrill));
    const usableTake = takes.find(({ status }) => status !== 'too_short');
    const selection = selectResult(takes.filter(isGraded));
    const status =
      (selection.result ?? usableTake ?? takes.at(0))?.status ?? ('not_recorded' as const);
    return { site, takes, ...selection, status, isRecorded: usableTake !== undefined, thrill };
  });
  const loudestGrade = findLoudestTake(sites)?.grade ?? 0;
  return sites.map((site) => ({
    ...site,
    isRadiating: site.result?.timing === 'systolic' && site.result.grade < loudestGrade,
  }));
}

/** Returns the take that counts at each graded site, in examination order. */
export function listSiteResults(sites: Pick<SiteAssessment, 'result'>[]): GradedTake[] {
  return sites.flatMap(({ result }) => result ?? []);
}

/** A tie goes to the first site in examination order, which is mitral. */
export function findLoudestTake(sites: Pick<SiteAssessment, 'result'>[]): GradedTake | null {
  const results = listSiteResults(sites);
  const maxGrade = Math.max(...results.map(({ grade }) => grade));
  return results.find(({ grade }) => grade === maxGrade) ?? null;
}

export function findTake(sites: SiteAssessment[], takeId: string): Take | null {
  return sites.flatMap(({ takes }) => takes).find(({ id }) => id === takeId) ?? null;
}

export function hasLouderRetake({ result, pendingRetake }: SiteAssessment): boolean {
  return result !== null && pendingRetake !== null && pendingRetake.grade > result.grade;
}

/** Returns the sites in the order in which to examine a dog; under one year the base is first. */
export function getExamOrder(ageYears: number | null): readonly Site[] {
  return isPuppy(ageYears) ? PUPPY_EXAM_ORDER : SITES;
}
