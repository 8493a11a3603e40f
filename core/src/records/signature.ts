import { z } from 'zod';
import { confirmedStageSchema, diagnosisSchema } from './cardiacRecord';
import { createRecordSchema, idSchema, labelSchema, timestampSchema } from './fields';
import {
  acvimStageSchema,
  etiologySchema,
  heartFailureSchema,
  levineGradeSchema,
} from './findings';

/** What the cause and stage tables know of a dog on one date. Null means unknown, or none. */
const dogFactsSchema = createRecordSchema({
  ageYears: z.number().nullable(),
  weightKg: z.number().nullable(),
  heartFailure: heartFailureSchema,
  diagnosis: createRecordSchema({
    entryId: idSchema,
    diagnosis: diagnosisSchema,
    stage: confirmedStageSchema.nullable(),
    /** The grade that the diagnosis accounts for; null when no visit up to it has a grade. */
    murmurGrade: levineGradeSchema.nullable(),
    heartFailureSince: heartFailureSchema,
  }).nullable(),
});
export type DogFacts = z.infer<typeof dogFactsSchema>;

/** A vet's review. It is in force while contentDigest matches the visit's clinical content. */
export const signatureSchema = createRecordSchema({
  signerId: idSchema,
  /** Empty for a review that was stored without a name. */
  signerName: labelSchema,
  signedAt: timestampSchema,
  contentDigest: labelSchema,
  grade: levineGradeSchema,
  etiology: etiologySchema,
  stage: acvimStageSchema,
  /** Null when the signed values are those of the stored analyses, as in 1.0.0. */
  dogFacts: dogFactsSchema.nullable(),
});
export type Signature = z.infer<typeof signatureSchema>;
