import { z } from 'zod';
import { cardiacRecordSchema } from './cardiacRecord';
import { editHistoryShape } from './editHistory';
import {
  calendarDateSchema,
  createRecordSchema,
  createTextSchema,
  idSchema,
  labelSchema,
  storedNotesSchema,
  timestampSchema,
  weightKgSchema,
} from './fields';
import { MAX_AGE_YEARS, MAX_PATIENT_NAME_LENGTH } from './limits';

export const sexSchema = z.enum(['m', 'f', 'unknown']);
export type Sex = z.infer<typeof sexSchema>;

const AGE_MESSAGE = `Enter an age from 0 to ${MAX_AGE_YEARS} years`;

const MAX_PRACTICE_ID_LENGTH = 40;

const archiveSchema = createRecordSchema({
  reason: z.enum(['died', 'moved_away', 'other']),
  date: calendarDateSchema,
});
export type Archive = z.infer<typeof archiveSchema>;

export const patientSchema = createRecordSchema({
  id: idSchema,
  /** The dog's identifier in the practice's own software; empty when it has none. */
  practiceId: createTextSchema(MAX_PRACTICE_ID_LENGTH).default(''),
  name: createTextSchema(MAX_PATIENT_NAME_LENGTH).min(1, 'Enter the dog’s name'),
  breed: labelSchema,
  sex: sexSchema,
  neutered: z.boolean(),
  birthDate: calendarDateSchema.nullable(),
  estAgeYears: z.number(AGE_MESSAGE).min(0, AGE_MESSAGE).max(MAX_AGE_YEARS, AGE_MESSAGE).nullable(),
  /** The date on which estAgeYears was true; null means createdAt. */
  ageEstimatedOn: calendarDateSchema.nullable().default(null),
  /** The weight typed in the profile. A visit or a test result can hold a newer one. */
  weightKg: weightKgSchema,
  /** When weightKg was typed; null when that is not stated. */
  weighedAt: timestampSchema.nullable().default(null),
  ownerLabel: labelSchema,
  notes: storedNotesSchema,
  cardiacRecord: cardiacRecordSchema.default([]),
  archive: archiveSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...editHistoryShape,
});
export type Patient = z.infer<typeof patientSchema>;
