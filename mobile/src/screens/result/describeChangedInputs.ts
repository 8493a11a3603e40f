import { isAnalysisOutOfDate } from '@thrum/core/clinical';
import { analysisInputsSchema, type Analysis, type AnalysisInputs } from '@thrum/core/records';

const INPUT_LABELS: Record<keyof AnalysisInputs, string> = {
  site: 'site',
  noiseCancel: 'noise cancellation',
  ageYears: 'age',
  weightKg: 'weight',
  precordialThrill: 'thrill',
  heartFailure: 'heart failure',
};

/** Names the inputs that make an analysis out of date. */
export function describeChangedInputs(analysis: Analysis, currentInputs: AnalysisInputs): string {
  const storedInputs = analysis.inputs ?? currentInputs;
  const labels = analysisInputsSchema
    .keyof()
    .options.filter((name) =>
      isAnalysisOutOfDate(analysis, { ...storedInputs, [name]: currentInputs[name] }),
    )
    .map((name) => INPUT_LABELS[name]);
  return `Changed since this analysis: ${labels.join(', ')}.`;
}
