import type { RecordChange } from '../records';

export type Fields = Record<string, unknown>;
export type Item = Fields & { id: string };

/** How an object divides into changes. Each field that is not named here changes on its own. */
export interface ObjectRules {
  /** Fields that only make sense together, and so change as one. */
  linkedFields?: string[][];
  /** Fields that are computed after a merge. */
  derivedFields?: string[];
  objects?: Record<string, ObjectRules>;
  /** Lists whose items are matched by id. */
  lists?: Record<string, (item: Item) => ObjectRules>;
}

function isContainer(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function hasSameContent(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isContainer(first) || !isContainer(second)) return false;
  return (
    Array.isArray(first) === Array.isArray(second) &&
    Object.keys(second).every((key) => first[key] !== undefined || second[key] === undefined) &&
    Object.keys(first).every((key) => hasSameContent(first[key], second[key]))
  );
}

/** Compares JSON values, ignoring the order of object keys and keys whose value is undefined. */
export function isSameValue(firstValue: unknown, secondValue: unknown): boolean {
  if (!isContainer(firstValue) || !isContainer(secondValue)) return firstValue === secondValue;
  // With no JIT the native serializer is faster, and settles the usual case of an equal order.
  return (
    JSON.stringify(firstValue) === JSON.stringify(secondValue) ||
    hasSameContent(firstValue, secondValue)
  );
}

export function getChangeKey({ path }: Pick<RecordChange, 'path'>): string {
  return path.join('/');
}

/** Returns true when key equals parentKey or names a part of it. */
export function isWithinKey(key: string, parentKey: string): boolean {
  return parentKey === '' || key === parentKey || key.startsWith(`${parentKey}/`);
}

export function isOverlappingKey(firstKey: string, secondKey: string): boolean {
  return isWithinKey(firstKey, secondKey) || isWithinKey(secondKey, firstKey);
}

function listItemChanges(
  previousItems: Item[],
  nextItems: Item[],
  getRules: (item: Item) => ObjectRules,
  path: string[],
): RecordChange[] {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  const nextIds = new Set(nextItems.map(({ id }) => id));
  const removals = previousItems
    .filter(({ id }) => !nextIds.has(id))
    .map((item): RecordChange => ({ type: 'remove', path: [...path, item.id], values: item }));
  const writes = nextItems.flatMap((item): RecordChange[] => {
    const previousItem = previousById.get(item.id);
    const itemPath = [...path, item.id];
    if (previousItem === undefined) return [{ type: 'add', path: itemPath, values: item }];
    return listChanges(previousItem, item, getRules(item), itemPath);
  });
  return [...removals, ...writes];
}

/** Returns the changes that turn previousRecord into nextRecord; an omitted field is unchanged. */
export function listChanges(
  previousRecord: object,
  nextRecord: object,
  rules: ObjectRules,
  path: string[] = [],
): RecordChange[] {
  const [previousFields, nextFields] = [previousRecord, nextRecord] as Fields[];
  const { linkedFields = [], derivedFields = [], objects = {}, lists = {} } = rules;

  return Object.keys(nextRecord).flatMap((name): RecordChange[] => {
    const [previousValue, nextValue] = [previousFields[name], nextFields[name]];
    const fieldPath = [...path, name];
    if (derivedFields.includes(name)) return [];
    if (Object.hasOwn(lists, name)) {
      return listItemChanges(previousValue as Item[], nextValue as Item[], lists[name], fieldPath);
    }
    if (Object.hasOwn(objects, name)) {
      return listChanges(previousValue as Fields, nextValue as Fields, objects[name], fieldPath);
    }

    const names = linkedFields.find((group) => group.includes(name)) ?? [name];
    if (name !== names[0]) return [];
    if (names.every((key) => isSameValue(previousFields[key], nextFields[key]))) return [];
    const values = Object.fromEntries(names.map((key) => [key, nextFields[key]]));
    return [{ type: 'set', path: fieldPath, values }];
  });
}

/** Returns undefined when value has nothing at path. */
export function getValueAtPath(value: unknown, [segment, ...remainingPath]: string[]): unknown {
  if (segment === undefined) return value;
  if (typeof value !== 'object' || value === null) return undefined;
  const child = Array.isArray(value)
    ? (value as Item[]).find(({ id }) => id === segment)
    : (value as Fields)[segment];
  return getValueAtPath(child, remainingPath);
}

function applyToParent(parent: unknown, { type, path, values }: RecordChange): unknown {
  if (type === 'set') return { ...(parent as Fields), ...values };
  const otherItems = (parent as Item[]).filter(({ id }) => id !== path[0]);
  return type === 'add' ? [...otherItems, values] : otherItems;
}

function applyAtPath(value: unknown, change: RecordChange): unknown {
  const [segment, ...remainingPath] = change.path;
  if (remainingPath.length === 0) return applyToParent(value, change);
  const childChange = { ...change, path: remainingPath };
  if (Array.isArray(value)) {
    const items = value as Item[];
    return items.map((item) => (item.id === segment ? applyAtPath(item, childChange) : item));
  }
  return { ...(value as Fields), [segment]: applyAtPath((value as Fields)[segment], childChange) };
}

/** A change to an item that record lacks has no effect. */
export function applyChanges<TRecord extends object>(
  record: TRecord,
  changes: RecordChange[],
): TRecord {
  return changes.reduce<unknown>(applyAtPath, record) as TRecord;
}
