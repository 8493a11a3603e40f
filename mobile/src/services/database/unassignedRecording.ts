import { analysisSchema, recordingSchema } from '@thrum/core/records';
import { z } from 'zod';

/** Recording.visitId of an unassigned recording. No visit has this id. */
export const UNASSIGNED_VISIT_ID = 'unassigned';

/** A recording that belongs to no dog yet. It stays on this phone until it is assigned. */
export const unassignedRecordingSchema = z.object({
  recording: recordingSchema,
  analysis: analysisSchema.nullable(),
  /** True for audio that outlived its record. Its site and its date are unknown. */
  isRecovered: z.boolean(),
});
export type UnassignedRecording = z.infer<typeof unassignedRecordingSchema>;
