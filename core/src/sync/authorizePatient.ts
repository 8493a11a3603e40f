import type { CardiacEntry, MedicationEntry, Patient } from '../records';
import {
  authorizeItems,
  authorizeReplacedValues,
  checkIsOwnId,
  checkIsVet,
  type AuthorizationContext,
} from './authorization';
import { isSameValue } from './recordChanges';

const UNCONFIRMED = { confirmedBy: null, confirmedByName: '' };

function isVetOnlyChange(entry?: CardiacEntry, storedEntry?: CardiacEntry): boolean {
  if (entry?.kind === 'diagnosis' || storedEntry?.kind === 'diagnosis') return true;
  if (storedEntry?.kind === 'heart_failure') return true;
  return entry?.kind === 'heart_failure' && entry.retractedAt !== null;
}

/** An entry keeps its stored author, or names the caller, or names nobody. */
function authorizeAuthor(
  context: AuthorizationContext,
  { id, authorId }: CardiacEntry,
  storedEntry?: CardiacEntry,
): Pick<CardiacEntry, 'authorId' | 'authorName'> {
  const { user } = context;
  const isNewAuthor = authorId !== null && authorId !== storedEntry?.authorId;
  if (isNewAuthor && checkIsOwnId(context, `cardiacRecord.${id}.authorId`, authorId)) {
    return { authorId, authorName: user.displayName };
  }
  return { authorId: storedEntry?.authorId ?? null, authorName: storedEntry?.authorName ?? '' };
}

/** A confirmation stays with the name and dose that it covers, unless staff edit the entry. */
function authorizeConfirmation(
  context: AuthorizationContext,
  entry: MedicationEntry,
  storedEntry?: CardiacEntry,
): Pick<MedicationEntry, 'confirmedBy' | 'confirmedByName'> {
  const { user } = context;
  const { confirmedBy } = entry;
  const path = `cardiacRecord.${entry.id}.confirmedBy`;
  if (confirmedBy === null) return UNCONFIRMED;

  if (storedEntry?.kind !== 'medication' || confirmedBy !== storedEntry.confirmedBy) {
    const isAllowed = checkIsVet(context, path) && checkIsOwnId(context, path, confirmedBy);
    return isAllowed ? { confirmedBy, confirmedByName: user.displayName } : UNCONFIRMED;
  }
  const coveredFields: (keyof MedicationEntry)[] =
    user.role === 'vet' ? ['name', 'dose'] : ['name', 'dose', 'date', 'stopDate'];
  const isCovered =
    confirmedBy === user.id || coveredFields.every((field) => entry[field] === storedEntry[field]);
  return isCovered ? { confirmedBy, confirmedByName: storedEntry.confirmedByName } : UNCONFIRMED;
}

function authorizeEntry(
  context: AuthorizationContext,
  entry?: CardiacEntry,
  storedEntry?: CardiacEntry,
): CardiacEntry | undefined {
  if (isSameValue(entry, storedEntry)) return entry;
  const path = `cardiacRecord.${(entry ?? storedEntry)?.id}`;
  if (isVetOnlyChange(entry, storedEntry) && !checkIsVet(context, path)) return storedEntry;
  if (entry === undefined) return undefined;

  if (entry.kind === 'heart_failure') {
    const storedRetractor = storedEntry?.kind === 'heart_failure' ? storedEntry.retractedBy : null;
    const isNewRetractor = entry.retractedBy !== storedRetractor;
    if (isNewRetractor && !checkIsOwnId(context, `${path}.retractedBy`, entry.retractedBy)) {
      return storedEntry;
    }
  }
  return {
    ...entry,
    ...authorizeAuthor(context, entry, storedEntry),
    ...(entry.kind === 'medication' && authorizeConfirmation(context, entry, storedEntry)),
  };
}

/** Returns the patient to store when context.user writes patient over storedPatient. */
export function authorizePatient(
  patient: Patient,
  storedPatient: Patient | null,
  context: AuthorizationContext,
): Patient {
  const cardiacRecord = authorizeItems(
    patient.cardiacRecord,
    storedPatient?.cardiacRecord ?? [],
    (entry, storedEntry) => authorizeEntry(context, entry, storedEntry),
  );
  const replacedValues = authorizeReplacedValues(context, patient, storedPatient);
  return { ...patient, cardiacRecord, replacedValues };
}
