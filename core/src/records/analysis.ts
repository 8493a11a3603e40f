import { z } from 'zod';
import { createTextSchema, idSchema, labelSchema, timestampSchema } from './fields';
import {
  acvimStageSchema,
  analysisInputsSchema,
  beatsSchema,
  etiologyReasonSchema,
  etiologySchema,
  heartRateBpmSchema,
  levineGradeSchema,
  murmurTimingSchema,
  probabilitySchema,
  stageReasonSchema,
  unreadableReasonSchema,
} from './findings';

/**
 * One run of the analyzer on a recording. Model fields are null unless status is done.
 * Retry replaces a failed row; Analyze again adds a row.
 */
export const analysisSchema = z.object({
  id: idSchema,
  recordingId: idSchema,
  status: z.enum(['pending', 'done', 'failed', 'unreadable']),
  inputs: analysisInputsSchema.nullable().default(null),
  createdAt: timestampSchema,
  errorMessage: createTextSchema(500).nullable(),

  murmurPresent: z.boolean().nullable(),
  levineGrade: levineGradeSchema.nullable(),
  confidence: probabilitySchema.nullable(),
  etiology: etiologySchema.nullable(),
  acvimStage: acvimStageSchema.nullable(),
  heartRateBpm: heartRateBpmSchema.nullable(),
  modelVersion: labelSchema.nullable(),
  murmurProbability: probabilitySchema.nullable().default(null),
  murmurTiming: murmurTimingSchema.nullable().default(null),
  beats: beatsSchema.default([]),
  etiologyReason: etiologyReasonSchema.nullable().default(null),
  stageReason: stageReasonSchema.nullable().default(null),
  unreadableReason: unreadableReasonSchema.nullable().default(null),

  overrideGrade: levineGradeSchema.nullable(),
  overrideStage: acvimStageSchema.nullable(),
  overrideEtiology: etiologySchema.nullable().default(null),
  overriddenBy: idSchema.nullable().default(null),
  overriddenAt: timestampSchema.nullable().default(null),
  /** The vet who allowed this analysis to displace an earlier override at its site. */
  retakeConfirmedBy: idSchema.nullable().default(null),
});
export type Analysis = z.infer<typeof analysisSchema>;

/** The fields of an analysis that only a vet may set or change. */
export const VET_ONLY_ANALYSIS_FIELDS = [
  'overrideGrade',
  'overrideStage',
  'overrideEtiology',
  'overriddenBy',
  'overriddenAt',
  'retakeConfirmedBy',
] as const satisfies readonly (keyof Analysis)[];

export function hasVetOnlyValue(analysis: Analysis): boolean {
  return VET_ONLY_ANALYSIS_FIELDS.some((field) => analysis[field] !== null);
}
