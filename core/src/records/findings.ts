import { z } from 'zod';
import { weightKgSchema } from './fields';
import { MAX_AUDIO_SEC, MAX_LEVINE_GRADE } from './limits';
import { precordialThrillSchema, siteSchema } from './recording';

export const levineGradeSchema = z.int().min(0).max(MAX_LEVINE_GRADE);
export const probabilitySchema = z.number().min(0).max(1);
export const heartRateBpmSchema = z.int().min(1).max(400);

export const etiologySchema = z.enum([
  'mitral_regurgitation',
  'tricuspid_regurgitation',
  'congenital_shunt',
  'flow_innocent',
  'other',
  'unknown',
]);
export type Etiology = z.infer<typeof etiologySchema>;

export const acvimStageSchema = z.enum(['B1', 'B2', 'C', 'D', 'indeterminate']);
export type AcvimStage = z.infer<typeof acvimStageSchema>;

export const heartFailureSchema = z.enum(['none', 'current_or_past', 'refractory']);
export type HeartFailure = z.infer<typeof heartFailureSchema>;

export function isLessSevere(firstStatus: HeartFailure, secondStatus: HeartFailure): boolean {
  return (
    heartFailureSchema.options.indexOf(firstStatus) <
    heartFailureSchema.options.indexOf(secondStatus)
  );
}

export const murmurTimingSchema = z.enum(['systolic', 'continuous', 'diastolic']);
export type MurmurTiming = z.infer<typeof murmurTimingSchema>;

export const rhythmSchema = z.enum(['regular', 'sinus_arrhythmia', 'irregular', 'undetermined']);
export type Rhythm = z.infer<typeof rhythmSchema>;

export const lowConfidenceReasonSchema = z.enum([
  'noise',
  'breathing',
  'weak_beats',
  'borderline',
  'inconsistent',
  'limited_bandwidth',
  'irregular_rhythm',
]);
export type LowConfidenceReason = z.infer<typeof lowConfidenceReasonSchema>;

/** Identifies the matching row of the etiology table. */
export const etiologyReasonSchema = z.enum([
  'no_murmur',
  'continuous_murmur',
  'diastolic_murmur',
  'soft_basilar_puppy',
  'puppy_base_not_assessed',
  'loud_basilar',
  'loud_tricuspid_young',
  'tricuspid_site',
  'mitral_site',
  'soft_basilar_adult',
]);
export type EtiologyReason = z.infer<typeof etiologyReasonSchema>;

/** Identifies the matching row of the stage table. Only 1.0.0 stored soft_murmur_large_dog. */
export const stageReasonSchema = z.enum([
  'no_murmur',
  'not_mitral',
  'under_two_years',
  'large_dog',
  'heart_failure_with_soft_murmur',
  'refractory_heart_failure',
  'heart_failure',
  'moderate_murmur',
  'loud_murmur',
  'soft_murmur_large_dog',
  'soft_murmur',
]);
export type StageReason = z.infer<typeof stageReasonSchema>;

export const unreadableReasonSchema = z.enum([
  'silence',
  'no_heartbeat',
  'too_noisy',
  'too_few_beats',
  'heart_rate_out_of_range',
  'thrill_without_murmur',
]);
export type UnreadableReason = z.infer<typeof unreadableReasonSchema>;

const offsetSecSchema = z
  .number()
  .min(0)
  .max(MAX_AUDIO_SEC + 1);

const beatSchema = z.object({
  s1StartSec: offsetSecSchema,
  s1EndSec: offsetSecSchema,
  s2StartSec: offsetSecSchema,
  s2EndSec: offsetSecSchema,
});
export type Beat = z.infer<typeof beatSchema>;

/** 120 s at 260 bpm is 520 beats. */
export const beatsSchema = z.array(beatSchema).max(600);

/** The parts of a POST /analysis request besides the audio. Null means unknown. */
export const analysisInputsSchema = z.object({
  site: siteSchema,
  noiseCancel: z.boolean().default(false),
  ageYears: z.number().min(0).max(100).nullable().default(null),
  weightKg: weightKgSchema.nullable().default(null),
  precordialThrill: precordialThrillSchema.default('none'),
  heartFailure: heartFailureSchema.default('none'),
});
export type AnalysisInputs = z.infer<typeof analysisInputsSchema>;
