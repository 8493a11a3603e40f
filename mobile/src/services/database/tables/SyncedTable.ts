import type { PendingChange } from '@thrum/core/sync';
import type { z } from 'zod';
import type { Orm, Transaction } from '../Connection';
import type { SyncedTableName } from '../schema';

interface StoredRow<TRecord> {
  record: TRecord;
  revision: number;
}

/** Row access shared by local edits and sync. It maintains dependent rows and files. */
export interface SyncedTable<TRecord> {
  name: SyncedTableName;
  pendingChangeSchema: z.ZodType<PendingChange<TRecord>>;
  readRow(orm: Orm, id: string): Promise<StoredRow<TRecord> | null>;
  readRows(orm: Orm, ids: string[]): Promise<StoredRow<TRecord>[]>;
  writeRows(transaction: Transaction, rows: StoredRow<TRecord>[]): Promise<void>;
  deleteRows(transaction: Transaction, ids: string[]): Promise<void>;
}
