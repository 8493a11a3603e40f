import { z } from 'zod';
import { analysisSchema } from './analysis';
import { idSchema, storedNotesSchema, timestampSchema, weightKgSchema } from './fields';
import { heartFailureSchema } from './findings';
import { recordingSchema } from './recording';

const visitStatusSchema = z.enum(['draft', 'analyzed', 'reviewed']);
export type VisitStatus = z.infer<typeof visitStatusSchema>;

/** A visit with its recordings and analyses: the unit of review and of sync. */
export const visitSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  date: timestampSchema,
  weightKg: weightKgSchema,
  status: visitStatusSchema,
  clinicianNotes: storedNotesSchema,
  heartFailure: heartFailureSchema.default('none'),
  /** User id of the reviewing vet. */
  reviewedBy: idSchema.nullable(),
  reviewedAt: timestampSchema.nullable(),
  recordings: z.array(recordingSchema).max(200).default([]),
  analyses: z.array(analysisSchema).max(600).default([]),
});
export type Visit = z.infer<typeof visitSchema>;
