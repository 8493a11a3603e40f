import { formatWeight, getAgeYears } from '@thrum/core/clinical';
import {
  calendarDateSchema,
  createDecimalTextSchema,
  MAX_AGE_YEARS,
  notesSchema,
  patientSchema,
  type Patient,
} from '@thrum/core/records';
import { subYears } from 'date-fns/subYears';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { formatCalendarDate } from '@/formatting/dates';
import type { PatientFields } from '@/services/database/Repositories';

export interface PatientFormValues extends Omit<
  PatientFields,
  'weightKg' | 'estAgeYears' | 'ageEstimatedOn'
> {
  weightKg: string;
  estAgeYears: string;
  /** Selects which of birthDate and estAgeYears is validated and saved. */
  isAgeEstimated: boolean;
}

export type PatientFormControl = Control<PatientFormValues, unknown, PatientFields>;

export const EMPTY_FORM_VALUES: PatientFormValues = {
  name: '',
  breed: '',
  sex: 'unknown',
  neutered: false,
  isAgeEstimated: false,
  birthDate: null,
  estAgeYears: '',
  weightKg: '',
  ownerLabel: '',
  notes: '',
};

/** An estimated age is shown as it stands today. */
export function getFormValues(patient: Patient, today: Date): PatientFormValues {
  const { id, createdAt, updatedAt, ageEstimatedOn, ...fields } = patient;
  const ageYears = patient.birthDate === null ? getAgeYears(patient, today) : null;
  return {
    ...fields,
    weightKg: formatWeight(patient.weightKg),
    isAgeEstimated: ageYears !== null,
    estAgeYears:
      ageYears === null ? '' : String(Math.min(Number(ageYears.toFixed(1)), MAX_AGE_YEARS)),
  };
}

export function getBirthDateRange(today: Date): { minimumDate: string; maximumDate: string } {
  return {
    minimumDate: formatCalendarDate(subYears(today, MAX_AGE_YEARS)),
    maximumDate: formatCalendarDate(today),
  };
}

const estimatedAgeSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : text))
  .pipe(createDecimalTextSchema(patientSchema.shape.estAgeYears.unwrap()).nullable());

/** storedNotes is accepted at any length, because a sync merge can exceed the form's limit. */
export function createPatientFormSchema(
  today: Date,
  storedNotes: string,
): z.ZodType<PatientFields, PatientFormValues> {
  const { minimumDate, maximumDate } = getBirthDateRange(today);
  const birthDateSchema = calendarDateSchema
    .refine((date) => date <= maximumDate, 'Date of birth can’t be in the future')
    .refine((date) => date >= minimumDate, `Choose a date in the last ${MAX_AGE_YEARS} years`);

  const commonSchema = patientSchema
    .pick({ name: true, breed: true, sex: true, neutered: true, ownerLabel: true })
    .extend({
      weightKg: createDecimalTextSchema(patientSchema.shape.weightKg),
      notes: z.literal(storedNotes).or(notesSchema),
    });

  return z
    .discriminatedUnion('isAgeEstimated', [
      commonSchema.extend({
        isAgeEstimated: z.literal(false),
        birthDate: birthDateSchema.nullable(),
        estAgeYears: z.string().transform(() => null),
      }),
      commonSchema.extend({
        isAgeEstimated: z.literal(true),
        birthDate: patientSchema.shape.birthDate.transform(() => null),
        estAgeYears: estimatedAgeSchema,
      }),
    ])
    .transform(({ isAgeEstimated, ...fields }) => ({
      ...fields,
      ageEstimatedOn: fields.estAgeYears === null ? null : formatCalendarDate(today),
    }));
}

/** Returns only the edited fields. The three age fields change together or not at all. */
export function pickChangedFields(
  { birthDate, estAgeYears, ageEstimatedOn, ...otherFields }: PatientFields,
  dirtyFields: Partial<Record<string, boolean>>,
): Partial<PatientFields> {
  const isAgeChanged =
    dirtyFields.isAgeEstimated || dirtyFields.birthDate || dirtyFields.estAgeYears;
  return {
    ...Object.fromEntries(Object.entries(otherFields).filter(([name]) => dirtyFields[name])),
    ...(isAgeChanged && { birthDate, estAgeYears, ageEstimatedOn }),
  };
}
