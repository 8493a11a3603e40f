import { z } from 'zod';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH, MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './limits';

/** Identifiers become file names and URL segments, so their alphabet is restricted. */
export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);

/** An ISO 8601 instant in UTC. */
export const timestampSchema = z.iso.datetime();

/** A calendar date (YYYY-MM-DD) with no time zone. */
export const calendarDateSchema = z.iso.date();

const WEIGHT_MESSAGE = `Enter a weight from ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG} kg`;

export const weightKgSchema = z
  .number(WEIGHT_MESSAGE)
  .min(MIN_WEIGHT_KG, WEIGHT_MESSAGE)
  .max(MAX_WEIGHT_KG, WEIGHT_MESSAGE);

/** Matches NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Returns a schema for trimmed text of at most maxLength UTF-16 code units. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`);
}

export const labelSchema = createTextSchema(MAX_LABEL_LENGTH);

/** Notes and summaries as typed in a form. */
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Stored notes may exceed the form limit, because a merge conflict keeps both texts. */
export const storedNotesSchema = createTextSchema(10 * MAX_NOTES_LENGTH);

/**
 * Returns an object schema whose output keeps the keys that shape lacks, because a later release
 * may have written them. Its type omits the index signature, so a misspelled key does not compile.
 */
export function createRecordSchema<TShape extends z.ZodRawShape>(
  shape: TShape,
): z.ZodObject<TShape> {
  return z.looseObject(shape) as z.ZodObject<TShape>;
}
