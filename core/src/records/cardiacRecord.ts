import { z } from 'zod';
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
import { acvimStageSchema, heartFailureSchema } from './findings';

const MAX_ENTRY_COUNT = 500;
const MAX_LINE_LENGTH = 200;

/** The plausible range of each test measurement. */
export const TEST_MEASUREMENT_RANGES = {
  laAo: { min: 0.7, max: 5 },
  lviddCm: { min: 0.8, max: 9 },
  vhs: { min: 7, max: 18 },
  vlas: { min: 1, max: 6 },
  ntProBnpPmolL: { min: 0, max: 50_000 },
};
export type TestMeasurement = keyof typeof TEST_MEASUREMENT_RANGES;

function createMeasurementSchema(name: TestMeasurement): z.ZodNullable<z.ZodNumber> {
  const { min, max } = TEST_MEASUREMENT_RANGES[name];
  return z.number().min(min).max(max).nullable();
}

export const diagnosisSchema = z.enum([
  'mmvd',
  'dilated_cardiomyopathy',
  'subaortic_stenosis',
  'pulmonic_stenosis',
  'patent_ductus_arteriosus',
  'ventricular_septal_defect',
  'innocent_murmur',
  'no_heart_disease',
  'other',
]);
export type Diagnosis = z.infer<typeof diagnosisSchema>;

export const confirmedStageSchema = acvimStageSchema.exclude(['indeterminate']);
export type ConfirmedStage = z.infer<typeof confirmedStageSchema>;

const entryShape = {
  id: idSchema,
  /** The entry applies to visits on or after this date. */
  date: calendarDateSchema,
  /** Null for heart failure that was entered on a visit. */
  authorId: idSchema.nullable(),
  authorName: labelSchema,
  createdAt: timestampSchema,
};

export const testEntrySchema = createRecordSchema({
  ...entryShape,
  kind: z.literal('test'),
  weightKg: weightKgSchema.nullable(),
  laAo: createMeasurementSchema('laAo'),
  lviddCm: createMeasurementSchema('lviddCm'),
  vhs: createMeasurementSchema('vhs'),
  vlas: createMeasurementSchema('vlas'),
  ntProBnpPmolL: createMeasurementSchema('ntProBnpPmolL'),
  note: storedNotesSchema,
});
export type TestEntry = z.infer<typeof testEntrySchema>;

/** Only a vet may add, change or remove one. */
export const diagnosisEntrySchema = createRecordSchema({
  ...entryShape,
  kind: z.literal('diagnosis'),
  diagnosis: diagnosisSchema,
  /** Null unless diagnosis is mmvd. */
  stage: confirmedStageSchema.nullable(),
  /** The test result that the diagnosis was confirmed with. */
  testEntryId: idSchema.nullable(),
  /** Names the disease when diagnosis is other. */
  note: createTextSchema(MAX_LINE_LENGTH),
}).refine(({ diagnosis, stage }) => (diagnosis === 'mmvd') === (stage !== null), {
  path: ['stage'],
  message: 'stage must be set when diagnosis is mmvd, and null otherwise',
});
export type DiagnosisEntry = z.infer<typeof diagnosisEntrySchema>;

/** Any member may add one. Only a vet may change or retract it. */
export const heartFailureEntrySchema = createRecordSchema({
  ...entryShape,
  kind: z.literal('heart_failure'),
  status: heartFailureSchema.exclude(['none']),
  /** The vet who marked the entry as a mistake; it then applies to no visit. */
  retractedBy: idSchema.nullable(),
  retractedAt: timestampSchema.nullable(),
});
export type HeartFailureEntry = z.infer<typeof heartFailureEntrySchema>;

/** date is the start of the medication. */
export const medicationEntrySchema = createRecordSchema({
  ...entryShape,
  kind: z.literal('medication'),
  name: labelSchema.min(1, 'Enter the medicine’s name'),
  dose: createTextSchema(MAX_LINE_LENGTH),
  /** The first date on which it is no longer given. */
  stopDate: calendarDateSchema.nullable(),
  /** The vet who entered or confirmed this name and dose. */
  confirmedBy: idSchema.nullable(),
  confirmedByName: labelSchema,
});
export type MedicationEntry = z.infer<typeof medicationEntrySchema>;

/** The newest one replaces all earlier ones. */
export const recheckEntrySchema = createRecordSchema({
  ...entryShape,
  kind: z.literal('recheck'),
  dueDate: calendarDateSchema.nullable(),
  plan: createTextSchema(MAX_LINE_LENGTH),
  isAwaitingImaging: z.boolean(),
  /** The visit whose review set it. The entry follows a correction of that visit's date. */
  visitId: idSchema.optional(),
});
export type RecheckEntry = z.infer<typeof recheckEntrySchema>;

export const cardiacEntrySchema = z.discriminatedUnion('kind', [
  testEntrySchema,
  diagnosisEntrySchema,
  heartFailureEntrySchema,
  medicationEntrySchema,
  recheckEntrySchema,
]);
export type CardiacEntry = z.infer<typeof cardiacEntrySchema>;

export const cardiacRecordSchema = z
  .array(cardiacEntrySchema)
  .max(MAX_ENTRY_COUNT, `A dog’s record holds at most ${MAX_ENTRY_COUNT} entries`);
