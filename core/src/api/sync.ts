import { z } from 'zod';
import { idSchema, patientSchema, visitSchema } from '../records';

export const MAX_SYNC_PAGE_SIZE = 500;

/** Limits the body of a push, and the records of a pull, in UTF-8 bytes. */
export const MAX_SYNC_PAGE_BYTES = 4 * 1024 * 1024;

const RESPONSE_TIMEOUT_MS = 20_000;

/** 32 kbit/s, the slowest link on which a transfer must complete. */
const MIN_BYTES_PER_MS = 4;

/** Returns the timeout of a request that sends or receives byteCount bytes. */
export function getTransferTimeoutMs(byteCount: number): number {
  return RESPONSE_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

/** A record at its server revision. A null record is a tombstone. */
export interface SyncRow<TRecord> {
  id: string;
  revision: number;
  record: TRecord | null;
}

/** The response of GET /patients and GET /visits: rows changed after the request's cursor. */
export interface PullResponse<TRecord> {
  rows: SyncRow<TRecord>[];
  cursor: number;
  hasMore: boolean;
}

/** A write based on baseRevision, which is 0 for a new record. A null record is a deletion. */
export interface SyncChange<TRecord> {
  id: string;
  baseRevision: number;
  record: TRecord | null;
  /** Makes the change replayable: once accepted, it is accepted again and writes nothing. */
  changeId?: string;
  /** Makes a deletion stale when baseRevision is not current. Other deletions always apply. */
  isConditional?: boolean;
  /** Also makes a patient's deletion stale when it has a visit that is newer than listed here. */
  seenVisitRevisions?: Record<string, number>;
  /** Marks record as the version at baseRevision that the server lost, which it then merges. */
  isLost?: boolean;
}

/** An accepted result has a record when what is stored differs from what was pushed. */
export type PushResult<TRecord> =
  | { id: string; outcome: 'accepted'; revision: number; record?: TRecord }
  | { id: string; outcome: 'stale'; current: SyncRow<TRecord> }
  | { id: string; outcome: 'rejected'; code: string; message: string };

/** The response of PUT /patients and PUT /visits: one result per change, in request order. */
export interface PushResponse<TRecord> {
  results: PushResult<TRecord>[];
}

export interface SyncSchemas<TRecord> {
  record: z.ZodType<TRecord>;
  pullResponse: z.ZodType<PullResponse<TRecord>>;
  pushResponse: z.ZodType<PushResponse<TRecord>>;
}

const revisionSchema = z.int().min(0);

/** The code of the 409 that answers a lastRevision which the server has lost. */
export const REVISION_LOST_CODE = 'revision_lost';

/** The response header of an audio upload that holds the upload's revision. */
export const REVISION_HEADER = 'thrum-revision';

export const syncQuerySchema = z.object({
  /** The highest revision that the client has received. */
  lastRevision: z.coerce.number().int().min(0).default(0),
});

/** The response of GET /recordings/missing-audio. */
export const missingAudioSchema = z.object({ recordingIds: z.array(idSchema) });

export const pullQuerySchema = syncQuerySchema.extend({
  cursor: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_SYNC_PAGE_SIZE).default(MAX_SYNC_PAGE_SIZE),
});

/** Each record is validated separately, so that an invalid one does not block its page. */
export const pushRequestSchema = z.object({
  changes: z
    .array(
      z.object({
        id: idSchema,
        baseRevision: revisionSchema,
        record: z.unknown(),
        changeId: idSchema.optional(),
        isConditional: z.boolean().optional(),
        seenVisitRevisions: z.record(idSchema, revisionSchema).optional(),
        isLost: z.boolean().optional(),
      }),
    )
    .max(MAX_SYNC_PAGE_SIZE),
});

function createSyncSchemas<TRecord>(record: z.ZodType<TRecord>): SyncSchemas<TRecord> {
  const row = z.object({ id: idSchema, revision: revisionSchema, record: record.nullable() });
  const result = z.discriminatedUnion('outcome', [
    z.object({
      id: idSchema,
      outcome: z.literal('accepted'),
      revision: revisionSchema,
      record: record.optional(),
    }),
    z.object({ id: idSchema, outcome: z.literal('stale'), current: row }),
    z.object({
      id: idSchema,
      outcome: z.literal('rejected'),
      code: z.string(),
      message: z.string(),
    }),
  ]);
  return {
    record,
    pullResponse: z.object({ rows: z.array(row), cursor: revisionSchema, hasMore: z.boolean() }),
    pushResponse: z.object({ results: z.array(result) }),
  };
}

export const patientSyncSchemas = createSyncSchemas(patientSchema);
export const visitSyncSchemas = createSyncSchemas(visitSchema);

/** Leaves the records unparsed, so that a phone can read each one on its own. */
export const envelopeSyncSchemas = createSyncSchemas(z.unknown());
