import type { RecordChange, SyncedRecord } from '../records';
import { getAttribution, type Attribution } from './edits';
import { mergeNotes, type Versions } from './mergeNotes';
import {
  applyChanges,
  getChangeKey,
  isSameValue,
  isWithinKey,
  listChanges,
  type ObjectRules,
} from './recordChanges';

/** Everything that differs between merging patients and merging visits. */
export interface MergeRules<TRecord> extends ObjectRules {
  notesField: keyof TRecord & string;
  /** Returns true for a setting or for bookkeeping: it is never shown and blocks no deletion. */
  isMinorChange(change: RecordChange): boolean;
  /** Returns the key of the item whose removal also removes the target of change. */
  getOwnerKey(change: RecordChange, record: TRecord): string;
  /** Returns what to show when change, made in record, cannot apply because its owner is gone. */
  getOrphanedChange(change: RecordChange, record: TRecord): RecordChange | null;
  /** Returns true when the author of change may not overwrite the value that record has. */
  isForbiddenChange?(change: RecordChange, record: TRecord): boolean;
  /** Decides a conflict. By default the local change wins. */
  isRemotePreferred?(localChange: RecordChange, remoteChange: RecordChange): boolean;
}

/** The person who made the local edit. */
export interface MergeContext {
  authorName: string;
  now: Date;
  createId(): string;
}

/** The fields that say who wrote a value and when. */
const PROVENANCE_FIELD_PATTERN = /^(author\w+|createdAt|writtenAt|weighedAt|ageEstimatedOn)$/;

interface OwnedChange extends RecordChange {
  key: string;
  ownerKey: string;
}

export interface Resolution {
  appliedChange?: RecordChange;
  replacedValue?: RecordChange & Attribution;
}

function listOwnedChanges<TRecord extends SyncedRecord>(
  base: TRecord,
  record: TRecord,
  rules: MergeRules<TRecord>,
): OwnedChange[] {
  return listChanges(base, record, rules).map((change) => ({
    ...change,
    key: getChangeKey(change),
    ownerKey: rules.getOwnerKey(change, change.type === 'remove' ? base : record),
  }));
}

function isRemovedBy(change: OwnedChange, removal: OwnedChange): boolean {
  if (removal.type !== 'remove') return false;
  return removal.key === change.ownerKey || isWithinKey(change.key, removal.key);
}

/** Two people who enter one value at different times are not in conflict. */
function isSameContent(firstChange: RecordChange, secondChange: RecordChange): boolean {
  const [firstContent, secondContent] = [firstChange, secondChange].map(({ values }) =>
    Object.entries(values).filter(([name]) => !PROVENANCE_FIELD_PATTERN.test(name)),
  );
  return isSameValue(Object.fromEntries(firstContent), Object.fromEntries(secondContent));
}

/** Decides what becomes of each local change, given what remote has changed. */
class ConflictResolver<TRecord extends SyncedRecord> {
  readonly localChanges: OwnedChange[];
  private readonly remoteChanges: OwnedChange[];
  /** The local removals of items that remote has changed since. */
  private readonly refusedRemovals: OwnedChange[];
  private readonly localAttribution: Attribution;

  constructor(
    private readonly versions: Versions<TRecord>,
    private readonly rules: MergeRules<TRecord>,
    private readonly context: MergeContext,
  ) {
    this.localChanges = listOwnedChanges(versions.base, versions.local, rules);
    this.remoteChanges = listOwnedChanges(versions.base, versions.remote, rules);
    const remoteWrites = this.remoteChanges.filter(
      (change) => change.type !== 'remove' && !rules.isMinorChange(change),
    );
    this.refusedRemovals = this.localChanges.filter((removal) =>
      remoteWrites.some((change) => isRemovedBy(change, removal)),
    );
    this.localAttribution = {
      authorName: context.authorName,
      writtenAt: context.now.toISOString(),
    };
  }

