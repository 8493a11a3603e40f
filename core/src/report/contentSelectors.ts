import type { VisitResult } from '../clinical';
import type { ReportTemplate } from '../records';
import type { RecordedSite, ReportContent } from './reportContent';

export function listRecordedSites({ sites }: ReportContent): RecordedSite[] {
  return sites.filter((site): site is RecordedSite => site.recording !== null);
}

/** Returns the sites that template draws. An owner sees only the one that gave the grade. */
export function listGraphedSites(content: ReportContent, template: ReportTemplate): RecordedSite[] {
  const sites = listRecordedSites(content);
  if (template === 'colleague') return sites;
  const ownerSite = content.result?.loudest.site ?? sites.at(0)?.site;
  return sites.filter(({ site }) => site === ownerSite);
}

/** Returns true when cause and stage come from another site than the grade, with low confidence. */
export function isCauseLowConfidence({ causeSource, loudest }: VisitResult): boolean {
  return causeSource.site !== loudest.site && causeSource.result.isLowConfidence;
}

/** Returns true when a thrill, which implies grade 5 or 6, was noted at a site with no grade. */
export function hasUngradedThrill({ sites }: ReportContent): boolean {
  return sites.some(({ thrill, result }) => thrill !== 'none' && result === null);
}

/** Returns the distinct names of the inputs that were used, which reveal simulated recordings. */
export function formatInputNames(content: ReportContent): string {
  const names = listRecordedSites(content).map(({ recording }) => recording.inputName);
  return [...new Set(names.filter(Boolean))].join(', ');
}
