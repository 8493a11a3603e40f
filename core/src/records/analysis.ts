import { z } from 'zod';
import {
  createRecordSchema,
  createTextSchema,
  idSchema,
  labelSchema,
  timestampSchema,
} from './fields';
import {
  acvimStageSchema,
  analysisInputsSchema,
  beatsSchema,
  etiologyReasonSchema,
  etiologySchema,
  heartRateBpmSchema,
  levineGradeSchema,
  lowConfidenceReasonSchema,
  murmurTimingSchema,
  probabilitySchema,
  rhythmSchema,
  stageReasonSchema,
  unreadableReasonSchema,
} from './findings';
import { siteSchema } from './recording';

/** A vet's decisions. The grade is that of one take; the etiology and stage are the visit's. */
const decisionsSchema = z.object({
  overrideGrade: levineGradeSchema.nullable(),
  overrideStage: acvimStageSchema.nullable(),
  overrideEtiology: etiologySchema.nullable().default(null),
  overriddenBy: idSchema.nullable().default(null),
  overriddenAt: timestampSchema.nullable().default(null),
  /** The vet who allowed this take to replace the decisions on other takes of its site. */
  retakeConfirmedBy: idSchema.nullable().default(null),
  /** False when overrideStage and overrideEtiology may be prefilled values, as 1.0.0 stored. */
  isOverrideExplicit: z.boolean().default(false),
});
export type Decisions = z.infer<typeof decisionsSchema>;

export const NO_DECISIONS: Decisions = {
  overrideGrade: null,
  overrideStage: null,
  overrideEtiology: null,
  overriddenBy: null,
  overriddenAt: null,
  retakeConfirmedBy: null,
  isOverrideExplicit: false,
};

/**
 * One run of the analyzer on a recording. Model fields are null unless status is done.
 * Retry replaces a failed row; Analyze again adds a row.
 */
export const analysisSchema = createRecordSchema({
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
  rhythm: rhythmSchema.nullable().default(null),
  lowConfidenceReason: lowConfidenceReasonSchema.nullable().default(null),
  beats: beatsSchema.default([]),
  etiologyReason: etiologyReasonSchema.nullable().default(null),
  stageReason: stageReasonSchema.nullable().default(null),
  unreadableReason: unreadableReasonSchema.nullable().default(null),

  ...decisionsSchema.shape,
});
export type Analysis = z.infer<typeof analysisSchema>;

/** A vet's grade for a take that has no finished analysis, or for a site with no recording. */
export const gradeByEarSchema = createRecordSchema({
  id: idSchema,
  site: siteSchema,
  recordingId: idSchema.nullable(),
  /** Applies when the visit has no recording with recordingId; see Recording.isSetAside. */
  isSetAside: z.boolean().default(false),
  createdAt: timestampSchema,
  ...decisionsSchema.shape,
});
export type GradeByEar = z.infer<typeof gradeByEarSchema>;

/** The fields of an analysis or a grade by ear that only a vet may set or change. */
export const VET_ONLY_ANALYSIS_FIELDS = decisionsSchema.keyof().options;

export function hasVetOnlyValue(decisions: Decisions): boolean {
  return VET_ONLY_ANALYSIS_FIELDS.some(
    (field) => decisions[field] !== null && decisions[field] !== false,
  );
}

export function createPendingAnalysis(
  fields: Pick<Analysis, 'id' | 'recordingId' | 'createdAt' | 'inputs'>,
): Analysis {
  return analysisSchema.parse({
    ...fields,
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
