import { z } from 'zod';
import { analysisSchema, gradeByEarSchema } from './analysis';
import { editHistoryShape } from './editHistory';
import { examFindingsSchema, NO_EXAM_FINDINGS } from './examFindings';
import {
  createRecordSchema,
  idSchema,
  labelSchema,
  storedNotesSchema,
  timestampSchema,
  weightKgSchema,
} from './fields';
import { heartFailureSchema } from './findings';
import { MAX_RECORDING_COUNT, MAX_UTC_OFFSET_MINUTES } from './limits';
import { recordingSchema } from './recording';
import { signatureSchema } from './signature';
import { roleSchema } from './user';

const visitStatusSchema = z.enum(['draft', 'analyzed', 'reviewed']);
export type VisitStatus = z.infer<typeof visitStatusSchema>;

/** Text that a person wrote for a report. What staff wrote is content that a review covers. */
const reportTextSchema = createRecordSchema({
  /** Names the template and the section, such as owner-summary. */
  id: idSchema,
  text: storedNotesSchema,
  authorId: idSchema,
  authorName: labelSchema,
  authorRole: roleSchema,
  writtenAt: timestampSchema,
  /** Identifies the result that text was written for, so that a later change prompts a check. */
  resultDigest: labelSchema.optional(),
});
export type ReportText = z.infer<typeof reportTextSchema>;

/** A visit with its recordings and analyses: the unit of review and of sync. */
export const visitSchema = createRecordSchema({
  id: idSchema,
  patientId: idSchema,
  date: timestampSchema,
  /** Local time minus UTC where the visit took place. When null, the reader's time zone applies. */
  utcOffsetMinutes: z
    .int()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES)
    .nullable()
    .default(null),
  weightKg: weightKgSchema,
  /** False when weightKg was carried over; null when that is not stated. */
  isWeightMeasured: z.boolean().nullable().default(null),
  status: visitStatusSchema,
  clinicianNotes: storedNotesSchema,
  /** Counts as a heart failure entry of the dog's cardiac record, dated at this visit. */
  heartFailure: heartFailureSchema.default('none'),
  findings: examFindingsSchema.default(NO_EXAM_FINDINGS),
  /** User id of the reviewing vet. */
  reviewedBy: idSchema.nullable(),
  reviewedAt: timestampSchema.nullable(),
  /** The last review, whether or not it is still in force. */
  signature: signatureSchema.nullable().default(null),
  recordings: z.array(recordingSchema).max(MAX_RECORDING_COUNT).default([]),
  analyses: z.array(analysisSchema).max(600).default([]),
  gradesByEar: z.array(gradeByEarSchema).max(200).default([]),
  reportTexts: z.array(reportTextSchema).max(20).default([]),
  ...editHistoryShape,
});
export type Visit = z.infer<typeof visitSchema>;
