import type { Analysis, Recording, Site, Visit } from '../records';
import { getDisplayedResult, hasOverride, type DisplayedResult } from './displayedResult';

export type VisitContents = Pick<Visit, 'recordings' | 'analyses'>;

export interface GradedRecording {
  recording: Recording;
  analysis: Analysis;
  result: DisplayedResult;
}

export interface SiteResult extends GradedRecording {
  site: Site;
  /** A newer graded analysis that displaces this override only once a vet confirms it. */
  unconfirmedRetake: GradedRecording | null;
}

type CreationKey = Pick<Analysis, 'id' | 'createdAt'>;

/** Orders oldest first. The id breaks ties, so that every phone computes the same order. */
export function compareByCreation(first: CreationKey, second: CreationKey): number {
  const differenceMs = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return differenceMs || (first.id < second.id ? -1 : 1);
}

/** Returns the newest analysis of a recording, whatever its status. */
export function getLatestAnalysis(visit: VisitContents, recordingId: string): Analysis | null {
  const analyses = visit.analyses.filter((analysis) => analysis.recordingId === recordingId);
  return analyses.sort(compareByCreation).at(-1) ?? null;
}

/** An unreadable analysis withdraws the model's earlier grades of the recording, but no override. */
function listGradedAnalyses(visit: VisitContents, recording: Recording): GradedRecording[] {
  const analyses = visit.analyses.filter((analysis) => analysis.recordingId === recording.id);
  let graded: GradedRecording[] = [];
  for (const analysis of analyses.sort(compareByCreation)) {
    if (analysis.status === 'unreadable') {
      graded = graded.filter((entry) => hasOverride(entry.analysis));
    }
    const result = getDisplayedResult(analysis);
    if (result !== null) graded.push({ recording, analysis, result });
  }
  return graded;
}

/** Orders by recording first, so that reanalyzing an old recording does not displace its retake. */
function listGradedRecordings(visit: VisitContents, site: Site): GradedRecording[] {
  return visit.recordings
    .filter((recording) => recording.site === site)
    .sort(compareByCreation)
    .flatMap((recording) => listGradedAnalyses(visit, recording));
}

/** Returns the newest graded analysis at a site, or an override that no confirmed retake follows. */
export function getSiteResult(visit: VisitContents, site: Site): SiteResult | null {
  const newestFirst = listGradedRecordings(visit, site).reverse();
  const newest = newestFirst.at(0);
  if (newest === undefined) return null;

  const lastVetDecision = newestFirst.find(
    ({ analysis }) => hasOverride(analysis) || analysis.retakeConfirmedBy !== null,
  );
  if (lastVetDecision && lastVetDecision !== newest && hasOverride(lastVetDecision.analysis)) {
    return { site, ...lastVetDecision, unconfirmedRetake: newest };
  }
  return { site, ...newest, unconfirmedRetake: null };
}
