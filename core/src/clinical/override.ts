import type { Analysis, AnalysisInputs, Etiology, Visit } from '../records';
import { updateAnalysis } from './analysisEdits';
import { getDisplayedResult, hasOverride, type DisplayedResult } from './displayedResult';
import { estimateEtiology } from './etiology';
import { estimateStage } from './stage';
import { getVisitResult } from './visitResult';

/** The three values that a vet can adjust. */
export type Findings = Pick<DisplayedResult, 'grade' | 'stage' | 'etiology'>;

export interface Override {
  findings: Findings;
  overriddenBy: string;
  overriddenAt: string;
}

const NO_OVERRIDE = {
  overrideGrade: null,
  overrideStage: null,
  overrideEtiology: null,
  overriddenBy: null,
  overriddenAt: null,
};

const NO_MURMUR: Findings = { grade: 0, stage: 'indeterminate', etiology: 'unknown' };

/** Returns what the analysis shows without its override, or null when the model gave no grade. */
export function getModelFindings(analysis: Analysis): Findings | null {
  const result = getDisplayedResult({ ...analysis, ...NO_OVERRIDE });
  return result && { grade: result.grade, stage: result.stage, etiology: result.etiology };
}

/** Returns the findings with the stage that the stage table gives for grade and etiology. */
export function prefillStage(grade: number, etiology: Etiology, inputs: AnalysisInputs): Findings {
  return { grade, etiology, stage: estimateStage(grade, etiology, inputs).acvimStage };
}

/** Returns the model's findings for the model's grade, and those of the tables for any other. */
export function prefillFindings(
  analysis: Analysis,
  grade: number,
  inputs: AnalysisInputs,
): Findings {
  const modelFindings = getModelFindings(analysis);
  if (modelFindings?.grade === grade) return modelFindings;
  const { etiology } = estimateEtiology({ grade, timing: analysis.murmurTiming }, inputs);
  return prefillStage(grade, etiology, inputs);
}

export function removeOverride(visit: Visit, analysisId: string): Visit {
  return updateAnalysis(visit, analysisId, NO_OVERRIDE);
}

/** Lets an analysis displace the earlier override at its site; any other analysis is unchanged. */
export function confirmRetake(visit: Visit, analysisId: string, vetId: string): Visit {
  const isRetake = getVisitResult(visit)?.sites.some(
    ({ unconfirmedRetake }) => unconfirmedRetake?.analysis.id === analysisId,
  );
  return isRetake ? updateAnalysis(visit, analysisId, { retakeConfirmedBy: vetId }) : visit;
}

/**
 * Stores only the findings that differ from the model's; when none differs, the override is
 * removed. Grade 0 implies its stage and etiology. Overriding a retake also confirms it.
 */
export function applyOverride(visit: Visit, analysis: Analysis, override: Override): Visit {
  const { findings, overriddenBy, overriddenAt } = override;
  const { grade, stage, etiology } = findings;
  const modelFindings = getModelFindings(analysis);
  const impliedFindings = grade === 0 || modelFindings === null ? NO_MURMUR : modelFindings;
  const overrideFields = {
    overrideGrade: grade === modelFindings?.grade ? null : grade,
    overrideStage: stage === impliedFindings.stage ? null : stage,
    overrideEtiology: etiology === impliedFindings.etiology ? null : etiology,
    overriddenBy,
    overriddenAt,
  };
  const changedFields = hasOverride({ ...analysis, ...overrideFields })
    ? overrideFields
    : NO_OVERRIDE;
  return updateAnalysis(
    confirmRetake(visit, analysis.id, overriddenBy),
    analysis.id,
    changedFields,
  );
}
