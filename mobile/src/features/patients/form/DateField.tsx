import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useDialogControl } from '@/components/hooks/useDialogControl';
import { PickerField } from '@/components/molecules/PickerField';
import { formatDate } from '@/formatting/dates';
import { useServices } from '@/store/contexts';
import { useToday } from '../useToday';

interface DateFieldProps<TInput extends FieldValues, TOutput> {
  control: Control<TInput, unknown, TOutput>;
  /** The path of a field that holds a calendar date, or null. */
  name: FieldPath<TInput>;
  label: string;
  minimumDate: string;
  maximumDate: string;
  /** The text for no date. Without it, the date cannot be cleared. */
  placeholder?: string;
}

export function DateField<TInput extends FieldValues, TOutput>({
  control,
  name,
  label,
  placeholder,
  ...range
}: DateFieldProps<TInput, TOutput>): ReactElement {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const picker = useDialogControl();
  const today = useToday();
  const initialDate: string = field.value ?? today;

  function handlePick(date: string | null): void {
    picker.close();
    // A picker that was not touched returns initialDate.
    if (date === initialDate || (date === null && placeholder === undefined)) return;
    field.onChange(date);
    field.onBlur();
  }

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        valueText={field.value === null ? null : formatDate(field.value)}
        placeholder={placeholder ?? ''}
        error={fieldState.error?.message}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          {...range}
          title={label}
          initialDate={initialDate}
          onPick={handlePick}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
