import type { RevisionRange } from '../api';
import type { Edit, RecordChange, SyncedRecord } from '../records';
import { compactEdits, findLastEdit } from './edits';
import { addReplacedValues, type MergeRules } from './mergeRecord';
import {
  applyChanges,
  getChangeKey,
  getValueAtPath,
  isWithinKey,
  listChanges,
} from './recordChanges';

/** A version that the server once stored and then lost in a restore, as a phone kept it. */
export interface LostVersion<TRecord> {
  record: TRecord;
  revision: number;
}

export interface LostMergeOptions<TRecord> {
  rules: MergeRules<TRecord>;
  lostRanges: RevisionRange[];
  /** The highest lost revision of this record that an earlier merge recovered whole, or 0. */
  recoveredRevision: number;
  /** Returns record without what the sender may not write over the stored one. */
  authorizeRecord(record: TRecord): TRecord;
  createId(): string;
}

/** These stay, because their audio, or a result that was added since, would be lost with them. */
const UNREMOVABLE_LISTS = ['recordings', 'analyses'];

export function findRange(ranges: RevisionRange[], revision: number): RevisionRange | undefined {
  return ranges.find(({ first, last }) => first <= revision && revision <= last);
}

/** Returns the last edit of the item at key itself. The record's creation does not count. */
function findItemEdit({ edits }: SyncedRecord, key: string): Edit | null {
  const itemEdits = edits.filter(({ keys }) => !keys.includes(''));
  return findLastEdit({ edits: itemEdits }, key);
}

/** Compares, for each difference, the revisions at which the two versions wrote it. */
class LostChangeSelector<TRecord extends SyncedRecord> {
  constructor(
    private readonly storedRecord: TRecord,
    private readonly lostVersion: LostVersion<TRecord>,
    private readonly options: LostMergeOptions<TRecord>,
  ) {}

  isNewer(change: RecordChange): boolean {
    if (change.type !== 'remove') {
      return this.getLostRevision(change) >= this.getStoredRevision(change);
    }
    const removal = findItemEdit(this.lostVersion.record, getChangeKey(change));
    if (removal === null || UNREMOVABLE_LISTS.includes(change.path[0])) return false;
    return removal.revision >= this.getStoredRevision(change);
  }

  /** Returns true when an edit after the restore overwrote change without its author seeing it. */
  isOverwrittenUnseen(change: RecordChange): boolean {
    const { lostRanges, recoveredRevision, rules } = this.options;
    if (change.type === 'remove' || change.path[0] === 'signature') return false;
    const revision = this.getLostRevision(change);
    const range = findRange(lostRanges, revision);
    if (range === undefined || rules.isMinorChange(change)) return false;
    const wasRecovered = revision <= recoveredRevision && recoveredRevision <= range.last;
    return this.getStoredRevision(change) > range.last && !wasRecovered;
  }

  /** A record with no edits was stored by a release that did not write them. */
  private getLostRevision(change: RecordChange): number {
    const { record, revision } = this.lostVersion;
    if (record.edits.length === 0) return revision;
    return findLastEdit(record, getChangeKey(change))?.revision ?? 0;
  }

  private getStoredRevision(change: RecordChange): number {
    const { storedRecord } = this;
    const key = getChangeKey(change);
    if (change.type !== 'add') return findLastEdit(storedRecord, key)?.revision ?? 0;

    const ownerKey = this.options.rules.getOwnerKey(change, this.lostVersion.record);
    const isOwnerStored = getValueAtPath(storedRecord, ownerKey.split('/')) !== undefined;
    return findItemEdit(storedRecord, isOwnerStored ? key : ownerKey)?.revision ?? 0;
  }
}

/** Returns storedEdits and the lost edits whose values record now holds. */
function mergeEdits<TRecord extends SyncedRecord>(
  record: TRecord,
  storedEdits: Edit[],
  lostRecord: TRecord,
  { rules, lostRanges }: LostMergeOptions<TRecord>,
): Edit[] {
  const differingKeys = listChanges(record, lostRecord, rules).map(getChangeKey);
  const recoveredEdits = lostRecord.edits
    .filter(({ revision }) => findRange(lostRanges, revision) !== undefined)
    .map((edit) => ({
      ...edit,
      keys: edit.keys.filter((key) => !differingKeys.some((parent) => isWithinKey(key, parent))),
    }));
  return compactEdits([...storedEdits, ...recoveredEdits]);
}

/**
 * Returns the record that holds the newer of each value, by server revision. The two versions have
 * no known ancestor. A lost value that a newer edit overwrote unseen is added to replacedValues.
 */
export function mergeLostRecord<TRecord extends SyncedRecord>(
  storedRecord: TRecord | null,
  lostVersion: LostVersion<TRecord>,
  options: LostMergeOptions<TRecord>,
): TRecord {
  const { rules, authorizeRecord, createId } = options;
  const lostRecord = lostVersion.record;
  if (storedRecord === null) {
    const record = authorizeRecord(lostRecord);
    return { ...record, edits: mergeEdits(record, [], lostRecord, options) };
  }

  const selector = new LostChangeSelector(storedRecord, lostVersion, options);
  const changes = listChanges(storedRecord, lostRecord, rules);
  const newerChanges = changes.filter((change) => selector.isNewer(change));
  const replacedValues = changes
    .filter((change) => selector.isOverwrittenUnseen(change))
    .flatMap((change) => {
      const edit = findLastEdit(lostRecord, getChangeKey(change));
      const shownChange =
        change.type === 'add' ? rules.getOrphanedChange(change, lostRecord) : change;
      const [authorName, writtenAt] = [edit?.authorName ?? null, edit?.editedAt ?? null];
      return shownChange === null ? [] : [{ ...shownChange, authorName, writtenAt }];
    });
  const record = authorizeRecord(applyChanges(storedRecord, newerChanges));
  const edits = mergeEdits(record, storedRecord.edits, lostRecord, options);
  return addReplacedValues({ ...record, edits }, replacedValues, createId);
}
