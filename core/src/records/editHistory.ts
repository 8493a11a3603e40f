import { z } from 'zod';
import { createRecordSchema, idSchema, labelSchema, timestampSchema } from './fields';

const MAX_REPLACED_VALUE_COUNT = 1000;

/** One accepted push. Only the server writes it. */
const editSchema = createRecordSchema({
  revision: z.int(),
  authorId: idSchema,
  authorName: labelSchema,
  /** By the server's clock. */
  editedAt: timestampSchema,
  /** The changed paths that no later push has changed, joined by slashes. '' is the whole record. */
  keys: z.array(z.string()),
  /** After a restore, what this edit changed that only its author's phone may send again. */
  omittedKeys: z.array(z.string()).optional(),
});
export type Edit = z.infer<typeof editSchema>;

const recordChangeSchema = z.object({
  /** set assigns fields; add and remove apply to an item of a list. */
  type: z.enum(['set', 'add', 'remove']),
  /** Field names and item ids, such as ['analyses', id, 'overrideGrade']. */
  path: z.array(z.string()).min(1),
  /** For set, the field at path and the fields that are linked to it. Otherwise the item. */
  values: z.record(z.string(), z.unknown()),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

/** A change that lost a conflict. It stays on the record until someone settles it. */
const replacedValueSchema = createRecordSchema({
  id: idSchema,
  ...recordChangeSchema.shape,
  /** Null, like writtenAt, for a value that was stored with no author. */
  authorName: labelSchema.nullable(),
  writtenAt: timestampSchema.nullable(),
});
export type ReplacedValue = z.infer<typeof replacedValueSchema>;

/** The fields that patients and visits have for merging. No review covers them. */
export const editHistoryShape = {
  edits: z.array(editSchema).default([]),
  replacedValues: z.array(replacedValueSchema).max(MAX_REPLACED_VALUE_COUNT).default([]),
};

export interface SyncedRecord {
  id: string;
  edits: Edit[];
  replacedValues: ReplacedValue[];
}
