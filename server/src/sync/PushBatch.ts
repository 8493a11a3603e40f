import { isDeepStrictEqual } from 'node:util';
import type { PushResult, SyncChange } from '@thrum/core/api';
import type { StoredRow } from '../database/recordTables';
import type { ParsedChange } from './parseChanges';
import { RejectedChangeError } from './RejectedChangeError';

/** Per row. The replay of an older change is stale, which the phone resolves by merging. */
const MAX_ACCEPTED_CHANGE_COUNT = 200;

/** What is particular to one resource. TContent is its columns other than those of StoredRow. */
interface PushRules<TInput, TContent> {
  tombstone: TContent;
  /** Returns the content to store, which may be a tombstone, or throws RejectedChangeError. */
  buildContent(input: TInput, current: TContent | undefined): TContent;
}

/** Applies the changes of one push to rows in memory. The caller loads and saves the rows. */
export class PushBatch<TInput, TRecord, TContent extends { record: TRecord | null }> {
  private readonly rows: Map<string, StoredRow & TContent>;
  private readonly changedIds = new Set<string>();

  constructor(
    storedRows: (StoredRow & TContent)[],
    private nextRevision: number,
    private readonly rules: PushRules<TInput, TContent>,
  ) {
    this.rows = new Map(storedRows.map((row) => [row.id, row]));
  }

  /** Uses at most one revision. */
  applyChange(change: ParsedChange<TInput>): PushResult<TRecord> {
    try {
      if ('rejection' in change) throw change.rejection;
      return change.record === null
        ? this.applyDeletion(change)
        : this.applyWrite(change, change.record);
    } catch (error) {
      if (!(error instanceof RejectedChangeError)) throw error;
      return { id: change.id, outcome: 'rejected', code: error.code, message: error.message };
    }
  }

  listChangedRows(): (StoredRow & TContent)[] {
    return [...this.rows.values()].filter((row) => this.changedIds.has(row.id));
  }

  private applyDeletion({
    id,
    baseRevision,
    isConditional,
  }: SyncChange<TInput>): PushResult<TRecord> {
    const current = this.rows.get(id);
    if (current?.record === null) return { id, outcome: 'accepted', revision: current.revision };
    if (current && isConditional && current.revision !== baseRevision) {
      return this.createStaleResult(current);
    }
    return { id, outcome: 'accepted', revision: this.storeTombstone(id).revision };
  }

  private applyWrite(
    { id, baseRevision, changeId }: SyncChange<TInput>,
    input: TInput,
  ): PushResult<TRecord> {
    const current = this.rows.get(id);
    if (current !== undefined) {
      const { record, revision, acceptedChanges } = current;
      if (record === null) return this.createStaleResult(current);

      const original = acceptedChanges.find((accepted) => accepted.changeId === changeId);
      if (original?.revision === null) return { id, outcome: 'accepted', revision, record };
      if (original) return { id, outcome: 'accepted', revision: original.revision };
      if (revision !== baseRevision && !isDeepStrictEqual(input, record)) {
        return this.createStaleResult(current);
      }
    }

    const content = this.rules.buildContent(input, current);
    const { record } = content;
    if (record === null) return this.createStaleResult(this.storeTombstone(id));

    const revision =
      current && isDeepStrictEqual(record, current.record) ? current.revision : this.nextRevision++;
    const isCorrected = !isDeepStrictEqual(record, input);
    const acceptedChanges = current?.acceptedChanges.slice(1 - MAX_ACCEPTED_CHANGE_COUNT) ?? [];
    if (changeId !== undefined) {
      acceptedChanges.push({ changeId, revision: isCorrected ? null : revision });
    }

    this.storeRow({ ...content, id, revision, acceptedChanges });
    return { id, outcome: 'accepted', revision, ...(isCorrected && { record }) };
  }

  private createStaleResult({ id, revision, record }: StoredRow & TContent): PushResult<TRecord> {
    return { id, outcome: 'stale', current: { id, revision, record } };
  }

  private storeTombstone(id: string): StoredRow & TContent {
    return this.storeRow({
      ...this.rules.tombstone,
      id,
      revision: this.nextRevision++,
      acceptedChanges: [],
    });
  }

  private storeRow(row: StoredRow & TContent): StoredRow & TContent {
    this.rows.set(row.id, row);
    this.changedIds.add(row.id);
    return row;
  }
}
