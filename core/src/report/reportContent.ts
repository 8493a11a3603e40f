import { compareAsc } from 'date-fns/compareAsc';
import { isBefore } from 'date-fns/isBefore';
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
  type PrecordialThrill,
  type Recording,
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
  /** Noted on recording, or on a newer recording of the site that has no grade. */
  thrill: PrecordialThrill;
}

export interface RecordedSite extends ReportSite {
  recording: Recording;
}

export interface TrendPoint {
  date: string;
  weightKg: number;
  /** Null when the visit has no grade, or when the report withholds it. */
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
  const recordings = visit.recordings.filter((recording) => recording.site === site);
  const newest = recordings.sort(compareByCreation).at(-1) ?? null;
  const thrills = [newest?.precordialThrill, graded?.recording.precordialThrill];
  const thrill = thrills.find((value) => value !== 'none') ?? 'none';
  if (graded === null) {
    const analysis = newest && getLatestAnalysis(visit, newest.id);
    return { site, recording: newest, analysis, result: null, isOutOfDate: false, thrill };
  }
  const { recording, analysis, result } = graded;
  const isOutOfDate = listOutOfDateSites(patient, visit).some((entry) => entry.site === site);
  return { site, recording, analysis, result: isOutOfDate ? null : result, isOutOfDate, thrill };
}

function getTrendPoint(patient: Patient, visit: Visit, result: VisitResult | null): TrendPoint {
  return {
    date: visit.date,
    weightKg: visit.weightKg,
    grade: result?.grade ?? null,
    isGradeAdjusted: result?.isGradeAdjusted ?? false,
    isOutOfDate: listOutOfDateSites(patient, visit).length > 0,
  };
}

function getTrend(
  { patient, visit, visits }: ReportSource,
  result: VisitResult | null,
): TrendPoint[] {
  const earlierPoints = visits
    .filter(({ id, date }) => id !== visit.id && isBefore(date, visit.date))
    .sort((first, second) => compareAsc(first.date, second.date))
    .slice(1 - MAX_TREND_POINT_COUNT)
    .map((earlierVisit) => getTrendPoint(patient, earlierVisit, getVisitResult(earlierVisit)));
  return [...earlierPoints, getTrendPoint(patient, visit, result)];
}

export function getReportContent(source: ReportSource): ReportContent {
  const { patient, visit, members, clinicName } = source;
  const { status, reviewedBy, reviewedAt } = visit;
  const sites = SITES.map((site) => getReportSite(patient, visit, site));
  const isOutOfDate = sites.some((site) => site.isOutOfDate);
  const result = isOutOfDate ? null : getVisitResult(visit);
  const isReviewed = status === 'reviewed' && reviewedAt !== null && !isOutOfDate;

  return {
    patient,
    visit,
    clinicName,
    ageYears: getAgeYears(patient, new Date(visit.date)),
    result,
    isOutOfDate,
    sites,
    trend: getTrend(source, result),
    review: isReviewed ? { reviewerName: getMemberName(members, reviewedBy), reviewedAt } : null,
  };
}
