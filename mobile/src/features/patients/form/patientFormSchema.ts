import { toCalendarDate } from '@thrum/core/assessment';
import { createWeightTextSchema, formatWeightValue, type WeightUnit } from '@thrum/core/clinic';
import { AGE_UNITS_PER_YEAR, getAgeYears, type AgeUnit } from '@thrum/core/clinical';
import {
  calendarDateSchema,
  createDecimalTextSchema,
  hasVisibleCharacter,
  MAX_AGE_YEARS,
  notesSchema,
  patientSchema,
  type Patient,
} from '@thrum/core/records';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

type AgeFields = Pick<Patient, 'birthDate' | 'estAgeYears' | 'ageEstimatedOn'>;
type PlainFields = Pick<
  Patient,
  'name' | 'practiceId' | 'breed' | 'sex' | 'neutered' | 'ownerLabel' | 'notes'
>;

interface AgeValues {
  /** Selects which of birthDate and estimatedAge is validated and saved. */
  isAgeEstimated: boolean;
  birthDate: string | null;
  estimatedAge: string;
  ageUnit: AgeUnit;
}

export interface PatientFormValues extends PlainFields, AgeValues {
  weight: string;
}

export type ProfileValues = PlainFields & AgeFields & Pick<Patient, 'weightKg' | 'weighedAt'>;

export type PatientFormControl = Control<PatientFormValues, unknown, ProfileValues>;

export interface PatientFormContext {
  /** The patient as the form opened it, with its newest weight from any source; null adds one. */
  openedDog: { patient: Patient; lastWeightKg: number } | null;
  weightUnit: WeightUnit;
  today: string;
}

const EMPTY_FORM_VALUES: PatientFormValues = {
  name: '',
  practiceId: '',
  breed: '',
  sex: 'unknown',
  neutered: false,
  isAgeEstimated: false,
  birthDate: null,
  estimatedAge: '',
  ageUnit: 'years',
  weight: '',
  ownerLabel: '',
  notes: '',
};

const UNKNOWN_AGE: AgeFields = { birthDate: null, estAgeYears: null, ageEstimatedOn: null };
const AGE_MESSAGE = `Enter an age of up to ${MAX_AGE_YEARS} years`;
const ageNumberSchema = createDecimalTextSchema(z.number());

function selectAgeUnit(ageYears: number): AgeUnit {
  if (ageYears >= 2) return 'years';
  return ageYears >= 0.25 ? 'months' : 'weeks';
}

/** An estimated age is shown as it stands today. */
function getAgeValues(patient: Patient, today: string): AgeValues {
  const ageYears = patient.birthDate === null ? getAgeYears(patient, parseISO(today)) : null;
  const ageUnit = selectAgeUnit(ageYears ?? MAX_AGE_YEARS);
  const ageInUnit = Math.min(ageYears ?? 0, MAX_AGE_YEARS) * AGE_UNITS_PER_YEAR[ageUnit];
  return {
    isAgeEstimated: ageYears !== null,
    birthDate: patient.birthDate,
    estimatedAge: ageYears === null ? '' : String(Number(ageInUnit.toFixed(1))),
    ageUnit,
  };
}

export function getFormValues({
  openedDog,
  weightUnit,
  today,
}: PatientFormContext): PatientFormValues {
  if (openedDog === null) return EMPTY_FORM_VALUES;
  const { name, practiceId, breed, sex, neutered, ownerLabel, notes } = openedDog.patient;
  return {
    ...{ name, practiceId, breed, sex, neutered, ownerLabel, notes },
    ...getAgeValues(openedDog.patient, today),
    weight: formatWeightValue(openedDog.lastWeightKg, weightUnit),
  };
}

/** Returns the values that the next dog of a litter starts with. */
export function getLittermateValues(values: PatientFormValues): PatientFormValues {
  const { breed, ownerLabel, isAgeEstimated, birthDate, estimatedAge, ageUnit } = values;
  const ageValues = { isAgeEstimated, birthDate, estimatedAge, ageUnit };
  return { ...EMPTY_FORM_VALUES, breed, ownerLabel, ...ageValues };
}

/** Returns the range of a dog's possible past dates. */
export function getPastDateRange(today: string): { minimumDate: string; maximumDate: string } {
  return {
    minimumDate: toCalendarDate(subYears(parseISO(today), MAX_AGE_YEARS)),
    maximumDate: today,
  };
}

