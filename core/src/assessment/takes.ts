import {
  MIN_ANALYSIS_SEC,
  type Analysis,
  type GradeByEar,
  type LowConfidenceReason,
  type MurmurTiming,
  type Recording,
  type Rhythm,
  type Site,
  type Thrill,
  type Visit,
} from '../records';

const LOW_CONFIDENCE_THRESHOLD = 0.6;
export const MAX_AUDIBLE_GRADE = 4;
const THRILL_GRADES = { palpable: 5, audible_off_chest: 6 };

export type TakeStatus =
  'too_short' | 'not_analyzed' | 'pending' | 'failed' | 'unreadable' | 'graded';

/** agreed and adjusted mean that a vet set a value equal to, or different from, the estimate. */
export type GradeSource = 'estimate' | 'agreed' | 'adjusted' | 'by_ear';

/** A record that can hold a vet's decisions. */
export type DecisionRecord = Analysis | GradeByEar;

/** One recording, or a grade by ear that has no recording. */
export interface Take {
  /** The id of the recording, or else of the grade by ear. */
  id: string;
  site: Site;
  createdAt: string;
  recording: Recording | null;
  /** The newest analysis. A pending or failed one never replaces a measurement. */
  analysis: Analysis | null;
  decisionRecord: DecisionRecord | null;
  status: TakeStatus;
  /** The vet's grade, or else estimatedGrade. Null is no grade, never 0. */
  grade: number | null;
  /** The audible grade, raised to 5 or 6 by a thrill at the site. */
  estimatedGrade: number | null;
  gradeSource: GradeSource;
  /** Null at grade 0. A murmur whose timing was not measured counts as systolic. */
  timing: MurmurTiming | null;
  /** True for a murmur whose timing no analysis measured, such as one graded by ear. */
  isTimingAssumed: boolean;
  /** The model's confidence in estimatedGrade. */
  confidence: number | null;
  /** False once a vet has set or agreed with the grade. */
  isLowConfidence: boolean;
  lowConfidenceReason: LowConfidenceReason | null;
  heartRateBpm: number | null;
  rhythm: Rhythm | null;
  isSetAside: boolean;
  isRetakeConfirmed: boolean;
}

export type GradedTake = Take & { grade: number };

export type VisitTakes = Pick<Visit, 'recordings' | 'analyses' | 'gradesByEar'>;

/** Converts the levineGrade of a done analysis to its estimated grade; null when unknown. */
export type GradeRule = (levineGrade: number) => number | null;

export function isGraded(take: Take): take is GradedTake {
  return take.grade !== null;
}

export function isFinishedAnalysis({ status }: Analysis): boolean {
  return status === 'done' || status === 'unreadable';
}

export function hasOverride(record: DecisionRecord): boolean {
  return (record.overrideGrade ?? record.overrideStage ?? record.overrideEtiology) !== null;
}

type CreationKey = Pick<Take, 'id' | 'createdAt'>;

/** Orders oldest first. The id breaks ties, so that every phone computes the same order. */
export function compareByCreation(firstRecord: CreationKey, secondRecord: CreationKey): number {
  const differenceMs = Date.parse(firstRecord.createdAt) - Date.parse(secondRecord.createdAt);
  return differenceMs || (firstRecord.id < secondRecord.id ? -1 : 1);
}

/** Returns the most recently decided record. */
export function findLastDecided(records: DecisionRecord[]): DecisionRecord | null {
  const getKey = ({ id, overriddenAt, createdAt }: DecisionRecord): CreationKey => ({
    id,
    createdAt: overriddenAt ?? createdAt,
  });
  return [...records].sort((a, b) => compareByCreation(getKey(a), getKey(b))).at(-1) ?? null;
}

/**
 * Returns the grade rule for a site. A levineGrade over 4 came from a thrill in the request, so
 * without that thrill the audible grade is unknown.
 */
export function createThrillRule(thrill: Thrill['strength'] | null): GradeRule {
  return (levineGrade) => {
    if (levineGrade > 0 && thrill !== null) return THRILL_GRADES[thrill];
    return levineGrade > MAX_AUDIBLE_GRADE ? null : levineGrade;
  };
}

