import type { Analysis, Visit } from '../records';
import { updateAnalysis } from './analysisEdits';
import { hasOverride } from './displayedResult';
import { getModelFindings, NO_OVERRIDE, type Findings } from './findings';
import { getVisitResult } from './visitResult';

export interface Override {
  findings: Findings;
  overriddenBy: string;
  overriddenAt: string;
}

const NO_MURMUR: Findings = { grade: 0, stage: 'indeterminate', etiology: 'unknown' };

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
