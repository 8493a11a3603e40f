import type { ReactElement } from 'react';
import { DatePickerSheet } from '@/services/datePicker/DatePickerSheet';
import type { DatePickerProps } from '@/services/Services';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

export function BrowserDatePicker({
  minimumDate,
  maximumDate,
  ...sheetProps
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const inputStyle = {
    padding: spacing.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.field,
    background: colors.background,
    color: colors.textPrimary,
    colorScheme: isDark ? 'dark' : 'light',
    font: '17px Inter, sans-serif',
  };

  return (
    <DatePickerSheet
      {...sheetProps}
      renderControl={(_date, setDate) => (
        <input
          type="date"
          aria-label="Date"
          defaultValue={sheetProps.initialDate}
          min={minimumDate}
          max={maximumDate}
          // The value is empty while the date is incomplete.
          onChange={({ target }) => target.value !== '' && setDate(target.value)}
          style={inputStyle}
        />
      )}
    />
  );
}
