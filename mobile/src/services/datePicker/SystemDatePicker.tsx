import DateTimePicker from '@react-native-community/datetimepicker';
import { toCalendarDate } from '@thrum/core/assessment';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../Services';
import { DatePickerSheet } from './DatePickerSheet';

/** Android's calendar dialog, or iOS's wheels in a sheet. */
export function SystemDatePicker({
  minimumDate,
  maximumDate,
  ...sheetProps
}: DatePickerProps): ReactElement {
  const { initialDate, onPick, onCancel } = sheetProps;
  const range = {
    minimumDate: parseISO(minimumDate),
    maximumDate: endOfDay(parseISO(maximumDate)),
  };

  // The Android dialog resets its selection whenever a handler's identity changes.
  const [dialogHandlers] = useState(() => ({
    onValueChange: (_event: unknown, date: Date) => onPick(toCalendarDate(date)),
    onNeutralButtonPress: () => onPick(null),
    onDismiss: onCancel,
  }));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...range}
        {...dialogHandlers}
        mode="date"
        value={parseISO(initialDate)}
        neutralButton={{ label: 'Clear' }}
        startOnYearSelection
      />
    );
  }
  return (
    <DatePickerSheet
      {...sheetProps}
      renderControl={(date, setDate) => (
        <DateTimePicker
          {...range}
          mode="date"
          display="spinner"
          value={parseISO(date)}
          onValueChange={(_event, pickedDate) => setDate(toCalendarDate(pickedDate))}
          style={styles.wheels}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
