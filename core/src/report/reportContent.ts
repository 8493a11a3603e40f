import {
  compareByCreation,
  getAgeYears,
  getLatestAnalysis,
  getMemberName,
  getSiteResult,
  getVisitResult,
  listOutOfDateSites,
  type DisplayedResult,
  type VisitResult,
} from '../clinical';
import {
  SITES,
  type Analysis,
  type ClinicMember,
  type Patient,
  type Recording,
  type ReportTemplate,
  type Site,
  type Visit,
} from '../records';

const MAX_TREND_POINT_COUNT = 5;

export interface ReportSource {
  patient: Patient;
  visit: Visit;
  /** The patient's visits in any order. Those dated after visit are ignored. */
  visits: Visit[];
  members: ClinicMember[];
  clinicName: string;
}

export interface ReportSite {
  site: Site;
  /** The graded recording, else the newest one; null when the site was not recorded. */
  recording: Recording | null;
  analysis: Analysis | null;
  /** Null when the site has no grade or its analysis is out of date. */
  result: DisplayedResult | null;
  isOutOfDate: boolean;
}

export interface RecordedSite extends ReportSite {
  recording: Recording;
}

export interface TrendPoint {
  date: string;
  weightKg: number;
  grade: number | null;
  isGradeAdjusted: boolean;
  isOutOfDate: boolean;
}

/** Everything that a report states. Both templates read only this and the audio. */
export interface ReportContent {
  patient: Patient;
  visit: Visit;
  clinicName: string;
  ageYears: number | null;
  /** Null when no site is graded or isOutOfDate is true. */
  result: VisitResult | null;
  /** True when any graded site was analyzed with inputs that have since been corrected. */
  isOutOfDate: boolean;
  /** All four sites, in examination order. */
  sites: ReportSite[];
  /** Oldest first; the last point is this visit. */
  trend: TrendPoint[];
  review: { reviewerName: string; reviewedAt: string } | null;
}

function getReportSite(patient: Patient, visit: Visit, site: Site): ReportSite {
  const graded = getSiteResult(visit, site);
  if (graded !== null) {
    const { recording, analysis, result } = graded;
    const isOutOfDate = listOutOfDateSites(patient, visit).some((entry) => entry.site === site);
    return { site, recording, analysis, result: isOutOfDate ? null : result, isOutOfDate };
  }
  const recordings = visit.recordings.filter((recording) => recording.site === site);
  const recording = recordings.sort(compareByCreation).at(-1) ?? null;
  const analysis = recording && getLatestAnalysis(visit, recording.id);
  return { site, recording, analysis, result: null, isOutOfDate: false };
}

function getTrendPoint(patient: Patient, visit: Visit): TrendPoint {
  const result = getVisitResult(visit);
  return {
    date: visit.date,
    weightKg: visit.weightKg,
    grade: result?.grade ?? null,
    isGradeAdjusted: result?.isGradeAdjusted ?? false,
    isOutOfDate: listOutOfDateSites(patient, visit).length > 0,
  };
}

function getTrend({ patient, visit, visits }: ReportSource): TrendPoint[] {
  const earlierVisits = visits
    .filter(({ id, date }) => id !== visit.id && Date.parse(date) < Date.parse(visit.date))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  return [...earlierVisits, visit]
    .slice(-MAX_TREND_POINT_COUNT)
    .map((trendVisit) => getTrendPoint(patient, trendVisit));
}

export function getReportContent(source: ReportSource): ReportContent {
  const { patient, visit, members, clinicName } = source;
  const { status, reviewedBy, reviewedAt } = visit;
  const sites = SITES.map((site) => getReportSite(patient, visit, site));
  const isOutOfDate = sites.some((site) => site.isOutOfDate);
  const isReviewed = status === 'reviewed' && reviewedAt !== null && !isOutOfDate;

  return {
    patient,
    visit,
    clinicName,
    ageYears: getAgeYears(patient, new Date(visit.date)),
    result: isOutOfDate ? null : getVisitResult(visit),
    isOutOfDate,
    sites,
    trend: getTrend(source),
    review: isReviewed ? { reviewerName: getMemberName(members, reviewedBy), reviewedAt } : null,
  };
}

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

/** Returns the distinct names of the inputs that were used, which reveal simulated recordings. */
export function formatInputNames(content: ReportContent): string {
  const names = listRecordedSites(content).map(({ recording }) => recording.inputName);
  return [...new Set(names.filter(Boolean))].join(', ');
}
