import { z } from 'zod';
import { idSchema } from '../records';

interface LocalVersion<TRecord> {
  /** Null for a deletion. */
  record: TRecord | null;
  /**
   * True when an edit left record empty. The record is then deleted only if no colleague has added
   * to it meanwhile; otherwise the edit is merged.
   */
  isEmptied: boolean;
}

/** All edits of one record that the server has not acknowledged. */
export interface PendingChange<TRecord> extends LocalVersion<TRecord> {
  id: string;
  baseRevision: number;
  /** The server's record at baseRevision; null for a new record. */
  baseRecord: TRecord | null;
  /**
   * A push that has had no response. It is repeated unchanged until one arrives, because only the
   * response tells whether this version or baseRecord is the ancestor for the next merge.
   */
  sentChange: (LocalVersion<TRecord> & { changeId: string }) | null;
}

export function createPendingChangeSchema<TRecord>(
  recordSchema: z.ZodType<TRecord>,
): z.ZodType<PendingChange<TRecord>> {
  const localVersion = { record: recordSchema.nullable(), isEmptied: z.boolean() };
  return z.object({
    ...localVersion,
    id: idSchema,
    baseRevision: z.int().min(0),
    baseRecord: recordSchema.nullable(),
    sentChange: z.object({ ...localVersion, changeId: idSchema }).nullable(),
  });
}