/** Returns NaN for text that is not a number. */
function getEstimatedYears({ estimatedAge, ageUnit }: AgeValues): number {
  return (ageNumberSchema.safeParse(estimatedAge).data ?? NaN) / AGE_UNITS_PER_YEAR[ageUnit];
}

function isAgeEmpty({ isAgeEstimated, estimatedAge, birthDate }: AgeValues): boolean {
  return isAgeEstimated ? estimatedAge.trim() === '' : birthDate === null;
}

/** Switching between date and estimate changes nothing until the other one is entered. */
function isAgeUnchanged(values: AgeValues, initialValues: AgeValues): boolean {
  if (values.isAgeEstimated !== initialValues.isAgeEstimated) return isAgeEmpty(values);
  return values.isAgeEstimated
    ? getEstimatedYears(values) === getEstimatedYears(initialValues)
    : values.birthDate === initialValues.birthDate;
}

function getAgeFields(values: AgeValues, { openedDog, today }: PatientFormContext): AgeFields {
  if (openedDog !== null && isAgeUnchanged(values, getAgeValues(openedDog.patient, today))) {
    const { birthDate, estAgeYears, ageEstimatedOn } = openedDog.patient;
    return { birthDate, estAgeYears, ageEstimatedOn };
  }
  if (isAgeEmpty(values)) return UNKNOWN_AGE;
  return values.isAgeEstimated
    ? { birthDate: null, estAgeYears: getEstimatedYears(values), ageEstimatedOn: today }
    : { ...UNKNOWN_AGE, birthDate: values.birthDate };
}

/** The profile weight changes only when the shown weight was edited. */
function getWeightFields(
  weightKg: number,
  { openedDog }: PatientFormContext,
): Pick<Patient, 'weightKg' | 'weighedAt'> {
  if (weightKg !== openedDog?.lastWeightKg) {
    return { weightKg, weighedAt: new Date().toISOString() };
  }
  return { weightKg: openedDog.patient.weightKg, weighedAt: openedDog.patient.weighedAt };
}

/** An untouched field parses to exactly the value that the opened patient has. */
export function createPatientFormSchema(
  context: PatientFormContext,
): z.ZodType<ProfileValues, PatientFormValues> {
  const { openedDog, weightUnit, today } = context;
  const { minimumDate, maximumDate } = getPastDateRange(today);
  const { shape } = patientSchema;
  const commonSchema = z.object({
    name: shape.name.refine(hasVisibleCharacter, 'Enter the dog’s name'),
    practiceId: shape.practiceId.unwrap(),
    breed: shape.breed,
    sex: shape.sex,
    neutered: shape.neutered,
    birthDate: shape.birthDate,
    estimatedAge: z.string(),
    ageUnit: z.enum(['years', 'months', 'weeks']),
    weight: createWeightTextSchema(weightUnit, openedDog?.lastWeightKg),
    ownerLabel: shape.ownerLabel,
    // A sync merge can make the stored notes exceed the form's limit.
    notes: z.literal(openedDog?.patient.notes ?? '').or(notesSchema),
  });
  const birthDateSchema = calendarDateSchema
    .refine((date) => date <= maximumDate, 'Date of birth can’t be in the future')
    .refine((date) => date >= minimumDate, `Choose a date in the last ${MAX_AGE_YEARS} years`);

  return z
    .discriminatedUnion('isAgeEstimated', [
      commonSchema.extend({
        isAgeEstimated: z.literal(false),
        birthDate: birthDateSchema.nullable(),
      }),
      commonSchema
        .extend({ isAgeEstimated: z.literal(true) })
        .refine((values) => isAgeEmpty(values) || getEstimatedYears(values) <= MAX_AGE_YEARS, {
          path: ['estimatedAge'],
          message: AGE_MESSAGE,
          when: () => true,
        }),
    ])
    .transform(({ isAgeEstimated, birthDate, estimatedAge, ageUnit, weight, ...fields }) => ({
      ...fields,
      ...getAgeFields({ isAgeEstimated, birthDate, estimatedAge, ageUnit }, context),
      ...getWeightFields(weight, context),
    }));
}
