import type { RevisionRange } from '../api';
import type { Edit, RecordChange, SyncedRecord } from '../records';
import { compactEdits, findLastEdit, listEdits } from './edits';
import { addReplacedValues, type MergeRules, type Resolution } from './mergeRecord';
import {
  applyChanges,
  getChangeKey,
  getValueAtPath,
  isOverlappingKey,
  isWithinKey,
  listChanges,
} from './recordChanges';

/** A version that the server once stored and then lost in a restore, as a phone kept it. */
interface LostVersion<TRecord> {
  record: TRecord;
  revision: number;
}

interface LostMergeOptions<TRecord> {
  rules: MergeRules<TRecord>;
  lostRanges: RevisionRange[];
  senderId: string;
  /** Returns record without what the sender may not write over the stored one. */
  authorizeRecord(record: TRecord): TRecord;
  createId(): string;
}

export function findRange(ranges: RevisionRange[], revision: number): RevisionRange | undefined {
  return ranges.find(({ first, last }) => first <= revision && revision <= last);
}

function isWithinAnyKey(key: string, parentKeys: string[]): boolean {
  return parentKeys.some((parentKey) => isWithinKey(key, parentKey));
}

/** Returns the last edit of the item at key. The record's creation does not count. */
function findItemEdit(record: SyncedRecord, key: string): Edit | undefined {
  return listEdits(record, key)
    .filter(({ keys }) => !keys.includes(''))
    .at(-1);
}

/**
 * Decides each difference between two versions that have no known ancestor. A value wins when its
 * version has seen the edit that wrote the other. If neither has, the higher revision wins.
 */
class LostChangeResolver<TRecord extends SyncedRecord> {
  /** The changes that turn the stored record into the lost one. */
  readonly changes: RecordChange[];
  private readonly lostRecord: TRecord;

  constructor(
    private readonly storedRecord: TRecord,
    private readonly lostVersion: LostVersion<TRecord>,
    private readonly options: LostMergeOptions<TRecord>,
  ) {
    this.lostRecord = lostVersion.record;
    this.changes = listChanges(storedRecord, this.lostRecord, options.rules);
  }

  resolveChange(change: RecordChange): Resolution {
    if (change.type === 'remove') return this.resolveRemoval(change);

    const key = getChangeKey(change);
    const lostRevision = this.getLostRevision(key);
    const storedRevision = this.getStoredRevision(change);
    // An added item brings the edits of all its fields along.
    const itemRevisions =
      change.type === 'add' ? listEdits(this.lostRecord, key).map(({ revision }) => revision) : [];
    const isLostSeen = [lostRevision, ...itemRevisions].every((revision) =>
      this.isInStoredHistory(revision, key),
    );
    const isStoredSeen = this.isInLostHistory(storedRevision);
    const isForbidden = this.options.rules.isForbiddenChange?.(change, this.storedRecord);
    if (!isForbidden && isStoredSeen && (!isLostSeen || lostRevision >= storedRevision)) {
      return { appliedChange: change };
    }
    if (isLostSeen) return {};

    if (isForbidden || change.type === 'add' || lostRevision < storedRevision) {
      return { replacedValue: this.describeReplacedChange(change, this.lostRecord) };
    }
    const storedChange = listChanges(this.lostRecord, this.storedRecord, this.options.rules).find(
      (reverseChange) => getChangeKey(reverseChange) === key,
    );
    const replacedValue =
      storedChange && this.describeReplacedChange(storedChange, this.storedRecord);
    return { appliedChange: change, replacedValue };
  }

  /** An item and its parts are removed together, if the lost version had seen all of them. */
  private resolveRemoval(change: RecordChange): Resolution {
    const getOwnerKey = (removal: RecordChange): string =>
      this.options.rules.getOwnerKey(removal, this.storedRecord);
    const ownerKey = getOwnerKey(change);
    const isNewer = this.changes
      .filter((removal) => removal.type === 'remove' && getOwnerKey(removal) === ownerKey)
      .every((removal) => this.isRemovalNewer(getChangeKey(removal)));
    if (isNewer) return { appliedChange: change };

    const lostRevision = findItemEdit(this.lostRecord, ownerKey)?.revision ?? 0;
    const isShown =
      getChangeKey(change) === ownerKey && !this.isInStoredHistory(lostRevision, ownerKey);
    return isShown ? { replacedValue: this.describeReplacedChange(change, this.lostRecord) } : {};
  }

  private isRemovalNewer(key: string): boolean {
    return (
      findItemEdit(this.lostRecord, key) !== undefined &&
      listEdits(this.storedRecord, key).every(({ revision }) => this.isInLostHistory(revision))
    );
  }

  describeReplacedChange(change: RecordChange, record: TRecord): Resolution['replacedValue'] {
    const { rules } = this.options;
    if (change.path[0] === 'signature' || rules.isMinorChange(change)) return undefined;
    const shownChange = change.type === 'add' ? rules.getOrphanedChange(change, record) : change;
    if (shownChange === null) return undefined;
    const { authorName = null, editedAt = null } = findLastEdit(record, getChangeKey(change)) ?? {};
    return { ...shownChange, authorName, writtenAt: editedAt };
  }

