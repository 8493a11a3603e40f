import { assessSitesAsSigned, type GradedTake } from '@thrum/core/assessment';
import type { Site, Visit } from '@thrum/core/records';
import { isBefore } from 'date-fns/isBefore';
import type { AssessedVisit } from './visitsApi';

export interface SiteResult {
  visit: Visit;
  take: GradedTake;
}

/** Returns the take that counts at site in each visit before this one, newest first. */
export function listEarlierResults({ visit, visits }: AssessedVisit, site: Site): SiteResult[] {
  return visits
    .filter(({ date }) => isBefore(date, visit.date))
    .flatMap((earlierVisit) => {
      const take = assessSitesAsSigned(earlierVisit).find((entry) => entry.site === site)?.result;
      return take ? { visit: earlierVisit, take } : [];
    });
}
