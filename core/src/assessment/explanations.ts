import { DIAGNOSIS_LABELS, ETIOLOGY_LABELS, STAGE_LABELS } from '../clinical/labels';
import type { AcvimStage, DiagnosisEntry, DogFacts, Etiology } from '../records';
import type { CauseAndStage, CauseReason, Finding, VisitStageReason } from './causeAndStage';
import { isLargeDog } from './stageTable';
import type { GradedTake } from './takes';

const UNKNOWN_AGE_NOTE = 'Age unknown, so counted as adult.';
const ASSUMED_TIMING_NOTE = 'Timing not measured, so counted as systolic.';
const REPEAT_IMAGING_NOTE =
  'The murmur is louder than when stage B1 was confirmed. Consider repeating the imaging.';
const SILENT_CARDIOMYOPATHY_NOTE =
  'Cardiomyopathy, which large dogs are prone to, often makes no murmur.';

const COMMON_TEXTS = {
  adjusted: 'Set by a veterinarian.',
  returned: 'As returned by the analysis.',
  signed: 'As signed at this visit. Today’s rules differ:',
};

const ETIOLOGY_TEXTS: Record<CauseReason, string> = {
  ...COMMON_TEXTS,
  diagnosis: 'Confirmed by a veterinarian.',
  no_murmur: 'Some heart conditions make no murmur.',
  continuous_murmur: 'A continuous murmur suggests a patent ductus arteriosus.',
  diastolic_murmur: 'A diastolic murmur. Echocardiography is advised.',
  loud_basilar: 'Grade 3 or more at the heart base: outflow stenosis is possible.',
  loud_tricuspid_young: 'Grade 3 or more on the right, in a dog under 2 years.',
  soft_basilar_puppy: 'Soft, at the heart base, in a dog under 1 year.',
  puppy_base_not_assessed: 'A soft murmur in a dog under 1 year. Listen at the base.',
  mitral_site: 'Systolic, at the left apex.',
  tricuspid_site: 'Systolic, at the right apex.',
  soft_basilar_adult: 'A soft murmur at the heart base has several possible causes.',
};

const LARGE_DOG_TEXT =
  'Over 20 kg (44 lb), cardiomyopathy is possible. Echocardiography tells it from valve disease; an X-ray cannot.';

const STAGE_TEXTS: Record<VisitStageReason, string> = {
  ...COMMON_TEXTS,
  diagnosis: 'Confirmed by a veterinarian. Loudness does not change it.',
  other_diagnosis: 'The stages describe mitral valve disease only.',
  heart_failure_since_diagnosis:
    'Heart failure has been entered since mitral valve disease was confirmed.',
  no_murmur: 'There is no murmur to stage.',
  not_mitral: 'The stages describe mitral valve disease only.',
  under_two_years: 'The stages describe acquired disease, which is unlikely under 2 years.',
  large_dog: LARGE_DOG_TEXT,
  soft_murmur_large_dog: LARGE_DOG_TEXT,
  heart_failure_with_soft_murmur:
    'A soft mitral murmur rarely explains heart failure. Look for another cause.',
  refractory_heart_failure: 'A mitral murmur with heart failure that resists treatment.',
  heart_failure: 'A mitral murmur with current or past heart failure.',
  moderate_murmur: 'About even odds of an enlarged heart (44% at grade 3). Imaging decides.',
  loud_murmur: 'The heart is enlarged in 71% at grade 4, and 92% with a thrill. Imaging decides.',
  soft_murmur: 'About 9 in 10 small dogs with a soft murmur have no heart enlargement.',
};

/** The rows that a dog under 2 years would not have reached. */
const ADULT_REASONS: (CauseReason | VisitStageReason)[] = [
  'mitral_site',
  'tricuspid_site',
  'soft_basilar_adult',
  'large_dog',
  'heart_failure_with_soft_murmur',
  'refractory_heart_failure',
  'heart_failure',
  'moderate_murmur',
  'loud_murmur',
  'soft_murmur',
];

