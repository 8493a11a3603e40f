import type { Analysis, AnalysisInputs, Etiology } from '../records';
import { getDisplayedResult, type DisplayedResult } from './displayedResult';
import { estimateEtiology } from './etiology';
import { estimateStage } from './stage';

/** The three values that a vet can adjust. */
export type Findings = Pick<DisplayedResult, 'grade' | 'stage' | 'etiology'>;

export const NO_OVERRIDE = {
  overrideGrade: null,
  overrideStage: null,
  overrideEtiology: null,
  overriddenBy: null,
  overriddenAt: null,
};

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
