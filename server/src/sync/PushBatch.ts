import { randomUUID } from 'node:crypto';
import type { PushResult, RevisionRange, SyncChange } from '@thrum/core/api';
import type { Edit, SyncedRecord, User } from '@thrum/core/records';
import {
  compactEdits,
  getChangeKey,
  isSameValue,
  listChanges,
  mergeLostRecord,
  type AuthorizationContext,
  type MergeRules,
} from '@thrum/core/sync';
import type { ZodType } from 'zod';
import type { Queryable } from '../database/connection';
import type { StoredRow } from '../database/recordTables';
import { parsePushedRecord, parseRecord } from './parseRecord';
import { RejectedChangeError } from './RejectedChangeError';
import { recordLostRevisions, reserveRevisions } from './revisions';

/** Per row. The replay of an older change is stale, which the phone resolves by merging. */
const MAX_ACCEPTED_CHANGE_COUNT = 200;

/** What is particular to one resource. TContent is its columns other than those of StoredRow. */
interface PushRules<TRecord, TContent> {
  schema: ZodType<TRecord>;
  /** Like schema, with the checks and limits that untrusted input needs. */
  inputSchema: ZodType<TRecord>;
  mergeRules: MergeRules<TRecord>;
  tombstone: TContent;
  /** Returns true when the parent of a new record is deleted, so that it is deleted too. */
  isParentDeleted?(record: TRecord): boolean;
  /** Returns true when a record under the one that change deletes is newer than its author saw. */
  hasUnseenChildren?(change: SyncChange<unknown>): boolean;
  /** Returns the record to store. It may correct record, report a violation or reject the change. */
  authorizeRecord(record: TRecord, currentRow: TContent, context: AuthorizationContext): TRecord;
  buildContent(record: TRecord, currentRow: TContent): TContent;
}

interface PushContext {
  user: User;
  firstRevision: number;
  lostRanges: RevisionRange[];
}

/** Reserves a revision for each change. Requires the clinic's lock. */
export async function createPushContext(
  transaction: Queryable,
  user: User,
  changes: SyncChange<unknown>[],
): Promise<PushContext> {
  const firstRevision = await reserveRevisions(transaction, user.clinicId, changes.length);
  const lostRevisions = changes.filter(({ isLost }) => isLost).map((change) => change.baseRevision);
  const lostRanges =
    lostRevisions.length === 0
      ? []
      : await recordLostRevisions(transaction, user.clinicId, lostRevisions);
  return { user, firstRevision, lostRanges };
}

function rejectChange(
  ...[code, message]: Parameters<AuthorizationContext['reportViolation']>
): never {
  throw new RejectedChangeError(code, message);
}

/** Applies the changes of one push to rows in memory. The caller loads and saves the rows. */
export class PushBatch<TRecord extends SyncedRecord, TContent extends { record: TRecord | null }> {
  private readonly rows: Map<string, StoredRow & TContent>;
  private readonly changedIds = new Set<string>();
  private readonly now = new Date();
  private nextRevision: number;

  constructor(
    storedRows: (StoredRow & TContent)[],
    private readonly context: PushContext,
    private readonly rules: PushRules<TRecord, TContent>,
  ) {
    this.rows = new Map(storedRows.map((row) => [row.id, row]));
    this.nextRevision = context.firstRevision;
  }

  /** Uses at most one revision. */
  applyChange(change: SyncChange<unknown>): PushResult<TRecord> {
    try {
      return change.record === null ? this.applyDeletion(change) : this.applyWrite(change);
    } catch (error) {
      if (!(error instanceof RejectedChangeError)) throw error;
      return { id: change.id, outcome: 'rejected', code: error.code, message: error.message };
    }
  }

  listChangedRows(): (StoredRow & TContent)[] {
    return [...this.rows.values()].filter((row) => this.changedIds.has(row.id));
  }

  /** Fills the defaults of a record that an earlier release stored. */
  private readRow(id: string): (StoredRow & TContent) | undefined {
    const row = this.rows.get(id);
    return row?.record ? { ...row, record: parseRecord(this.rules.schema, row.record) } : row;
  }

  private applyDeletion(change: SyncChange<unknown>): PushResult<TRecord> {
    const { id, baseRevision, isConditional } = change;
    const currentRow = this.rows.get(id);
    if (currentRow?.record === null)
      return { id, outcome: 'accepted', revision: currentRow.revision };
    if (currentRow && isConditional) {
      const isUnseen =
        currentRow.revision !== baseRevision || this.rules.hasUnseenChildren?.(change);
      if (isUnseen) return this.createStaleResult(this.readRow(id) ?? currentRow);
    }
    return { id, outcome: 'accepted', revision: this.storeTombstone(id).revision };
  }

