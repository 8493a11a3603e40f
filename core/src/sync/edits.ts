import type { Edit, ReplacedValue, SyncedRecord } from '../records';
import { isWithinKey } from './recordChanges';

export type Attribution = Pick<ReplacedValue, 'authorName' | 'writtenAt'>;

/** Returns the newest edit that wrote key, a part of it or the whole that contains it. */
export function findLastEdit({ edits }: Pick<SyncedRecord, 'edits'>, key: string): Edit | null {
  const matchingEdits = edits.filter(({ keys }) =>
    keys.some((editedKey) => isWithinKey(key, editedKey) || isWithinKey(editedKey, key)),
  );
  return matchingEdits.at(-1) ?? null;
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
  const newestFirst = [...edits].sort((first, second) => second.revision - first.revision);
  const laterKeys: string[] = [];
  const compactedEdits: Edit[] = [];
  for (const edit of newestFirst) {
    const keys = edit.keys.filter((key) => !laterKeys.some((later) => isWithinKey(key, later)));
    laterKeys.push(...keys);
    if (keys.length > 0) compactedEdits.unshift({ ...edit, keys });
  }
  return compactedEdits;
}
