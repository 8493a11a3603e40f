import { addToDate } from '@thrum/core/assessment';
import type { ReactElement } from 'react';
import { SegmentedControl } from './SegmentedControl';

const MONTH_COUNTS = ['0', '1', '3', '6', '12'] as const;
const MONTH_COUNT_LABELS = { 0: 'None', 1: '1 mo', 3: '3 mo', 6: '6 mo', 12: '12 mo' };

interface DueDateControlProps {
  label: string;
  /** A calendar date. */
  startDate: string;
  /** A calendar date. No segment is selected when it is not one of the offered dates. */
  value: string | null;
  onChange: (dueDate: string | null) => void;
}

/** Offers no date, or a whole number of months after startDate. */
export function DueDateControl({
  label,
  startDate,
  value,
  onChange,
}: DueDateControlProps): ReactElement {
  const getDueDate = (monthCount: string): string | null =>
    monthCount === '0' ? null : addToDate(startDate, { months: Number(monthCount) });

  return (
    <SegmentedControl
      label={label}
      options={MONTH_COUNTS}
      optionLabels={MONTH_COUNT_LABELS}
      value={MONTH_COUNTS.find((monthCount) => getDueDate(monthCount) === value) ?? null}
      onChange={(monthCount) => onChange(getDueDate(monthCount))}
    />
  );
}
