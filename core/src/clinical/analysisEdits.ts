import type { AnalysisResponse } from '../api';
import { analysisSchema, type Analysis, type AnalysisInputs, type Visit } from '../records';
import { getCurrentAnalysis } from './recordingState';

export interface NewAnalysis extends Pick<Analysis, 'id' | 'recordingId' | 'createdAt'> {
  inputs: AnalysisInputs;
}

/** Returns the visit unchanged when it has no analysis with analysisId. */
export function updateAnalysis(
  visit: Visit,
  analysisId: string,
  changedFields: Partial<Analysis>,
): Visit {
  const analyses = visit.analyses.map((analysis) =>
    analysis.id === analysisId ? { ...analysis, ...changedFields } : analysis,
  );
  return { ...visit, analyses };
}

export function getPendingAnalysis(visit: Visit, recordingId: string): Analysis | null {
  const isPending = (analysis: Analysis): boolean =>
    analysis.recordingId === recordingId && analysis.status === 'pending';
  return visit.analyses.find(isPending) ?? null;
}

export function createPendingAnalysis(newAnalysis: NewAnalysis): Analysis {
  return analysisSchema.parse({
    ...newAnalysis,
    status: 'pending',
    errorMessage: null,
    murmurPresent: null,
    levineGrade: null,
    confidence: null,
    etiology: null,
    acvimStage: null,
    heartRateBpm: null,
    modelVersion: null,
    overrideGrade: null,
    overrideStage: null,
  });
}

/**
 * Replaces the recording's failed analysis, if any, with a pending one. Adds nothing when one is
 * already pending, or when the analyzer has already answered for the same inputs.
 */
export function addPendingAnalysis(visit: Visit, newAnalysis: NewAnalysis): Visit {
  const { recordingId, inputs } = newAnalysis;
  const analyses = visit.analyses.filter(
    (analysis) => analysis.recordingId !== recordingId || analysis.status !== 'failed',
  );
  const existingAnalysis =
    getPendingAnalysis(visit, recordingId) ?? getCurrentAnalysis(visit, recordingId, inputs);
  if (existingAnalysis !== null) return { ...visit, analyses };
  return { ...visit, analyses: [...analyses, createPendingAnalysis(newAnalysis)] };
}

/** The fields that end a pending analysis. */
export type AnalysisOutcome = AnalysisResponse | { status: 'failed'; errorMessage: string };