  private applyWrite(change: SyncChange<unknown>): PushResult<TRecord> {
    const { id, baseRevision, changeId, isLost } = change;
    const storedRow = this.readRow(id);
    if (storedRow?.record === null) return this.createStaleResult(storedRow);
    const currentRow = storedRow ?? this.createEmptyRow(id);
    if (currentRow.acceptedChanges.some((acceptedChange) => acceptedChange.changeId === changeId)) {
      return this.createAcceptedResult(currentRow, change);
    }

    const pushedRecord = parsePushedRecord(this.rules.inputSchema, change, currentRow.record);
    if (currentRow.record === null && this.rules.isParentDeleted?.(pushedRecord)) {
      return this.createStaleResult(this.storeTombstone(id));
    }
    const record = { ...pushedRecord, edits: currentRow.record?.edits ?? [] };
    const isStale = currentRow.record !== null && currentRow.revision !== baseRevision;
    if (isStale && !isLost && !isSameValue(record, currentRow.record)) {
      return this.createStaleResult(currentRow);
    }

    const row = isLost
      ? this.recoverLostRecord(pushedRecord, baseRevision, currentRow)
      : this.writeRecord(record, currentRow);
    const acceptedChanges = currentRow.acceptedChanges.slice(1 - MAX_ACCEPTED_CHANGE_COUNT);
    if (changeId !== undefined) acceptedChanges.push({ changeId });
    return this.createAcceptedResult(this.storeRow({ ...row, acceptedChanges }), change);
  }

  private writeRecord(
    pushedRecord: TRecord,
    currentRow: StoredRow & TContent,
  ): StoredRow & TContent {
    const { user } = this.context;
    const authorization = { user, now: this.now, reportViolation: rejectChange };
    const record = this.rules.authorizeRecord(pushedRecord, currentRow, authorization);
    const keys = currentRow.record
      ? listChanges(currentRow.record, record, this.rules.mergeRules).map(getChangeKey)
      : [''];
    if (keys.length === 0) return this.buildRow(record, currentRow);

    const edit: Edit = {
      revision: this.nextRevision,
      authorId: user.id,
      authorName: user.displayName,
      editedAt: this.now.toISOString(),
      keys,
    };
    return this.buildRow({ ...record, edits: compactEdits([...record.edits, edit]) }, currentRow);
  }

  /** Leaves out what only another member may write, since that member's phone sends it too. */
  private recoverLostRecord(
    lostRecord: TRecord,
    revision: number,
    currentRow: StoredRow & TContent,
  ): StoredRow & TContent {
    const { user, lostRanges } = this.context;
    const authorization = {
      user,
      now: this.now,
      reportViolation: () => undefined,
    };
    const mergedRecord = mergeLostRecord(
      currentRow.record,
      { record: lostRecord, revision },
      {
        rules: this.rules.mergeRules,
        lostRanges,
        senderId: user.id,
        authorizeRecord: (record) => this.rules.authorizeRecord(record, currentRow, authorization),
        createId: randomUUID,
      },
    );
    return this.buildRow(parseRecord(this.rules.schema, mergedRecord), currentRow);
  }

  private buildRow(record: TRecord, currentRow: StoredRow & TContent): StoredRow & TContent {
    if (isSameValue(record, currentRow.record)) return currentRow;
    return {
      ...currentRow,
      ...this.rules.buildContent(record, currentRow),
      revision: this.nextRevision++,
    };
  }

  private createAcceptedResult(
    { id, revision, record }: StoredRow & TContent,
    change: SyncChange<unknown>,
  ): PushResult<TRecord> {
    const isCorrected = record !== null && !isSameValue(record, change.record);
    return { id, outcome: 'accepted', revision, ...(isCorrected && { record }) };
  }

  private createStaleResult({ id, revision, record }: StoredRow & TContent): PushResult<TRecord> {
    return { id, outcome: 'stale', current: { id, revision, record } };
  }

  private createEmptyRow(id: string): StoredRow & TContent {
    return { ...this.rules.tombstone, id, revision: 0, acceptedChanges: [] };
  }

  private storeTombstone(id: string): StoredRow & TContent {
    return this.storeRow({ ...this.createEmptyRow(id), revision: this.nextRevision++ });
  }

  private storeRow(row: StoredRow & TContent): StoredRow & TContent {
    this.rows.set(row.id, row);
    this.changedIds.add(row.id);
    return row;
  }
}
