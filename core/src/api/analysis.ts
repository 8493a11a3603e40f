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

/** Name of the multipart file part of POST /analysis and of a conversion. */
export const ANALYSIS_AUDIO_FIELD = 'audio';

/** Takes a file in any accepted format, and answers with the WAV file that the app stores. */
export const AUDIO_CONVERSION_PATH = '/audio/conversion';
export const audioConversionHeadersSchema = z.object({
  /** Whether the file ended before its declared length. */
  'x-audio-truncated': z.stringbool(),
});

/** Present only when the file ended before its declared length. */
const isTruncatedSchema = z.literal(true).optional();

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
  isTruncated: isTruncatedSchema,
});

const unreadableResponseSchema = z.object({
  status: z.literal('unreadable'),
  unreadableReason: unreadableReasonSchema.optional(),
  isTruncated: isTruncatedSchema,
});

export const analysisResponseSchema = z.discriminatedUnion('status', [
  doneResponseSchema,
  unreadableResponseSchema,
]);
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;
