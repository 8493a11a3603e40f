import { SITES } from '../records';
import type { DisplayedResult } from './displayedResult';
import { prefillFindings, prefillStage } from './findings';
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

/** Returns false for a stage that was only prefilled from an overridden grade or etiology. */
function isStageChosen({ analysis: { inputs }, result }: SiteResult): boolean {
  const prefilled = inputs && prefillStage(result.grade, result.etiology, inputs);
  return result.isStageAdjusted && result.stage !== prefilled?.stage;
}

/** Returns false for an etiology that was only prefilled from an overridden grade. */
function isEtiologyChosen({ analysis, result }: SiteResult): boolean {
  const prefilled = analysis.inputs && prefillFindings(analysis, result.grade, analysis.inputs);
  return result.isEtiologyAdjusted && result.etiology !== prefilled?.etiology;
}

/** An innocent murmur, or a mitral murmur heard at another site, cannot explain a louder one. */
function isSecondaryMurmur(siteResult: SiteResult, loudest: SiteResult): boolean {
  const { grade, etiology } = siteResult.result;
  const isRadiating = etiology === 'mitral_regurgitation' && siteResult.site !== 'mitral';
  return (
    grade < loudest.result.grade &&
    (isRadiating || etiology === 'flow_innocent') &&
    !isStageChosen(siteResult)
  );
}

/**
 * Prefers a stage or etiology that a vet chose, then a continuous murmur, then a staged mitral
 * murmur, then the loudest site. Sites with no murmur or a secondary one are excluded.
 */
function selectCauseSource(loudestFirst: SiteResult[]): SiteResult {
  const [loudest] = loudestFirst;
  const murmurs = loudestFirst.filter(
    (site) => site.result.murmurPresent && !isSecondaryMurmur(site, loudest),
  );
  const chosen = murmurs.filter((site) => isStageChosen(site) || isEtiologyChosen(site));
  const candidates = chosen.length > 0 ? chosen : murmurs;
  return (
    candidates.find(({ analysis }) => analysis.murmurTiming === 'continuous') ??
    candidates.find(isStagedMitral) ??
    candidates.at(0) ??
    loudest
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
