import stringify from 'fast-json-stable-stringify';

/** Two edits of one value and their common ancestor. local is the later push. */
export interface Versions<TValue> {
  /** Null when the two sides have no common ancestor. */
  base: TValue | null;
  local: TValue;
  remote: TValue;
}

export interface MergeResult<TValue> {
  value: TValue;
  /** True when a remote edit was overwritten. */
  hasConflict: boolean;
}

/** Compares JSON values, ignoring the order of object keys. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || stringify(first) === stringify(second);
}

/**
 * Takes each field from the side that changed it, and from local when both did. The fields in
 * linkedKeys only make sense together, so they all come from one side. Without a base, a null
 * field counts as unchanged.
 */
export function mergeFields<TRecord extends object>(
  { base, local, remote }: Versions<TRecord>,
  linkedKeys: readonly (keyof TRecord)[] = [],
): MergeResult<TRecord> {
  const value = { ...remote };
  let hasConflict = false;

  for (const key of Object.keys(local) as (keyof TRecord)[]) {
    const comparedKeys = linkedKeys.includes(key) ? linkedKeys : [key];
    const isDifferent = (first: TRecord | null, second: TRecord): boolean =>
      comparedKeys.some(
        (comparedKey) => !isSameValue(first?.[comparedKey] ?? null, second[comparedKey]),
      );

    if (!isDifferent(base, local)) continue;
    value[key] = local[key];
    hasConflict ||= isDifferent(base, remote) && isDifferent(local, remote);
  }
  return { value, hasConflict };
}
