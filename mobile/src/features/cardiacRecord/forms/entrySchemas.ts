import { toCalendarDate } from '@thrum/core/assessment';
import {
  calendarDateSchema,
  confirmedStageSchema,
  diagnosisEntrySchema,
  diagnosisSchema,
  hasVisibleCharacter,
  heartFailureEntrySchema,
  medicationEntrySchema,
  recheckEntrySchema,
  type DiagnosisEntry,
} from '@thrum/core/records';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { getPastDateRange } from '@/features/patients/form/patientFormSchema';

const MAX_PLAN_YEARS = 3;

/** Returns the range of a date that can be in the past or planned. */
export function getPlanDateRange(today: string): { minimumDate: string; maximumDate: string } {
  const maximumDate = toCalendarDate(addYears(parseISO(today), MAX_PLAN_YEARS));
  return { ...getPastDateRange(today), maximumDate };
}

export function createPastDateSchema(today: string): z.ZodType<string, string> {
  return calendarDateSchema.refine((date) => date <= today, 'The date can’t be in the future');
}

export const DIAGNOSIS_SHAPE = {
  diagnosis: diagnosisSchema,
  stage: confirmedStageSchema.nullable(),
  diagnosisNote: diagnosisEntrySchema.shape.note,
};
export type DiagnosisValues = z.infer<z.ZodObject<typeof DIAGNOSIS_SHAPE>>;

/** No stage is preselected: the vet chooses it. */
export function getDiagnosisValues(entry: DiagnosisEntry | null): DiagnosisValues {
  return {
    diagnosis: entry?.diagnosis ?? 'mmvd',
    stage: entry?.stage ?? null,
    diagnosisNote: entry?.note ?? '',
  };
}

export function checkDiagnosis(values: DiagnosisValues, context: z.RefinementCtx): void {
  if (values.diagnosis === 'mmvd' && values.stage === null) {
    context.addIssue({ code: 'custom', path: ['stage'], message: 'Choose the stage' });
  }
  if (values.diagnosis === 'other' && !hasVisibleCharacter(values.diagnosisNote)) {
    context.addIssue({ code: 'custom', path: ['diagnosisNote'], message: 'Name the disease' });
  }
}

/** Drops the values of the fields that the chosen diagnosis hides. */
export function getDiagnosisContent({
  diagnosis,
  stage,
  diagnosisNote,
}: DiagnosisValues): Pick<DiagnosisEntry, 'kind' | 'diagnosis' | 'stage' | 'note'> {
  return {
    kind: 'diagnosis',
    diagnosis,
    stage: diagnosis === 'mmvd' ? stage : null,
    note: diagnosis === 'other' ? diagnosisNote : '',
  };
}

type FormSchema<TValues> = z.ZodType<TValues, TValues>;

export function createDiagnosisFormSchema(
  today: string,
): FormSchema<DiagnosisValues & { date: string }> {
  return z
    .object({ date: createPastDateSchema(today), ...DIAGNOSIS_SHAPE })
    .superRefine(checkDiagnosis);
}

export function createHeartFailureFormSchema(
  today: string,
): FormSchema<{ date: string; status: 'current_or_past' | 'refractory' }> {
  return z.object({
    date: createPastDateSchema(today),
    status: heartFailureEntrySchema.shape.status,
  });
}

export const medicationFormSchema = z
  .object({
    name: medicationEntrySchema.shape.name.refine(hasVisibleCharacter, 'Enter the medicine’s name'),
    dose: medicationEntrySchema.shape.dose,
    date: calendarDateSchema,
    hasStopDate: z.boolean(),
    stopDate: calendarDateSchema,
  })
  .refine(({ hasStopDate, date, stopDate }) => !hasStopDate || stopDate >= date, {
    path: ['stopDate'],
    message: 'The stop date can’t be before the start',
  })
  .transform(({ hasStopDate, stopDate, ...fields }) => ({
    ...fields,
    stopDate: hasStopDate ? stopDate : null,
  }));

export const recheckFormSchema = z.object({
  dueDate: recheckEntrySchema.shape.dueDate,
  plan: recheckEntrySchema.shape.plan,
  isAwaitingImaging: z.boolean(),
});
