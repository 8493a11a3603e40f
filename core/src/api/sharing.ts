import { z } from 'zod';
import { createTextSchema, idSchema, MAX_UTC_OFFSET_MINUTES, timestampSchema } from '../records';

const MAX_QUESTION_LENGTH = 2_000;
export const SECOND_OPINION_LIFETIME_DAYS = 14;

/** The clinic's offset from UTC, positive to the east. It dates the visits that have no offset. */
const utcOffsetMinutesSchema = z.coerce
  .number()
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES)
  .default(0);

/** The query of GET /clinic/export. Strict, since a misspelled patientId would export every dog. */
export const exportQuerySchema = z.strictObject({
  patientId: idSchema.optional(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

const questionSchema = createTextSchema(MAX_QUESTION_LENGTH).min(1, 'Write your question');

/** The body of POST /second-opinions. */
export const secondOpinionRequestSchema = z.object({
  visitId: idSchema,
  question: questionSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']).default('dmy'),
});
export type SecondOpinionRequest = z.infer<typeof secondOpinionRequestSchema>;

const secondOpinionSchema = z.object({
  id: idSchema,
  visitId: idSchema,
  patientName: z.string(),
  practiceId: z.string(),
  question: z.string(),
  authorName: z.string(),
  expiresAt: timestampSchema,
});
export type SecondOpinion = z.infer<typeof secondOpinionSchema>;

/** The response of POST /second-opinions. path is relative to the server's address. */
export const secondOpinionLinkSchema = secondOpinionSchema.extend({ path: z.string() });
export type SecondOpinionLink = z.infer<typeof secondOpinionLinkSchema>;

/** The response of GET /second-opinions: the clinic's open links, newest first. */
export const secondOpinionListSchema = z.object({ secondOpinions: z.array(secondOpinionSchema) });
