import { MAX_SYNC_PAGE_BYTES } from '@thrum/core/api';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import type { SyncTable } from './syncQueries';

/**
 * Returns a PullResponse as JSON text, so that the stored records are not parsed. It holds at most
 * `limit` rows and MAX_SYNC_PAGE_BYTES of records, but always one row if any follows the cursor.
 */
export async function pullPageJson(
  database: Queryable,
  table: SyncTable,
  clinicId: string,
  { cursor, limit }: { cursor: number; limit: number },
): Promise<string> {
  const byRevision = sql`over (order by ${table.revision})`;
  const candidates = database
    .select({
      id: table.id,
      revision: table.revision,
      record: table.record,
      byteCount: table.byteCount,
      cumulativeBytes: sql`sum(${table.byteCount}) ${byRevision}`.as('cumulative_bytes'),
      hasMore: sql<boolean>`lead(${table.revision}) ${byRevision} is not null`.as('has_more'),
    })
    .from(table)
    .where(and(eq(table.clinicId, clinicId), gt(table.revision, cursor)))
    .orderBy(table.revision)
    .limit(limit)
    .as('candidates');
  const { id, revision, record, byteCount, cumulativeBytes, hasMore } = candidates;
  const rows = await database
    .select({
      revision,
      hasMore,
      json: sql<string>`json_build_object('id', ${id}, 'revision', ${revision}, 'record', ${record})::text`,
    })
    .from(candidates)
    .where(lte(cumulativeBytes, sql`greatest(${byteCount}, ${MAX_SYNC_PAGE_BYTES})`))
    .orderBy(revision);

  const lastRow = rows.at(-1) ?? { revision: cursor, hasMore: false };
  return `{"rows":[${rows.map((row) => row.json).join(',')}],"cursor":${lastRow.revision},"hasMore":${lastRow.hasMore}}`;
}
