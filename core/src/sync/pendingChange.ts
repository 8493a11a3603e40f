import * as z from 'zod';
import { idSchema } from '../records';

/** A push that has had no response. */
interface SentChange<TRecord> {
  changeId: string;
  /** Null for a deletion. */
  record: TRecord | null;
  /** True when record is baseRecord, sent again because the server lost it in a restore. */
  isLost: boolean;
}

/** All edits of one record that the server has not acknowledged. */
export interface PendingChange<TRecord> {
  id: string;
  baseRevision: number;
  /** The server's record at baseRevision; null for a new record. */
  baseRecord: TRecord | null;
  /** Null for a deletion. */
  record: TRecord | null;
  /** For a deletion: the version that its author deleted, which returns if it is refused. */
  deletedRecord: TRecord | null;
  /** The phone's clock at the edits that have not been sent, at most one for each few minutes. */
  editTimesMs: number[];
  /** For the deletion of a patient: the revision of each visit that its author had. */
  seenVisitRevisions: Record<string, number>;
  /**
   * It is repeated unchanged until a response arrives, because only the response tells whether this
   * version or baseRecord is the ancestor for the next merge.
   */
  sentChange: SentChange<TRecord> | null;
}

export function createPendingChangeSchema<TRecord>(
  recordSchema: z.ZodType<TRecord>,
): z.ZodType<PendingChange<TRecord>> {
  const record = recordSchema.nullable();
  return z.object({
    id: idSchema,
    baseRevision: z.int().min(0),
    baseRecord: record,
    record,
    deletedRecord: record.default(null),
    editTimesMs: z.array(z.number()).default([]),
    seenVisitRevisions: z.record(z.string(), z.int()).default({}),
    sentChange: z
      .object({ changeId: idSchema, record, isLost: z.boolean().default(false) })
      .nullable(),
  });
}
