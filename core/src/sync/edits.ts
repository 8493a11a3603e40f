import type { Edit, ReplacedValue, SyncedRecord } from '../records';
import { isOverlappingKey, isWithinKey } from './recordChanges';

export type Attribution = Pick<ReplacedValue, 'authorName' | 'writtenAt'>;

/** A wholly overwritten edit is kept for a while, since it tells a restore what has been seen. */
const MAX_OVERWRITTEN_EDIT_COUNT = 30;

/** Returns the edits that wrote key, a part of it or the whole that contains it, oldest first. */
export function listEdits({ edits }: SyncedRecord, key: string): Edit[] {
  return edits.filter(({ keys }) => keys.some((editedKey) => isOverlappingKey(key, editedKey)));
}

export function findLastEdit(record: SyncedRecord, key: string): Edit | null {
  return listEdits(record, key).at(-1) ?? null;
}

/** Returns who wrote remote's value at key. An edit that base already had did not write it. */
export function getAttribution(
  { base, remote }: { base: SyncedRecord; remote: SyncedRecord },
  key: string,
): Attribution {
  const edit = findLastEdit(remote, key);
  if (edit === null || edit.revision === findLastEdit(base, key)?.revision) {
    return { authorName: null, writtenAt: null };
  }
  return { authorName: edit.authorName, writtenAt: edit.editedAt };
}

/** Returns edits in revision order, each with only the keys that no later edit has overwritten. */
export function compactEdits(edits: Edit[]): Edit[] {
  const newestFirst = [...edits].sort(
    (firstEdit, secondEdit) => secondEdit.revision - firstEdit.revision,
  );
  const laterKeys: string[] = [];
  const compactedEdits: Edit[] = [];
  let overwrittenCount = 0;
  for (const edit of newestFirst) {
    const keys = edit.keys.filter(
      (key) => !laterKeys.some((laterKey) => isWithinKey(key, laterKey)),
    );
    laterKeys.push(...keys);
    if (keys.length === 0) overwrittenCount++;
    const isKept = keys.length > 0 || overwrittenCount <= MAX_OVERWRITTEN_EDIT_COUNT;
    if (isKept) compactedEdits.unshift({ ...edit, keys });
  }
  return compactedEdits;
}
