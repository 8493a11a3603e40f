import {
  formatDiagnosis,
  getVisitDate,
  listCardiacEntries,
  type AssessedVisit,
} from '@thrum/core/assessment';
import type { CardiacEntry, DiagnosisEntry } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/atoms/Button';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import type { AssessedPatient } from '@/features/patients/PatientLoader';
import { formatDate } from '@/formatting/dates';
import { formatCount } from '@/formatting/text';
import { useClinicSettings } from '@/store/contexts';
import type { EntryKind } from '../entryEdits';
import { describeEntry, formatAuthor } from '../entryLabels';
import { VisitRow } from './VisitRow';

const PAGE_SIZE = 12;

type TimelineItem = { date: string; visit: AssessedVisit } | { date: string; entry: CardiacEntry };

interface TimelineProps {
  dog: AssessedPatient;
  onOpenVisit: (visitId: string) => void;
  onOpenEntry: (kind: EntryKind, entryId: string) => void;
}

function findTestDiagnosis(
  entries: CardiacEntry[],
  test: CardiacEntry,
): DiagnosisEntry | undefined {
  return entries.find(
    (entry): entry is DiagnosisEntry =>
      entry.kind === 'diagnosis' && entry.testEntryId === test.id && entry.date === test.date,
  );
}

/** A diagnosis that was confirmed with a test shares that test's row. */
function hasOwnRow(entries: CardiacEntry[], entry: CardiacEntry): boolean {
  if (entry.kind === 'heart_failure') return entry.retractedBy === null;
  if (entry.kind !== 'diagnosis') return entry.kind === 'test';
  return !entries.some((test) => findTestDiagnosis(entries, test) === entry);
}

/** Visits, tests, diagnoses and heart failure, newest first. Renders nothing without any. */
export function Timeline({ dog, onOpenVisit, onOpenEntry }: TimelineProps): ReactElement | null {
  const { patient, visits, assessment, today } = dog;
  const { weightUnit } = useClinicSettings();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const entries = listCardiacEntries(patient, visits).reverse();
  const items: TimelineItem[] = [
    ...entries
      .filter((entry) => hasOwnRow(entries, entry))
      .map((entry) => ({ date: entry.date, entry })),
    ...assessment.visits.map((visit) => ({ date: getVisitDate(visit.visit), visit })),
  ].sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
  if (items.length === 0) return null;

  function renderItem(item: TimelineItem): ReactElement {
    if ('visit' in item) {
      const { id } = item.visit.visit;
      return <VisitRow key={id} {...item.visit} today={today} onPress={() => onOpenVisit(id)} />;
    }
    const { entry } = item;
    const { title, details } = describeEntry(entry, weightUnit);
    const diagnosis = findTestDiagnosis(entries, entry);
    const confirmation = diagnosis && `${diagnosis.stage ?? formatDiagnosis(diagnosis)} confirmed`;
    return (
      <ListRow
        key={entry.id}
        title={formatDate(entry.date)}
        titleAccessory={joinParts([title, confirmation])}
        subtitle={details || formatAuthor(entry)}
        onPress={() => onOpenEntry(entry.kind, entry.id)}
      />
    );
  }

  const testCount = assessment.history.tests.length;
  const label = joinParts([
    visits.length === 0 ? 'No visits' : formatCount(visits.length, 'visit'),
    testCount === 0 ? 'No tests' : formatCount(testCount, 'test'),
  ]);
  return (
    <Section label={label}>
      <ListCard>{items.slice(0, rowCount).map(renderItem)}</ListCard>
      {items.length > rowCount && (
        <Button
          label="Show earlier"
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
