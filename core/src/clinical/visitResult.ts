import { SITES } from '../records';
import type { DisplayedResult } from './displayedResult';
import { getSiteResult, type SiteResult, type VisitContents } from './siteResult';

/** Grade, confidence and heart rate are loudest's; etiology and stage are causeSource's. */
export interface VisitResult extends DisplayedResult {
  /** The graded sites, in examination order. */
  sites: SiteResult[];
  loudest: SiteResult;
  causeSource: SiteResult;
  isMitralAssessed: boolean;
}

function isStagedMitral({ site, result }: SiteResult): boolean {
  return site === 'mitral' && result.stage !== 'indeterminate';
}

/**
 * Prefers a vet's override of stage or etiology, then a continuous murmur, then a staged mitral
 * murmur, then the loudest site. Sites without a murmur are excluded: an override to grade 0 says
 * nothing about a murmur at another site.
 */
function selectCauseSource(loudestFirst: SiteResult[]): SiteResult {
  const murmurs = loudestFirst.filter(({ result }) => result.murmurPresent);
  const overridden = murmurs.filter(
    ({ result }) => result.isStageAdjusted || result.isEtiologyAdjusted,
  );
  const candidates = overridden.length > 0 ? overridden : murmurs;
  return (
    candidates.find(({ analysis }) => analysis.murmurTiming === 'continuous') ??
    candidates.find(isStagedMitral) ??
    candidates.at(0) ??
    loudestFirst[0]
  );
}

/** Returns the result shown in lists, trends, the visit and reports; null when no site is graded. */
export function getVisitResult(visit: VisitContents): VisitResult | null {
  const sites = SITES.flatMap((site) => getSiteResult(visit, site) ?? []);
  if (sites.length === 0) return null;

  const loudestFirst = [...sites].sort(
    (first, second) =>
      second.result.grade - first.result.grade ||
      SITES.indexOf(first.site) - SITES.indexOf(second.site),
  );
  const loudest = loudestFirst[0];
  const causeSource = selectCauseSource(loudestFirst);
  const { etiology, stage, isEtiologyAdjusted, isStageAdjusted } = causeSource.result;

  return {
    ...loudest.result,
    etiology,
    stage,
    isEtiologyAdjusted,
    isStageAdjusted,
    sites,
    loudest,
    causeSource,
    isMitralAssessed: sites.some(({ site }) => site === 'mitral'),
  };
}
