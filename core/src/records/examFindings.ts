import { z } from 'zod';
import { createRecordSchema } from './fields';
import { rhythmSchema } from './findings';
import { precordialThrillSchema, SITES, siteSchema } from './recording';

const MIN_BREATHS_PER_MINUTE = 4;
const MAX_BREATHS_PER_MINUTE = 150;
const BREATHS_MESSAGE = `Enter a whole number from ${MIN_BREATHS_PER_MINUTE} to ${MAX_BREATHS_PER_MINUTE}`;

const thrillSchema = createRecordSchema({
  site: siteSchema,
  strength: precordialThrillSchema.exclude(['none']),
});
export type Thrill = z.infer<typeof thrillSchema>;

const answerSchema = z.boolean().nullable().default(null);

/** What a person found at a visit. Null means not assessed. */
export const examFindingsSchema = createRecordSchema({
  /** Empty when no thrill was felt. */
  thrills: z.array(thrillSchema).max(SITES.length).nullable().default(null),
  rhythm: rhythmSchema.exclude(['undetermined']).nullable().default(null),
  hasGallop: answerSchema,
  hasPulseDeficit: answerSchema,
  hasCough: answerSchema,
  hasFainting: answerSchema,
  sleepingBreathsPerMinute: z
    .int(BREATHS_MESSAGE)
    .min(MIN_BREATHS_PER_MINUTE, BREATHS_MESSAGE)
    .max(MAX_BREATHS_PER_MINUTE, BREATHS_MESSAGE)
    .nullable()
    .default(null),
});
export type ExamFindings = z.infer<typeof examFindingsSchema>;

export const NO_EXAM_FINDINGS: ExamFindings = examFindingsSchema.parse({});
