import { MAX_SYNC_PAGE_BYTES } from '@thrum/core/api';
import { and, eq, sql, sum, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import type { patients, visits } from '../database/recordTables';
import { HttpError } from '../http/HttpError';

const MAX_LOADED_BYTES = 8 * MAX_SYNC_PAGE_BYTES;

export type SyncTable = typeof patients | typeof visits;

/** The assignments that every upsert into a SyncTable makes. */
export const SYNC_COLUMN_UPDATES = {
  revision: sql`excluded.revision`,
  record: sql`excluded.record`,
  acceptedChanges: sql`excluded.accepted_changes`,
};

/** Binds ids as one array parameter. inArray binds each, and a statement has at most 65,535. */
export function matchesAnyId(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

/** Throws 413 when the stored records with these ids are too large to load for one push. */
export async function assertLoadableSize(
  transaction: Queryable,
  table: SyncTable,
  clinicId: string,
  ids: string[],
): Promise<void> {
  const [{ byteCount }] = await transaction
    .select({ byteCount: sum(table.byteCount) })
    .from(table)
    .where(and(eq(table.clinicId, clinicId), matchesAnyId(table.id, ids)));
  if (Number(byteCount) > MAX_LOADED_BYTES) {
    const message = `changes may refer to ${MAX_LOADED_BYTES} bytes of stored records, received ${byteCount}`;
    throw new HttpError(413, 'too_large', message);
  }
}