  resolveChange(change: OwnedChange): Resolution {
    if (change.type === 'remove') return this.resolveRemoval(change);
    if (this.remoteChanges.some((removal) => isRemovedBy(change, removal))) {
      return this.resolveOrphanedChange(change);
    }
    const remoteChange = this.remoteChanges.find(({ key }) => key === change.key);
    if (remoteChange === undefined) return { appliedChange: change };
    if (isSameValue(change.values, remoteChange.values)) return {};
    if (change.key === this.rules.notesField) return this.resolveNotes(change);

    const isRemotePreferred =
      this.rules.isForbiddenChange?.(change, this.versions.remote) ||
      this.rules.isRemotePreferred?.(change, remoteChange);
    const appliedChange = isRemotePreferred ? undefined : change;
    const isShown = !this.rules.isMinorChange(change) && !isSameContent(change, remoteChange);
    if (!isShown) return { appliedChange };
    const replacedValue = isRemotePreferred
      ? { ...change, ...this.localAttribution }
      : { ...remoteChange, ...getAttribution(this.versions, change.key) };
    return { appliedChange, replacedValue };
  }

  private resolveRemoval(change: OwnedChange): Resolution {
    const refusals = this.refusedRemovals.filter((removal) => isRemovedBy(change, removal));
    if (refusals.length === 0) return { appliedChange: change };
    // The parts of an item stay with it, and only the item itself is shown.
    if (refusals.some((removal) => removal !== change)) return {};
    return { replacedValue: { ...change, ...this.localAttribution } };
  }

  private resolveOrphanedChange(change: OwnedChange): Resolution {
    if (this.rules.isMinorChange(change)) return {};
    const orphanedChange = this.rules.getOrphanedChange(change, this.versions.local);
    return orphanedChange ? { replacedValue: { ...orphanedChange, ...this.localAttribution } } : {};
  }

  private resolveNotes(change: OwnedChange): Resolution {
    const { base, local, remote } = this.versions;
    const field = this.rules.notesField;
    const notes = mergeNotes(
      { base: String(base[field]), local: String(local[field]), remote: String(remote[field]) },
      {
        local: this.context.authorName,
        remote: getAttribution(this.versions, field).authorName ?? 'Another person',
      },
    );
    return { appliedChange: { ...change, values: { [field]: notes } } };
  }
}

/** Adds replacedValues to record, except any whose change it already shows. */
export function addReplacedValues<TRecord extends SyncedRecord>(
  record: TRecord,
  replacedValues: (RecordChange & Attribution)[],
  createId: () => string,
): TRecord {
  const allValues = [...record.replacedValues];
  for (const { type, path, values, authorName, writtenAt } of replacedValues) {
    const isShown = allValues.some((shownValue) =>
      isSameValue([shownValue.type, shownValue.path, shownValue.values], [type, path, values]),
    );
    if (!isShown) allValues.push({ id: createId(), type, path, values, authorName, writtenAt });
  }
  return { ...record, replacedValues: allValues };
}

/**
 * Applies the changes from base to local onto remote. Where both changed one value, the loser is
 * added to replacedValues. A removal applies only to an item that the other side has not changed.
 */
export function mergeRecord<TRecord extends SyncedRecord>(
  versions: Versions<TRecord>,
  rules: MergeRules<TRecord>,
  context: MergeContext,
): TRecord {
  const resolver = new ConflictResolver(versions, rules, context);
  const resolutions = resolver.localChanges.map((change) => resolver.resolveChange(change));
  const appliedChanges = resolutions.flatMap(({ appliedChange }) => appliedChange ?? []);
  const replacedValues = resolutions.flatMap(({ replacedValue }) => replacedValue ?? []);
  const mergedRecord = applyChanges(versions.remote, appliedChanges);
  return addReplacedValues(mergedRecord, replacedValues, context.createId);
}

/** Returns the changes that add something which a person who has seen previousRecord has not seen. */
export function listNewContent<TRecord extends SyncedRecord>(
  previousRecord: TRecord,
  nextRecord: TRecord,
  rules: MergeRules<TRecord>,
): RecordChange[] {
  return listChanges(previousRecord, nextRecord, rules).filter(
    (change) => change.type === 'add' || (change.type === 'set' && !rules.isMinorChange(change)),
  );
}
