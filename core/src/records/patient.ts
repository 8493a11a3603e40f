import { z } from 'zod';
import {
  calendarDateSchema,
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

export const patientSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_PATIENT_NAME_LENGTH).min(1, 'Enter the dog’s name'),
  breed: labelSchema,
  sex: sexSchema,
  neutered: z.boolean(),
  birthDate: calendarDateSchema.nullable(),
  estAgeYears: z.number(AGE_MESSAGE).min(0, AGE_MESSAGE).max(MAX_AGE_YEARS, AGE_MESSAGE).nullable(),
  /** The date on which estAgeYears was true; null means createdAt. */
  ageEstimatedOn: calendarDateSchema.nullable().default(null),
  weightKg: weightKgSchema,
  ownerLabel: labelSchema,
  notes: storedNotesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Patient = z.infer<typeof patientSchema>;
