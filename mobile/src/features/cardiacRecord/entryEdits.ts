import { removeCardiacEntry, saveCardiacEntry, toCalendarDate } from '@thrum/core/assessment';
import { canReviewVisits } from '@thrum/core/clinical';
import type {
  CardiacEntry,
  MedicationEntry,
  Patient,
  RecheckEntry,
  User,
} from '@thrum/core/records';
import { isSameValue } from '@thrum/core/sync';

export type EntryKind = CardiacEntry['kind'];
export type EntryOfKind<TKind extends EntryKind> = Extract<CardiacEntry, { kind: TKind }>;

/** Who is saving, and when. */
export interface EntryAuthor {
  user: Pick<User, 'id' | 'displayName' | 'role'>;
  now: Date;
  createId: () => string;
}

type EntryContent<TEntry extends CardiacEntry> = Omit<
  TEntry,
  'id' | 'authorId' | 'authorName' | 'createdAt'
>;

export function canAddEntry(user: Pick<User, 'role'>, kind: EntryKind): boolean {
  return kind !== 'diagnosis' || canReviewVisits(user);
}

/** Covers correcting and removing. A retracted entry stays as it is. */
export function canChangeEntry(user: Pick<User, 'role'>, entry: CardiacEntry): boolean {
  if (entry.kind === 'heart_failure') return entry.retractedBy === null && canReviewVisits(user);
  return canAddEntry(user, entry.kind);
}

/** Returns a new entry when storedEntry is null. Whoever changes the content becomes its author. */
export function buildEntry<TEntry extends CardiacEntry>(
  storedEntry: TEntry | null,
  content: EntryContent<TEntry>,
  { user, now, createId }: EntryAuthor,
): TEntry {
  const author = { authorId: user.id, authorName: user.displayName };
  if (storedEntry === null) {
    return { ...content, ...author, id: createId(), createdAt: now.toISOString() } as TEntry;
  }
  const correctedEntry = { ...storedEntry, ...content };
  return isSameValue(correctedEntry, storedEntry) ? storedEntry : { ...correctedEntry, ...author };
}

/**
 * A vet's save confirms the entry, and any change by another member withdraws the confirmation.
 * The author is whoever wrote the name and dose.
 */
export function buildMedication(
  storedEntry: MedicationEntry | null,
  { name, dose, ...dates }: Pick<MedicationEntry, 'name' | 'dose' | 'date' | 'stopDate'>,
  author: EntryAuthor,
): MedicationEntry {
  const emptyConfirmation = { confirmedBy: null, confirmedByName: '' };
  const entry =
    storedEntry?.name === name && storedEntry.dose === dose
      ? { ...storedEntry, ...dates }
      : buildEntry(
          storedEntry,
          { kind: 'medication', name, dose, ...dates, ...emptyConfirmation },
          author,
        );
  const { user } = author;
  if (!canReviewVisits(user))
    return isSameValue(entry, storedEntry) ? entry : { ...entry, ...emptyConfirmation };
  return entry.confirmedBy === null
    ? { ...entry, confirmedBy: user.id, confirmedByName: user.displayName }
    : entry;
}

/**
 * wasAwaitingImaging is what the form showed. A new wait needs a new entry, because any test result
 * after an entry's date ends its wait.
 */
export function buildRecheck(
  storedEntry: RecheckEntry | null,
  wasAwaitingImaging: boolean,
  values: Pick<RecheckEntry, 'dueDate' | 'plan' | 'isAwaitingImaging'>,
  author: EntryAuthor,
): RecheckEntry {
  if (storedEntry === null || (values.isAwaitingImaging && !wasAwaitingImaging)) {
    const date = toCalendarDate(author.now);
    return buildEntry<RecheckEntry>(null, { kind: 'recheck', date, ...values }, author);
  }
  const isAwaitingImaging = wasAwaitingImaging
    ? values.isAwaitingImaging
    : storedEntry.isAwaitingImaging;
  const content = {
    kind: 'recheck' as const,
    date: storedEntry.date,
    ...values,
    isAwaitingImaging,
  };
  return buildEntry(storedEntry, content, author);
}

/** Heart failure stays in the record, marked as retracted. Any other entry is deleted. */
export function withdrawEntry(
  patient: Patient,
  entry: CardiacEntry,
  { user, now }: EntryAuthor,
): Patient {
  if (entry.kind !== 'heart_failure') return removeCardiacEntry(patient, entry.id);
  const retraction = { retractedBy: user.id, retractedAt: now.toISOString() };
  return saveCardiacEntry(patient, { ...entry, ...retraction });
}