function getEstimatedGrade(analysis: Analysis | null, applyRule: GradeRule): number | null {
  if (analysis?.status !== 'done') return null;
  const levineGrade = analysis.murmurPresent ? analysis.levineGrade : 0;
  if (levineGrade === null) return null;
  const isReturnedAsIs = analysis.etiologyReason === null;
  return applyRule(levineGrade) ?? (isReturnedAsIs ? levineGrade : null);
}

function getGradeSource(decidedGrade: number | null, estimatedGrade: number | null): GradeSource {
  if (decidedGrade === null) return 'estimate';
  if (estimatedGrade === null) return 'by_ear';
  return decidedGrade === estimatedGrade ? 'agreed' : 'adjusted';
}

function getUngradedStatus(recording: Recording | null, analysis: Analysis | null): TakeStatus {
  if (recording !== null && recording.durationSec < MIN_ANALYSIS_SEC) return 'too_short';
  if (analysis === null || analysis.status === 'done') return 'not_analyzed';
  return analysis.status;
}

/** analyses is ordered oldest first. A confirmed one replaces the overrides before it. */
function findDecisionRecord(
  analyses: Analysis[],
  gradesByEar: GradeByEar[],
): DecisionRecord | null {
  const confirmedIndex = analyses
    .map(({ retakeConfirmedBy }) => retakeConfirmedBy !== null)
    .lastIndexOf(true);
  const records = [...analyses.slice(Math.max(confirmedIndex, 0)), ...gradesByEar].filter(
    hasOverride,
  );
  const gradeRecords = records.filter(({ overrideGrade }) => overrideGrade !== null);
  return findLastDecided(gradeRecords) ?? findLastDecided(records);
}

function createTake(
  source: Recording | GradeByEar,
  recording: Recording | null,
  visit: VisitTakes,
  applyRule: GradeRule,
): Take {
  const analyses = visit.analyses
    .filter(({ recordingId }) => recordingId === recording?.id)
    .sort(compareByCreation);
  const gradesByEar = visit.gradesByEar.filter(
    ({ id, recordingId }) => id === source.id || recordingId === source.id,
  );
  const finishedAnalysis = analyses.filter(isFinishedAnalysis).at(-1) ?? null;
  const estimatedGrade = getEstimatedGrade(finishedAnalysis, applyRule);
  const analysis = estimatedGrade === null ? (analyses.at(-1) ?? null) : finishedAnalysis;

  const decisionRecord = findDecisionRecord(analyses, gradesByEar);
  const decidedGrade = decisionRecord?.overrideGrade ?? null;
  const grade = decidedGrade ?? estimatedGrade;
  const confidence = finishedAnalysis?.confidence ?? null;
  const isLowConfidence =
    decidedGrade === null && confidence !== null && confidence < LOW_CONFIDENCE_THRESHOLD;

  return {
    id: source.id,
    site: source.site,
    createdAt: source.createdAt,
    recording,
    analysis,
    decisionRecord,
    status: grade === null ? getUngradedStatus(recording, analysis) : 'graded',
    grade,
    estimatedGrade,
    gradeSource: getGradeSource(decidedGrade, estimatedGrade),
    timing: grade ? (finishedAnalysis?.murmurTiming ?? 'systolic') : null,
    isTimingAssumed: Boolean(grade) && !finishedAnalysis?.murmurTiming,
    confidence,
    isLowConfidence,
    lowConfidenceReason: isLowConfidence ? (finishedAnalysis?.lowConfidenceReason ?? null) : null,
    heartRateBpm: finishedAnalysis?.heartRateBpm ?? null,
    rhythm: finishedAnalysis?.rhythm ?? null,
    isSetAside: source.isSetAside,
    isRetakeConfirmed: [...analyses, ...gradesByEar].some(
      ({ retakeConfirmedBy }) => retakeConfirmedBy !== null,
    ),
  };
}

/** Returns the takes of a site, newest first. */
export function listTakes(visit: VisitTakes, site: Site, applyRule: GradeRule): Take[] {
  const recordedTakes = visit.recordings
    .filter((recording) => recording.site === site)
    .map((recording) => createTake(recording, recording, visit, applyRule));
  const unrecordedTakes = visit.gradesByEar
    .filter((entry) => entry.site === site && entry.overrideGrade !== null)
    .filter(({ recordingId }) => !visit.recordings.some(({ id }) => id === recordingId))
    .map((entry) => createTake(entry, null, visit, applyRule));
  return [...recordedTakes, ...unrecordedTakes].sort(compareByCreation).reverse();
}
