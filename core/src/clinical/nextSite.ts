import { SITES, type Site, type Visit } from '../records';

/** Returns the first site in examination order that has no recording, or null when all have one. */
export function getNextSite({ recordings }: Pick<Visit, 'recordings'>): Site | null {
  return SITES.find((site) => !recordings.some((recording) => recording.site === site)) ?? null;
}
