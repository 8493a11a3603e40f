import { hasEcho } from '@thrum/core/assessment';
import type { WeightUnit } from '@thrum/core/clinic';
import { HEART_FAILURE_LABELS } from '@thrum/core/clinical';
import type { CardiacEntry, MedicationEntry, TestEntry } from '@thrum/core/records';
import {
  ENTRY_KIND_LABELS,
  formatStagedDiagnosis,
  formatTestValues,
  joinParts,
} from '@thrum/core/summary';
import { formatDate } from '@/formatting/dates';
import { preventBreaksInDetails } from '@/formatting/text';
import type { EntryKind } from './entryEdits';

export function formatAddLabel(kind: EntryKind): string {
  return `Add ${ENTRY_KIND_LABELS[kind].toLowerCase()}`;
}

export function hasRadiograph({ vhs, vlas }: TestEntry): boolean {
  return vhs !== null || vlas !== null;
}

/** Returns text such as "Echo, X-ray". */
function formatTestNames(test: TestEntry): string {
  const names = [
    hasEcho(test) && 'Echo',
    hasRadiograph(test) && 'X-ray',
    test.ntProBnpPmolL !== null && 'Blood test',
  ];
  return joinParts(names, ', ') || ENTRY_KIND_LABELS.test;
}

export function formatAuthor({ authorId, authorName }: CardiacEntry): string {
  return authorId === null ? 'From a visit' : `By ${authorName}`;
}

export function formatConfirmation({ confirmedBy, confirmedByName }: MedicationEntry): string {
  return confirmedBy === null ? 'Not confirmed by a vet' : `Confirmed by ${confirmedByName}`;
}

export function describeEntry(
  entry: CardiacEntry,
  weightUnit: WeightUnit,
): { title: string; details: string } {
  switch (entry.kind) {
    case 'test':
      return {
        title: formatTestNames(entry),
        details: joinParts([
          preventBreaksInDetails(formatTestValues(entry, weightUnit)),
          entry.note,
        ]),
      };
    case 'diagnosis':
      return {
        title: formatStagedDiagnosis(entry),
        details: entry.diagnosis === 'other' ? '' : entry.note,
      };
    case 'heart_failure':
      return {
        title: `${HEART_FAILURE_LABELS[entry.status]} heart failure`,
        details: entry.retractedAt === null ? '' : `Retracted ${formatDate(entry.retractedAt)}`,
      };
    case 'medication':
      return {
        title: entry.name,
        details: joinParts([
          entry.dose,
          entry.stopDate && `Stop date ${formatDate(entry.stopDate)}`,
        ]),
      };
    case 'recheck':
      return {
        title: entry.dueDate === null ? 'No date set' : `Due ${formatDate(entry.dueDate)}`,
        details: joinParts([entry.isAwaitingImaging && 'Imaging requested', entry.plan]),
      };
  }
}
