import { z } from 'zod';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../records';

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };
const OUNCES_PER_POUND = 16;

/** A value with at most this many decimals in a unit is taken to have been typed in that unit. */
const MAX_TYPED_DECIMAL_COUNT = 4;
const FLOAT_TOLERANCE = 1e-9;

const NUMBER = String.raw`(\d+[.,]?\d*|[.,]\d+)`;
const UNITLESS_PATTERN = new RegExp(`^${NUMBER}$`);
const KILOGRAM_PATTERN = new RegExp(String.raw`^${NUMBER} ?(?:kgs?|kilos?|kilograms?)\.?$`);
const GRAM_PATTERN = /^(\d+) ?(?:g|grams?)\.?$/;
const POUND_PATTERN = new RegExp(
  String.raw`^${NUMBER} ?(?:lbs?|pounds?|#)\.?(?: ?${NUMBER} ?(?:oz|ounces?)\.?)?$`,
);

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Returns the unrounded value of weightKg in unit, for a chart's scale. */
export function convertWeight(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

/**
 * Returns the number alone, for a form field. A weight that was typed in unit is returned as typed,
 * and a converted one has one decimal, or two when it is under 2.
 */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  const value = convertWeight(weightKg, unit);
  const typedValue = Number(value.toFixed(MAX_TYPED_DECIMAL_COUNT));
  const isTypedInUnit = Math.abs(value - typedValue) < FLOAT_TOLERANCE;
  return String(isTypedInUnit ? typedValue : Number(value.toFixed(value < 2 ? 2 : 1)));
}

/** Returns text such as "9.5 kg" or "28 lb". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${formatWeightValue(weightKg, unit)} ${unit}`;
}

/**
 * Returns the kilograms in text such as "9,5", "28 lb", "5 lb 4 oz" or "850 g", or null for any
 * other text. A unit in the text overrides defaultUnit. The limits are not checked.
 */
export function parseWeightKg(text: string, defaultUnit: WeightUnit): number | null {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' ');
  if (UNITLESS_PATTERN.test(normalizedText)) {
    return parseDecimal(normalizedText) * KG_PER_UNIT[defaultUnit];
  }
  const kilogramMatch = KILOGRAM_PATTERN.exec(normalizedText);
  if (kilogramMatch) return parseDecimal(kilogramMatch[1]);
  const gramMatch = GRAM_PATTERN.exec(normalizedText);
  if (gramMatch) return parseDecimal(gramMatch[1]) / 1000;
  const poundMatch = POUND_PATTERN.exec(normalizedText);
  if (poundMatch === null) return null;
  const pounds = parseDecimal(poundMatch[1]) + parseDecimal(poundMatch[2]) / OUNCES_PER_POUND;
  return pounds * KG_PER_UNIT.lb;
}

/** The limits are rounded inwards, so that both stated values are accepted. */
function describeWeightLimits(unit: WeightUnit): string {
  const minimum = Math.ceil(10 * convertWeight(MIN_WEIGHT_KG, unit)) / 10;
  const maximum = Math.floor(convertWeight(MAX_WEIGHT_KG, unit));
  return `Enter a weight from ${minimum} to ${maximum} ${unit}`;
}

/**
 * Returns a schema that parses typed text to kilograms, with its message in unit. The prefilled
 * text of initialWeightKg parses to exactly initialWeightKg, so that rounding changes no record.
 */
export function createWeightTextSchema(
  unit: WeightUnit,
  initialWeightKg?: number,
): z.ZodType<number, string> {
  const message = describeWeightLimits(unit);
  const isPrefilledText = (text: string): boolean =>
    initialWeightKg !== undefined && text.trim() === formatWeightValue(initialWeightKg, unit);

  return z
    .string()
    .transform((text): unknown =>
      isPrefilledText(text) ? initialWeightKg : parseWeightKg(text, unit),
    )
    .pipe(z.number(message).min(MIN_WEIGHT_KG, message).max(MAX_WEIGHT_KG, message));
}