  /** A record with no edits was stored by a release that did not write them. */
  private getLostRevision(key: string): number {
    if (this.lostRecord.edits.length === 0) return this.lostVersion.revision;
    return findLastEdit(this.lostRecord, key)?.revision ?? 0;
  }

  /** For an item that the stored record lacks, returns the revision that removed it or its owner. */
  private getStoredRevision(change: RecordChange): number {
    const { storedRecord } = this;
    const key = getChangeKey(change);
    if (change.type === 'set') return findLastEdit(storedRecord, key)?.revision ?? 0;

    const ownerKey = this.options.rules.getOwnerKey(change, this.lostRecord);
    const isOwnerStored = getValueAtPath(storedRecord, ownerKey.split('/')) !== undefined;
    return findItemEdit(storedRecord, isOwnerStored ? key : ownerKey)?.revision ?? 0;
  }

  private isInStoredHistory(revision: number, key: string): boolean {
    const edit = this.storedRecord.edits.find((storedEdit) => storedEdit.revision === revision);
    if (edit === undefined) return revision === 0;
    return !edit.omittedKeys?.some((omittedKey) => isOverlappingKey(key, omittedKey));
  }

  /** An earlier revision that was never lost is in the backup, from which the lost version grew. */
  private isInLostHistory(revision: number): boolean {
    const isInBackup =
      revision <= this.lostVersion.revision && !findRange(this.options.lostRanges, revision);
    return isInBackup || this.lostRecord.edits.some((edit) => edit.revision === revision);
  }
}

/** Returns the history of record, which was merged from a stored version and lostRecord. */
function mergeEdits<TRecord extends SyncedRecord>(
  record: TRecord,
  storedEdits: Edit[],
  lostRecord: TRecord,
  refusedKeys: string[],
  { rules, lostRanges }: LostMergeOptions<TRecord>,
): Edit[] {
  const differingKeys = listChanges(record, lostRecord, rules).map(getChangeKey);
  const editsByRevision = new Map(storedEdits.map((edit) => [edit.revision, edit]));
  for (const lostEdit of lostRecord.edits) {
    const { revision } = lostEdit;
    if (findRange(lostRanges, revision) === undefined) continue;
    const storedEdit = editsByRevision.get(revision);
    const recoveredKeys = lostEdit.keys.filter((key) => !isWithinAnyKey(key, differingKeys));
    const omittedKeys = [
      ...(lostEdit.omittedKeys ?? []),
      ...refusedKeys.filter((key) => findLastEdit(lostRecord, key) === lostEdit),
    ].filter((key) => !storedEdit || isWithinAnyKey(key, storedEdit.omittedKeys ?? []));

    const { omittedKeys: _previousKeys, ...edit } = storedEdit ?? lostEdit;
    const keys = [...new Set([...(storedEdit?.keys ?? []), ...recoveredKeys])];
    editsByRevision.set(revision, {
      ...edit,
      keys,
      ...(omittedKeys.length > 0 && { omittedKeys }),
    });
  }
  return compactEdits([...editsByRevision.values()]);
}

/**
 * Returns the record that holds the newer of each value. Where neither version had seen the other's
 * value, the loser is added to replacedValues.
 */
export function mergeLostRecord<TRecord extends SyncedRecord>(
  storedRecord: TRecord | null,
  lostVersion: LostVersion<TRecord>,
  options: LostMergeOptions<TRecord>,
): TRecord {
  const { rules, senderId, authorizeRecord, createId } = options;
  const lostRecord = lostVersion.record;
  const resolver = new LostChangeResolver(storedRecord ?? lostRecord, lostVersion, options);
  const resolutions = resolver.changes.map((change) => resolver.resolveChange(change));
  const appliedChanges = resolutions.flatMap(({ appliedChange }) => appliedChange ?? []);
  const replacedValues = resolutions.flatMap(({ replacedValue }) => replacedValue ?? []);

  const mergedRecord = applyChanges(storedRecord ?? lostRecord, appliedChanges);
  const record = authorizeRecord(mergedRecord);
  const refusedChanges = listChanges(record, mergedRecord, rules);
  const refusedKeys = refusedChanges.map(getChangeKey);
  // A refused value is left for its author's phone to send, unless that phone has just sent it.
  const refusedValues = refusedChanges
    .filter((change) => findLastEdit(lostRecord, getChangeKey(change))?.authorId === senderId)
    .flatMap((change) => resolver.describeReplacedChange(change, lostRecord) ?? []);
  const edits = mergeEdits(record, storedRecord?.edits ?? [], lostRecord, refusedKeys, options);
  return addReplacedValues({ ...record, edits }, [...replacedValues, ...refusedValues], createId);
}
