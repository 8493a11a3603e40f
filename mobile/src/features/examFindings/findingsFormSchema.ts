import { setExamFindings } from '@thrum/core/assessment';
import { createWeightTextSchema, formatWeightValue, type WeightUnit } from '@thrum/core/clinic';
import {
  createDecimalTextSchema,
  examFindingsSchema,
  SITES,
  type ExamFindings,
  type Visit,
} from '@thrum/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export interface VisitFindings {
  /** Null when the dog was not weighed. */
  weightKg: number | null;
  findings: ExamFindings;
}

export type FindingsFormValues = Pick<
  ExamFindings,
  'rhythm' | 'hasGallop' | 'hasPulseDeficit' | 'hasCough' | 'hasFainting'
> & {
  weight: string;
  hasThrill: boolean | null;
  thrills: NonNullable<ExamFindings['thrills']>;
  sleepingBreaths: string;
};

export type FindingsFormControl = Control<FindingsFormValues, unknown, VisitFindings>;

export function getFormValues(
  { weightKg, findings }: VisitFindings,
  weightUnit: WeightUnit,
): FindingsFormValues {
  const { thrills, rhythm, hasGallop, hasPulseDeficit, hasCough, hasFainting } = findings;
  return {
    weight: weightKg === null ? '' : formatWeightValue(weightKg, weightUnit),
    hasThrill: thrills && thrills.length > 0,
    thrills: thrills ?? [],
    rhythm,
    hasGallop,
    hasPulseDeficit,
    hasCough,
    hasFainting,
    sleepingBreaths: String(findings.sleepingBreathsPerMinute ?? ''),
  };
}

/** Returns a schema that parses blank text to null, and other text with textSchema. */
function allowBlank(textSchema: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(textSchema.nullable());
}

export function createFindingsFormSchema(
  weightUnit: WeightUnit,
  initialWeightKg: number | null,
): z.ZodType<VisitFindings, FindingsFormValues> {
  const { shape } = examFindingsSchema;
  const answerSchema = z.boolean().nullable();
  return z
    .object({
      weight: allowBlank(createWeightTextSchema(weightUnit, initialWeightKg ?? undefined)),
      hasThrill: answerSchema,
      thrills: z.custom<FindingsFormValues['thrills']>(),
      rhythm: shape.rhythm.unwrap(),
      hasGallop: answerSchema,
      hasPulseDeficit: answerSchema,
      hasCough: answerSchema,
      hasFainting: answerSchema,
      sleepingBreaths: allowBlank(
        createDecimalTextSchema(shape.sleepingBreathsPerMinute.unwrap().unwrap()),
      ),
    })
    .refine(({ hasThrill, thrills }) => !hasThrill || thrills.length > 0, {
      path: ['thrills'],
      message: 'Choose where you feel the thrill',
    })
    .transform(({ weight, hasThrill, thrills, sleepingBreaths, ...answers }) => {
      const presentThrills = SITES.flatMap((site) =>
        thrills.filter((thrill) => hasThrill && thrill.site === site),
      );
      return {
        weightKg: weight,
        findings: {
          ...answers,
          thrills: hasThrill === null ? null : presentThrills,
          sleepingBreathsPerMinute: sleepingBreaths,
        },
      };
    });
}

interface WeightContext {
  /** The measured weight with which the form opened. */
  initialWeightKg: number | null;
  /** The weight that the visit gets when its own is cleared. */
  carriedWeightKg: number;
}

export function applyFindings(
  visit: Visit,
  { weightKg, findings }: VisitFindings,
  { initialWeightKg, carriedWeightKg }: WeightContext,
): Visit {
  const editedVisit = setExamFindings(visit, { ...visit.findings, ...findings });
  if (weightKg === initialWeightKg) return editedVisit;
  return {
    ...editedVisit,
    weightKg: weightKg ?? carriedWeightKg,
    isWeightMeasured: weightKg !== null,
  };
}