/** Replaces the texts that state a timing. */
const ASSUMED_TIMING_TEXTS: Record<CauseReason, string> = {
  ...ETIOLOGY_TEXTS,
  mitral_site: `At the left apex. ${ASSUMED_TIMING_NOTE}`,
  tricuspid_site: `At the right apex. ${ASSUMED_TIMING_NOTE}`,
};

export interface ExplainedFinding<TValue, TReason> extends Finding<TValue, TReason> {
  /** For example "Mitral regurgitation", "MMVD", "Probable B2" or "Stage B2". */
  label: string;
  explanation: string;
}

export interface ExplainedCauseAndStage {
  etiology: ExplainedFinding<Etiology, CauseReason>;
  /** Only source diagnosis is a confirmed stage; any other is probable. */
  stage: ExplainedFinding<AcvimStage, VisitStageReason>;
}

export function formatDiagnosis({ diagnosis, note }: DiagnosisEntry): string {
  return diagnosis === 'other' && note !== '' ? note : DIAGNOSIS_LABELS[diagnosis];
}

function formatStage({ value, source }: CauseAndStage['stage']): string {
  if (value === 'indeterminate') return STAGE_LABELS[value];
  return `${source === 'diagnosis' ? 'Stage' : 'Probable'} ${STAGE_LABELS[value]}`;
}

function getExplanation<TReason extends CauseReason | VisitStageReason>(
  { reason, estimatedReason }: Finding<unknown, TReason>,
  texts: Record<TReason, string>,
  ageYears: number | null,
): string {
  return [
    texts[reason],
    reason === 'signed' && texts[estimatedReason],
    ageYears === null && ADULT_REASONS.includes(reason) && UNKNOWN_AGE_NOTE,
  ]
    .filter(Boolean)
    .join(' ');
}

/** results holds the take that counts at each graded site. */
export function explainCauseAndStage(
  { etiology, stage }: CauseAndStage,
  results: GradedTake[],
  ageYears: number | null,
  diagnosis: DiagnosisEntry | null,
): ExplainedCauseAndStage {
  const isDiagnosed = etiology.source === 'diagnosis' && diagnosis !== null;
  const causeSite = etiology.estimatedReason === 'tricuspid_site' ? 'tricuspid' : 'mitral';
  const hasAssumedTiming = results.some((take) => take.site === causeSite && take.isTimingAssumed);
  return {
    etiology: {
      ...etiology,
      label: isDiagnosed ? formatDiagnosis(diagnosis) : ETIOLOGY_LABELS[etiology.value],
      explanation: getExplanation(
        etiology,
        hasAssumedTiming ? ASSUMED_TIMING_TEXTS : ETIOLOGY_TEXTS,
        ageYears,
      ),
    },
    stage: {
      ...stage,
      label: formatStage(stage),
      explanation: getExplanation(stage, STAGE_TEXTS, ageYears),
    },
  };
}

export interface ClinicalNote {
  code: 'repeat_imaging' | 'silent_cardiomyopathy';
  text: string;
}

/** Returns the cautions that accompany a result without being flags. */
export function listClinicalNotes(
  grade: number | null,
  { diagnosis, weightKg }: DogFacts,
  diagnoses: DiagnosisEntry[],
): ClinicalNote[] {
  const hasCardiomyopathy = diagnoses.some((entry) => entry.diagnosis === 'dilated_cardiomyopathy');
  if (grade === 0 && isLargeDog(weightKg) && !hasCardiomyopathy) {
    return [{ code: 'silent_cardiomyopathy', text: SILENT_CARDIOMYOPATHY_NOTE }];
  }
  const isLouderB1 =
    diagnosis?.stage === 'B1' && (grade ?? 0) > (diagnosis.murmurGrade ?? Infinity);
  return isLouderB1 ? [{ code: 'repeat_imaging', text: REPEAT_IMAGING_NOTE }] : [];
}
