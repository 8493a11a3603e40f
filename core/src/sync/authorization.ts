import { canReviewVisits } from '../clinical';
import type { Patient, ReplacedValue, User, Visit } from '../records';
import { getValueAtPath, type Fields, type Item } from './recordChanges';
import { hasDecision } from './visitDecisions';

export type ViolationCode = 'vet_only' | 'invalid_signature';

export interface AuthorizationContext {
  /** The member who writes the record. */
  user: Pick<User, 'id' | 'role' | 'displayName'>;
  now: Date;
  /** If it returns instead of throwing, the forbidden part of the write is left out. */
  reportViolation(code: ViolationCode, message: string): void;
}

/** Returns true for a vet. Otherwise reports that only a vet may change the value at path. */
export function checkIsVet({ user, reportViolation }: AuthorizationContext, path: string): boolean {
  const isVet = canReviewVisits(user);
  if (!isVet) reportViolation('vet_only', `${path}: requires role vet, received ${user.role}`);
  return isVet;
}

/** Returns false, and reports it, when userId names another member. Null names nobody. */
export function checkIsOwnId(
  { user, reportViolation }: AuthorizationContext,
  path: string,
  userId: string | null,
): boolean {
  const isOwnId = userId === null || userId === user.id;
  if (!isOwnId) {
    reportViolation('invalid_signature', `${path}: expected ${user.id}, received ${userId}`);
  }
  return isOwnId;
}

/**
 * Calls authorizeItem for each item that was added, kept or removed. It returns the item to store,
 * or undefined for none.
 */
export function authorizeItems<TItem extends Pick<Item, 'id'>>(
  writtenItems: TItem[],
  storedItems: TItem[],
  authorizeItem: (
    writtenItem: TItem | undefined,
    storedItem: TItem | undefined,
  ) => TItem | undefined,
): TItem[] {
  const [writtenById, storedById] = [writtenItems, storedItems].map(
    (items) => new Map(items.map((item) => [item.id, item])),
  );
  const ids = new Set([...writtenById.keys(), ...storedById.keys()]);
  return [...ids].flatMap((id) => authorizeItem(writtenById.get(id), storedById.get(id)) ?? []);
}

/** Returns false for a value that only a vet may write or overwrite, unless user is one. */
export function canSettleReplacedValue(
  user: Pick<User, 'role'>,
  record: Patient | Visit,
  { path, values }: ReplacedValue,
): boolean {
  if (user.role === 'vet') return true;
  if (['analyses', 'gradesByEar', 'heartFailure'].includes(path[0])) return false;
  if (path[0] === 'recordings' && 'recordings' in record) return !hasDecision(record, path[1]);
  const { kind, authorRole } = (getValueAtPath(record, path.slice(0, 2)) ?? values) as Fields;
  if (path[0] === 'reportTexts') return authorRole !== 'vet' && values.authorRole !== 'vet';
  return path[0] !== 'cardiacRecord' || (kind !== 'diagnosis' && kind !== 'heart_failure');
}

/**
 * Keeps each stored replaced value that user may not settle. That is no violation, because a vet's
 * edit can make a value vet-only after staff have settled it offline.
 */
export function authorizeReplacedValues(
  { user }: AuthorizationContext,
  record: Patient | Visit,
  storedRecord: Patient | Visit | null,
): ReplacedValue[] {
  if (storedRecord === null) return record.replacedValues;
  return authorizeItems(record.replacedValues, storedRecord.replacedValues, (value, storedValue) =>
    storedValue && !canSettleReplacedValue(user, storedRecord, storedValue) ? storedValue : value,
  );
}
