import { compareDesc } from 'date-fns/compareDesc';
import { isBefore } from 'date-fns/isBefore';
import type { Site, Visit } from '../records';
import { getSiteResult, type SiteResult } from './siteResult';

export interface EarlierResult extends SiteResult {
  visit: Visit;
}

/** Returns the site's result at each of the visits that precede currentVisit, newest first. */
export function listEarlierResults(
  visits: Visit[],
  currentVisit: Visit,
  site: Site,
): EarlierResult[] {
  return visits
    .filter((visit) => isBefore(visit.date, currentVisit.date))
    .sort((first, second) => compareDesc(first.date, second.date))
    .flatMap((visit) => {
      const siteResult = getSiteResult(visit, site);
      return siteResult === null ? [] : [{ ...siteResult, visit }];
    });
}
