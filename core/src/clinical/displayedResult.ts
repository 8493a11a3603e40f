import type { AcvimStage, Analysis, Etiology } from '../records';

const LOW_CONFIDENCE_THRESHOLD = 0.6;

/** The values that screens and reports show for one analysis. */
export interface DisplayedResult {
  grade: number;
  murmurPresent: boolean;
  etiology: Etiology;
  stage: AcvimStage;
  /** The model's grade before any override; null when the recording was graded by ear. */
  modelGrade: number | null;
  /** The model's confidence in modelGrade. */
  confidence: number | null;
  isLowConfidence: boolean;
  heartRateBpm: number | null;
  isGradeAdjusted: boolean;
  isEtiologyAdjusted: boolean;
  isStageAdjusted: boolean;
}

export function hasOverride(analysis: Analysis): boolean {
  return (
    analysis.overrideGrade !== null ||
    analysis.overrideStage !== null ||
    analysis.overrideEtiology !== null
  );
}

function getModelGrade(analysis: Analysis): number | null {
  if (analysis.status !== 'done') return null;
  return analysis.murmurPresent ? analysis.levineGrade : 0;
}

/** Returns null when the analysis has no grade: pending, failed, or unreadable with no override. */
export function getDisplayedResult(analysis: Analysis): DisplayedResult | null {
  const modelGrade = getModelGrade(analysis);
  const grade = analysis.overrideGrade ?? modelGrade;
  if (grade === null) return null;

  const murmurPresent = grade > 0;
  const modelStage = analysis.murmurPresent ? analysis.acvimStage : null;
  const modelEtiology = analysis.murmurPresent ? analysis.etiology : null;
  const stage = analysis.overrideStage ?? modelStage ?? 'indeterminate';
  const etiology = analysis.overrideEtiology ?? modelEtiology ?? 'unknown';
  const { confidence, heartRateBpm } = analysis;

  return {
    grade,
    murmurPresent,
    etiology: murmurPresent ? etiology : 'unknown',
    stage: murmurPresent ? stage : 'indeterminate',
    modelGrade,
    confidence,
    isLowConfidence: confidence !== null && confidence < LOW_CONFIDENCE_THRESHOLD,
    heartRateBpm,
    isGradeAdjusted: analysis.overrideGrade !== null,
    isEtiologyAdjusted: analysis.overrideEtiology !== null,
    isStageAdjusted: analysis.overrideStage !== null,
  };
}
