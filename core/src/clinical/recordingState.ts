import {
  MIN_ANALYSIS_SEC,
  SITES,
  type Analysis,
  type AnalysisInputs,
  type Recording,
  type Visit,
} from '../records';
import type { PatientAge } from './age';
import { getAnalysisInputs, isAnalysisOutOfDate } from './analysisInputs';
import { getDisplayedResult, type DisplayedResult } from './displayedResult';
import { compareByCreation, getLatestAnalysis, getSiteResult, type SiteResult } from './siteResult';

export type RecordingStatus =
  'too_short' | 'not_analyzed' | 'pending' | 'failed' | 'unreadable' | 'graded';

/** One recording, its analysis, and its relation to the result of its site. */
export interface RecordingState {
  recording: Recording;
  status: RecordingStatus;
  analysis: Analysis | null;
  result: DisplayedResult | null;
  /** The inputs with which the recording would be analyzed now. */
  inputs: AnalysisInputs;
  /** What the visit uses for this site; it can come from another analysis. */
  siteResult: SiteResult | null;
  isOutOfDate: boolean;
  /** True when a newer recording at the site has a grade and no override keeps this one in use. */
  isSuperseded: boolean;
  isUnconfirmedRetake: boolean;
}

/** Returns the analyzer's newest answer for a recording, or null when none matches inputs. */
export function getCurrentAnalysis(
  visit: Visit,
  recordingId: string,
  inputs: AnalysisInputs,
): Analysis | null {
  const analyses = visit.analyses.filter(
    ({ status }) => status === 'done' || status === 'unreadable',
  );
  const analysis = getLatestAnalysis({ ...visit, analyses }, recordingId);
  return analysis === null || isAnalysisOutOfDate(analysis, inputs) ? null : analysis;
}

function getRecordingStatus(recording: Recording, analysis: Analysis | null): RecordingStatus {
  if (analysis === null) {
    return recording.durationSec < MIN_ANALYSIS_SEC ? 'too_short' : 'not_analyzed';
  }
  return analysis.status === 'done' || analysis.overrideGrade !== null ? 'graded' : analysis.status;
}

export function getRecordingState(
  patient: PatientAge,
  visit: Visit,
  recording: Recording,
): RecordingState {
  const inputs = getAnalysisInputs(patient, visit, recording);
  const analysis =
    getCurrentAnalysis(visit, recording.id, inputs) ?? getLatestAnalysis(visit, recording.id);
  const siteResult = getSiteResult(visit, recording.site);
  const retake = siteResult?.unconfirmedRetake ?? null;
  const newestGraded = retake ?? siteResult;

  return {
    recording,
    status: getRecordingStatus(recording, analysis),
    analysis,
    result: analysis && getDisplayedResult(analysis),
    inputs,
    siteResult,
    isOutOfDate: analysis !== null && isAnalysisOutOfDate(analysis, inputs),
    isSuperseded:
      newestGraded !== null &&
      siteResult?.analysis.id !== analysis?.id &&
      newestGraded.recording.id !== recording.id &&
      compareByCreation(recording, newestGraded.recording) < 0,
    isUnconfirmedRetake: retake !== null && retake.analysis.id === analysis?.id,
  };
}

/** Orders by site, and newest first within a site. */
export function listRecordingStates(patient: PatientAge, visit: Visit): RecordingState[] {
  const newestFirst = [...visit.recordings].sort(compareByCreation).reverse();
  return SITES.flatMap((site) => newestFirst.filter((recording) => recording.site === site)).map(
    (recording) => getRecordingState(patient, visit, recording),
  );
}

/** Returns the site results whose inputs were corrected. A visit that has one cannot be signed. */
export function listOutOfDateSites(patient: PatientAge, visit: Visit): SiteResult[] {
  return SITES.flatMap((site) => getSiteResult(visit, site) ?? []).filter(
    ({ recording, analysis }) =>
      isAnalysisOutOfDate(analysis, getAnalysisInputs(patient, visit, recording)),
  );
}
