import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Orm } from '../Connection';
import { deferredRows, type SyncedTableName } from '../schema';

type DeferredRow = Omit<typeof deferredRows.$inferInsert, 'tableName'>;

export async function writeDeferredRows(
  orm: Orm,
  tableName: SyncedTableName,
  rows: DeferredRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await orm
    .insert(deferredRows)
    .values(rows.map((row) => ({ ...row, tableName })))
    .onConflictDoUpdate({
      target: [deferredRows.tableName, deferredRows.id],
      set: {
        revision: sql`excluded.revision`,
        patientId: sql`excluded.patient_id`,
        record: sql`excluded.record`,
      },
      setWhere: sql`excluded.revision >= ${deferredRows.revision}`,
    });
}

export async function deleteDeferredRows(
  orm: Orm,
  tableName: SyncedTableName,
  ids: string[],
): Promise<void> {
  await orm
    .delete(deferredRows)
    .where(and(eq(deferredRows.tableName, tableName), inArray(deferredRows.id, ids)));
}
