import { z } from 'zod';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Returns a schema that parses typed text, with a decimal point or a decimal comma,
 * and validates the value with numberSchema. Any other text fails with numberSchema's message.
 */
export function createDecimalTextSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .transform((text) => (DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN))
    .pipe(numberSchema);
}
