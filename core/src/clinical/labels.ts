import type {
  AcvimStage,
  ClinicMember,
  Diagnosis,
  Etiology,
  FilterMode,
  HeartFailure,
  Patient,
  PrecordialThrill,
  Rhythm,
  Role,
  Sex,
  Site,
  UnreadableReason,
  VisitStatus,
} from '../records';

export const DISCLAIMER = 'Not a diagnosis; confirm with imaging.';
export const IMAGING_NOTE =
  'Read alongside a full clinical evaluation. Definitive staging requires imaging, such as echocardiography or radiography.';
export const VALIDATION_NOTE =
  'The model learned from human recordings and has not been validated on dogs. Cause and stage come from rules.';

export const ADJUSTED_LABEL = 'Clinician-adjusted';
export const LOW_CONFIDENCE_LABEL = 'Low confidence';

export const ROLE_LABELS: Record<Role, string> = { vet: 'Veterinarian', staff: 'Staff' };

export const SEX_LABELS: Record<Sex, string> = { m: 'Male', f: 'Female', unknown: 'Unknown' };

export const FILTER_MODE_LABELS: Record<FilterMode, string> = { heart: 'Heart', wide: 'Wide' };

export const SITE_LABELS: Record<Site, string> = {
  mitral: 'Mitral',
  tricuspid: 'Tricuspid',
  pulmonic: 'Pulmonic',
  aortic: 'Aortic',
};

export const VISIT_STATUS_LABELS: Record<VisitStatus, string> = {
  draft: 'Draft',
  analyzed: 'Needs review',
  reviewed: 'Reviewed',
};

export const ETIOLOGY_LABELS: Record<Etiology, string> = {
  mitral_regurgitation: 'Mitral regurgitation',
  tricuspid_regurgitation: 'Tricuspid regurgitation',
  congenital_shunt: 'Congenital shunt',
  flow_innocent: 'Innocent flow murmur',
  other: 'Other cause',
  unknown: 'Unknown',
};

export const DIAGNOSIS_LABELS: Record<Diagnosis, string> = {
  mmvd: 'MMVD',
  dilated_cardiomyopathy: 'Dilated cardiomyopathy',
  subaortic_stenosis: 'Subaortic stenosis',
  pulmonic_stenosis: 'Pulmonic stenosis',
  patent_ductus_arteriosus: 'Patent ductus arteriosus',
  ventricular_septal_defect: 'Ventricular septal defect',
  innocent_murmur: 'Innocent murmur',
  no_heart_disease: 'No heart disease',
  other: 'Other heart disease',
};

export const RHYTHM_LABELS: Record<Rhythm, string> = {
  regular: 'Regular',
  sinus_arrhythmia: 'Sinus arrhythmia',
  irregular: 'Irregular',
  undetermined: 'Undetermined',
};

export const STAGE_LABELS: Record<AcvimStage, string> = {
  B1: 'B1',
  B2: 'B2',
  C: 'C',
  D: 'D',
  indeterminate: 'Indeterminate',
};

export const THRILL_LABELS: Record<PrecordialThrill, string> = {
  none: 'None',
  palpable: 'Palpable',
  audible_off_chest: 'Palpable, audible off the chest',
};

export const HEART_FAILURE_LABELS: Record<HeartFailure, string> = {
  none: 'None',
  current_or_past: 'Current or past',
  refractory: 'Refractory',
};

export const UNREADABLE_REASON_LABELS: Record<UnreadableReason, string> = {
  silence: 'No sound was recorded',
  no_heartbeat: 'No heartbeat found',
  too_noisy: 'Too much noise',
  too_few_beats: 'Too few clear beats',
  heart_rate_out_of_range: 'Rate outside 40–260 bpm',
  thrill_without_murmur: 'Thrill noted, but no murmur heard',
};

/** Indexed by Levine grade. */
const GRADE_WORDS = ['No murmur', 'Soft', 'Soft', 'Moderate', 'Loud', 'Thrill', 'Thrill'];

/** Indexed by Levine grade. */
export const GRADE_DESCRIPTIONS = [
  'Heart sounds only',
  'Focal; needs a nearly silent room',
  'Quieter than the heart sounds',
  'About as loud as the heart sounds',
  'Louder than the heart sounds',
  'With a palpable thrill',
  'Also heard with chestpiece lifted',
];

export function getGradeWord(grade: number | null): string {
  return grade === null ? 'No grade' : GRADE_WORDS[grade];
}

export function formatSex({ sex, neutered }: Pick<Patient, 'sex' | 'neutered'>): string {
  return neutered ? `${SEX_LABELS[sex]}, neutered` : SEX_LABELS[sex];
}

/** Rounds down, so that a low confidence never reads as 60% and no estimate reads as 100%. */
export function formatConfidence(confidence: number): string {
  const percent = Math.floor(Number((confidence * 100).toFixed(6)));
  return `${Math.min(percent, 99)}%`;
}

export function getMemberName(members: ClinicMember[], userId: string | null): string {
  return members.find((member) => member.id === userId)?.displayName ?? 'a former member';
}
