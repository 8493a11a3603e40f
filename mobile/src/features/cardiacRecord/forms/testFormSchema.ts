import { getLviddn } from '@thrum/core/assessment';
import { createWeightTextSchema, formatWeightValue, type WeightUnit } from '@thrum/core/clinic';
import {
  createDecimalTextSchema,
  notesSchema,
  TEST_MEASUREMENT_RANGES,
  type TestEntry,
  type TestMeasurement,
} from '@thrum/core/records';
import { z } from 'zod';
import {
  checkDiagnosis,
  createPastDateSchema,
  DIAGNOSIS_SHAPE,
  getDiagnosisValues,
  type DiagnosisValues,
} from './entrySchemas';

export type LengthUnit = 'cm' | 'mm';
export type MeasurementField = 'weightKg' | TestMeasurement;

/** weightKg and lviddCm hold text in the clinic's weight unit and in lviddUnit. */
export interface TestFormValues extends Record<MeasurementField, string>, DiagnosisValues {
  date: string;
  lviddUnit: LengthUnit;
  note: string;
  confirmsDiagnosis: boolean;
}

export type Measurements = Pick<TestEntry, MeasurementField>;

export interface TestFormOutput {
  test: Measurements & Pick<TestEntry, 'date' | 'note'>;
  diagnosis: DiagnosisValues | null;
}

export interface TestFormContext {
  entry: TestEntry | null;
  weightUnit: WeightUnit;
  today: string;
}

const UNITS_PER_CM = { cm: 1, mm: 10 };

/** No dog is outside this range, so LVIDd or the weight has a typing or unit error. */
const LVIDDN_RANGE = { min: 0.5, max: 4 };

/** NT-proBNP is reported in whole pmol/L, so "1,800" and "1.800" are thousands. */
const GROUPED_THOUSANDS_PATTERN = /^\s*([1-9]\d?)[\s.,](\d{3})\s*$/;

function createRangeSchema(
  name: TestMeasurement,
  label: string,
  unitText = '',
  scale = 1,
): z.ZodType<number, string> {
  const range = TEST_MEASUREMENT_RANGES[name];
  const [min, max] = [range.min * scale, range.max * scale];
  const message = `Enter ${label} from ${min} to ${max.toLocaleString('en')}${unitText}`;
  return createDecimalTextSchema(z.number(message).min(min, message).max(max, message));
}

function createMeasurementSchemas(
  lviddUnit: LengthUnit,
  { weightUnit, entry }: TestFormContext,
): Record<MeasurementField, z.ZodType<number, string>> {
  const unitsPerCm = UNITS_PER_CM[lviddUnit];
  const lviddUnitText = ` ${lviddUnit}, or tap ${lviddUnit} to change the unit`;
  return {
    weightKg: createWeightTextSchema(weightUnit, entry?.weightKg ?? undefined),
    laAo: createRangeSchema('laAo', 'LA:Ao'),
    lviddCm: createRangeSchema('lviddCm', 'LVIDd', lviddUnitText, unitsPerCm).transform((length) =>
      Number((length / unitsPerCm).toPrecision(12)),
    ),
    vhs: createRangeSchema('vhs', 'VHS'),
    vlas: createRangeSchema('vlas', 'VLAS'),
    ntProBnpPmolL: z
      .string()
      .overwrite((text) => text.replace(GROUPED_THOUSANDS_PATTERN, '$1$2'))
      .pipe(createRangeSchema('ntProBnpPmolL', 'NT-proBNP', ' pmol/L')),
  };
}

/** A field that is empty or has an error is null in measurements. */
export function parseMeasurements(
  values: TestFormValues,
  context: TestFormContext,
): { measurements: Measurements; errors: [MeasurementField, message: string][] } {
  const schemas = createMeasurementSchemas(values.lviddUnit, context);
  const errors: [MeasurementField, string][] = [];
  function parseField(name: MeasurementField): number | null {
    if (values[name].trim() === '') return null;
    const result = schemas[name].safeParse(values[name]);
    if (!result.success) errors.push([name, result.error.issues[0].message]);
    return result.data ?? null;
  }

  const measurements = {
    weightKg: parseField('weightKg'),
    laAo: parseField('laAo'),
    lviddCm: parseField('lviddCm'),
    vhs: parseField('vhs'),
    vlas: parseField('vlas'),
    ntProBnpPmolL: parseField('ntProBnpPmolL'),
  };
  const lviddn = getLviddn(measurements);
  if (lviddn !== null && (lviddn < LVIDDN_RANGE.min || lviddn > LVIDDN_RANGE.max)) {
    errors.push(['lviddCm', 'This LVIDd is implausible at this weight. Check both, and the unit.']);
    measurements.lviddCm = null;
  }
  return { measurements, errors };
}

/** The weight starts empty, because a weight that is carried over is not a measurement. */
export function getTestFormValues(
  { entry, weightUnit }: TestFormContext,
  initialDate: string,
): TestFormValues {
  const formatValue = (name: TestMeasurement): string => String(entry?.[name] ?? '');
  return {
    date: entry?.date ?? initialDate,
    weightKg: entry?.weightKg ? formatWeightValue(entry.weightKg, weightUnit) : '',
    laAo: formatValue('laAo'),
    lviddCm: formatValue('lviddCm'),
    lviddUnit: 'cm',
    vhs: formatValue('vhs'),
    vlas: formatValue('vlas'),
    ntProBnpPmolL: formatValue('ntProBnpPmolL'),
    note: entry?.note ?? '',
    confirmsDiagnosis: false,
    ...getDiagnosisValues(null),
  };
}

export function createTestFormSchema(
  context: TestFormContext,
): z.ZodType<TestFormOutput, TestFormValues> {
  const text = z.string();
  return z
    .object({
      ...{ weightKg: text, laAo: text, lviddCm: text, vhs: text, vlas: text, ntProBnpPmolL: text },
      date: createPastDateSchema(context.today),
      lviddUnit: z.enum(['cm', 'mm']),
      // A sync merge can make the stored note exceed the form's limit.
      note: z.literal(context.entry?.note ?? '').or(notesSchema),
      confirmsDiagnosis: z.boolean(),
      ...DIAGNOSIS_SHAPE,
    })
    .transform((values, issueContext) => {
      const { date, note, confirmsDiagnosis, diagnosis, stage, diagnosisNote } = values;
      const { measurements, errors } = parseMeasurements(values, context);
      for (const [name, message] of errors) {
        issueContext.addIssue({ code: 'custom', path: [name], message });
      }
      const isEmpty = note === '' && Object.values(measurements).every((value) => value === null);
      if (isEmpty && errors.length === 0) {
        const message = 'Enter at least one measurement, or a note';
        issueContext.addIssue({ code: 'custom', path: ['note'], message });
      }
      if (confirmsDiagnosis) checkDiagnosis(values, issueContext);
      return {
        test: { date, note, ...measurements },
        diagnosis: confirmsDiagnosis ? { diagnosis, stage, diagnosisNote } : null,
      };
    });
}
