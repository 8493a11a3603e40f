import { toCalendarDate } from '@thrum/core/assessment';
import type { Patient, Visit } from '@thrum/core/records';
import { joinParts } from '@thrum/core/summary';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { ListCard } from '@/components/molecules/ListCard';
import { ListRow } from '@/components/molecules/ListRow';
import { useToday } from '../patients/useToday';
import { formatRelativeDate } from '@/formatting/dates';
import { formatPatientLabel } from '@/formatting/text';
import type { ImportDestination } from '@/services/audioImport/importBatch';
import { useServices } from '@/store/contexts';

const EARLIEST_DATE = '2000-01-01';

interface DestinationCardProps {
  patient: Patient | null;
  /** Undefined for a new visit. */
  visit: Visit | undefined;
  recordedAt: string;
  onChooseDog: () => void;
  onChange: (changes: Partial<ImportDestination>) => void;
}

function describeVisit(visit: Visit | undefined): string {
  if (visit === undefined) return 'Starts a new visit';
  return visit.status === 'reviewed'
    ? 'Joins that day’s visit, which will need review again'
    : 'Joins that day’s visit';
}

export function DestinationCard({
  patient,
  visit,
  recordedAt,
  onChooseDog,
  onChange,
}: DestinationCardProps): ReactElement {
  const { DatePicker } = useServices();
  const picker = useDialogControl();
  const today = useToday();
  const recordedDate = toCalendarDate(new Date(recordedAt));

  function handlePick(date: string | null): void {
    picker.close();
    if (date === null || date === recordedDate) return;
    // Noon stays on the same date for a colleague in another time zone.
    const instant = date === today ? new Date() : parseISO(`${date}T12:00`);
    onChange({ recordedAt: instant.toISOString() });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="paw-outline"
          title={patient ? formatPatientLabel(patient) : 'No dog chosen'}
          subtitle={patient ? joinParts([patient.ownerLabel, patient.breed]) : undefined}
          onPress={onChooseDog}
        />
        <ListRow
          icon="calendar-outline"
          title={`Recorded: ${formatRelativeDate(recordedAt)}`}
          subtitle={patient ? describeVisit(visit) : undefined}
          onPress={picker.open}
        />
      </ListCard>
      {picker.isOpen && (
        <DatePicker
          title="Date recorded"
          initialDate={recordedDate}
          minimumDate={EARLIEST_DATE}
          maximumDate={today}
          onPick={handlePick}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
