import { MAX_SYNC_PAGE_BYTES } from '@thrum/core/api';
import type { Fields } from '@thrum/core/sync';
import { z } from 'zod';
import { formatFirstIssue } from '../http/HttpError';
import { RejectedChangeError } from './RejectedChangeError';

// Keys that no schema knows are stored too, so these limits apply to a record as plain JSON.
const MAX_DEPTH = 16;
const MAX_ARRAY_LENGTH = 2000;

/** JSON.stringify's escapes for the characters on which PostgreSQL's JSON operators fail. */
const UNSTORABLE_ESCAPE_PATTERN = /(?<!\\)(\\\\)*\\u(0000|d[89a-f])/;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function rejectRecord(message: string): never {
  throw new RejectedChangeError('invalid_record', message);
}

function assertJsonLimits(value: unknown, path: string[]): void {
  if (typeof value !== 'object' || value === null) return;
  if (path.length > MAX_DEPTH) rejectRecord(`${path[0]}: nested over ${MAX_DEPTH} levels deep`);
  if (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH) {
    rejectRecord(
      `${path.join('/')}: expected at most ${MAX_ARRAY_LENGTH} items, received ${value.length}`,
    );
  }
  for (const [key, child] of Object.entries(value)) {
    if (typeof child === 'object') assertJsonLimits(child, [...path, key]);
  }
}

/** Gives each field that pushedValue omits its stored value. List items are matched by id. */
function fillOmittedFields(pushedValue: unknown, storedValue: unknown): unknown {
  if (Array.isArray(pushedValue) && Array.isArray(storedValue)) {
    const storedById = new Map(storedValue.filter(isObject).map((item) => [item.id, item]));
    return pushedValue.map((item) =>
      isObject(item) && 'id' in item ? fillOmittedFields(item, storedById.get(item.id)) : item,
    );
  }
  if (!isObject(pushedValue) || !isObject(storedValue)) return pushedValue;
  const pushedEntries = Object.entries(pushedValue).map(([key, value]) => [
    key,
    fillOmittedFields(value, storedValue[key]),
  ]);
  return { ...storedValue, ...Object.fromEntries(pushedEntries) };
}

/** Throws RejectedChangeError, which names the first invalid field. */
export function parseRecord<TRecord>(schema: z.ZodType<TRecord>, value: unknown): TRecord {
  const result = schema.safeParse(value);
  return result.success ? result.data : rejectRecord(formatFirstIssue(result.error));
}

/** Returns the record of the change with this id, in which an omitted field has its stored value. */
export function parsePushedRecord<TRecord extends { id: string }>(
  schema: z.ZodType<TRecord>,
  { id, record: pushedValue }: { id: string; record: unknown },
  storedRecord: TRecord | null,
): TRecord {
  assertJsonLimits(pushedValue, []);
  const record = parseRecord(schema, fillOmittedFields(pushedValue, storedRecord));
  if (record.id !== id) rejectRecord(`id: expected ${id}, received ${record.id}`);
  const json = JSON.stringify(record);
  if (UNSTORABLE_ESCAPE_PATTERN.test(json))
    rejectRecord('record: contains NUL or a lone surrogate');
  const byteCount = Buffer.byteLength(json);
  if (byteCount > MAX_SYNC_PAGE_BYTES) {
    rejectRecord(`record: expected at most ${MAX_SYNC_PAGE_BYTES} bytes, received ${byteCount}`);
  }
  return record;
}

function hasUniqueIds(items: object[]): boolean {
  const ids = items.flatMap((item) => ('id' in item ? [item.id] : []));
  return new Set(ids).size === ids.length;
}

/**
 * Validates a list up to its first invalid item. Zod would otherwise collect an issue for every
 * invalid value, and the million that fit in one request exhaust the heap.
 */
export function createListInputSchema<TItem extends object>(
  schema: z.ZodDefault<z.ZodArray<z.ZodType<TItem>>>,
): z.ZodType<TItem[]> {
  const listSchema = schema.unwrap();
  return z
    .preprocess(
      (items) => {
        if (!Array.isArray(items)) return items;
        const invalidIndex = items.findIndex((item) => !listSchema.element.validate(item));
        return invalidIndex === -1 ? items : items.slice(0, invalidIndex + 1);
      },
      listSchema.refine(hasUniqueIds, 'duplicate id'),
    )
    .default([]);
}
