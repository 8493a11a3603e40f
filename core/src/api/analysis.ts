import { z } from 'zod';
import {
  acvimStageSchema,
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
} from '../records';

export const MAX_UPLOAD_BYTES = 16 * 1024 * 1024;
export const ANALYSIS_TIMEOUT_MS = 20_000;

/** Name of the multipart file part of POST /analysis. */
export const ANALYSIS_AUDIO_FIELD = 'audio';

const doneResponseSchema = z.object({
  status: z.literal('done'),
  murmurPresent: z.boolean(),
  levineGrade: levineGradeSchema,
  confidence: probabilitySchema,
  etiology: etiologySchema,
  acvimStage: acvimStageSchema,
  heartRateBpm: heartRateBpmSchema,
  modelVersion: z.string(),
  murmurProbability: probabilitySchema.optional(),
  murmurTiming: murmurTimingSchema.optional(),
  rhythm: rhythmSchema.optional(),
  lowConfidenceReason: lowConfidenceReasonSchema.optional(),
  beats: beatsSchema.optional(),
  etiologyReason: etiologyReasonSchema.optional(),
  stageReason: stageReasonSchema.optional(),
});

const unreadableResponseSchema = z.object({
  status: z.literal('unreadable'),
  unreadableReason: unreadableReasonSchema.optional(),
});

export const analysisResponseSchema = z.discriminatedUnion('status', [
  doneResponseSchema,
  unreadableResponseSchema,
]);
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;
