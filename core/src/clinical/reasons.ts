import type { Analysis, EtiologyReason, StageReason } from '../records';
import { estimateEtiology } from './etiology';
import { estimateStage, isLargeDog } from './stage';

const ADJUSTED_REASON = 'Set by a veterinarian.';
const UNKNOWN_AGE_NOTE = 'Age unknown, so counted as adult.';
const CARDIOMYOPATHY_NOTE = 'Over 20 kg, cardiomyopathy is also possible.';

const ETIOLOGY_REASON_TEXTS: Record<EtiologyReason, string> = {
  no_murmur: 'Some heart conditions make no murmur.',
  continuous_murmur: 'A continuous murmur suggests a patent ductus arteriosus.',
  diastolic_murmur: 'A diastolic murmur. Echocardiography is advised.',
  puppy_base_not_assessed: 'A soft murmur in a dog under 1 year. Listen at the base.',
  soft_basilar_puppy: 'Soft, at the heart base, in a dog under 1 year.',
  loud_basilar: 'At the heart base: outflow stenosis, or a radiating mitral murmur.',
  loud_tricuspid_young: 'Grade 3 or more on the right, in a dog under 2 years.',
  tricuspid_site: 'Systolic, at the right apex.',
  mitral_site: 'Systolic, at the left apex.',
  soft_basilar_adult: 'A soft murmur at the heart base of an adult has several possible causes.',
};

const STAGE_REASON_TEXTS: Record<StageReason, string> = {
  no_murmur: 'There is no murmur to stage.',
  not_mitral: 'The stages describe acquired mitral disease only.',
  under_two_years: 'The stages describe acquired disease, which is unlikely under 2 years.',
  large_dog: CARDIOMYOPATHY_NOTE,
  heart_failure_with_soft_murmur: 'A soft murmur rarely explains heart failure.',
  refractory_heart_failure: 'A mitral murmur with heart failure that resists treatment.',
  heart_failure: 'A mitral murmur with current or past heart failure.',
  moderate_murmur: 'At grade 3 the odds of an enlarged heart are about even. Imaging decides.',
  loud_murmur: 'Most small dogs with a murmur this loud have an enlarged heart.',
  soft_murmur_large_dog: 'Over 20 kg, a soft murmur does not rule out serious disease.',
  soft_murmur: 'About 9 in 10 small dogs with a soft murmur have no heart enlargement.',
};

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns why the displayed etiology applies, or null when the analyzer gave no reason code. */
export function describeEtiologyReason(analysis: Analysis): string | null {
  if (analysis.overrideEtiology !== null) return ADJUSTED_REASON;
  const reason = getCurrentReasons(analysis).etiologyReason;
  if (reason === null) return null;

  const dependsOnAge = reason === 'tricuspid_site' || reason === 'soft_basilar_adult';
  return joinSentences([
    ETIOLOGY_REASON_TEXTS[reason],
    dependsOnAge && analysis.inputs?.ageYears === null && UNKNOWN_AGE_NOTE,
  ]);
}

/** Returns why the displayed stage applies, or null when the analyzer gave no reason code. */
export function describeStageReason(analysis: Analysis): string | null {
  if (analysis.overrideStage !== null) return ADJUSTED_REASON;
  const reason = getCurrentReasons(analysis).stageReason;
  if (reason === null) return null;

  const dependsOnAge = reason !== 'no_murmur' && reason !== 'not_mitral';
  const isStageB2 = reason === 'moderate_murmur' || reason === 'loud_murmur';
  return joinSentences([
    STAGE_REASON_TEXTS[reason],
    isStageB2 && isLargeDog(analysis.inputs?.weightKg ?? null) && CARDIOMYOPATHY_NOTE,
    dependsOnAge && analysis.inputs?.ageYears === null && UNKNOWN_AGE_NOTE,
  ]);
}

/**
 * The stored reason codes describe the model's grade. After a grade override they are derived
 * again, and dropped where the tables no longer give the model's value.
 */
function getCurrentReasons(analysis: Analysis): Pick<Analysis, 'etiologyReason' | 'stageReason'> {
  const { overrideGrade: grade, murmurTiming: timing, inputs } = analysis;
  if (grade === null) return analysis;
  if (inputs === null) return { etiologyReason: null, stageReason: null };

  const { etiology, etiologyReason } = estimateEtiology({ grade, timing }, inputs);
  const { acvimStage, stageReason } = estimateStage(
    grade,
    analysis.overrideEtiology ?? etiology,
    inputs,
  );
  return {
    etiologyReason: etiology === analysis.etiology ? etiologyReason : null,
    stageReason: acvimStage === analysis.acvimStage ? stageReason : null,
  };
}
