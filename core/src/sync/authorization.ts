import { canReviewVisits } from '../clinical';
import type { User } from '../records';
import type { Item } from './recordChanges';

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
