import type { ComponentType } from 'react';

/** Every date is a calendar date (YYYY-MM-DD), so no time zone can shift it. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  minimumDate: string;
  maximumDate: string;
  /** Receives null when the user clears the date. */
  onPick: (date: string | null) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
