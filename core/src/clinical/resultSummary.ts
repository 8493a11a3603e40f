import { z } from 'zod';
import { levineGradeSchema, timestampSchema, type Visit } from '../records';
import { getAgeYears, type PatientAge } from './age';
import { getExamInputs, isAnalysisOutOfDate, isSameAge } from './analysisInputs';
import { LOW_CONFIDENCE_LABEL, MITRAL_NOT_ASSESSED_LABEL, OUT_OF_DATE_LABEL } from './labels';
import type { VisitResult } from './visitResult';

/** What lists need of a visit's result. It is independent of the patient, so it can be stored. */
export const resultSummarySchema = z.object({
  grade: levineGradeSchema,
  visitDate: timestampSchema,
  isMitralAssessed: z.boolean(),
  /** False for an overridden grade, which the model's confidence does not describe. */
  isLowConfidence: z.boolean(),
  /** True when an input other than the age was corrected after an analysis. */
  hasCorrectedExamInputs: z.boolean(),
  analyzedAgesYears: z.array(z.number().nullable()),
});
export type ResultSummary = z.infer<typeof resultSummarySchema>;

export function summarizeResult(visit: Visit, result: VisitResult): ResultSummary {
  return {
    grade: result.grade,
    visitDate: visit.date,
    isMitralAssessed: result.isMitralAssessed,
    isLowConfidence: result.isLowConfidence && !result.isGradeAdjusted,
    hasCorrectedExamInputs: result.sites.some(
      ({ recording, analysis }) =>
        analysis.inputs !== null &&
        isAnalysisOutOfDate(analysis, { ...analysis.inputs, ...getExamInputs(visit, recording) }),
    ),
    analyzedAgesYears: result.sites.flatMap(({ analysis: { inputs } }) =>
      inputs === null ? [] : [inputs.ageYears],
    ),
  };
}

/** Returns the most serious warning that must accompany the grade, or null when there is none. */
export function getResultWarning(patient: PatientAge, summary: ResultSummary): string | null {
  const ageYears = getAgeYears(patient, new Date(summary.visitDate));
  const isAgeCorrected = summary.analyzedAgesYears.some((age) => !isSameAge(age, ageYears));

  if (summary.hasCorrectedExamInputs || isAgeCorrected) return OUT_OF_DATE_LABEL;
  if (!summary.isMitralAssessed) return MITRAL_NOT_ASSESSED_LABEL;
  return summary.isLowConfidence ? LOW_CONFIDENCE_LABEL : null;
}
